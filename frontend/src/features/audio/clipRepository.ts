import { and, eq } from 'drizzle-orm';

import { materials, segments } from '@/database/schema/materials';
import type { DirectionScope } from '@/database/scope';

import { createClip } from './clips';

export function createClipRepository({ database, direction }: DirectionScope) {
  return {
    /** Returns null if the segment is gone or has no timing. */
    async findClip(segmentId: string) {
      const [row] = await database
        .select({
          startMs: segments.startMs,
          endMs: segments.endMs,
          localUri: materials.localUri,
          offsetMs: materials.subtitleOffsetMs,
          durationMs: materials.durationMs,
        })
        .from(segments)
        .innerJoin(materials, eq(materials.id, segments.materialId))
        .where(and(eq(segments.id, segmentId), eq(materials.directionId, direction.id)));
      if (!row || row.startMs === null || row.endMs === null) return null;
      const range = createClip({ startMs: row.startMs, endMs: row.endMs }, row.offsetMs);
      const isInsideMedia = range.endMs > 0 && range.startMs < (row.durationMs ?? Infinity);
      return isInsideMedia ? { localUri: row.localUri, range } : null;
    },
  };
}
