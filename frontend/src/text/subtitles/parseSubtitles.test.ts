import type { Language } from '@phrasefinch/contract/languages';

import { parseSubtitles } from './parseSubtitles';

const FIRST_TIMING = '00:00:01,000 --> 00:00:02,000';
const SECOND_TIMING = '00:00:03,000 --> 00:00:04,000';

/** Builds an SRT file of consecutive one-second cues. */
function createSrt(...cueTexts: string[]): string {
  return cueTexts
    .map(
      (text, index) => `${index + 1}\n00:00:0${index},000 --> 00:00:0${index + 1},000\n${text}\n`,
    )
    .join('\n');
}

function parseTexts(source: string): string[] {
  return parseSubtitles(source, 'en').cues.map((cue) => cue.text);
}

function parsePairs(source: string, language: Language): (string | undefined)[][] {
  return parseSubtitles(source, language).cues.map((cue) => [cue.text, cue.translation]);
}

describe('timing', () => {
  it.each([
    '00:01:02,500 --> 01:00:00,040',
    '01:02.500 --> 1:00:00.040 align:start position:10%',
    '0:1:2,5-->1:0:0,04',
    '00:01:02:500 --> 01:00:00:040',
    '00:01:02,500000 --> 01:00:00,040000  X1:10 X2:20 Y1:30 Y2:40',
    '00：01：02，500 -> 01: 00: 00,040',
    '7 00:01:02,500 —> 01:00:00,040',
  ])('reads %s', (timing) => {
    expect(parseSubtitles(`${timing}\nHello`, 'en')).toStrictEqual({
      cues: [{ text: 'Hello', startMs: 62_500, endMs: 3_600_040 }],
      skippedCueCount: 0,
    });
  });

  it.each([
    '00:00:0?,000 --> 00:00:09,000',
    '00:00:08,000 -->',
    '00:00:08,000 00:00:09,000',
    '-00:00:08,000 --> 00:00:09,000',
    '00:00:09,000 --> 00:00:08,000',
    'garbled',
  ])('skips and counts a cue timed %s', (timing) => {
    const source = `1\n${FIRST_TIMING}\nOne\n\n2\n${timing}\nLost\n\n3\n${SECOND_TIMING}\nTwo`;
    expect(parseSubtitles(source, 'en')).toMatchObject({
      cues: [{ text: 'One' }, { text: 'Two' }],
      skippedCueCount: 1,
    });
  });

  it('sorts cues by start time', () => {
    expect(parseTexts(`${SECOND_TIMING}\nTwo\n\n${FIRST_TIMING}\nOne`)).toEqual(['One', 'Two']);
  });

  it('finds no cue in a numbered transcript', () => {
    expect(parseSubtitles('1\nHello\n\n2\nAt 10:30', 'en')).toEqual({
      cues: [],
      skippedCueCount: 0,
    });
  });
});

describe('layout', () => {
  it.each([
    ['no blank lines', `1\n${FIRST_TIMING}\nOne\n2\n${SECOND_TIMING}\nTwo`],
    ['no cue numbers', `${FIRST_TIMING}\nOne\n\n${SECOND_TIMING}\nTwo`],
    ['doubled line breaks', createSrt('One', 'Two').replaceAll('\n', '\n\n')],
    ['carriage returns', createSrt('One', 'Two').replaceAll('\n', '\r')],
    ['twice-converted line endings', createSrt('One', 'Two').replaceAll('\n', '\r\r\n')],
    ['padded lines', createSrt('One', 'Two').replaceAll('\n', ' \n\t')],
    ['a title', `Episode 1\n\n${createSrt('One', 'Two')}`],
    ['a second byte order mark', `1\n${FIRST_TIMING}\nOne\n\n\ufeff1\n${SECOND_TIMING}\nTwo`],
    ['text on the timing line', `${FIRST_TIMING} One\n${SECOND_TIMING} Two`],
    ['an end after a cue number', `${createSrt('One', 'Two')}\n3\n`],
    ['an empty cue', createSrt('One', '<i> </i>\u200e', '', 'Two')],
    ['a duplicate', `${FIRST_TIMING}\nOne\n\n${FIRST_TIMING}\n<i>One</i>\n\n${SECOND_TIMING}\nTwo`],
    [
      'WebVTT metadata',
      `WEBVTT\n\nSTYLE\n::cue {}\n\nfirst\n${FIRST_TIMING}\nOne\n\nNOTE a\nb\n\nsecond\n${SECOND_TIMING}\nTwo`,
    ],
  ])('reads a file with %s', (_, source) => {
    expect(parseTexts(source)).toEqual(['One', 'Two']);
  });

  it('keeps a number that ends a cue', () => {
    expect(parseTexts(createSrt('Room\n2', '3', 'Go'))).toEqual(['Room 2', '3', 'Go']);
  });

  it('keeps SRT text after a blank line inside a cue', () => {
    expect(parseTexts(createSrt('One\n\nmore', 'Two'))).toEqual(['One more', 'Two']);
  });
});

describe('cue text', () => {
  it.each([
    ['<B>Stop</B> <font face="Arial" size=2>here</font>', 'Stop here'],
    ['<v.loud Mei Lin><c.red>Wait</c><00:00:00.500> there', 'Wait there'],
    ['{\\an8\\pos(1,2)}Top\\Nline{y:i}', 'Top line'],
    ['{\\p1}m 0 0 l 9 9{\\p0}Sign', 'Sign'],
    ['One<br/>two', 'One two'],
    ['\u001b[32mGreen\u001b[0m', 'Green'],
    ['<ruby>今<rp>(</rp><rt>いま</rt><rp>)</rp>何<rt>なに</ruby>時', '今何時'],
    ['Caf&eacute;&nbsp;&#x1F600; &amp;lt; &lt;i&gt;', 'Café 😀 &lt; <i>'],
    ['雨が\n降る。\n「傘は？」', '雨が降る。「傘は？」'],
    ['他說……\n“好”', '他說……“好”'],
    ['비가\n와요', '비가 와요'],
  ])('turns %j into %j', (cueText, expectedText) => {
    expect(parseTexts(createSrt(cueText))).toEqual([expectedText]);
  });

  it.each([
    '<I wonder why>',
    'If a<b and c>d, stop.',
    'The set {1, 2}',
    'R&D &copy',
    'Paris --> Lyon',
    'Open 10:30 -> 11:00',
    'はい\u3000そうです',
  ])('keeps %j as dialogue', (cueText) => {
    expect(parseTexts(createSrt(cueText))).toEqual([cueText]);
  });
});

describe('rolling captions', () => {
  it('gives each line once, timed by the cue that introduced it', () => {
    expect(parseSubtitles(createSrt('a', 'a', 'a\nb', 'a\nb\nc', 'b\nc\nd'), 'en').cues).toEqual([
      { text: 'a', startMs: 0, endMs: 1000 },
      { text: 'b', startMs: 2000, endMs: 3000 },
      { text: 'c', startMs: 3000, endMs: 4000 },
      { text: 'd', startMs: 4000, endMs: 5000 },
    ]);
  });

  it('joins a line that grows word by word', () => {
    expect(parseSubtitles(createSrt('we', 'we left', 'we left early'), 'en').cues).toEqual([
      { text: 'we left early', startMs: 0, endMs: 3000 },
    ]);
  });

  it('keeps a line that is spoken twice', () => {
    expect(parseTexts(createSrt('go', 'go', 'go\ngo', 'go'))).toEqual(['go', 'go']);
  });

  it('keeps repeated dialogue in an ordinary file', () => {
    expect(parseTexts(createSrt('No.', 'No.', 'No. Never.'))).toEqual(['No.', 'No.', 'No. Never.']);
  });
});

describe('bilingual files', () => {
  it.each<[Language, string[]]>([
    ['en', ['My iPhone broke.', '我的iPhone壞了。']],
    ['zh-Hant', ['我的iPhone壞了。', 'My iPhone broke.']],
  ])('takes the %s line as the text', (language, expectedPair) => {
    expect(parsePairs(createSrt('我的iPhone壞了。\nMy iPhone\nbroke.'), language)).toEqual([
      expectedPair,
    ]);
  });

  it('pairs an English line that quotes a Chinese word', () => {
    expect(parsePairs(createSrt('牌子上寫著出口。\nThe sign says 出口.'), 'en')).toEqual([
      ['The sign says 出口.', '牌子上寫著出口。'],
    ]);
  });

  it('pairs two cues with the same timing', () => {
    expect(parsePairs(`${FIRST_TIMING}\nThanks\n\n${FIRST_TIMING}\n고마워요`, 'ko')).toEqual([
      ['고마워요', 'Thanks'],
    ]);
  });

  it("uses the file's order where Japanese has no kana", () => {
    expect(parsePairs(createSrt('謝謝\nありがとう', '沒事\n大丈夫', '是\nはい'), 'ja')).toEqual([
      ['ありがとう', '謝謝'],
      ['大丈夫', '沒事'],
      ['はい', '是'],
    ]);
  });

  it('keeps a cue that has only the other script', () => {
    expect(parseTexts(createSrt('Yes\nДа', 'Выход', 'No\nНет'))).toEqual(['Yes', 'Выход', 'No']);
  });

  it('does not take a speaker label for Chinese', () => {
    expect(parsePairs(createSrt('（先生）\nおはよう'), 'ja')).toEqual([
      ['（先生）おはよう', undefined],
    ]);
  });

  it('joins the lines when only a few cues mix scripts', () => {
    expect(parseTexts(createSrt('It says\n出口', 'I see.', 'Go.'))[0]).toBe('It says 出口');
  });
});
