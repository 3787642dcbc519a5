import type { TextRange } from '@/text/ranges';
import type { Token } from '@/text/tokens';

/** A token with the punctuation and spaces that must stay on its line. */
export interface Cell extends TextRange {
  token: Token;
}

export type Mark = 'none' | 'saved' | 'selected';

export interface CellPart extends TextRange {
  mark: Mark;
}

export interface Marks {
  savedRanges: TextRange[];
  selectedRanges: TextRange[];
}

// What belongs to the next token: anything after the last space, including a French "« ",
// or else opening brackets and quotes.
const LEADING_PUNCTUATION = /(?<=\s)(?:[«‹]\s)?[^\s、。，！？]*$|[\p{Ps}\p{Pi}¿¡]+$/u;
const TRAILING_APOSTROPHE = /['’‘´`ʼ]$/;

/** Divides all of `sentence` among its tokens, so that a line can break between any two cells. */
export function createCells(sentence: string, tokens: Token[]): Cell[] {
  let start = 0;
  return tokens.map((token, index) => {
    const nextToken = tokens[index + 1];
    let end = sentence.length;
    if (nextToken) {
      const separator = sentence.slice(token.end, nextToken.start);
      end = token.end + (LEADING_PUNCTUATION.exec(separator)?.index ?? separator.length);
    }
    const cell = { token, start, end };
    start = end;
    return cell;
  });
}

/** Groups the indexes of tokens that must share a line: an elided word, as in "l’été", and the next. */
export function groupTokenIndexes(tokens: Token[]): number[][] {
  const groups: number[][] = [];
  tokens.forEach((token, index) => {
    const previous = tokens[index - 1];
    const followsElision = previous?.end === token.start && TRAILING_APOSTROPHE.test(previous.text);
    if (followsElision) groups.at(-1)?.push(index);
    else groups.push([index]);
  });
  return groups;
}

export function overlapsAny(range: TextRange, ranges: TextRange[]): boolean {
  return ranges.some(({ start, end }) => start < range.end && range.start < end);
}

/** The selection is drawn over a saved item. */
export function getMark(range: TextRange, { savedRanges, selectedRanges }: Marks): Mark {
  if (overlapsAny(range, selectedRanges)) return 'selected';
  return overlapsAny(range, savedRanges) ? 'saved' : 'none';
}

/** Cuts a cell where its mark changes, as between a saved word and the comma after it. */
export function splitCellByMarks(cell: Cell, lineMarks: Marks): CellPart[] {
  // This runs for every cell on the screen, so the ranges of the other cells are dropped first.
  const overlapsCell = ({ start, end }: TextRange) => start < cell.end && cell.start < end;
  const marks = {
    savedRanges: lineMarks.savedRanges.filter(overlapsCell),
    selectedRanges: lineMarks.selectedRanges.filter(overlapsCell),
  };
  const innerOffsets = [...marks.savedRanges, ...marks.selectedRanges]
    .flatMap(({ start, end }) => [start, end])
    .filter((offset) => cell.start < offset && offset < cell.end)
    .sort((first, second) => first - second);
  const parts: CellPart[] = [];
  for (const end of new Set([...innerOffsets, cell.end])) {
    const previous = parts[parts.length - 1];
    const start = previous?.end ?? cell.start;
    const mark = getMark({ start, end }, marks);
    if (previous?.mark === mark) previous.end = end;
    else parts.push({ start, end, mark });
  }
  return parts;
}
