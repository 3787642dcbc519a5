import { z } from 'zod';

import { languageSchema } from './languages';

export const MAX_HEADWORD_LENGTH = 200;
export const MAX_PRECEDING_TEXT_LENGTH = 12;
export const MAX_FOLLOWING_TEXT_LENGTH = 200;

const PARTS_OF_SPEECH = [
  'noun',
  'properNoun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'determiner',
  'preposition',
  'conjunction',
  'particle',
  'interjection',
  'numeral',
  'classifier',
  'affix',
  'phrase',
] as const;
export const partOfSpeechSchema = z.enum(PARTS_OF_SPEECH);
export type PartOfSpeech = z.infer<typeof partOfSpeechSchema>;

export const dictionarySourceIdSchema = z.enum([
  'ecdict',
  'wordnet',
  'cc-cedict',
  'jmdict',
  'tatoeba',
  'krdict',
  'wiktionary',
  'supplement',
  'demo',
]);
export type DictionarySourceId = z.infer<typeof dictionarySourceIdSchema>;

export interface DictionarySource {
  name: string;
  /** Absent for a source that is not published. */
  url?: string;
  licence: string;
  attribution: string;
}

/** What the dictionary card and the licences screen show for each source. */
export const DICTIONARY_SOURCES: Record<DictionarySourceId, DictionarySource> = {
  ecdict: {
    name: 'ECDICT',
    url: 'https://github.com/skywind3000/ECDICT',
    licence: 'MIT',
    attribution: 'English–Chinese dictionary data by Linwei (skywind3000) and contributors.',
  },
  wordnet: {
    name: 'WordNet',
    url: 'https://wordnet.princeton.edu/',
    licence: 'WordNet License',
    attribution: 'WordNet 3.1, copyright 2011 by Princeton University. All rights reserved.',
  },
  'cc-cedict': {
    name: 'CC-CEDICT',
    url: 'https://cc-cedict.org/',
    licence: 'CC BY-SA 4.0',
    attribution: 'Chinese–English dictionary by its community of editors, published by MDBG.',
  },
  jmdict: {
    name: 'JMdict',
    url: 'https://www.edrdg.org/jmdict/j_jmdict.html',
    licence: 'CC BY-SA 4.0',
    attribution:
      'Property of the Electronic Dictionary Research and Development Group, used in conformance with the Group’s licence.',
  },
  tatoeba: {
    name: 'Tatoeba',
    url: 'https://tatoeba.org/',
    licence: 'CC BY 2.0 FR',
    attribution: 'Example sentences by Tatoeba contributors, as distributed with JMdict.',
  },
  krdict: {
    name: 'KRDict',
    url: 'https://krdict.korean.go.kr/',
    licence: 'CC BY-SA 2.0 KR',
    attribution: 'Basic Korean Dictionary (한국어기초사전), National Institute of Korean Language.',
  },
  wiktionary: {
    name: 'Wiktionary',
    url: 'https://www.wiktionary.org/',
    licence: 'CC BY-SA 4.0',
    attribution: 'Wiktionary contributors, extracted by Wiktextract (kaikki.org).',
  },
  supplement: {
    name: 'Phrasefinch supplement (model-written)',
    licence: 'Part of Phrasefinch',
    attribution:
      'First meanings of English function words and phrasal verbs, written by a language model.',
  },
  demo: {
    name: 'Demo dictionary (model-written)',
    licence: 'Part of Phrasefinch',
    attribution: 'A small word list written by a language model, for development servers.',
  },
};

export const dictionaryQuerySchema = z.object({
  lang: languageSchema,
  headword: z
    .string()
    .trim()
    .min(1)
    .max(MAX_HEADWORD_LENGTH)
    .describe('The word or phrase as it stands in the text, inflected or not.'),
  baseLang: languageSchema.default('en').describe('The preferred language of the glosses.'),
  precedingText: z
    .string()
    .max(MAX_PRECEDING_TEXT_LENGTH)
    .optional()
    .describe('The characters right before headword, which tell Japanese homographs apart.'),
  followingText: z
    .string()
    .max(MAX_FOLLOWING_TEXT_LENGTH)
    .default('')
    .describe('The rest of the sentence after headword. The space between them is optional.'),
});
export type DictionaryQuery = z.infer<typeof dictionaryQuerySchema>;

const exampleSchema = z.object({ text: z.string(), translation: z.string().optional() });

export const senseSchema = z.object({
  gloss: z.string().describe('A short meaning in glossLang.'),
  partOfSpeech: partOfSpeechSchema.optional(),
  definition: z.string().optional().describe('A longer explanation.'),
  examples: z.array(exampleSchema),
});
export type Sense = z.infer<typeof senseSchema>;

export const dictionaryEntrySchema = z.object({
  headword: z.string(),
  reading: z.string().nullable().describe('IPA, pinyin, kana or the Hangul pronunciation.'),
  senses: z.array(senseSchema).describe('At least one, most common first.'),
  glossLang: languageSchema,
  isGlossConverted: z
    .boolean()
    .describe('OpenCC converted the glosses from the other Chinese script.'),
  sources: z.array(dictionarySourceIdSchema),
});
export type DictionaryEntry = z.infer<typeof dictionaryEntrySchema>;

export const dictionaryPhraseSchema = z.object({
  entry: dictionaryEntrySchema,
  followingRanges: z
    .array(z.object({ start: z.int(), end: z.int() }))
    .describe(
      'The UTF-16 ranges of followingText that the phrase covers, in order, end exclusive. ' +
        'A range with start 0 continues the tapped word; any other follows a gap, as in "gibt … aus".',
    ),
});
export type DictionaryPhrase = z.infer<typeof dictionaryPhraseSchema>;

/** The best entry is at the top level. If only a phrase matched, that is the phrase's entry. */
export const dictionaryResponseSchema = dictionaryEntrySchema.extend({
  otherEntries: z.array(dictionaryEntrySchema).describe('Other candidates, best first.'),
  isPartialMatch: z
    .boolean()
    .describe('headword has no entry, and the entries are those of a part: "Tür" for "Haustür".'),
  phrase: dictionaryPhraseSchema
    .nullable()
    .describe(
      'The longest dictionary phrase that starts at headword and goes on in followingText.',
    ),
});
export type DictionaryResponse = z.infer<typeof dictionaryResponseSchema>;
