import { AI_STYLES } from '@phrasefinch/contract/account';
import { AI_PRACTICE_MODES, type AiItem } from '@phrasefinch/contract/ai';
import { LANGUAGES } from '@phrasefinch/contract/languages';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createDirectionIdColumn } from './directions';
import { segments } from './materials';

/** A copy of a saved item, so that a thread stays whole when the item is edited or deleted. */
export interface ThreadItem extends AiItem {
  id: string;
  lemma?: string;
}

export const aiThreads = sqliteTable(
  'ai_threads',
  {
    id: text().primaryKey(),
    directionId: createDirectionIdColumn(),
    mode: text({ enum: [...AI_PRACTICE_MODES, 'sentence'] }).notNull(),
    segmentId: text().references(() => segments.id, { onDelete: 'cascade' }),
    /** In `sentence` mode, the direction's baseLang at the time, which the learner can change. */
    explanationLang: text({ enum: LANGUAGES }),
    /** Empty until the learner chooses items or the first reply is requested. */
    items: text({ mode: 'json' }).$type<ThreadItem[]>().notNull().default([]),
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
    /** A reply is `interrupted` until its stream ends, so a restart leaves nothing to repair. */
    status: text({ enum: ['complete', 'truncated', 'stopped', 'interrupted'] })
      .notNull()
      .default('complete'),
    /** From send to the `done` event. Null on stopped and interrupted replies. */
    latencyMs: integer(),
    style: text({ enum: AI_STYLES }).notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('ai_messages_by_thread').on(table.threadId, table.createdAt),
    index('ai_messages_by_style')
      .on(table.style, table.createdAt)
      .where(sql`latency_ms IS NOT NULL`),
  ],
);

export type ThreadMessage = typeof aiMessages.$inferSelect;
export type Thread = typeof aiThreads.$inferSelect & { messages: ThreadMessage[] };
