import { LANGUAGES, type Language } from '@phrasefinch/contract/languages';
import fc from 'fast-check';

import { splitSentences } from './sentences';

type SplitCase = [description: string, language: Language, expected: string[]];

describe('splitSentences within a paragraph', () => {
  it.each<SplitCase>([
    ['titles', 'en', ['Dr. Lee met Mr. J. A. Smith.', 'They talked.']],
    ['an initialism inside a sentence', 'en', ['The U.S. Army left at 5 p.m. on Monday.']],
    ['an initialism that ends a sentence', 'en', ['She lives in the U.S.', 'He does not.']],
    ['decimals and addresses', 'en', ['Pi is 3.14 on example.com.', 'See No. 5.']],
    ['the word "no"', 'en', ['I said no.', 'Tom left.']],
    ['the pronoun "I"', 'en', ['So do I.', 'Tom does not.']],
    ['closing quotes', 'en', ['He said, “Go.”', '"Why?" she asked.', '(Nobody knew.)', 'Odd.']],
    ['ellipses', 'en', ['Well... maybe.', 'Wait…', 'Who is it?!', 'Me.']],
    ['footnote marks', 'en', ['It is a bird.[1][2]', 'It sings.']],
    ['text without capitals', 'en', ['we went home.', 'then we slept.']],
    ['an emoji after the terminator', 'en', ['We won! 🎉', 'Thanks.']],
    ['German abbreviations', 'de', ['Er mag z. B. Äpfel bzw. Birnen usw.', 'Sie nicht.']],
    [
      'German ordinals',
      'de',
      ['Am 3. Oktober kam Ludwig II. nach Wien.', 'Es war 1870.', 'Regen fiel.'],
    ],
    ['German quotes', 'de', ['„Komm her.“', '»Warum?«, fragte er.', '»Darum.«']],
    ['Spanish', 'es', ['La Sra. Ruiz vive en EE. UU. desde mayo.', '¿Y tú?', '¡Aquí!']],
    ['French', 'fr', ['M. Roy a dit : « Bonjour ! »', '« Ça va ? » demanda-t-il.']],
    ['Korean', 'ko', ['2024. 3. 1. 서울에 갔다.', '"왜요?" 하고 물었다.']],
  ])('handles %s', (_description, language, expected) => {
    expect(splitSentences(expected.join(' '), language)).toEqual(expected);
  });

  it.each<SplitCase>([
    ['Korean typed without spaces', 'ko', ['학생입니다.', '좋아요?']],
    ['Chinese terminators', 'zh-Hant', ['你好！', '圓周率是3.14嗎？', '是……對。']],
    ['Chinese quotes', 'zh-Hans', ['他说：“好。走吧。”', '天黑了。', '“等等！”']],
    ['a straight quote that opens a sentence', 'zh-Hans', ['天黑了。', '"走吧。"', '好。']],
    [
      'a quoted Japanese sentence',
      'ja',
      ['「寒い。帰ろう。」と彼は言った。', '「うん。」', '雨だ。'],
    ],
  ])('handles %s', (_description, language, expected) => {
    expect(splitSentences(expected.join(''), language)).toEqual(expected);
  });
});

describe('splitSentences across lines', () => {
  it('keeps a heading apart from its paragraph', () => {
    expect(splitSentences('A Small Bird\nThe finch sings all day.', 'en')).toEqual([
      'A Small Bird',
      'The finch sings all day.',
    ]);
  });

  it('keeps list items apart, each with its marker', () => {
    expect(splitSentences('Do this:\n1. Mix it.\n2. Bake it\n- then eat', 'en')).toEqual([
      'Do this:',
      '1. Mix it.',
      '2. Bake it',
      '- then eat',
    ]);
  });

  it('keeps unpunctuated lines apart', () => {
    expect(splitSentences('give up\nlook after\ntake off', 'en')).toEqual([
      'give up',
      'look after',
      'take off',
    ]);
  });

  it('rejoins lines wrapped at a fixed width', () => {
    const text =
      'The night train that leaves every Friday from Paris\r\nEst is almost always\r\nfull.';
    expect(splitSentences(text, 'en')).toEqual([
      'The night train that leaves every Friday from Paris Est is almost always full.',
    ]);
  });

  it('rejoins a wrapped German date that looks like a list item', () => {
    expect(
      splitSentences('Die Feier beginnt in diesem Jahr ausnahmsweise am\n3. Oktober.', 'de'),
    ).toEqual(['Die Feier beginnt in diesem Jahr ausnahmsweise am 3. Oktober.']);
  });

  it('rejoins a word broken at a hyphen', () => {
    expect(splitSentences('It is a well-\nknown fact.', 'en')).toEqual([
      'It is a well-known fact.',
    ]);
  });

  it('rejoins wrapped Japanese lines without a space', () => {
    expect(
      splitSentences('昨日は朝から雨が降っていたので図書\n館で本を読みました。', 'ja'),
    ).toEqual(['昨日は朝から雨が降っていたので図書館で本を読みました。']);
  });
});

describe('splitSentences on unclean text', () => {
  it('drops a byte order mark and control characters', () => {
    expect(splitSentences('\ufeffOne\u0000.\u0007 Two.', 'en')).toEqual(['One.', 'Two.']);
  });

  it('turns tabs and no-break spaces into single spaces', () => {
    expect(splitSentences('One\u00a0two.\u00a0Three\t four.', 'en')).toEqual([
      'One two.',
      'Three four.',
    ]);
  });

  it('keeps the no-break space before French punctuation', () => {
    expect(splitSentences('Oui\u202f! Non.', 'fr')).toEqual(['Oui\u202f!', 'Non.']);
  });

  it('returns nothing for blank text', () => {
    expect(splitSentences(' \n\u3000\r\n', 'ja')).toEqual([]);
  });

  it('cuts a long unpunctuated run between words', () => {
    expect(splitSentences('word '.repeat(180), 'en')).toEqual(
      Array(3).fill('word '.repeat(60).trim()),
    );
  });

  it('never cuts a long run inside a surrogate pair', () => {
    expect(splitSentences('𠮷'.repeat(500), 'ja').filter((part) => !/^𠮷+$/u.test(part))).toEqual(
      [],
    );
  });
});

describe('splitSentences properties', () => {
  const unit = fc.constantFrom(
    ...'aB1 .!?…。「」“”"»«-—,中あ한😀\n\u00a0',
    'Dr.',
    '\r\n',
    'word '.repeat(50),
  );
  const inputs = [
    fc.string({ unit, maxLength: 100, size: 'max' }),
    fc.constantFrom(...LANGUAGES),
  ] as const;
  const options = { seed: 1, numRuns: 1000 };

  it('keeps every character but whitespace, in order', () => {
    fc.assert(
      fc.property(...inputs, (text, language) => {
        expect(splitSentences(text, language).join('').replace(/\s/g, '')).toBe(
          text.replace(/\s/g, ''),
        );
      }),
      options,
    );
  });

  it('returns trimmed single lines of 1 to 600 characters', () => {
    fc.assert(
      fc.property(...inputs, (text, language) =>
        splitSentences(text, language).every((sentence) => /^\S(?:.{0,598}\S)?$/.test(sentence)),
      ),
      options,
    );
  });
});
