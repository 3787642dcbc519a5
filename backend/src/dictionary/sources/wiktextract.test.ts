import { expect, it } from 'vitest';

import { findEditionCode } from './wiktextract';
import { describeError } from '../importing/importCommand';
import { readFixture } from '../testing/fixtures';

function readRecord(record: object) {
  const defaults = { lang_code: 'es', word: 'ir', pos: 'verb', senses: [{ glosses: ['to go'] }] };
  return readFixture('wiktionary', JSON.stringify({ ...defaults, ...record }), 'en');
}

async function listForms(record: object): Promise<string[] | undefined> {
  const [entry] = await readRecord(record);
  return entry?.forms.map(({ form }) => form).filter((form) => form !== entry.headword);
}

it('shortens a gloss, and keeps the whole as the definition', async () => {
  const [entry] = await readRecord({ senses: [{ glosses: ['(intransitive) to go [+a (to)]'] }] });
  expect(entry?.senses).toMatchObject([
    { gloss: 'to go', definition: '(intransitive) to go [+a (to)]' },
  ]);
});

it('keeps three synonyms in a gloss', async () => {
  const [entry] = await readRecord({ senses: [{ glosses: ['big; large; great; huge'] }] });
  expect(entry?.senses[0]?.gloss).toBe('big; large; great');
});

it('scores a numeral as a common word', async () => {
  const [entry] = await readRecord({ word: 'dos', pos: 'num', senses: [{ glosses: ['two'] }] });
  expect(entry?.score).toBe(48);
});

it('moves obsolete senses last', async () => {
  const senses = [{ glosses: ['to wend'], tags: ['obsolete'] }, { glosses: ['to go'] }];
  const [entry] = await readRecord({ senses });
  expect(entry?.senses.map(({ gloss }) => gloss)).toEqual(['to go', 'to wend']);
});

it.each([
  { glosses: ['third-person singular of ir'], form_of: [{ word: 'ir' }] },
  { glosses: ['inflection of "ir"'] },
])('turns the sense $glosses into a form', async (sense) => {
  const [entry] = await readRecord({ word: 'va', senses: [sense] });
  expect([entry?.senses, entry?.forms[0]]).toMatchObject([[], { form: 'va', headword: 'ir' }]);
});

it("keeps a German table's separated forms, and not its auxiliaries", async () => {
  const forms = [
    { form: 'gibt aus' },
    { form: 'haben', tags: ['auxiliary'] },
    { form: 'ausgegeben haben' },
  ];
  expect(await listForms({ lang_code: 'de', word: 'ausgeben', forms })).toEqual(['gibt aus']);
});

it("strips the pronouns from a French table's forms", async () => {
  const forms = [{ form: 'nous aimons' }, { form: 'j’aime' }, { form: 'avoir + past participle' }];
  expect(await listForms({ lang_code: 'fr', word: 'aimer', forms })).toEqual(['aimons', 'aime']);
});

it('builds a Japanese reading from ruby', async () => {
  const forms = [{ form: '走る', tags: ['canonical'], ruby: [['走', 'はし']] }];
  const [entry] = await readRecord({ lang_code: 'ja', word: '走る', forms });
  expect(entry?.reading).toBe('はしる');
});

it('lists a Chinese word in both scripts', async () => {
  expect(await readRecord({ lang_code: 'zh', word: '書' })).toMatchObject([
    { lang: 'zh-Hans', headword: '书' },
    { lang: 'zh-Hant', headword: '書' },
  ]);
});

it('skips other languages', async () => {
  expect(await readRecord({ lang_code: 'it' })).toEqual([]);
});

it.each([
  ['/data/de-en.jsonl.gz', 'en'],
  ['/data/fr-extract.jsonl.gz', 'fr'],
  ['/data/kaikki.org-dictionary-German.jsonl.gz', 'en'],
  ['https://kaikki.org/jawiktionary/raw-wiktextract-data.jsonl.gz', 'ja'],
  ['/data/raw-wiktextract-data.jsonl.gz', undefined],
])('finds the edition of %s', (location, expectedCode) => {
  expect(findEditionCode(location)).toBe(expectedCode);
});

it('asks for the edition when the name does not tell', async () => {
  expect(await readFixture('wiktionary', '{}').catch(describeError)).toContain(
    '--edition must name',
  );
});

it('names a line that is not JSON', async () => {
  expect(await readFixture('wiktionary', '{}\n{"word"', 'en').catch(describeError)).toContain(
    'Line 2 is not',
  );
});

it('names a line whose lang_code is not a string', async () => {
  expect(await readRecord({ lang_code: ['es'] }).catch(describeError)).toMatch(
    /Line 1 is not a Wiktextract record.*lang_code/s,
  );
});

it('ignores the case of lang_code and spaces around it', async () => {
  expect(await readRecord({ lang_code: ' ES' })).toMatchObject([{ lang: 'es' }]);
});

it('skips a redirect, which has no lang_code', async () => {
  expect(await readFixture('wiktionary', '{"title":"Ir","redirect":"ir"}', 'en')).toEqual([]);
});

it('scores a short adverb above a noun of the same spelling', async () => {
  const [adverb] = await readRecord({ lang_code: 'fr', word: 'pas', pos: 'adv' });
  const [noun] = await readRecord({ lang_code: 'fr', word: 'pas', pos: 'noun' });
  expect([adverb?.score, noun?.score]).toEqual([76, 33]);
});
