import { createMaterialRepository } from '@/features/materials/materialRepository';
import type { NewSegment } from '@/features/materials/materialRules';
import { createPlayerRepository } from '@/features/player/playerRepository';
import { createTestScope } from '@/testing/testScope';

import { createClipRepository } from './clipRepository';

async function findClipRange(timing: Omit<NewSegment, 'text'>, offsetMs = 0) {
  const scope = await createTestScope();
  const materialId = await createMaterialRepository(scope).createMaterial({
    type: 'audio',
    title: 'Radio',
    segments: [{ text: 'Hello.', ...timing }],
    media: { localUri: 'media/radio.mp3', sizeBytes: 1, durationMs: 10_000 },
  });
  const playerRepository = createPlayerRepository(scope);
  await playerRepository.saveSubtitleOffset(materialId, offsetMs);
  const [segment] = await playerRepository.listSegmentPage(materialId, 0);
  return (await createClipRepository(scope).findClip(String(segment?.id)))?.range;
}

describe('findClip', () => {
  it('pads the line and applies the subtitle offset', async () => {
    expect(await findClipRange({ startMs: 2_000, endMs: 3_000 }, 400)).toEqual({
      startMs: 2_250,
      endMs: 3_600,
    });
  });

  it('starts no earlier than the file', async () => {
    expect(await findClipRange({ startMs: 50, endMs: 1_000 })).toEqual({
      startMs: 0,
      endMs: 1_200,
    });
  });

  it('finds no clip for a line without timing', async () => {
    expect(await findClipRange({})).toBeUndefined();
  });

  it('finds no clip for a line after the end of the media', async () => {
    expect(await findClipRange({ startMs: 12_000, endMs: 13_000 })).toBeUndefined();
  });
});
