import type { InjectOptions } from 'fastify';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { rateLimitWindows } from './schema';
import {
  createTestApp,
  createUniqueEmail,
  TEST_START_TIME,
  type TestApp,
} from '../testing/testApp';

const PROXY_ADDRESS = '192.0.2.1';

let app: TestApp;

function useTestApp(environment?: Record<string, string>): void {
  beforeAll(async () => {
    app = await createTestApp(environment);
  });
  beforeEach(async () => {
    app.setNow(TEST_START_TIME);
    await app.database.delete(rateLimitWindows);
  });
  afterAll(() => app.close());
}

describe('the limit per address', () => {
  useTestApp();
  const email = createUniqueEmail();

  async function requestCodes(count: number): Promise<number[]> {
    const responses = await Promise.all(
      Array.from({ length: count }, () => app.startSignIn(email)),
    );
    return responses.map(({ statusCode }) => statusCode).sort();
  }

  it('allows 5 of 7 simultaneous requests', async () => {
    expect(await requestCodes(7)).toEqual([204, 204, 204, 204, 204, 429, 429]);
  });

  it('names its reset time', async () => {
    await requestCodes(5);
    expect((await app.startSignIn(email)).json()).toMatchObject({
      code: 'rateLimited',
      resetAt: '2027-01-11T09:15:00.000Z',
    });
  });

  it('does not count refused requests against the day', async () => {
    await requestCodes(25);
    app.setNow('2027-01-11T09:15:00Z');
    expect(await requestCodes(1)).toEqual([204]);
  });

  it('allows 20 codes a day', async () => {
    for (const hour of [10, 11, 12, 13]) {
      app.setNow(`2027-01-11T${hour}:00:00Z`);
      await requestCodes(5);
    }
    app.setNow('2027-01-11T14:00:00Z');
    expect((await app.startSignIn(email)).json().resetAt).toBe('2027-01-12T10:00:00.000Z');
  });
});

describe('the limit per IP address', () => {
  useTestApp({ HOURLY_CODES_PER_IP: '1', TRUST_PROXY: PROXY_ADDRESS });

  async function getSecondStatus(first: InjectOptions, second: InjectOptions): Promise<number> {
    await app.startSignIn(createUniqueEmail(), first);
    return (await app.startSignIn(createUniqueEmail(), second)).statusCode;
  }

  it.each([
    ['203.0.113.7', '203.0.113.7', 429],
    ['203.0.113.7', '203.0.113.8', 204],
    ['203.0.113.7', '::ffff:203.0.113.7', 429],
    ['2001:db8:0:1::1', '2001:db8:0:1::2', 429],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', 204],
  ])('after %s answers %s with %i', async (firstIp, secondIp, expectedStatus) => {
    const status = await getSecondStatus({ remoteAddress: firstIp }, { remoteAddress: secondIp });
    expect(status).toBe(expectedStatus);
  });

  it.each([
    ['reads X-Forwarded-For from the trusted proxy', PROXY_ADDRESS, 204],
    ['ignores X-Forwarded-For from any other peer', '198.51.100.1', 429],
  ])('%s', async (_title, remoteAddress, expectedStatus) => {
    const status = await getSecondStatus(
      { remoteAddress, headers: { 'x-forwarded-for': '203.0.113.7' } },
      { remoteAddress, headers: { 'x-forwarded-for': '203.0.113.8' } },
    );
    expect(status).toBe(expectedStatus);
  });

  it('covers guesses that are spread over many addresses', async () => {
    const responses = await Promise.all(
      Array.from({ length: 6 }, () => app.verifyCode(createUniqueEmail(), '123456')),
    );
    const statuses = responses.map(({ statusCode }) => statusCode).sort();
    expect(statuses).toEqual([401, 401, 401, 401, 401, 429]);
  });
});
