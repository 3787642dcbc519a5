import { useQuery } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { ButtonRow } from '@/components/ButtonRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SessionHeader } from '@/components/SessionHeader';
import { StateView } from '@/components/StateView';
import { useRepository } from '@/features/directions/activeDirection';
import { type ScreenProps, useAppNavigation } from '@/navigation/routes';
import { GUTTER, MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';

import { CardView } from './CardView';
import { DoubleTapGuard } from './DoubleTapGuard';
import { FinishView } from './FinishView';
import { LastCardLine } from './LastCardLine';
import { createReviewRepository, type QueueEntry, type ReviewMode } from './reviewRepository';
import { isCardFinished, useReviewSession } from './useReviewSession';

export function ReviewSessionScreen({ route }: ScreenProps<'ReviewSession'>) {
  const { mode, itemIds } = route.params;
  const { readQueue } = useRepository(createReviewRepository);
  // Read once, because the session's own writes take items out of the queue.
  const queueQuery = useQuery({
    queryKey: ['reviewQueue', route.key],
    queryFn: () => readQueue(mode, itemIds),
    staleTime: Infinity,
    gcTime: 0,
  });
  if (!queueQuery.data) return <PendingScreen query={queueQuery} />;
  return <ReviewSession queue={queueQuery.data} mode={mode} />;
}

function ReviewSession({ queue, mode }: { queue: QueueEntry[]; mode: ReviewMode }) {
  const { t } = useTranslation();
  const { cardsQuery, revealCard, finishCard } = useReviewSession(queue, mode);
  const cards = cardsQuery.data;
  if (!cards) return <PendingScreen query={cardsQuery} />;
  if (cards.length === 0) return <EmptySessionScreen />;

  const finishedCards = cards.filter(isCardFinished);
  const lastCard = finishedCards.at(-1);
  const card = cards.find((candidate) => !isCardFinished(candidate));
  if (!card) return <FinishView cards={finishedCards} onReopen={revealCard} />;

  const modeHint = t(mode === 'early' ? 'review.card.earlyHint' : 'review.card.hint');
  const stepKey = `${card.item.id}:${card.isRevealed}`;
  const footer = (
    <DoubleTapGuard stepKey={stepKey}>
      <ButtonRow>
        {!card.isRevealed && (
          <BlockButton
            variant="secondary"
            icon="eye-outline"
            label={t('review.card.reveal')}
            onPress={() => revealCard(card)}
          />
        )}
        <BlockButton label={t('review.card.next')} onPress={() => finishCard(card)} />
      </ButtonRow>
    </DoubleTapGuard>
  );

  return (
    <Screen
      header={<SessionHeader stepIndex={finishedCards.length} stepCount={cards.length} />}
      footer={footer}
    >
      <View style={styles.body}>
        <DoubleTapGuard stepKey={stepKey}>
          {lastCard && !lastCard.isRevealed ? (
            <LastCardLine card={lastCard} onReopen={revealCard} />
          ) : (
            <View style={styles.hint}>
              <AppText variant="secondary" color="textSecondary">
                {card.isRevealed ? t('review.card.revealedHint') : modeHint}
              </AppText>
            </View>
          )}
        </DoubleTapGuard>
        <CardView key={card.item.id} card={card} />
      </View>
    </Screen>
  );
}

/** The loading or error state of a query that has no data yet. */
function PendingScreen({ query }: Pick<ComponentProps<typeof QueryView>, 'query'>) {
  return (
    <Screen header={<ScreenHeader leading="close" />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function EmptySessionScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen header={<ScreenHeader leading="close" />}>
      <StateView
        icon="checkmark-done"
        tone="success"
        title={t('review.finish.emptyTitle')}
        message={t('review.finish.emptyMessage')}
      >
        <BlockButton label={t('common.done')} onPress={() => navigation.goBack()} />
      </StateView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: GUTTER, paddingBottom: spacing.xs },
  hint: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.xs },
});
