import { readdir } from 'node:fs/promises';

import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { accounts } from './schema';
import { usageCounters } from '../ai/schema';
import { PNG_BASE64 } from '../ai/testing/mediaFixtures';
import { subscriptions } from '../billing/schema';
import { createTestApp, type TestApp } from '../testing/testApp';

type Headers = Record<string, string>;

const PNG_BYTES = Buffer.from(PNG_BASE64, 'base64');

let app: TestApp;

beforeAll(async () => {
  app = await createTestApp();
});
afterAll(() => app.close());

function getAccount(headers: Headers) {
  return app.server.inject({ url: '/account', headers });
}

describe('GET /account', () => {
  it('answers 401 without a token', async () => {
    expect((await getAccount({})).statusCode).toBe(401);
  });

  it('returns the free tier after the subscription has expired', async () => {
    const { headers } = await app.signIn();
    await app.database.update(accounts).set({ paidUntil: new Date('2027-01-10T00:00:00Z') });
    expect((await getAccount(headers)).json()).toMatchObject({ tier: 'free', paidUntil: null });
  });
});

describe('PATCH /account', () => {
  function patchAccount(headers: Headers, payload: object) {
    return app.server.inject({ method: 'PATCH', url: '/account', headers, payload });
  }

  it('stores the answer style and the time zone', async () => {
    const { headers } = await app.signIn();
    await patchAccount(headers, { aiStyle: 'fast', timeZone: 'Asia/Tokyo' });
    expect((await getAccount(headers)).json()).toMatchObject({
      aiStyle: 'fast',
      timeZone: 'Asia/Tokyo',
    });
  });

  it('returns the changed account', async () => {
    const { headers, account } = await app.signIn();
    const response = await patchAccount(headers, { aiStyle: 'detailed' });
    expect(response.json()).toEqual({ ...account, aiStyle: 'detailed' });
  });

  it('changes no other account', async () => {
    const [first, second] = [await app.signIn(), await app.signIn()];
    await patchAccount(first.headers, { aiStyle: 'fast' });
    expect((await getAccount(second.headers)).json().aiStyle).toBe('balanced');
  });

  it('accepts an empty update', async () => {
    const { headers } = await app.signIn();
    expect((await patchAccount(headers, {})).statusCode).toBe(200);
  });

  it.each([{ tier: 'paid' }, { paidUntil: '2099-01-01T00:00:00Z' }, { timeZone: 'Mars/Olympus' }])(
    'refuses %j',
    async (payload) => {
      const { headers } = await app.signIn();
      expect((await patchAccount(headers, payload)).statusCode).toBe(400);
    },
  );
});

describe('DELETE /account', () => {
  function deleteAccount(headers: Headers) {
    return app.server.inject({ method: 'DELETE', url: '/account', headers });
  }

  function uploadImage(headers: Headers) {
    const payload = new FormData();
    payload.append('file', new Blob([PNG_BYTES], { type: 'image/png' }), 'page.png');
    return app.server.inject({ method: 'POST', url: '/media', headers, payload });
  }

  async function countMediaFiles(): Promise<number> {
    const entries = await readdir(app.mediaDirectory, { recursive: true, withFileTypes: true });
    return entries.filter((entry) => entry.isFile()).length;
  }

  async function findTablesContaining(text: string): Promise<string[]> {
    const { rows } = await app.database.execute<{ name: string }>(sql`
      SELECT tablename AS name FROM pg_tables
      WHERE schemaname = 'public'
        AND strpos(table_to_xml(quote_ident(tablename)::regclass, true, false, '')::text, ${text}) > 0
    `);
    return rows.map(({ name }) => name).sort();
  }

  it("ends the account's sessions on every device", async () => {
    const { headers, account } = await app.signIn();
    const other = await app.signIn(account.authSubject);
    expect((await deleteAccount(headers)).statusCode).toBe(204);
    expect((await getAccount(other.headers)).statusCode).toBe(401);
  });

  it('leaves no row with its address', async () => {
    const { headers, account } = await app.signIn();
    await app.requestCode(account.authSubject);
    expect(await findTablesContaining(account.authSubject)).toEqual(['accounts', 'sign_in_codes']);
    await deleteAccount(headers);
    expect(await findTablesContaining(account.authSubject)).toEqual([]);
  });

  it('leaves no row with its id', async () => {
    const { headers, account } = await app.signIn();
    const accountId = account.id;
    const expiresAt = new Date('2027-02-01T00:00:00Z');
    await uploadImage(headers);
    await app.database.insert(subscriptions).values({ id: 'subscription', accountId, expiresAt });
    await app.database
      .insert(usageCounters)
      .values({ accountId, day: '2027-01-31', aiRequests: 1, resetAt: expiresAt, timeZone: 'UTC' });
    await deleteAccount(headers);
    expect(await findTablesContaining(accountId)).toEqual([]);
  });

  it("deletes its media files and no other account's", async () => {
    const [first, second] = [await app.signIn(), await app.signIn()];
    await uploadImage(first.headers);
    await uploadImage(second.headers);
    await deleteAccount(first.headers);
    expect(await countMediaFiles()).toBe(1);
  });

  it('gives the address a new account on its next sign-in', async () => {
    const { headers, account } = await app.signIn();
    await deleteAccount(headers);
    expect((await app.signIn(account.authSubject)).account.id).not.toBe(account.id);
  });
});
