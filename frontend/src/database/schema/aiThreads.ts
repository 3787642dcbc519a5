import { AI_STYLES } from '@phrasefinch/contract/account';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createDirectionIdColumn } from './directions';
import { segments } from './materials';

export const aiThreads = sqliteTable(
  'ai_threads',
  {
    id: text().primaryKey(),
    directionId: createDirectionIdColumn(),
    mode: text({
      enum: ['conversation', 'translation', 'rewrite', 'output', 'sentence'],
    }).notNull(),
    segmentId: text().references(() => segments.id, { onDelete: 'cascade' }),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('ai_threads_by_mode').on(table.directionId, table.mode, table.createdAt),
    index('ai_threads_by_segment').on(table.segmentId),
  ],
);

export const aiMessages = sqliteTable(
  'ai_messages',
  {
    id: text().primaryKey(),
    threadId: text()
      .notNull()
      .references(() => aiThreads.id, { onDelete: 'cascade' }),
    role: text({ enum: ['user', 'assistant'] }).notNull(),
    text: text().notNull(),
    latencyMs: integer(),
    style: text({ enum: AI_STYLES }).notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('ai_messages_by_thread').on(table.threadId, table.createdAt)],
);
