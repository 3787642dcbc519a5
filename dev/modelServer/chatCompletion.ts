import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { AiStyle } from '@phrasefinch/contract/account';

import type { Lesson } from './lesson';
import type { AiOutcome } from './outcomes';
import { createExtractionReply, createQuestionsReply } from './structuredReplies';
import { createTeacherReply } from './teacherReplies';

const DELAYS_MS: Record<AiStyle, { firstToken: number; nextToken: number }> = {
  fast: { firstToken: 150, nextToken: 15 },
  balanced: { firstToken: 300, nextToken: 25 },
  detailed: { firstToken: 500, nextToken: 30 },
};
const WORD_PATTERN = /\s*(?:[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]{1,2}|[\p{sc=Latn}*’]+|\S)/gu;
/** Nobody watches JSON arrive, so it is sent in long fragments. */
const JSON_FRAGMENT_PATTERN = /.{1,80}/gsu;

function createReplyTokens(lesson: Lesson, outcome: AiOutcome): string[] {
  if (lesson.task === 'extraction') {
    return createExtractionReply(lesson, outcome).match(JSON_FRAGMENT_PATTERN) ?? [];
  }
  if (lesson.task === 'questions') {
    return createQuestionsReply(lesson, outcome).match(JSON_FRAGMENT_PATTERN) ?? [];
  }
  return createTeacherReply(lesson).match(WORD_PATTERN) ?? [];
}

function createEnvelope(object: string, model: string) {
  return { id: `chatcmpl-${randomUUID()}`, object, created: Math.floor(Date.now() / 1_000), model };
}

export function createCompletion(model: string, lesson: Lesson, outcome: AiOutcome) {
  const message = { role: 'assistant', content: createReplyTokens(lesson, outcome).join('') };
  return {
    ...createEnvelope('chat.completion', model),
    choices: [{ index: 0, message, finish_reason: 'stop' }],
  };
}

/** Yields the server-sent events of a streamed completion, framed as llama.cpp and vLLM do. */
export async function* streamCompletion(model: string, lesson: Lesson, outcome: AiOutcome) {
  const envelope = createEnvelope('chat.completion.chunk', model);
  const formatData = (data: object) => `data: ${JSON.stringify(data)}\n\n`;
  const formatChunk = (delta: object, finishReason: string | null = null) =>
    formatData({ ...envelope, choices: [{ index: 0, delta, finish_reason: finishReason }] });

  const tokens = createReplyTokens(lesson, outcome);
  const isFailing = outcome === 'midStreamError';
  const sentTokens = isFailing ? tokens.slice(0, Math.ceil(tokens.length / 2)) : tokens;
  const { firstToken, nextToken } = DELAYS_MS[lesson.style];

  yield formatChunk({ role: 'assistant', content: null });
  for (const [index, content] of sentTokens.entries()) {
    await sleep(index === 0 ? firstToken : nextToken);
    yield formatChunk({ content });
  }
  yield isFailing
    ? formatData({ error: { code: 500, type: 'server_error', message: 'Generation failed' } })
    : formatChunk({}, 'stop');
  yield 'data: [DONE]\n\n';
}
