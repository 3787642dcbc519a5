import { AI_STYLES } from '@phrasefinch/contract/account';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { RadioTile } from '@/components/RadioTile';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { formatSeconds } from '@/i18n/format';
import { spacing } from '@/theme/metrics';

import { LATENCY_SAMPLE_COUNT, MIN_LATENCY_SAMPLE_COUNT } from './styleLatencies';
import { useAnswerStyle, useStyleLatencies } from './useAnswerStyle';

function formatLatency(latencyMs: number | undefined): string {
  return latencyMs === undefined ? '—' : formatSeconds(latencyMs);
}

export function AnswerStyleScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const latenciesQuery = useStyleLatencies();
  const { style: selectedStyle, selectStyle } = useAnswerStyle();
  return (
    <ScrollScreen header={<ScreenHeader title={t('ai.style.title')} />}>
      <AppText color="textSecondary">{t('ai.style.intro')}</AppText>
      {!isOnline && <Notice icon="cloud-offline" message={t('ai.style.offline')} />}
      <QueryView query={latenciesQuery} isCompact>
        {(latencies) => (
          <View role="radiogroup" aria-label={t('ai.style.title')} style={styles.options}>
            {AI_STYLES.map((style) => (
              <RadioTile
                key={style}
                title={t(`ai.style.${style}`)}
                subtitle={t(`ai.style.${style}Hint`)}
                value={formatLatency(latencies[style])}
                isSelected={style === selectedStyle}
                onPress={() => selectStyle(style)}
              />
            ))}
          </View>
        )}
      </QueryView>
      <AppText variant="secondary" color="textSecondary">
        {t('ai.style.note', {
          sampleCount: LATENCY_SAMPLE_COUNT,
          minimumCount: MIN_LATENCY_SAMPLE_COUNT,
        })}
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.md } });
