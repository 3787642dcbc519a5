import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createDirectionIdColumn } from './directions';
import { items } from './items';

export const exams = sqliteTable(
  'exams',
  {
    id: text().primaryKey(),
    directionId: createDirectionIdColumn(),
    kind: text({ enum: ['practice', 'exam'] }).notNull(),
    startedAt: integer().notNull(),
    finishedAt: integer(),
    score: integer().notNull(),
    total: integer().notNull(),
  },
  (table) => [index('exams_by_direction').on(table.directionId, table.startedAt)],
);

export const questions = sqliteTable(
  'questions',
  {
    id: text().primaryKey(),
    examId: text()
      .notNull()
      .references(() => exams.id, { onDelete: 'cascade' }),
    itemId: text().references(() => items.id, { onDelete: 'set null' }),
    index: integer().notNull(),
    type: text({ enum: ['meaning', 'cloze', 'listening', 'usage'] }).notNull(),
    prompt: text().notNull(),
    options: text({ mode: 'json' }).$type<string[]>().notNull(),
    answerIndex: integer().notNull(),
    chosenIndex: integer(),
    answeredAt: integer(),
  },
  (table) => [
    index('questions_by_exam').on(table.examId, table.index),
    index('questions_by_item').on(table.itemId),
  ],
);

export const examGoals = sqliteTable('exam_goals', {
  directionId: createDirectionIdColumn().primaryKey(),
  /** A calendar day as YYYY-MM-DD, so that it does not move with the time zone. */
  date: text().notNull(),
});
