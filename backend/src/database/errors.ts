import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** SQLSTATE prefixes: connection exception, insufficient resources, operator intervention, read-only. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57|25006)/;

/** node-postgres gives its connection errors no code, so only their messages identify them. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout expired|timeout exceeded when trying to connect|Client has encountered a connection error)/;

const FOREIGN_KEY_VIOLATION = '23503';
/** Drizzle names a foreign key after the table and the column that it refers to. */
const ACCOUNT_FOREIGN_KEY_SUFFIX = '_accounts_id_fk';

/** Returns true when a statement failed because the account that it refers to has been deleted. */
export function isAccountMissing(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : undefined;
  if (!(cause instanceof pg.DatabaseError) || cause.code !== FOREIGN_KEY_VIOLATION) return false;
  return cause.constraint?.endsWith(ACCOUNT_FOREIGN_KEY_SUFFIX) ?? false;
}

/** Returns true when PostgreSQL cannot serve now, and false when it refused this one statement. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof DatabaseConnectionError) return true;
  const cause = error instanceof DrizzleQueryError ? error.cause : undefined;
  if (cause instanceof pg.DatabaseError) {
    return cause.severity === 'FATAL' || UNAVAILABLE_SQLSTATE.test(cause.code ?? '');
  }
  if (!cause) return false;
  const isSocketError = 'syscall' in cause || cause instanceof AggregateError;
  return isSocketError || CONNECTION_ERROR_MESSAGE.test(cause.message);
}

export class DatabaseConnectionError extends Error {
  constructor(cause: unknown) {
    super('Connecting to PostgreSQL at DATABASE_URL failed', { cause });
    this.name = 'DatabaseConnectionError';
  }
}
