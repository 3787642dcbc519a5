import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createDirectionIdColumn } from './directions';
import { items } from './items';
import { segments } from './materials';
import type { TextRange } from '../../text/ranges';

export const QUESTION_TYPES = ['meaning', 'cloze', 'listening', 'usage'] as const;

export const exams = sqliteTable(
  'exams',
  {
    id: text().primaryKey(),
    directionId: createDirectionIdColumn(),
    kind: text({ enum: ['practice', 'exam'] }).notNull(),
    startedAt: integer().notNull(),
    finishedAt: integer(),
    score: integer().notNull(),
    /** The count of questions that have not been skipped. */
    total: integer().notNull(),
  },
  (table) => [index('exams_by_direction').on(table.directionId, table.startedAt)],
);

/** A question copies its item's text, so that history outlives the item. */
export const questions = sqliteTable(
  'questions',
  {
    id: text().primaryKey(),
    examId: text()
      .notNull()
      .references(() => exams.id, { onDelete: 'cascade' }),
    itemId: text().references(() => items.id, { onDelete: 'set null' }),
    index: integer().notNull(),
    type: text({ enum: QUESTION_TYPES }).notNull(),
    /** The surface, or the sentence with blanks. Empty when the surface is only heard. */
    prompt: text().notNull(),
    /** The meaning, where a cloze can show it without giving the answer away. */
    hint: text(),
    options: text({ mode: 'json' }).$type<string[]>().notNull(),
    answerIndex: integer().notNull(),
    /** Null until the question is answered, and after it is skipped. */
    chosenIndex: integer(),
    answeredAt: integer(),
    surface: text().notNull(),
    meaning: text(),
    explanation: text(),
    sentence: text().notNull(),
    ranges: text({ mode: 'json' }).$type<TextRange[]>().notNull(),
    segmentId: text().references(() => segments.id, { onDelete: 'set null' }),
    /** True for a word of a material that was not in the bank when the question was built. */
    isUnsavedToken: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('questions_by_exam').on(table.examId, table.index),
    index('questions_by_item').on(table.itemId, table.answeredAt),
    index('questions_by_segment').on(table.segmentId),
  ],
);

export const examGoals = sqliteTable('exam_goals', {
  directionId: createDirectionIdColumn().primaryKey(),
  /** A calendar day as YYYY-MM-DD, so that it does not move with the time zone. */
  date: text().notNull(),
});

export type Exam = typeof exams.$inferSelect;
export type ExamKind = Exam['kind'];
export type Question = typeof questions.$inferSelect;
export type QuestionType = Question['type'];
