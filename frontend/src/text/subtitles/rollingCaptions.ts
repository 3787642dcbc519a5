import type { MultilineCue } from './cues';

/** Roll-up captions show at most four rows. */
const MAX_REPEATED_LINE_COUNT = 4;
/** After a longer gap, the same words are taken as spoken again. */
const MAX_CONTINUATION_GAP_MS = 100;
/** Automatic captions repeat a finished line in a cue of about 10 ms. */
const MAX_HOLD_DURATION_MS = 50;
/** One line that starts with the previous line can be chance. */
const MIN_EXTENDED_CUE_COUNT = 2;

/** How the first lines of a cue repeat the last lines of the previous cue. */
interface Overlap {
  lineCount: number;
  /** The last repeated line has gained words. */
  isExtended: boolean;
}

function findOverlap(previousCue: MultilineCue, cue: MultilineCue): Overlap | undefined {
  const isContinuous = cue.startMs - previousCue.endMs <= MAX_CONTINUATION_GAP_MS;
  const maxCount = Math.min(previousCue.lines.length, cue.lines.length, MAX_REPEATED_LINE_COUNT);
  for (let lineCount = maxCount; lineCount > 0; lineCount -= 1) {
    const previousText = previousCue.lines.slice(-lineCount).join('\n');
    const text = cue.lines.slice(0, lineCount).join('\n');
    if (!text.startsWith(previousText)) continue;

    const isExtended = text.length > previousText.length;
    const addsLines = lineCount < cue.lines.length;
    if (isContinuous || (addsLines && !isExtended)) return { lineCount, isExtended };
  }
  return undefined;
}

/** Decided for the whole file, so that a chorus or a repeated "No." in other files is kept. */
function isRolling(cues: MultilineCue[], overlaps: (Overlap | undefined)[]): boolean {
  let overlapCount = 0;
  let extendedCount = 0;
  let hasScrolled = false;
  cues.forEach((cue, index) => {
    const overlap = overlaps[index];
    if (!overlap) return;
    overlapCount += 1;
    if (overlap.isExtended) extendedCount += 1;
    hasScrolled ||=
      overlap.lineCount < cue.lines.length || cue.endMs - cue.startMs <= MAX_HOLD_DURATION_MS;
  });
  return (
    overlapCount * 2 >= cues.length && (hasScrolled || extendedCount >= MIN_EXTENDED_CUE_COUNT)
  );
}

/** Gives each line of rolling captions once, with the timing of the cue that introduced it. */
export function collapseRollingCaptions(cues: MultilineCue[]): MultilineCue[] {
  const overlaps = cues.map((cue, index) => {
    const previousCue = cues[index - 1];
    return previousCue && findOverlap(previousCue, cue);
  });
  if (!isRolling(cues, overlaps)) return cues;

  const collapsedCues: MultilineCue[] = [];
  cues.forEach((cue, index) => {
    const { lineCount = 0, isExtended = false } = overlaps[index] ?? {};
    const newLines = cue.lines.slice(lineCount);
    const lastCue = collapsedCues.at(-1);
    if (lastCue && isExtended) {
      lastCue.lines.splice(-1, 1, ...cue.lines.slice(lineCount - 1, lineCount));
      if (newLines.length === 0) lastCue.endMs = Math.max(lastCue.endMs, cue.endMs);
    }
    if (newLines.length > 0) collapsedCues.push({ ...cue, lines: newLines });
  });
  return collapsedCues;
}
