import { isSpacedLanguage, type Language } from '@phrasefinch/contract/languages';

import { splitWords } from './words';
import { ELLIPSIS } from '../lookupKey';

/** The elements of a pattern that are not literal words. */
export const PLACEHOLDERS = {
  gap: ELLIPSIS,
  object: '<object>',
  objectPronoun: '<pronoun>',
  possessive: '<possessive>',
  reflexive: '<reflexive>',
  restOfClause: '<clause>',
  clauseEnd: '<end>',
} as const;

export interface PhrasePattern {
  firstWord: string;
  lastWord: string;
  /** The elements after firstWord, joined by spaces. */
  pattern: string;
}

const MAX_PHRASE_WORD_COUNT = 8;
const PLACEHOLDER_SET = new Set<string>(Object.values(PLACEHOLDERS));
const ENGLISH_PLACEHOLDERS = new Map<string, string>([
  ...['sb', 'sth', 'somebody', 'someone', 'something'].map(
    (word) => [word, PLACEHOLDERS.object] as const,
  ),
  ...["one's", "sb's", "someone's", "somebody's"].map(
    (word) => [word, PLACEHOLDERS.possessive] as const,
  ),
  ['oneself', PLACEHOLDERS.reflexive],
]);
const SEPARABLE_PARTICLES = new Set(['apart', 'aside', 'away', 'back', 'down', 'off', 'out', 'up']);
/** Also prepositions, so "put it on" is a phrasal verb only where no noun follows. */
const AMBIGUOUS_PARTICLES = new Set(['around', 'in', 'on', 'over', 'through']);
/** Dictionaries list "de la" and "he is", which are no phrases to learn. */
const TRIVIAL_SECOND_WORDS = new Set(
  "the is be been el la los las un una le les l' une des".split(' '),
);
const REFLEXIVE_PRONOUNS = new Set(['se', "s'", 'sich']);

function splitElements(language: Language, key: string): string[] {
  const elements = key.split(ELLIPSIS).flatMap((part, partIndex) => {
    const words = splitWords(language, part).flatMap((word) => word.keys);
    return partIndex === 0 ? words : [PLACEHOLDERS.gap, ...words];
  });
  if (language !== 'en') return elements;
  return elements.map((element, index) =>
    index === 0 ? element : (ENGLISH_PLACEHOLDERS.get(element) ?? element),
  );
}

function listSeparatedVariants([verb, particle, ...rest]: string[]): string[][] {
  if (!verb || !particle || rest.length > 0) return [];
  const { object, objectPronoun, clauseEnd } = PLACEHOLDERS;
  if (AMBIGUOUS_PARTICLES.has(particle)) return [[verb, objectPronoun, particle, clauseEnd]];
  if (!SEPARABLE_PARTICLES.has(particle)) return [];
  return [
    [verb, objectPronoun, particle],
    [verb, object, particle, clauseEnd],
  ];
}

/** In a sentence the reflexive pronoun inflects and moves, so the phrase is found from its verb. */
function listVariants(language: Language, elements: string[]): string[][] {
  const [firstWord = '', ...rest] = elements;
  if (language === 'en') return listSeparatedVariants(elements);
  if (language === 'es')
    return /[aeií]rse$/.test(firstWord) ? [[firstWord.slice(0, -2), ...rest]] : [];
  return REFLEXIVE_PRONOUNS.has(firstWord) ? [rest] : [];
}

function createPattern([firstWord, ...elements]: string[]): PhrasePattern[] {
  const lastWord = elements.findLast((element) => !PLACEHOLDER_SET.has(element));
  if (!firstWord || !lastWord || PLACEHOLDER_SET.has(firstWord)) return [];
  const lastElement = elements.at(-1);
  const hasOpenEnd = lastElement === PLACEHOLDERS.gap || lastElement === PLACEHOLDERS.object;
  return [
    { firstWord, lastWord, pattern: (hasOpenEnd ? elements.slice(0, -1) : elements).join(' ') },
  ];
}

/** Lists the ways in which the entry with this key can appear across several words. */
export function listPhrasePatterns(language: Language, key: string): PhrasePattern[] {
  if (!isSpacedLanguage(language) || !key.includes(' ')) return [];
  const elements = splitElements(language, key);
  if (elements.length > MAX_PHRASE_WORD_COUNT) return [];
  if (elements.length === 2 && TRIVIAL_SECOND_WORDS.has(elements[1] ?? '')) return [];
  return [elements, ...listVariants(language, elements)].flatMap(createPattern);
}

/** Turns a separated form of a German verb ("gibt aus" of "ausgeben") into "gibt … aus". */
export function listSeparableVerbPatterns(formKey: string, entryKey: string): PhrasePattern[] {
  const [verb, particle, ...rest] = formKey.split(' ');
  if (!verb || !particle || rest.length > 0) return [];
  if (particle === entryKey || !entryKey.startsWith(particle)) return [];
  return createPattern([verb, PLACEHOLDERS.restOfClause, particle, PLACEHOLDERS.clauseEnd]);
}
