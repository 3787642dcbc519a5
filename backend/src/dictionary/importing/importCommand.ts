import { parseArgs } from 'node:util';

import { DrizzleQueryError } from 'drizzle-orm';

import { importEntries } from './importEntries';
import { IMPORTABLE_SOURCES, type ImportableSource, readSource } from './readSource';
import type { SourceEntries } from './sourceEntry';
import { connectDatabase, type Database, type PooledDatabase } from '../../database/connection';
import { migrateDatabase } from '../../database/migrate';
import { resolveArgumentPath } from '../../resolveArgumentPath';

const USAGE = `Usage: npm run dict:import -- <${IMPORTABLE_SOURCES.join('|')}> [file, directory or URL] [--edition <code>]`;
const PROGRESS_INTERVAL_MS = 5_000;

/** Joins the messages of an error's causes. A failed query's own message holds all its rows. */
export function describeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) return describeError(error.cause);
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

/** Migrates the database, and connects for the duration of runTask. */
export async function runWithDatabase<Result>(
  databaseUrl: string,
  runTask: (database: PooledDatabase) => Promise<Result>,
): Promise<Result> {
  await migrateDatabase(databaseUrl);
  const database = connectDatabase(databaseUrl, (error) => console.error(describeError(error)));
  try {
    return await runTask(database);
  } finally {
    await database.$client.end();
  }
}

/** Imports entries, with progress and a summary on stderr. */
export async function importWithProgress(
  database: Database,
  source: ImportableSource,
  entries: SourceEntries,
): Promise<void> {
  const startTime = Date.now();
  let reportTime = startTime;
  const imported = await importEntries(database, source, entries, (entryCount) => {
    if (Date.now() - reportTime < PROGRESS_INTERVAL_MS) return;
    reportTime = Date.now();
    console.error(`${source}: ${entryCount.toLocaleString('en')} entries so far`);
  });
  const counts = imported.map(
    ({ lang, glossLang, entryCount }) =>
      `${entryCount.toLocaleString('en')} ${lang} entries with ${glossLang} glosses`,
  );
  const seconds = Math.round((Date.now() - startTime) / 1000);
  console.error(`${source}: imported ${counts.join(', ')} in ${seconds} s`);
}

function parseArguments(commandArguments: string[]) {
  const { positionals, values } = parseArgs({
    args: commandArguments,
    allowPositionals: true,
    options: { edition: { type: 'string' } },
  });
  const [name, location, ...extraArguments] = positionals;
  const sourceName = name?.toLowerCase().replace('wiktextract', 'wiktionary');
  const source = IMPORTABLE_SOURCES.find((candidate) => candidate === sourceName);
  if (!source || extraArguments.length > 0) throw new Error(USAGE);
  const isPath = location !== undefined && !URL.canParse(location);
  return {
    source,
    location: isPath ? resolveArgumentPath(location) : location,
    edition: values.edition,
  };
}

/** Runs the dict:import command, and returns its exit code. */
export async function runImportCommand(
  commandArguments: string[],
  getDatabaseUrl: () => string | Promise<string>,
): Promise<number> {
  try {
    const { source, location, edition } = parseArguments(commandArguments);
    await runWithDatabase(await getDatabaseUrl(), (database) =>
      importWithProgress(database, source, readSource(source, location, edition)),
    );
    return 0;
  } catch (error) {
    console.error(`${describeError(error)}\nThe installed dictionaries are unchanged.`);
    return 1;
  }
}
