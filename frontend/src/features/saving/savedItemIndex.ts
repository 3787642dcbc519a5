import { and, eq, gt, max, sql } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import pLimit from 'p-limit';

import { items } from '@/database/schema/items';
import type { DirectionScope } from '@/database/scope';
import { createSurfaceMatcher, type SurfaceMatcher } from '@/text/surfaceMatcher';

/** Small enough that indexing one page does not hold up a frame. */
const KEYS_PER_PAGE = 2_000;

/** A temporary table: it is in memory, lasts as long as the connection, and is in no migration. */
const keyChanges = sqliteTable('item_key_changes', {
  sequence: integer().primaryKey(),
  directionId: text().notNull(),
  matchKey: text().notNull(),
  isAdded: integer({ mode: 'boolean' }).notNull(),
});

// Triggers record every writer, including exams and restores, and roll back with its transaction.
const CHANGE_LOG_STATEMENTS = [
  sql`CREATE TEMP TABLE IF NOT EXISTS item_key_changes (
    sequence INTEGER PRIMARY KEY, direction_id TEXT, match_key TEXT, is_added INTEGER
  )`,
  sql`CREATE TEMP TRIGGER IF NOT EXISTS log_added_item AFTER INSERT ON main.items BEGIN
    INSERT INTO item_key_changes VALUES (NULL, new.direction_id, new.match_key, 1);
  END`,
  sql`CREATE TEMP TRIGGER IF NOT EXISTS log_deleted_item AFTER DELETE ON main.items BEGIN
    INSERT INTO item_key_changes VALUES (NULL, old.direction_id, old.match_key, 0);
  END`,
];

interface SavedItems {
  /** Increases whenever an item is added or deleted. */
  revision: number;
  findMatches: SurfaceMatcher['findMatches'];
}

/** Holds a direction's match keys in memory. They are read once, and after that only their changes. */
export function createSavedItemIndex({ database, direction }: DirectionScope) {
  const runExclusively = pLimit(1);
  let state: { matcher: SurfaceMatcher; revision: number } | undefined;

  /** Returns the sequence number of the latest change. */
  async function startChangeLog(): Promise<number> {
    for (const statement of CHANGE_LOG_STATEMENTS) await database.run(statement);
    const [latest] = await database.select({ sequence: max(keyChanges.sequence) }).from(keyChanges);
    return latest?.sequence ?? 0;
  }

  function listKeysAfter(previousKey: string) {
    return database
      .select({ matchKey: items.matchKey })
      .from(items)
      .where(and(eq(items.directionId, direction.id), gt(items.matchKey, previousKey)))
      .orderBy(items.matchKey)
      .limit(KEYS_PER_PAGE);
  }

  async function loadKeys() {
    // The log starts first, so that it also covers a write between two pages.
    const revision = await startChangeLog();
    const matcher = createSurfaceMatcher([], direction.targetLang);
    let previousKey: string | undefined = '';
    while (previousKey !== undefined) {
      const rows: { matchKey: string }[] = await listKeysAfter(previousKey);
      for (const { matchKey } of rows) matcher.addKey(matchKey);
      previousKey = rows[KEYS_PER_PAGE - 1]?.matchKey;
    }
    return { matcher, revision };
  }

  async function applyChanges(): Promise<SavedItems> {
    state ??= await loadKeys();
    const changes = await database
      .select()
      .from(keyChanges)
      .where(and(gt(keyChanges.sequence, state.revision), eq(keyChanges.directionId, direction.id)))
      .orderBy(keyChanges.sequence);
    for (const { sequence, matchKey, isAdded } of changes) {
      if (isAdded) state.matcher.addKey(matchKey);
      else state.matcher.removeKey(matchKey);
      state.revision = sequence;
    }
    return { revision: state.revision, findMatches: state.matcher.findMatches };
  }

  return { readSavedItems: () => runExclusively(applyChanges) };
}

export type SavedItemIndex = ReturnType<typeof createSavedItemIndex>;
