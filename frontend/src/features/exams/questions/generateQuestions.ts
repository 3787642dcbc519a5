import { type AiItem, MAX_AI_SURFACE_LENGTH, type UsageQuestion } from '@phrasefinch/contract/ai';

import { trimAiItem } from '@/features/aiThreads/streamRequest';
import { createSearchKey } from '@/text/matchKey';

import { countUsageQuestions, drawByPriority } from './buildQuestions';
import { isLengthOutlier } from './distractors';
import type { Random } from './random';
import type { GeneratedQuestion, ItemSubject } from './types';

export type FetchUsageQuestions = (items: AiItem[]) => Promise<UsageQuestion[]>;

function isFairQuestion({ options, answerIndex }: UsageQuestion): boolean {
  const answerOption = options[answerIndex];
  const distractors = options.filter((_option, index) => index !== answerIndex);
  return (
    answerOption !== undefined &&
    new Set(options.map(createSearchKey)).size === options.length &&
    !isLengthOutlier(answerOption, distractors)
  );
}

/** Asks a model about items drawn by priority, and keeps one fair question for each at most. */
export async function generateQuestions(
  items: ItemSubject[],
  questionCount: number,
  fetchUsageQuestions: FetchUsageQuestions,
  random: Random,
): Promise<GeneratedQuestion[]> {
  const selectedItems = drawByPriority(items, random)
    .filter(({ surface }) => surface.length <= MAX_AI_SURFACE_LENGTH)
    .slice(0, countUsageQuestions(questionCount));
  if (selectedItems.length === 0) return [];
  const usageQuestions = await fetchUsageQuestions(
    selectedItems.map(({ surface, sentence, meaning }) =>
      trimAiItem({ surface, sentence, meaning: meaning || undefined }),
    ),
  );
  return selectedItems.flatMap(({ itemId }, index) => {
    const question = usageQuestions.find(({ itemIndex }) => itemIndex === index);
    if (!question || !isFairQuestion(question)) return [];
    const { options, answerIndex, explanation } = question;
    return { itemId, options, answerIndex, explanation: explanation || null };
  });
}
