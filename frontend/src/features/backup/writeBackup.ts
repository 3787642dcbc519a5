import { str as updateCrc32 } from 'crc-32';
import { getTableColumns, gt, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Queryable } from '@/database/accountDatabase';
import type { AccountScope } from '@/database/scope';
import type { FileStore } from '@/services/fileStore';

import {
  BACKUP_FORMAT,
  BACKUP_TABLES,
  BACKUP_VERSION,
  type BackupHeader,
  createProgressCounter,
  headerSchema,
  type ProgressListener,
  TABLE_NAMES,
} from './backupFormat';

const ROWS_PER_BLOCK = 500;
const ROW_ID = sql<number>`rowid`;

async function createHeader(
  transaction: Queryable,
  { accountId, getNow }: AccountScope,
): Promise<BackupHeader> {
  const rowCounts: Record<string, number> = {};
  for (const name of TABLE_NAMES) rowCounts[name] = await transaction.$count(BACKUP_TABLES[name]);
  return headerSchema.parse({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    accountId,
    createdAt: getNow(),
    rowCounts,
  });
}

async function* readBlocks(transaction: Queryable, table: SQLiteTable): AsyncGenerator<object[]> {
  let lastRowId = 0;
  while (true) {
    const rows = await transaction
      .select({ ...getTableColumns(table), rowId: ROW_ID })
      .from(table)
      .where(gt(ROW_ID, lastRowId))
      .orderBy(ROW_ID)
      .limit(ROWS_PER_BLOCK);
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    lastRowId = lastRow.rowId;
    yield rows.map(({ rowId, ...row }) => row);
  }
}

interface BackupDestination {
  fileStore: FileStore;
  /** A path that has no file yet. */
  path: string;
  onProgress: ProgressListener;
}

/** Writes every row of the account to a file. `transaction` keeps the tables consistent with each other. */
export async function writeBackup(
  transaction: Queryable,
  scope: AccountScope,
  { fileStore, path, onProgress }: BackupDestination,
): Promise<void> {
  let checksum = 0;

  async function appendLine(value: object): Promise<void> {
    const line = JSON.stringify(value);
    checksum = updateCrc32(line, checksum);
    await fileStore.appendText(path, `${line}\n`);
  }

  const header = await createHeader(transaction, scope);
  const countRows = createProgressCounter(header, onProgress);
  await appendLine(header);
  for (const table of TABLE_NAMES) {
    for await (const rows of readBlocks(transaction, BACKUP_TABLES[table])) {
      await appendLine({ table, rows });
      await countRows(rows.length);
    }
  }
  await appendLine({ checksum });
}
