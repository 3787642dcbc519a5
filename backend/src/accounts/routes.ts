import { accountSchema } from '@phrasefinch/contract/account';

import type { HttpServer } from '../http/server';

export function registerAccountRoutes(server: HttpServer): void {
  server.get(
    '/account',
    { schema: { summary: 'Get the signed-in account', response: { 200: accountSchema } } },
    (request) => request.account,
  );
}
