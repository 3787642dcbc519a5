import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

import { createTestApp, createUniqueEmail, type TestApp } from '../testing/testApp';

let app: TestApp;
let headers: Record<string, string>;

beforeAll(async () => {
  app = await createTestApp();
  ({ headers } = await app.signIn());
});
afterEach(() => app.databaseProxy.resume());
afterAll(() => app.close());

describe('while PostgreSQL is down', () => {
  it.each(['/health', '/account'])('GET %s answers 503 serviceUnavailable', async (url) => {
    await app.databaseProxy.stop();
    const response = await app.server.inject({ url, headers });
    expect([response.statusCode, response.json().code]).toEqual([503, 'serviceUnavailable']);
  });

  it('a transaction answers 503', async () => {
    await app.databaseProxy.stop();
    expect((await app.startSignIn(createUniqueEmail())).statusCode).toBe(503);
  });
});

it('answers 503 when PostgreSQL stops responding on open and new connections', async () => {
  await app.server.inject({ url: '/health' });
  app.databaseProxy.stall();
  const responses = await Promise.all(
    Array.from({ length: 3 }, () => app.server.inject({ url: '/health' })),
  );
  expect(responses.map(({ statusCode }) => statusCode)).toEqual([503, 503, 503]);
});

it('serves the same session after PostgreSQL is back', async () => {
  await app.databaseProxy.stop();
  await app.server.inject({ url: '/account', headers });
  await app.databaseProxy.resume();
  expect((await app.server.inject({ url: '/account', headers })).statusCode).toBe(200);
});

describe.each(['begin', 'rate_limit_windows', 'commit'])('a connection lost at "%s"', (pattern) => {
  it('answers 503', async () => {
    app.databaseProxy.dropConnectionsOn(pattern);
    expect((await app.startSignIn(createUniqueEmail())).statusCode).toBe(503);
  });

  it('is released from the pool', async () => {
    app.databaseProxy.dropConnectionsOn(pattern);
    await app.startSignIn(createUniqueEmail());
    const { totalCount, idleCount } = app.database.$client;
    expect(totalCount - idleCount).toBe(0);
  });
});
