import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { expect, it } from 'vitest';

import { createHttpServer } from './server';

it.each([
  ['/unknown', 'notFound'],
  ['/%zz', 'invalidRequest'],
])('answers %s in the error format', async (url, expectedCode) => {
  const response = await createHttpServer({ logLevel: 'silent' }).inject({ url });
  expect(response.json()).toEqual({ code: expectedCode, message: expect.any(String) });
});

it('finishes a request in progress and then closes its keep-alive connection', async () => {
  const server = createHttpServer({ logLevel: 'silent' });
  server.get('/slow', () => setTimeout(200, 'finished'));
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const pendingResponse = fetch(`${url}/slow`);
  await once(server.server, 'request');

  await server.close();

  expect(await (await pendingResponse).text()).toBe('finished');
});
