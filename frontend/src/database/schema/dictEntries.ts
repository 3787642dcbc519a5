import type { DictionaryEntry, DictionarySourceId, Sense } from '@phrasefinch/contract/dictionary';
import { LANGUAGES } from '@phrasefinch/contract/languages';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The latest answer of the dictionary for each surface: its best entry and the other candidates. */
export const dictEntries = sqliteTable('dict_entries', {
  /** The target language, the base language and the match key of the surface. */
  key: text().primaryKey(),
  lang: text({ enum: LANGUAGES }).notNull(),
  headword: text().notNull(),
  reading: text(),
  senses: text({ mode: 'json' }).$type<Sense[]>().notNull(),
  glossLang: text({ enum: LANGUAGES }).notNull(),
  isGlossConverted: integer({ mode: 'boolean' }).notNull(),
  sources: text({ mode: 'json' }).$type<DictionarySourceId[]>().notNull(),
  otherEntries: text({ mode: 'json' }).$type<DictionaryEntry[]>().notNull(),
  fetchedAt: integer().notNull(),
});
