import type { TextRange } from '@/text/ranges';

import { overlapsAny } from './cells';

export interface Point {
  x: number;
  y: number;
}

export interface Frame extends Point {
  width: number;
  height: number;
}

function measureDistance(position: number, start: number, length: number): number {
  return Math.max(start - position, position - (start + length), 0);
}

/** Returns the index of the nearest frame on the line nearest to `point`, or -1 without frames. */
export function findNearestFrameIndex(frames: Frame[], point: Point): number {
  let nearest = { index: -1, xDistance: Infinity, yDistance: Infinity };
  frames.forEach((frame, index) => {
    const xDistance = measureDistance(point.x, frame.x, frame.width);
    // Rounded, because frames on one line can differ by a fraction of a pixel.
    const yDistance = Math.round(measureDistance(point.y, frame.y, frame.height));
    const isNearer =
      yDistance < nearest.yDistance ||
      (yDistance === nearest.yDistance && xDistance < nearest.xDistance);
    if (isNearer) nearest = { index, xDistance, yDistance };
  });
  return nearest.index;
}

/** Returns the range that covers both, in whichever order they come. */
export function joinRanges(first: TextRange, second: TextRange): TextRange {
  return { start: Math.min(first.start, second.start), end: Math.max(first.end, second.end) };
}

/** Adds or removes `toggledUnit`. Selected neighbours form one range, and any other unit is a gap. */
export function toggleUnit(
  ranges: TextRange[],
  units: TextRange[],
  toggledUnit: TextRange,
): TextRange[] {
  const nextRanges: TextRange[] = [];
  let openRange: TextRange | undefined;
  for (const unit of units) {
    const wasSelected = overlapsAny(unit, ranges);
    const isSelected = unit.start === toggledUnit.start ? !wasSelected : wasSelected;
    if (!isSelected) {
      openRange = undefined;
    } else if (openRange) {
      openRange.end = unit.end;
    } else {
      openRange = { start: unit.start, end: unit.end };
      nextRanges.push(openRange);
    }
  }
  return nextRanges;
}
