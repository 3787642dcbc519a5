import {
  type DictionaryEntry,
  type DictionaryPhrase,
  type DictionaryResponse,
  MAX_PRECEDING_TEXT_LENGTH,
} from '@phrasefinch/contract/dictionary';
import { isSpacedLanguage, type Language } from '@phrasefinch/contract/languages';

import type { ApiClient } from '@/api/apiClient';
import { fetchDictionaryEntry } from '@/api/dictionary';
import type { Direction } from '@/database/schema/directions';
import type { ItemKind } from '@/database/schema/items';
import type { Span } from '@/features/bank/saveItem';
import { createMatchKey } from '@/text/matchKey';
import { GAP_SEPARATOR, mergeRanges } from '@/text/ranges';
import { tokenizeSentence } from '@/text/tokens';

export interface LookupRequest {
  surface: string;
  kind: ItemKind;
  /** The characters before the surface, which tell Japanese homographs apart. */
  precedingText?: string;
  /** The rest of the sentence, in which the dictionary looks for a longer phrase. */
  followingText?: string;
}

export interface LookupResult {
  /** Best first, and empty if the surface has no entry. */
  entries: DictionaryEntry[];
  /** The entry of a part of a surface that has none itself. It never becomes the meaning. */
  partEntry?: DictionaryEntry;
  phrase: DictionaryPhrase | null;
}

const LEADING_LOW_SURROGATE = /^[\udc00-\udfff]/;

/** In a language without spaces, the backend also takes a word with its particles for that word. */
function coversWholePhrase(entry: DictionaryEntry, surface: string, language: Language): boolean {
  if (isSpacedLanguage(language) || surface.includes(GAP_SEPARATOR)) return true;
  const text = createMatchKey(surface, language);
  if (language !== 'ja') return entry.headword.length >= text.length;
  // The last Japanese word can be inflected, so the headword only has to reach into it.
  return entry.headword.length > (tokenizeSentence(text, language).at(-1)?.start ?? 0);
}

export function createLookupResult(
  response: DictionaryResponse | null,
  { surface, kind }: LookupRequest,
  language: Language,
): LookupResult {
  if (!response) return { entries: [], phrase: null };
  const { otherEntries, isPartialMatch, phrase, ...bestEntry } = response;
  if (isPartialMatch) return { entries: [], partEntry: bestEntry, phrase };
  // If only the longer phrase matched, the response repeats it as the best entry.
  if (phrase?.entry.headword === bestEntry.headword && otherEntries.length === 0) {
    return { entries: [], phrase };
  }
  const entries = [bestEntry, ...otherEntries].filter(
    (entry) => kind === 'word' || coversWholePhrase(entry, surface, language),
  );
  return { entries, phrase };
}

export async function fetchLookupResult(
  client: ApiClient,
  { baseLang, targetLang }: Direction,
  request: LookupRequest,
  signal?: AbortSignal,
): Promise<LookupResult> {
  const { surface, precedingText = '', followingText = '' } = request;
  const query = { lang: targetLang, baseLang, headword: surface, precedingText, followingText };
  return createLookupResult(await fetchDictionaryEntry(client, query, signal), request, targetLang);
}

function getSpanEnd({ ranges }: Span): number {
  return Math.max(...ranges.map(({ end }) => end));
}

/** Returns the text on both sides of `span`, as a LookupRequest carries it. */
export function getSurroundingText(span: Span): { precedingText: string; followingText: string } {
  const start = Math.min(...span.ranges.map((range) => range.start));
  const precedingText = span.sentence.slice(0, start).slice(-MAX_PRECEDING_TEXT_LENGTH);
  return {
    // Half a surrogate pair would have no URL encoding.
    precedingText: precedingText.replace(LEADING_LOW_SURROGATE, ''),
    followingText: span.sentence.slice(getSpanEnd(span)),
  };
}

/** Returns `span` extended by the parts of its following text that `phrase` covers. */
export function createPhraseSpan(span: Span, { followingRanges }: DictionaryPhrase): Span {
  const offset = getSpanEnd(span);
  const addedRanges = followingRanges.map(({ start, end }) => ({
    start: offset + start,
    end: offset + end,
  }));
  return { ...span, ranges: mergeRanges([...span.ranges, ...addedRanges]) };
}
