import type { DictionaryQuery, DictionaryResponse } from '@phrasefinch/contract/dictionary';
import { type Language, LANGUAGES } from '@phrasefinch/contract/languages';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { importEntries } from './importing/importEntries';
import { registerDictionaryRoutes } from './routes';
import { createSourceEntry } from './testing/fixtures';
import { createTestServer, type TestServer } from '../testing/testServer';

/** Each string is a headword, then its listed forms. */
const WORDS: Partial<Record<Language, string[]>> = {
  en: [
    'go/went',
    'call/called',
    'make/made',
    'not',
    'do',
    'ferry',
    'Polish',
    'polish',
    'call off',
    'make do',
    'make do with',
    "make up one's mind",
    'not only ... but also',
    'all',
    'all the',
    'by and large',
    'take sth into account',
    'take/took',
  ],
  es: ['hablar/hablaron', 'dar/da/dio', 'darse cuenta'],
  fr: ['homme', "aujourd'hui", 'dire/dit', 'avoir/a', 'avoir besoin de', 'œuvre'],
  de: ['gehen/gegangen', 'geben/gibt', 'ausgeben/gibt aus', 'Tür', 'Essen', 'essen'],
  ja: ['食べる', '勉強', '話す', '静か', '気', '気をつける', '今日', '今日は'],
  ko: ['먹다', '학교', '공부', '공부하다', '비디오', '마음', '마음에 들다'],
  'zh-Hant': ['書/书', '莫名', '莫名其妙', '研究', '研究生'],
};

let testServer: TestServer;
let headers: Record<string, string>;

function requestEntry(query: Partial<Record<keyof DictionaryQuery, string>>) {
  return testServer.server.inject({ url: '/dict', query, headers });
}

async function getEntry(query: Partial<DictionaryQuery>): Promise<DictionaryResponse> {
  return (await requestEntry(query)).json();
}

function createSenses(gloss: string) {
  return [{ gloss, examples: [] }];
}

beforeAll(async () => {
  testServer = await createTestServer(registerDictionaryRoutes);
  ({ headers } = await testServer.createAccount());
  const listedEntries = LANGUAGES.flatMap((lang) =>
    (WORDS[lang] ?? []).map((line) => {
      const [headword = '', ...forms] = line.split('/');
      return createSourceEntry(lang, headword, forms);
    }),
  );
  await importEntries(testServer.database, 'wiktionary', [
    ...listedEntries,
    createSourceEntry('en', 'see', ['saw'], { score: 80 }),
    createSourceEntry('en', 'saw', [], { score: 40 }),
    createSourceEntry('en', 'book', [], {
      senses: [
        { gloss: 'volume', partOfSpeech: 'noun', examples: [] },
        { gloss: 'reserve', partOfSpeech: 'verb', examples: [] },
      ],
      forms: [{ form: 'booked', partOfSpeech: 'verb', penalty: 10 }],
    }),
    createSourceEntry('ja', '人', [], { reading: 'じん', score: 52 }),
    createSourceEntry('ja', '人', [], { reading: 'ひと', score: 50 }),
    createSourceEntry('ja', '後', [], {
      reading: 'あと',
      score: 69,
      senses: [{ gloss: 'behind', partOfSpeech: 'noun', examples: [] }],
    }),
    createSourceEntry('ja', '後', [], {
      reading: 'ご',
      score: 54,
      senses: [{ gloss: 'after', partOfSpeech: 'noun', examples: [] }],
    }),
    createSourceEntry('en', 'breaded', [], { score: 42 }),
  ]);
  await importEntries(testServer.database, 'ecdict', [
    createSourceEntry('en', 'bread', ['breaded'], {
      glossLang: 'zh-Hans',
      senses: createSenses('面包'),
    }),
  ]);
  await importEntries(testServer.database, 'demo', [
    createSourceEntry('en', 'bread', [], { glossLang: 'zh-Hant', senses: createSenses('示範') }),
  ]);
});
afterAll(() => testServer.close());

describe('GET /dict', () => {
  it('answers with the best entry at the top level', async () => {
    expect(await getEntry({ lang: 'en', headword: 'ferry' })).toEqual({
      headword: 'ferry',
      reading: null,
      senses: [{ gloss: 'meaning of ferry', examples: [] }],
      glossLang: 'en',
      isGlossConverted: false,
      sources: ['wiktionary'],
      otherEntries: [],
      isPartialMatch: false,
      phrase: null,
    });
  });

  it.each<[Language, string, string]>([
    ['en', 'went', 'go'],
    ['en', 'Went', 'go'],
    ['en', '“ferry,”', 'ferry'],
    ['en', 'ferries', 'ferry'],
    ['en', 'don’t', 'do'],
    ['en', 'polish', 'polish'],
    ['en', 'Polish', 'Polish'],
    ['en', 'called off', 'call off'],
    ['en', 'called … off', 'call off'],
    ['en', 'made up her mind', "make up one's mind"],
    ['en', 'not only … but also', 'not only ... but also'],
    ['es', 'hablaron', 'hablar'],
    ['es', 'dámelo', 'dar'],
    ['fr', 'l’homme', 'homme'],
    ['fr', "aujourd'hui", "aujourd'hui"],
    ['fr', 'dit-il', 'dire'],
    ['fr', 'oeuvre', 'œuvre'],
    ['de', 'gegangen', 'gehen'],
    ['de', 'gibt … aus', 'ausgeben'],
    ['de', 'Haustür', 'Tür'],
    ['de', 'essen', 'essen'],
    ['de', 'Essen', 'Essen'],
    ['ja', '食べました', '食べる'],
    ['ja', '勉強した', '勉強'],
    ['ja', '話せる', '話す'],
    ['ja', '話しそうだ', '話す'],
    ['ja', '静かな', '静か'],
    ['ja', '気をつけて', '気をつける'],
    ['ko', '먹었어요', '먹다'],
    ['ko', '학교에서', '학교'],
    ['ko', '공부했어요', '공부하다'],
    ['ko', '뮤직비디오를', '비디오'],
    ['ko', '마음에 들어요', '마음에 들다'],
    ['zh-Hant', '书', '書'],
  ])('resolves %s %s to %s', async (lang, headword, expectedHeadword) => {
    expect((await getEntry({ lang, headword })).headword).toBe(expectedHeadword);
  });

  it('puts a frequent lemma before a rare exact match', async () => {
    expect(await getEntry({ lang: 'en', headword: 'saw' })).toMatchObject({
      headword: 'see',
      otherEntries: [{ headword: 'saw' }],
    });
  });

  it('puts first the senses that fit the inflection', async () => {
    const { senses } = await getEntry({ lang: 'en', headword: 'booked' });
    expect(senses.map(({ gloss }) => gloss)).toEqual(['reserve', 'volume']);
  });

  it('chooses a Japanese homograph by its reading in context', async () => {
    const { reading } = await getEntry({ lang: 'ja', headword: '人', followingText: 'が多い' });
    expect(reading).toBe('ひと');
  });

  it('chooses a Japanese homograph by the word before it', async () => {
    const query = { precedingText: 'メキシコ', headword: '人', followingText: 'が多い' };
    expect((await getEntry({ lang: 'ja', ...query })).reading).toBe('じん');
  });

  it.each<[Language, string, boolean]>([
    ['de', 'Haustür', true],
    ['ko', '뮤직비디오를', true],
    ['zh-Hant', '書桌', true],
    ['en', 'ferries', false],
    ['ko', '학교에서', false],
    ['ja', '勉強した', false],
  ])('reports isPartialMatch for %s %s as %s', async (lang, headword, isPartialMatch) => {
    expect(await getEntry({ lang, headword })).toMatchObject({ isPartialMatch });
  });

  it('puts a suffix before a more frequent homograph, which stays on offer', async () => {
    expect(await getEntry({ lang: 'ja', precedingText: '変更', headword: '後' })).toMatchObject({
      reading: 'ご',
      otherEntries: [{ reading: 'あと' }],
    });
  });

  it('prefers a lemma with glosses in the base language to a form with English ones', async () => {
    const { headword } = await getEntry({ lang: 'en', baseLang: 'zh-Hans', headword: 'breaded' });
    expect(headword).toBe('bread');
  });

  it('converts Chinese glosses to the base script, and says so', async () => {
    expect(await getEntry({ lang: 'en', baseLang: 'zh-Hant', headword: 'bread' })).toMatchObject({
      senses: [{ gloss: '麵包' }],
      glossLang: 'zh-Hant',
      isGlossConverted: true,
    });
  });

  it('leaves out the demo entry when a real source has the word', async () => {
    expect(await getEntry({ lang: 'en', baseLang: 'zh-Hant', headword: 'bread' })).toMatchObject({
      sources: ['ecdict'],
      otherEntries: [],
    });
  });

  it('falls back to English glosses', async () => {
    expect((await getEntry({ lang: 'fr', baseLang: 'ko', headword: 'homme' })).glossLang).toBe(
      'en',
    );
  });
});

describe('the phrase that starts at the headword', () => {
  it.each<[Language, string, string, string, string[]]>([
    ['en', 'made', ' do with less.', 'make do with', [' do with']],
    ['en', 'made', 'do with less.', 'make do with', ['do with']],
    ['en', 'called', 'it off', 'call off', ['off']],
    ['en', 'called', ' it off at noon', 'call off', ['off']],
    ['en', 'called', ' the whole trip off.', 'call off', ['off']],
    ['en', 'took', ' his age into account', 'take sth into account', ['into account']],
    ['en', 'not', ' only cheap, but also good', 'not only ... but also', [' only', 'but also']],
    ['es', 'dio', ' cuenta ayer', 'darse cuenta', [' cuenta']],
    ['fr', 'a', ' besoin d’eau', 'avoir besoin de', [' besoin d’']],
    ['de', 'gibt', ' sein ganzes Geld aus.', 'ausgeben', ['aus']],
    ['ja', '気', 'をつけてください', '気をつける', ['をつけて']],
    ['ko', '마음에', ' 들어요', '마음에 들다', [' 들어요']],
    ['ko', '마음에', '들어요', '마음에 들다', ['들어요']],
    ['zh-Hant', '莫名', '其妙的事', '莫名其妙', ['其妙']],
  ])(
    'is found for %s %s%s',
    async (lang, headword, followingText, expectedHeadword, expectedTexts) => {
      const { phrase } = await getEntry({ lang, headword, followingText });
      const texts = phrase?.followingRanges.map(({ start, end }) =>
        followingText.slice(start, end),
      );
      expect([phrase?.entry.headword, texts]).toEqual([expectedHeadword, expectedTexts]);
    },
  );

  it.each<[Language, string, string]>([
    ['en', 'called', '. Off we went'],
    ['en', 'called', ', off the record'],
    ['en', 'all', ' the time'],
    ['de', 'gibt', ' Wein aus Italien.'],
    ['ja', '今日', 'は雨です'],
    ['zh-Hant', '研究', '生命'],
  ])('is null for %s %s%s', async (lang, headword, followingText) => {
    expect((await getEntry({ lang, headword, followingText })).phrase).toBeNull();
  });

  it('is the answer when the word itself has no entry', async () => {
    expect(
      await getEntry({ lang: 'en', headword: 'by', followingText: ' and large' }),
    ).toMatchObject({
      headword: 'by and large',
      phrase: { followingRanges: [{ start: 0, end: 10 }] },
    });
  });
});

describe('failures', () => {
  it.each([
    [{ lang: 'en', headword: 'zzyzx' }, 404, 'notFound'],
    [{ lang: 'zh-Hans', headword: '书' }, 404, 'dictionaryNotInstalled'],
    [{ lang: 'it', headword: 'ciao' }, 400, 'invalidRequest'],
    [{ lang: 'en', headword: ' ' }, 400, 'invalidRequest'],
    [{ lang: 'en', headword: 'a'.repeat(201) }, 400, 'invalidRequest'],
  ])('answers case %# with its error code', async (query, statusCode, code) => {
    const response = await requestEntry(query);
    expect([response.statusCode, response.json().code]).toEqual([statusCode, code]);
  });

  it.each(LANGUAGES)('never answers 500 for any %s text', async (lang) => {
    const unit = fc.oneof(
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
      fc.constantFrom(...'\0\\"\'{},.。、… -a食て먹😀𠮷'),
    );
    const text = fc.string({ unit, maxLength: 12 });
    await fc.assert(
      fc.asyncProperty(text, text, text, async (precedingText, headword, followingText) => {
        const response = await requestEntry({ lang, precedingText, headword, followingText });
        expect(response.statusCode).toBeLessThan(500);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
