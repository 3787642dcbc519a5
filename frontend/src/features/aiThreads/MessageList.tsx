import type { Language } from '@phrasefinch/contract/languages';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ThreadMessage } from '@/database/schema/aiThreads';
import { GUTTER, spacing } from '@/theme/metrics';

import { MessageBubble } from './MessageBubble';
import { useEndFollowing } from './useEndFollowing';
import type { ThreadController } from './useThread';

interface MessageListProps {
  messages: ThreadMessage[];
  thread: ThreadController;
  language: Language;
  /** The message from which the list follows its end, or undefined to stay at the top. */
  followedId: string | undefined;
  header?: ReactElement;
  footer: ReactElement;
}

export function MessageList({
  messages,
  thread,
  language,
  followedId,
  header,
  footer,
}: MessageListProps) {
  const followingProps = useEndFollowing<ThreadMessage>(followedId);
  const streamingId = thread.activeReply?.messageId;
  return (
    <FlashList
      {...followingProps}
      data={messages.filter(({ id, text }) => text !== '' || id === streamingId)}
      keyExtractor={({ id }) => id}
      getItemType={({ role }) => role}
      renderItem={({ item }) => (
        <MessageBubble
          message={item}
          threadKey={thread.threadKey}
          language={language}
          isStreaming={item.id === streamingId}
        />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
