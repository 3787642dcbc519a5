import dayjs from 'dayjs';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import type { AccountDatabase, Queryable } from '@/database/accountDatabase';
import { readPreference, writePreference } from '@/database/preferences';
import { materials } from '@/database/schema/materials';
import type { AccountScope, DirectionScope } from '@/database/scope';
import { createDirectionRepository } from '@/features/directions/directionRepository';
import { createGoalRepository } from '@/features/exams/goalRepository';
import { createReviewRepository } from '@/features/review/reviewRepository';
import type { FileStore } from '@/services/fileStore';
import type { Services } from '@/services/services';

import { DEMO_DIRECTIONS, type DemoDirection } from './content';
import { seedConversation } from './seedConversation';
import { seedExam } from './seedExam';
import { seedMaterial } from './seedMaterial';
import { uploadDemoMedia } from './uploadDemoMedia';

const SEEDED_PREFERENCE = { key: 'isDemoSeeded', schema: z.boolean(), defaultValue: false };
/** The demo learner reveals every fifth card. */
const REVEAL_PERIOD = 5;
const DAYS_UNTIL_EXAM = 61;
const CONTINUE_POSITION = { lastSegmentIndex: 2, lastPositionMs: 9_000 };

/** Lets repositories run inside an open transaction, so that seeding is all or nothing. */
function wrapTransaction(transaction: Queryable): AccountDatabase {
  const runTransaction: AccountDatabase['runTransaction'] = (task) => task(transaction);
  return Object.assign(Object.create(transaction), { runTransaction });
}

async function reviewDueItems(scope: DirectionScope, dayIndex: number): Promise<void> {
  const review = createReviewRepository(scope);
  for (const [cardIndex, { itemId }] of (await review.readQueue('due')).entries()) {
    const isRevealed = (cardIndex + dayIndex) % REVEAL_PERIOD === 0;
    if (isRevealed) await review.revealCard(itemId);
    await review.finishCard(itemId, !isRevealed);
  }
}

/** Replays the direction's past day by day, through the same functions that the screens call. */
async function seedDirection(
  accountScope: AccountScope,
  fileStore: FileStore,
  { materials: demoMaterials, exams = [], ...pair }: DemoDirection,
): Promise<DirectionScope> {
  const directions = createDirectionRepository(accountScope);
  await directions.createDirection(pair);
  const direction = await directions.findActiveDirection();
  if (!direction) throw new Error('createDirection left no active direction');

  const oldestAgeDays = Math.max(...demoMaterials.map(({ ageDays }) => ageDays));
  for (let ageDays = oldestAgeDays; ageDays > 0; ageDays--) {
    const time = dayjs(accountScope.getNow()).subtract(ageDays, 'day').valueOf();
    const dayScope = { ...accountScope, direction, getNow: () => time };
    await reviewDueItems(dayScope, ageDays);
    for (const material of demoMaterials.filter((candidate) => candidate.ageDays === ageDays)) {
      await seedMaterial(dayScope, fileStore, material);
    }
    const exam = exams.find((candidate) => candidate.ageDays === ageDays);
    if (exam) await seedExam(dayScope, exam.mistakeCount);
  }
  return { ...accountScope, direction };
}

async function markVideoAsOpened({ database, direction, getNow }: DirectionScope): Promise<void> {
  await database
    .update(materials)
    .set({ ...CONTINUE_POSITION, lastOpenedAt: getNow() })
    .where(and(eq(materials.directionId, direction.id), eq(materials.type, 'video')));
}

/** Fills the demo account the first time that it opens on a phone. */
export async function seedDemoAccount(scope: AccountScope, services: Services): Promise<void> {
  if (await readPreference(scope.database, SEEDED_PREFERENCE)) return;
  const now = scope.getNow();
  await scope.database.runTransaction(async (transaction) => {
    const accountScope = { ...scope, database: wrapTransaction(transaction), getNow: () => now };
    for (const demoDirection of DEMO_DIRECTIONS) {
      const directionScope = await seedDirection(accountScope, services.fileStore, demoDirection);
      if (demoDirection.targetLang !== 'en') continue;
      await markVideoAsOpened(directionScope);
      await seedConversation(directionScope);
      await createGoalRepository(directionScope).setExamDate(
        dayjs(now).add(DAYS_UNTIL_EXAM, 'day').valueOf(),
      );
    }
    await writePreference(transaction, SEEDED_PREFERENCE, true);
  });
  await uploadDemoMedia(scope, services);
}
