import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import type { ReceiptVerifier } from './receiptVerifier';
import { registerBillingRoutes } from './routes';
import { createFakeReceipt, createFakeReceiptVerifier } from '../../../dev/fakeReceipts';
import { accounts } from '../accounts/schema';
import { createTestServer, type TestServer } from '../testing/testServer';

let api: TestServer;
let account: Awaited<ReturnType<TestServer['createAccount']>>;
let subscriptionId: string;
let receiptVerifier: ReceiptVerifier | undefined;

beforeAll(async () => {
  api = await createTestServer((server, dependencies) => {
    server.get('/tier', (request) => request.account.tier);
    registerBillingRoutes(server, {
      ...dependencies,
      get receiptVerifier() {
        return receiptVerifier;
      },
    });
  });
});
beforeEach(async () => {
  api.setNow('2027-01-11T09:00:00Z');
  account = await api.createAccount();
  subscriptionId = randomUUID();
  receiptVerifier = createFakeReceiptVerifier();
});
afterAll(() => api.close());

function postBody(body: object, { headers } = account) {
  return api.server.inject({ method: 'POST', url: '/billing/receipt', headers, body });
}

function postReceipt(expiryDate: string, owner = account) {
  const receipt = createFakeReceipt({ subscriptionId, expiresAt: new Date(expiryDate) });
  return postBody({ receipt }, owner);
}

async function getTier({ headers } = account): Promise<string> {
  return (await api.server.inject({ url: '/tier', headers })).body;
}

describe('POST /billing/receipt', () => {
  it('returns the paid account for a verified receipt', async () => {
    expect((await postReceipt('2027-02-11')).json()).toMatchObject({
      id: account.id,
      tier: 'paid',
      paidUntil: '2027-02-11T00:00:00.000Z',
    });
  });

  it('returns to the free tier when the receipt expires', async () => {
    await postReceipt('2027-02-11');
    api.setNow('2027-02-11T00:00:00Z');
    expect(await getTier()).toBe('free');
  });

  it.each([
    ['the same receipt again', '2027-02-11', '2027-02-11T00:00:00.000Z'],
    ['a renewal', '2027-03-11', '2027-03-11T00:00:00.000Z'],
    ['an older receipt', '2027-01-20', '2027-02-11T00:00:00.000Z'],
  ])('keeps the latest expiry after %s', async (_name, expiryDate, expectedPaidUntil) => {
    await postReceipt('2027-02-11');
    expect((await postReceipt(expiryDate)).json().paidUntil).toBe(expectedPaidUntil);
  });

  it.each([
    ['a made-up receipt', { receipt: 'paid' }, 'invalidReceipt'],
    [
      'a made-up receipt with a tier',
      { receipt: '{"tier":"paid"}', tier: 'paid' },
      'invalidReceipt',
    ],
    ['a tier alone', { tier: 'paid' }, 'invalidRequest'],
  ])('grants nothing for %s', async (_name, body, expectedCode) => {
    expect((await postBody(body)).json().code).toBe(expectedCode);
    expect(await getTier()).toBe('free');
  });

  it('refuses an expired receipt', async () => {
    expect((await postReceipt('2027-01-10')).json().code).toBe('invalidReceipt');
  });

  it("refuses another account's receipt", async () => {
    await postReceipt('2027-02-11', await api.createAccount());
    expect((await postReceipt('2027-03-11')).json().code).toBe('receiptInUse');
    expect(await getTier()).toBe('free');
  });

  it('gives a receipt that several accounts post at once to one of them', async () => {
    const owners = await Promise.all([1, 2, 3, 4].map(() => api.createAccount()));
    const responses = await Promise.all(owners.map((owner) => postReceipt('2027-02-11', owner)));
    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409, 409, 409]);
  });

  it('answers 401 when the account is deleted during the request', async () => {
    receiptVerifier = {
      verifyReceipt: async () => {
        await api.database.delete(accounts).where(eq(accounts.id, account.id));
        return { subscriptionId, expiresAt: new Date('2027-02-01T00:00:00Z') };
      },
    };
    expect((await postBody({ receipt: 'receipt' })).statusCode).toBe(401);
  });

  it('answers 503 when the store is unreachable', async () => {
    receiptVerifier = { verifyReceipt: () => Promise.reject(new Error('Timeout')) };
    expect((await postReceipt('2027-02-11')).statusCode).toBe(503);
  });

  it('answers notConfigured without a verifier', async () => {
    receiptVerifier = undefined;
    expect((await postReceipt('2027-02-11')).json().code).toBe('notConfigured');
  });
});
