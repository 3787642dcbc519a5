import { expect, it } from 'vitest';

import { formatPinyin } from './ccCedict';
import { readFixture } from '../testing/fixtures';

it.each([
  ['nu:3 hai2', 'nǚ hái'],
  ['Zhong1 guo2', 'Zhōng guó'],
  ['liu2 shui3', 'liú shuǐ'],
  ['zhe4 r5', 'zhèr'],
  ['kou3 xiao4 de5', 'kǒu xiào de'],
])('formats %s as %s', (numberedPinyin, expectedPinyin) => {
  expect(formatPinyin(numberedPinyin)).toBe(expectedPinyin);
});

it('writes a reference in the script of each entry', async () => {
  const entries = await readFixture(
    'cc-cedict',
    '台大 台大 [Tai2 da4] /abbr. for 臺灣大學|台湾大学[Tai2 wan1]/',
  );
  expect(entries.map(({ senses }) => senses[0]?.gloss)).toEqual([
    'abbr. for 臺灣大學',
    'abbr. for 台湾大学',
  ]);
});

it('moves a surname last and drops classifiers', async () => {
  const [entry] = await readFixture('cc-cedict', '馬 马 [ma3] /surname Ma/horse/CL:匹[pi3]/');
  expect(entry?.senses.map(({ gloss }) => gloss)).toEqual(['horse', 'surname Ma']);
});

it('puts the everyday sense of a grammar word first', async () => {
  const [entry] = await readFixture('cc-cedict', '跟 跟 [gen1] /heel/to go with/with/');
  expect(entry?.senses.map(({ gloss }) => gloss)).toEqual(['with', 'heel', 'to go with']);
});

it('turns a variant into a form of the standard spelling', async () => {
  const [entry] = await readFixture('cc-cedict', '喫 吃 [chi1] /variant of 吃[chi1]/');
  expect(entry).toMatchObject({
    senses: [],
    forms: [{ form: '吃' }, { form: '喫', headword: '吃' }],
  });
});
