import { eq } from 'drizzle-orm';

import { segments } from '@/database/schema/materials';
import type { DirectionScope } from '@/database/scope';
import { saveItem } from '@/features/bank/saveItem';
import { importMaterial } from '@/features/materials/importMaterial';
import type { FileStore } from '@/services/fileStore';

import type { DemoMaterial } from './content';
import { loadMediaSource } from './mediaSources';
import { parseLine } from './parseLine';

// The recordings in media/ speak one line in each of these intervals.
const FIRST_LINE_START_MS = 1_000;
const LINE_INTERVAL_MS = 4_000;
const LINE_DURATION_MS = 3_700;

function getLineTiming(index: number) {
  const startMs = FIRST_LINE_START_MS + index * LINE_INTERVAL_MS;
  return { startMs, endMs: startMs + LINE_DURATION_MS };
}

/** Imports a material and saves its marked items. */
export async function seedMaterial(
  scope: DirectionScope,
  fileStore: FileStore,
  { type, title, lines }: DemoMaterial,
): Promise<void> {
  const parsedLines = lines.map(parseLine);
  const isTimed = type !== 'text' && type !== 'image';
  const materialId = await importMaterial(scope, fileStore, {
    type,
    title,
    segments: parsedLines.map(({ text, translation }, index) => ({
      text,
      translation,
      ...(isTimed && getLineTiming(index)),
    })),
    source: await loadMediaSource(type),
  });

  for (const segment of await scope.database
    .select()
    .from(segments)
    .where(eq(segments.materialId, materialId))) {
    for (const item of parsedLines[segment.index]?.items ?? []) {
      await saveItem(scope.database, scope, {
        ...item,
        sentence: segment.text,
        segmentId: segment.id,
      });
    }
  }
}
