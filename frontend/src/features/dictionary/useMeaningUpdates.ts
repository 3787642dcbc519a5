import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { useDatabaseMutation } from '@/database/queries';
import { useRepository } from '@/features/directions/activeDirection';

import { createDictionaryRepository } from './dictionaryRepository';
import type { EntryFields } from './entryFields';

/** Writes to the item saved as `surface`. Both functions do nothing if there is none. */
export function useMeaningUpdates(surface: string) {
  const { t } = useTranslation();
  const repository = useRepository(createDictionaryRepository);
  const replacement = useDatabaseMutation(
    (fields: EntryFields) => repository.replaceFields(surface, fields),
    { onSuccess: () => showToast(t('dictionary.meaningUpdated')) },
  );
  const completion = useDatabaseMutation((meaning: string) =>
    repository.fillEmptyMeaning(surface, meaning),
  );
  return { replaceFields: replacement.mutate, fillEmptyMeaning: completion.mutate };
}
