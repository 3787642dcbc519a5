/** Roughly the noise of a quiet room. */
const SILENCE_DB = -55;

/** Maps a microphone reading in decibels to a level from 0 to 1. */
export function normalizeLevel(levelDb: number): number {
  return Math.min(Math.max(1 - levelDb / SILENCE_DB, 0), 1);
}

/** Returns the peak level in each of `barCount` equal parts of a recording. */
export function resampleLevels(levels: number[], barCount: number): number[] {
  if (levels.length === 0) return [];
  const levelsPerBar = levels.length / barCount;
  return Array.from({ length: barCount }, (_, barIndex) => {
    const start = Math.floor(barIndex * levelsPerBar);
    const end = Math.max(start + 1, Math.floor((barIndex + 1) * levelsPerBar));
    return Math.max(...levels.slice(start, end));
  });
}
