import { FlashList, type ListRenderItem, type ViewToken } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BlockButton } from '@/components/BlockButton';
import { QueryView } from '@/components/QueryView';
import type { Span } from '@/features/bank/saveItem';
import { reportError } from '@/services/crashReporting';
import { spacing } from '@/theme/metrics';

import { type LineActions, LineRow } from './LineRow';
import { isLineVisible } from './playbackRules';
import type { PlayerController } from './playerController';
import { useLineFollowing } from './useLineFollowing';
import type { SegmentPages } from './useSegmentPages';

const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

interface LineListProps extends LineActions {
  controller: PlayerController;
  pages: SegmentPages;
  showsTranslations: boolean;
}

/** Waits for the lines around the current one, whose heights decide the first scroll position. */
export function LineList(props: LineListProps) {
  const { controller, pages } = props;
  const firstPagesQuery = useQuery({
    queryKey: [...pages.queryKey, 'first'],
    queryFn: () => pages.loadSurroundingPages(controller.store.getState().segmentIndex),
    staleTime: Infinity,
    gcTime: 0,
  });
  return <QueryView query={firstPagesQuery}>{() => <LoadedLineList {...props} />}</QueryView>;
}

function LoadedLineList(props: LineListProps) {
  const { controller, pages, showsTranslations, onOpenSentence, onSelectSpan, onRequestAdjust } =
    props;
  const { t } = useTranslation();
  const { store } = controller;
  const { listRef, scrollToCurrentLine, handleTouchStart, handleTouchEnd } =
    useLineFollowing(store);
  const segmentCount = useStore(store, (state) => state.segmentCount);
  const indexes = useMemo(
    () => Array.from({ length: segmentCount }, (_, index) => index),
    [segmentCount],
  );
  const [initialIndex] = useState(() => store.getState().segmentIndex);
  const isCurrentLineOutOfView = useStore(
    store,
    (state) =>
      state.isPlaying && state.mode !== 'untimed' && !isLineVisible(state, state.segmentIndex),
  );

  const handleSelectSpan = useCallback(
    (span: Span) => {
      handleTouchEnd();
      onSelectSpan(span);
    },
    [handleTouchEnd, onSelectSpan],
  );

  const renderRow = useCallback<ListRenderItem<number>>(
    ({ item }) => (
      <LineRow
        index={item}
        controller={controller}
        pages={pages}
        showsTranslation={showsTranslations}
        onOpenSentence={onOpenSentence}
        onSelectSpan={handleSelectSpan}
        onRequestAdjust={onRequestAdjust}
      />
    ),
    [controller, pages, showsTranslations, onOpenSentence, handleSelectSpan, onRequestAdjust],
  );

  const handleViewableItems = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<number>[] }) => {
      if (viewableItems.length === 0) return;
      const visibleIndexes = viewableItems.map(({ item }) => item);
      const firstIndex = Math.min(...visibleIndexes);
      store.setState({ visibleRange: { firstIndex, lastIndex: Math.max(...visibleIndexes) } });
      pages.loadSurroundingPages(firstIndex).catch(reportError);
    },
    [store, pages],
  );

  /** The shadow panel is taller than the controls, and would cover the line that it practises. */
  function handleLayout() {
    if (store.getState().isShadowing) scrollToCurrentLine();
  }

  return (
    <View
      style={styles.container}
      onLayout={handleLayout}
      onTouchStart={handleTouchStart}
      onTouchEnd={handleTouchEnd}
    >
      <FlashList
        ref={listRef}
        data={indexes}
        keyExtractor={String}
        renderItem={renderRow}
        initialScrollIndex={initialIndex}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItems}
        onScrollEndDrag={handleTouchEnd}
        onLoad={initialIndex > 0 ? scrollToCurrentLine : undefined}
        contentContainerStyle={styles.content}
      />
      {isCurrentLineOutOfView && (
        <BlockButton
          label={t('player.backToCurrentLine')}
          icon="locate"
          isIconOnly
          isCompact
          variant="secondary"
          onPress={controller.scrollToCurrentLine}
          style={styles.followButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  followButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
