import type { TextRange } from '../ranges';

export interface SurfaceMatch {
  matchKey: string;
  ranges: TextRange[];
}

// One or two kana occur inside too many unrelated words to be matched there.
const SHORT_KANA_KEY = /^[ぁ-ー]{1,2}$/;

/**
 * Returns the candidates that overlap no better one, in sentence order. A longer match is better,
 * then one made of whole `tokens`, then one with smaller gaps.
 */
export function selectMatches(
  candidates: SurfaceMatch[],
  tokens: readonly TextRange[],
): SurfaceMatch[] {
  const isTokenEdge: boolean[] = [];
  tokens.forEach(({ start, end }) => {
    isTokenEdge[start] = true;
    isTokenEdge[end] = true;
  });

  const rankedCandidates = candidates
    .map((match) => {
      const { ranges } = match;
      const start = ranges[0]?.start ?? 0;
      return {
        match,
        start,
        extent: (ranges[ranges.length - 1]?.end ?? 0) - start,
        length: ranges.reduce((sum, range) => sum + range.end - range.start, 0),
        alignment: ranges.every((range) => isTokenEdge[range.start] && isTokenEdge[range.end])
          ? 1
          : 0,
      };
    })
    .filter(({ match, alignment }) => alignment === 1 || !SHORT_KANA_KEY.test(match.matchKey))
    .sort(
      (first, second) =>
        second.length - first.length ||
        second.alignment - first.alignment ||
        first.extent - second.extent,
    );

  const usedRanges: TextRange[] = [];

  function isUsed({ start, end }: TextRange): boolean {
    return usedRanges.some((used) => used.start < end && start < used.end);
  }

  const selectedCandidates: typeof rankedCandidates = [];
  for (const candidate of rankedCandidates) {
    if (candidate.match.ranges.some(isUsed)) continue;
    usedRanges.push(...candidate.match.ranges);
    selectedCandidates.push(candidate);
  }
  return selectedCandidates
    .sort((first, second) => first.start - second.start)
    .map(({ match }) => match);
}
