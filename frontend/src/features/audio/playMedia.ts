import type { Audio } from '@/services/audio';
import type { MediaPlayer } from '@/services/media/mediaPlayer';
import { waitForDelay } from '@/services/media/waitForDelay';

import type { TimeRange } from './clips';

const POLL_INTERVAL_MS = 50;
/** A player also reports a pause while it starts, so only a longer one counts as an interruption. */
const INTERRUPTION_POLL_COUNT = 15;

export type PlaybackResult = 'finished' | 'stopped' | 'unavailable';

interface MediaRequest {
  startMs: number;
  /** Read on every poll, so that the end can move during playback. */
  getEndMs: () => number;
  onProgress?: (positionMs: number) => void;
  signal: AbortSignal;
}

function waitUntilAborted(signal: AbortSignal): Promise<unknown> {
  return new Promise((resolve) => signal.addEventListener('abort', resolve));
}

async function pollUntilEnd(player: MediaPlayer, request: MediaRequest): Promise<PlaybackResult> {
  let pausedPollCount = 0;
  while (pausedPollCount < INTERRUPTION_POLL_COUNT) {
    await waitForDelay(POLL_INTERVAL_MS, request.signal);
    if (request.signal.aborted) break;
    const { positionMs, isPaused, hasEnded } = player.getStatus();
    request.onProgress?.(positionMs);
    if (hasEnded || positionMs >= request.getEndMs()) return 'finished';
    pausedPollCount = isPaused ? pausedPollCount + 1 : 0;
  }
  return 'stopped';
}

/**
 * Plays until the requested end, the end of the file, an abort or a system interruption. An abort
 * pauses at once and is the last use of `player`, so the caller may release it straight away.
 */
export async function playMedia(
  player: MediaPlayer,
  request: MediaRequest,
): Promise<PlaybackResult> {
  const { signal, startMs } = request;
  if (signal.aborted) return 'stopped';
  const abortPromise = waitUntilAborted(signal);
  await Promise.race([player.waitUntilLoaded(), abortPromise]);
  if (!signal.aborted) await Promise.race([player.seekTo(startMs), abortPromise]);
  if (signal.aborted) return 'stopped';

  signal.addEventListener('abort', player.pause);
  try {
    player.play();
    return await pollUntilEnd(player, request);
  } finally {
    signal.removeEventListener('abort', player.pause);
    if (!signal.aborted) player.pause();
  }
}

/** Opens a file, plays `range` of it or all of it, and releases it. */
export async function playFile(
  audio: Audio,
  uri: string,
  options: Pick<MediaRequest, 'signal' | 'onProgress'> & { range?: TimeRange },
): Promise<PlaybackResult> {
  const { range = { startMs: 0, endMs: Infinity }, ...request } = options;
  const player = audio.openAudio(uri);
  try {
    return await playMedia(player, {
      ...request,
      startMs: range.startMs,
      getEndMs: () => range.endMs,
    });
  } finally {
    player.release();
  }
}
