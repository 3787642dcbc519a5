import type { Language } from '@phrasefinch/contract/languages';

import { matchLetterCase } from './letterCase';
import { type Random, sortByRank } from './random';
import { areHomophones, areInterchangeable, type Option, type Term } from './terms';

const MAX_LENGTH_RATIO = 1.5;
const LENGTH_SLACK = 2;
const ENDING_LENGTH = 3;
/** "an" and an elided article such as "l'" say whether the next word starts with a vowel. */
const AGREEING_WORD = /(?:\ban? |\p{L}['’])$/iu;
const INITIAL_VOWEL = /^[aeiouàâéèêîô]/i;

/** Each is added to a candidate's rank, beside a random amount of up to 1. */
const PENALTIES = {
  length: 2,
  form: 2,
  reuse: 1,
  letterCase: 4,
  agreement: 4,
  inSentence: 8,
};

/**
 * What the learner has to go by: the surface when picking a meaning, a sentence with or without
 * the meaning, or sound.
 */
export type Cue = 'surface' | 'sentenceAndMeaning' | 'sentence' | 'sound';

interface DistractorRequest {
  answer: Term;
  cue: Cue;
  distractorCount: number;
  /** In order of preference. A pool is read only if those before it have too few candidates. */
  pools: (() => Term[])[];
  /** The options of the exam's earlier questions, in lower case. */
  usedOptions: ReadonlySet<string>;
  language: Language;
  random: Random;
}

function isMuchLonger(first: string, second: string): boolean {
  return first.length > second.length * MAX_LENGTH_RATIO + LENGTH_SLACK;
}

/** Whether the answer is far longer, or far shorter, than every distractor. */
export function isLengthOutlier(answer: string, distractors: string[]): boolean {
  return (
    distractors.every((distractor) => isMuchLonger(answer, distractor)) ||
    distractors.every((distractor) => isMuchLonger(distractor, answer))
  );
}

function getOption(term: Term, cue: Cue): Option {
  return cue === 'surface' ? term.meaningOption : term.surfaceOption;
}

function hasAnswerShape(
  candidate: Term,
  { answer, cue, distractorCount }: DistractorRequest,
): boolean {
  const { text, script, gapCount } = getOption(candidate, cue);
  const expected = getOption(answer, cue);
  if (text === '' || (cue !== 'surface' && gapCount !== expected.gapCount)) return false;
  // Of two options, neither is the odd one out.
  if (distractorCount === 1) return true;
  return (
    script === expected.script &&
    !isLengthOutlier(expected.text, [text]) &&
    (cue === 'surface' || text.includes(' ') === expected.text.includes(' '))
  );
}

/** Returns 0 to 1. Words that end alike tend to share a word class and an inflection. */
function measureEndingSimilarity(first: string, second: string): number {
  let length = 0;
  while (length < ENDING_LENGTH && first.at(-length - 1) === second.at(-length - 1)) length += 1;
  return length / ENDING_LENGTH;
}

function hasVerbGloss({ subject }: Term): boolean {
  return subject.meaning?.startsWith('to ') ?? false;
}

/** Estimates how far two terms differ in word class and inflection. */
function measureFormDifference(first: Term, second: Term): number {
  const endingDifference = 1 - measureEndingSimilarity(first.key, second.key);
  return (
    endingDifference +
    Number(hasVerbGloss(first) !== hasVerbGloss(second)) +
    Number(first.isMarkedAsNoun !== second.isMarkedAsNoun) / 2
  );
}

/** The returned function sums a penalty for each way in which a learner could dismiss a candidate. */
function createPenaltyCalculator({
  answer,
  cue,
  usedOptions,
}: DistractorRequest): (candidate: Term) => number {
  const { sentence, ranges } = answer.subject;
  const expected = getOption(answer, cue);
  const lowerSentence = sentence.toLowerCase();
  const mustAgree = cue !== 'surface' && AGREEING_WORD.test(sentence.slice(0, ranges[0]?.start));
  // With only the sentence to go by, a word of the answer's form might fit the blank too.
  const formPenalty = cue === 'sentence' ? -PENALTIES.form : PENALTIES.form;

  return (candidate) => {
    const { text, letterCase } = getOption(candidate, cue);
    const lengthDifference = Math.abs(text.length - expected.text.length) / expected.text.length;
    const disagrees = mustAgree && INITIAL_VOWEL.test(text) !== INITIAL_VOWEL.test(expected.text);
    return (
      PENALTIES.length * lengthDifference +
      formPenalty * measureFormDifference(candidate, answer) +
      PENALTIES.reuse * Number(usedOptions.has(text.toLowerCase())) +
      PENALTIES.letterCase * Number(letterCase !== expected.letterCase) +
      PENALTIES.agreement * Number(disagrees) +
      PENALTIES.inSentence * Number(lowerSentence.includes(candidate.key))
    );
  };
}

function areInConflict(first: Term, second: Term, { cue, language }: DistractorRequest): boolean {
  return (
    areInterchangeable(first, second, language) || (cue === 'sound' && areHomophones(first, second))
  );
}

function chooseTerms(request: DistractorRequest): Term[] | null {
  const { answer, pools, distractorCount, random } = request;
  const calculatePenalty = createPenaltyCalculator(request);
  const chosenTerms: Term[] = [];
  for (const getPool of pools) {
    const candidates = getPool().filter((candidate) => hasAnswerShape(candidate, request));
    for (const candidate of sortByRank(candidates, (term) => calculatePenalty(term) + random())) {
      if ([answer, ...chosenTerms].some((term) => areInConflict(term, candidate, request)))
        continue;
      chosenTerms.push(candidate);
      if (chosenTerms.length === distractorCount) return chosenTerms;
    }
  }
  return null;
}

/** Returns the wrong options in the letter case of `answerOption`, or null if too few are fair. */
export function chooseDistractors(
  answerOption: string,
  request: DistractorRequest,
): string[] | null {
  const terms = chooseTerms(request);
  return (
    terms && terms.map((term) => matchLetterCase(getOption(term, request.cue).text, answerOption))
  );
}
