import {
  type DictionarySourceId,
  MAX_HEADWORD_LENGTH,
  type Sense,
} from '@phrasefinch/contract/dictionary';
import type { Language } from '@phrasefinch/contract/languages';
import { sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { SourceEntry } from './sourceEntry';
import type { Database } from '../../database/connection';
import { createLookupKey } from '../lookupKey';
import {
  listPhrasePatterns,
  listSeparableVerbPatterns,
  type PhrasePattern,
} from '../phrases/patterns';
import { dictionaryEntries, dictionaryForms, dictionaryPhrases } from '../schema';

const MAX_SENSE_COUNT = 10;
const MAX_EXAMPLE_COUNT = 2;

/** Rows waiting to be inserted. Their properties are named as the tables' columns. */
export interface RowBatch {
  entries: object[];
  forms: object[];
  phrases: object[];
}

export function createRowBatch(): RowBatch {
  return { entries: [], forms: [], phrases: [] };
}

export function countRows({ entries, forms, phrases }: RowBatch): number {
  return entries.length + forms.length + phrases.length;
}

function isValidKey(key: string): boolean {
  return key !== '' && key.length <= MAX_HEADWORD_LENGTH;
}

function createPhraseRow(
  dictionaryId: number,
  lang: Language,
  entryKey: string,
  { firstWord, lastWord, pattern }: PhrasePattern,
) {
  return {
    dictionary_id: dictionaryId,
    lang,
    first_word: firstWord,
    last_word: lastWord,
    pattern,
    entry_key: entryKey,
  };
}

function limitExamples(sense: Sense): Sense {
  if (sense.examples.length <= MAX_EXAMPLE_COUNT) return sense;
  return { ...sense, examples: sense.examples.slice(0, MAX_EXAMPLE_COUNT) };
}

export function appendRows(
  batch: RowBatch,
  entry: SourceEntry,
  dictionary: { id: number; source: DictionarySourceId },
): void {
  const { lang, headword, reading, score } = entry;
  const key = createLookupKey(headword);
  if (!isValidKey(key)) return;

  if (entry.senses.length > 0) {
    const senses = entry.senses.slice(0, MAX_SENSE_COUNT).map(limitExamples);
    const sources = entry.sources ?? [dictionary.source];
    batch.entries.push({
      dictionary_id: dictionary.id,
      lang,
      key,
      gloss_lang: entry.glossLang,
      headword,
      reading,
      score,
      sources,
      senses,
    });
    for (const pattern of listPhrasePatterns(lang, key)) {
      batch.phrases.push(createPhraseRow(dictionary.id, lang, key, pattern));
    }
  }

  const uniqueForms = new Set<string>();
  for (const form of entry.forms) {
    const formKey = createLookupKey(form.form);
    const entryKey = form.headword === undefined ? key : createLookupKey(form.headword);
    const formId = `${formKey}\t${entryKey}\t${form.partOfSpeech}`;
    if (formKey === entryKey || uniqueForms.has(formId)) continue;
    if (!isValidKey(formKey) || !isValidKey(entryKey)) continue;
    uniqueForms.add(formId);
    batch.forms.push({
      dictionary_id: dictionary.id,
      lang,
      form: formKey,
      entry_key: entryKey,
      part_of_speech: form.partOfSpeech,
      reading: form.reading,
      penalty: form.penalty,
    });
    for (const pattern of lang === 'de' ? listSeparableVerbPatterns(formKey, entryKey) : []) {
      batch.phrases.push(createPhraseRow(dictionary.id, lang, entryKey, pattern));
    }
  }
}

/** One JSON parameter for all rows is several times faster than a parameter for each value. */
async function insertRows(database: Database, table: PgTable, rows: object[]): Promise<void> {
  if (rows.length === 0) return;
  // PostgreSQL's text holds neither NUL nor a lone surrogate, which JSON writes as these escapes.
  const json = JSON.stringify(rows).replace(/\\(?:u0000|ud[89a-f]..|(\\))/g, '$1$1');
  await database.execute(
    sql`INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, ${json})`,
  );
}

export async function insertRowBatch(database: Database, batch: RowBatch): Promise<void> {
  await insertRows(database, dictionaryEntries, batch.entries);
  await insertRows(database, dictionaryForms, batch.forms);
  await insertRows(database, dictionaryPhrases, batch.phrases);
}
