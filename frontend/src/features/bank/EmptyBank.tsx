import { useTranslation } from 'react-i18next';

import { BlockButton } from '@/components/BlockButton';
import { StateView } from '@/components/StateView';
import type { ItemKind } from '@/database/schema/items';
import { useAppNavigation } from '@/navigation/routes';

const EMPTY_TEXT_KEYS = {
  any: { title: 'bank.emptyTitle', message: 'bank.emptyMessage' },
  phrase: { title: 'bank.noPhrasesTitle', message: 'bank.noPhrasesMessage' },
  word: { title: 'bank.noWordsTitle', message: 'bank.noWordsMessage' },
} as const;

/** Explains how to save the kind of item that the bank has none of. */
export function EmptyBank({ kind }: { kind: ItemKind | 'any' }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { title, message } = EMPTY_TEXT_KEYS[kind];
  return (
    <StateView icon="bookmark" title={t(title)} message={t(message)}>
      <BlockButton
        label={t('bank.openMaterials')}
        onPress={() => navigation.navigate('Home', { screen: 'Materials' })}
      />
    </StateView>
  );
}
