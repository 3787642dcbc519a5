import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useDirection } from '@/features/directions/activeDirection';
import { countCalendarDays } from '@/i18n/calendarDays';
import { useServices } from '@/services/services';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';

import type { FinishedCard } from './useReviewSession';

interface LastCardLineProps {
  card: FinishedCard;
  onReopen: (card: FinishedCard) => void;
}

/** Names the answer of a card that was not revealed, so that the learner can check their recall. */
export function LastCardLine({ card, onReopen }: LastCardLineProps) {
  const { t } = useTranslation();
  const dayCount = countCalendarDays(useServices().getNow(), card.nextDueAt);
  return (
    <Touchable
      accessibilityHint={t('review.card.reopenHint')}
      onPress={() => onReopen(card)}
      style={styles.line}
    >
      <Icon name="checkmark-circle" size={18} color="success" />
      <AppText variant="secondary" color="textSecondary" style={styles.text}>
        <Trans
          i18nKey={dayCount > 0 ? 'review.card.lastCard' : 'review.card.lastCardToday'}
          count={dayCount}
          components={{ answer: <Answer surface={card.item.surface} /> }}
        />
      </AppText>
      <Icon name="arrow-undo" size={16} color="onPrimarySoft" />
    </Touchable>
  );
}

/** Takes the surface as a prop, because Trans would parse an interpolated value as markup. */
function Answer({ surface }: { surface: string }) {
  const { targetLang } = useDirection();
  return (
    <AppText variant="secondary" weight="bold" language={targetLang}>
      {surface}
    </AppText>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1 },
});
