import type { PartOfSpeech } from '@phrasefinch/contract/dictionary';

import type { SourceForm } from '../importing/sourceEntry';
import { INFLECTION_PENALTY } from '../scores';

/** One line of the translation column. */
export interface TranslationLine {
  partOfSpeech: PartOfSpeech | undefined;
  terms: string[];
  /** The line starts with a field label, such as [计] for computing. */
  isTechnical: boolean;
}

const PARTS_OF_SPEECH = new Map(
  Object.entries<PartOfSpeech>({
    n: 'noun',
    pl: 'noun',
    v: 'verb',
    vt: 'verb',
    vi: 'verb',
    aux: 'verb',
    a: 'adjective',
    adj: 'adjective',
    adv: 'adverb',
    pron: 'pronoun',
    art: 'determiner',
    prep: 'preposition',
    conj: 'conjunction',
    int: 'interjection',
    interj: 'interjection',
    num: 'numeral',
    pref: 'affix',
    suf: 'affix',
    suff: 'affix',
    comb: 'affix',
    phr: 'phrase',
  }),
);
const LINE_BREAK_PATTERN = /(?:\\r)?\\n|\r?\n/;
const PART_OF_SPEECH_PATTERN = /^([a-z]+)\.(?:\s*&?\s*[a-z]+\.)*\s*/;
const LABEL_PATTERN = /\[[^\]]*\]=?|<[^>]*>|〈[^〉]*〉|【[^】]*】/g;
const FORM_NAME_PATTERN =
  /的\s*(?:过去|现在|名词复数|复数|第三人称|单数第三|比较级|最高级|ing形式)/;
/** As in "go的过去式", the past tense of go. */
const FORM_NOTE_PATTERN = new RegExp(
  `([a-z][a-z'-]*)\\s*${FORM_NAME_PATTERN.source}[^,，;；()（）]*`,
  'gi',
);
const TERM_PATTERN = /(?:[(（][^)）]*[)）]|[^,，;；])+/g;
/** The exchange column's codes for the past tense and the two participles. */
const VERB_FORM_CODES = /^[pdi]+$/;
/** ECDICT's phonetics hold Cyrillic and Greek lookalikes, and ASCII stand-ins for IPA. */
const PHONETIC_REPLACEMENTS: [RegExp, string][] = [
  [/(?:[;；]|[,.] ).*/, ''],
  [/ә/g, 'ə'],
  [/[єε]/g, 'ɛ'],
  [/['ˊ]/g, 'ˈ'],
  [/[,.]/g, 'ˌ'],
  [/:/g, 'ː'],
  [/\^/g, 'ɡ'],
  [/\\+/g, 'ɜ'],
];

export function parsePhonetic(phonetic: string): string | undefined {
  if (phonetic === '') return undefined;
  const ipa = PHONETIC_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    phonetic,
  ).trim();
  return /^[\p{L}\p{M} ()-]+$/u.test(ipa) ? ipa : undefined;
}

/** Splits the translation column, without its labels and its notes on inflection. */
export function parseTranslation(translation: string): TranslationLine[] {
  return translation.split(LINE_BREAK_PATTERN).flatMap((rawLine) => {
    const line = rawLine
      .replace(FORM_NOTE_PATTERN, '')
      .replace(/[(（]\s*[)）]/g, '')
      .trim();
    const text = line.replace(PART_OF_SPEECH_PATTERN, '');
    const terms = (text.replace(LABEL_PATTERN, '').match(TERM_PATTERN) ?? [])
      .map((term) => term.replace(/\.{3,}/g, '…').trim())
      .filter((term) => /[\p{L}\p{N}]/u.test(term));
    const partOfSpeech = PARTS_OF_SPEECH.get(PART_OF_SPEECH_PATTERN.exec(line)?.[1] ?? '');
    return terms.length > 0 ? [{ partOfSpeech, terms, isTechnical: text.startsWith('[') }] : [];
  });
}

/** Returns the first definition in the English column, whose long lines are wrapped and indented. */
export function parseDefinition(definition: string): string | undefined {
  const [firstLine] = definition.replace(/\\n\s+/g, ' ').split(LINE_BREAK_PATTERN);
  return firstLine?.replace(/^(?:[a-z]+\. (?:& )?|[nvasr] )+/, '').trim() || undefined;
}

function createForm(form: string, code: string, headword?: string): SourceForm {
  const partOfSpeech = VERB_FORM_CODES.test(code) ? 'verb' : undefined;
  return { form, headword, partOfSpeech, penalty: INFLECTION_PENALTY };
}

/** Reads "p:went/d:gone" as forms of word, and "0:go/1:p" or a note as word being a form of go. */
export function parseForms(word: string, exchange: string, translation: string): SourceForm[] {
  const forms: SourceForm[] = [];
  for (const field of exchange.split('/')) {
    const [code = '', value] = field.split(':');
    if (!value || code === '1') continue;
    const ownCodes = /1:(\w+)/.exec(exchange)?.[1] ?? '';
    forms.push(code === '0' ? createForm(word, ownCodes, value) : createForm(value, code));
  }
  if (exchange.includes('0:') || !FORM_NAME_PATTERN.test(translation)) return forms;
  const notes = Array.from(translation.replaceAll('\\n', '\n').matchAll(FORM_NOTE_PATTERN));
  return [...forms, ...notes.map(([, headword]) => createForm(word, '', headword))];
}
