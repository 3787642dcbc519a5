import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { QUESTION_TYPES } from '@/database/schema/exams';
import { spacing } from '@/theme/metrics';

import type { TypeAccuracy } from './examRepository';
import { getScoreFraction } from './examRules';

const NO_ACCURACY = '—';

export function AccuracyCard({ accuracies }: { accuracies: TypeAccuracy[] }) {
  const { t, i18n } = useTranslation();
  const percentFormat = new Intl.NumberFormat(i18n.language, { style: 'percent' });
  return (
    <Card>
      <AppText role="heading" variant="rowTitle">
        {t('exams.accuracy.title')}
      </AppText>
      {QUESTION_TYPES.map((type) => {
        const accuracy = accuracies.find((row) => row.type === type);
        const fraction = accuracy ? getScoreFraction(accuracy) : 0;
        const label = t(`exams.types.${type}`);
        return (
          <View key={type} style={styles.row}>
            <AppText variant="secondary" color="textSecondary" style={styles.label}>
              {label}
            </AppText>
            <View style={styles.bar}>
              <ProgressBar label={label} progress={fraction} />
            </View>
            <AppText variant="secondary" weight="semibold" style={styles.value}>
              {accuracy ? percentFormat.format(fraction) : NO_ACCURACY}
            </AppText>
          </View>
        );
      })}
      {accuracies.length === 0 && (
        <AppText variant="secondary" color="textSecondary">
          {t('exams.accuracy.empty')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { width: '28%' },
  bar: { flex: 1 },
  value: { minWidth: 40, textAlign: 'right' },
});
