import { createFakeAudio } from '@/testing/fakeAudio';

import { playFile } from './playMedia';

async function startClip() {
  const audio = createFakeAudio();
  const controller = new AbortController();
  const resultPromise = playFile(audio, 'radio.mp3', {
    range: { startMs: 1_000, endMs: 2_000 },
    signal: controller.signal,
  });
  await jest.advanceTimersByTimeAsync(0);
  const [player] = audio.players;
  if (!player) throw new Error('playFile opened no player');
  return { player, controller, resultPromise };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('playFile', () => {
  it('plays from the start of the range', async () => {
    const { player } = await startClip();
    expect(player.status).toMatchObject({ positionMs: 1_000, isPaused: false });
  });

  it('finishes at the end of the range', async () => {
    const { player, resultPromise } = await startClip();
    player.status.positionMs = 2_000;
    await jest.advanceTimersByTimeAsync(50);
    expect(await resultPromise).toBe('finished');
  });

  it('pauses as soon as it is aborted', async () => {
    const { player, controller } = await startClip();
    controller.abort();
    expect(player.status.isPaused).toBe(true);
  });

  it('releases the file afterwards', async () => {
    const { player, controller, resultPromise } = await startClip();
    controller.abort();
    await resultPromise;
    expect(player.isReleased).toBe(true);
  });

  it('stops when the system has paused the player', async () => {
    const { player, resultPromise } = await startClip();
    player.status.isPaused = true;
    await jest.advanceTimersByTimeAsync(1_000);
    expect(await resultPromise).toBe('stopped');
  });
});
