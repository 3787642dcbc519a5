import type { Language } from '@phrasefinch/contract/languages';
import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { ThreadMessage } from '@/database/schema/aiThreads';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { StoredReplyText, StreamingReplyText } from './ReplyText';

interface MessageBubbleProps {
  message: ThreadMessage;
  threadKey: string;
  language: Language;
  isStreaming: boolean;
}

export const MessageBubble = memo(function MessageBubble({
  message,
  threadKey,
  language,
  isStreaming,
}: MessageBubbleProps) {
  const styles = useStyles();
  if (message.role === 'user') {
    return (
      <View style={[styles.bubble, styles.learnerBubble]}>
        <AppText variant="bodyLarge" language={language} selectable>
          {message.text}
        </AppText>
      </View>
    );
  }
  return (
    <View style={[styles.bubble, styles.replyBubble]}>
      {isStreaming ? (
        <StreamingReplyText threadKey={threadKey} language={language} />
      ) : (
        <StoredReplyText reply={message} language={language} />
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    maxWidth: '82%',
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.xl,
  },
  learnerBubble: { alignSelf: 'flex-end', backgroundColor: colors.primarySoft },
  replyBubble: { alignSelf: 'flex-start', backgroundColor: colors.card },
}));
