import { createMaterialRepository } from '@/features/materials/materialRepository';
import type { NewSegment } from '@/features/materials/materialRules';
import { addTestDirection, createTestScope, TEST_START_TIME } from '@/testing/testScope';

import { createPlayerRepository } from './playerRepository';

const TIMED_SEGMENTS = [
  { text: 'Hello.', translation: '你好。', startMs: 1_000, endMs: 2_000 },
  { text: 'Goodbye.', startMs: 3_000, endMs: 4_000 },
];

async function addMaterial(segments: NewSegment[]) {
  const scope = await createTestScope();
  const materialId = await createMaterialRepository(scope).createMaterial({
    type: 'subtitle',
    title: 'Greetings',
    segments,
  });
  return { scope, materialId, repository: createPlayerRepository(scope) };
}

describe('playerRepository', () => {
  it('recognizes timed, translated lines', async () => {
    const { repository, materialId } = await addMaterial(TIMED_SEGMENTS);
    expect(await repository.findOverview(materialId)).toMatchObject({
      isTimed: true,
      hasTranslations: true,
    });
  });

  it('describes a material without lines', async () => {
    const { repository, materialId } = await addMaterial([]);
    expect(await repository.findOverview(materialId)).toMatchObject({
      firstSegmentId: null,
      isTimed: false,
      hasTranslations: false,
    });
  });

  it('reads one page of lines', async () => {
    const { repository, materialId } = await addMaterial(
      Array.from({ length: 120 }, (_, index) => ({ text: `Line ${index}` })),
    );
    const page = await repository.listSegmentPage(materialId, 1);
    expect([page.length, page[0]?.text, page.at(-1)?.text]).toEqual([50, 'Line 50', 'Line 99']);
  });

  it('lists the cues in order', async () => {
    const { repository, materialId } = await addMaterial(TIMED_SEGMENTS);
    expect(await repository.listCues(materialId)).toEqual([
      { startMs: 1_000, endMs: 2_000 },
      { startMs: 3_000, endMs: 4_000 },
    ]);
  });

  it('reads no lines of another direction', async () => {
    const { scope, materialId } = await addMaterial(TIMED_SEGMENTS);
    const otherScope = await addTestDirection(scope, { baseLang: 'en', targetLang: 'ja' });
    expect(await createPlayerRepository(otherScope).listSegmentPage(materialId, 0)).toEqual([]);
  });

  it('stores the resume position with the time of opening', async () => {
    const { repository, materialId } = await addMaterial(TIMED_SEGMENTS);
    await repository.saveResumePosition(materialId, {
      segmentIndex: 1,
      positionMs: 3_400,
      durationMs: 0,
    });
    expect((await repository.findOverview(materialId))?.material).toMatchObject({
      lastOpenedAt: TEST_START_TIME,
      lastSegmentIndex: 1,
      lastPositionMs: 3_400,
      durationMs: null,
    });
  });
});
