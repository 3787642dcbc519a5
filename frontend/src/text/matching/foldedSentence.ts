import type { Token } from '../tokens';

/** A sentence folded like a match key, with the offsets in `text` where a match may start or end. */
export interface FoldedSentence {
  text: string;
  /** The start of each unit, in `text` and in the source sentence. */
  starts: { offset: number; sourceOffset: number }[];
  /** The source offset for each offset of `text` at which a unit ends. Empty at other offsets. */
  sourceEnds: (number | undefined)[];
}

// The keys of "U.S.", "l'" and a web address end before these characters.
const TRAILING_PUNCTUATION = new Set(['.', "'", '/']);

/** Folds `units` and the text between them separately, since folding can change their lengths. */
export function foldSentence(
  sentence: string,
  units: readonly Token[],
  foldPart: (part: string) => string,
): FoldedSentence {
  const starts: FoldedSentence['starts'] = [];
  const sourceEnds: FoldedSentence['sourceEnds'] = [];
  let text = '';
  let previousEnd = 0;
  units.forEach((unit) => {
    if (unit.start > previousEnd) text += foldPart(sentence.slice(previousEnd, unit.start));
    const foldedUnit = foldPart(unit.text);
    starts.push({ offset: text.length, sourceOffset: unit.start });
    text += foldedUnit;
    if (TRAILING_PUNCTUATION.has(foldedUnit.slice(-1))) sourceEnds[text.length - 1] = unit.end;
    sourceEnds[text.length] = unit.end;
    previousEnd = unit.end;
  });
  return { text, starts, sourceEnds };
}
