interface Timing {
  startMs: number;
  endMs: number;
  /** Dialogue on the timing line itself. Cue settings and coordinates are left out. */
  trailingText: string;
}

// Machine translation of a whole file leaves full-width separators, spaces and shortened arrows.
const TIMESTAMP = String.raw`(?:(\d{1,4})[:：] ?)?(\d{1,3})[:：] ?(\d{1,2})(?:[,.:，] ?(\d{1,9}))?`;
const ARROW = String.raw`(?:[-–—][-–— ]{0,3}(?:>|&gt;)|→)`;
const TIMING_LINE = new RegExp(
  String.raw`^(?:\d+\s+)?${TIMESTAMP}\s*${ARROW}\s*${TIMESTAMP}(?=\s|$|[a-z]+:)`,
);
const START_GROUP_INDEX = 1;
const END_GROUP_INDEX = 5;

const STANDARD_ARROW = '-->';
const CUE_SETTING = /^\w+:\S/;
/** More precise than a time of day such as 10:30, which dialogue can contain. */
const PRECISE_TIME = /\d[:：] ?\d{1,2}[:.,：，] ?\d/;
const TWO_LEADING_TIMES = /^\d+:\d+[:.,]\d[\d:.,]*[^\p{L}\d:.,]+\d+:\d+[:.,]\d/u;

function readTimestampMs(match: RegExpExecArray, groupIndex: number): number {
  const hours = Number(match[groupIndex] ?? 0);
  const minutes = Number(match[groupIndex + 1]);
  const seconds = Number(match[groupIndex + 2]);
  // The digits are a decimal fraction: ",5" is 500 ms.
  const milliseconds = Number((match[groupIndex + 3] ?? '').padEnd(3, '0').slice(0, 3));
  return ((hours * 60 + minutes) * 60 + seconds) * 1000 + milliseconds;
}

/**
 * Returns undefined for a line of any other kind, dialogue with an arrow in it included.
 * `line` is trimmed.
 */
export function parseTimingLine(line: string): Timing | 'unreadable' | undefined {
  const hasStandardArrow = line.includes(STANDARD_ARROW);
  if (!hasStandardArrow && !PRECISE_TIME.test(line)) return undefined;

  const match = TIMING_LINE.exec(line);
  if (!match) {
    const isTiming = hasStandardArrow ? PRECISE_TIME.test(line) : TWO_LEADING_TIMES.test(line);
    return isTiming ? 'unreadable' : undefined;
  }
  const remainder = line.slice(match[0].length).trim();
  return {
    startMs: readTimestampMs(match, START_GROUP_INDEX),
    endMs: readTimestampMs(match, END_GROUP_INDEX),
    trailingText: CUE_SETTING.test(remainder) ? '' : remainder,
  };
}
