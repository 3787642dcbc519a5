import type { Account } from '@phrasefinch/contract/account';
import type { FastifyRequest } from 'fastify';

import { resumeSession } from './sessionRepository';
import { serializeAccount } from '../accounts/serializeAccount';
import type { CoreDependencies } from '../coreDependencies';
import { HttpError } from '../http/errors';
import type { HttpServer } from '../http/server';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    account: Account;
  }
  interface FastifyContextConfig {
    isPublic?: boolean;
  }
}

export function readBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new HttpError('unauthorized', 'The Authorization header has no Bearer token');
  return token;
}

/** Requires a session on every route that does not set `config.isPublic`. */
export function registerAuthentication(
  server: HttpServer,
  { database, getNow }: CoreDependencies,
): void {
  server.decorateRequest('account');
  // preParsing runs before the body is read, so an anonymous upload is refused at once.
  server.addHook('preParsing', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;
    const now = getNow();
    const row = await resumeSession(database, readBearerToken(request), now);
    if (!row) throw new HttpError('unauthorized', 'The Bearer token is unknown or expired');
    request.account = serializeAccount(row, now);
  });
}
