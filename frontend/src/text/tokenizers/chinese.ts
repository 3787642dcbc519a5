import { getChineseLexiconLines } from '../generated/chineseLexicon';
import type { TextRange } from '../ranges';
import { createLexicon, getEntryValue, type LexiconEntry } from './lexicon';
import { getCharacterEnd } from './wordPatterns';

// Costs are negative log probabilities in tenths of a nat. A word's entry holds its cost. A single
// character's entry also holds its cost at each position of a name that the lexicon lacks.
const WORD_COST = 0;
const NAME_START_COST = 1;
const NAME_MIDDLE_COST = 2;
const NAME_END_COST = 3;

const UNKNOWN_CHARACTER_COST = 200;
const MAX_NAME_LENGTH = 6;
const NUMERAL_COST = 90;
const NUMERAL = /第?[〇零一二两兩三四五六七八九十百千万萬亿億]{1,16}/y;

const lexicon = createLexicon(getChineseLexiconLines);

/** Returns the most probable words of `run`, a string of Chinese characters, as ranges into it. */
export function segmentChinese(run: string): TextRange[] {
  const pathCosts = new Float64Array(run.length + 1).fill(Infinity, 1);
  const wordStarts = new Uint32Array(run.length + 1);
  const entriesByStart = Array.from({ length: run.length }, (_, start) =>
    lexicon.findEntries(run, start),
  );

  function addWord(start: number, end: number, wordCost: number): void {
    const pathCost = (pathCosts[start] ?? Infinity) + wordCost;
    if (pathCost < (pathCosts[end] ?? 0)) {
      pathCosts[end] = pathCost;
      wordStarts[end] = start;
    }
  }

  function getCharacterEntry(offset: number): LexiconEntry | undefined {
    const entry = entriesByStart[offset]?.[0];
    return entry?.end === offset + 1 ? entry : undefined;
  }

  function addNames(start: number): void {
    const firstEntry = getCharacterEntry(start);
    if (!firstEntry) return;
    let prefixCost = getEntryValue(firstEntry, NAME_START_COST);
    for (let offset = start + 1; offset < start + MAX_NAME_LENGTH; offset++) {
      const entry = getCharacterEntry(offset);
      if (!entry) return;
      addWord(start, offset + 1, prefixCost + getEntryValue(entry, NAME_END_COST));
      prefixCost += getEntryValue(entry, NAME_MIDDLE_COST);
    }
  }

  entriesByStart.forEach((entries, start) => {
    addWord(start, getCharacterEnd(run, start), UNKNOWN_CHARACTER_COST);
    for (const entry of entries) addWord(start, entry.end, getEntryValue(entry, WORD_COST));
    addNames(start);
    NUMERAL.lastIndex = start;
    if (NUMERAL.test(run)) addWord(start, NUMERAL.lastIndex, NUMERAL_COST);
  });

  const words: TextRange[] = [];
  for (let end = run.length; end > 0; end = wordStarts[end] ?? 0) {
    words.push({ start: wordStarts[end] ?? 0, end });
  }
  return words.reverse();
}
