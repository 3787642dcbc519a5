import { beforeAll, expect, it } from 'vitest';

import { describeError } from '../importing/importCommand';
import type { SourceEntry } from '../importing/sourceEntry';
import { readFixture } from '../testing/fixtures';

const CSV = String.raw`word,phonetic,definition,translation,collins,bnc,frq,exchange
ferry,"'f${'\u0454'}ri",,"n. 渡船, 渡口\n[法] 摆渡权",2,4000,6000,s:ferries/p:ferried
went,,,go的过去式,,0,0,0:go/1:p
was,,,be的过去式,,0,0,
see,si:,,"n. 教区\nvt. 看见, 查看, 参观, 理解",5,50,60,p:saw
stall,,,"n. 厩, 货摊",,0,0,
can,,,"vt. 装罐",2,0,0,
nominated,,,a. 被提名的,,10000,0,0:nominate/1:dp
nominal,,,a. 名义上的,,10000,0,
go to,,,[计] 转到,,0,0,
`;

let entries: SourceEntry[];

function findEntry(headword: string, glossLang = 'zh-Hans') {
  return entries.find((entry) => entry.headword === headword && entry.glossLang === glossLang);
}

function listGlosses(headword: string) {
  return findEntry(headword)?.senses.map(({ gloss }) => gloss);
}

beforeAll(async () => {
  entries = await readFixture('ecdict', CSV);
});

it('drops markup and technical senses', () => {
  expect(listGlosses('ferry')).toEqual(['渡船，渡口']);
});

it('replaces lookalike letters in phonetics', () => {
  expect(findEntry('ferry')?.reading).toBe('ˈfɛri');
});

it('reads forms from the exchange column', () => {
  expect(findEntry('ferry')?.forms).toMatchObject([
    { form: 'ferries' },
    { form: 'ferried', partOfSpeech: 'verb' },
  ]);
});

it.each([
  ['went', 'go'],
  ['was', 'be'],
])('turns the note on %s into a form of %s', (form, headword) => {
  expect(findEntry(form)).toMatchObject({ senses: [], forms: [{ form, headword }] });
});

it('scores a rare participle below another word of its rank', () => {
  expect([findEntry('nominated')?.score, findEntry('nominal')?.score]).toEqual([35, 40]);
});

it('puts the most frequent part of speech first', () => {
  expect(findEntry('see')?.senses.map(({ partOfSpeech }) => partOfSpeech)).toEqual([
    'verb',
    'verb',
    'noun',
  ]);
});

it('puts first the terms that CC-CEDICT confirms', () => {
  expect(listGlosses('stall')).toEqual(['货摊，厩']);
});

it('credits WordNet for its examples', () => {
  expect(findEntry('see')?.sources).toEqual(['ecdict', 'wordnet']);
});

it('takes English glosses from WordNet', () => {
  expect(findEntry('see', 'en')?.senses[0]?.gloss).toBe(
    'perceive by sight or have the power to perceive by sight',
  );
});

it('gives a function word a labelled first sense from the supplement', () => {
  expect(findEntry('can')).toMatchObject({
    senses: [{ gloss: '能，可以' }, { gloss: '装罐' }],
    sources: expect.arrayContaining(['supplement']),
  });
});

it('leaves out multiword jargon', () => {
  expect(findEntry('go to')).toBeUndefined();
});

it('names the missing columns', async () => {
  expect(await readFixture('ecdict', 'word;translation\n').catch(describeError)).toContain(
    'lacks the comma-separated columns word',
  );
});
