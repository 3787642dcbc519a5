import type { DictionaryPhrase } from '@phrasefinch/contract/dictionary';

import type { Analysis } from './analysis';
import { matchPattern } from '../phrases/matchPattern';
import type { Word } from '../phrases/words';
import type { Match } from '../repository';

type Ranges = DictionaryPhrase['followingRanges'];

interface PhraseMatches {
  /** Inflected phrases that headword spells out by itself, as "called off" does. */
  headwordMatches: Match[];
  /** The longest phrase that goes on in followingText, from each dictionary that has it. */
  longestPhrase: { matches: Match[]; followingRanges: Ranges } | undefined;
}

/** Joins neighbouring words into ranges, with offsets counted from the end of headword. */
function createRanges(phraseWords: Word[], followingWords: Word[], headwordLength: number): Ranges {
  const ranges: Ranges = [];
  let isAdjacent = true;
  for (const word of followingWords) {
    const isInPhrase = phraseWords.includes(word);
    if (isInPhrase) {
      const start = isAdjacent ? (ranges.pop()?.start ?? 0) : word.start - headwordLength;
      ranges.push({ start, end: word.end - headwordLength });
    }
    isAdjacent = isInPhrase;
  }
  return ranges;
}

/** Checks the phrases that the database proposed against the text. */
export function findPhrases(matches: Match[], analysis: Analysis, headword: string): PhraseMatches {
  const words = analysis.phraseStart?.words ?? [];
  const headwordWords = words.filter((word) => word.start < headword.length);
  const followingWords = words.slice(headwordWords.length);
  const headwordMatches: Match[] = [];
  const phrases: { match: Match; length: number; followingRanges: Ranges }[] = [];

  for (const match of matches) {
    const candidate = analysis.phraseCandidates?.find(({ key }) => key === match.key);
    if (candidate) {
      const followingRanges = [{ start: 0, end: candidate.followingLength }];
      phrases.push({ match, length: candidate.key.length, followingRanges });
    }
    if (match.pattern === null) continue;
    const lastHeadwordWord = headwordWords.at(-1);
    if (
      lastHeadwordWord &&
      matchPattern(match.pattern, headwordWords)?.at(-1) === lastHeadwordWord
    ) {
      headwordMatches.push(match);
      continue;
    }
    const phraseWords = matchPattern(match.pattern, words) ?? [];
    const followingRanges = createRanges(phraseWords, followingWords, headword.length);
    if (followingRanges.length > 0) {
      phrases.push({ match, length: phraseWords.length, followingRanges });
    }
  }

  // Of two phrases of one length, the one without a gap is the surer match.
  const hasGap = ({ followingRanges }: (typeof phrases)[number]) =>
    Number(followingRanges.at(-1)?.start !== 0);
  phrases.sort((first, second) => second.length - first.length || hasGap(first) - hasGap(second));
  const [best] = phrases;
  const longestPhrase = best && {
    followingRanges: best.followingRanges,
    matches: phrases
      .filter(
        ({ length, followingRanges }) =>
          length === best.length &&
          followingRanges.at(-1)?.end === best.followingRanges.at(-1)?.end,
      )
      .map(({ match }) => match),
  };
  return { headwordMatches, longestPhrase };
}
