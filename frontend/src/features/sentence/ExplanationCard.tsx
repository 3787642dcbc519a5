import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { BlockButton } from '@/components/BlockButton';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { SectionLabel } from '@/components/SectionLabel';
import type { ThreadMessage } from '@/database/schema/aiThreads';
import { getLimitResetTime } from '@/features/aiThreads/aiErrors';
import { FailureNotice } from '@/features/aiThreads/FailureNotice';
import { LimitNotice } from '@/features/aiThreads/LimitNotice';
import { StoredReplyText, StreamingReplyText } from '@/features/aiThreads/ReplyText';
import type { ThreadController } from '@/features/aiThreads/useThread';
import { useAccount } from '@/features/auth/accountContext';
import { useAiLimitUpgrade } from '@/features/billing/useAiLimitUpgrade';
import { useDirection } from '@/features/directions/activeDirection';
import { spacing } from '@/theme/metrics';

interface ExplanationCardProps {
  thread: ThreadController;
  explanation: ThreadMessage | undefined;
}

export function ExplanationCard({ thread, explanation }: ExplanationCardProps) {
  const { t } = useTranslation();
  const { account } = useAccount();
  const { baseLang } = useDirection();
  const { activeReply, threadKey } = thread;
  const isStreaming =
    activeReply !== null && (!explanation || explanation.id === activeReply.messageId);
  const style = isStreaming ? account.aiStyle : explanation?.style;
  return (
    <Card>
      <View style={styles.header}>
        <Icon name="sparkles" size={16} color="primary" />
        <View style={styles.title}>
          <SectionLabel label={t('sentence.explanation')} />
        </View>
        {style && <Pill label={t(`ai.style.${style}`)} />}
      </View>
      {isStreaming && <StreamingReplyText threadKey={threadKey} language={baseLang} />}
      {!isStreaming && explanation && <StoredReplyText reply={explanation} language={baseLang} />}
      {!isStreaming && !explanation && <MissingExplanation thread={thread} />}
    </Card>
  );
}

/** Says why there is no explanation, and how to get one. */
function MissingExplanation({
  thread: { failure, requestOpeningReply },
}: {
  thread: ThreadController;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const offerUpgrade = useAiLimitUpgrade();
  const resetAt = getLimitResetTime(failure?.error);

  if (!isOnline) {
    return (
      <Notice
        icon="cloud-offline"
        message={t('errors.offline')}
        action={{ label: t('common.retry'), onPress: requestOpeningReply }}
      />
    );
  }
  if (resetAt !== undefined)
    return (
      <LimitNotice resetAt={resetAt} onUpgrade={() => offerUpgrade(resetAt, requestOpeningReply)} />
    );
  if (failure) return <FailureNotice error={failure.error} onRetry={requestOpeningReply} />;
  return (
    <BlockButton
      label={t('sentence.explain')}
      variant="secondary"
      isCompact
      onPress={requestOpeningReply}
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  title: { flex: 1 },
});
