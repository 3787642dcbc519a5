import fc from 'fast-check';

import { createSurface, mergeRanges, splitByRanges } from './ranges';

describe('mergeRanges', () => {
  it('sorts ranges and merges those that overlap or touch', () => {
    const ranges = [
      { start: 8, end: 9 },
      { start: 0, end: 3 },
      { start: 2, end: 4 },
      { start: 4, end: 5 },
    ];
    expect(mergeRanges(ranges)).toEqual([
      { start: 0, end: 5 },
      { start: 8, end: 9 },
    ]);
  });

  it('drops empty ranges', () => {
    expect(mergeRanges([{ start: 2, end: 2 }])).toEqual([]);
  });
});

describe('createSurface', () => {
  it('marks the gap between ranges', () => {
    expect(
      createSurface('Er gibt Geld aus.', [
        { start: 3, end: 7 },
        { start: 13, end: 16 },
      ]),
    ).toBe('gibt … aus');
  });
});

describe('splitByRanges', () => {
  it('marks the parts inside ranges', () => {
    expect(splitByRanges('a big cat', [{ start: 2, end: 5 }])).toEqual([
      { text: 'a ', start: 0, isInRange: false },
      { text: 'big', start: 2, isInRange: true },
      { text: ' cat', start: 5, isInRange: false },
    ]);
  });

  it('returns parts that concatenate to the sentence, whatever the ranges', () => {
    const ranges = fc.array(fc.record({ start: fc.nat(15), end: fc.nat(15) }));
    fc.assert(
      fc.property(fc.string(), ranges, (sentence, textRanges) => {
        expect(
          splitByRanges(sentence, textRanges)
            .map(({ text }) => text)
            .join(''),
        ).toBe(sentence);
      }),
      { seed: 1 },
    );
  });
});
