import path from 'node:path';

import type { PartOfSpeech, Sense } from '@phrasefinch/contract/dictionary';
import type { Language } from '@phrasefinch/contract/languages';
import { z } from 'zod';

import { createSense, moveToFront } from './glosses';
import { findReading, listTableForms } from './wiktextractForms';
import {
  type WiktextractSense,
  type WiktextractRecord,
  wiktextractLanguageSchema,
  wiktextractRecordSchema,
} from './wiktextractRecord';
import { calculateFormPenalty, estimateScore, isUncommon } from './wiktextractScores';
import { convertScript } from '../chineseScripts';
import { readLines } from '../importing/readInput';
import type { SourceEntry, SourceForm } from '../importing/sourceEntry';
import { INFLECTION_PENALTY, MISMATCH_PENALTY } from '../scores';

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
/** A reference that an English gloss makes in words only: 'feminine of "uno"; one'. */
const REFERENCE_PATTERN =
  /^(?:\([^)]*\) )?(?:(?:alternative|apocopic|archaic|dated|nonstandard|obsolete|rare|superseded) (?:form|spelling)|(?:feminine|masculine)(?: singular| plural)?|plural|inflection|misspelling|(?:past|present) participle) of "?([\p{L}'-]+)(?:", |[^;:(]*[;:]?\s*)/iu;
const INFINITIVE_PATTERN = /^(?:\([^)]*\) )?to /;
const ENGLISH_EDITION_PATTERN =
  /^kaikki\.org-dictionary-(?:English|Chinese|Japanese|Korean|Spanish|French|German)\./;
const MAX_EXAMPLE_LENGTH = 160;

/** A record does not say which edition it is from, so the names that kaikki.org uses must. */
export function findEditionCode(location: string): string | undefined {
  const fileName = path.basename(location);
  const match =
    /kaikki\.org\/([a-z]{2})wiktionary\//.exec(location) ??
    /^([a-z]{2})-extract\b/.exec(fileName) ??
    /^[a-z]{2}-([a-z]{2})\b/.exec(fileName);
  return match?.[1] ?? (ENGLISH_EDITION_PATTERN.test(fileName) ? 'en' : undefined);
}

export function findLanguages(code: unknown): Language[] {
  return LANGUAGES_BY_CODE.get(code) ?? [];
}

/** Wiktionary lists Chinese words in traditional characters. */
function simplifyText(text: string, language: Language): string {
  return language === 'zh-Hans' ? convertScript(text, language) : text;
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

function listExamples(sense: WiktextractSense, lang: Language): Sense['examples'] {
  // An example with a reference is a quotation, often centuries old.
  return moveToFront(sense.examples, (example) => !example.ref)
    .filter(({ text }) => text !== '' && text.length <= MAX_EXAMPLE_LENGTH)
    .map(({ text, translation, english }) => ({
      text: simplifyText(text, lang),
      translation: translation ?? english,
    }));
}

/** Where a file has merged a word's parts of speech, an English infinitive still marks the verb. */
function findPartOfSpeech(pos: string, meaning: string): PartOfSpeech | undefined {
  if (pos === 'noun' && INFINITIVE_PATTERN.test(meaning)) return 'verb';
  return PARTS_OF_SPEECH.find(([pattern]) => pattern.test(pos))?.[1];
}

function createEntry(record: WiktextractRecord, lang: Language, glossLang: Language): SourceEntry {
  const { word, pos } = record;
  const senses: Sense[] = [];
  const forms: SourceForm[] = [];
  for (const sense of moveToFront(record.senses, (candidate) => !isUncommon(candidate))) {
    const { lemmas, meaning } = parseSense(sense);
    const partOfSpeech = findPartOfSpeech(pos, meaning);
    const penalty = isUncommon(sense) ? MISMATCH_PENALTY : INFLECTION_PENALTY;
    for (const lemma of lemmas) {
      forms.push({ form: word, headword: simplifyText(lemma, lang), partOfSpeech, penalty });
    }
    const text = simplifyText(meaning, glossLang).trim();
    const isRepeated = senses.some(({ gloss, definition }) => (definition ?? gloss) === text);
    if (/[\p{L}\p{N}]/u.test(text) && !isRepeated) {
      senses.push(createSense(text, partOfSpeech, listExamples(sense, lang)));
    }
  }

  const reading = findReading(lang, record);
  const isVerb = senses.some((sense) => sense.partOfSpeech === 'verb');
  const partOfSpeech = isVerb ? 'verb' : findPartOfSpeech(pos, '');
  const kanaForms = lang === 'ja' && reading ? [reading] : [];
  for (const form of [word, ...kanaForms, ...listTableForms(lang, record)]) {
    forms.push({ form, partOfSpeech, penalty: calculateFormPenalty(lang, record, form) });
  }
  const headword = simplifyText(word, lang);
  return { lang, glossLang, headword, reading, score: estimateScore(record), senses, forms };
}

function parseLine(line: string, lineNumber: number): unknown {
  try {
    return JSON.parse(line);
  } catch (cause) {
    throw new Error(`Line ${lineNumber} is not one JSON object`, { cause });
  }
}

function parseRecord<Fields>(schema: z.ZodType<Fields>, json: unknown, lineNumber: number): Fields {
  const { data, error } = schema.safeParse(json);
  if (!error) return data;
  throw new Error(`Line ${lineNumber} is not a Wiktextract record: ${z.prettifyError(error)}`);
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
    const { lang_code: languageCode } = parseRecord(wiktextractLanguageSchema, json, lineNumber);
    const languages = findLanguages(languageCode);
    if (languages.length === 0) continue;
    const record = parseRecord(wiktextractRecordSchema, json, lineNumber);
    if (record.pos === 'romanization') continue;
    for (const lang of languages) yield createEntry(record, lang, glossLang);
  }
}
