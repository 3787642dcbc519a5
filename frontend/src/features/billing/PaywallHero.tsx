import { TIER_LIMITS } from '@phrasefinch/contract/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Finch } from '@/components/Finch';
import { HeroCard } from '@/components/HeroCard';
import { useAccount } from '@/features/auth/accountContext';
import { MINUTE_MS } from '@/i18n/calendarDays';
import { formatDate } from '@/i18n/format';
import type { PaywallReason } from '@/navigation/routes';
import { spacing } from '@/theme/metrics';

function useHeroText(reason: PaywallReason | undefined): { title: string; detail: string } {
  const { t } = useTranslation();
  const { account, scope } = useAccount();
  const limits = TIER_LIMITS[account.tier];

  if (reason?.limit === 'aiRequests') {
    const resetTime = Date.parse(reason.resetAt);
    const minuteCount = Math.max(1, Math.ceil((resetTime - scope.getNow()) / MINUTE_MS));
    return {
      title: t('billing.aiLimitTitle', { limit: limits.dailyAiRequestCount }),
      detail: t('billing.resetTime', {
        time: formatDate(resetTime, 'time'),
        hours: Math.floor(minuteCount / 60),
        minutes: minuteCount % 60,
      }),
    };
  }
  if (account.paidUntil) {
    return {
      title: t('billing.subscribedTitle'),
      detail: t('billing.activeUntil', {
        date: formatDate(Date.parse(account.paidUntil), 'medium'),
      }),
    };
  }
  switch (reason?.limit) {
    case 'directions':
      return { title: t('billing.directionLimitTitle'), detail: t('billing.directionLimitDetail') };
    case 'materials':
      return {
        title: t('billing.materialLimitTitle', { limit: limits.materialCount }),
        detail: t('billing.materialLimitDetail'),
      };
    default:
      return { title: t('billing.title'), detail: t('billing.detail') };
  }
}

/** Names the limit that opened the paywall. */
export function PaywallHero({ reason }: { reason: PaywallReason | undefined }) {
  const { title, detail } = useHeroText(reason);
  return (
    <HeroCard style={styles.card}>
      <View style={styles.text}>
        <AppText role="heading" variant="tabTitle" color="onHero">
          {title}
        </AppText>
        <AppText variant="secondary" weight="medium" color="onHero">
          {detail}
        </AppText>
      </View>
      <Finch size={72} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 120, flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: spacing.sm },
});
