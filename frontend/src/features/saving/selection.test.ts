import { parseSpan } from '@/features/bank/testing/spans';
import { createSurface } from '@/text/ranges';
import { splitIntoCharacters } from '@/text/tokens';

import { findNearestFrameIndex, toggleUnit } from './selection';

describe('findNearestFrameIndex', () => {
  const frames = [
    { x: 0, y: 0, width: 100, height: 28 },
    { x: 100, y: 0, width: 100, height: 28 },
    { x: 0, y: 28, width: 50, height: 28 },
  ];

  it.each([
    ['inside a frame', { x: 120, y: 10 }, 1],
    ['past the end of a short line', { x: 150, y: 30 }, 2],
    ['above the first line', { x: 20, y: -80 }, 0],
    ['below the last line', { x: 190, y: 300 }, 2],
  ])('resolves a point %s', (_name, point, expectedIndex) => {
    expect(findNearestFrameIndex(frames, point)).toBe(expectedIndex);
  });
});

describe('toggleUnit', () => {
  it.each([
    ['extends a range', '[make do] with it', 'with', 'make do with'],
    ['includes the punctuation between neighbours', '[yes], please', 'please', 'yes, please'],
    ['leaves a gap', '[gibt] Geld aus', 'aus', 'gibt … aus'],
    ['splits a range', '[turn it off]', 'it', 'turn … off'],
    ['closes a gap', '[turn] it [off]', 'it', 'turn it off'],
    ['removes one character', '[图书馆]', '馆', '图书'],
    ['removes the only unit', 'a [rose]', 'rose', ''],
  ])('%s', (_name, markedSentence, unitText, expectedSurface) => {
    const { sentence, ranges } = parseSpan(markedSentence);
    const start = sentence.indexOf(unitText);
    const unit = { start, end: start + unitText.length };
    const nextRanges = toggleUnit(ranges, splitIntoCharacters(sentence), unit);
    expect(createSurface(sentence, nextRanges)).toBe(expectedSurface);
  });
});
