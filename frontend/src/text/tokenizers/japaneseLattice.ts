import { getJapaneseLexiconLines, getJapaneseModel } from '../generated/japaneseLexicon';
import type { TextRange } from '../ranges';
import { WORD_COST_BIAS, type JapaneseModel } from './japaneseModel';
import { createLexicon, getEntryValue } from './lexicon';
import { getCharacterEnd } from './wordPatterns';

export interface Morpheme extends TextRange {
  role: string;
}

interface LatticeNode extends TextRange {
  morphemeClass: number;
  pathCost: number;
  previous: LatticeNode | undefined;
}

// IPADIC's costs for unknown nouns, in the model's unit of 250.
const UNKNOWN_KATAKANA_COST = 38;
const UNKNOWN_CHARACTER_COST = 52;
const KATAKANA_WORD = /[ァ-ヺ][ァ-ヺー-ヾ]{0,39}/y;

const lexicon = createLexicon(getJapaneseLexiconLines);

/** Returns the class that stands in for the digit, Latin letter or punctuation beside a run. */
function getNeighborClass(character: string, model: JapaneseModel): number {
  if (/[\d０-９]/.test(character)) return model.numeralClass;
  if (/[A-Za-zＡ-Ｚａ-ｚ%％」』）)”"]/.test(character)) return model.nounClass;
  if (/[、，,]/.test(character)) return model.commaClass;
  return character === '。' ? model.periodClass : 0;
}

/** Returns the most probable morphemes of `run`, a string of kana and kanji, by Viterbi search. */
export function findMorphemes(
  run: string,
  characterBefore: string,
  characterAfter: string,
): Morpheme[] {
  const model = getJapaneseModel();
  const { roles, connectionCosts, zeroConnectionCode, nounClass } = model;
  const classCount = roles.length;
  const firstClass = getNeighborClass(characterBefore, model);
  const nodesByEnd: LatticeNode[][] = [
    [{ start: 0, end: 0, morphemeClass: firstClass, pathCost: 0, previous: undefined }],
  ];

  function addNode(
    start: number,
    end: number,
    morphemeClass: number,
    wordCost: number,
  ): LatticeNode {
    const previousNodes = nodesByEnd[start] ?? [];
    let previous: LatticeNode | undefined;
    let lowestCost = Infinity;
    // This is the hottest loop of tokenizing, and an iterator is slow without a JIT.
    for (let index = 0, node; (node = previousNodes[index]); index++) {
      const cost =
        node.pathCost + connectionCosts.charCodeAt(node.morphemeClass * classCount + morphemeClass);
      if (cost < lowestCost) {
        lowestCost = cost;
        previous = node;
      }
    }
    const pathCost = lowestCost - zeroConnectionCode + wordCost;
    const newNode = { start, end, morphemeClass, pathCost, previous };
    (nodesByEnd[end] ??= []).push(newNode);
    return newNode;
  }

  for (let start = 0; start < run.length; start++) {
    if (!nodesByEnd[start]) continue;
    for (const entry of lexicon.findEntries(run, start)) {
      // The values are pairs of a class and a cost, one pair for each reading of the word.
      for (let index = 0; index < entry.encodedValues.length; index += 2) {
        addNode(
          start,
          entry.end,
          getEntryValue(entry, index),
          getEntryValue(entry, index + 1) - WORD_COST_BIAS,
        );
      }
    }
    KATAKANA_WORD.lastIndex = start;
    if (KATAKANA_WORD.test(run)) {
      addNode(start, KATAKANA_WORD.lastIndex, nounClass, UNKNOWN_KATAKANA_COST);
    } else {
      addNode(start, getCharacterEnd(run, start), nounClass, UNKNOWN_CHARACTER_COST);
    }
  }

  const lastNode = addNode(run.length, run.length + 1, getNeighborClass(characterAfter, model), 0);
  const morphemes: Morpheme[] = [];
  for (let node = lastNode.previous; node?.previous; node = node.previous) {
    morphemes.push({ start: node.start, end: node.end, role: roles.charAt(node.morphemeClass) });
  }
  return morphemes.reverse();
}
