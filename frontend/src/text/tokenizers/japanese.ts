import type { TextRange } from '../ranges';
import { findMorphemes, type Morpheme } from './japaneseLattice';
import { MorphemeRole } from './japaneseModel';

// Iteration marks, long vowel marks and small kana cannot start a word.
const DEPENDENT_START = /^(?:[々ゝゞーぁぃぅぇぉゃゅょァィゥェォャュョ]|[っッ]$)/;

/** Returns the role of `word` once it takes in the morpheme that follows, or null if it cannot. */
function getJoinedRole(wordRole: string, nextRole: string): string | null {
  const { predicate, lightVerb, auxiliary, adjectivalNoun, verbalNoun, numeral } = MorphemeRole;
  switch (nextRole) {
    case auxiliary:
    case MorphemeRole.ending:
      if (wordRole === adjectivalNoun || wordRole === predicate || wordRole === lightVerb)
        return predicate;
      return wordRole === auxiliary ? auxiliary : null;
    case lightVerb:
      return wordRole === verbalNoun ? predicate : null;
    case MorphemeRole.adjectivalSuffix:
      return adjectivalNoun;
    case numeral:
      return wordRole === numeral ? numeral : null;
    default:
      return null;
  }
}

/** Returns the words of `run` as ranges into it. A verb or adjective includes its endings. */
export function segmentJapanese(
  run: string,
  characterBefore: string,
  characterAfter: string,
): TextRange[] {
  const words: Morpheme[] = [];
  for (const morpheme of findMorphemes(run, characterBefore, characterAfter)) {
    const word = words[words.length - 1];
    const joinedRole = word && getJoinedRole(word.role, morpheme.role);
    if (word && (joinedRole || DEPENDENT_START.test(run.slice(morpheme.start, morpheme.end)))) {
      word.end = morpheme.end;
      word.role = joinedRole ?? word.role;
    } else {
      words.push(morpheme);
    }
  }
  return words;
}
