import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { registerAccountRoutes } from './routes';
import { createTestServer, type TestServer } from '../testing/testServer';

let api: TestServer;

beforeAll(async () => {
  api = await createTestServer(registerAccountRoutes);
});
afterAll(() => api.close());

describe('GET /account', () => {
  it('answers 401 without a token', async () => {
    const response = await api.server.inject({ url: '/account' });
    expect(response.statusCode).toBe(401);
  });

  it('returns the free tier after the subscription has expired', async () => {
    const { headers } = await api.createAccount({ paidUntil: new Date('2027-01-10T00:00:00Z') });
    const response = await api.server.inject({ url: '/account', headers });
    expect(response.json()).toMatchObject({ tier: 'free', paidUntil: null });
  });
});
