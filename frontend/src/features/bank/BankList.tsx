import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { QueryView } from '@/components/QueryView';
import type { ItemKind } from '@/database/schema/items';
import { useServices } from '@/services/services';
import { GUTTER, spacing } from '@/theme/metrics';

import type { BankItem } from './bankRepository';
import { BankRow } from './BankRow';
import { useBankList } from './useBankList';

interface BankListProps {
  kind: ItemKind;
  query: string;
  emptyState: ReactNode;
}

export function BankList({ kind, query, emptyState }: BankListProps) {
  const now = useServices().getNow();
  const listRef = useRef<FlashListRef<BankItem>>(null);
  const bankList = useBankList(kind, query);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [kind, query]);

  return (
    <QueryView query={bankList.query}>
      {(bankItems) =>
        bankItems.length === 0 ? (
          emptyState
        ) : (
          <FlashList
            ref={listRef}
            data={bankItems}
            keyExtractor={(item) => item.id}
            renderItem={({ item, index }) => (
              <BankRow
                item={item}
                now={now}
                isFirst={index === 0}
                isLast={index === bankItems.length - 1}
              />
            )}
            onEndReached={bankList.loadNextPage}
            onEndReachedThreshold={2}
            // An item whose priority has risen must appear at the top, not above the viewport.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: spacing.lg },
});
