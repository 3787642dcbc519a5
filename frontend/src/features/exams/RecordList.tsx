import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BlockButton } from '@/components/BlockButton';
import { Card } from '@/components/Card';
import { QueryView } from '@/components/QueryView';
import { StateView } from '@/components/StateView';
import { useBottomInset } from '@/components/useBottomInset';
import type { usePagedQuery } from '@/database/usePagedQuery';
import { useAppNavigation } from '@/navigation/routes';
import { GUTTER, radius, spacing } from '@/theme/metrics';

import { APPEARANCES } from './appearance';

interface RecordListProps<Row> {
  name: 'mistakes' | 'history';
  list: ReturnType<typeof usePagedQuery<Row>>;
  renderRow: (row: Row) => ReactNode;
}

/** The list of Mistakes or of History, with its loading, error and empty states. */
export function RecordList<Row extends { id: string }>({
  name,
  list,
  renderRow,
}: RecordListProps<Row>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const paddingBottom = useBottomInset();
  return (
    <QueryView query={list.query}>
      {(rows) =>
        rows.length === 0 ? (
          <StateView
            {...APPEARANCES[name]}
            title={t(`exams.${name}.emptyTitle`)}
            message={t(`exams.${name}.emptyMessage`)}
          >
            <BlockButton label={t('exams.backToExams')} onPress={() => navigation.goBack()} />
          </StateView>
        ) : (
          <FlashList
            data={rows}
            keyExtractor={(row) => row.id}
            renderItem={({ item }) => <Card style={styles.card}>{renderRow(item)}</Card>}
            onEndReached={list.loadNextPage}
            // A new row must appear at the top, not above the viewport.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{
              paddingHorizontal: GUTTER,
              paddingTop: spacing.xs,
              paddingBottom,
            }}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingVertical: spacing.xs, borderRadius: radius.lg },
});
