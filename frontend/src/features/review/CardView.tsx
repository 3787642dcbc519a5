import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BlockButton } from '@/components/BlockButton';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowWindow } from '@/components/useIsNarrowWindow';
import { useSentencePlayback } from '@/features/audio/useSentencePlayback';
import { MATERIAL_APPEARANCES } from '@/features/materials/materialAppearance';
import { formatTimestamp } from '@/i18n/format';
import { useAppNavigation } from '@/navigation/routes';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';

import { CardFace } from './CardFace';
import type { ReviewCard } from './reviewRepository';
import type { SessionCard } from './useReviewSession';
import { startCardVisit, useVisitEvents } from './useVisitEvents';

/** One card. Give it the item's id as its key, so that each card is a new visit and stops its sound. */
export function CardView({ card }: { card: SessionCard }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { item, context } = card;
  const { playSentence, stopPlayback, isPlaying } = useSentencePlayback();
  const logVisitEvent = useVisitEvents(item.id, true);
  const isNarrow = useIsNarrowWindow();
  const audioIcon = isPlaying ? 'stop' : 'volume-high';
  useEffect(() => startCardVisit(), []);

  function playAudio() {
    logVisitEvent('pronounce');
    void playSentence(context ?? { sentence: item.surface, segmentId: null });
  }

  function openDetail() {
    logVisitEvent('detail');
    navigation.navigate('WordDetail', { itemId: item.id, isFromReview: true });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View>
          <Pill
            tone={item.kind === 'phrase' ? 'primary' : 'violet'}
            label={t(`common.${item.kind}`)}
          />
        </View>
        <SourceLink card={card} />
      </View>
      <CardFace card={card} />
      <ButtonRow>
        <BlockButton
          variant="secondary"
          isCompact
          icon={isNarrow ? undefined : audioIcon}
          label={t(isPlaying ? 'review.card.stopAudio' : 'review.card.playAudio')}
          onPress={isPlaying ? stopPlayback : playAudio}
        />
        <BlockButton
          variant="secondary"
          isCompact
          icon={isNarrow ? undefined : 'book-outline'}
          label={t('review.card.openDetail')}
          onPress={openDetail}
        />
      </ButtonRow>
    </Card>
  );
}

function SourceLink({ card: { material, segment } }: { card: ReviewCard }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!material || !segment) return null;
  const { title } = material;
  return (
    <Touchable
      aria-label={t('review.card.openSource', { title })}
      onPress={() =>
        navigation.navigate('Player', { materialId: material.id, segmentIndex: segment.index })
      }
      style={styles.source}
    >
      <Pill
        icon={MATERIAL_APPEARANCES[material.type].icon}
        label={segment.startMs === null ? title : `${title} · ${formatTimestamp(segment.startMs)}`}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingTop: spacing.sm, gap: spacing.sm },
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
  source: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
});
