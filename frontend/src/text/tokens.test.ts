import { LANGUAGES, type Language } from '@phrasefinch/contract/languages';
import fc from 'fast-check';

import { splitIntoCharacters, tokenizeSentence } from './tokens';

function joinTokens(sentence: string, language: Language): string {
  return tokenizeSentence(sentence, language)
    .map(({ text }) => text)
    .join('|');
}

describe('tokenizeSentence', () => {
  it.each<[description: string, language: Language, sentence: string, expected: string]>([
    [
      'keeps apostrophes and hyphens inside words',
      'en',
      "'It’s well-known'—isn't it?",
      "It’s|well-known|isn't|it",
    ],
    [
      'keeps numbers and initialisms whole',
      'en',
      'U.S. R&D cost 1,000.50 at 9:30.',
      'U.S.|R&D|cost|1,000.50|at|9:30',
    ],
    [
      'keeps addresses whole',
      'en',
      'See https://example.com/a or a.b@example.com.',
      'See|https://example.com/a|or|a.b@example.com',
    ],
    ['keeps a soft hyphen inside its word', 'de', 'Wörter\u00adbuch', 'Wörter\u00adbuch'],
    ['keeps a combining accent on its letter', 'es', '¿Que\u0301 tal?', 'Que\u0301|tal'],
    ['splits off French elisions', 'fr', "L’été qu'il aime", "L’|été|qu'|il|aime"],
    [
      'keeps fixed French words whole',
      'fr',
      "aujourd'hui quelqu'un a rendez-vous",
      "aujourd'hui|quelqu'un|a|rendez-vous",
    ],
    [
      'splits off hyphenated French pronouns',
      'fr',
      'A-t-il dit donne-le-moi, peut-être ?',
      'A|il|dit|donne|le|moi|peut-être',
    ],
    ['splits Korean at spaces', 'ko', '저는 밥을 먹었어요.', '저는|밥을|먹었어요'],
    [
      'segments Traditional Chinese',
      'zh-Hant',
      '我們在圖書館學習中文。',
      '我們|在|圖書館|學習|中文',
    ],
    [
      'prefers the probable Chinese reading to the longest',
      'zh-Hans',
      '研究生命起源',
      '研究|生命|起源',
    ],
    [
      'keeps a Chinese name and numeral whole',
      'zh-Hans',
      '王小明买了三十五本书',
      '王小明|买|了|三十五|本|书',
    ],
    ['keeps a Chinese idiom whole', 'zh-Hans', '别画蛇添足', '别|画蛇添足'],
    ['keeps Latin words whole in Chinese', 'zh-Hans', '我用iPhone 15拍照', '我|用|iPhone|15|拍照'],
    ['joins a Japanese verb with its endings', 'ja', '歌が使われた。', '歌|が|使われた'],
    [
      'joins a Japanese adjective with its endings',
      'ja',
      '静かな店は高くなかった。',
      '静かな|店|は|高くなかった',
    ],
    ['joins a verbal noun with する', 'ja', '一人で勉強しています。', '一人|で|勉強して|います'],
    ['keeps the copula apart from a noun', 'ja', 'それが問題でした。', 'それ|が|問題|でした'],
    ['keeps 々 inside its word', 'ja', '人々は時々来る。', '人々|は|時々|来る'],
    ['keeps an unlisted katakana word whole', 'ja', 'スマホを買う', 'スマホ|を|買う'],
    ['segments half-width and decomposed kana', 'ja', 'ﾊﾟﾝを食へ\u3099た', 'ﾊﾟﾝ|を|食へ\u3099た'],
    ['finds no word in punctuation and emoji', 'en', '… — 👨‍👩‍👧 ❤️!', ''],
  ])('%s', (_description, language, sentence, expected) => {
    expect(joinTokens(sentence, language)).toBe(expected);
  });

  it('gives UTF-16 offsets after an emoji', () => {
    expect(tokenizeSentence('😀猫', 'ja')).toEqual([{ text: '猫', start: 2, end: 3 }]);
  });
});

describe('splitIntoCharacters', () => {
  it('returns each character, and Latin words whole', () => {
    expect(splitIntoCharacters('𠮷のCD、か\u3099').map(({ text }) => text)).toEqual([
      '𠮷',
      'の',
      'CD',
      'か\u3099',
    ]);
  });
});

describe('tokenizeSentence properties', () => {
  const unit = fc.oneof(
    fc.constantFrom(..."al1 .'-中国人食べたっーカｶﾞヿ々𠮷한😀。\u3099\u00ad"),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  const inputs = [
    fc.string({ unit, maxLength: 40, size: 'max' }),
    fc.constantFrom(...LANGUAGES),
  ] as const;
  const options = { seed: 1, numRuns: 2000 };

  it('returns ordered, non-empty slices of the sentence', () => {
    fc.assert(
      fc.property(...inputs, (sentence, language) =>
        tokenizeSentence(sentence, language).every(
          ({ text, start, end }, index, tokens) =>
            text !== '' &&
            text === sentence.slice(start, end) &&
            start >= (tokens[index - 1]?.end ?? 0),
        ),
      ),
      options,
    );
  });

  it('puts every letter in a token', () => {
    // Babel would expand a literal with its own Unicode version, which differs from the engine's.
    const letters = new RegExp('\\p{L}', 'gu');
    fc.assert(
      fc.property(...inputs, (sentence, language) => {
        expect(joinTokens(sentence, language).match(letters)).toEqual(sentence.match(letters));
      }),
      options,
    );
  });
});
