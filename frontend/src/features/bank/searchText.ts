import type { Item } from '@/database/schema/items';
import { createSearchKey } from '@/text/matchKey';

/** A search key contains no line break, so a query cannot match across two fields. */
const FIELD_SEPARATOR = '\n';

/** Returns the value of `items.searchText`. Every write to one of these fields must store it. */
export function createSearchText({
  surface,
  lemma,
  reading,
  meaning,
  note,
}: Pick<Item, 'surface' | 'lemma' | 'reading' | 'meaning' | 'note'>): string {
  const searchKeys = [surface, lemma, reading, meaning, note].flatMap((field) =>
    field ? createSearchKey(field) : [],
  );
  return [...new Set(searchKeys)].join(FIELD_SEPARATOR);
}
