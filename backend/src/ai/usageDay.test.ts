import fc from 'fast-check';
import { expect, it } from 'vitest';

import { calculateUsageDay } from './usageDay';

it.each([
  ['Asia/Kathmandu', '2027-01-11T09:00:00Z', '2027-01-11T18:15:00.000Z'],
  ['Pacific/Kiritimati', '2027-01-11T10:00:00Z', '2027-01-12T10:00:00.000Z'],
  ['America/New_York', '2027-03-14T05:00:00Z', '2027-03-15T04:00:00.000Z'],
  ['America/New_York', '2027-11-07T04:00:00Z', '2027-11-08T05:00:00.000Z'],
  // Clocks in Havana skip this midnight.
  ['America/Havana', '2027-03-13T12:00:00Z', '2027-03-14T05:00:00.000Z'],
])('ends the day in %s that includes %s at %s', (timeZone, now, expectedResetAt) => {
  expect(calculateUsageDay(new Date(now), timeZone).resetAt.toISOString()).toBe(expectedResetAt);
});

it('keeps the midnight after a change to a zone with the same offset', () => {
  const day = calculateUsageDay(new Date('2027-01-11T09:00:00Z'), 'Europe/Paris', 'Europe/Berlin');
  expect(day.resetAt.toISOString()).toBe('2027-01-11T23:00:00.000Z');
});

it('never ends a day earlier because of a change of zone', () => {
  const timeZone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const time = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2029-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(time, timeZone, timeZone, (now, nextZone, previousZone) => {
      const { resetAt } = calculateUsageDay(now, nextZone, previousZone);
      return resetAt > now && resetAt >= calculateUsageDay(now, previousZone).resetAt;
    }),
    { seed: 1, numRuns: 500 },
  );
});
