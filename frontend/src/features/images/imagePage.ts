import type { Extraction } from '@phrasefinch/contract/ai';

import type { Span } from '@/features/bank/saveItem';
import type { TextRange } from '@/text/ranges';

export interface Proposal {
  id: number;
  sentenceIndex: number;
  ranges: TextRange[];
  /** Absent once the span has changed, so that the dictionary supplies it. */
  meaning?: string;
  isSelected: boolean;
}

/** An image's text while the learner confirms and corrects its proposed words. */
export interface ImagePage {
  sentences: string[];
  proposals: Proposal[];
}

export function createImagePage({
  sentences,
  words,
}: Pick<Extraction, 'sentences' | 'words'>): ImagePage {
  const proposals = words.map(({ sentenceIndex, start, end, meaning }, id) => ({
    id,
    sentenceIndex,
    ranges: [{ start, end }],
    meaning: meaning || undefined,
    isSelected: true,
  }));
  return { sentences, proposals };
}

export function getProposalSpan(page: ImagePage, { sentenceIndex, ranges }: Proposal): Span {
  return { sentence: page.sentences[sentenceIndex] ?? '', segmentId: null, ranges };
}

export function updateProposal(page: ImagePage, id: number, changes: Partial<Proposal>): ImagePage {
  return {
    ...page,
    proposals: page.proposals.map((proposal) =>
      proposal.id === id ? { ...proposal, ...changes } : proposal,
    ),
  };
}

export function setAllSelected(page: ImagePage, isSelected: boolean): ImagePage {
  return { ...page, proposals: page.proposals.map((proposal) => ({ ...proposal, isSelected })) };
}

/** Returns the range from the start of a proposal's first part to the end of its last. */
export function getOuterRange({ ranges }: Proposal): TextRange {
  return {
    start: Math.min(...ranges.map(({ start }) => start)),
    end: Math.max(...ranges.map(({ end }) => end)),
  };
}

/** Replaces a misread proposal in its sentence. The sentence's other proposals stay on their words. */
export function correctSpelling(page: ImagePage, proposal: Proposal, text: string): ImagePage {
  const oldRange = getOuterRange(proposal);
  const newRange = { start: oldRange.start, end: oldRange.start + text.length };
  const lengthChange = newRange.end - oldRange.end;

  function moveRange({ start, end }: TextRange): TextRange {
    return {
      start: start >= oldRange.end ? start + lengthChange : Math.min(start, newRange.start),
      end: end <= oldRange.start ? end : Math.max(end + lengthChange, newRange.end),
    };
  }

  const correctedPage = {
    sentences: page.sentences.map((sentence, index) =>
      index === proposal.sentenceIndex
        ? sentence.slice(0, oldRange.start) + text + sentence.slice(oldRange.end)
        : sentence,
    ),
    proposals: page.proposals.map((other) =>
      other.sentenceIndex === proposal.sentenceIndex
        ? { ...other, ranges: other.ranges.map(moveRange) }
        : other,
    ),
  };
  return updateProposal(correctedPage, proposal.id, {
    ranges: [newRange],
    meaning: undefined,
    isSelected: true,
  });
}
