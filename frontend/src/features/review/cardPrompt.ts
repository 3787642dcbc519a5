import { splitByRanges, type TextRange } from '@/text/ranges';

import type { ReviewCard } from './reviewRepository';

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

interface CardPrompt {
  sentence: string;
  ranges: TextRange[];
  /** False if a blank would leave no clue. The card then shows the item and asks what it means. */
  canBlank: boolean;
}

export function createCardPrompt({
  item,
  context,
}: Pick<ReviewCard, 'item' | 'context'>): CardPrompt {
  const { sentence, ranges } = context ?? {
    sentence: item.surface,
    ranges: [{ start: 0, end: item.surface.length }],
  };
  const hasOtherWords = splitByRanges(sentence, ranges).some(
    (part) => !part.isInRange && LETTER_OR_DIGIT.test(part.text),
  );
  return { sentence, ranges, canBlank: hasOtherWords || Boolean(item.meaning) };
}
