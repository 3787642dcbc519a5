import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import type { ItemKind } from '@/database/schema/items';
import { HomeHeader } from '@/features/directions/HomeHeader';
import { formatNumber } from '@/i18n/format';
import { GUTTER, spacing } from '@/theme/metrics';

import { BankList } from './BankList';
import type { KindCounts } from './bankRepository';
import { EmptyBank } from './EmptyBank';
import { NoSearchResults } from './NoSearchResults';
import { useBankTotals } from './useBankList';

const MAX_QUERY_LENGTH = 200;

export function WordBankScreen() {
  const { t } = useTranslation();
  const totals = useBankTotals();
  return (
    <Screen header={<HomeHeader title={t('tabs.wordBank')} />}>
      <QueryView query={totals}>
        {(counts) =>
          counts.phrase + counts.word === 0 ? <EmptyBank kind="any" /> : <Bank totals={counts} />
        }
      </QueryView>
    </Screen>
  );
}

function Bank({ totals }: { totals: KindCounts }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState<ItemKind>(totals.phrase > 0 ? 'phrase' : 'word');
  const [searchInput, setSearchInput] = useState('');
  const query = searchInput.trim();

  const emptyState =
    query === '' ? (
      totals[kind] === 0 && <EmptyBank kind={kind} />
    ) : (
      <NoSearchResults
        kind={kind}
        query={query}
        onChangeKind={setKind}
        onClearSearch={() => setSearchInput('')}
      />
    );

  return (
    <>
      <View style={styles.controls}>
        <SegmentedControl<ItemKind>
          label={t('bank.kinds')}
          options={[
            {
              value: 'phrase',
              label: t('bank.phrasesTab', { total: formatNumber(totals.phrase) }),
            },
            { value: 'word', label: t('bank.wordsTab', { total: formatNumber(totals.word) }) },
          ]}
          value={kind}
          onChange={setKind}
        />
        <TextField
          label={t('bank.search')}
          isLabelHidden
          icon="search"
          placeholder={t('bank.searchPlaceholder')}
          value={searchInput}
          onChangeText={setSearchInput}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          trailing={
            searchInput !== '' && (
              <View style={styles.clearButton}>
                <IconButton
                  icon="close"
                  variant="plain"
                  label={t('bank.clearSearch')}
                  onPress={() => setSearchInput('')}
                />
              </View>
            )
          }
        />
      </View>
      <BankList kind={kind} query={query} emptyState={emptyState} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: GUTTER, paddingBottom: spacing.md },
  clearButton: { marginRight: -spacing.md },
});
