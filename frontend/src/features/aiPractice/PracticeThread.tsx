import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '@/api/apiError';
import { useIsOnline } from '@/api/connectivity';
import { Notice } from '@/components/Notice';
import { Composer } from '@/features/aiThreads/Composer';
import { MessageList } from '@/features/aiThreads/MessageList';
import { ReplyStatus } from '@/features/aiThreads/ReplyStatus';
import { useThread } from '@/features/aiThreads/useThread';
import { useAccount } from '@/features/auth/accountContext';
import { useDirection } from '@/features/directions/activeDirection';
import { GUTTER, spacing } from '@/theme/metrics';

import { ItemStrip } from './ItemStrip';
import { SessionStart } from './SessionStart';
import { UsageLine } from './UsageLine';
import type { PracticeSession } from './usePracticeSession';

export function PracticeThread({ session }: { session: PracticeSession }) {
  const { t } = useTranslation();
  const { checkConnection } = useAccount();
  const { targetLang } = useDirection();
  const isOnline = useIsOnline();
  const { mode, items, messages } = session;
  const thread = useThread({ mode }, { items });
  const lastReply = messages.at(-1);

  const footer = (
    <View style={styles.footer}>
      <ReplyStatus thread={thread} lastReply={lastReply} />
      {isOnline && <UsageLine />}
      {!isOnline && !hasErrorCode(thread.failure?.error, 'offline') && (
        <Notice
          icon="cloud-offline"
          message={t('errors.offline')}
          action={{ label: t('common.tryAgain'), onPress: () => void checkConnection() }}
        />
      )}
    </View>
  );

  return (
    <>
      {items.length > 0 && <ItemStrip session={session} />}
      {lastReply ? (
        <MessageList
          messages={messages}
          thread={thread}
          language={targetLang}
          followedId={lastReply.id}
          footer={footer}
        />
      ) : (
        <SessionStart mode={mode} thread={thread} />
      )}
      <View style={styles.composer}>
        <Composer
          thread={thread}
          label={t('ai.practice.placeholder', { language: t(`languages.${targetLang}`) })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
  composer: { paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
});
