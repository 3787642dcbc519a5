import type { DictionaryQuery, DictionaryResponse } from '@phrasefinch/contract/dictionary';

import type { Analysis } from './analysis';
import { analyzeText, listFallbackCandidates } from './analyzeText';
import { findPhrases } from './findPhrases';
import { createEntry, listGlossLanguages, rankMatches } from './rankMatches';
import type { PooledDatabase } from '../../database/connection';
import { findMatches, listDictionaries } from '../repository';

const MAX_ENTRY_COUNT = 4;

async function searchAnalysis(
  database: PooledDatabase,
  query: DictionaryQuery,
  analysis: Analysis,
) {
  const { candidates, phraseCandidates = [], phraseStart } = analysis;
  const followingWordKeys = phraseStart?.words.flatMap((word) => word.keys) ?? [];
  const matches = await findMatches(database, {
    lang: query.lang,
    glossLangs: listGlossLanguages(query.baseLang),
    keys: [...candidates, ...phraseCandidates].map(({ key }) => key),
    firstWordKeys: phraseStart && followingWordKeys.length > 0 ? phraseStart.firstWordKeys : [],
    followingWordKeys,
  });
  const { headwordMatches, longestPhrase } = findPhrases(matches, analysis, query.headword);
  const wordMatches = matches.filter((match) => candidates.some(({ key }) => key === match.key));
  return {
    wordMatches: rankMatches([...wordMatches, ...headwordMatches], candidates, query),
    longestPhrase,
  };
}

/** Returns the entries of query.headword and the phrase that it starts, or undefined for neither. */
export async function lookUpWord(
  database: PooledDatabase,
  query: DictionaryQuery,
): Promise<DictionaryResponse | undefined> {
  const analysis = await analyzeText(query.lang, query.headword, query.followingText);
  const result = await searchAnalysis(database, query, analysis);
  const { longestPhrase } = result;
  let { wordMatches } = result;
  if (wordMatches.length === 0) {
    const candidates = listFallbackCandidates(query.lang, query.headword);
    ({ wordMatches } = await searchAnalysis(database, query, { candidates }));
  }

  const [phraseMatch] = rankMatches(longestPhrase?.matches ?? [], [], query);
  const phrase =
    longestPhrase && phraseMatch
      ? {
          entry: createEntry(phraseMatch, query.baseLang),
          followingRanges: longestPhrase.followingRanges,
        }
      : null;
  const [bestEntry = phrase?.entry, ...otherEntries] = wordMatches
    .slice(0, MAX_ENTRY_COUNT)
    .map((match) => createEntry(match, query.baseLang));
  return bestEntry && { ...bestEntry, otherEntries, phrase };
}

export async function isDictionaryInstalled(
  database: PooledDatabase,
  { lang, baseLang }: Pick<DictionaryQuery, 'lang' | 'baseLang'>,
): Promise<boolean> {
  const glossLangs = listGlossLanguages(baseLang);
  return (await listDictionaries(database)).some(
    (dictionary) => dictionary.lang === lang && glossLangs.includes(dictionary.glossLang),
  );
}
