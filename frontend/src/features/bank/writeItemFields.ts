import { eq } from 'drizzle-orm';

import type { Queryable } from '@/database/accountDatabase';
import { type Item, items } from '@/database/schema/items';

import { createSearchColumns } from './searchText';

/** A field that is undefined stays as it is. */
export type ItemChanges = Partial<Pick<Item, 'lemma' | 'reading' | 'meaning' | 'note'>>;

/** Stores `changes` with the search columns that follow from them. Read `item` in `transaction` too. */
export async function writeItemFields(
  transaction: Queryable,
  item: Item,
  changes: ItemChanges,
): Promise<void> {
  const {
    lemma = item.lemma,
    reading = item.reading,
    meaning = item.meaning,
    note = item.note,
  } = changes;
  const fields = { lemma, reading, meaning, note };
  await transaction
    .update(items)
    .set({ ...fields, ...createSearchColumns({ surface: item.surface, ...fields }) })
    .where(eq(items.id, item.id));
}
