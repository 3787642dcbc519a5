import type { DictionarySourceId, PartOfSpeech, Sense } from '@phrasefinch/contract/dictionary';
import type { Language } from '@phrasefinch/contract/languages';
import { index, integer, json, pgTable, smallint, text, unique } from 'drizzle-orm/pg-core';

/** One source's entries for one language pair: the unit that an import replaces. */
export const dictionaries = pgTable(
  'dictionaries',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    source: text().$type<DictionarySourceId>().notNull(),
    lang: text().$type<Language>().notNull(),
    glossLang: text().$type<Language>().notNull(),
  },
  (table) => [unique().on(table.lang, table.glossLang, table.source)],
);

// These tables hold millions of rows, so they are shaped for bulk loading: no foreign key to
// check for each row, a BRIN index for deletion, and bytewise comparison instead of a collation.
function createOwnerColumns() {
  return { dictionaryId: integer().notNull(), lang: text().$type<Language>().notNull() };
}

export const dictionaryEntries = pgTable(
  'dictionary_entries',
  {
    ...createOwnerColumns(),
    key: text().notNull(),
    glossLang: text().$type<Language>().notNull(),
    headword: text().notNull(),
    reading: text(),
    score: smallint().notNull(),
    sources: json().$type<DictionarySourceId[]>().notNull(),
    senses: json().$type<Sense[]>().notNull(),
  },
  (table) => [
    index().on(table.key.op('text_pattern_ops'), table.lang.op('text_pattern_ops')),
    index().using('brin', table.dictionaryId),
  ],
);

/** Maps an inflection or another spelling to an entry's key, in any dictionary of the language. */
export const dictionaryForms = pgTable(
  'dictionary_forms',
  {
    ...createOwnerColumns(),
    form: text().notNull(),
    entryKey: text().notNull(),
    partOfSpeech: text().$type<PartOfSpeech>(),
    reading: text(),
    penalty: smallint().notNull(),
  },
  (table) => [
    index().on(table.form.op('text_pattern_ops'), table.lang.op('text_pattern_ops')),
    index().using('brin', table.dictionaryId),
  ],
);

/** Finds a phrase by its first and last word. The pattern then decides whether it matches. */
export const dictionaryPhrases = pgTable(
  'dictionary_phrases',
  {
    ...createOwnerColumns(),
    firstWord: text().notNull(),
    lastWord: text().notNull(),
    pattern: text().notNull(),
    entryKey: text().notNull(),
  },
  (table) => [
    index().on(table.firstWord.op('text_pattern_ops'), table.lastWord.op('text_pattern_ops')),
    index().using('brin', table.dictionaryId),
  ],
);
