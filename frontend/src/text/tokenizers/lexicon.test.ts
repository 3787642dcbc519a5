import { createLexicon } from './lexicon';

const LINES = 'a\t1\nab\t2\nabcd\t3\nb\t4\nz\t5\n';

describe('findEntries', () => {
  it('returns every word at the offset, shortest first', () => {
    expect(createLexicon(() => LINES).findEntries('zabcde', 1)).toEqual([
      { end: 2, encodedValues: '1' },
      { end: 3, encodedValues: '2' },
      { end: 5, encodedValues: '3' },
    ]);
  });

  it('finds the last word', () => {
    expect(createLexicon(() => LINES).findEntries('zz', 0)).toEqual([
      { end: 1, encodedValues: '5' },
    ]);
  });

  it('returns nothing for an unlisted character', () => {
    expect(createLexicon(() => LINES).findEntries('c', 0)).toEqual([]);
  });
});

describe('createLexicon', () => {
  it('does not load the lines before the first search', () => {
    const getLines = jest.fn(() => LINES);
    createLexicon(getLines);
    expect(getLines).not.toHaveBeenCalled();
  });
});
