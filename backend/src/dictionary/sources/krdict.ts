import type { PartOfSpeech, Sense } from '@phrasefinch/contract/dictionary';
import type { Language } from '@phrasefinch/contract/languages';

import { createSense } from './glosses';
import { findChildren, readXmlElements, type XmlElement } from '../importing/readXmlElements';
import type { SourceEntry, SourceForm } from '../importing/sourceEntry';
import { calculateScore, INFLECTION_PENALTY, MISMATCH_PENALTY } from '../scores';

const GLOSS_LANGUAGES: [string, Language][] = [
  ['영어', 'en'],
  ['일본어', 'ja'],
  ['중국어', 'zh-Hans'],
  ['프랑스어', 'fr'],
  ['스페인어', 'es'],
];
const PARTS_OF_SPEECH: Record<string, PartOfSpeech> = {
  명사: 'noun',
  '의존 명사': 'noun',
  대명사: 'pronoun',
  수사: 'numeral',
  동사: 'verb',
  '보조 동사': 'verb',
  형용사: 'adjective',
  '보조 형용사': 'adjective',
  관형사: 'determiner',
  부사: 'adverb',
  조사: 'particle',
  감탄사: 'interjection',
  접사: 'affix',
  어미: 'affix',
};
/** A typical frequency rank for the beginner and intermediate vocabulary levels. */
const LEVEL_RANKS: Record<string, number> = { 초급: 1_000, 중급: 6_000 };
const ADVANCED_RANK = 30_000;
/** Each language says "(no equivalent expression)" in its own words. */
const NO_EQUIVALENT_PATTERN = /^[(（][^()（）]*[)）]$/;
const DOUBLY_ESCAPED_CHARACTERS: Record<string, string> = {
  quot: '"',
  apos: "'",
  lt: '<',
  gt: '>',
  amp: '&',
};

function getFeature(element: XmlElement | undefined, name: string): string {
  const feature = element?.children.find((child) => child.attributes.att === name);
  return (feature?.attributes.val ?? '')
    .replace(
      /&(\w+);/g,
      (entity, entityName: string) => DOUBLY_ESCAPED_CHARACTERS[entityName] ?? entity,
    )
    .trim();
}

/** Turns "たべる【食べる・喰べる】。くう【食う】" into "食べる、食う". */
function formatJapaneseGloss(gloss: string): string {
  return gloss
    .split('。')
    .map((term) => /【([^・】]+)/.exec(term)?.[1] ?? term.trim())
    .filter((term) => term !== '')
    .join('、');
}

/** Prefers whole sentences to collocations, and leaves out dialogues. */
function listExamples(sense: XmlElement): Sense['examples'] {
  const examples = findChildren(sense, 'SenseExample');
  return ['문장', '구']
    .flatMap((type) => examples.filter((example) => getFeature(example, 'type') === type))
    .map((example) => ({ text: getFeature(example, 'example') }));
}

function findEquivalent(sense: XmlElement, languageName: string): XmlElement | undefined {
  return findChildren(sense, 'Equivalent').find(
    (element) => getFeature(element, 'language') === languageName,
  );
}

function translateSense(
  sense: XmlElement,
  languageName: string,
): Pick<Sense, 'gloss' | 'definition'> | undefined {
  const equivalent = findEquivalent(sense, languageName);
  const lemma = getFeature(equivalent, 'lemma');
  const definition = getFeature(equivalent, 'definition') || undefined;
  // Where the others have no equivalent, a one-word English lemma is only a romanization: "su" for 수.
  const isRomanization =
    languageName === '영어' &&
    /^[a-z-]+$/.test(lemma) &&
    ['일본어', '프랑스어'].every((name) =>
      NO_EQUIVALENT_PATTERN.test(getFeature(findEquivalent(sense, name), 'lemma')),
    );
  if (lemma === '' || isRomanization || NO_EQUIVALENT_PATTERN.test(lemma)) {
    return definition ? { gloss: definition } : undefined;
  }
  const gloss = languageName === '일본어' ? formatJapaneseGloss(lemma) : createSense(lemma).gloss;
  return { gloss, definition };
}

function createEntries(element: XmlElement): SourceEntry[] {
  const headword = getFeature(findChildren(element, 'Lemma')[0], 'writtenForm');
  const partOfSpeech = PARTS_OF_SPEECH[getFeature(element, 'partOfSpeech')];
  const wordForms = findChildren(element, 'WordForm');
  const pronunciation = wordForms.find((wordForm) => getFeature(wordForm, 'type') === '발음');
  const senses = findChildren(element, 'Sense').map((sense) => ({
    sense,
    examples: listExamples(sense),
  }));
  const rank = LEVEL_RANKS[getFeature(element, 'vocabularyLevel')] ?? ADVANCED_RANK;
  const forms: SourceForm[] = [
    ...wordForms.map((wordForm) => ({
      form: getFeature(wordForm, 'writtenForm'),
      penalty: INFLECTION_PENALTY,
    })),
    // An affix is listed with a hyphen where it attaches.
    { form: headword.replaceAll('-', ''), penalty: MISMATCH_PENALTY },
  ];
  return GLOSS_LANGUAGES.map(([languageName, glossLang]): SourceEntry => ({
    lang: 'ko',
    glossLang,
    headword,
    reading: getFeature(pronunciation, 'pronunciation') || undefined,
    score: calculateScore(rank / Math.sqrt(senses.length || 1)),
    senses: senses.flatMap(({ sense, examples }) => {
      const translation = translateSense(sense, languageName);
      return translation ? [{ ...translation, partOfSpeech, examples }] : [];
    }),
    forms,
  })).filter((entry) => entry.senses.length > 0);
}

/** Reads one file of KRDict's LMF export. Its links to audio and pictures are not free to use. */
export async function* readKrdict(location: string): AsyncGenerator<SourceEntry> {
  for await (const element of readXmlElements(location, 'LexicalEntry'))
    yield* createEntries(element);
}
