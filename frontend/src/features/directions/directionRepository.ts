import type { LanguagePair } from '@phrasefinch/contract/languages';
import { eq } from 'drizzle-orm';

import type { Queryable } from '@/database/accountDatabase';
import { createId } from '@/database/createId';
import { countDueItems, countItems } from '@/database/itemCounts';
import { type Direction, directions } from '@/database/schema/directions';
import { materials } from '@/database/schema/materials';
import type { AccountScope } from '@/database/scope';

export interface DirectionSummary extends Direction {
  materialCount: number;
  itemCount: number;
  dueCount: number;
}

export function isDirectionEmpty(summary: DirectionSummary): boolean {
  return summary.materialCount === 0 && summary.itemCount === 0;
}

async function setActiveDirection(transaction: Queryable, directionId: string): Promise<void> {
  await transaction.update(directions).set({ active: false });
  await transaction.update(directions).set({ active: true }).where(eq(directions.id, directionId));
}

export function createDirectionRepository({ accountId, database, getNow }: AccountScope) {
  async function summarizeDirection(direction: Direction): Promise<DirectionSummary> {
    return {
      ...direction,
      materialCount: await database.$count(materials, eq(materials.directionId, direction.id)),
      itemCount: (await countItems(database, direction.id)).total,
      dueCount: (await countDueItems(database, direction.id, getNow())).total,
    };
  }

  async function listDirections(): Promise<DirectionSummary[]> {
    const rows = await database
      .select()
      .from(directions)
      .orderBy(directions.createdAt, directions.id);
    return Promise.all(rows.map(summarizeDirection));
  }

  async function findActiveDirection(): Promise<Direction | null> {
    const [direction] = await database.select().from(directions).where(eq(directions.active, true));
    return direction ?? null;
  }

  /** Creates a direction, makes it the active one, and returns its id. */
  function createDirection(pair: LanguagePair): Promise<string> {
    return database.runTransaction(async (transaction) => {
      const id = createId();
      await transaction
        .insert(directions)
        .values({ id, accountId, ...pair, createdAt: getNow(), active: false });
      await setActiveDirection(transaction, id);
      return id;
    });
  }

  async function updateDirection(directionId: string, pair: LanguagePair): Promise<void> {
    const summary = (await listDirections()).find(({ id }) => id === directionId);
    if (summary && summary.targetLang !== pair.targetLang && !isDirectionEmpty(summary)) {
      throw new Error(
        `targetLang of direction ${directionId} cannot change, because it is not empty`,
      );
    }
    await database.update(directions).set(pair).where(eq(directions.id, directionId));
  }

  function activateDirection(directionId: string): Promise<void> {
    return database.runTransaction((transaction) => setActiveDirection(transaction, directionId));
  }

  /** Deletes a direction with all of its rows. If it was active, the oldest remaining one takes over. */
  function deleteDirection(directionId: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
      const [deleted] = await transaction
        .delete(directions)
        .where(eq(directions.id, directionId))
        .returning();
      if (!deleted?.active) return;
      const [oldest] = await transaction
        .select()
        .from(directions)
        .orderBy(directions.createdAt, directions.id)
        .limit(1);
      if (oldest) await setActiveDirection(transaction, oldest.id);
    });
  }

  return {
    listDirections,
    findActiveDirection,
    createDirection,
    updateDirection,
    activateDirection,
    deleteDirection,
  };
}
