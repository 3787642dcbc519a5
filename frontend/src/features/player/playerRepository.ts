import { and, asc, eq, gte, isNotNull, lt, sql } from 'drizzle-orm';

import { type Material, materials, type Segment, segments } from '@/database/schema/materials';
import type { DirectionScope } from '@/database/scope';
import type { TimeRange } from '@/features/audio/clips';

export const SEGMENT_PAGE_SIZE = 50;
/** Most cues of a bilingual file have a translation, so its first lines decide. */
const TRANSLATION_SAMPLE_SIZE = 200;

export interface MaterialOverview {
  material: Material;
  /** Changes whenever the material's lines are replaced. */
  firstSegmentId: string | null;
  isTimed: boolean;
  hasTranslations: boolean;
}

interface ResumePosition {
  segmentIndex: number;
  positionMs: number;
  /** 0 until the media has loaded. */
  durationMs: number;
}

export function createPlayerRepository({ database, direction, getNow }: DirectionScope) {
  function matchMaterial(materialId: string) {
    return and(eq(materials.id, materialId), eq(materials.directionId, direction.id));
  }

  function matchSegments(materialId: string) {
    const idInDirection = database
      .select({ id: materials.id })
      .from(materials)
      .where(matchMaterial(materialId));
    return eq(segments.materialId, idInDirection);
  }

  return {
    /** Takes the same time for any count of lines. */
    async findOverview(materialId: string): Promise<MaterialOverview | null> {
      const [row] = await database
        .select({
          material: materials,
          firstSegmentId: segments.id,
          firstStartMs: segments.startMs,
        })
        .from(materials)
        .leftJoin(segments, and(eq(segments.materialId, materials.id), eq(segments.index, 0)))
        .where(matchMaterial(materialId));
      if (!row) return null;
      const translationCount = await database.$count(
        segments,
        and(
          matchSegments(materialId),
          lt(segments.index, TRANSLATION_SAMPLE_SIZE),
          isNotNull(segments.translation),
        ),
      );
      const { material, firstSegmentId, firstStartMs } = row;
      return {
        material,
        firstSegmentId,
        isTimed: firstStartMs !== null,
        hasTranslations: translationCount > 0,
      };
    },

    async listSegmentPage(materialId: string, pageIndex: number): Promise<Segment[]> {
      return database
        .select()
        .from(segments)
        .where(and(matchSegments(materialId), gte(segments.index, pageIndex * SEGMENT_PAGE_SIZE)))
        .orderBy(asc(segments.index))
        .limit(SEGMENT_PAGE_SIZE);
    },

    /** Returns the timing of every line without its text, which crosses from native code as one JSON value. */
    async listCues(materialId: string): Promise<TimeRange[]> {
      const cue = sql`json_object('startMs', ${segments.startMs}, 'endMs', ${segments.endMs})`;
      const [row] = await database
        .select({ json: sql<string>`json_group_array(${cue} ORDER BY ${segments.index})` })
        .from(segments)
        .where(matchSegments(materialId));
      return JSON.parse(row?.json ?? '[]') as TimeRange[];
    },

    async saveResumePosition(materialId: string, position: ResumePosition): Promise<void> {
      await database
        .update(materials)
        .set({
          lastOpenedAt: getNow(),
          lastSegmentIndex: position.segmentIndex,
          lastPositionMs: Math.round(position.positionMs),
          durationMs: position.durationMs > 0 ? position.durationMs : undefined,
        })
        .where(matchMaterial(materialId));
    },

    async saveSubtitleOffset(materialId: string, subtitleOffsetMs: number): Promise<void> {
      await database.update(materials).set({ subtitleOffsetMs }).where(matchMaterial(materialId));
    },
  };
}
