import { expect, it } from 'vitest';

import { describeError } from '../importing/importCommand';
import { readFixture } from '../testing/fixtures';

const DOCTYPE = '<!DOCTYPE JMdict [<!ENTITY v1 "Ichidan verb"><!ENTITY uk "usually kana">]>';
const SPELLINGS = '<k_ele><keb>食べる</keb></k_ele><r_ele><reb>たべる</reb></r_ele>';

function readEntry(senses: string) {
  return readFixture('jmdict', `${DOCTYPE}<JMdict><entry>${SPELLINGS}${senses}</entry></JMdict>`);
}

it('makes an entry for each supported gloss language', async () => {
  const entries = await readEntry(`
    <sense><pos>&v1;</pos><gloss>to eat</gloss><gloss>to have (a meal)</gloss></sense>
    <sense><gloss xml:lang="dut">eten</gloss></sense>
    <sense><gloss xml:lang="fre">manger</gloss></sense>`);
  expect(entries).toMatchObject([
    {
      glossLang: 'en',
      headword: '食べる',
      reading: 'たべる',
      senses: [{ gloss: 'to eat; to have' }],
    },
    { glossLang: 'fr', senses: [{ gloss: 'manger', partOfSpeech: 'verb' }] },
  ]);
});

it('uses kana as the headword of a word that is usually written so', async () => {
  const [entry] = await readEntry('<sense><misc>&uk;</misc><gloss>to eat</gloss></sense>');
  expect(entry?.headword).toBe('たべる');
});

it('credits Tatoeba for examples', async () => {
  const [entry] = await readEntry(`<sense><gloss>to eat</gloss><example>
    <ex_sent xml:lang="jpn">魚を食べる。</ex_sent><ex_sent xml:lang="eng">I eat fish.</ex_sent>
    </example></sense>`);
  expect(entry).toMatchObject({
    senses: [{ examples: [{ text: '魚を食べる。', translation: 'I eat fish.' }] }],
    sources: ['jmdict', 'tatoeba'],
  });
});

it('refuses a truncated document', async () => {
  expect(await readFixture('jmdict', '<JMdict><entry>').catch(describeError)).toContain(
    'unclosed tag',
  );
});
