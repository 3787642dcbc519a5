import type { LanguagePair } from '@phrasefinch/contract/languages';

import { prepareAccountDatabase } from '@/database/accountDatabase';
import type { AccountScope, DirectionScope } from '@/database/scope';
import { createDirectionRepository } from '@/features/directions/directionRepository';

import { openSqlJsConnection } from './sqlJsConnection';

export const TEST_ACCOUNT_ID = '11111111-1111-4111-8111-111111111111';
export const TEST_START_TIME = Date.parse('2027-01-11T09:00:00Z');

interface TestClock {
  setNow: (time: number) => void;
}

export type TestScope = DirectionScope & TestClock;

/** Returns an account with an empty database, at TEST_START_TIME. */
export async function createTestAccountScope(): Promise<AccountScope & TestClock> {
  let now = TEST_START_TIME;
  return {
    accountId: TEST_ACCOUNT_ID,
    database: await prepareAccountDatabase(await openSqlJsConnection()),
    getNow: () => now,
    setNow: (time) => {
      now = time;
    },
  };
}

/** Adds a direction to the account, makes it the active one, and returns its scope. */
export async function addTestDirection(
  scope: AccountScope & TestClock,
  pair: LanguagePair,
): Promise<TestScope> {
  const repository = createDirectionRepository(scope);
  await repository.createDirection(pair);
  const direction = await repository.findActiveDirection();
  if (!direction) throw new Error('createDirection left no active direction');
  return { ...scope, direction };
}

export async function createTestScope(
  pair: LanguagePair = { baseLang: 'zh-Hant', targetLang: 'en' },
): Promise<TestScope> {
  return addTestDirection(await createTestAccountScope(), pair);
}
