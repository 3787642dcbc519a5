import { createStore, type StoreApi } from 'zustand';

import type { TimeRange } from '@/features/audio/clips';
import type { MediaPlayer } from '@/services/media/mediaPlayer';

/**
 * - `speech`: text-to-speech reads the lines, because there is no playable media.
 * - `timed`: the media plays and its subtitles follow.
 * - `untimed`: the media has no lines, or a transcript without timing.
 */
type PlaybackMode = 'speech' | 'timed' | 'untimed';

/** Both indexes are inclusive. */
interface IndexRange {
  firstIndex: number;
  lastIndex: number;
}

export interface PlayerState {
  mode: PlaybackMode;
  segmentCount: number;
  /** Null in `speech` mode, and until the file is open. */
  media: MediaPlayer | null;
  /** The timing of each line in `timed` mode, without the offset. */
  cues: TimeRange[];
  subtitleOffsetMs: number;
  durationMs: number;
  rate: number;
  pausesAfterLine: boolean;

  segmentIndex: number;
  positionMs: number;
  isPlaying: boolean;
  /** In `speech` mode, true once the current line has been read to its end. */
  isLineSpoken: boolean;
  isLooping: boolean;
  /** The loop of `untimed` mode. */
  loopMarks: { startMs: number; endMs: number | null } | null;

  /** The part that shadow mode practises in `untimed` mode. */
  shadowRange: TimeRange | null;
  isShadowing: boolean;
  isListening: boolean;
  revealedIndexes: number[];
  /** The lines on screen, or null before the list has been measured. */
  visibleRange: IndexRange | null;
  /** Incremented to bring the current line into view, wherever the learner has scrolled. */
  scrollRequestCount: number;
}

export type PlayerStore = StoreApi<PlayerState>;

export function createPlayerStore(
  initialState: Pick<PlayerState, 'mode' | 'segmentCount'> & Partial<PlayerState>,
): PlayerStore {
  return createStore<PlayerState>(() => ({
    media: null,
    cues: [],
    subtitleOffsetMs: 0,
    durationMs: 0,
    rate: 1,
    pausesAfterLine: false,
    segmentIndex: 0,
    positionMs: 0,
    isPlaying: false,
    isLineSpoken: false,
    isLooping: false,
    loopMarks: null,
    shadowRange: null,
    isShadowing: false,
    isListening: false,
    revealedIndexes: [],
    visibleRange: null,
    scrollRequestCount: 0,
    ...initialState,
  }));
}
