import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';

import { createTestApp, createUniqueEmail, type TestApp } from '../testing/testApp';

let app: TestApp;

beforeAll(async () => {
  app = await createTestApp();
});
afterEach(() => app.smtpProxy.resume());
afterAll(() => app.close());

it('answers 503 serviceUnavailable while SMTP is down', async () => {
  await app.smtpProxy.stop();
  const response = await app.startSignIn(createUniqueEmail());
  expect([response.statusCode, response.json().code]).toEqual([503, 'serviceUnavailable']);
});

it('answers 503 when the connection is lost during the email', async () => {
  app.smtpProxy.dropConnectionsOn('DATA');
  expect((await app.startSignIn(createUniqueEmail())).statusCode).toBe(503);
});

it('keeps the earlier code valid when a newer one cannot be sent', async () => {
  const email = createUniqueEmail();
  const code = await app.requestCode(email);
  await app.smtpProxy.stop();
  await app.startSignIn(email);
  expect((await app.verifyCode(email, code)).statusCode).toBe(200);
});

it("sends again after an outage, whose failures do not count against the address's limit", async () => {
  const email = createUniqueEmail();
  await app.smtpProxy.stop();
  await Promise.all(Array.from({ length: 5 }, () => app.startSignIn(email)));
  await app.smtpProxy.resume();
  expect((await app.startSignIn(email)).statusCode).toBe(204);
});
