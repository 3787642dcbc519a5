import { LANGUAGES } from '@phrasefinch/contract/languages';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const dictEntries = sqliteTable('dict_entries', {
  key: text().primaryKey(),
  lang: text({ enum: LANGUAGES }).notNull(),
  headword: text().notNull(),
  reading: text(),
  senses: text({ mode: 'json' }).notNull(),
  fetchedAt: integer().notNull(),
});
