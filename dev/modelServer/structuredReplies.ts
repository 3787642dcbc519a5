import { USAGE_OPTION_COUNT } from '@phrasefinch/contract/ai';
import { LANGUAGES } from '@phrasefinch/contract/languages';

import { EXPLANATION_PHRASES } from './explanationPhrases';
import type { Lesson } from './lesson';
import type { AiOutcome } from './outcomes';
import { PRACTICE_PHRASES } from './practicePhrases';
import { fillTemplate } from './teacherReplies';
import { TEXTBOOK_PAGE, translatePage } from './textbookPage';

const SEGMENT_SECONDS = 3;

export function createExtractionReply({ baseLang, targetLang }: Lesson, outcome: AiOutcome) {
  const lines = outcome === 'noText' ? [] : translatePage(baseLang, targetLang);
  return JSON.stringify({ sentences: lines.map(({ text, words }) => ({ text, words })) });
}

/** The right option is the item's own sentence. The others put it in the other items' sentences. */
export function createQuestionsReply({ baseLang, targetLang, items }: Lesson, outcome: AiOutcome) {
  const { means, usageTip } = EXPLANATION_PHRASES[baseLang];
  const questions = items.map(({ surface, sentence, meaning }, itemIndex) => {
    const substitutions = [...items.slice(itemIndex + 1), ...items.slice(0, itemIndex)]
      .filter((other) => other.sentence !== sentence && other.sentence.includes(other.surface))
      .map((other) => other.sentence.replace(other.surface, () => surface));
    const misuses = PRACTICE_PHRASES[targetLang].misuses.map((text) => fillTemplate(text, surface));
    const incorrect = [...new Set([...substitutions, ...misuses])].slice(0, USAGE_OPTION_COUNT - 1);
    const isMalformed = outcome === 'malformedQuestions' && itemIndex % 2 === 0;
    return {
      itemIndex,
      correct: sentence,
      incorrect: isMalformed ? [sentence] : incorrect,
      explanation: meaning ? fillTemplate(means.replaceAll('**', ''), surface, meaning) : usageTip,
    };
  });
  return JSON.stringify({ questions });
}

/** Returns a `verbose_json` transcript of the textbook page, whatever the recording holds. */
export function createTranscript(languageCode: string, prompt: string, outcome: AiOutcome) {
  const chineseLanguage = prompt.includes('繁體') ? 'zh-Hant' : 'zh-Hans';
  const language = LANGUAGES.find((code) => code === languageCode) ?? chineseLanguage;
  const lines = outcome === 'noText' ? [] : TEXTBOOK_PAGE[language].slice(1);
  return {
    language: languageCode,
    duration: lines.length * SEGMENT_SECONDS,
    text: lines.map(({ text }) => text).join(' '),
    segments: lines.map(({ text }, id) => ({
      id,
      start: id * SEGMENT_SECONDS,
      end: (id + 1) * SEGMENT_SECONDS,
      text: ` ${text}`,
    })),
  };
}
