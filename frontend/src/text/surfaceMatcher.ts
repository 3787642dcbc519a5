import { isSpacedLanguage, type Language } from '@phrasefinch/contract/languages';

import { foldSentence, type FoldedSentence } from './matching/foldedSentence';
import { selectMatches, type SurfaceMatch } from './matching/selectMatches';
import { foldText } from './matchKey';
import { GAP_SEPARATOR, type TextRange } from './ranges';
import { splitIntoCharacters, tokenizeSentence, type Token } from './tokens';

export type { SurfaceMatch };

export interface SurfaceMatcher {
  addKey(matchKey: string): void;
  removeKey(matchKey: string): void;
  /**
   * Returns the saved items in `sentence`, in sentence order. Where two overlap, the longer wins.
   * Pass `tokens` when the sentence is already tokenized.
   */
  findMatches(sentence: string, tokens?: readonly Token[]): SurfaceMatch[];
}

/** A part of a key, found in a sentence. A key without gaps has one part. */
interface Occurrence {
  part: string;
  range: TextRange;
}

/** A trie over the parts of keys with gaps. */
type PatternTrie = Map<string, PatternTrie>;

/** Parts are indexed by this many leading characters, which rules out most offsets at once. */
const PREFIX_LENGTH = 2;

/**
 * Creates an index of `matchKeys` whose search time does not grow with their number. Matches are
 * whole words in spaced languages, and any run of characters in Chinese and Japanese.
 */
export function createSurfaceMatcher(
  matchKeys: Iterable<string>,
  language: Language,
): SurfaceMatcher {
  // `keys` alone decides what matches, so removeKey need not prune the three indexes after it.
  const keys = new Set<string>();
  const partLengthsByPrefix = new Map<string, number[]>();
  const patternParts = new Set<string>();
  const patternTrie: PatternTrie = new Map();
  const foldedUnits = new Map<string, string>();

  function indexPart(part: string): void {
    const prefix = part.slice(0, PREFIX_LENGTH);
    const lengths = partLengthsByPrefix.get(prefix);
    if (!lengths) partLengthsByPrefix.set(prefix, [part.length]);
    else if (!lengths.includes(part.length)) lengths.push(part.length);
  }

  function indexPattern(parts: string[]): void {
    let node = patternTrie;
    for (const part of parts) {
      const child: PatternTrie = node.get(part) ?? new Map();
      node.set(part, child);
      node = child;
      patternParts.add(part);
      indexPart(part);
    }
  }

  function addKey(matchKey: string): void {
    keys.add(matchKey);
    if (matchKey.includes(GAP_SEPARATOR)) indexPattern(matchKey.split(GAP_SEPARATOR));
    else indexPart(matchKey);
  }

  function removeKey(matchKey: string): void {
    keys.delete(matchKey);
  }

  function foldUnit(unit: string): string {
    let foldedUnit = foldedUnits.get(unit);
    if (foldedUnit === undefined) {
      foldedUnit = foldText(unit, language);
      foldedUnits.set(unit, foldedUnit);
    }
    return foldedUnit;
  }

  function findOccurrences({ text, starts, sourceEnds }: FoldedSentence): Occurrence[] {
    const occurrences: Occurrence[] = [];
    starts.forEach(({ offset, sourceOffset }) => {
      const lastPrefixEnd = Math.min(offset + PREFIX_LENGTH, text.length);
      for (let prefixEnd = offset + 1; prefixEnd <= lastPrefixEnd; prefixEnd++) {
        partLengthsByPrefix.get(text.slice(offset, prefixEnd))?.forEach((length) => {
          const end = sourceEnds[offset + length];
          if (end === undefined) return;
          const part = text.slice(offset, offset + length);
          if (keys.has(part) || patternParts.has(part)) {
            occurrences.push({ part, range: { start: sourceOffset, end } });
          }
        });
      }
    });
    return occurrences;
  }

  /** Returns every key that `occurrences` form, with the nearest occurrence of each later part. */
  function findCandidates(occurrences: Occurrence[]): SurfaceMatch[] {
    const candidates: SurfaceMatch[] = [];
    const rangesByPart = new Map<string, TextRange[]>();
    occurrences.forEach(({ part, range }) => {
      if (patternParts.has(part))
        rangesByPart.set(part, [...(rangesByPart.get(part) ?? []), range]);
    });

    function visitMatch(
      match: SurfaceMatch,
      end: number,
      nextParts: PatternTrie | undefined,
    ): void {
      if (keys.has(match.matchKey)) candidates.push(match);
      if (!nextParts?.size) return;
      // A common word such as の can start hundreds of patterns.
      const smallerMap: Map<string, unknown> =
        nextParts.size < rangesByPart.size ? nextParts : rangesByPart;
      smallerMap.forEach((_value, part) => {
        if (!nextParts.has(part)) return;
        const range = rangesByPart.get(part)?.find(({ start }) => start >= end);
        if (!range) return;
        const matchKey = match.matchKey + GAP_SEPARATOR + part;
        visitMatch({ matchKey, ranges: [...match.ranges, range] }, range.end, nextParts.get(part));
      });
    }

    occurrences.forEach(({ part, range }) => {
      visitMatch({ matchKey: part, ranges: [range] }, range.end, patternTrie.get(part));
    });
    return candidates;
  }

  function findMatches(sentence: string, tokens?: readonly Token[]): SurfaceMatch[] {
    const words = tokens ?? tokenizeSentence(sentence, language);
    const units = isSpacedLanguage(language) ? words : splitIntoCharacters(sentence);
    const occurrences = findOccurrences(foldSentence(sentence, units, foldUnit));
    return selectMatches(findCandidates(occurrences), words);
  }

  for (const matchKey of matchKeys) addKey(matchKey);
  return { addKey, removeKey, findMatches };
}
