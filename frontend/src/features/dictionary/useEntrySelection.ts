import type { DictionaryEntry } from '@phrasefinch/contract/dictionary';
import { useState } from 'react';

import type { Item } from '@/database/schema/items';

/** Selects the entry that a saved item's meaning or lemma comes from, until the learner picks one. */
export function useEntrySelection(entries: DictionaryEntry[], item: Item | undefined) {
  const [selectedIndex, selectIndex] = useState<number>();
  const lemmaEntries = entries.filter(({ headword }) => headword === item?.lemma);
  const itemEntry =
    lemmaEntries.find(({ senses }) => senses.some(({ gloss }) => gloss === item?.meaning)) ??
    lemmaEntries[0];
  const entry = (selectedIndex === undefined ? itemEntry : entries[selectedIndex]) ?? entries[0];
  return { entry, selectIndex };
}
