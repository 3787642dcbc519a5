import type { PartOfSpeech } from '@phrasefinch/contract/dictionary';
import { Garu, type POS, type Token } from 'garu-ko';

import { type Analysis, type Candidate, MAX_COMPOUND_LENGTH } from './analysis';
import { createLookupKey } from '../lookupKey';
import { splitWords } from '../phrases/words';
import { INFLECTION_PENALTY, MISMATCH_PENALTY } from '../scores';

/** Korean idioms are short, and each word after the first costs an analysis. */
const MAX_FOLLOWING_WORD_COUNT = 3;
/** A particle or an ending seldom has more syllables. */
const MAX_ENDING_LENGTH = 2;
const PREDICATE_TAGS = new Set<POS>(['VV', 'VA', 'VX', 'VCN', 'XSV', 'XSA']);
/** Particles, endings and the copula, which attach to a word without changing its entry. */
const GRAMMATICAL_TAG_PATTERN = /^(?:J|E|VCP)/;
/** Common nouns and names, as the later parts of a compound are. */
const COMPOUND_PART_TAGS = new Set<POS>(['NNG', 'NNP']);
const PARTS_OF_SPEECH: Partial<Record<POS, PartOfSpeech>> = {
  NNG: 'noun',
  NNB: 'noun',
  NP: 'pronoun',
  VV: 'verb',
  VA: 'adjective',
  MAG: 'adverb',
  MM: 'determiner',
};

let analyzerPromise: Promise<Garu> | undefined;

/** Lists the runs of morphemes from the start, longest first: 공부하다, then 공부, for 공부했어요. */
function listLemmaCandidates(analyzer: Garu, key: string): Candidate[] {
  const morphemes: Token[] = [analyzer.analyze(key)].flat()[0]?.tokens ?? [];
  const stemLength = morphemes.findIndex(({ pos }) => GRAMMATICAL_TAG_PATTERN.test(pos));
  const stem = stemLength > 0 ? morphemes.slice(0, stemLength) : morphemes;
  let prefix = '';
  return stem
    .map(({ text, pos }, index) => {
      prefix += text;
      return {
        key: createLookupKey(PREDICATE_TAGS.has(pos) ? `${prefix}다` : prefix),
        penalty: (stem.length - 1 - index) * MISMATCH_PENALTY,
        partOfSpeech: index === 0 ? PARTS_OF_SPEECH[pos] : undefined,
        isPartial: stem.slice(index + 1).some((morpheme) => COMPOUND_PART_TAGS.has(morpheme.pos)),
      };
    })
    .reverse();
}

/** Lists the parts of a word that the analyzer misread, or of a compound that has no entry. */
export function listKoreanFallbacks(key: string): Candidate[] {
  const word = (/\p{Script=Hangul}+/u.exec(key)?.[0] ?? '').slice(0, MAX_COMPOUND_LENGTH);
  const candidates: Candidate[] = [];
  for (let start = 0; start < word.length; start++) {
    // One syllable from the middle of a word spells something by chance.
    const minLength = start === 0 ? 1 : 2;
    for (let length = word.length - start; length >= minLength; length--) {
      const part = word.slice(start, start + length);
      const penalty = (word.length - length + Number(start > 0) / 2) * MISMATCH_PENALTY;
      const isPartial = start > 0 || word.length - length > MAX_ENDING_LENGTH;
      candidates.push({ key: part, penalty, isPartial }, { key: `${part}다`, penalty, isPartial });
    }
  }
  return candidates;
}

export async function analyzeKorean(headword: string, followingText: string): Promise<Analysis> {
  const analyzer = await (analyzerPromise ??= Garu.load());
  const key = createLookupKey(headword);
  const headwordWordCount = key.split(' ').length;
  const [firstWord, ...words] = splitWords('ko', headword + followingText).slice(
    0,
    headwordWordCount + MAX_FOLLOWING_WORD_COUNT,
  );
  for (const word of words) {
    const [lemma] = listLemmaCandidates(analyzer, word.keys.join(''));
    if (lemma) word.keys.push(lemma.key);
  }
  const lemmaCandidates = headwordWordCount === 1 ? listLemmaCandidates(analyzer, key) : [];
  const isLemma = lemmaCandidates.some((candidate) => candidate.key === key);
  return {
    candidates: isLemma
      ? lemmaCandidates
      : [{ key, penalty: INFLECTION_PENALTY }, ...lemmaCandidates],
    phraseStart: { firstWordKeys: firstWord?.keys ?? [], words },
  };
}
