import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { Finch } from '@/components/Finch';
import { playHaptic } from '@/components/haptics';
import { HeroCard } from '@/components/HeroCard';
import { ListGroup } from '@/components/ListGroup';
import { Pill } from '@/components/Pill';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StatRow, StatTile } from '@/components/StatTile';
import { Touchable } from '@/components/Touchable';
import { useDatabaseQuery } from '@/database/queries';
import { formatDueDay } from '@/features/bank/formatDueDay';
import { useDirection, useDirectionScope } from '@/features/directions/activeDirection';
import { formatNumber } from '@/i18n/format';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/services';
import { spacing } from '@/theme/metrics';

import { DoubleTapGuard } from './DoubleTapGuard';
import { createDueRepository } from './dueRepository';
import { formatNextDue } from './formatNextDue';
import { LastCardLine } from './LastCardLine';
import { readStreak } from './studyDays';
import type { FinishedCard } from './useReviewSession';

interface FinishViewProps {
  cards: FinishedCard[];
  onReopen: (card: FinishedCard) => void;
}

/** Not the Review tab's query, whose cached counts are from before the session. */
function useSessionOutcome() {
  const scope = useDirectionScope();
  async function readOutcome() {
    const summary = await createDueRepository(scope).readDueSummary();
    return { ...summary, streak: await readStreak(scope) };
  }
  return useDatabaseQuery(['review', 'outcome'], readOutcome, { gcTime: 0 }).data;
}

export function FinishView({ cards, onReopen }: FinishViewProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getNow } = useServices();
  const { dueCount = 0, nextDueAt = null, streak = 0 } = useSessionOutcome() ?? {};
  const revealedCount = cards.filter((card) => card.isRevealed).length;
  const lastCard = cards.at(-1);
  useEffect(() => playHaptic('success'), []);

  const nextDueText = nextDueAt === null ? '' : formatNextDue(nextDueAt, getNow());
  const footer = (
    <DoubleTapGuard stepKey="finish">
      {dueCount > 0 && (
        <BlockButton
          label={t('review.finish.continue')}
          onPress={() => navigation.replace('ReviewSession', { mode: 'due' })}
        />
      )}
      <BlockButton
        variant={dueCount > 0 ? 'secondary' : 'primary'}
        label={t('common.done')}
        onPress={() => navigation.goBack()}
      />
    </DoubleTapGuard>
  );

  return (
    <ScrollScreen header={<ScreenHeader leading="close" />} footer={footer}>
      <HeroCard style={styles.hero}>
        <Animated.View entering={ZoomIn.springify()}>
          <Finch size={104} />
        </Animated.View>
        <AppText role="heading" variant="title" color="onHero" isCentered>
          {t('review.finish.title', { count: cards.length })}
        </AppText>
        <AppText color="onHero" isCentered>
          {dueCount > 0 ? t('review.finish.remaining', { count: dueCount }) : nextDueText}
        </AppText>
      </HeroCard>
      <StatRow>
        <StatTile
          tone="success"
          value={formatNumber(cards.length - revealedCount)}
          label={t('review.finish.recalled')}
        />
        <StatTile
          tone="primary"
          value={formatNumber(revealedCount)}
          label={t('review.finish.revealed')}
        />
        <StatTile tone="warning" value={formatNumber(streak)} label={t('progress.streak')} />
      </StatRow>
      {lastCard && !lastCard.isRevealed && <LastCardLine card={lastCard} onReopen={onReopen} />}
      <ListGroup label={t('review.finish.comingBack')}>
        {cards.map((card) => (
          <ReviewedItemRow key={card.item.id} card={card} />
        ))}
      </ListGroup>
    </ScrollScreen>
  );
}

function ReviewedItemRow({ card: { item, isRevealed, nextDueAt } }: { card: FinishedCard }) {
  const navigation = useAppNavigation();
  const { baseLang, targetLang } = useDirection();
  const { getNow } = useServices();
  return (
    <Touchable
      onPress={() => navigation.navigate('WordDetail', { itemId: item.id })}
      style={styles.row}
    >
      <View style={styles.rowText}>
        <AppText variant="rowTitle" language={targetLang}>
          {item.surface}
        </AppText>
        {item.meaning ? (
          <AppText variant="secondary" color="textSecondary" language={baseLang} numberOfLines={1}>
            {item.meaning}
          </AppText>
        ) : null}
      </View>
      <Pill
        tone={isRevealed ? 'primary' : 'success'}
        icon={isRevealed ? 'eye' : 'checkmark'}
        label={formatDueDay(nextDueAt, getNow())}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingVertical: spacing.xl },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  rowText: { flex: 1 },
});
