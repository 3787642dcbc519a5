import { useTranslation } from 'react-i18next';

import { TextEditSheet } from '@/components/TextEditSheet';
import { useDatabaseMutation } from '@/database/queries';
import type { Item } from '@/database/schema/items';
import { useRepository } from '@/features/directions/activeDirection';

import { createItemRepository } from './itemRepository';

const FIELDS = {
  meaning: { titleKey: 'bank.editMeaning', placeholderKey: 'bank.addMeaning', maxLength: 200 },
  note: { titleKey: 'bank.editNote', placeholderKey: 'bank.addNote', maxLength: 2_000 },
} as const;

export type EditableField = keyof typeof FIELDS;

interface ItemFieldSheetProps {
  item: Item;
  field: EditableField;
  onClose: () => void;
}

export function ItemFieldSheet({ item, field, onClose }: ItemFieldSheetProps) {
  const { t } = useTranslation();
  const { updateItem } = useRepository(createItemRepository);
  const { titleKey, placeholderKey, maxLength } = FIELDS[field];
  const update = useDatabaseMutation(
    // A cleared meaning stays empty: null would have the dictionary fill it again.
    (text: string) =>
      updateItem(item.id, field === 'meaning' ? { meaning: text } : { note: text || null }),
    { onSuccess: onClose },
  );
  return (
    <TextEditSheet
      title={t(titleKey)}
      label={t(`bank.${field}`)}
      placeholder={t(placeholderKey)}
      initialText={item[field] ?? ''}
      maxLength={maxLength}
      isMultiline={field === 'note'}
      isSaving={update.isPending}
      onSave={update.mutate}
      onClose={onClose}
    />
  );
}
