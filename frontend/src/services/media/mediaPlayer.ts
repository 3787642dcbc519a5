import type { ReactNode } from 'react';

export interface MediaStatus {
  positionMs: number;
  /** Also true when the system has paused playback, as for a call. False while buffering. */
  isPaused: boolean;
  /** True from the end of the file until the next seek. */
  hasEnded: boolean;
}

/** One open audio or video file. No method may be called after `release`. */
export interface MediaPlayer {
  /** Resolves to the duration in milliseconds, and rejects if the file cannot be played. */
  waitUntilLoaded: () => Promise<number>;
  getStatus: () => MediaStatus;
  play: () => void;
  pause: () => void;
  seekTo: (positionMs: number) => Promise<void>;
  /** Keeps the pitch. */
  setRate: (rate: number) => void;
  release: () => void;
  /** The picture, which fills its parent. Null for audio. */
  videoView: ReactNode;
}

export function convertToMilliseconds(seconds: number): number {
  return Number.isFinite(seconds) ? Math.round(seconds * 1000) : 0;
}
