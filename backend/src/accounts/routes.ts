import { accountSchema, accountUpdateSchema } from '@phrasefinch/contract/account';

import { deleteAccount, updateAccount } from './accountRepository';
import { deleteSignInCode } from '../auth/signInCodeRepository';
import { type HttpServer, NO_CONTENT_RESPONSE } from '../http/server';
import { deleteAccountMedia, type MediaStoreDependencies } from '../media/service';

export function registerAccountRoutes(
  server: HttpServer,
  dependencies: MediaStoreDependencies,
): void {
  const { database } = dependencies;

  server.get(
    '/account',
    { schema: { summary: 'Get the signed-in account', response: { 200: accountSchema } } },
    (request) => request.account,
  );

  server.patch(
    '/account',
    {
      schema: {
        summary: 'Change the answer style or the time zone',
        body: accountUpdateSchema,
        response: { 200: accountSchema },
      },
    },
    async ({ account, body }) => {
      await updateAccount(database, account.id, body);
      return { ...account, ...body };
    },
  );

  server.delete(
    '/account',
    {
      schema: {
        summary: 'Delete the account with its sessions and media',
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ account }, reply) => {
      await deleteAccountMedia(dependencies, account.id);
      await deleteSignInCode(database, account.authSubject);
      await deleteAccount(database, account.id);
      return reply.status(204).send();
    },
  );
}
