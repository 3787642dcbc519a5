import { randomInt } from 'node:crypto';

import {
  MAX_AI_SENTENCE_LENGTH,
  type QuestionsRequest,
  USAGE_OPTION_COUNT,
  type UsageQuestion,
} from '@phrasefinch/contract/ai';
import type { Language } from '@phrasefinch/contract/languages';
import { z } from 'zod';

import { findSpan } from './findSpan';
import { parseValidEntries } from './structuredOutput';

const GAP_MARKER = '…';

// Options are shown as plain text, where bold markers on one of them would give the answer away.
const optionSchema = z
  .string()
  .max(MAX_AI_SENTENCE_LENGTH)
  .transform((option) => option.replaceAll('**', '').trim());
const draftSchema = z.object({
  itemIndex: z.int(),
  correct: optionSchema,
  incorrect: z.array(optionSchema).length(USAGE_OPTION_COUNT - 1),
  explanation: z.string().trim().max(MAX_AI_SENTENCE_LENGTH).catch(''),
});
type Draft = z.infer<typeof draftSchema>;

function containsSurface(option: string, surface: string, language: Language): boolean {
  const parts = surface.split(GAP_MARKER).map((part) => part.trim());
  return parts.every((part) => part === '' || findSpan(option, part, language));
}

function hasDistinctOptions(options: string[]): boolean {
  const keys = options.map((option) => option.toLowerCase().replace(/[\p{P}\s]/gu, ''));
  return new Set(keys).size === options.length;
}

function isFairDraft(draft: Draft, { items, targetLang }: QuestionsRequest): boolean {
  const item = items[draft.itemIndex];
  const options = [draft.correct, ...draft.incorrect];
  return (
    item !== undefined &&
    hasDistinctOptions(options) &&
    options.every((option) => containsSurface(option, item.surface, targetLang))
  );
}

/** Returns at most one question per item, with the right option at a uniformly random index. */
export function parseQuestions(entries: unknown[], request: QuestionsRequest): UsageQuestion[] {
  const questionsByItem = new Map<number, UsageQuestion>();
  for (const draft of parseValidEntries(entries, draftSchema)) {
    const { itemIndex, correct, incorrect, explanation } = draft;
    if (questionsByItem.has(itemIndex) || !isFairDraft(draft, request)) continue;
    const answerIndex = randomInt(USAGE_OPTION_COUNT);
    const options = incorrect.toSpliced(answerIndex, 0, correct);
    questionsByItem.set(itemIndex, { itemIndex, options, answerIndex, explanation });
  }
  return [...questionsByItem.values()];
}
