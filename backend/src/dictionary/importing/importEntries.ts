import { Readable } from 'node:stream';

import type { DictionarySourceId } from '@phrasefinch/contract/dictionary';
import type { Language } from '@phrasefinch/contract/languages';
import { and, eq, sql } from 'drizzle-orm';

import { appendRows, countRows, createRowBatch, insertRowBatch, type RowBatch } from './rowBatch';
import type { SourceEntries } from './sourceEntry';
import type { Database } from '../../database/connection';
import { dictionaries, dictionaryEntries, dictionaryForms, dictionaryPhrases } from '../schema';
import { FUNCTION_WORD_SCORE } from '../scores';

const BATCH_ROW_COUNT = 10_000;
/** A form that more headwords list is a table heading or an auxiliary, such as "haben". */
const MAX_HEADWORDS_PER_FORM = 25;

interface ImportedDictionary {
  id: number;
  source: DictionarySourceId;
  lang: Language;
  glossLang: Language;
  entryCount: number;
}

/** Deletes the source's earlier import of this language pair, and returns the new import's id. */
async function replaceDictionary(
  database: Database,
  values: typeof dictionaries.$inferInsert,
): Promise<number> {
  const [previous] = await database
    .delete(dictionaries)
    .where(
      and(
        eq(dictionaries.source, values.source),
        eq(dictionaries.lang, values.lang),
        eq(dictionaries.glossLang, values.glossLang),
      ),
    )
    .returning();
  if (previous) {
    for (const table of [dictionaryEntries, dictionaryForms, dictionaryPhrases]) {
      await database.delete(table).where(eq(table.dictionaryId, previous.id));
    }
  }
  const [created] = await database.insert(dictionaries).values(values).returning();
  if (!created) throw new Error(`Inserting the ${values.source} dictionary returned no row`);
  return created.id;
}

async function deleteSharedForms(database: Database, dictionaryId: number): Promise<void> {
  await database.execute(sql`
    DELETE FROM dictionary_forms AS forms
    WHERE dictionary_id = ${dictionaryId}
      AND form = ANY (ARRAY(
        SELECT form FROM dictionary_forms WHERE dictionary_id = ${dictionaryId} AND reading IS NULL
        GROUP BY form HAVING count(*) > ${MAX_HEADWORDS_PER_FORM}))
      AND NOT EXISTS (
        SELECT FROM dictionary_entries
        WHERE key = forms.entry_key AND lang = forms.lang AND score > ${FUNCTION_WORD_SCORE}
        LIMIT 1 OFFSET 0)`);
}

/**
 * Replaces each language pair of source that entries contains, in one transaction: lookups see the
 * old data until it commits, and keep it if entries throws or is empty.
 */
export async function importEntries(
  database: Database,
  source: DictionarySourceId,
  entries: SourceEntries,
  onProgress?: (entryCount: number) => void,
): Promise<ImportedDictionary[]> {
  const imported = new Map<string, ImportedDictionary>();
  let entryCount = 0;

  async function* createBatches(transaction: Database): AsyncGenerator<RowBatch> {
    let batch = createRowBatch();
    for await (const entry of entries) {
      const { lang, glossLang } = entry;
      let dictionary = imported.get(`${lang} ${glossLang}`);
      if (!dictionary) {
        const id = await replaceDictionary(transaction, { source, lang, glossLang });
        dictionary = { id, source, lang, glossLang, entryCount: 0 };
        imported.set(`${lang} ${glossLang}`, dictionary);
      }
      appendRows(batch, entry, dictionary);
      if (entry.senses.length > 0) {
        dictionary.entryCount++;
        entryCount++;
      }
      if (countRows(batch) >= BATCH_ROW_COUNT) {
        yield batch;
        batch = createRowBatch();
      }
    }
    yield batch;
  }

  await database.transaction(async (transaction) => {
    await transaction.execute(
      sql`SELECT pg_advisory_xact_lock(hashtext(${`dictionary ${source}`}))`,
    );
    // The stream reads ahead, so that the next batch is parsed while PostgreSQL inserts this one.
    for await (const batch of Readable.from(createBatches(transaction), { highWaterMark: 2 })) {
      await insertRowBatch(transaction, batch as RowBatch);
      onProgress?.(entryCount);
    }
    if (entryCount === 0)
      throw new Error(`The input has no ${source} entry in a supported language`);
    for (const { id } of imported.values()) await deleteSharedForms(transaction, id);
  });
  if (entryCount >= BATCH_ROW_COUNT) {
    await database.execute(sql`ANALYZE dictionary_entries, dictionary_forms, dictionary_phrases`);
  }
  return [...imported.values()];
}
