import { describe, expect, it } from 'vitest';

import { joinJapaneseInflections, parseTreebank } from './treebank';

function parseTokens(text: string, rows: string[]) {
  const conllu = [`# text = ${text}`, ...rows.map((row) => row.replaceAll(' ', '\t')), '', ''].join(
    '\n',
  );
  return parseTreebank(conllu).flatMap(({ tokens }) => tokens);
}

describe('parseTreebank', () => {
  it('returns a multiword token once, as it is written', () => {
    expect(
      parseTokens('del mar', ['1-2 del _ _', '1 de de ADP', '2 el el DET', '3 mar mar NOUN']),
    ).toEqual([
      { form: 'del', lemma: 'de', partOfSpeech: 'ADP', start: 0, end: 3 },
      { form: 'mar', lemma: 'mar', partOfSpeech: 'NOUN', start: 4, end: 7 },
    ]);
  });

  it('names a token that its sentence lacks', () => {
    expect(() => parseTokens('sol', ['1 mar mar NOUN'])).toThrow('Token "mar" is missing');
  });
});

describe('joinJapaneseInflections', () => {
  it('joins auxiliaries and て to a verb, and not to a noun', () => {
    const rows = [
      '1 使わ 使う VERB',
      '2 れ れる AUX',
      '3 て て SCONJ',
      '4 雨 雨 NOUN',
      '5 だ だ AUX',
    ];
    const words = joinJapaneseInflections(parseTokens('使われて雨だ', rows));
    expect(words.map(({ form }) => form)).toEqual(['使われて', '雨', 'だ']);
  });
});
