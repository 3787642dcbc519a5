import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import pg from 'pg';

const MAX_TEXT_LENGTH = 1_000;
const MAX_CAUSE_DEPTH = 4;
const EMAIL_ADDRESS = /[^\s<>"]+@[^\s<>"]+/g;
const URL_QUERY = /\?[^\s"]+/g;

type LoggedError = { type: string; message: string; stack: string; [key: string]: unknown };

/** Libraries quote addresses and URLs in their messages, an SMTP refusal for example. */
function redactText(text: unknown): string {
  return String(text)
    .slice(0, MAX_TEXT_LENGTH)
    .replace(EMAIL_ADDRESS, '[email]')
    .replace(URL_QUERY, '?[query]');
}

/** Drizzle's message lists the SQL parameters, and PostgreSQL's may quote one. */
function describeError(error: Error): string {
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query}`;
  if (error instanceof pg.DatabaseError && error.severity !== 'FATAL') {
    return ['SQLSTATE', error.code, error.table, error.column, error.constraint]
      .filter(Boolean)
      .join(' ');
  }
  return error.message;
}

/** A stack starts with the message, whose lines could look like frames. */
function getStackFrames({ stack = '', message }: Error): string {
  return (stack.replace(message, '').match(/^ +at .+$/gm) ?? []).join('\n');
}

/** Copies named fields only: an error's other properties may hold a request or a row. */
function serializeError(error: unknown, depth = 0): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const hasCause = error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return {
    type: error.constructor.name,
    message: redactText(describeError(error)),
    stack: getStackFrames(error),
    code: 'code' in error ? error.code : undefined,
    cause: hasCause ? serializeError(error.cause, depth + 1) : undefined,
  };
}

/** Keeps tokens, codes, email addresses, URLs and SQL parameters out of the log. */
export const LOG_SERIALIZERS = {
  req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
  err: (error: unknown) => serializeError(error),
  msg: redactText,
};
