import type { Account } from '@phrasefinch/contract/account';

import { serializeAccount } from '../accounts/serializeAccount';
import type { CoreDependencies } from '../coreDependencies';
import { findSessionAccount } from './sessionRepository';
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

/** Requires a session on every route that does not set `config.isPublic`. */
export function registerAuthentication(
  server: HttpServer,
  { database, getNow }: CoreDependencies,
): void {
  server.decorateRequest('account');
  // preParsing runs before the body is read, so an anonymous upload is refused at once.
  server.addHook('preParsing', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const now = getNow();
    const row = token ? await findSessionAccount(database, token, now) : undefined;
    if (!row) throw new HttpError('unauthorized', 'The Authorization header has no valid token');
    request.account = serializeAccount(row, now);
  });
}
