import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { createTestApp, createUniqueEmail, type TestApp } from '../testing/testApp';

let app: TestApp;

beforeAll(async () => {
  app = await createTestApp();
  app.server.get('/failing-query', { config: { isPublic: true } }, async () => {
    await app.database.execute(sql`SELECT ${'first\n    at private-value'}::uuid`);
  });
});
beforeEach(() => {
  app.logLines.length = 0;
});
afterAll(() => app.close());

function getLogText(): string {
  return app.logLines.join('');
}

describe('the log', () => {
  it('names the method and the route', async () => {
    await app.server.inject({ url: '/health' });
    expect(getLogText()).toContain('"req":{"method":"GET","route":"/health"}');
  });

  it('holds no address, code or token of a sign-in', async () => {
    const email = createUniqueEmail();
    const code = await app.requestCode(email);
    const { token } = (await app.verifyCode(email, code)).json();
    await app.server.inject({ url: '/account', headers: { authorization: `Bearer ${token}` } });
    expect(getLogText()).not.toMatch(new RegExp(`${email}|\\b${code}\\b|${token}`));
  });

  it.each(['/health?word=private-value', '/private-value', '/%zz?word=private-value'])(
    'holds no part of the URL %s',
    async (url) => {
      await app.server.inject({ url });
      expect(getLogText()).not.toContain('private-value');
    },
  );

  it("holds a failed query's SQLSTATE and not its parameters", async () => {
    await app.server.inject({ url: '/failing-query' });
    expect(getLogText()).toContain('SQLSTATE 22P02');
    expect(getLogText()).not.toContain('private-value');
  });

  it("holds an SMTP server's refusal without the address that it quotes", async () => {
    await app.startSignIn('bounce@example.com');
    expect(getLogText()).toContain('The mailbox of <[email]> is full');
    expect(getLogText()).not.toContain('bounce@example.com');
  });
});

it('answers an unexpected error with 500 and no details', async () => {
  const response = await app.server.inject({ url: '/failing-query' });
  expect(response.json()).toEqual({ code: 'internal', message: 'Internal server error' });
});
