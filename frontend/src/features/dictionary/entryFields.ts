import type { DictionaryEntry } from '@phrasefinch/contract/dictionary';
import { isSpacedLanguage, type Language } from '@phrasefinch/contract/languages';

import { createMatchKey } from '@/text/matchKey';
import { formatSpokenSurface } from '@/text/ranges';

/** What an item takes from a dictionary entry. */
export interface EntryFields {
  lemma?: string;
  reading?: string;
  meaning: string;
}

const DELIMITED_READING = /^[/[\\]/;
const TRAILING_HIRAGANA = /[ぁ-ゖ]*$/;
/** The only common verb whose kanji changes its sound with the ending: くる, きた, こない. */
const IRREGULAR_VERB_PATTERN = /来る$/;

export function isHeadword(surface: string, entry: DictionaryEntry, language: Language): boolean {
  return createMatchKey(surface, language) === createMatchKey(entry.headword, language);
}

/** Puts the ending of `surface` on the reading of the stem: つかわれた for 使われた, from つかう. */
function inflectKanaReading(
  surface: string,
  headword: string,
  reading: string,
): string | undefined {
  const stem = headword.replace(TRAILING_HIRAGANA, '');
  const okurigana = headword.slice(stem.length);
  const hasSameStem = stem !== '' && stem === surface.replace(TRAILING_HIRAGANA, '');
  // For another spelling, the kana of the dictionary form still tell how the kanji are read.
  if (!hasSameStem || !reading.endsWith(okurigana)) return reading;
  if (IRREGULAR_VERB_PATTERN.test(headword)) return undefined;
  return reading.slice(0, reading.length - okurigana.length) + surface.slice(stem.length);
}

function findReading(
  surface: string,
  entry: DictionaryEntry,
  language: Language,
): string | undefined {
  if (!entry.reading) return undefined;
  if (isHeadword(surface, entry, language)) return entry.reading;
  if (language === 'ja') return inflectKanaReading(surface, entry.headword, entry.reading);
  // Pinyin fits a word in either script, but /ɡoʊ/ is wrong for "went".
  return isSpacedLanguage(language) ? undefined : entry.reading;
}

/** `meaning` defaults to the entry's most common sense. */
export function createEntryFields(
  surface: string,
  entry: DictionaryEntry,
  language: Language,
  meaning = entry.senses[0]?.gloss ?? '',
): EntryFields {
  return { lemma: entry.headword, reading: findReading(surface, entry, language), meaning };
}

/** Puts IPA between slashes and a Korean pronunciation between brackets, as dictionaries do. */
export function formatReading(reading: string, language: Language): string {
  if (!isSpacedLanguage(language) || DELIMITED_READING.test(reading)) return reading;
  return language === 'ko' ? `[${reading}]` : `/${reading}/`;
}

/** A speech engine guesses the reading of a Japanese homograph, so it gets the entry's kana. */
export function getSpokenText(
  surface: string,
  entry: DictionaryEntry | undefined,
  language: Language,
): string {
  const text = (language === 'ja' && entry?.reading) || (entry?.headword ?? surface);
  return formatSpokenSurface(text);
}
