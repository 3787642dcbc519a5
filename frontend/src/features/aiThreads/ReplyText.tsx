import type { Language } from '@phrasefinch/contract/languages';

import type { ThreadMessage } from '@/database/schema/aiThreads';

import { AiMarkdown } from './AiMarkdown';
import { useThreadState } from './threadStore';
import { TypingIndicator } from './TypingIndicator';

export function StoredReplyText({ reply, language }: { reply: ThreadMessage; language: Language }) {
  return (
    <AiMarkdown
      text={reply.text}
      language={language}
      state={reply.status === 'complete' ? 'whole' : 'partial'}
    />
  );
}

/** The only component that renders again as tokens arrive. */
export function StreamingReplyText({
  threadKey,
  language,
}: {
  threadKey: string;
  language: Language;
}) {
  const text = useThreadState(threadKey, 'streamedText');
  if (text === '') return <TypingIndicator />;
  return <AiMarkdown text={text} language={language} state="streaming" />;
}
