// The file is JSON Lines: a header, blocks of rows in the order of BACKUP_TABLES, and a trailer.
import { z } from 'zod';

import { aiMessages, aiThreads } from '@/database/schema/aiThreads';
import { dictEntries } from '@/database/schema/dictEntries';
import { directions } from '@/database/schema/directions';
import { examGoals, exams, questions } from '@/database/schema/exams';
import { dueCounts, intervalCounts } from '@/database/schema/itemCounts';
import { contexts, items } from '@/database/schema/items';
import { materials, pendingMediaDeletions, segments } from '@/database/schema/materials';
import { preferences } from '@/database/schema/preferences';
import { reviewEvents, studyPeriods } from '@/database/schema/reviewEvents';

export const BACKUP_FORMAT = 'phrasefinch-backup';
/** A schema change needs a new version, and a conversion of the older versions' rows in readBackup. */
export const BACKUP_VERSION = 1;

/** Every table, each after the tables that it refers to. */
export const BACKUP_TABLES = {
  directions,
  materials,
  segments,
  items,
  intervalCounts,
  dueCounts,
  contexts,
  reviewEvents,
  studyPeriods,
  aiThreads,
  aiMessages,
  exams,
  questions,
  examGoals,
  dictEntries,
  pendingMediaDeletions,
  preferences,
};

export type TableName = keyof typeof BACKUP_TABLES;
export const TABLE_NAMES = Object.keys(BACKUP_TABLES) as TableName[];

/** What the header of every version has. */
export const signatureSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });

export const headerSchema = signatureSchema.extend({
  accountId: z.string(),
  createdAt: z.int(),
  rowCounts: z.record(z.enum(TABLE_NAMES), z.int()),
});
export type BackupHeader = z.infer<typeof headerSchema>;

export const blockSchema = z.object({
  table: z.enum(TABLE_NAMES),
  // The checksum vouches for the values, and SQLite checks their constraints on insertion.
  rows: z.array(
    z.custom<Record<string, unknown>>((row) => typeof row === 'object' && row !== null),
  ),
});
export type BackupBlock = z.infer<typeof blockSchema>;

/** `checksum` is the CRC-32 of all earlier lines, without their line breaks. */
export const trailerSchema = z.object({ checksum: z.int() });

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (progress: number) => void;

/** Returns a function that takes each block's row count and reports the fraction done. */
export function createProgressCounter({ rowCounts }: BackupHeader, onProgress: ProgressListener) {
  const totalRowCount = Object.values(rowCounts).reduce((sum, rowCount) => sum + rowCount, 0);
  let doneRowCount = 0;
  return async function countRows(rowCount: number): Promise<void> {
    doneRowCount += rowCount;
    onProgress(doneRowCount / Math.max(totalRowCount, 1));
    // File access is synchronous on the phone, so only a timer lets the screen draw.
    await new Promise((resolve) => setTimeout(resolve));
  };
}
