import type { Language } from '@phrasefinch/contract/languages';

import { parseSpan } from '@/features/bank/testing/spans';
import { createSurface } from '@/text/ranges';
import { tokenizeSentence } from '@/text/tokens';

import { buildQuestions } from './buildQuestions';
import { listContentWords } from './materialSpans';
import type { ItemSubject, QuestionDraft, QuestionSource } from './types';
import { createSeededRandom, FOUR_WORDS } from '../testing/banks';

function createItem(markedSentence: string, fields: Partial<ItemSubject> = {}): ItemSubject {
  const span = parseSpan(markedSentence);
  const surface = createSurface(span.sentence, span.ranges);
  return {
    ...span,
    itemId: surface,
    surface,
    lemma: null,
    reading: null,
    meaning: null,
    priority: 1,
    ...fields,
  };
}

const FILLERS = FOUR_WORDS.map((sentence) => createItem(sentence));
const MEANINGS = ['攤位', '麵團', '潮汐', '圍裙'];
const FILLERS_WITH_MEANINGS = FILLERS.map((item, index) => ({
  ...item,
  meaning: MEANINGS[index] ?? null,
}));

function createSource(items: ItemSubject[], language: Language = 'en'): QuestionSource {
  const lines = items.map(({ sentence }) => ({
    sentence,
    segmentId: null,
    tokens: tokenizeSentence(sentence, language),
  }));
  return { language, items, lines, unsavedWords: [], generatedQuestions: [] };
}

/** Returns every question that can be asked about `item`. */
function askAbout(
  item: ItemSubject,
  otherItems = FILLERS,
  language: Language = 'en',
): QuestionDraft[] {
  const source = createSource([item, ...otherItems], language);
  return buildQuestions(
    source,
    { questionCount: 10, itemIds: [item.itemId] },
    createSeededRandom(1),
  );
}

function findCloze(drafts: QuestionDraft[]): QuestionDraft | undefined {
  return drafts.find(({ type }) => type === 'cloze');
}

function listOptions(drafts: QuestionDraft[]): string[] {
  return drafts.flatMap(({ options }) => options);
}

describe('an exam', () => {
  it('has 10 different questions from 4 items with no meanings and no materials', () => {
    const drafts = buildQuestions(
      { ...createSource(FILLERS), lines: [] },
      { questionCount: 10 },
      createSeededRandom(1),
    );
    expect(
      new Set(drafts.map(({ type, prompt, surface }) => `${type} ${prompt} ${surface}`)).size,
    ).toBe(10);
  });

  it('is shorter, and repeats nothing, when the bank runs out', () => {
    expect(
      buildQuestions(createSource(FILLERS), { questionCount: 20 }, createSeededRandom(1)),
    ).toHaveLength(12);
  });

  it('mixes the local question types evenly', () => {
    const drafts = buildQuestions(
      createSource(FILLERS_WITH_MEANINGS),
      { questionCount: 6 },
      createSeededRandom(1),
    );
    expect(drafts.map(({ type }) => type).sort()).toEqual([
      'cloze',
      'cloze',
      'listening',
      'listening',
      'meaning',
      'meaning',
    ]);
  });

  it('asks first about an item of priority 7 more often than about three of priority 1 together', () => {
    const source = createSource(
      FILLERS.map((item) => ({ ...item, priority: item.surface === 'tide' ? 7 : 1 })),
    );
    const random = createSeededRandom(1);
    const drafts = Array.from({ length: 200 }).flatMap(() =>
      buildQuestions(source, { questionCount: 1 }, random),
    );
    expect(drafts.filter(({ surface }) => surface === 'tide').length).toBeGreaterThan(120);
  });

  it.each([0, 1, 2, 3])('puts about a quarter of the right answers at index %i', (index) => {
    const random = createSeededRandom(1);
    const drafts = Array.from({ length: 100 }).flatMap(() =>
      buildQuestions(createSource(FILLERS), { questionCount: 10 }, random),
    );
    expect(drafts.filter(({ answerIndex }) => answerIndex === index).length / 1000).toBeCloseTo(
      0.25,
      1,
    );
  });
});

describe('a prompt', () => {
  it('blanks both occurrences of a repeated word', () => {
    expect(findCloze(askAbout(createItem('Bread is [bread], after all.')))?.prompt).toBe(
      '___ is ___, after all.',
    );
  });

  it('leaves a longer word that only contains the answer', () => {
    expect(findCloze(askAbout(createItem('The [car] has a red carpet.')))?.prompt).toBe(
      'The ___ has a red carpet.',
    );
  });

  it('is no cloze when the item is the whole sentence', () => {
    expect(askAbout(createItem('[Welcome]!')).map(({ type }) => type)).toEqual(['listening']);
  });

  it('shows the meaning as a hint', () => {
    expect(
      findCloze(askAbout(createItem('We took the [ferry] home.', { meaning: '渡輪' })))?.hint,
    ).toBe('渡輪');
  });

  it('drops a hint that spells out the lemma', () => {
    const item = createItem('We saw two [geese] there.', {
      lemma: 'goose',
      meaning: 'plural of goose',
    });
    expect(findCloze(askAbout(item))?.hint).toBeNull();
  });
});

describe('distractors', () => {
  it.each([
    ['lemma', { lemma: 'go' }],
    ['sense', { meaning: '走，離開' }],
  ])('never share the %s of the answer', (_name, fields) => {
    const item = createItem('They [went] home early.', { lemma: 'go', meaning: '去；離開' });
    const otherItems = [createItem('It has [gone] now.', fields), ...FILLERS.slice(0, 3)];
    expect(listOptions(askAbout(item, otherItems))).not.toContain('gone');
  });

  it('never sound like the answer of a listening question', () => {
    const item = createItem('We need more [flour] today.', { reading: 'ˈflaʊər' });
    const otherItems = [
      createItem('She picked a [flower].', { reading: '/flaʊər/' }),
      ...FILLERS.slice(0, 3),
    ];
    const drafts = askAbout(item, otherItems).filter(({ type }) => type === 'listening');
    expect(new Set(listOptions(drafts))).toEqual(new Set(['flour', 'stall', 'dough', 'tide']));
  });

  it('take a capital when the blank starts the sentence', () => {
    const cloze = findCloze(askAbout(createItem('[Honey] is sold here.'), FILLERS.slice(0, 3)));
    expect(cloze?.options.sort()).toEqual(['Dough', 'Honey', 'Stall', 'Tide']);
  });

  it('have the gaps of a sentence pattern', () => {
    const cloze = findCloze(askAbout(createItem('It is [not only] cheap [but also] good.')));
    expect(cloze?.options.map((option) => option.split(' … ').length)).toEqual([2, 2, 2, 2]);
  });

  it('are phrases for a phrase, even if the bank has only words', () => {
    const cloze = findCloze(askAbout(createItem('The match was [called off] today.')));
    expect(cloze?.options.map((option) => option.split(' ').length)).toEqual([2, 2, 2, 2]);
  });

  it('are in the script of the answer', () => {
    const otherItems = [
      '[学校]へ行く。',
      '[電車]に乗る。',
      '[天気]がいい。',
      '[ホテル]に泊まる。',
      '[カメラ]を買う。',
      '[ピアノ]を弾く。',
    ].map((sentence) => createItem(sentence));
    const cloze = findCloze(askAbout(createItem('毎晩[テレビ]を見ます。'), otherItems, 'ja'));
    expect(cloze?.options.sort()).toEqual(['カメラ', 'テレビ', 'ピアノ', 'ホテル']);
  });
});

describe('content words', () => {
  it.each<[Language, string, string[]]>([
    ['en', 'Because Maria sold 1200 loaves, they celebrated.', ['sold', 'loaves', 'celebrated']],
    ['es', 'Aunque estaba en Madrid, compró naranjas.', ['compró', 'naranjas']],
    ['ja', '天気がいいのでホテルへ', ['天気', 'ホテル']],
    ['zh-Hant', '我們因為颱風取消了', ['颱風', '取消']],
  ])('in %s leave out function words, names and numbers', (language, sentence, expected) => {
    const line = { sentence, segmentId: null, tokens: tokenizeSentence(sentence, language) };
    expect(listContentWords([line], language).map(({ surface }) => surface)).toEqual(expected);
  });
});
