import type { DictionarySourceId, PartOfSpeech, Sense } from '@phrasefinch/contract/dictionary';
import type { Language } from '@phrasefinch/contract/languages';

import { dictionaries } from './schema';
import type { Database, PooledDatabase } from '../database/connection';

interface MatchQuery {
  lang: Language;
  glossLangs: Language[];
  keys: string[];
  firstWordKeys: string[];
  followingWordKeys: string[];
}

/** An entry, and how it was reached: from one of the keys, or through a phrase pattern. */
export interface Match {
  key: string | null;
  pattern: string | null;
  formPenalty: number;
  formPartOfSpeech: PartOfSpeech | null;
  dictionaryId: number;
  headword: string;
  reading: string | null;
  glossLang: Language;
  score: number;
  sources: DictionarySourceId[];
  senses: Sense[];
}

// Planning this statement costs more than running it. The arrays pass through subqueries so that
// PostgreSQL sees no gain in a plan for each call, and each LIMIT keeps its join an index probe.
const FIND_MATCHES_SQL = `
  WITH first_words AS (
    SELECT unnest((SELECT $4::text[])) AS word
    UNION
    SELECT entry_key FROM dictionary_forms
    WHERE lang = $1 AND form = ANY ((SELECT $4::text[])::text[])
  ), targets AS (
    SELECT key, NULL AS pattern, key AS entry_key, 0 AS penalty, NULL AS part_of_speech, NULL AS reading
    FROM unnest((SELECT $3::text[])) AS key
    UNION
    SELECT form, NULL, entry_key, penalty, part_of_speech, reading FROM dictionary_forms
    WHERE lang = $1 AND form = ANY ((SELECT $3::text[])::text[])
    UNION
    SELECT NULL, phrase.pattern, phrase.entry_key, 0, NULL, NULL
    FROM first_words, LATERAL (
      SELECT pattern, entry_key FROM dictionary_phrases
      WHERE lang = $1 AND first_word = word AND last_word = ANY ((SELECT $5::text[])::text[])
      LIMIT 200
    ) AS phrase
  )
  SELECT targets.key, pattern, penalty AS "formPenalty", part_of_speech AS "formPartOfSpeech", entry.*
  FROM targets, LATERAL (
    SELECT dictionary_id AS "dictionaryId", headword, reading, gloss_lang AS "glossLang", score, sources, senses
    FROM dictionary_entries
    WHERE key = entry_key AND lang = $1 AND gloss_lang = ANY ((SELECT $2::text[])::text[])
      AND (targets.reading IS NULL OR reading = targets.reading)
    LIMIT 50
  ) AS entry`;

/** Finds, in one prepared statement, the entries of the keys, of their lemmas and of phrases. */
export async function findMatches(database: PooledDatabase, query: MatchQuery): Promise<Match[]> {
  const { rows } = await database.$client.query<Match>({
    name: 'find_dictionary_matches',
    text: FIND_MATCHES_SQL,
    values: [
      query.lang,
      query.glossLangs,
      query.keys,
      query.firstWordKeys,
      query.followingWordKeys,
    ],
  });
  return rows;
}

export function listDictionaries(database: Database) {
  return database.select().from(dictionaries).orderBy(dictionaries.id);
}
