import { DAY_MS } from '@/i18n/calendarDays';

import { calculatePriority } from './priority';

const NOW = 1_000 * DAY_MS;

function calculateForWord(inputs: Partial<Parameters<typeof calculatePriority>[0]>) {
  return calculatePriority(
    {
      kind: 'word',
      dueAt: NOW + 20 * DAY_MS,
      examWrongTimes: [],
      revealFreeRevisitCount: 0,
      ...inputs,
    },
    NOW,
  );
}

it.each([
  ['a word', {}, 1],
  ['a phrase', { kind: 'phrase' as const }, 2],
  ['a word that is due', { dueAt: NOW }, 2],
  ['a word with two recent wrong answers', { examWrongTimes: [NOW, NOW - DAY_MS] }, 7],
  [
    'a word answered wrongly just under 14 days ago',
    { examWrongTimes: [NOW - 14 * DAY_MS + 1] },
    4,
  ],
  ['a word answered wrongly 14 days ago', { examWrongTimes: [NOW - 14 * DAY_MS] }, 1],
  ['a word with three reveal-free revisits', { revealFreeRevisitCount: 3 }, -0.5],
])('calculates the priority of %s', (_name, inputs, expectedPriority) => {
  expect(calculateForWord(inputs).priority).toBe(expectedPriority);
});

it('is valid between the nearest past and future changes', () => {
  expect(
    calculateForWord({ examWrongTimes: [NOW - 15 * DAY_MS, NOW - 10 * DAY_MS] }),
  ).toMatchObject({
    priorityValidFrom: NOW - DAY_MS,
    priorityExpiresAt: NOW + 4 * DAY_MS,
  });
});

it('never expires for a due item without recent wrong answers', () => {
  expect(calculateForWord({ dueAt: NOW }).priorityExpiresAt).toBeNull();
});
