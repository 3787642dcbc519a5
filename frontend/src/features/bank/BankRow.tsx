import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Pill } from '@/components/Pill';
import { Separator } from '@/components/Separator';
import { Touchable } from '@/components/Touchable';
import { useDirection } from '@/features/directions/activeDirection';
import { useAppNavigation } from '@/navigation/routes';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import type { BankItem } from './bankRepository';
import { formatDueDay } from './formatDueDay';

interface BankRowProps {
  item: BankItem;
  now: number;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a list that reads as a single card. */
export function BankRow({ item, now, isFirst, isLast }: BankRowProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { baseLang, targetLang } = useDirection();
  return (
    <View style={[styles.card, isFirst && styles.firstCard, isLast && styles.lastCard]}>
      <Touchable
        onPress={() => navigation.navigate('WordDetail', { itemId: item.id })}
        style={styles.row}
      >
        <View style={styles.text}>
          <AppText variant="bodyLarge" weight="semibold" language={targetLang} numberOfLines={2}>
            {item.surface}
          </AppText>
          {item.meaning ? (
            <AppText
              variant="secondary"
              color="textSecondary"
              language={baseLang}
              numberOfLines={1}
            >
              {item.meaning}
            </AppText>
          ) : null}
        </View>
        <View style={styles.status}>
          <StatusPill item={item} now={now} />
        </View>
      </Touchable>
      {!isLast && <Separator />}
    </View>
  );
}

function StatusPill({ item: { dueAt, lastExamWrongAt }, now }: { item: BankItem; now: number }) {
  const { t } = useTranslation();
  if (dueAt > now) return <Pill label={formatDueDay(dueAt, now)} />;
  // A wrong answer sets `dueAt` to its own time, and the next review moves it on.
  const isMissed = lastExamWrongAt !== null && lastExamWrongAt >= dueAt;
  return isMissed ? (
    <Pill label={t('bank.missed')} tone="danger" icon="alert-circle" />
  ) : (
    <Pill label={t('bank.due')} tone="warning" icon="time" />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
  firstCard: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  lastCard: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
  },
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  text: { flex: 1 },
  status: { maxWidth: '45%' },
}));
