import type { AiStyle } from '@phrasefinch/contract/account';
import type OpenAI from 'openai';

import type { AiConfig } from './config';
import { setDeadline } from './deadline';
import { convertModelError, createOpenAiClient } from './openAiClient';
import { createReasoningFilter } from './reasoningFilter';
import { HttpError } from '../http/errors';

/** Servers have several names for a normal end, so the failures are listed instead. */
const FAILURE_FINISH_REASONS = ['abort', 'error', 'content_filter'];

export interface ChatRequest {
  purpose: AiStyle | 'vision' | 'questions';
  messages: OpenAI.ChatCompletionMessageParam[];
  temperature: number;
  responseFormat?: OpenAI.ResponseFormatJSONSchema;
}

/** One or more `text` parts and then one `end`. A failure throws an HttpError instead. */
export type ReplyPart = { type: 'text'; text: string } | { type: 'end'; isTruncated: boolean };

export interface ChatModel {
  /** Resolves once the first text has arrived. The reply includes that text. */
  startReply: (request: ChatRequest, signal: AbortSignal) => Promise<AsyncIterable<ReplyPart>>;
}

/** llama.cpp names the field `reasoning_content`, Ollama `reasoning`, and vLLM has used both. */
interface Delta {
  content?: string | null;
  reasoning?: string | null;
  reasoning_content?: string | null;
}

async function* streamReply(
  client: OpenAI,
  body: OpenAI.ChatCompletionCreateParamsStreaming,
  { config, callerSignal }: { config: AiConfig; callerSignal: AbortSignal },
): AsyncGenerator<ReplyPart, void> {
  const timeouts = new AbortController();
  const signal = AbortSignal.any([callerSignal, timeouts.signal]);
  const replyDeadline = setDeadline(timeouts, config.AI_REPLY_TIMEOUT_MS, 'complete reply');
  let tokenDeadline = setDeadline(timeouts, config.AI_FIRST_TOKEN_TIMEOUT_MS, 'first token');
  const removeReasoning = createReasoningFilter();
  let hasText = false;
  let finishReason: string | null | undefined;

  try {
    for await (const chunk of await client.chat.completions.create(body, { signal })) {
      const choice = chunk.choices[0];
      const delta: Delta = choice?.delta ?? {};
      finishReason ||= choice?.finish_reason;
      // A chunk that only announces the role does not show that the model is generating.
      if (!delta.content && !delta.reasoning && !delta.reasoning_content) continue;

      // The idle timeout is suspended during the yield, which lasts as long as the reader needs.
      clearTimeout(tokenDeadline);
      const text = removeReasoning(delta.content ?? '');
      if (text) {
        hasText = true;
        yield { type: 'text', text };
      }
      tokenDeadline = setDeadline(timeouts, config.AI_IDLE_TIMEOUT_MS, 'further token');
    }
    // The SDK ends the loop silently on an abort, on a stream that stops early (Ollama's failure)
    // and on the "error:" lines of older llama.cpp builds. None has a finish_reason.
    if (!finishReason || FAILURE_FINISH_REASONS.includes(finishReason)) {
      throw new HttpError('modelFailed', `The reply ended with finish_reason ${finishReason}`);
    }
    if (!hasText) throw new HttpError('modelFailed', 'The reply has no text');
    yield { type: 'end', isTruncated: finishReason === 'length' };
  } catch (error) {
    throw convertModelError(error, signal);
  } finally {
    clearTimeout(tokenDeadline);
    clearTimeout(replyDeadline);
  }
}

async function waitForFirstPart(
  parts: AsyncGenerator<ReplyPart, void>,
): Promise<AsyncIterable<ReplyPart>> {
  const first = await parts.next();
  return {
    async *[Symbol.asyncIterator]() {
      try {
        if (!first.done) yield first.value;
        yield* parts;
      } finally {
        await parts.return();
      }
    },
  };
}

/** Returns undefined when AI_BASE_URL is not set. */
export function createChatModel(config: AiConfig): ChatModel | undefined {
  const { AI_BASE_URL: baseUrl, AI_MODEL: defaultModel } = config;
  if (!baseUrl) return undefined;
  if (!defaultModel) throw new Error('AI_MODEL is required when AI_BASE_URL is set');

  const client = createOpenAiClient(baseUrl, config.AI_API_KEY);
  const models: Record<ChatRequest['purpose'], string | undefined> = {
    fast: config.AI_MODEL_FAST,
    balanced: config.AI_MODEL_BALANCED,
    detailed: config.AI_MODEL_DETAILED,
    vision: config.AI_VISION_MODEL,
    questions: defaultModel,
  };

  return {
    startReply: ({ purpose, messages, temperature, responseFormat }, callerSignal) => {
      const body: OpenAI.ChatCompletionCreateParamsStreaming = {
        model: models[purpose] ?? defaultModel,
        messages,
        temperature,
        response_format: responseFormat,
        // Ollama does not support the newer max_completion_tokens.
        max_tokens: config.AI_MAX_OUTPUT_TOKENS,
        stream: true,
      };
      return waitForFirstPart(streamReply(client, body, { config, callerSignal }));
    },
  };
}
