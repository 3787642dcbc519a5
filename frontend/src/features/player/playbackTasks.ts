import { type PlaybackResult, playMedia } from '@/features/audio/playMedia';
import { waitForDelay } from '@/services/media/waitForDelay';

import {
  findLoopRange,
  findShadowClip,
  findSpeechIndex,
  findStopTime,
  isPastFileEnd,
  locateLine,
  locateMediaStart,
  locateProgress,
} from './playbackRules';
import type { PlayerStore } from './playerState';

const SPOKEN_LINE_GAP_MS = 250;

export interface PlaybackContext {
  store: PlayerStore;
  speakLine: (segmentIndex: number, rate: number, signal: AbortSignal) => Promise<PlaybackResult>;
}

export type PlaybackTask = (
  context: PlaybackContext,
  signal: AbortSignal,
) => Promise<PlaybackResult>;

export const speakCurrentLine: PlaybackTask = ({ store, speakLine }, signal) => {
  const { segmentIndex, rate } = store.getState();
  return speakLine(segmentIndex, rate, signal);
};

export const speakContinuously: PlaybackTask = async (context, signal) => {
  const { store } = context;
  while (!signal.aborted) {
    if (store.getState().isLineSpoken) {
      store.setState((state) => ({
        ...locateLine(state, findSpeechIndex(state)),
        isLineSpoken: false,
      }));
    }
    const result = await speakCurrentLine(context, signal);
    if (signal.aborted) break;
    if (result !== 'finished') return result;

    store.setState({ isLineSpoken: true });
    const { segmentIndex, segmentCount, isLooping, pausesAfterLine } = store.getState();
    if (pausesAfterLine || (!isLooping && segmentIndex === segmentCount - 1)) return 'finished';
    await waitForDelay(SPOKEN_LINE_GAP_MS, signal);
  }
  return 'stopped';
};

export const playMediaContinuously: PlaybackTask = async ({ store }, signal) => {
  while (!signal.aborted) {
    store.setState(locateMediaStart);
    const { media, positionMs } = store.getState();
    if (!media || isPastFileEnd(store.getState(), positionMs)) return 'unavailable';
    const result = await playMedia(media, {
      startMs: positionMs,
      getEndMs: () => findStopTime(store.getState()),
      onProgress: (currentMs) => store.setState((state) => locateProgress(state, currentMs)),
      signal,
    });
    if (result !== 'finished') return result;

    // A player's last position can fall just short of the duration that it reported.
    store.setState((state) =>
      state.positionMs < findStopTime(state) ? { positionMs: state.durationMs } : state,
    );
    const state = store.getState();
    if (!findLoopRange(state) || (state.mode === 'timed' && state.pausesAfterLine)) return result;
  }
  return 'stopped';
};

export const playShadowOriginal: PlaybackTask = async (context, signal) => {
  const { store } = context;
  const state = store.getState();
  const clip = findShadowClip(state);
  if (!state.media || !clip || isPastFileEnd(state, clip.startMs))
    return speakCurrentLine(context, signal);
  store.setState({ positionMs: clip.startMs });
  return playMedia(state.media, {
    startMs: clip.startMs,
    getEndMs: () => clip.endMs,
    onProgress: (positionMs) => store.setState({ positionMs }),
    signal,
  });
};
