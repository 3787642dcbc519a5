import type { Language } from '@phrasefinch/contract/languages';

import type { Analysis, Candidate } from './analysis';
import { createLookupKey } from '../lookupKey';
import { splitWords } from '../phrases/words';
import { MISMATCH_PENALTY } from '../scores';

/** A pattern, and the replacements that may give a dictionary form. */
type RewriteRule = [RegExp, ...string[]];
type RewriteRules = Partial<Record<Language, RewriteRule[]>>;

/** German puts a verb's particle at the end of the clause, however long that is. */
const MAX_FOLLOWING_WORD_COUNT = 16;
const MIN_COMPOUND_PART_LENGTH = 3;
const MAX_COMPOUND_PART_LENGTH = 20;

const FRENCH_CLITIC = '(?:je|tu|ils?|elles?|on|[nv]ous|ce|[mt]oi|lui|leur|l[ae]|les|y|en|ci|là)';

/** Contractions and attached words. These are tried even if the whole has an entry. */
const CLITIC_RULES: RewriteRules = {
  en: [
    [/^(?:won't|wo)$/, 'will'],
    [/^(?:can't|cannot)$/, 'can'],
    [/(?<=\p{L})(?<!^(?:wo|ca))n't$/u, ''],
    [/(?<=\p{L})'(?:s|re|ve|ll|d|m)?$/u, ''],
  ],
  es: [
    [/^del$/, 'de'],
    [/^al$/, 'a'],
  ],
  fr: [
    [/^([cdjlmnst]|\p{L}*qu)'$/u, '$1e'],
    [/^(?:du|des)$/, 'de'],
    [/^aux?$/, 'à'],
    [new RegExp(`(?:-t)?(?:-${FRENCH_CLITIC})+$`), ''],
  ],
  de: [[/'s$/, '']],
};

/** What a later word of a phrase can stand for: "du" for "de", or a plural as in "ice creams". */
const FOLLOWING_WORD_RULES: RewriteRules = {
  ...CLITIC_RULES,
  en: [[/(?<=..[^'s])s$/, '']],
};

/** Regular endings, for words whose forms no installed source lists. */
const ENDING_RULES: RewriteRules = {
  en: [
    [/i(?:es|ed|er|est|ly)$/, 'y'],
    [/(?:s|ly)$/, ''],
    [/(?:es|ed|ing|er|est)$/, '', 'e'],
    [/(.)\1(?:ed|ing|er|est)$/, '$1'],
    [/in'?$/, 'ing'],
  ],
  es: [
    [/e?s$/, ''],
    [/s$/, ''],
    [/as?$/, 'o'],
    [/ces$/, 'z'],
    [/(?:ísim|c?it)[oa]s?$/, 'o', 'a', 'e', ''],
    [/mente$/, ''],
    [/(?<=..)(?:me|te|se|nos|os)?(?:l[aeo]s?)?$/, ''],
    [/(?:o|as?|amos|an|é|aste|ó|aron|aba[sn]?|ando|ad[oa]s?)$/, 'ar'],
    [/(?:o|es?|[ei]mos|en|í|iste|ió|ieron|ía[sn]?|iendo|id[oa]s?)$/, 'er', 'ir'],
  ],
  fr: [
    [/[sx]$/, ''],
    [/es?$/, ''],
    [/aux$/, 'al'],
    [/(?:es?|ent|ons|ez|ai[st]|aient|ant|ée?s?)$/, 'er'],
  ],
  de: [
    [/(?:e[mnrs]?|s)$/, ''],
    [/n$/, ''],
    [/(?:e|e?st|e?t|e?te[nt]?)$/, 'en'],
    [/^ge(.+?)e?t$/, '$1en'],
    [/ss/, 'ß'],
  ],
};

function applyRules(rules: RewriteRule[] | undefined, key: string): string[] {
  return (rules ?? []).flatMap(([pattern, ...replacements]) =>
    pattern.test(key) ? replacements.map((replacement) => key.replace(pattern, replacement)) : [],
  );
}

function removeAcuteAccents(key: string): string {
  return key.normalize('NFD').replaceAll('\u0301', '').normalize('NFC');
}

/** The last part of a compound carries its meaning: "Tür" in "Haustür". */
function listCompoundHeads(language: Language, key: string): string[] {
  const hyphenatedParts = key.split(/[-/]/).reverse();
  if (hyphenatedParts.length > 1) return hyphenatedParts;
  if (language !== 'de') return [];
  const longestHead = key.slice(MIN_COMPOUND_PART_LENGTH).slice(-MAX_COMPOUND_PART_LENGTH);
  const headCount = Math.max(0, longestHead.length - MIN_COMPOUND_PART_LENGTH + 1);
  return Array.from({ length: headCount }, (_, index) => longestHead.slice(index));
}

/** Lists guesses for a single word that has no entry and is no listed form. */
export function listEuropeanFallbacks(language: Language, key: string): Candidate[] {
  const stems = applyRules(ENDING_RULES[language], key);
  // An attached Spanish pronoun moves the written accent: "dámelo" is "da" + "me" + "lo".
  const unaccentedStems = language === 'es' ? stems.map(removeAcuteAccents) : [];
  const spellings = [key.replaceAll('-', ''), key.replaceAll('-', ' '), `${key}.`];
  return [
    ...[...spellings, ...stems, ...unaccentedStems].map((stem) => ({ key: stem, penalty: 0 })),
    ...listCompoundHeads(language, key).map((head, index) => ({
      key: head,
      penalty: (index + 1) * MISMATCH_PENALTY,
      isPartial: true,
    })),
  ].filter((candidate) => candidate.key.length > 1);
}

export function analyzeEuropean(
  language: Language,
  headword: string,
  followingText: string,
): Analysis {
  const key = createLookupKey(headword);
  const headwordWords = splitWords(language, headword);
  const isSingleWord = !key.includes(' ');
  // In "l'homme" the learner means the last word. Outer punctuation goes the same way.
  const firstWord = isSingleWord ? headwordWords.at(-1) : headwordWords[0];
  const [wordKey = key] = firstWord?.keys ?? [];
  const baseKeys = applyRules(CLITIC_RULES[language], wordKey);

  const words = splitWords(language, headword + followingText)
    .filter((word) => word.start >= (firstWord?.end ?? 0))
    .slice(0, headwordWords.length + MAX_FOLLOWING_WORD_COUNT);
  for (const word of words) {
    word.keys.push(...applyRules(FOLLOWING_WORD_RULES[language], word.keys.join('')));
  }

  const partKeys =
    isSingleWord && (headwordWords.length === 1 || language === 'fr') ? [wordKey, ...baseKeys] : [];
  return {
    candidates: [
      { key, penalty: 0 },
      ...partKeys
        .filter((partKey) => partKey !== key)
        .map((partKey) => ({ key: partKey, penalty: MISMATCH_PENALTY })),
    ],
    phraseStart: { firstWordKeys: [wordKey], words },
  };
}
