import { generatedQuestionsSchema, type QuestionsRequest } from '@phrasefinch/contract/ai';
import { describe, expect, it } from 'vitest';

import { parseQuestions } from './questions';
import { createAiTestContext } from './testing/aiTestContext';
import { sendTokens } from './testing/scriptedModelServer';

const REQUEST: QuestionsRequest = {
  baseLang: 'es',
  targetLang: 'en',
  items: [
    { surface: 'ripe', sentence: 'These peaches are ripe.' },
    { surface: 'not only … but also', sentence: 'It is not only ripe but also cheap.' },
  ],
};
const RIPE_DRAFT = {
  itemIndex: 0,
  correct: 'The figs are ripe.',
  incorrect: ['The bus is ripe.', 'I ripe the door.', 'She sang ripe.'],
  explanation: 'Se dice de la fruta.',
};
const PATTERN_DRAFT = {
  itemIndex: 1,
  correct: 'She not only sings but also dances.',
  incorrect: ['Not only but also he.', 'I not only tea but also.', 'We not only go but also to.'],
};

describe('POST /ai/questions', () => {
  const context = createAiTestContext({});

  it('counts one request against the daily limit', async () => {
    context.model.setScript(sendTokens([JSON.stringify({ questions: [RIPE_DRAFT] })]));
    await context.client.sendRequest('/ai/questions', REQUEST);
    expect((await context.client.getStatus()).used).toBe(1);
  });

  it('keeps the valid questions beside a malformed one', async () => {
    context.model.setScript(sendTokens([JSON.stringify({ questions: [null, PATTERN_DRAFT] })]));
    const response = await context.client.sendRequest('/ai/questions', REQUEST);
    expect(generatedQuestionsSchema.parse(await response.json())).toMatchObject({
      questions: [{ itemIndex: 1, explanation: '' }],
      usage: { used: 1 },
    });
  });
});

describe('parseQuestions', () => {
  it('points answerIndex at the correct sentence', () => {
    const [question] = parseQuestions([RIPE_DRAFT], REQUEST);
    expect(question?.options[question.answerIndex]).toBe('The figs are ripe.');
  });

  it('puts the correct sentence at every index', () => {
    const questions = Array.from({ length: 200 }, () => parseQuestions([RIPE_DRAFT], REQUEST));
    const answerIndexes = new Set(questions.flat().map(({ answerIndex }) => answerIndex));
    expect([...answerIndexes].sort()).toEqual([0, 1, 2, 3]);
  });

  it('removes bold markers that would give the answer away', () => {
    const [question] = parseQuestions([{ ...RIPE_DRAFT, correct: 'It is **ripe**.' }], REQUEST);
    expect(question?.options).toContain('It is ripe.');
  });

  it('keeps one question per item', () => {
    expect(parseQuestions([RIPE_DRAFT, RIPE_DRAFT], REQUEST)).toHaveLength(1);
  });

  it.each([
    ['an unknown item', { itemIndex: 2 }],
    ['too few options', { incorrect: ['The bus is ripe.'] }],
    ['a repeated option', { correct: 'the bus is ripe' }],
    ['an option without the item', { correct: 'The figs are sweet.' }],
  ])('drops a question with %s', (_name, overrides) => {
    expect(parseQuestions([{ ...RIPE_DRAFT, ...overrides }], REQUEST)).toEqual([]);
  });
});
