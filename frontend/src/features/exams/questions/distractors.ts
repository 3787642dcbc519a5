import type { Language } from '@phrasefinch/contract/languages';

import { getLetterCase, matchLetterCase } from './letterCase';
import { isSurfaceVisible } from './prompts';
import { type Random, sortByRank } from './random';
import { areHomophones, areInterchangeable, countGaps, getScript, type Term } from './terms';

const MAX_LENGTH_RATIO = 1.5;
const LENGTH_SLACK = 2;
const ENDING_LENGTH = 3;
/** "an" and an elided article such as "l'" say whether the next word starts with a vowel. */
const AGREEING_WORD = /(?:\ban? |\p{L}['’])$/iu;
const INITIAL_VOWEL = /^[aeiouàâéèêîô]/i;
const VERB_GLOSS = /^to /;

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

export interface DistractorRequest {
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

function getOptionText(term: Term, cue: Cue): string {
  return cue === 'surface' ? (term.subject.meaning ?? '') : term.text;
}

function hasAnswerShape(
  candidate: Term,
  { answer, cue, distractorCount }: DistractorRequest,
): boolean {
  const text = getOptionText(candidate, cue);
  const answerText = getOptionText(answer, cue);
  if (text === '' || (cue !== 'surface' && countGaps(text) !== countGaps(answerText))) return false;
  // Of two options, neither is the odd one out.
  if (distractorCount === 1) return true;
  return (
    getScript(text) === getScript(answerText) &&
    !isLengthOutlier(answerText, [text]) &&
    (cue === 'surface' || text.includes(' ') === answerText.includes(' '))
  );
}

/** Returns 0 to 1. Words that end alike tend to share a word class and an inflection. */
function measureEndingSimilarity(first: string, second: string): number {
  let length = 0;
  while (length < ENDING_LENGTH && first.at(-length - 1) === second.at(-length - 1)) length += 1;
  return length / ENDING_LENGTH;
}

/** Sums a penalty for each way in which a learner could dismiss `candidate` without knowing it. */
function calculatePenalty(candidate: Term, request: DistractorRequest): number {
  const { answer, cue, usedOptions, language } = request;
  const text = getOptionText(candidate, cue);
  const answerText = getOptionText(answer, cue);
  const { sentence, ranges } = answer.subject;
  const differsBy = (readTrait: (term: Term) => unknown) =>
    Number(readTrait(candidate) !== readTrait(answer));
  const formDifference =
    1 -
    measureEndingSimilarity(candidate.key, answer.key) +
    differsBy(({ subject }) => VERB_GLOSS.test(subject.meaning ?? '')) +
    differsBy(({ isMarkedAsNoun }) => isMarkedAsNoun) / 2;
  const mustAgree = cue !== 'surface' && AGREEING_WORD.test(sentence.slice(0, ranges[0]?.start));
  return (
    (PENALTIES.length * Math.abs(text.length - answerText.length)) / answerText.length +
    // With only the sentence to go by, a word of the answer's form might fit the blank too.
    PENALTIES.form * (cue === 'sentence' ? -formDifference : formDifference) +
    PENALTIES.reuse * Number(usedOptions.has(text.toLowerCase())) +
    PENALTIES.letterCase * differsBy((term) => getLetterCase(getOptionText(term, cue))) +
    PENALTIES.agreement * (mustAgree ? differsBy(({ key }) => INITIAL_VOWEL.test(key)) : 0) +
    PENALTIES.inSentence * Number(isSurfaceVisible(sentence, candidate.text, language))
  );
}

function areInConflict(first: Term, second: Term, { cue, language }: DistractorRequest): boolean {
  return (
    areInterchangeable(first, second, language) || (cue === 'sound' && areHomophones(first, second))
  );
}

function chooseTerms(request: DistractorRequest): Term[] | null {
  const { answer, pools, distractorCount, random } = request;
  const chosenTerms: Term[] = [];
  for (const getPool of pools) {
    const candidates = getPool().filter((candidate) => hasAnswerShape(candidate, request));
    for (const candidate of sortByRank(
      candidates,
      (term) => calculatePenalty(term, request) + random(),
    )) {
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
    terms && terms.map((term) => matchLetterCase(getOptionText(term, request.cue), answerOption))
  );
}
