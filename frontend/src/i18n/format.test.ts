import { formatBytes, formatPastDay, formatTimestamp } from './format';
import { initializeI18n } from './i18n';

beforeAll(initializeI18n);

it.each([
  [0, '0 kB'],
  [412_300, '413 kB'],
  [1_640_000, '1.6 MB'],
  [5_000_000, '5 MB'],
  [262_400_000, '262 MB'],
  [2_340_000_000, '2.3 GB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatBytes(sizeBytes)).toBe(expected);
});

it.each([
  [0, '0:00'],
  [228_900, '3:48'],
  [3_725_000, '1:02:05'],
])('formats the position %d ms as %s', (positionMs, expected) => {
  expect(formatTimestamp(positionMs)).toBe(expected);
});

it('formats a minute before midnight as yesterday', () => {
  expect(
    formatPastDay(new Date(2027, 0, 10, 23, 59).getTime(), new Date(2027, 0, 11, 0, 1).getTime()),
  ).toBe('Yesterday');
});
