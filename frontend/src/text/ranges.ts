/** UTF-16 offsets into a sentence. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface TextPart {
  text: string;
  start: number;
  isInRange: boolean;
}

/** Marks a gap in a surface and in its match key, as in "not only … but also". */
export const GAP_SEPARATOR = ' … ';

/** Returns the non-empty ranges in order, with those that overlap or touch merged. */
export function mergeRanges(ranges: readonly TextRange[]): TextRange[] {
  const sortedRanges = ranges
    .filter(({ start, end }) => start < end)
    .sort((first, second) => first.start - second.start);
  const mergedRanges: TextRange[] = [];
  for (const { start, end } of sortedRanges) {
    const previous = mergedRanges[mergedRanges.length - 1];
    if (previous && start <= previous.end) {
      previous.end = Math.max(previous.end, end);
    } else {
      mergedRanges.push({ start, end });
    }
  }
  return mergedRanges;
}

/** Returns the text of `ranges` exactly as `sentence` has it, with GAP_SEPARATOR between them. */
export function createSurface(sentence: string, ranges: readonly TextRange[]): string {
  return mergeRanges(ranges)
    .map(({ start, end }) => sentence.slice(start, end))
    .join(GAP_SEPARATOR);
}

/** Cuts `sentence` at the edges of `ranges`. The parts are non-empty and concatenate to `sentence`. */
export function splitByRanges(sentence: string, ranges: readonly TextRange[]): TextPart[] {
  const parts: TextPart[] = [];
  let offset = 0;

  function appendPart(end: number, isInRange: boolean): void {
    if (end > offset && offset < sentence.length) {
      parts.push({ text: sentence.slice(offset, end), start: offset, isInRange });
      offset = end;
    }
  }

  for (const { start, end } of mergeRanges(ranges)) {
    appendPart(start, false);
    appendPart(end, true);
  }
  appendPart(sentence.length, false);
  return parts;
}

/** Some voices read an ellipsis aloud, and all of them pause at a comma. */
export function formatSpokenSurface(surface: string): string {
  return surface.replaceAll(GAP_SEPARATOR, ', ');
}
