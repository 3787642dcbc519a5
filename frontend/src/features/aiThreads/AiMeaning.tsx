import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { Card } from '@/components/Card';
import { Pill, PillRow } from '@/components/Pill';
import { useAiLimitUpgrade } from '@/features/billing/useAiLimitUpgrade';
import { useDirection } from '@/features/directions/activeDirection';
import { spacing } from '@/theme/metrics';

import { getLimitResetTime } from './aiErrors';
import { FailureNotice } from './FailureNotice';
import { LimitNotice } from './LimitNotice';
import { useAiMeaning } from './useAiMeaning';

interface AiMeaningProps {
  surface: string;
  sentence: string;
  /** Receives the finished meaning. */
  onMeaning: (meaning: string) => void;
  /** Closes the sheet around it, which would otherwise cover the paywall. */
  onCloseSheet?: () => void;
}

/** A button that streams a short meaning in context, labelled as AI. */
export function AiMeaning({ surface, sentence, onMeaning, onCloseSheet }: AiMeaningProps) {
  const { t } = useTranslation();
  const { baseLang } = useDirection();
  const offerUpgrade = useAiLimitUpgrade();
  const { text, status, error, requestMeaning } = useAiMeaning(surface, sentence, onMeaning);
  const resetAt = getLimitResetTime(error);

  function openPaywall(limitResetAt: string) {
    onCloseSheet?.();
    offerUpgrade(limitResetAt, onCloseSheet ? undefined : requestMeaning);
  }

  return (
    <View style={styles.container}>
      {text !== '' && (
        <Card style={styles.card}>
          <PillRow>
            <Pill label={t('ai.meaning.label')} tone="violet" icon="sparkles" />
          </PillRow>
          <AppText variant="bodyLarge" weight="semibold" language={baseLang}>
            {text}
          </AppText>
        </Card>
      )}
      {text === '' && !error && (
        <BlockButton
          label={t('ai.meaning.ask')}
          variant="secondary"
          icon="sparkles"
          isCompact
          isLoading={status === 'pending'}
          onPress={requestMeaning}
        />
      )}
      {resetAt !== undefined && (
        <LimitNotice resetAt={resetAt} onUpgrade={() => openPaywall(resetAt)} />
      )}
      {error && resetAt === undefined && <FailureNotice error={error} onRetry={requestMeaning} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  card: { gap: spacing.sm },
});
