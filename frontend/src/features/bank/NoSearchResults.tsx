import { useTranslation } from 'react-i18next';

import { BlockButton } from '@/components/BlockButton';
import { StateView } from '@/components/StateView';
import type { ItemKind } from '@/database/schema/items';

import { useMatchCount } from './useBankList';

interface NoSearchResultsProps {
  kind: ItemKind;
  query: string;
  onChangeKind: (kind: ItemKind) => void;
  onClearSearch: () => void;
}

export function NoSearchResults({
  kind,
  query,
  onChangeKind,
  onClearSearch,
}: NoSearchResultsProps) {
  const { t } = useTranslation();
  const otherKind = kind === 'phrase' ? 'word' : 'phrase';
  const count = useMatchCount(otherKind, query).data ?? 0;
  return (
    <StateView
      icon="search"
      tone="violet"
      title={t('bank.noResultsTitle')}
      message={t(count > 0 ? 'bank.otherKindMessage' : 'bank.noResultsMessage')}
    >
      {count > 0 ? (
        <BlockButton
          label={t(otherKind === 'word' ? 'bank.showWords' : 'bank.showPhrases', { count })}
          onPress={() => onChangeKind(otherKind)}
        />
      ) : (
        <BlockButton label={t('bank.clearSearch')} variant="secondary" onPress={onClearSearch} />
      )}
    </StateView>
  );
}
