import type { DictionaryEntry } from '@phrasefinch/contract/dictionary';
import { useState } from 'react';

import { playHaptic } from '@/components/haptics';
import { useDatabaseMutation, useDatabaseQuery } from '@/database/queries';
import { createItemRepository } from '@/features/bank/itemRepository';
import type { Span } from '@/features/bank/saveItem';
import { useDirection, useRepository } from '@/features/directions/activeDirection';
import { createSurface } from '@/text/ranges';

import { createDictionaryRepository } from './dictionaryRepository';
import { createEntryFields, type EntryFields } from './entryFields';
import { useEntrySelection } from './useEntrySelection';
import { useMeaningUpdates } from './useMeaningUpdates';

/** The state of one span on the Dictionary Card: its entry, its meaning and whether it is saved. */
export function useCardSubject(span: Span, entries: DictionaryEntry[]) {
  const { targetLang } = useDirection();
  const repository = useRepository(createDictionaryRepository);
  const itemRepository = useRepository(createItemRepository);
  const surface = createSurface(span.sentence, span.ranges);
  const { data: savedState = null } = useDatabaseQuery(
    ['savedState', surface, span.sentence],
    () => repository.findSavedState(surface, span.sentence),
    { gcTime: 0 },
  );
  const { entry, selectIndex } = useEntrySelection(entries, savedState?.item);
  const { replaceFields, fillEmptyMeaning } = useMeaningUpdates(surface);
  const [selectedMeaning, setSelectedMeaning] = useState<string>();

  function createFields(): EntryFields | undefined {
    if (!entry) return selectedMeaning ? { meaning: selectedMeaning } : undefined;
    const selectedSense = entry.senses.find(({ gloss }) => gloss === selectedMeaning);
    return createEntryFields(surface, entry, targetLang, selectedSense?.gloss);
  }
  const fields = createFields();

  const saving = useDatabaseMutation(
    async () => {
      // An offered phrase has had no lookup of its own, and Word Detail needs its entry offline.
      await repository.cacheEntries(surface, entries);
      await itemRepository.saveSpan({ ...span, ...fields });
    },
    { onSuccess: () => playHaptic('success') },
  );

  function selectMeaning(meaning: string): void {
    setSelectedMeaning(meaning);
    if (savedState && entry) replaceFields(createEntryFields(surface, entry, targetLang, meaning));
  }

  function applyAiMeaning(meaning: string): void {
    setSelectedMeaning(meaning);
    fillEmptyMeaning(meaning);
  }

  return {
    span,
    surface,
    entries,
    entry,
    savedState,
    meaning: savedState ? savedState.item.meaning : (fields?.meaning ?? null),
    isSaving: saving.isPending,
    selectEntryIndex: selectIndex,
    selectMeaning,
    applyAiMeaning,
    saveToBank: () => saving.mutate(),
  };
}
