import { expect, it } from 'vitest';

import { readFixture } from '../testing/fixtures';

function formatElement(name: string, features: Record<string, string>, children = ''): string {
  const feats = Object.entries(features).map(([att, val]) => `<feat att="${att}" val="${val}"/>`);
  return `<${name}>${feats.join('')}${children}</${name}>`;
}

function readEntry(equivalents: Record<string, string>[]) {
  const sense = equivalents.map((features) => formatElement('Equivalent', features)).join('');
  const children = [
    formatElement('Lemma', { writtenForm: '먹다' }),
    formatElement('WordForm', { type: '발음', pronunciation: '먹따' }),
    formatElement(
      'Sense',
      {},
      sense + formatElement('SenseExample', { type: '문장', example: '밥을 먹었다.' }),
    ),
  ];
  return readFixture(
    'krdict',
    formatElement('LexicalEntry', { partOfSpeech: '동사' }, children.join('')),
  );
}

it('reads the headword, the pronunciation and the senses', async () => {
  expect(
    await readEntry([{ language: '영어', lemma: 'eat', definition: 'To take food.' }]),
  ).toMatchObject([
    {
      headword: '먹다',
      reading: '먹따',
      glossLang: 'en',
      senses: [
        {
          gloss: 'eat',
          definition: 'To take food.',
          partOfSpeech: 'verb',
          examples: [{ text: '밥을 먹었다.' }],
        },
      ],
    },
  ]);
});

it('writes Japanese glosses in kanji', async () => {
  const [entry] = await readEntry([
    { language: '일본어', lemma: 'たべる【食べる・喰べる】。くう【食う】' },
  ]);
  expect(entry?.senses[0]?.gloss).toBe('食べる、食う');
});

it('uses the definition where a language has no equivalent', async () => {
  const [entry] = await readEntry([
    { language: '영어', lemma: '(no equivalent expression)', definition: 'An ending.' },
  ]);
  expect(entry?.senses[0]?.gloss).toBe('An ending.');
});

it('accepts the control characters in the published files', async () => {
  const [entry] = await readEntry([{ language: '영어', lemma: 'e\bat' }]);
  expect(entry?.senses[0]?.gloss).toBe('eat');
});
