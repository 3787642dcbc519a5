import type { Session } from '@phrasefinch/contract/auth';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import type { DevServers } from './startDevServers';
import { startThrowawayServers } from './startThrowawayServers';
import { fetchDevState, fetchLatestEmail, updateDevState } from '../controls/controlClient';

let servers: DevServers;

beforeAll(async () => {
  servers = await startThrowawayServers();
});
beforeEach(() => servers.reset());
afterAll(() => servers.close());

function callApi(method: string, path: string, body?: object, token = ''): Promise<Response> {
  return fetch(`${servers.apiUrl}${path}`, {
    method,
    headers: {
      authorization: `Bearer ${token}`,
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
}

async function requestCode(email: string): Promise<string | null> {
  await callApi('POST', '/auth/start', { email });
  return (await fetchLatestEmail(servers.controlUrl, email)).code;
}

async function signIn(email: string): Promise<Session> {
  const response = await callApi('POST', '/auth/verify', { email, code: await requestCode(email) });
  return (await response.json()) as Session;
}

describe('the demo login', () => {
  const demoAccount = { id: '00000000-0000-4000-8000-000000000001', tier: 'paid' };

  it('opens the paid account with the fixed id', async () => {
    expect((await signIn('demo@example.com')).account).toMatchObject(demoAccount);
  });

  it('works again after its account was deleted', async () => {
    await callApi('DELETE', '/account', undefined, (await signIn('demo@example.com')).token);
    expect((await signIn('demo@example.com')).account).toMatchObject(demoAccount);
  });

  it('is not rate-limited', async () => {
    for (let count = 0; count < 5; count += 1) await requestCode('demo@example.com');
    expect((await callApi('POST', '/auth/start', { email: 'demo@example.com' })).status).toBe(204);
  });
});

it('gives any other address a free account', async () => {
  expect((await signIn('learner@example.com')).account.tier).toBe('free');
});

describe('GET /mail/latest', () => {
  it('returns the latest email of all without `to`', async () => {
    await requestCode('first@example.com');
    const code = await requestCode('second@example.com');
    expect(await fetchLatestEmail(servers.controlUrl)).toMatchObject({ code });
  });

  it('answers 404 for an address without email', async () => {
    await requestCode('first@example.com');
    await expect(fetchLatestEmail(servers.controlUrl, 'second@example.com')).rejects.toThrow('404');
  });
});

describe('PATCH /state', () => {
  it('changes only the given fields', async () => {
    await updateDevState(servers.controlUrl, { billingOutcome: 'cancel' });
    expect(await fetchDevState(servers.controlUrl)).toEqual({
      clockOffsetMs: 0,
      billingOutcome: 'cancel',
      aiOutcome: 'normal',
    });
  });

  it("moves the backend's clock", async () => {
    const email = 'learner@example.com';
    const code = await requestCode(email);
    await updateDevState(servers.controlUrl, { clockOffsetMs: 11 * 60_000 });
    expect((await callApi('POST', '/auth/verify', { email, code })).status).toBe(401);
  });

  it('steers the stub model server', async () => {
    const { token } = await signIn('learner@example.com');
    await updateDevState(servers.controlUrl, { aiOutcome: 'busy' });
    const context = { baseLang: 'en', targetLang: 'es' };
    const request = { mode: 'conversation', style: 'fast', context, messages: [] };
    const response = await callApi('POST', '/ai/stream', request, token);
    expect(await response.json()).toMatchObject({ code: 'modelBusy' });
  });
});

it.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['https://example.com', null],
])('answers a preflight from %s with the allowed origin %s', async (origin, expectedOrigin) => {
  const response = await fetch(`${servers.apiUrl}/account`, {
    method: 'OPTIONS',
    headers: { origin, 'access-control-request-method': 'PATCH' },
  });
  expect(response.headers.get('access-control-allow-origin')).toBe(expectedOrigin);
});
