import { useQuery } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { Segment } from '@/database/schema/materials';
import type { SentenceSource, Span } from '@/features/bank/saveItem';
import { SelectableSentence } from '@/features/saving/SelectableSentence';
import { formatTimestamp } from '@/i18n/format';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import type { PlayerController } from './playerController';
import { SEGMENT_PAGE_SIZE } from './playerRepository';
import type { SegmentPages } from './useSegmentPages';

/** The functions must keep their identity, or every visible row renders again. */
export interface LineActions {
  onOpenSentence: (segment: Segment) => void;
  onSelectSpan: (span: Span) => void;
  onRequestAdjust: (source: SentenceSource) => void;
}

interface LineRowProps extends LineActions {
  index: number;
  controller: PlayerController;
  pages: SegmentPages;
  showsTranslation: boolean;
}

/** Each row subscribes to the store by itself, so that a line change renders two rows and not the list. */
export const LineRow = memo(function LineRow(props: LineRowProps) {
  const { index, controller, pages, showsTranslation } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { store } = controller;
  const segment = useQuery(pages.getPageQuery(index)).data?.[index % SEGMENT_PAGE_SIZE];
  const isCurrent = useStore(
    store,
    (state) => state.segmentIndex === index && state.mode !== 'untimed',
  );
  const isHidden = useStore(
    store,
    (state) => state.isListening && !state.revealedIndexes.includes(index),
  );
  const offsetMs = useStore(store, (state) => state.subtitleOffsetMs);
  if (!segment) return <View style={styles.unloadedRow} />;

  const lineNumber = index + 1;
  const time = segment.startMs === null ? null : formatTimestamp(segment.startMs + offsetMs);
  const source = { sentence: segment.text, segmentId: segment.id };
  return (
    <View style={[styles.row, isCurrent && styles.currentRow]}>
      <Touchable
        aria-label={
          time ? t('player.playFromTime', { time }) : t('player.playLine', { lineNumber })
        }
        aria-current={isCurrent}
        accessibilityState={{ selected: isCurrent }}
        onPress={() => controller.playLine(index)}
        style={styles.timeButton}
      >
        <View
          style={[styles.timePill, !time && styles.numberPill, isCurrent && styles.currentPill]}
        >
          <AppText
            variant="caption"
            color={isCurrent ? 'onPrimary' : 'textSecondary'}
            maxFontSizeMultiplier={1.3}
            style={styles.time}
          >
            {time ?? lineNumber}
          </AppText>
        </View>
      </Touchable>
      {isHidden ? (
        <Touchable
          aria-label={t('player.showLine', { lineNumber })}
          onPress={() => controller.revealLine(index)}
          style={styles.text}
        >
          <View style={[styles.mask, isCurrent && styles.currentMask]}>
            {isCurrent && (
              <AppText variant="secondary" weight="medium" color="onPrimarySoft">
                {t('player.tapToShow')}
              </AppText>
            )}
          </View>
        </Touchable>
      ) : (
        <View style={styles.text}>
          <SelectableSentence
            sentence={segment.text}
            variant="reading"
            onTapSentence={() => props.onOpenSentence(segment)}
            onSelectSpan={(range) => props.onSelectSpan({ ...source, ranges: [range] })}
            onRequestAdjust={() => props.onRequestAdjust(source)}
          />
          {showsTranslation && segment.translation !== null && (
            <AppText color="textSecondary">{segment.translation}</AppText>
          )}
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', borderRadius: radius.lg },
  currentRow: { backgroundColor: colors.primarySoft },
  unloadedRow: { height: 76 },
  timeButton: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm + 2,
  },
  timePill: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingHorizontal: spacing.xs + 2,
    paddingVertical: 3,
    borderRadius: radius.full,
    backgroundColor: colors.background,
  },
  numberPill: { minWidth: 30 },
  currentPill: { backgroundColor: colors.primary },
  time: { fontVariant: ['tabular-nums'] },
  text: { flex: 1, gap: 2, paddingVertical: spacing.sm + 2, paddingRight: spacing.sm },
  mask: {
    minHeight: 28,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.sm,
    backgroundColor: colors.track,
  },
  currentMask: { backgroundColor: colors.card },
}));
