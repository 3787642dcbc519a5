import {
  sessionSchema,
  signInStartSchema,
  signInVerificationSchema,
} from '@phrasefinch/contract/auth';

import { readBearerToken } from './authentication';
import { deleteSession } from './sessionRepository';
import { type AuthDependencies, startSignIn, verifySignIn } from './signIn';
import { NO_CONTENT_RESPONSE, type HttpServer } from '../http/server';

export function registerAuthRoutes(server: HttpServer, dependencies: AuthDependencies): void {
  server.post(
    '/auth/start',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Email a sign-in code',
        body: signInStartSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await startSignIn(dependencies, request.body, request.ip);
      return reply.status(204).send();
    },
  );

  server.post(
    '/auth/verify',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Exchange a sign-in code for a session',
        body: signInVerificationSchema,
        response: { 200: sessionSchema },
      },
    },
    (request) => verifySignIn(dependencies, request.body, request.ip),
  );

  server.post(
    '/auth/signout',
    { schema: { summary: 'End this session', response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await deleteSession(dependencies.database, readBearerToken(request));
      return reply.status(204).send();
    },
  );
}
