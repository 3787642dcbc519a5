import type { DirectionScope } from '@/database/scope';

import { createItemRepository } from '../itemRepository';
import type { NewItem, SaveResult, Span } from '../saveItem';

/** Builds a span from a sentence whose ranges are in brackets, as in "It was [called off]." */
export function parseSpan(markedSentence: string, segmentId: string | null = null): Span {
  const span: Span = { sentence: '', segmentId, ranges: [] };
  markedSentence.split(/[[\]]/).forEach((part, index) => {
    const start = span.sentence.length;
    if (index % 2 === 1) span.ranges.push({ start, end: start + part.length });
    span.sentence += part;
  });
  return span;
}

export function saveMarkedSpan(
  scope: DirectionScope,
  markedSentence: string,
  fields: Partial<NewItem> = {},
): Promise<SaveResult> {
  return createItemRepository(scope).saveSpan({ ...parseSpan(markedSentence), ...fields });
}
