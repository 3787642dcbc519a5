import { and, countDistinct, desc, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';

import type { Queryable } from '@/database/accountDatabase';
import { createId } from '@/database/createId';
import { insertRows } from '@/database/insertRows';
import { contexts } from '@/database/schema/items';
import { type Material, materials, type MaterialType, segments } from '@/database/schema/materials';
import type { DirectionScope } from '@/database/scope';

import { MAX_TITLE_LENGTH, type NewSegment } from './materialRules';

export type MaterialMedia = Pick<Material, 'localUri' | 'sizeBytes'> &
  Partial<Pick<Material, 'mimeType' | 'fileExtension' | 'durationMs' | 'remoteKey'>>;

export interface NewMaterial {
  type: MaterialType;
  title: string;
  segments: NewSegment[];
  media?: MaterialMedia;
}

export interface MaterialSummary extends Material {
  savedCount: number;
}

function validateTitle(title: string): string {
  const trimmedTitle = title.trim();
  if (trimmedTitle.length === 0 || trimmedTitle.length > MAX_TITLE_LENGTH) {
    throw new RangeError(
      `title must have 1 to ${MAX_TITLE_LENGTH} characters, received ${trimmedTitle.length}`,
    );
  }
  return trimmedTitle;
}

function matchMaterial({ direction }: DirectionScope, materialId: string) {
  return and(eq(materials.directionId, direction.id), eq(materials.id, materialId));
}

async function updateMaterial(
  queryable: Queryable,
  scope: DirectionScope,
  materialId: string,
  changes: Partial<Material>,
): Promise<void> {
  const rows = await queryable
    .update(materials)
    .set(changes)
    .where(matchMaterial(scope, materialId))
    .returning({ id: materials.id });
  if (rows.length === 0)
    throw new Error(`Direction ${scope.direction.id} has no material ${materialId}`);
}

async function insertSegments(
  transaction: Queryable,
  materialId: string,
  newSegments: NewSegment[],
): Promise<string[]> {
  const rows = newSegments.map((segment, index) => ({
    id: createId(),
    materialId,
    index,
    text: segment.text,
    translation: segment.translation ?? null,
    startMs: segment.startMs ?? null,
    endMs: segment.endMs ?? null,
  }));
  await insertRows(transaction, segments, rows);
  return rows.map(({ id }) => id);
}

/** Links each of the material's contexts to the first line that has its sentence, if any. */
async function relinkContexts(transaction: Queryable, materialId: string): Promise<void> {
  const matchingSegmentId = transaction
    .select({ id: segments.id })
    .from(segments)
    .where(and(eq(segments.materialId, materialId), eq(segments.text, contexts.sentence)))
    .orderBy(segments.index)
    .limit(1);
  await transaction
    .update(contexts)
    .set({ segmentId: sql`(${matchingSegmentId})` })
    .where(eq(contexts.materialId, materialId));
}

/**
 * Replaces all of a material's lines, and returns their ids in order. Saved contexts keep their
 * material, and their line where its text recurs.
 */
export async function writeSegments(
  transaction: Queryable,
  scope: DirectionScope,
  materialId: string,
  newSegments: NewSegment[],
): Promise<string[]> {
  await updateMaterial(transaction, scope, materialId, {
    segmentCount: newSegments.length,
    lastSegmentIndex: 0,
    subtitleOffsetMs: 0,
  });
  await transaction.delete(segments).where(eq(segments.materialId, materialId));
  const segmentIds = await insertSegments(transaction, materialId, newSegments);
  await relinkContexts(transaction, materialId);
  return segmentIds;
}

export function createMaterialRepository(scope: DirectionScope) {
  const { database, direction, getNow } = scope;
  const isInDirection = eq(materials.directionId, direction.id);

  /** Stores the material with all of its lines or not at all, and returns its id. */
  function createMaterial(material: NewMaterial): Promise<string> {
    return database.runTransaction(async (transaction) => {
      const id = createId();
      await transaction.insert(materials).values({
        ...material.media,
        id,
        directionId: direction.id,
        type: material.type,
        title: validateTitle(material.title),
        segmentCount: material.segments.length,
        createdAt: getNow(),
      });
      await insertSegments(transaction, id, material.segments);
      return id;
    });
  }

  async function findMaterial(materialId: string): Promise<Material | null> {
    const [material] = await database
      .select()
      .from(materials)
      .where(matchMaterial(scope, materialId));
    return material ?? null;
  }

  /** Newest first. A `type` of null lists every type. */
  function listMaterials(type: MaterialType | null, limit: number): Promise<MaterialSummary[]> {
    const savedCount = database
      .select({ count: countDistinct(contexts.itemId) })
      .from(contexts)
      .where(eq(contexts.materialId, materials.id));
    return database
      .select({ ...getTableColumns(materials), savedCount: sql<number>`(${savedCount})` })
      .from(materials)
      .where(and(isInDirection, type ? eq(materials.type, type) : undefined))
      .orderBy(desc(materials.createdAt), desc(materials.id))
      .limit(limit);
  }

  async function findLastOpenedMaterial(): Promise<Material | null> {
    const [material] = await database
      .select()
      .from(materials)
      .where(and(isInDirection, isNotNull(materials.lastOpenedAt)))
      .orderBy(desc(materials.lastOpenedAt))
      .limit(1);
    return material ?? null;
  }

  /** Counts across directions, as the free tier's limit does. */
  async function countAccountMaterials(): Promise<number> {
    return database.$count(materials);
  }

  async function replaceSegments(materialId: string, newSegments: NewSegment[]): Promise<void> {
    await database.runTransaction((transaction) =>
      writeSegments(transaction, scope, materialId, newSegments),
    );
  }

  /** The new file has no server copy yet. */
  function setMedia(materialId: string, type: MaterialType, media: MaterialMedia): Promise<void> {
    return updateMaterial(database, scope, materialId, { type, remoteKey: null, ...media });
  }

  async function renameMaterial(materialId: string, title: string): Promise<void> {
    await updateMaterial(database, scope, materialId, { title: validateTitle(title) });
  }

  /** Deletes the rows only. Items stay, and their contexts lose the link to the material. */
  async function deleteMaterial(materialId: string): Promise<void> {
    await database.delete(materials).where(matchMaterial(scope, materialId));
  }

  return {
    createMaterial,
    findMaterial,
    listMaterials,
    findLastOpenedMaterial,
    countAccountMaterials,
    replaceSegments,
    setMedia,
    renameMaterial,
    deleteMaterial,
  };
}
