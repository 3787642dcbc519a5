import { and, desc, eq, type SQL, sql } from 'drizzle-orm';

import { countItems as countDirectionItems } from '@/database/itemCounts';
import { PAGE_SIZE } from '@/database/pageSize';
import { type Item, type ItemKind, items } from '@/database/schema/items';
import type { DirectionScope } from '@/database/scope';
import { refreshPriorities } from '@/features/review/refreshPriorities';
import { createSearchKey } from '@/text/matchKey';

import { createSearchMask } from './searchText';

export type BankItem = Pick<Item, 'id' | 'surface' | 'meaning' | 'dueAt' | 'lastExamWrongAt'>;
export type KindCounts = Record<ItemKind, number>;

function matchSearchKey(searchKey: string): SQL {
  const mask = createSearchMask(searchKey);
  // Unlike LIKE, instr() has no wildcards.
  return sql`(${items.searchMask} & ${mask}) = ${mask} AND instr(${items.searchText}, ${searchKey}) > 0`;
}

/** The queries of the Word Bank list. An empty `query` matches every item. */
export function createBankRepository(scope: DirectionScope) {
  const { database, direction } = scope;

  function createFilter(kind: ItemKind, query: string): SQL | undefined {
    const searchKey = createSearchKey(query);
    return and(
      eq(items.directionId, direction.id),
      eq(items.kind, kind),
      searchKey === '' ? undefined : matchSearchKey(searchKey),
    );
  }

  async function countMatches(kind: ItemKind, query: string): Promise<number> {
    return database.$count(items, createFilter(kind, query));
  }

  async function countItems(): Promise<KindCounts> {
    const { phrase, word } = await countDirectionItems(database, direction.id);
    return { phrase, word };
  }

  /** Returns up to PAGE_SIZE items: by priority, and within one priority the earliest due first. */
  async function listItems(kind: ItemKind, query: string, offset = 0): Promise<BankItem[]> {
    // A refresh between two pages would reorder the list under the later one.
    if (offset === 0) await refreshPriorities(scope);
    const { id, surface, meaning, dueAt, lastExamWrongAt } = items;
    return database
      .select({ id, surface, meaning, dueAt, lastExamWrongAt })
      .from(items)
      .where(createFilter(kind, query))
      .orderBy(desc(items.priority), items.dueAt, items.searchText)
      .limit(PAGE_SIZE)
      .offset(offset);
  }

  return { countItems, countMatches, listItems };
}
