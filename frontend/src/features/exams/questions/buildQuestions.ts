import { QUESTION_FORMS, type QuestionForm } from './questionForms';
import { createQuestionWriter } from './questionWriter';
import { type Random, shuffleByWeight, shuffleValues, sortByRank } from './random';
import type { Term } from './terms';
import type { ItemSubject, QuestionDraft, QuestionSource } from './types';

const USAGE_SHARE = 0.3;
const UNSAVED_WORD_SHARE = 0.2;
const DISTRACTOR_COUNT = 3;
/** For a bank too small to fill an exam with questions of four fair options. */
const FALLBACK_DISTRACTOR_COUNT = 1;
/** A well-known item has a priority of zero or less, and still comes up now and then. */
const MIN_WEIGHT = 0.5;
/** In characters. An unsaved word needs a sentence that suggests it and is quick to read. */
const MIN_UNSAVED_CONTEXT_LENGTH = 12;
const MAX_UNSAVED_SENTENCE_LENGTH = 140;

export interface ExamPlan {
  questionCount: number;
  /** Asks about these items only. The rest of the source still supplies distractors. */
  itemIds?: string[];
}

export function countUsageQuestions(questionCount: number): number {
  return Math.round(questionCount * USAGE_SHARE);
}

/** Shuffles `items` so that those of high priority tend to come first. */
export function drawByPriority(items: ItemSubject[], random: Random): ItemSubject[] {
  return shuffleByWeight(items, ({ priority }) => Math.max(priority, MIN_WEIGHT), random);
}

/** Moves each value that repeats an earlier key behind all values that repeat theirs less often. */
function postponeRepeats<Value>(values: Value[], getKey: (value: Value) => string): Value[] {
  const counts = new Map<string, number>();
  return sortByRank(values, (value) => {
    const count = counts.get(getKey(value)) ?? 0;
    counts.set(getKey(value), count + 1);
    return count;
  });
}

function hasUsableSentence({ subject: { sentence, surface } }: Term): boolean {
  return (
    sentence.length - surface.length >= MIN_UNSAVED_CONTEXT_LENGTH &&
    sentence.length <= MAX_UNSAVED_SENTENCE_LENGTH
  );
}

/** Returns up to `questionCount` different questions, fewer only if `source` cannot make that many. */
export function buildQuestions(
  source: QuestionSource,
  plan: ExamPlan,
  random: Random,
): QuestionDraft[] {
  const { questionCount, itemIds } = plan;
  const writer = createQuestionWriter(source, random);
  const isAsked = ({ itemId }: { itemId: string }) => itemIds?.includes(itemId) ?? true;
  const drafts = shuffleValues(source.generatedQuestions.filter(isAsked), random)
    .flatMap((question) => writer.writeUsageQuestion(question) ?? [])
    .slice(0, countUsageQuestions(questionCount));

  const countDrafts = (isMatch: (draft: QuestionDraft) => boolean) => drafts.filter(isMatch).length;

  /** One question would reveal the answer to another about the same sentence. */
  function preferNewSentences(terms: Term[]): Term[] {
    return sortByRank(
      postponeRepeats(terms, ({ subject }) => subject.sentence),
      ({ subject }) => countDrafts(({ sentence }) => sentence === subject.sentence),
    );
  }

  const usedForms = new Map<string, QuestionForm[]>();

  /** Adds one question about `term`, of the rarest type in which it has not been asked. */
  function addQuestion(term: Term, distractorCount: number): void {
    const termForms = usedForms.get(term.key) ?? [];
    const unusedForms = QUESTION_FORMS.filter((form) => !termForms.includes(form));
    const getRank = (form: QuestionForm) =>
      countDrafts(({ type }) => type === form.type) + random();
    for (const form of sortByRank(unusedForms, getRank)) {
      const draft = writer.writeLocalQuestion(term, form, distractorCount);
      if (!draft) continue;
      drafts.push(draft);
      usedForms.set(term.key, [...termForms, form]);
      return;
    }
  }

  /** Goes round `terms` until there are `targetCount` questions or a round adds none. */
  function addQuestions(
    terms: Term[],
    targetCount: number,
    distractorCount = DISTRACTOR_COUNT,
  ): void {
    const initialCount = drafts.length;
    for (const term of preferNewSentences(terms)) {
      if (drafts.length >= Math.min(targetCount, questionCount)) return;
      addQuestion(term, distractorCount);
    }
    if (drafts.length > initialCount) addQuestions(terms, targetCount, distractorCount);
  }

  const itemTerms = drawByPriority(source.items.filter(isAsked), random).flatMap(
    (item) => writer.itemTerms.find(({ subject }) => subject === item) ?? [],
  );
  const unsavedTerms = itemIds ? [] : writer.unsavedTerms.filter(hasUsableSentence);
  const unsavedCount = Math.round(questionCount * UNSAVED_WORD_SHARE);
  addQuestions(itemTerms, questionCount - unsavedCount);
  addQuestions(unsavedTerms, questionCount);
  addQuestions(itemTerms, questionCount);
  addQuestions(itemTerms, questionCount, FALLBACK_DISTRACTOR_COUNT);
  return postponeRepeats(shuffleValues(drafts, random), ({ surface }) => surface);
}
