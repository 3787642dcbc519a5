import type {
  DictionaryEntry,
  DictionaryQuery,
  DictionaryResponse,
} from '@phrasefinch/contract/dictionary';
import { isSpacedLanguage } from '@phrasefinch/contract/languages';
import type { LRUCache } from 'lru-cache';

import type { Analysis, Candidate } from './analysis';
import { analyzeText, listFallbackCandidates } from './analyzeText';
import { findPhrases } from './findPhrases';
import { createEntry, listGlossLanguages, rankMatches } from './rankMatches';
import type { PooledDatabase } from '../../database/connection';
import { findMatches, type Match } from '../repository';

const MAX_ENTRY_COUNT = 4;

interface WordEntries {
  /** Best first. */
  entries: DictionaryEntry[];
  isPartialMatch: boolean;
}

/** The phrase depends on the sentence, so it is not cached. */
export type EntryCache = LRUCache<string, WordEntries>;

/** Returns the space that a client left out, as in headword "make" and followingText "do with". */
function getMissingSeparator({ lang, headword, followingText }: DictionaryQuery): string {
  const areWordsJoined =
    /[\p{L}\p{M}\p{N}]$/u.test(headword) && /^[\p{L}\p{N}]/u.test(followingText);
  return isSpacedLanguage(lang) && areWordsJoined ? ' ' : '';
}

async function searchAnalysis(
  database: PooledDatabase,
  { lang, baseLang }: DictionaryQuery,
  { candidates, phraseCandidates = [], phraseStart }: Analysis,
): Promise<Match[]> {
  const keys = [...candidates, ...phraseCandidates].map(({ key }) => key);
  const followingWordKeys = phraseStart?.words.flatMap((word) => word.keys) ?? [];
  const firstWordKeys =
    phraseStart && followingWordKeys.length > 0 ? phraseStart.firstWordKeys : [];
  if (keys.length === 0 && firstWordKeys.length === 0) return [];
  const glossLangs = listGlossLanguages(baseLang);
  return findMatches(database, { lang, glossLangs, keys, firstWordKeys, followingWordKeys });
}

function createEntries(
  matches: Match[],
  candidates: Candidate[],
  query: DictionaryQuery,
): WordEntries {
  const bestMatches = rankMatches(matches, candidates, query).slice(0, MAX_ENTRY_COUNT);
  const bestCandidate = candidates.find(({ key }) => key === bestMatches[0]?.key);
  return {
    entries: bestMatches.map((match) => createEntry(match, query.baseLang)),
    isPartialMatch: bestCandidate?.isPartial ?? false,
  };
}

async function findFallbackEntries(
  database: PooledDatabase,
  query: DictionaryQuery,
): Promise<WordEntries> {
  const candidates = listFallbackCandidates(query.lang, query.headword);
  return createEntries(await searchAnalysis(database, query, { candidates }), candidates, query);
}

/** Returns the entries of query.headword and the phrase that it starts, or undefined for neither. */
export async function lookUpWord(
  database: PooledDatabase,
  query: DictionaryQuery,
  cache?: EntryCache,
): Promise<DictionaryResponse | undefined> {
  const { lang, baseLang, headword, precedingText, followingText } = query;
  const separator = getMissingSeparator(query);
  const analysis = await analyzeText(lang, headword, separator + followingText, precedingText);
  const { candidates } = analysis;
  const cacheKey = JSON.stringify([lang, baseLang, headword, candidates]);
  let word = cache?.get(cacheKey);

  const matches = await searchAnalysis(
    database,
    query,
    word ? { ...analysis, candidates: [] } : analysis,
  );
  const { headwordMatches, longestPhrase } = findPhrases(matches, analysis, headword + separator);
  if (!word) {
    const wordMatches = matches.filter((match) => candidates.some(({ key }) => key === match.key));
    word = createEntries([...wordMatches, ...headwordMatches], candidates, query);
    if (word.entries.length === 0) word = await findFallbackEntries(database, query);
    cache?.set(cacheKey, word);
  }

  const [phraseEntry] = createEntries(longestPhrase?.matches ?? [], [], query).entries;
  const phrase =
    longestPhrase && phraseEntry
      ? { entry: phraseEntry, followingRanges: longestPhrase.followingRanges }
      : null;
  const [bestEntry = phraseEntry, ...otherEntries] = word.entries;
  return bestEntry && { ...bestEntry, otherEntries, isPartialMatch: word.isPartialMatch, phrase };
}
