import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { Notice } from '@/components/Notice';

import type { SavedState } from './dictionaryRepository';

interface SaveActionProps {
  savedState: SavedState | null;
  isSaving: boolean;
  onSave: () => void;
  onOpenItem: (itemId: string) => void;
}

export function SaveAction({ savedState, isSaving, onSave, onOpenItem }: SaveActionProps) {
  const { t } = useTranslation();
  if (savedState?.hasSentence) {
    return (
      <Notice
        tone="success"
        icon="checkmark-circle"
        message={t('dictionary.saved')}
        action={{ label: t('dictionary.openItem'), onPress: () => onOpenItem(savedState.item.id) }}
      />
    );
  }
  return (
    <>
      {savedState && (
        <AppText variant="secondary" color="textSecondary" isCentered>
          {t('dictionary.alreadySaved')}
        </AppText>
      )}
      <BlockButton
        label={t(savedState ? 'dictionary.addSentence' : 'dictionary.save')}
        icon={savedState ? 'add' : 'bookmark'}
        isLoading={isSaving}
        onPress={onSave}
      />
    </>
  );
}
