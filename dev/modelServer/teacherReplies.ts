import type { AiStyle } from '@phrasefinch/contract/account';

import { EXPLANATION_PHRASES } from './explanationPhrases';
import type { Lesson } from './lesson';
import { PRACTICE_PHRASES } from './practicePhrases';
import { SAMPLE_EXPLANATIONS } from './sampleExplanations';
import { translatePage } from './textbookPage';

type LessonItem = Lesson['items'][number];

const EXPLANATION_PARAGRAPH_COUNTS: Record<AiStyle, number> = { fast: 2, balanced: 3, detailed: 6 };

export function fillTemplate(template: string, word: string, meaning = ''): string {
  return template.replace(/\{(word|meaning)\}/g, (_match, name) =>
    name === 'word' ? word : meaning,
  );
}

function escapeMarkdown(text: string): string {
  return text.replace(/[\\`*_[\]<>#]/g, '\\$&').replace(/\s+/g, ' ');
}

function quoteSentence(sentence: string): string {
  return sentence && `> ${escapeMarkdown(sentence)}`;
}

function containsText(text: string, part: string): boolean {
  return text.toLowerCase().includes(part.toLowerCase());
}

function listPageItems({ baseLang, targetLang }: Lesson): LessonItem[] {
  return translatePage(baseLang, targetLang).flatMap(({ text, words }) =>
    words.map((word) => ({ ...word, sentence: text })),
  );
}

function describeItem({ baseLang }: Lesson, { surface, meaning }: LessonItem): string {
  const { means, keyWord } = EXPLANATION_PHRASES[baseLang];
  return fillTemplate(meaning ? means : keyWord, escapeMarkdown(surface), meaning);
}

/** Returns the known items in the sentence or, without any, its longest word. */
function findKeyItems(lesson: Lesson): LessonItem[] {
  const { sentence, targetLang } = lesson;
  const knownItems = [lesson.items, listPageItems(lesson)]
    .map((items) => items.filter(({ surface }) => containsText(sentence, surface)))
    .find((items) => items.length > 0);
  if (knownItems) return knownItems;
  const words = [...new Intl.Segmenter(targetLang, { granularity: 'word' }).segment(sentence)];
  const [longestWord] = words.sort((a, b) => b.segment.length - a.segment.length);
  return [{ surface: longestWord?.segment ?? '…', sentence }];
}

function explainSentence(lesson: Lesson): string[] {
  const { baseLang, targetLang, sentence, style, learnerTexts } = lesson;
  const { followUp, usageTip, register } = EXPLANATION_PHRASES[baseLang];
  const keyItems = findKeyItems(lesson);
  if (learnerTexts.length > 0) {
    const word = escapeMarkdown(keyItems[0]?.surface ?? '');
    return [fillTemplate(followUp, word), quoteSentence(sentence), register];
  }

  const pageLine = translatePage(baseLang, targetLang).find(({ text }) => text === sentence);
  const paragraphs = SAMPLE_EXPLANATIONS[baseLang]?.get(sentence) ?? [
    pageLine ? `**${pageLine.translation}**` : quoteSentence(sentence),
    ...keyItems.map((item) => describeItem(lesson, item)),
  ];
  return [...paragraphs, usageTip, register].slice(0, EXPLANATION_PARAGRAPH_COUNTS[style]);
}

function glossWord(lesson: Lesson): string[] {
  const item = [...lesson.items, ...listPageItems(lesson)].find(
    ({ surface }) => surface.toLowerCase() === lesson.word.toLowerCase(),
  );
  return [item?.meaning ?? EXPLANATION_PHRASES[lesson.baseLang].unknownMeaning];
}

/** Returns the session's items, those that the learner has not used yet first. */
function orderItems(lesson: Lesson): LessonItem[] {
  const items = lesson.items.length > 0 ? lesson.items : listPageItems(lesson);
  const isUsed = ({ surface }: LessonItem) => containsText(lesson.learnerTexts.join('\n'), surface);
  return items.toSorted((a, b) => Number(isUsed(a)) - Number(isUsed(b)));
}

function createFeedback(lesson: Lesson, fallback: string): string {
  const lastText = lesson.learnerTexts.at(-1);
  if (lastText === undefined) return '';
  const usedItem = orderItems(lesson).find(({ surface }) => containsText(lastText, surface));
  const { praise } = PRACTICE_PHRASES[lesson.targetLang];
  return usedItem ? fillTemplate(praise, escapeMarkdown(usedItem.surface)) : fallback;
}

function createPracticeTurn(lesson: Lesson): string[] {
  const { task, baseLang, targetLang, style } = lesson;
  const base = EXPLANATION_PHRASES[baseLang];
  const target = PRACTICE_PHRASES[targetLang];
  const turnIndex = lesson.learnerTexts.length;
  const items = orderItems(lesson);
  const [item] = items;
  if (!item) return [];
  const word = escapeMarkdown(item.surface);
  const hint = style === 'detailed' ? describeItem(lesson, item) : '';
  const feedback = createFeedback(
    lesson,
    task === 'conversation' ? target.acknowledgement : base.accepted,
  );

  if (task === 'conversation') {
    const question = target.questions[turnIndex % target.questions.length] ?? '';
    return [feedback, `${question} ${fillTemplate(target.suggestion, word)}`, hint];
  }
  if (task === 'translation') {
    const [, ...lines] = translatePage(baseLang, targetLang);
    const previousLine = lines[(turnIndex - 1) % lines.length];
    const modelAnswer = previousLine ? [base.modelAnswer, quoteSentence(previousLine.text)] : [];
    const nextSentence = quoteSentence(lines[turnIndex % lines.length]?.translation ?? '');
    return [feedback, ...modelAnswer, fillTemplate(base.translate, word), nextSentence, hint];
  }
  if (task === 'rewrite') {
    return [feedback, fillTemplate(base.rewrite, word), quoteSentence(item.sentence), hint];
  }
  const words = items.slice(0, 2).map(({ surface }) => `**${escapeMarkdown(surface)}**`);
  return [feedback, fillTemplate(base.write, words.join(' + ')), hint];
}

/** Returns the Markdown reply to a POST /ai/stream request. */
export function createTeacherReply(lesson: Lesson): string {
  let paragraphs: string[];
  if (lesson.task === 'sentence') paragraphs = explainSentence(lesson);
  else if (lesson.task === 'meaning') paragraphs = glossWord(lesson);
  else paragraphs = createPracticeTurn(lesson);
  return paragraphs.filter(Boolean).join('\n\n');
}
