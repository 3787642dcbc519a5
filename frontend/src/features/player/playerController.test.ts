import { createExclusiveAudio } from '@/features/audio/exclusiveAudio';
import { waitForDelay } from '@/services/media/waitForDelay';
import { createFakeMediaPlayer } from '@/testing/fakeAudio';

import { createPlayerController } from './playerController';
import { createPlayerStore, type PlayerState } from './playerState';

const CUES = [
  { startMs: 1_000, endMs: 4_000 },
  { startMs: 4_000, endMs: 6_000 },
  { startMs: 10_000, endMs: 12_000 },
];
const UTTERANCE_MS = 1_000;

async function createPlayer(initialState: Pick<PlayerState, 'mode'> & Partial<PlayerState>) {
  const store = createPlayerStore({ segmentCount: 3, ...initialState });
  const media = createFakeMediaPlayer('radio.mp3', { durationMs: 20_000 });
  const spokenIndexes: number[] = [];
  const controller = createPlayerController({
    ...createExclusiveAudio(),
    store,
    onError(error) {
      throw error;
    },
    async speakLine(segmentIndex, _rate, signal) {
      spokenIndexes.push(segmentIndex);
      await waitForDelay(UTTERANCE_MS, signal);
      return signal.aborted ? 'stopped' : 'finished';
    },
  });
  if (initialState.mode !== 'speech')
    await controller.attachMedia(media, initialState.mode === 'timed' ? CUES : []);

  /** Lets a pending start take effect, then moves the media as if it had played to `positionMs`. */
  async function playUntil(positionMs: number) {
    await jest.advanceTimersByTimeAsync(0);
    Object.assign(media.status, { positionMs, hasEnded: positionMs >= 19_990 });
    await jest.advanceTimersByTimeAsync(50);
  }

  return { controller, media, spokenIndexes, playUntil, getState: store.getState };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('speech', () => {
  it('reads every line and then stops', async () => {
    const { controller, spokenIndexes, getState } = await createPlayer({ mode: 'speech' });
    controller.togglePlayback();
    await jest.advanceTimersByTimeAsync(10_000);
    expect([spokenIndexes, getState().isPlaying]).toEqual([[0, 1, 2], false]);
  });

  it('starts over after the last line', async () => {
    const { controller, spokenIndexes } = await createPlayer({
      mode: 'speech',
      segmentIndex: 2,
      isLineSpoken: true,
    });
    controller.togglePlayback();
    expect(spokenIndexes).toEqual([0]);
  });

  it('repeats a looped line', async () => {
    const { controller, spokenIndexes } = await createPlayer({ mode: 'speech', isLooping: true });
    controller.playLine(1);
    await jest.advanceTimersByTimeAsync(3_000);
    expect(spokenIndexes).toEqual([1, 1, 1]);
  });

  it('reads one line for each Play when pausing after each line', async () => {
    const { controller, spokenIndexes } = await createPlayer({
      mode: 'speech',
      pausesAfterLine: true,
    });
    controller.togglePlayback();
    await jest.advanceTimersByTimeAsync(5_000);
    controller.togglePlayback();
    await jest.advanceTimersByTimeAsync(5_000);
    expect(spokenIndexes).toEqual([0, 1]);
  });

  it('reads an interrupted line again', async () => {
    const { controller, spokenIndexes } = await createPlayer({ mode: 'speech' });
    controller.togglePlayback();
    controller.togglePlayback();
    await jest.advanceTimersByTimeAsync(5_000);
    controller.togglePlayback();
    expect(spokenIndexes).toEqual([0, 0]);
  });

  it('pauses when another sound starts', async () => {
    const { controller, getState } = await createPlayer({ mode: 'speech' });
    controller.togglePlayback();
    await createExclusiveAudio().runAudioTask(async () => undefined);
    expect(getState().isPlaying).toBe(false);
  });
});

describe('media with timed lines', () => {
  it.each([
    [3_999, 0],
    [4_000, 1],
    [8_000, 1],
    [15_000, 2],
  ])('at %d ms highlights line index %d', async (positionMs, segmentIndex) => {
    const { controller, playUntil, getState } = await createPlayer({ mode: 'timed' });
    controller.togglePlayback();
    await playUntil(positionMs);
    expect(getState().segmentIndex).toBe(segmentIndex);
  });

  it('plays a line from its start plus the subtitle offset', async () => {
    const { controller, media } = await createPlayer({ mode: 'timed', subtitleOffsetMs: 600 });
    controller.playLine(2);
    await jest.advanceTimersByTimeAsync(0);
    expect(media.status).toMatchObject({ positionMs: 10_600, isPaused: false });
  });

  it('stays paused when stepping to the next line', async () => {
    const { controller, media } = await createPlayer({ mode: 'timed' });
    controller.seekByStep(1);
    expect(media.status).toMatchObject({ positionMs: 4_000, isPaused: true });
  });

  it('loops to the padded start of the line', async () => {
    const { controller, media, playUntil } = await createPlayer({ mode: 'timed', isLooping: true });
    controller.playLine(1);
    await playUntil(6_200);
    expect(media.status).toMatchObject({ positionMs: 3_850, isPaused: false });
  });

  it('keeps the highlight on a looped line inside its padding', async () => {
    const { controller, playUntil, getState } = await createPlayer({
      mode: 'timed',
      isLooping: true,
    });
    controller.playLine(0);
    await playUntil(4_100);
    expect(getState().segmentIndex).toBe(0);
  });

  it('pauses after a line, and keeps it highlighted', async () => {
    const { controller, playUntil, getState } = await createPlayer({
      mode: 'timed',
      pausesAfterLine: true,
    });
    controller.playLine(0);
    await playUntil(4_200);
    expect(getState()).toMatchObject({ isPlaying: false, segmentIndex: 0 });
  });

  it('continues with the whole next line after such a pause', async () => {
    const { controller, playUntil, getState } = await createPlayer({
      mode: 'timed',
      pausesAfterLine: true,
    });
    controller.playLine(0);
    await playUntil(4_200);
    controller.togglePlayback();
    expect(getState()).toMatchObject({ segmentIndex: 1, positionMs: 3_850 });
  });

  it('starts over after the end of the file', async () => {
    const { controller, playUntil, getState } = await createPlayer({ mode: 'timed' });
    controller.togglePlayback();
    await playUntil(19_990);
    controller.togglePlayback();
    expect(getState()).toMatchObject({ segmentIndex: 0, positionMs: 0 });
  });

  it('does not loop a line that starts after the end of the file', async () => {
    const { controller, getState } = await createPlayer({
      mode: 'timed',
      isLooping: true,
      subtitleOffsetMs: 15_000,
    });
    controller.seekToLine(2);
    controller.togglePlayback();
    await jest.advanceTimersByTimeAsync(0);
    expect(getState().isPlaying).toBe(false);
  });

  it('speaks a tapped line that starts after the end of the file', async () => {
    const { controller, spokenIndexes } = await createPlayer({
      mode: 'timed',
      subtitleOffsetMs: 15_000,
    });
    controller.playLine(2);
    expect(spokenIndexes).toEqual([2]);
  });

  it('resumes at the stored line when no time is stored', async () => {
    const { media } = await createPlayer({ mode: 'timed', segmentIndex: 2 });
    expect(media.status.positionMs).toBe(10_000);
  });

  it('resumes at the stored time when subtitles were added later', async () => {
    const { getState } = await createPlayer({ mode: 'timed', positionMs: 11_000 });
    expect(getState()).toMatchObject({ segmentIndex: 2, positionMs: 11_000 });
  });

  it('plays the line once in shadow mode, even when looping', async () => {
    const { controller, playUntil, getState } = await createPlayer({
      mode: 'timed',
      isLooping: true,
    });
    controller.startShadowing();
    await playUntil(4_200);
    expect(getState()).toMatchObject({ isPlaying: false, segmentIndex: 0 });
  });
});

describe('media without timed lines', () => {
  it('loops between two marks, set in either order', async () => {
    const { controller, media, playUntil } = await createPlayer({
      mode: 'untimed',
      positionMs: 8_000,
    });
    controller.toggleLoop();
    controller.seekByStep(-1);
    controller.toggleLoop();
    controller.togglePlayback();
    await playUntil(8_000);
    expect(media.status).toMatchObject({ positionMs: 3_000, isPaused: false });
  });

  it('clears the loop with a third tap', async () => {
    const { controller, getState } = await createPlayer({
      mode: 'untimed',
      loopMarks: { startMs: 1_000, endMs: 2_000 },
    });
    controller.toggleLoop();
    expect(getState().loopMarks).toBeNull();
  });

  it('speaks a line of an untimed transcript', async () => {
    const { controller, spokenIndexes } = await createPlayer({ mode: 'untimed' });
    controller.playLine(1);
    await jest.advanceTimersByTimeAsync(5_000);
    expect(spokenIndexes).toEqual([1]);
  });

  it('shadows the last five seconds', async () => {
    const { controller, getState } = await createPlayer({ mode: 'untimed', positionMs: 12_000 });
    controller.startShadowing();
    expect(getState().shadowRange).toEqual({ startMs: 7_000, endMs: 12_000 });
  });
});
