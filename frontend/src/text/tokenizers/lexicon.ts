// A lexicon is one string of "word\tvalues\n" lines, sorted by UTF-16 code unit and searched in
// place. Hermes maps a string literal from the bytecode file, so there is nothing to parse or build.

/** A value is stored as the character with this code plus the value, which is always printable. */
export const LEXICON_VALUE_OFFSET = 0x4e00;

export interface LexiconEntry {
  /** The offset in the searched text at which the word ends. */
  end: number;
  encodedValues: string;
}

export interface Lexicon {
  /** Returns the entries whose word occurs in `text` at `start`, shortest first. */
  findEntries(text: string, start: number): LexiconEntry[];
}

export function getEntryValue(entry: LexiconEntry, index: number): number {
  return entry.encodedValues.charCodeAt(index) - LEXICON_VALUE_OFFSET;
}

/** Returns the offset of the first line from `low` to `high` that does not sort before `prefix`. */
function findLowerBound(lines: string, prefix: string, low: number, high: number): number {
  while (low < high) {
    const lineStart = lines.lastIndexOf('\n', ((low + high) >> 1) - 1) + 1;
    if (lines.slice(lineStart, lineStart + prefix.length) < prefix) {
      low = lines.indexOf('\n', lineStart) + 1;
    } else {
      high = lineStart;
    }
  }
  return low;
}

/** Creates a lexicon that calls `getLines` on first use. */
export function createLexicon(getLines: () => string): Lexicon {
  const boundsByFirstCode = new Map<number, { low: number; high: number }>();
  let loadedLines: string | undefined;

  function getBounds(lines: string, firstCode: number) {
    let bounds = boundsByFirstCode.get(firstCode);
    if (!bounds) {
      const low = findLowerBound(lines, String.fromCharCode(firstCode), 0, lines.length);
      const high = findLowerBound(lines, String.fromCharCode(firstCode + 1), low, lines.length);
      bounds = { low, high };
      boundsByFirstCode.set(firstCode, bounds);
    }
    return bounds;
  }

  function findEntries(text: string, start: number): LexiconEntry[] {
    const lines = (loadedLines ??= getLines());
    const bounds = getBounds(lines, text.charCodeAt(start));
    const entries: LexiconEntry[] = [];
    let lineStart = bounds.low;
    for (let end = start + 1; end <= text.length; end++) {
      const prefix = text.slice(start, end);
      if (!lines.startsWith(prefix, lineStart)) {
        lineStart = findLowerBound(lines, prefix, lineStart, bounds.high);
        if (!lines.startsWith(prefix, lineStart)) break;
      }
      const wordEnd = lineStart + prefix.length;
      if (lines[wordEnd] === '\t') {
        entries.push({
          end,
          encodedValues: lines.slice(wordEnd + 1, lines.indexOf('\n', wordEnd)),
        });
      }
    }
    return entries;
  }

  return { findEntries };
}
