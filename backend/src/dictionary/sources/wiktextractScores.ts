import { isSpacedLanguage, type Language } from '@phrasefinch/contract/languages';

import type { WiktextractRecord, WiktextractSense } from './wiktextractRecord';
import {
  calculateScore,
  COMMON_WORD_SCORE,
  FUNCTION_WORD_SCORE,
  INFLECTION_PENALTY,
  MISMATCH_PENALTY,
  RARE_WORD_SCORE,
} from '../scores';

const CLOSED_CLASS_PATTERN = /^(?:article|det|determiner|pron|prep|conj|contraction)$/;
const MINOR_CLASS_PATTERN = /^(?:name|letter|character|symbol)$/;
/** "To be", "to have" and "to go", whose forms outnumber any homograph: "est" is rarely "east". */
const CORE_VERBS = new Set(
  'be have ser estar haber ir être avoir aller sein haben werden'.split(' '),
);
/** The shortest adverbs are grammar words: "muy", "pas", "très". */
const MAX_FUNCTION_ADVERB_LENGTH = 4;
const SINGLE_SENSE_RANK = 30_000;
/** Keeps the bonus below INFLECTION_PENALTY, so that "casa" is a house before it is "he marries". */
const MAX_COUNTED_SENSES = 4;
const LABEL_PATTERN = /^(?:\([^)]*\)|\w+ (?:form|spelling) of|misspelling of)/i;
const UNCOMMON_LABEL_PATTERN =
  /\b(?:obsolete|archaic|dated|rare|dialectal|nonstandard|misspelling)\b/i;
const LETTER_NAME_PATTERN = /^letter:|\ba letter used\b|\bletter of the .*alphabet/;

export function isUncommon({ tags, glosses: [gloss = ''] }: WiktextractSense): boolean {
  const labels = `${tags.join(' ')} ${LABEL_PATTERN.exec(gloss)?.[0] ?? ''}`;
  return UNCOMMON_LABEL_PATTERN.test(labels) || LETTER_NAME_PATTERN.test(gloss);
}

/** Wiktionary has no frequencies. Grammar words and words with many senses are the frequent ones. */
export function estimateScore({ word, pos, senses }: WiktextractRecord): number {
  const senseCount = senses.filter((sense) => !isUncommon(sense)).length;
  if (senseCount === 0 || (MINOR_CLASS_PATTERN.test(pos) && senseCount <= MAX_COUNTED_SENSES))
    return RARE_WORD_SCORE;
  if (CORE_VERBS.has(word))
    return FUNCTION_WORD_SCORE + INFLECTION_PENALTY + Number(pos === 'verb');
  if (CLOSED_CLASS_PATTERN.test(pos)) return FUNCTION_WORD_SCORE - Number(pos === 'pron');
  if (pos === 'num') return COMMON_WORD_SCORE;
  if (pos === 'adv' && word.length <= MAX_FUNCTION_ADVERB_LENGTH) return FUNCTION_WORD_SCORE - 2;
  return calculateScore(SINGLE_SENSE_RANK / Math.min(senseCount, MAX_COUNTED_SENSES));
}

function getInitial(word: string): string {
  return word.normalize('NFD').charAt(0).toLowerCase();
}

/** A table's cell with another initial is more often a pronoun or an auxiliary than a form. */
export function calculateFormPenalty(
  lang: Language,
  { word: headword, pos }: WiktextractRecord,
  form: string,
): number {
  const isPlausible =
    !isSpacedLanguage(lang) ||
    CORE_VERBS.has(headword) ||
    CLOSED_CLASS_PATTERN.test(pos) ||
    getInitial(form) === getInitial(headword) ||
    (lang === 'de' && form.startsWith('ge')) ||
    `${headword}${form}`.includes(' ');
  return isPlausible ? INFLECTION_PENALTY : MISMATCH_PENALTY;
}
