import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { BottomPanel } from '@/components/BottomPanel';
import { Chip } from '@/components/Chip';
import type { ThreadMessage } from '@/database/schema/aiThreads';
import { Composer } from '@/features/aiThreads/Composer';
import { MessageList } from '@/features/aiThreads/MessageList';
import { ReplyStatus } from '@/features/aiThreads/ReplyStatus';
import { useThread } from '@/features/aiThreads/useThread';
import { useDirection } from '@/features/directions/activeDirection';
import { useSpanSaving } from '@/features/saving/useSpanSaving';
import { spacing } from '@/theme/metrics';

import { ExplanationCard } from './ExplanationCard';
import { SentenceCard } from './SentenceCard';
import type { SentenceDetail } from './sentenceRepository';

const SUGGESTION_NAMES = ['example', 'register', 'grammar'] as const;

interface SentenceThreadProps {
  detail: SentenceDetail;
  /** The explanation, then the follow-up questions and their answers. */
  messages: ThreadMessage[];
}

export function SentenceThread({ detail, messages }: SentenceThreadProps) {
  const { t } = useTranslation();
  const { baseLang } = useDirection();
  const isOnline = useIsOnline();
  const spanSaving = useSpanSaving();
  const { segmentId, sentence, items } = detail;
  const thread = useThread({ mode: 'sentence', segmentId }, { sentence, items });
  const [explanation, ...followUps] = messages;
  const lastReply = messages.at(-1);

  // The sentence stays in view until the learner asks a question in this visit.
  const [initialReplyId] = useState(lastReply?.id);
  const hasNewFollowUp = followUps.length > 0 && lastReply?.id !== initialReplyId;

  const explainOnOpening = useEffectEvent(() => {
    if (!explanation && isOnline) thread.requestOpeningReply();
  });
  useEffect(() => explainOnOpening(), []);

  const suggestions = SUGGESTION_NAMES.map((name) => t(`sentence.suggestions.${name}`)).filter(
    (suggestion) => !followUps.some(({ text }) => text === suggestion),
  );

  const header = (
    <View style={styles.header}>
      <SentenceCard detail={detail} spanSaving={spanSaving} />
      <ExplanationCard thread={thread} explanation={explanation} />
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      {explanation && <ReplyStatus thread={thread} lastReply={lastReply} />}
      {explanation && !thread.activeReply && (
        <View style={styles.suggestions}>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() => thread.sendMessage(suggestion)}
            />
          ))}
        </View>
      )}
    </View>
  );
  const composerPanel = explanation && (
    <BottomPanel>
      <Composer thread={thread} label={t('sentence.placeholder')} />
    </BottomPanel>
  );

  return (
    <>
      <MessageList
        messages={followUps}
        thread={thread}
        language={baseLang}
        followedId={hasNewFollowUp ? lastReply?.id : undefined}
        header={header}
        footer={footer}
      />
      {spanSaving.confirmationPanel ?? composerPanel}
      {spanSaving.sheets}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.sm },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
