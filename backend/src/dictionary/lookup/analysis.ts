import type { PartOfSpeech } from '@phrasefinch/contract/dictionary';

import type { Word } from '../phrases/words';

/** A key under which the tapped text may be listed. */
export interface Candidate {
  key: string;
  penalty: number;
  partOfSpeech?: PartOfSpeech;
  /** The reading in context, which tells Japanese homographs apart. */
  reading?: string;
  /** The key leaves out a part of the text that has a meaning of its own. */
  isPartial?: boolean;
}

/** The key of a longer expression, in a language without spaces. */
export interface PhraseCandidate {
  key: string;
  followingLength: number;
}

/** What to search for, given a headword and the text after it. */
export interface Analysis {
  candidates: Candidate[];
  phraseCandidates?: PhraseCandidate[];
  /** In a spaced language: the keys of the first word, and the words after it. */
  phraseStart?: { firstWordKeys: string[]; words: Word[] };
}

/** The longest text, in characters, that is split into parts or extended to a phrase. */
export const MAX_COMPOUND_LENGTH = 12;
