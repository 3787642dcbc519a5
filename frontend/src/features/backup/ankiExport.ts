import { and, eq, gt, min } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { contexts, items } from '@/database/schema/items';
import type { DirectionScope } from '@/database/scope';
import type { Services } from '@/services/services';

import { ANKI_HEADER, formatAnkiLine } from './ankiFormat';
import { shareNewFile } from './shareNewFile';

const NOTES_PER_PAGE = 1_000;

/** Lists the items after `previousKey` in match key order, each with its first context. */
function listNotes({ database, direction }: DirectionScope, previousKey: string, limit: number) {
  const itemContexts = alias(contexts, 'item_contexts');
  const firstContextId = database
    .select({ id: min(itemContexts.id) })
    .from(itemContexts)
    .where(eq(itemContexts.itemId, items.id));
  const { matchKey, surface, meaning, reading, note } = items;
  return database
    .select({
      matchKey,
      surface,
      meaning,
      reading,
      note,
      context: { sentence: contexts.sentence, ranges: contexts.ranges },
    })
    .from(items)
    .leftJoin(contexts, eq(contexts.id, firstContextId))
    .where(and(eq(items.directionId, direction.id), gt(matchKey, previousKey)))
    .orderBy(matchKey)
    .limit(limit);
}

export async function readAnkiPreview(scope: DirectionScope) {
  const [sampleNote] = await listNotes(scope, '', 1);
  return {
    sampleNote,
    noteCount: await scope.database.$count(items, eq(items.directionId, scope.direction.id)),
  };
}

/** Writes the direction's items as an Anki text file and opens the share sheet with it. */
export function exportToAnki(
  scope: DirectionScope,
  services: Pick<Services, 'fileStore' | 'shareSheet'>,
): Promise<void> {
  return shareNewFile(scope, services, `anki-${scope.direction.targetLang}`, async (path) => {
    await services.fileStore.appendText(path, ANKI_HEADER);
    let previousKey: string | undefined = '';
    while (previousKey !== undefined) {
      const notes: Awaited<ReturnType<typeof listNotes>> = await listNotes(
        scope,
        previousKey,
        NOTES_PER_PAGE,
      );
      await services.fileStore.appendText(path, notes.map(formatAnkiLine).join(''));
      previousKey = notes[NOTES_PER_PAGE - 1]?.matchKey;
    }
  });
}
