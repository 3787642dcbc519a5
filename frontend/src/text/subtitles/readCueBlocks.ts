import type { MultilineCue } from './cues';
import { parseTimingLine } from './timingLine';

// "\r\r\n" is one line break: it comes from converting a Windows file to Windows line endings.
const LINE_BREAK = /\r{0,2}\n|\r/;
const CUE_NUMBER = /^\d+$/;
const WEBVTT_SIGNATURE = /^WEBVTT\b/;
const METADATA_BLOCK = /^(?:(?:WEBVTT|NOTE)(?:\s|$)|(?:STYLE|REGION)$)/;

interface SourceLine {
  text: string;
  timing: ReturnType<typeof parseTimingLine>;
  /** Follows a line that is empty or holds only spaces. */
  startsBlock: boolean;
  /** Follows an empty line. Only that ends a WebVTT cue. */
  followsEmptyLine: boolean;
}

/** Returns the lines that are not blank. */
function readSourceLines(source: string): SourceLine[] {
  const lines: SourceLine[] = [];
  let startsBlock = true;
  let followsEmptyLine = false;
  for (const rawLine of source.split(LINE_BREAK)) {
    // trim also removes the byte order marks inside concatenated files.
    const text = rawLine.trim();
    if (text) lines.push({ text, timing: parseTimingLine(text), startsBlock, followsEmptyLine });
    startsBlock = !text;
    followsEmptyLine = !rawLine || (startsBlock && followsEmptyLine);
  }
  return lines;
}

function hasCueNumbers(lines: SourceLine[]): boolean {
  const firstTimingIndex = lines.findIndex((line) => line.timing);
  return CUE_NUMBER.test(lines[firstTimingIndex - 1]?.text ?? '');
}

/** Tells the name or number before a timing line from the last line of the previous cue. */
function isCueIdentifier(line: SourceLine, timingLine: SourceLine, isNumber: boolean): boolean {
  return isNumber
    ? line.startsBlock || !timingLine.startsBlock
    : line.startsBlock && !timingLine.startsBlock;
}

/**
 * Splits SRT or WebVTT into cues whose lines still hold markup. A cue runs from one timing line
 * to the next, since real files omit and add blank lines and cue numbers.
 */
export function readCueBlocks(source: string): { blocks: MultilineCue[]; unreadableCount: number } {
  const lines = readSourceLines(source);
  const isWebVtt = WEBVTT_SIGNATURE.test(lines[0]?.text ?? '');
  const isNumbered = hasCueNumbers(lines);
  const blocks: MultilineCue[] = [];
  let unreadableCount = 0;
  /** The lines of the open cue, or undefined outside a readable cue. */
  let cueLines: string[] | undefined;

  lines.forEach((line, index) => {
    const { text, timing, startsBlock } = line;
    const nextLine = lines[index + 1];
    if (timing === 'unreadable') {
      unreadableCount += 1;
      cueLines = undefined;
      return;
    }
    if (timing) {
      const hasTextBelow = nextLine !== undefined && !nextLine.startsBlock && !nextLine.timing;
      cueLines = timing.trailingText && !hasTextBelow ? [timing.trailingText] : [];
      blocks.push({ startMs: timing.startMs, endMs: timing.endMs, lines: cueLines });
      return;
    }

    const isNumber = isNumbered && CUE_NUMBER.test(text);
    if (nextLine?.timing && isCueIdentifier(line, nextLine, isNumber)) return;

    const isAfterCueText = cueLines?.length !== 0;
    if (isNumber && startsBlock && isAfterCueText && !nextLine?.startsBlock) {
      // A numbered block whose timing line is missing or beyond recognition.
      unreadableCount += 1;
      cueLines = undefined;
    } else if (startsBlock && METADATA_BLOCK.test(text)) {
      cueLines = undefined;
    } else if (isWebVtt && line.followsEmptyLine && isAfterCueText) {
      cueLines = undefined;
    } else {
      cueLines?.push(text);
    }
  });
  return { blocks, unreadableCount };
}
