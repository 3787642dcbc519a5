import { isSpacedLanguage, type Language } from '@phrasefinch/contract/languages';

import type { WiktextractRecord } from './wiktextractRecord';
import { isChinese } from '../chineseScripts';
import { createLookupKey } from '../lookupKey';
import { listSeparableVerbPatterns } from '../phrases/patterns';
import { splitWords } from '../phrases/words';

/** These rows of a table describe the word, or name another one. */
const NON_FORM_TAGS = new Set([
  'auxiliary',
  'class',
  'classifier',
  'counter',
  'inflection-template',
  'multiword-construction',
  'romanization',
  'table-tags',
]);
const KANA_PATTERN = /^[\p{Script=Hiragana}\p{Script=Katakana}ー]+$/u;
const REFLEXIVE_PREFIX_PATTERN = /^(?:se |s'|sich )/;

/** Tables write "nous mangeons" and "des Fuchses", of which a learner taps the last word. */
function extractForm(lang: Language, form: string, headwordKey: string): string | undefined {
  if (!isSpacedLanguage(lang)) return /[a-z]/i.test(form) ? undefined : form;
  const text = form.replace(/!$/, '');
  const headWord = headwordKey.replace(REFLEXIVE_PREFIX_PATTERN, '');
  const isMultiword = text.includes(' ') || (lang === 'fr' && /^j['’]/.test(text));
  if (headWord.includes(' ')) return isMultiword ? text : undefined;
  if (!isMultiword) return text;
  if (text.includes('+')) return undefined;

  const words = splitWords(lang, text).flatMap((word) => word.keys);
  const lastTwoWords = words.slice(-2).join(' ');
  if (lang === 'de' && listSeparableVerbPatterns(lastTwoWords, headWord).length > 0)
    return lastTwoWords;
  // Another initial means an auxiliary, as in "ausgemacht haben".
  return words.at(-1)?.startsWith(headWord.charAt(0)) ? words.at(-1) : undefined;
}

export function listTableForms(lang: Language, record: WiktextractRecord): string[] {
  const headwordKey = createLookupKey(record.word);
  return record.forms
    .filter(({ tags }) => !tags.some((tag) => NON_FORM_TAGS.has(tag)))
    .flatMap(({ form }) => extractForm(lang, form, headwordKey) ?? []);
}

function findKanaReading({ word, forms, sounds }: WiktextractRecord): string | undefined {
  const rubyReading = forms
    .find(({ tags }) => tags.includes('canonical'))
    ?.ruby?.reduce((text, [kanji = '', kana = '']) => text.replace(kanji, kana), word);
  const transliteration = forms.find(({ tags }) => tags.includes('transliteration'))?.form;
  return [word, rubyReading, transliteration, ...sounds.map((sound) => sound.other)].find(
    (text) => text && KANA_PATTERN.test(text),
  );
}

export function findReading(lang: Language, record: WiktextractRecord): string | undefined {
  const { sounds } = record;
  if (lang === 'ja') return findKanaReading(record);
  if (isChinese(lang)) {
    const pinyin = sounds.find(({ tags }) => tags.includes('Mandarin') && tags.includes('Pinyin'));
    return pinyin?.zh_pron?.replace(/ \(.*/, '');
  }
  const ipa = sounds.find((sound) => sound.ipa)?.ipa?.replace(/^[/[\\]|[/\]\\]$/g, '');
  return sounds.find((sound) => sound.hangeul)?.hangeul ?? ipa;
}
