import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/components/Confirmation';
import type { MenuAction } from '@/components/MenuSheet';
import { showToast } from '@/components/Toast';
import { useDatabaseMutation } from '@/database/queries';
import type { Item } from '@/database/schema/items';
import { useRepository } from '@/features/directions/activeDirection';

import type { EditableField } from './ItemFieldSheet';
import { createItemRepository } from './itemRepository';

interface ItemActionCallbacks {
  onEditField: (field: EditableField) => void;
  onDeleted: () => void;
}

/** Returns the actions of Word Detail's menu. Both deletions ask first. */
export function useItemActions(
  item: Item,
  { onEditField, onDeleted }: ItemActionCallbacks,
): MenuAction[] {
  const { t } = useTranslation();
  const { updateItem, deleteItem } = useRepository(createItemRepository);
  const noteDeletion = useDatabaseMutation(() => updateItem(item.id, { note: null }));
  const itemDeletion = useDatabaseMutation(() => deleteItem(item.id), {
    onSuccess: () => {
      showToast(t('bank.deleted'));
      onDeleted();
    },
  });

  async function confirmDeletion(title: string, message: string, runDeletion: () => void) {
    const options = { title, message, confirmLabel: t('common.delete'), isDestructive: true };
    if (await requestConfirmation(options)) runDeletion();
  }

  const { note, surface } = item;
  const actions: MenuAction[] = [
    { title: t('bank.editMeaning'), icon: 'language', onPress: () => onEditField('meaning') },
    {
      title: t('bank.editNote'),
      icon: 'create-outline',
      tone: 'violet',
      onPress: () => onEditField('note'),
    },
  ];
  if (note !== null) {
    actions.push({
      title: t('bank.deleteNote'),
      icon: 'backspace-outline',
      tone: 'warning',
      onPress: () => void confirmDeletion(t('bank.deleteNoteTitle'), note, noteDeletion.mutate),
    });
  }
  actions.push({
    title: t('bank.deleteItem'),
    icon: 'trash-outline',
    tone: 'danger',
    onPress: () =>
      void confirmDeletion(
        t('bank.deleteTitle', { surface }),
        t('bank.deleteMessage'),
        itemDeletion.mutate,
      ),
  });
  return actions;
}
