import { getVerdict } from './examRules';

it.each([
  ['perfect', { score: 10, total: 10 }, null],
  ['better', { score: 6, total: 10 }, { score: 11, total: 20 }],
  ['good', { score: 7, total: 10 }, { score: 14, total: 20 }],
  ['low', { score: 6, total: 10 }, null],
  ['unscored', { score: 0, total: 0 }, null],
])('gives the verdict %s for %o after %o', (expected, score, previousScore) => {
  expect(getVerdict(score, previousScore)).toBe(expected);
});
