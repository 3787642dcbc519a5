import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { rateLimitWindows, sessions, signInCodes } from './schema';
import {
  createTestApp,
  createUniqueEmail,
  TEST_START_TIME,
  type TestApp,
} from '../testing/testApp';

let app: TestApp;
let email: string;

beforeAll(async () => {
  app = await createTestApp();
});
beforeEach(() => {
  app.setNow(TEST_START_TIME);
  email = createUniqueEmail();
});
afterAll(() => app.close());

function guessWrongly(code: string, attemptCount: number) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => app.verifyCode(email, wrongCode)));
}

async function getVerificationStatus(code: string): Promise<number> {
  return (await app.verifyCode(email, code)).statusCode;
}

async function getAccountStatus(headers: Record<string, string>): Promise<number> {
  return (await app.server.inject({ url: '/account', headers })).statusCode;
}

describe('POST /auth/start', () => {
  it('answers the same for known and unknown addresses', async () => {
    await app.signIn(email);
    const responses = [await app.startSignIn(email), await app.startSignIn(createUniqueEmail())];
    expect(responses.map(({ statusCode, body }) => [statusCode, body])).toEqual([
      [204, ''],
      [204, ''],
    ]);
  });

  it.each([
    ['en', 'Your Phrasefinch sign-in code: '],
    ['zh-Hant', '你的 Phrasefinch 登入驗證碼：'],
    ['zh-Hans', '你的 Phrasefinch 登录验证码：'],
    ['ja', 'Phrasefinch のログインコード：'],
    ['ko', 'Phrasefinch 로그인 코드: '],
    ['es', 'Tu código de acceso a Phrasefinch: '],
    ['fr', 'Votre code de connexion Phrasefinch\u00a0: '],
    ['de', 'Dein Anmeldecode für Phrasefinch: '],
  ])('writes the email in %s', async (language, subjectPrefix) => {
    await app.startSignIn(email, { payload: { email, language } });
    const received = app.mailServer.findLatestEmail(email);
    expect(received?.subject).toBe(`${subjectPrefix}${received?.code}`);
  });

  it.each(['', 'learner', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'refuses the address %j',
    async (address) => {
      expect((await app.startSignIn(address)).statusCode).toBe(400);
    },
  );
});

describe('POST /auth/verify', () => {
  it('creates a free account in the given time zone', async () => {
    const { account } = await app.signIn(email, 'Asia/Taipei');
    expect(account).toMatchObject({ authSubject: email, tier: 'free', timeZone: 'Asia/Taipei' });
  });

  it('returns an existing account unchanged', async () => {
    const { account } = await app.signIn(email, 'Asia/Taipei');
    expect((await app.signIn(email, 'Europe/Paris')).account).toEqual(account);
  });

  it('ignores the case of the address and spaces around it', async () => {
    const response = await app.verifyCode(` ${email.toUpperCase()} `, await app.requestCode(email));
    expect(response.json().account.authSubject).toBe(email);
  });

  it('answers 401 invalidCode to a wrong code', async () => {
    const [response] = await guessWrongly(await app.requestCode(email), 1);
    expect([response?.statusCode, response?.json().code]).toEqual([401, 'invalidCode']);
  });

  it("refuses another address's code", async () => {
    expect(await getVerificationStatus(await app.requestCode(createUniqueEmail()))).toBe(401);
  });

  it.each([
    ['2027-01-11T09:09:59Z', 200],
    ['2027-01-11T09:10:00Z', 401],
  ])('answers a code from 09:00 at %s with %i', async (time, expectedStatus) => {
    const code = await app.requestCode(email);
    app.setNow(time);
    expect(await getVerificationStatus(code)).toBe(expectedStatus);
  });

  it('accepts a code once among simultaneous requests', async () => {
    const code = await app.requestCode(email);
    const statuses = await Promise.all([code, code, code].map(getVerificationStatus));
    expect(statuses.sort()).toEqual([200, 401, 401]);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('answers the right code after %i wrong ones with %i', async (count, expectedStatus) => {
    const code = await app.requestCode(email);
    await guessWrongly(code, count);
    expect(await getVerificationStatus(code)).toBe(expectedStatus);
  });

  it('compares no more than 5 of many simultaneous guesses', async () => {
    await guessWrongly(await app.requestCode(email), 20);
    const rows = await app.database.select().from(signInCodes);
    expect(rows.find((row) => row.email === email)?.attemptCount).toBe(5);
  });

  it('refuses a code that a newer one replaced', async () => {
    const olderCode = await app.requestCode(email);
    await app.requestCode(email);
    expect(await getVerificationStatus(olderCode)).toBe(401);
  });

  it('accepts a new code after the previous one was invalidated', async () => {
    await guessWrongly(await app.requestCode(email), 5);
    expect(await getVerificationStatus(await app.requestCode(email))).toBe(200);
  });
});

describe('stored rows', () => {
  it('hold no code', async () => {
    const code = await app.requestCode(email);
    const rows = await app.database.select().from(signInCodes);
    expect(rows.flatMap(Object.values)).not.toContain(code);
  });

  it('hold no token', async () => {
    const { token } = await app.signIn();
    expect(JSON.stringify(await app.database.select().from(sessions))).not.toContain(token);
  });

  it('hold no address in a rate limit key', async () => {
    await app.requestCode(email);
    expect(JSON.stringify(await app.database.select().from(rateLimitWindows))).not.toContain(email);
  });
});

describe('a session', () => {
  it('expires after 365 days without use', async () => {
    const { headers } = await app.signIn();
    app.setNow('2028-01-11T09:00:00Z');
    expect(await getAccountStatus(headers)).toBe(401);
  });

  it('is extended by use', async () => {
    const { headers } = await app.signIn();
    app.setNow('2027-12-01T09:00:00Z');
    await getAccountStatus(headers);
    app.setNow('2028-11-01T09:00:00Z');
    expect(await getAccountStatus(headers)).toBe(200);
  });

  it("ends on sign-out, while the account's other session goes on", async () => {
    const { headers } = await app.signIn(email);
    const other = await app.signIn(email);
    const { statusCode } = await app.server.inject({
      method: 'POST',
      url: '/auth/signout',
      headers,
    });
    expect([
      statusCode,
      await getAccountStatus(headers),
      await getAccountStatus(other.headers),
    ]).toEqual([204, 401, 200]);
  });
});
