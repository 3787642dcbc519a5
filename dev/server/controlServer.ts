import { HttpError } from '@phrasefinch/backend/http/errors';
import { createHttpServer, type HttpServer } from '@phrasefinch/backend/http/server';
import { emailSchema } from '@phrasefinch/contract/auth';
import { z } from 'zod';

import { type DevState, devStateSchema } from './devState';
import type { MailServer } from './mailServer';

/** Serves the inbox, and `state`, which PATCH /state changes in place. */
export function createControlServer(state: DevState, mailServer: MailServer): HttpServer {
  const server = createHttpServer({ logLevel: 'error' });

  server.get('/state', () => state);

  server.patch('/state', { schema: { body: devStateSchema.partial() } }, ({ body }) =>
    Object.assign(state, body),
  );

  server.get(
    '/mail/latest',
    { schema: { querystring: z.object({ to: emailSchema.optional() }) } },
    ({ query }) => {
      const email = mailServer.findLatestEmail(query.to);
      if (email) return email;
      if (query.to) throw new HttpError('notFound', `No email has been sent to ${query.to}`);
      // The dev controls poll this from the start, and the browser would log every 404.
      return { code: null };
    },
  );

  return server;
}
