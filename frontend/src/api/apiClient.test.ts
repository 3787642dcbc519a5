import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { z } from 'zod';

import { createApiClient } from './apiClient';

const REQUEST = { method: 'GET', path: '/echo' } as const;

let server: Server;

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function createClient(listener: RequestListener, onUnauthorized?: () => void) {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return createApiClient({
    apiUrl: `http://127.0.0.1:${port}`,
    fetch,
    token: 'secret',
    onUnauthorized,
  });
}

it('sends the token as a Bearer header', async () => {
  const client = await createClient((request, response) =>
    response.end(JSON.stringify(request.headers.authorization)),
  );
  expect(await client.requestJson(REQUEST, z.string())).toBe('Bearer secret');
});

it('encodes query values', async () => {
  const client = await createClient((request, response) =>
    response.end(JSON.stringify(request.url)),
  );
  expect(await client.requestJson({ ...REQUEST, query: { headword: 'a&b=é#' } }, z.string())).toBe(
    '/echo?headword=a%26b%3D%C3%A9%23',
  );
});

it('reports an expired session on a 401', async () => {
  const onUnauthorized = jest.fn();
  const client = await createClient(
    (_, response) => response.writeHead(401).end('{"code":"unauthorized","message":""}'),
    onUnauthorized,
  );
  await Promise.allSettled([client.requestWithoutResult(REQUEST)]);
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it('maps the error page of a proxy to serviceUnavailable', async () => {
  const client = await createClient((_, response) =>
    response.writeHead(502).end('<h1>Bad Gateway</h1>'),
  );
  await expect(client.requestWithoutResult(REQUEST)).rejects.toMatchObject({
    code: 'serviceUnavailable',
  });
});

it('fails as offline when the server does not answer within timeoutMs', async () => {
  const client = await createClient(() => undefined);
  await expect(client.requestWithoutResult({ ...REQUEST, timeoutMs: 20 })).rejects.toMatchObject({
    code: 'offline',
  });
});

it('fails as offline when a JSON body is truncated', async () => {
  const client = await createClient((_, response) => response.end('{"headword":"ap'));
  await expect(client.requestJson(REQUEST, z.unknown())).rejects.toMatchObject({ code: 'offline' });
});
