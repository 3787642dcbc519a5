import { and, count, desc, eq, gt, inArray, isNotNull, lt, sql } from 'drizzle-orm';

import { PAGE_SIZE } from '@/database/pageSize';
import {
  type Exam,
  exams,
  type Question,
  questions,
  type QuestionType,
} from '@/database/schema/exams';
import { items } from '@/database/schema/items';
import type { DirectionScope } from '@/database/scope';

import { MIN_ITEM_COUNT } from './examRules';

/** Accuracy describes the learner now, not over the years. */
const ACCURACY_EXAM_COUNT = 20;

export interface ExamWithQuestions extends Exam {
  questions: Question[];
}

export interface TypeAccuracy extends Pick<Exam, 'score' | 'total'> {
  type: QuestionType;
}

export function createExamRepository({ database, direction }: DirectionScope) {
  const isInDirection = eq(exams.directionId, direction.id);
  const newestFirst = desc(exams.startedAt);

  /** Counts the bank's items, but no further than MIN_ITEM_COUNT. */
  async function countItemsToMinimum(): Promise<number> {
    const rows = await database
      .select({ id: items.id })
      .from(items)
      .where(eq(items.directionId, direction.id))
      .limit(MIN_ITEM_COUNT);
    return rows.length;
  }

  async function addQuestions(exam: Exam): Promise<ExamWithQuestions> {
    const rows = await database
      .select()
      .from(questions)
      .where(eq(questions.examId, exam.id))
      .orderBy(questions.index);
    return { ...exam, questions: rows };
  }

  async function findExam(examId: string): Promise<ExamWithQuestions | null> {
    const [exam] = await database
      .select()
      .from(exams)
      .where(and(isInDirection, eq(exams.id, examId)));
    return exam ? addQuestions(exam) : null;
  }

  /** Returns the latest exam if it is unfinished. Earlier ones resume from the history. */
  async function findResumableExam(): Promise<ExamWithQuestions | null> {
    const [exam] = await database
      .select()
      .from(exams)
      .where(isInDirection)
      .orderBy(newestFirst)
      .limit(1);
    return exam?.finishedAt === null ? addQuestions(exam) : null;
  }

  /** Returns the scored exam of the same kind that came before `exam`. */
  async function findPreviousExam({ kind, startedAt }: Exam): Promise<Exam | null> {
    const [exam] = await database
      .select()
      .from(exams)
      .where(
        and(
          isInDirection,
          lt(exams.startedAt, startedAt),
          eq(exams.kind, kind),
          isNotNull(exams.finishedAt),
          gt(exams.total, 0),
        ),
      )
      .orderBy(newestFirst)
      .limit(1);
    return exam ?? null;
  }

  function listExams(offset: number): Promise<Exam[]> {
    return database
      .select()
      .from(exams)
      .where(isInDirection)
      .orderBy(newestFirst)
      .limit(PAGE_SIZE)
      .offset(offset);
  }

  /** Returns a row for each question type that has been answered in the latest exams. */
  function listAccuracies(): Promise<TypeAccuracy[]> {
    const latestExamIds = database
      .select({ id: exams.id })
      .from(exams)
      .where(isInDirection)
      .orderBy(newestFirst)
      .limit(ACCURACY_EXAM_COUNT);
    return database
      .select({
        type: questions.type,
        score: sql<number>`sum(${eq(questions.chosenIndex, questions.answerIndex)})`,
        total: count(),
      })
      .from(questions)
      .where(and(inArray(questions.examId, latestExamIds), isNotNull(questions.chosenIndex)))
      .groupBy(questions.type);
  }

  return {
    countItemsToMinimum,
    findExam,
    findResumableExam,
    findPreviousExam,
    listExams,
    listAccuracies,
  };
}
