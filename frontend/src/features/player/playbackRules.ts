import { createClip, type TimeRange } from '@/features/audio/clips';

import type { PlayerState } from './playerState';

/** The step of the back and forward buttons for media without timed lines. */
export const SKIP_MS = 5_000;
const MIN_LOOP_MS = 500;

export type PlaybackPosition = Pick<PlayerState, 'segmentIndex' | 'positionMs'>;

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(value, maximum));
}

/** Returns the last line that has started at `positionMs`, or the first line before any has. */
function findSegmentIndex({ cues, subtitleOffsetMs }: PlayerState, positionMs: number): number {
  let low = 0;
  let high = cues.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((cues[middle]?.startMs ?? Infinity) + subtitleOffsetMs <= positionMs) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function locateLine(state: PlayerState, requestedIndex: number): PlaybackPosition {
  const segmentIndex = clampNumber(requestedIndex, 0, state.segmentCount - 1);
  if (state.mode === 'untimed') return { segmentIndex, positionMs: state.positionMs };
  const cue = state.cues[segmentIndex];
  return { segmentIndex, positionMs: cue ? Math.max(0, cue.startMs + state.subtitleOffsetMs) : 0 };
}

export function locateTime(state: PlayerState, requestedMs: number): PlaybackPosition {
  const positionMs = clampNumber(requestedMs, 0, state.durationMs);
  const segmentIndex =
    state.mode === 'timed' ? findSegmentIndex(state, positionMs) : state.segmentIndex;
  return { segmentIndex, positionMs };
}

/** Returns the position one line away, or SKIP_MS away where lines have no timing. */
export function locateStep(state: PlayerState, step: 1 | -1): PlaybackPosition {
  return state.mode === 'untimed'
    ? locateTime(state, state.positionMs + step * SKIP_MS)
    : locateLine(state, state.segmentIndex + step);
}

/**
 * Reconciles a stored line with a stored time. Reading without media stores only the line, and
 * listening without subtitles only the time.
 */
export function locateResumePosition(state: PlayerState): PlaybackPosition {
  const { mode, segmentIndex, positionMs } = state;
  if (mode !== 'timed') return { segmentIndex, positionMs };
  if (positionMs === 0 && segmentIndex > 0) return locateLine(state, segmentIndex);
  const indexAtTime = findSegmentIndex(state, positionMs);
  // A clip's padding can reach into a neighbouring line.
  const isConsistent = Math.abs(indexAtTime - segmentIndex) <= 1;
  return { segmentIndex: isConsistent ? segmentIndex : indexAtTime, positionMs };
}

export function isLineVisible({ visibleRange }: PlayerState, segmentIndex: number): boolean {
  if (!visibleRange) return true;
  return segmentIndex >= visibleRange.firstIndex && segmentIndex <= visibleRange.lastIndex;
}

/** A learner who reads silently moves by scrolling alone, and resumes at the first visible line. */
export function selectStoredPosition(state: PlayerState): PlaybackPosition {
  const { mode, segmentIndex, positionMs, isPlaying, visibleRange } = state;
  const isReading = mode !== 'timed' && !isPlaying && !isLineVisible(state, segmentIndex);
  return isReading && visibleRange
    ? locateLine(state, visibleRange.firstIndex)
    : { segmentIndex, positionMs };
}

/** Also true for a line of subtitles that run longer than their media. */
export function isPastFileEnd({ durationMs }: PlayerState, positionMs: number): boolean {
  return durationMs > 0 && positionMs >= durationMs;
}

function findLineClip(state: PlayerState, segmentIndex: number): TimeRange | null {
  const cue = state.cues[segmentIndex];
  return cue ? createClip(cue, state.subtitleOffsetMs) : null;
}

export function findLoopRange(state: PlayerState): TimeRange | null {
  if (state.mode === 'timed')
    return state.isLooping ? findLineClip(state, state.segmentIndex) : null;
  const { loopMarks } = state;
  return loopMarks?.endMs ? { startMs: loopMarks.startMs, endMs: loopMarks.endMs } : null;
}

/** Returns the time at which the media stops or loops, or Infinity if it plays on. */
export function findStopTime(state: PlayerState): number {
  const pausedClip = state.pausesAfterLine ? findLineClip(state, state.segmentIndex) : null;
  return (findLoopRange(state) ?? pausedClip)?.endMs ?? Infinity;
}

/** Returns the position from which Play starts the media. */
export function locateMediaStart(state: PlayerState): PlaybackPosition {
  const { segmentIndex, positionMs } = state;
  const isAtFileEnd = isPastFileEnd(state, positionMs);
  if (!isAtFileEnd && positionMs < findStopTime(state)) return { segmentIndex, positionMs };

  const loopRange = findLoopRange(state);
  if (loopRange) return { segmentIndex, positionMs: loopRange.startMs };
  const nextClip = findLineClip(state, segmentIndex + 1);
  if (isAtFileEnd || !nextClip) return locateTime(state, 0);
  return { segmentIndex: segmentIndex + 1, positionMs: Math.min(positionMs, nextClip.startMs) };
}

/** The line stays while it loops or waits for its pause, and never moves back into a clip's padding. */
export function locateProgress(state: PlayerState, positionMs: number): PlaybackPosition {
  const isLineFixed = state.mode !== 'timed' || state.isLooping || state.pausesAfterLine;
  const segmentIndex = isLineFixed
    ? state.segmentIndex
    : Math.max(state.segmentIndex, findSegmentIndex(state, positionMs));
  return { segmentIndex, positionMs };
}

/** Returns the line that speech reads next. After the last line, that is the first. */
export function findSpeechIndex({
  segmentIndex,
  segmentCount,
  isLineSpoken,
  isLooping,
}: PlayerState): number {
  return isLineSpoken && !isLooping ? (segmentIndex + 1) % segmentCount : segmentIndex;
}

/** Cycles through no loop, a marked start and a whole loop. The two marks can come in either order. */
export function advanceLoopMarks({ loopMarks, positionMs }: PlayerState): PlayerState['loopMarks'] {
  if (!loopMarks) return { startMs: positionMs, endMs: null };
  if (loopMarks.endMs !== null) return null;
  const startMs = Math.min(loopMarks.startMs, positionMs);
  return { startMs, endMs: Math.max(loopMarks.startMs, positionMs, startMs + MIN_LOOP_MS) };
}

/** Without timed lines, shadow mode practises the marked loop, or else the last few seconds. */
export function selectShadowRange(state: PlayerState): TimeRange {
  const startMs = Math.max(0, state.positionMs - SKIP_MS);
  return findLoopRange(state) ?? { startMs, endMs: startMs + SKIP_MS };
}

/** Returns null in `speech` mode. */
export function findShadowClip(state: PlayerState): TimeRange | null {
  return state.shadowRange ?? findLineClip(state, state.segmentIndex);
}
