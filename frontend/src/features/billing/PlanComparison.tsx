import { TIER_LIMITS } from '@phrasefinch/contract/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { formatNumber } from '@/i18n/format';
import { spacing } from '@/theme/metrics';

const LIMIT_NAMES = ['directionCount', 'materialCount', 'dailyAiRequestCount'] as const;

export function PlanComparison() {
  const { t } = useTranslation();

  function formatLimit(limit: number): string {
    return limit === Infinity ? t('billing.unlimited') : formatNumber(limit);
  }

  return (
    <ListGroup>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        <AppText variant="label" color="textSecondary" isCentered style={styles.freeColumn}>
          {t('billing.free')}
        </AppText>
        <AppText variant="label" color="onPrimarySoft" isCentered style={styles.paidColumn}>
          {t('billing.plus')}
        </AppText>
      </View>
      {LIMIT_NAMES.map((limitName) => {
        const name = t(`billing.limits.${limitName}`);
        const free = formatLimit(TIER_LIMITS.free[limitName]);
        const paid = formatLimit(TIER_LIMITS.paid[limitName]);
        return (
          <View
            key={limitName}
            accessible
            role="group"
            aria-label={t('billing.limitComparison', { name, free, paid })}
            style={styles.row}
          >
            <AppText style={styles.name}>{name}</AppText>
            <AppText color="textSecondary" isCentered style={styles.freeColumn}>
              {free}
            </AppText>
            <AppText weight="bold" color="onPrimarySoft" isCentered style={styles.paidColumn}>
              {paid}
            </AppText>
          </View>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  name: { flex: 5 },
  freeColumn: { flex: 2.6 },
  paidColumn: { flex: 3.8 },
});
