import { createCardPrompt } from './cardPrompt';

function createCard(sentence: string, meaning: string | null) {
  return {
    item: {
      id: 'id',
      kind: 'word' as const,
      surface: 'Cheers',
      reading: null,
      meaning,
      note: null,
    },
    context: { sentence, ranges: [{ start: 0, end: 6 }], segmentId: null },
  };
}

it('blanks an item without a meaning if its sentence has other words', () => {
  expect(createCardPrompt(createCard('Cheers, Anna!', null)).canBlank).toBe(true);
});

it('blanks a whole sentence if the item has a meaning', () => {
  expect(createCardPrompt(createCard('Cheers!', '乾杯')).canBlank).toBe(true);
});

it('does not blank a whole sentence that has no meaning', () => {
  expect(createCardPrompt(createCard('Cheers!', '')).canBlank).toBe(false);
});

it('uses the surface as the sentence of an item without a context', () => {
  expect(createCardPrompt({ ...createCard('', '乾杯'), context: null })).toMatchObject({
    sentence: 'Cheers',
    ranges: [{ start: 0, end: 6 }],
  });
});
