import type { PartOfSpeech, Sense } from '@phrasefinch/contract/dictionary';
import type { Language } from '@phrasefinch/contract/languages';

import { createSense } from './glosses';
import { findChildren, readXmlElements, type XmlElement } from '../importing/readXmlElements';
import type { SourceEntry, SourceForm } from '../importing/sourceEntry';
import {
  calculateScore,
  COMMON_WORD_SCORE,
  FUNCTION_WORD_SCORE,
  INFLECTION_PENALTY,
  MISMATCH_PENALTY,
  RARE_WORD_SCORE,
  SPELLING_PENALTY,
} from '../scores';

const GLOSS_LANGUAGES = new Map<string, Language>([
  ['eng', 'en'],
  ['ger', 'de'],
  ['fre', 'fr'],
  ['spa', 'es'],
]);
const PARTS_OF_SPEECH: [RegExp, PartOfSpeech][] = [
  [/^n-pr$/, 'properNoun'],
  [/^(?:n-)?(?:pref|suf)$/, 'affix'],
  [/^num$/, 'numeral'],
  [/^n/, 'noun'],
  [/^(?:v|aux-v|cop)/, 'verb'],
  [/^adj-pn$/, 'determiner'],
  [/^(?:adj|aux-adj)/, 'adjective'],
  [/^adv/, 'adverb'],
  [/^pn$/, 'pronoun'],
  [/^(?:prt|aux)$/, 'particle'],
  [/^conj$/, 'conjunction'],
  [/^int$/, 'interjection'],
  [/^ctr$/, 'classifier'],
  [/^exp$/, 'phrase'],
];
/** The tag nf01 marks the 500 words most frequent in newspapers, nf02 the next 500, and so on. */
const WORDS_PER_FREQUENCY_BAND = 500;
const UNCOMMON_WORD_RANK = 20_000;
const MAX_SENSE_BONUS = 4;

function listTexts(element: XmlElement | undefined, name: string): string[] {
  return findChildren(element, name).map((child) => child.text.trim());
}

function getLanguageCode(element: XmlElement): string {
  return element.attributes['xml:lang'] ?? 'eng';
}

/** Scores one spelling or reading by its priority tags. */
function calculateSpellingScore(spelling: XmlElement): number {
  const tags = [...listTexts(spelling, 'ke_pri'), ...listTexts(spelling, 're_pri')];
  if (tags.length === 0) return RARE_WORD_SCORE;
  const band = Number(tags.find((tag) => tag.startsWith('nf'))?.slice(2) ?? 0);
  const newsScore = calculateScore(band ? band * WORDS_PER_FREQUENCY_BAND : UNCOMMON_WORD_RANK);
  const isEveryday = tags.some((tag) => ['ichi1', 'spec1', 'gai1'].includes(tag));
  return isEveryday ? Math.max(newsScore, COMMON_WORD_SCORE) + SPELLING_PENALTY : newsScore;
}

function listExamples(sense: XmlElement): Sense['examples'] {
  return findChildren(sense, 'example').flatMap((example) => {
    const sentences = findChildren(example, 'ex_sent');
    const [text, translation] = ['jpn', 'eng'].map(
      (code) => sentences.find((sentence) => getLanguageCode(sentence) === code)?.text,
    );
    return text ? [{ text, translation }] : [];
  });
}

function groupSenses(senseElements: XmlElement[]): Map<Language, Sense[]> {
  const sensesByLanguage = new Map<Language, Sense[]>();
  for (const element of senseElements) {
    const [firstGloss] = findChildren(element, 'gloss');
    const glossLang = firstGloss && GLOSS_LANGUAGES.get(getLanguageCode(firstGloss));
    if (!glossLang) continue;
    // Only English senses state a part of speech.
    const [code = ''] = [...listTexts(element, 'pos'), ...listTexts(senseElements[0], 'pos')];
    const sense = createSense(
      listTexts(element, 'gloss').join('; '),
      PARTS_OF_SPEECH.find(([pattern]) => pattern.test(code))?.[1],
      listExamples(element),
    );
    if (sense.gloss)
      sensesByLanguage.set(glossLang, [...(sensesByLanguage.get(glossLang) ?? []), sense]);
  }
  return sensesByLanguage;
}

function createEntries(element: XmlElement): SourceEntry[] {
  const kanjiElements = findChildren(element, 'k_ele');
  const kanaElements = findChildren(element, 'r_ele');
  const senseElements = findChildren(element, 'sense');
  const [reading] = listTexts(kanaElements[0], 'reb');
  if (!reading) return [];
  const isUsuallyKana =
    listTexts(senseElements[0], 'misc').includes('uk') ||
    listTexts(kanjiElements[0], 'ke_inf').some((code) => ['rK', 'sK'].includes(code));
  const headword = (isUsuallyKana ? undefined : listTexts(kanjiElements[0], 'keb')[0]) ?? reading;

  const spellings = [...kanjiElements, ...kanaElements];
  const bestScore = Math.max(...spellings.map(calculateSpellingScore));
  const [code = ''] = listTexts(senseElements[0], 'pos');
  const isGrammarWord =
    /^(?:cop|aux-v|vs-i)$/.test(code) || (code === 'prt' && reading.length === 1);
  const frequencyScore =
    isGrammarWord && bestScore >= COMMON_WORD_SCORE ? FUNCTION_WORD_SCORE : bestScore;
  const sensesByLanguage = groupSenses(senseElements);
  // Homographs often have the same tags, and the one with more senses is the more common.
  const score = frequencyScore + Math.min(sensesByLanguage.get('en')?.length ?? 0, MAX_SENSE_BONUS);
  const forms = spellings.map((spelling): SourceForm => {
    const rarityPenalty = Math.min(bestScore - calculateSpellingScore(spelling), MISMATCH_PENALTY);
    const form = [...listTexts(spelling, 'keb'), ...listTexts(spelling, 'reb')].join('');
    const basePenalty = spelling.name === 'r_ele' ? INFLECTION_PENALTY : SPELLING_PENALTY;
    return { form, reading, penalty: Math.max(basePenalty, rarityPenalty) };
  });

  return Array.from(sensesByLanguage, ([glossLang, senses]) => ({
    lang: 'ja',
    glossLang,
    headword,
    reading,
    score,
    senses,
    forms,
    sources: senses.some((sense) => sense.examples.length > 0) ? ['jmdict', 'tatoeba'] : undefined,
  }));
}

/** Reads any of JMdict's XML editions: English, English with examples, or all languages. */
export async function* readJmdict(location: string): AsyncGenerator<SourceEntry> {
  for await (const element of readXmlElements(location, 'entry')) yield* createEntries(element);
}
