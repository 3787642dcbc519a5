import { and, desc, eq, inArray, or, between, sql } from 'drizzle-orm';

import { exams, questions } from '@/database/schema/exams';
import { contexts, type ItemKind, items } from '@/database/schema/items';
import { materials, segments } from '@/database/schema/materials';
import type { DirectionScope } from '@/database/scope';
import type { SentenceSource } from '@/features/bank/saveItem';
import { refreshPriorities } from '@/features/review/refreshPriorities';
import { createMatchKey } from '@/text/matchKey';
import { createSurface } from '@/text/ranges';
import { tokenizeSentence } from '@/text/tokens';

import { listContentWords } from './materialSpans';
import { type Random, shuffleValues } from './random';
import type { GeneratedQuestion, ItemSubject, QuestionSource, Subject } from './types';

const TOP_ITEM_COUNT_PER_KIND = 25;
const RANDOM_ITEM_COUNT = 100;
const MATERIAL_COUNT = 6;
const LINE_COUNT = 36;
const CONTEXT_LINE_COUNT = 12;
const MAX_LINE_LENGTH = 300;
const STORED_QUESTION_COUNT = 30;

function indexByKey<Value>(values: Value[], getKey: (value: Value) => string): Map<string, Value> {
  return new Map(values.map((value) => [getKey(value), value]));
}

/** Returns the latest usage questions that Exams generated, one for each item that still exists. */
async function listStoredQuestions({
  database,
  direction,
}: DirectionScope): Promise<GeneratedQuestion[]> {
  const rows = await database
    .select({
      itemId: sql<string>`${questions.itemId}`,
      options: questions.options,
      answerIndex: questions.answerIndex,
      explanation: questions.explanation,
    })
    .from(exams)
    .crossJoin(questions)
    .where(
      and(
        eq(exams.directionId, direction.id),
        eq(exams.kind, 'exam'),
        eq(questions.examId, exams.id),
        eq(questions.type, 'usage'),
        sql`${questions.itemId} IS NOT NULL`,
      ),
    )
    .orderBy(desc(exams.startedAt))
    .limit(STORED_QUESTION_COUNT);
  return [...indexByKey(rows.reverse(), ({ itemId }) => itemId).values()];
}

/** Returns the items of highest priority, a uniform sample of all, and those of `requiredItemIds`. */
async function sampleItems(
  { database, direction }: DirectionScope,
  requiredItemIds: string[],
  random: Random,
): Promise<ItemSubject[]> {
  // Every index holds the rowid, so none of these selections reads the table.
  const rowId = sql`${items}.rowid`;
  const isInDirection = eq(items.directionId, direction.id);
  const selectRowIds = () => database.select({ rowId }).from(items);
  const selectTopRowIds = (kind: ItemKind) =>
    selectRowIds()
      .where(and(isInDirection, eq(items.kind, kind)))
      .orderBy(desc(items.priority))
      .limit(TOP_ITEM_COUNT_PER_KIND);
  const randomRowIds = selectRowIds()
    .where(isInDirection)
    .orderBy(sql`random()`)
    .limit(RANDOM_ITEM_COUNT);
  const requiredRowIds = selectRowIds().where(inArray(items.id, requiredItemIds));
  const sampledRowIds = sql.join(
    [selectTopRowIds('phrase'), selectTopRowIds('word'), randomRowIds, requiredRowIds].map(
      (selection) => sql`SELECT * FROM ${selection}`,
    ),
    sql` UNION ALL `,
  );

  const rows = await database
    .select({
      itemId: items.id,
      lemma: items.lemma,
      reading: items.reading,
      meaning: items.meaning,
      priority: items.priority,
      sentence: contexts.sentence,
      ranges: contexts.ranges,
      segmentId: contexts.segmentId,
    })
    .from(items)
    .innerJoin(contexts, eq(contexts.itemId, items.id))
    // The unary plus keeps SQLite from walking an index of the whole direction.
    .where(sql`${rowId} IN (${sampledRowIds}) AND +${items.directionId} = ${direction.id}`);
  const rowsByItem = indexByKey(shuffleValues(rows, random), ({ itemId }) => itemId);
  return [...rowsByItem.values()].map((row) => ({
    ...row,
    surface: createSurface(row.sentence, row.ranges),
  }));
}

/** Returns a run of lines from each of a few random materials. */
async function sampleSegments(
  { database, direction }: DirectionScope,
  random: Random,
): Promise<SentenceSource[]> {
  const sampledMaterials = await database
    .select({ id: materials.id, segmentCount: materials.segmentCount })
    .from(materials)
    .where(and(eq(materials.directionId, direction.id), sql`${materials.segmentCount} > 0`))
    .orderBy(sql`random()`)
    .limit(MATERIAL_COUNT);
  if (sampledMaterials.length === 0) return [];

  const runLength = Math.floor(LINE_COUNT / sampledMaterials.length);
  const runs = sampledMaterials.map(({ id, segmentCount }) => {
    const firstIndex = Math.floor(random() * Math.max(1, segmentCount - runLength + 1));
    return and(
      eq(segments.materialId, id),
      between(segments.index, firstIndex, firstIndex + runLength - 1),
    );
  });
  return database
    .select({ sentence: segments.text, segmentId: segments.id })
    .from(segments)
    .where(or(...runs));
}

/** Keeps one subject for each word that is not in the bank. */
async function omitSavedWords(
  { database, direction }: DirectionScope,
  words: Subject[],
): Promise<Subject[]> {
  const wordsByKey = indexByKey(words, ({ surface }) =>
    createMatchKey(surface, direction.targetLang),
  );
  const matchKeys = sql`(SELECT value FROM json_each(${JSON.stringify([...wordsByKey.keys()])}))`;
  const savedItems = await database
    .select({ matchKey: items.matchKey })
    .from(items)
    .where(and(eq(items.directionId, direction.id), inArray(items.matchKey, matchKeys)));
  for (const { matchKey } of savedItems) wordsByKey.delete(matchKey);
  return [...wordsByKey.values()];
}

/** Samples the direction, so that building questions takes the same work at any size of bank. */
export async function readQuestionSource(
  scope: DirectionScope,
  random: Random,
  requiredItemIds: string[] = [],
): Promise<QuestionSource> {
  const language = scope.direction.targetLang;
  await refreshPriorities(scope);
  const generatedQuestions = await listStoredQuestions(scope);
  const generatedItemIds = generatedQuestions.map(({ itemId }) => itemId);
  const sampledItems = await sampleItems(scope, [...requiredItemIds, ...generatedItemIds], random);
  // Contexts are lines too, and they remain after their materials have been deleted.
  const sources = [
    ...(await sampleSegments(scope, random)),
    ...sampledItems.slice(0, CONTEXT_LINE_COUNT),
  ];
  const lines = [...indexByKey(sources, ({ sentence }) => sentence).values()]
    .filter(({ sentence }) => sentence.length <= MAX_LINE_LENGTH)
    .map(({ sentence, segmentId }) => ({
      sentence,
      segmentId,
      tokens: tokenizeSentence(sentence, language),
    }));
  const unsavedWords = await omitSavedWords(scope, listContentWords(lines, language));
  return { language, items: sampledItems, lines, unsavedWords, generatedQuestions };
}
