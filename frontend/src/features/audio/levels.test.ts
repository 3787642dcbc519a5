import { normalizeLevel, resampleLevels } from './levels';

describe('normalizeLevel', () => {
  it.each([
    [-160, 0],
    [-27.5, 0.5],
    [0, 1],
    [3, 1],
  ])('maps %d dB to %d', (levelDb, level) => {
    expect(normalizeLevel(levelDb)).toBe(level);
  });
});

describe('resampleLevels', () => {
  it('keeps the peak of each part', () => {
    expect(resampleLevels([0.1, 0.9, 0.4, 0.2], 2)).toEqual([0.9, 0.4]);
  });

  it('stretches a short recording', () => {
    expect(resampleLevels([0.1, 0.9], 4)).toEqual([0.1, 0.1, 0.9, 0.9]);
  });

  it('gives no bars without measurements', () => {
    expect(resampleLevels([], 4)).toEqual([]);
  });
});
