import path from 'node:path';

import type { PartOfSpeech, Sense } from '@phrasefinch/contract/dictionary';
import type { Language } from '@phrasefinch/contract/languages';
import { z } from 'zod';

import { createSense, moveToFront } from './glosses';
import { findReading, listTableForms } from './wiktextractForms';
import { type WiktextractRecord, wiktextractRecordSchema } from './wiktextractRecord';
import { convertScript, isChinese } from '../chineseScripts';
import { readLines } from '../importing/readInput';
import type { SourceEntry, SourceForm } from '../importing/sourceEntry';
import {
  calculateScore,
  FUNCTION_WORD_SCORE,
  INFLECTION_PENALTY,
  MISMATCH_PENALTY,
  RARE_WORD_SCORE,
} from '../scores';

type WiktextractSense = WiktextractRecord['senses'][number];

/** By Wiktionary's language code. Its Chinese mixes both scripts, so glosses take the first. */
const LANGUAGES_BY_CODE = new Map<unknown, Language[]>([
  ...(['en', 'ja', 'ko', 'es', 'fr', 'de'] as const).map((code): [string, Language[]] => [
    code,
    [code],
  ]),
  ['zh', ['zh-Hans', 'zh-Hant']],
]);
const PARTS_OF_SPEECH: [RegExp, PartOfSpeech][] = [
  [/^noun$/, 'noun'],
  [/^name$/, 'properNoun'],
  [/^verb$/, 'verb'],
  [/^adj/, 'adjective'],
  [/^adv/, 'adverb'],
  [/^pron$/, 'pronoun'],
  [/^(?:det|article|adnominal)/, 'determiner'],
  [/^(?:prep|postp)$/, 'preposition'],
  [/^conj$/, 'conjunction'],
  [/^particle$/, 'particle'],
  [/^int(?:er)?j$/, 'interjection'],
  [/^num$/, 'numeral'],
  [/^(?:classifier|counter)$/, 'classifier'],
  [/fix$/, 'affix'],
  [/(?:phrase|proverb)$/, 'phrase'],
];
const CLOSED_CLASS_PATTERN = /^(?:article|det|determiner|pron|prep|conj|contraction)$/;
const MINOR_CLASS_PATTERN = /^(?:name|letter|character|symbol)$/;
/** "To be", "to have" and "to go", whose forms outnumber any homograph: "est" is rarely "east". */
const CORE_VERBS = new Set(
  'be have ser estar haber ir être avoir aller sein haben werden'.split(' '),
);
const SINGLE_SENSE_RANK = 30_000;
const UNCOMMON_LABEL_PATTERN =
  /\b(?:obsolete|archaic|dated|rare|dialectal|nonstandard|misspelling)\b/i;
/** A reference that an English gloss makes in words only: 'feminine of "uno"; one'. */
const REFERENCE_PATTERN =
  /^(?:\([^)]*\) )?(?:(?:alternative|apocopic|archaic|dated|nonstandard|obsolete|rare|superseded) (?:form|spelling)|(?:feminine|masculine)(?: singular| plural)?|plural|inflection|misspelling|(?:past|present) participle) of "?([\p{L}'-]+)[^;:(]*[;:]?\s*/iu;
const MAX_EXAMPLE_LENGTH = 160;

/** A record does not say which edition it is from, so the names that kaikki.org uses must. */
export function findEditionCode(location: string): string | undefined {
  const fileName = path.basename(location);
  const urlEdition = /kaikki\.org\/([a-z]{2})wiktionary\//.exec(location)?.[1];
  const isEnglishEdition = /^raw-wiktextract-data|kaikki\.org\/dictionary\/[A-Z]/;
  if (isEnglishEdition.test(fileName) || isEnglishEdition.test(location)) return urlEdition ?? 'en';
  const [, extractEdition, pairEdition] =
    /^(?:([a-z]{2})-extract|[a-z]{2}-([a-z]{2}))\b/.exec(fileName) ?? [];
  return urlEdition ?? extractEdition ?? pairEdition;
}

export function findLanguages(code: unknown): Language[] {
  return LANGUAGES_BY_CODE.get(code) ?? [];
}

function isUncommon({ tags, glosses }: WiktextractSense): boolean {
  const label = /^(?:\([^)]*\)|\w+ (?:form|spelling) of|misspelling of)/i.exec(glosses[0] ?? '');
  return UNCOMMON_LABEL_PATTERN.test(`${tags.join(' ')} ${label?.[0]}`);
}

/** Wiktionary has no frequencies. Grammar words and words with many senses are the frequent ones. */
function estimateScore({ word, pos, senses }: WiktextractRecord): number {
  const senseCount = senses.filter((sense) => !isUncommon(sense)).length;
  if (senseCount === 0 || MINOR_CLASS_PATTERN.test(pos)) return RARE_WORD_SCORE;
  if (pos === 'verb' && CORE_VERBS.has(word)) return FUNCTION_WORD_SCORE + INFLECTION_PENALTY;
  if (CLOSED_CLASS_PATTERN.test(pos)) return FUNCTION_WORD_SCORE - Number(pos === 'pron');
  return calculateScore(SINGLE_SENSE_RANK / senseCount);
}

/** Splits a sense into the words that it points to and the meaning, if any, that it gives itself. */
function parseSense(sense: WiktextractSense): { lemmas: string[]; meaning: string } {
  // A subsense repeats its parent's gloss before its own.
  const gloss = sense.glosses.at(-1) ?? '';
  const lemmas = [...sense.form_of, ...sense.alt_of].map((link) => link.word);
  const reference = REFERENCE_PATTERN.exec(gloss);
  if (!reference) return { lemmas, meaning: lemmas.length > 0 ? '' : gloss };
  const meaning = gloss.slice(reference[0].length).replace(/^\(“?([^()”]*)”?\)\.?$/, '$1');
  return { lemmas: lemmas.length > 0 ? lemmas : reference.slice(1), meaning };
}

function createEntry(record: WiktextractRecord, lang: Language, glossLang: Language): SourceEntry {
  const convertWord = (text: string) => (lang === 'zh-Hans' ? convertScript(text, lang) : text);
  const convertGloss = (text: string) =>
    isChinese(glossLang) ? convertScript(text, glossLang) : text;
  const partOfSpeech = PARTS_OF_SPEECH.find(([pattern]) => pattern.test(record.pos))?.[1];
  const reading = findReading(lang, record);
  const spellings = [record.word, ...listTableForms(lang, record)];
  if (lang === 'ja' && reading) spellings.push(reading);
  const forms: SourceForm[] = spellings.map((form) => ({
    form,
    partOfSpeech,
    penalty: INFLECTION_PENALTY,
  }));

  const senses: Sense[] = [];
  for (const sense of moveToFront(record.senses, (candidate) => !isUncommon(candidate))) {
    const { lemmas, meaning } = parseSense(sense);
    const penalty = isUncommon(sense) ? MISMATCH_PENALTY : INFLECTION_PENALTY;
    for (const lemma of lemmas) {
      forms.push({ form: record.word, headword: convertWord(lemma), partOfSpeech, penalty });
    }
    if (!/[\p{L}\p{N}]/u.test(meaning)) continue;
    // An example with a reference is a quotation, often centuries old.
    const examples = moveToFront(sense.examples, (example) => !example.ref)
      .filter(({ text }) => text !== '' && text.length <= MAX_EXAMPLE_LENGTH)
      .map(({ text, translation, english }) => ({
        text: convertWord(text),
        translation: translation ?? english,
      }));
    const created = createSense(convertGloss(meaning), partOfSpeech, examples);
    const isRepeated = senses.some(
      ({ gloss, definition }) => gloss === created.gloss && definition === created.definition,
    );
    if (!isRepeated) senses.push(created);
  }
  return {
    lang,
    glossLang,
    headword: convertWord(record.word),
    reading,
    score: estimateScore(record),
    senses,
    forms,
  };
}

function parseLine(line: string, lineNumber: number): { lang_code?: unknown } | null {
  try {
    return JSON.parse(line) as { lang_code?: unknown } | null;
  } catch (cause) {
    throw new Error(`Line ${lineNumber} is not one JSON object`, { cause });
  }
}

/** Reads the words of every supported language in one Wiktionary edition's JSON Lines. */
export async function* readWiktextract(
  location: string,
  editionCode = findEditionCode(location),
): AsyncGenerator<SourceEntry> {
  const [glossLang] = findLanguages(editionCode);
  if (!glossLang) {
    const codes = [...LANGUAGES_BY_CODE.keys()].join(', ');
    throw new Error(
      `--edition must name the glosses' language (${codes}), received ${editionCode ?? 'none'}`,
    );
  }
  for await (const { line, lineNumber } of readLines(location)) {
    const json = parseLine(line, lineNumber);
    const languages = findLanguages(json?.lang_code);
    if (languages.length === 0) continue;
    const { data: record, error } = wiktextractRecordSchema.safeParse(json);
    if (error)
      throw new Error(`Line ${lineNumber} is not a Wiktextract record: ${z.prettifyError(error)}`);
    if (record.pos === 'romanization') continue;
    for (const lang of languages) yield createEntry(record, lang, glossLang);
  }
}
