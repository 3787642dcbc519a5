import { isSpacedLanguage, type Language } from '@phrasefinch/contract/languages';

import { foldText } from './matchKey';
import { GAP_SEPARATOR, type TextRange } from './ranges';
import { splitIntoCharacters, tokenizeSentence, type Token } from './tokens';

export interface SurfaceMatch {
  matchKey: string;
  ranges: TextRange[];
}

export interface SurfaceMatcher {
  addKey(matchKey: string): void;
  removeKey(matchKey: string): void;
  /**
   * Returns the saved items in `sentence`, in sentence order. Where two overlap, the longer wins.
   * Pass `tokens` when the sentence is already tokenized.
   */
  findMatches(sentence: string, tokens?: readonly Token[]): SurfaceMatch[];
}

/** A sentence folded like a match key, with the offsets in `text` where a match may start or end. */
interface FoldedSentence {
  text: string;
  sourceStartByStart: Map<number, number>;
  sourceEndByEnd: Map<number, number>;
}

/** Keys are indexed by this many leading characters, so most offsets need a single lookup. */
const PREFIX_LENGTH = 2;
const TRAILING_PUNCTUATION = /[.'/]$/;
// One or two kana occur inside too many unrelated words to be matched there.
const SHORT_KANA_KEY = /^[ぁ-ー]{1,2}$/;

function foldSentence(
  sentence: string,
  units: readonly Token[],
  language: Language,
): FoldedSentence {
  const sourceStartByStart = new Map<number, number>();
  const sourceEndByEnd = new Map<number, number>();
  let text = '';
  let previousEnd = 0;
  for (const unit of units) {
    if (unit.start > previousEnd) {
      text += foldText(sentence.slice(previousEnd, unit.start), language);
    }
    const foldedUnit = foldText(unit.text, language);
    sourceStartByStart.set(text.length, unit.start);
    text += foldedUnit;
    sourceEndByEnd.set(text.length, unit.end);
    // The keys of "U.S." and "l'" end before their punctuation.
    if (TRAILING_PUNCTUATION.test(foldedUnit)) sourceEndByEnd.set(text.length - 1, unit.end);
    previousEnd = unit.end;
  }
  return { text, sourceStartByStart, sourceEndByEnd };
}

/** Returns the source ranges of `parts`, each after the one before, or null if one is missing. */
function findParts(folded: FoldedSentence, parts: string[], start: number): TextRange[] | null {
  const ranges: TextRange[] = [];
  let offset = start;
  for (const part of parts) {
    let range: TextRange | undefined;
    while (!range) {
      const index = folded.text.indexOf(part, offset);
      if (index === -1 || part === '') return null;
      const sourceStart = folded.sourceStartByStart.get(index);
      const sourceEnd = folded.sourceEndByEnd.get(index + part.length);
      if (sourceStart !== undefined && sourceEnd !== undefined) {
        range = { start: sourceStart, end: sourceEnd };
      }
      offset = index + (range ? part.length : 1);
    }
    ranges.push(range);
  }
  return ranges;
}

function getStart({ ranges }: SurfaceMatch): number {
  return ranges[0]?.start ?? 0;
}

/** Drops the candidates that overlap a better one: a longer key, then whole words, then smaller gaps. */
function selectMatches(
  candidates: SurfaceMatch[],
  tokens: readonly Token[],
  sentenceLength: number,
): SurfaceMatch[] {
  const tokenStarts = new Set(tokens.map(({ start }) => start));
  const tokenEnds = new Set(tokens.map(({ end }) => end));
  const rankedCandidates = candidates
    .map((match) => ({
      match,
      length: match.ranges.reduce((sum, { start, end }) => sum + end - start, 0),
      extent: (match.ranges[match.ranges.length - 1]?.end ?? 0) - getStart(match),
      isAligned: match.ranges.every(
        ({ start, end }) => tokenStarts.has(start) && tokenEnds.has(end),
      ),
    }))
    .filter(({ match, isAligned }) => isAligned || !SHORT_KANA_KEY.test(match.matchKey))
    .sort(
      (first, second) =>
        second.length - first.length ||
        Number(second.isAligned) - Number(first.isAligned) ||
        first.extent - second.extent,
    );

  const coverage = new Uint8Array(sentenceLength);
  const matches: SurfaceMatch[] = [];
  for (const { match } of rankedCandidates) {
    if (match.ranges.some(({ start, end }) => coverage.subarray(start, end).includes(1))) continue;
    for (const { start, end } of match.ranges) coverage.fill(1, start, end);
    matches.push(match);
  }
  return matches.sort((first, second) => getStart(first) - getStart(second));
}

/**
 * Creates an index of `matchKeys` whose search time does not grow with their number. Matches are
 * whole words in spaced languages, and any run of characters in Chinese and Japanese.
 */
export function createSurfaceMatcher(
  matchKeys: Iterable<string>,
  language: Language,
): SurfaceMatcher {
  const contiguousKeys = new Set<string>();
  const patternsByFirstPart = new Map<string, Map<string, string[]>>();
  // removeKey leaves these lengths: a stale one costs a failed lookup and matches nothing.
  const lengthsByPrefix = new Map<string, Set<number>>();

  function addKey(matchKey: string): void {
    const firstPart = getFirstPart(matchKey);
    if (firstPart === matchKey) {
      contiguousKeys.add(matchKey);
    } else {
      const patterns = patternsByFirstPart.get(firstPart) ?? new Map<string, string[]>();
      patternsByFirstPart.set(firstPart, patterns.set(matchKey, matchKey.split(GAP_SEPARATOR)));
    }
    const prefix = firstPart.slice(0, PREFIX_LENGTH);
    const lengths = lengthsByPrefix.get(prefix);
    if (lengths) lengths.add(firstPart.length);
    else lengthsByPrefix.set(prefix, new Set([firstPart.length]));
  }

  function removeKey(matchKey: string): void {
    contiguousKeys.delete(matchKey);
    patternsByFirstPart.get(getFirstPart(matchKey))?.delete(matchKey);
  }

  function findCandidates(folded: FoldedSentence): SurfaceMatch[] {
    const candidates: SurfaceMatch[] = [];
    folded.sourceStartByStart.forEach((sourceStart, start) => {
      function collectKeysOfLength(length: number): void {
        const sourceEnd = folded.sourceEndByEnd.get(start + length);
        if (sourceEnd === undefined) return;
        const text = folded.text.slice(start, start + length);
        if (contiguousKeys.has(text)) {
          candidates.push({ matchKey: text, ranges: [{ start: sourceStart, end: sourceEnd }] });
        }
        patternsByFirstPart.get(text)?.forEach((parts, matchKey) => {
          const ranges = findParts(folded, parts, start);
          if (ranges) candidates.push({ matchKey, ranges });
        });
      }

      const maxPrefixEnd = Math.min(start + PREFIX_LENGTH, folded.text.length);
      for (let prefixEnd = start + 1; prefixEnd <= maxPrefixEnd; prefixEnd++) {
        lengthsByPrefix.get(folded.text.slice(start, prefixEnd))?.forEach(collectKeysOfLength);
      }
    });
    return candidates;
  }

  function findMatches(sentence: string, tokens?: readonly Token[]): SurfaceMatch[] {
    const words = tokens ?? tokenizeSentence(sentence, language);
    const units = isSpacedLanguage(language) ? words : splitIntoCharacters(sentence);
    const candidates = findCandidates(foldSentence(sentence, units, language));
    return selectMatches(candidates, words, sentence.length);
  }

  for (const matchKey of matchKeys) addKey(matchKey);
  return { addKey, removeKey, findMatches };
}

function getFirstPart(matchKey: string): string {
  const gapIndex = matchKey.indexOf(GAP_SEPARATOR);
  return gapIndex === -1 ? matchKey : matchKey.slice(0, gapIndex);
}
