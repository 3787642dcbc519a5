import type { Language } from '@phrasefinch/contract/languages';

import type { QuestionType } from '@/database/schema/exams';

import type { Cue } from './distractors';
import { createBlankedSentence, getConcealedMeaning, isSurfaceVisible } from './prompts';
import type { Term } from './terms';

/** A question without its distractors. */
interface Stem {
  prompt: string;
  hint?: string | null;
  answerOption: string;
  cue: Cue;
}

export interface QuestionForm {
  type: QuestionType;
  /** Returns null if the term cannot be asked fairly in this form. */
  createStem: (term: Term, language: Language) => Stem | null;
}

function createMeaningStem({ subject, text }: Term, language: Language): Stem | null {
  const meaning = getConcealedMeaning(subject, language);
  // The sentence is shown under the prompt.
  if (!meaning || isSurfaceVisible(subject.sentence, meaning, language)) return null;
  return { prompt: text, answerOption: meaning, cue: 'surface' };
}

function createClozeStem({ subject }: Term, language: Language): Stem | null {
  const prompt = createBlankedSentence(subject, language);
  if (prompt === null) return null;
  const hint = getConcealedMeaning(subject, language);
  return {
    prompt,
    hint,
    answerOption: subject.surface,
    cue: hint ? 'sentenceAndMeaning' : 'sentence',
  };
}

function createSentenceListeningStem({ subject }: Term, language: Language): Stem | null {
  const prompt = createBlankedSentence(subject, language);
  return prompt === null ? null : { prompt, answerOption: subject.surface, cue: 'sound' };
}

function createWordListeningStem({ text }: Term): Stem {
  return { prompt: '', answerOption: text, cue: 'sound' };
}

/** Three need no meaning, so four items without one still make twelve different questions. */
export const QUESTION_FORMS: QuestionForm[] = [
  { type: 'meaning', createStem: createMeaningStem },
  { type: 'cloze', createStem: createClozeStem },
  { type: 'listening', createStem: createSentenceListeningStem },
  { type: 'listening', createStem: createWordListeningStem },
];
