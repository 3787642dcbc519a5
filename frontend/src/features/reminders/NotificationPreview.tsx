import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Finch } from '@/components/Finch';
import { HeroCard } from '@/components/HeroCard';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

/** The reminder as the lock screen shows it. */
export function NotificationPreview({ timeLabel }: { timeLabel: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <HeroCard>
      <AppText variant="label" color="onHero">
        {t('reminders.preview')}
      </AppText>
      <AppText variant="display" color="onHero" isCentered style={styles.time}>
        {timeLabel}
      </AppText>
      <View style={styles.notification}>
        <View style={styles.appIcon}>
          <Finch size={28} />
        </View>
        <View style={styles.text}>
          <AppText variant="rowTitle">{t('reminders.notificationTitle')}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('reminders.notificationBody')}
          </AppText>
        </View>
      </View>
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  time: { marginBottom: spacing.sm },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  appIcon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.primarySoft,
  },
  text: { flex: 1 },
}));
