import type { Item } from '@/database/schema/items';
import { createSearchKey } from '@/text/matchKey';

/** A search key contains no line break, so a query cannot match across two fields. */
const FIELD_SEPARATOR = '\n';

const MASK_BIT_COUNT = 32;

/**
 * Sets one bit for each character of `text`. A text can contain a query only if its mask has every
 * bit of the query's, which SQLite tests much faster than it searches the text.
 */
export function createSearchMask(text: string): number {
  let mask = 0;
  for (let index = 0; index < text.length; index++)
    mask |= 1 << (text.charCodeAt(index) % MASK_BIT_COUNT);
  return mask;
}

/** Returns the item's search columns. Every write to one of these fields must store them. */
export function createSearchColumns({
  surface,
  lemma,
  reading,
  meaning,
  note,
}: Pick<Item, 'surface' | 'lemma' | 'reading' | 'meaning' | 'note'>): Pick<
  Item,
  'searchText' | 'searchMask'
> {
  const searchKeys = [surface, lemma, reading, meaning, note].flatMap((field) =>
    field ? createSearchKey(field) : [],
  );
  const searchText = [...new Set(searchKeys)].join(FIELD_SEPARATOR);
  return { searchText, searchMask: createSearchMask(searchText) };
}
