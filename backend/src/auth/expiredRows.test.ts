import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { rateLimitWindows, sessions, signInCodes } from './schema';
import { createTestApp, createUniqueEmail, type TestApp } from '../testing/testApp';

let app: TestApp;

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  app = await createTestApp();
});
afterEach(async () => {
  await app.close();
  vi.useRealTimers();
});

function countRows(): Promise<number[]> {
  return Promise.all(
    [signInCodes, sessions, rateLimitWindows].map((table) => app.database.$count(table)),
  );
}

it.each([
  ['keeps a session that has not expired', '2027-01-13T09:00:00Z', [0, 1, 0]],
  ['deletes expired codes, sessions and rate limit windows', '2028-02-01T09:00:00Z', [0, 0, 0]],
])('%s', async (_title, time, expectedRowCounts) => {
  await app.signIn();
  await app.requestCode(createUniqueEmail());
  app.setNow(time);

  vi.advanceTimersByTime(10 * 60_000);

  await expect.poll(countRows, { timeout: 10_000 }).toEqual(expectedRowCounts);
});
