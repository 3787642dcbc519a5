import type { Language } from '@phrasefinch/contract/languages';

import { createMatchKey, createSearchKey } from '@/text/matchKey';
import { GAP_SEPARATOR } from '@/text/ranges';

import { getLetterCase, getMidSentenceSurface } from './letterCase';
import type { Subject } from './types';

/** The first pattern that matches names the script. */
const SCRIPTS = Object.entries({
  digits: /\p{Nd}/u,
  hanWithHiragana: /[々㐀-鿿][ぁ-ゖ]|[ぁ-ゖ][㐀-鿿]/,
  han: /[々㐀-鿿]/,
  katakana: /[ァ-ヺｦ-ﾝ]/,
  hiragana: /[ぁ-ゖ]/,
  hangul: /[ᄀ-ᇿ가-힣]/,
  letters: /\p{L}/u,
});
const GLOSS_NOTE = /\([^)]*\)|（[^）]*）|\[[^\]]*\]/g;
const SENSE_SEPARATOR = /[;,/、]/;
const SENSE_DECORATION = /^\s*(?:(?:to|a|an|the) )?|[\s.。]+$/g;
const PRONUNCIATION_MARKS = /[\s/[\]\\ˈˌ'.:ː-]/g;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const JAPANESE_ENDING = /[ぁ-ゖ]+$/;
const MAX_ENDING_LENGTH = 2;
const ARTICLE =
  /(?:^|\s)(?:(?:the|an?|my|your|his|their|our|el|la|los|las|una?|del|al|sus?|les?|une|des|du) |l['’])$/i;
const JAPANESE_CASE_PARTICLE = /^[がをはのにへ]/;

/** The text of an option, and what a learner notices about it before reading it. */
export interface Option {
  text: string;
  script: string;
  gapCount: number;
  letterCase: ReturnType<typeof getLetterCase>;
}

/** A subject with the folded forms by which options are compared. */
export interface Term {
  subject: Subject;
  /** The surface as the middle of a sentence would write it. */
  text: string;
  surfaceOption: Option;
  meaningOption: Option;
  key: string;
  /** The keys of the surface and of the lemma. */
  formKeys: string[];
  senseKeys: string[];
  /** The reading, and the spelling, which is the reading of a word in kana or Hangul. */
  soundKeys: string[];
  /** Whether an article or a particle in its sentence marks it as a noun. */
  isMarkedAsNoun: boolean;
}

function getScript(text: string): string {
  return SCRIPTS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'none';
}

function createOption(text: string): Option {
  const gapCount = text.split(GAP_SEPARATOR).length - 1;
  return { text, script: getScript(text), gapCount, letterCase: getLetterCase(text) };
}

function createSenseKeys(meaning: string): string[] {
  const meaningKey = createSearchKey(meaning);
  const senseKeys = meaningKey
    .replace(GLOSS_NOTE, '')
    .split(SENSE_SEPARATOR)
    .map((sense) => sense.replace(SENSE_DECORATION, ''));
  return [meaningKey, ...senseKeys].filter((key) => key !== '');
}

function createSoundKey(text: string): string {
  return text
    .toLowerCase()
    .replace(PRONUNCIATION_MARKS, '')
    .replace(KATAKANA, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

function isMarkedAsNoun({ sentence, ranges: [range] }: Subject): boolean {
  return (
    ARTICLE.test(sentence.slice(0, range?.start)) ||
    JAPANESE_CASE_PARTICLE.test(sentence.slice(range?.end))
  );
}

export function createTerm(subject: Subject, language: Language): Term {
  const { surface, lemma, reading, meaning } = subject;
  // Options take the answer's letter case, so even German surfaces must differ by more than that.
  const createKey = (form: string) =>
    createMatchKey(form, language).toLowerCase().replaceAll('ß', 'ss');
  const key = createKey(surface);
  const text = getMidSentenceSurface(subject, language);
  return {
    subject,
    text,
    surfaceOption: createOption(text),
    meaningOption: createOption(meaning ?? ''),
    key,
    formKeys: lemma ? [key, createKey(lemma)] : [key],
    senseKeys: meaning ? createSenseKeys(meaning) : [],
    soundKeys: (reading ? [key, reading] : [key]).map(createSoundKey),
    isMarkedAsNoun: isMarkedAsNoun(subject),
  };
}

/** Forms of one lemma can be saved with different senses, each of which is right for all of them. */
export function shareSensesByLemma(terms: Term[]): Term[] {
  const getLemmaKey = ({ formKeys }: Term) => formKeys.at(-1);
  const senseKeysByLemma = new Map<string | undefined, string[]>();
  for (const term of terms) {
    const knownKeys = senseKeysByLemma.get(getLemmaKey(term)) ?? [];
    senseKeysByLemma.set(getLemmaKey(term), [...knownKeys, ...term.senseKeys]);
  }
  return terms.map((term) => ({
    ...term,
    senseKeys: senseKeysByLemma.get(getLemmaKey(term)) ?? [],
  }));
}

function hasCommonKey(firstKeys: string[], secondKeys: string[]): boolean {
  return firstKeys.some((key) => secondKeys.includes(key));
}

/** Stands in for the lemma of a word that has none: "market" and "markets", 使う and 使われた. */
function hasCommonStem(firstKey: string, secondKey: string, language: Language): boolean {
  if (firstKey.charAt(0) !== secondKey.charAt(0)) return false;
  if (firstKey.includes(' ') || secondKey.includes(' ')) return false;
  if (language === 'ja') {
    const stem = firstKey.replace(JAPANESE_ENDING, '');
    return stem !== '' && stem === secondKey.replace(JAPANESE_ENDING, '');
  }
  const minStemLength = getScript(firstKey) === 'letters' ? 4 : 2;
  const shorterLength = Math.min(firstKey.length, secondKey.length);
  const stemLength = Math.max(minStemLength, shorterLength - MAX_ENDING_LENGTH);
  return firstKey.slice(0, stemLength) === secondKey.slice(0, stemLength);
}

/** Whether the two share a surface, a lemma or a sense, so that both could be the right answer. */
export function areInterchangeable(first: Term, second: Term, language: Language): boolean {
  const areLemmasKnown = Boolean(first.subject.lemma && second.subject.lemma);
  return (
    hasCommonKey(first.formKeys, second.formKeys) ||
    hasCommonKey(first.senseKeys, second.senseKeys) ||
    (!areLemmasKnown && hasCommonStem(first.key, second.key, language))
  );
}

export function areHomophones(first: Term, second: Term): boolean {
  return hasCommonKey(first.soundKeys, second.soundKeys);
}
