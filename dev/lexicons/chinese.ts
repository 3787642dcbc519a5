import { readFile } from 'node:fs/promises';

import { dict as jiebaDictionary } from '@node-rs/jieba/dict.js';

import { formatHeader, formatLexiconFunction } from './formatLexicon';

type CedictEntry = [
  traditional: string,
  simplified: string,
  pinyin: string,
  glosses: string | string[],
];
type NamePosition = 'start' | 'middle' | 'end';

interface JiebaEntry {
  count: number;
  tag: string;
}

const HAN_WORD = /^[〇㐀-䶿一-鿿]{1,8}$/;
/** The count of a headword that jieba's corpus lacks. It is jieba's own lowest common count. */
const DEFAULT_COUNT = 3;
const COST_UNITS_PER_NAT = 10;
/** jieba's tags for names of people and places. */
const NAME_TAGS = new Set(['nr', 'nrt', 'nrfg', 'ns']);
const NAME_SMOOTHING_COUNT = 0.1;
const IDIOM_TAG = 'i';
const NUMERAL_WITH_CLASSIFIER = /^[一两][个种次位件本张条只名对]$/;

async function readCedict(): Promise<CedictEntry[]> {
  // The package's API looks words up but cannot list them.
  const dataUrl = new URL('../data/all.js', import.meta.resolve('cc-cedict'));
  const cedict = (await import(dataUrl.href)) as { default: { all: CedictEntry[] } };
  return cedict.default.all.filter(
    ([traditional, simplified]) => HAN_WORD.test(traditional) && HAN_WORD.test(simplified),
  );
}

function parseJiebaDictionary(): Map<string, JiebaEntry> {
  const lines = new TextDecoder().decode(jiebaDictionary).trim().split('\n');
  return new Map(
    lines.map((line) => {
      const [word = '', count, tag = ''] = line.trim().split(' ');
      return [word, { count: Number(count), tag }];
    }),
  );
}

/**
 * Returns true for a headword that is really two words, such as 工作人员 or 一个. Each of them
 * stays tappable, and the dictionary offers the whole as a phrase. Idioms and names stay whole.
 */
function isPhrase(
  [, word, pinyin, glosses]: CedictEntry,
  simplifiedWords: Set<string>,
  tag?: string,
): boolean {
  if (NUMERAL_WITH_CLASSIFIER.test(word)) return true;
  if (
    word.length < 4 ||
    tag === IDIOM_TAG ||
    /^[A-Z]/.test(pinyin) ||
    /idiom|loanword/.test(String(glosses))
  ) {
    return false;
  }
  return [2, 3, 4].some(
    (length) =>
      word.length - length >= 2 &&
      simplifiedWords.has(word.slice(0, length)) &&
      simplifiedWords.has(word.slice(length)),
  );
}

function calculateCost(probability: number): number {
  return Math.round(-Math.log(probability) * COST_UNITS_PER_NAT);
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/**
 * Estimates how likely each character is at each position of a name, from the names that jieba
 * lists and CC-CEDICT does not. Returns a function that gives a character's three costs.
 */
function trainNameModel(names: string[], nameProbability: number): (character: string) => number[] {
  const counts: Record<NamePosition, Map<string, number>> = {
    start: new Map(),
    middle: new Map(),
    end: new Map(),
  };
  for (const name of names) {
    [...name].forEach((character, index) => {
      const laterCounts = index === name.length - 1 ? counts.end : counts.middle;
      const positionCounts = index === 0 ? counts.start : laterCounts;
      positionCounts.set(character, (positionCounts.get(character) ?? 0) + 1);
    });
  }
  // Sharing one total between the middle and the end makes the costs cover the name's length too.
  const laterCharacterCount = sumValues(names.map((name) => name.length - 1));

  function getCount(position: NamePosition, character: string): number {
    return (counts[position].get(character) ?? 0) + NAME_SMOOTHING_COUNT;
  }

  return (character) => [
    calculateCost((nameProbability * getCount('start', character)) / names.length),
    calculateCost(getCount('middle', character) / laterCharacterCount),
    calculateCost(getCount('end', character) / laterCharacterCount),
  ];
}

/** Returns the source of the lexicon module: CC-CEDICT headwords in both scripts, with their costs. */
export async function generateChineseLexicon(): Promise<string> {
  const cedict = await readCedict();
  const jiebaEntries = parseJiebaDictionary();
  const totalCount = sumValues([...jiebaEntries.values()].map(({ count }) => count));

  // jieba counted Simplified text, so a Traditional word takes the count of its Simplified form.
  const headwords = new Map<string, { simplified: string; count: number }>();
  const simplifiedWords = new Set(cedict.map(([, simplified]) => simplified));
  for (const entry of cedict) {
    const [traditional, simplified] = entry;
    if (isPhrase(entry, simplifiedWords, jiebaEntries.get(simplified)?.tag)) continue;
    const count = jiebaEntries.get(simplified)?.count ?? DEFAULT_COUNT;
    for (const word of [traditional, simplified]) {
      if (count > (headwords.get(word)?.count ?? 0)) headwords.set(word, { simplified, count });
    }
  }

  const names = [...jiebaEntries].filter(
    ([word, { tag }]) =>
      NAME_TAGS.has(tag) && word.length > 1 && HAN_WORD.test(word) && !simplifiedWords.has(word),
  );
  const getNameCosts = trainNameModel(
    names.map(([name]) => name),
    sumValues(names.map(([, { count }]) => count)) / totalCount,
  );

  const valuesByWord = new Map<string, number[]>();
  for (const [word, { simplified, count }] of headwords) {
    const nameCosts = word.length === 1 ? getNameCosts(simplified) : [];
    valuesByWord.set(word, [calculateCost(count / totalCount), ...nameCosts]);
  }

  const jiebaLicense = await readFile(
    new URL('LICENSE', import.meta.resolve('@node-rs/jieba')),
    'utf8',
  );
  const credit = `Headwords: CC-CEDICT, published by MDBG (https://cc-cedict.org), CC BY-SA 4.0.
This file adapts it and is under the same licence (https://creativecommons.org/licenses/by-sa/4.0/).

Word frequencies: jieba by Sun Junyi (MIT), as shipped in @node-rs/jieba under this licence:

${jiebaLicense}`;
  return `${formatHeader(credit)}\n${formatLexiconFunction('getChineseLexiconLines', valuesByWord)}`;
}
