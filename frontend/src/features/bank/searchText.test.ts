import fc from 'fast-check';

import { createSearchMask } from './searchText';

describe('createSearchMask', () => {
  it('sets one bit for each distinct letter', () => {
    expect(createSearchMask('abba')).toBe(0b110);
  });

  it('gives a text every bit of any query that it contains', () => {
    const text = fc.string({ unit: 'grapheme' });
    fc.assert(
      fc.property(text, text, text, (prefix, query, suffix) => {
        const queryMask = createSearchMask(query);
        expect(createSearchMask(prefix + query + suffix) & queryMask).toBe(queryMask);
      }),
      { seed: 11 },
    );
  });
});
