import { truncateText } from './truncateText';

it('leaves out a surrogate pair that the limit would split', () => {
  expect(truncateText('ab😀', 3)).toBe('ab');
});

it('keeps a surrogate pair that ends at the limit', () => {
  expect(truncateText('ab😀c', 4)).toBe('ab😀');
});
