import type { QuestionType } from '@/database/schema/exams';

import { chooseDistractors } from './distractors';
import { cutSpansLike } from './materialSpans';
import type { QuestionForm } from './questionForms';
import { type Random, shuffleValues } from './random';
import { createTerm, shareSensesByLemma, type Term } from './terms';
import type { GeneratedQuestion, QuestionDraft, QuestionSource, Subject } from './types';

/** Bounds the work for one question, whatever the length of the sampled lines. */
const MAX_MATERIAL_CANDIDATE_COUNT = 80;

interface QuestionContent {
  type: QuestionType;
  prompt: string;
  hint?: string | null;
  explanation?: string | null;
  answerOption: string;
  distractors: string[];
}

/** Writes single questions from `source`. Which of them an exam asks is up to the caller. */
export function createQuestionWriter(source: QuestionSource, random: Random) {
  const { language, lines } = source;
  const itemTerms = shareSensesByLemma(source.items.map((item) => createTerm(item, language)));
  const usedOptions = new Set<string>();
  const itemKeys = new Set(itemTerms.map(({ key }) => key));

  /** An item's text is left out, since only the item's own term knows its meaning and reading. */
  function sampleMaterialTerms(subjects: Subject[]): Term[] {
    return shuffleValues(subjects, random)
      .slice(0, MAX_MATERIAL_CANDIDATE_COUNT)
      .map((subject) => createTerm(subject, language))
      .filter(({ key }) => !itemKeys.has(key));
  }

  const unsavedTerms = sampleMaterialTerms(source.unsavedWords);

  function listPools({ subject }: Term, form: QuestionForm): (() => Term[])[] {
    if (form.type === 'meaning') return [() => itemTerms];
    // Among saved items, an unsaved word would stand out as the only unfamiliar option.
    if (subject.itemId === null) return [() => unsavedTerms, () => itemTerms];
    return [
      () => itemTerms,
      () => unsavedTerms,
      () => sampleMaterialTerms(cutSpansLike(subject.surface, lines, language)),
    ];
  }

  function createDraft({ subject, text }: Term, content: QuestionContent): QuestionDraft {
    const { itemId, meaning, sentence, ranges, segmentId } = subject;
    const { type, prompt, hint = null, explanation = null, answerOption, distractors } = content;
    const options = shuffleValues([answerOption, ...distractors], random);
    for (const option of options) usedOptions.add(option.toLowerCase());
    return {
      type,
      prompt,
      hint,
      explanation,
      options,
      answerIndex: options.indexOf(answerOption),
      itemId,
      surface: text,
      meaning: meaning || null,
      sentence,
      ranges,
      segmentId,
      isUnsavedToken: itemId === null,
    };
  }

  function writeLocalQuestion(
    term: Term,
    form: QuestionForm,
    distractorCount: number,
  ): QuestionDraft | null {
    const stem = form.createStem(term, language);
    if (!stem) return null;
    const distractors = chooseDistractors(stem.answerOption, {
      answer: term,
      cue: stem.cue,
      distractorCount,
      pools: listPools(term, form),
      usedOptions,
      language,
      random,
    });
    return distractors && createDraft(term, { ...stem, type: form.type, distractors });
  }

  /** Returns null if the question's item is not in the sample. */
  function writeUsageQuestion(question: GeneratedQuestion): QuestionDraft | null {
    const { itemId, options, answerIndex, explanation } = question;
    const term = itemTerms.find(({ subject }) => subject.itemId === itemId);
    const answerOption = options[answerIndex];
    if (!term || answerOption === undefined) return null;
    const distractors = options.filter((_option, index) => index !== answerIndex);
    return createDraft(term, {
      type: 'usage',
      prompt: term.text,
      explanation,
      answerOption,
      distractors,
    });
  }

  return { itemTerms, unsavedTerms, writeLocalQuestion, writeUsageQuestion };
}
