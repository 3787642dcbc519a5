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

export function isHeadword(surface: string, entry: DictionaryEntry, language: Language): boolean {
  return createMatchKey(surface, language) === createMatchKey(entry.headword, language);
}

/** `meaning` defaults to the entry's most common sense. */
export function createEntryFields(
  surface: string,
  entry: DictionaryEntry,
  language: Language,
  meaning = entry.senses[0]?.gloss ?? '',
): EntryFields {
  // The kana of a dictionary form still tell how its kanji are read, but /ɡoʊ/ is wrong for "went".
  const isReadingValid = !isSpacedLanguage(language) || isHeadword(surface, entry, language);
  const reading = isReadingValid ? (entry.reading ?? undefined) : undefined;
  return { lemma: entry.headword, reading, meaning };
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
