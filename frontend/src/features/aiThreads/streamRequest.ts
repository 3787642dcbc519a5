import {
  type AiItem,
  type AiMessage,
  type AiStreamRequest,
  MAX_AI_HISTORY_LENGTH,
  MAX_AI_ITEM_COUNT,
  MAX_AI_MEANING_LENGTH,
  MAX_AI_MESSAGE_COUNT,
  MAX_AI_MESSAGE_LENGTH,
  MAX_AI_SENTENCE_LENGTH,
  MAX_AI_SURFACE_LENGTH,
} from '@phrasefinch/contract/ai';

import { truncateText } from '@/text/truncateText';

/** Returns the item within the contract's bounds. */
export function trimAiItem({ surface, sentence, meaning }: AiItem): AiItem {
  return {
    surface: truncateText(surface, MAX_AI_SURFACE_LENGTH),
    sentence: truncateText(sentence, MAX_AI_SENTENCE_LENGTH),
    meaning: meaning && truncateText(meaning, MAX_AI_MEANING_LENGTH),
  };
}

/** Keeps the newest messages that fit. */
function trimHistory(messages: AiMessage[]): AiMessage[] {
  const history: AiMessage[] = [];
  let historyLength = 0;
  for (const message of messages.slice(-MAX_AI_MESSAGE_COUNT).reverse()) {
    const text = truncateText(message.text, MAX_AI_MESSAGE_LENGTH);
    historyLength += text.length;
    if (historyLength > MAX_AI_HISTORY_LENGTH) break;
    history.unshift({ role: message.role, text });
  }
  return history;
}

/** Returns `request` within the contract's bounds, and without fields that the contract lacks. */
export function trimStreamRequest({
  mode,
  style,
  context,
  messages,
}: AiStreamRequest): AiStreamRequest {
  const { baseLang, targetLang, sentence, word, items } = context;
  return {
    mode,
    style,
    context: {
      baseLang,
      targetLang,
      sentence: sentence && truncateText(sentence, MAX_AI_SENTENCE_LENGTH),
      word: word && truncateText(word, MAX_AI_SURFACE_LENGTH),
      items: items?.slice(0, MAX_AI_ITEM_COUNT).map(trimAiItem),
    },
    messages: trimHistory(messages),
  };
}
