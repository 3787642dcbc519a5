import {
  aiStatusSchema,
  aiStreamRequestSchema,
  extractionRequestSchema,
  extractionSchema,
  generatedQuestionsSchema,
  MAX_AI_IMAGE_BASE64_LENGTH,
  questionsRequestSchema,
  transcriptionRequestSchema,
  transcriptionSchema,
} from '@phrasefinch/contract/ai';
import { BYTES_PER_MEGABYTE } from '@phrasefinch/contract/limits';

import { sendEventStream } from './eventStream';
import { trackOpenCalls } from './openCalls';
import {
  type AiDependencies,
  extractText,
  generateQuestions,
  getAiStatus,
  startTeacherReply,
} from './service';
import { transcribeMedia } from './transcriptionService';
import type { HttpServer } from '../http/server';

export type { AiDependencies };

export function registerAiRoutes(server: HttpServer, dependencies: AiDependencies): void {
  const createAbortSignal = trackOpenCalls(server);

  server.get(
    '/ai/usage',
    { schema: { summary: "Get today's AI usage", response: { 200: aiStatusSchema } } },
    ({ account }) => getAiStatus(dependencies, account),
  );

  server.post(
    '/ai/stream',
    {
      schema: {
        summary: 'Stream a reply as token, done and error events',
        body: aiStreamRequestSchema,
      },
    },
    async ({ account, body }, reply) => {
      const signal = createAbortSignal(reply);
      const { parts, usage } = await startTeacherReply(dependencies, { account, body, signal });
      const stallTimeoutMs = dependencies.streamStallTimeoutMs;
      return sendEventStream(reply, { parts, usage, stallTimeoutMs });
    },
  );

  server.post(
    '/ai/extract',
    {
      bodyLimit: MAX_AI_IMAGE_BASE64_LENGTH + BYTES_PER_MEGABYTE,
      schema: {
        summary: "Read an image's sentences and propose words",
        body: extractionRequestSchema,
        response: { 200: extractionSchema },
      },
    },
    ({ account, body }, reply) =>
      extractText(dependencies, { account, body, signal: createAbortSignal(reply) }),
  );

  server.post(
    '/ai/questions',
    {
      schema: {
        summary: 'Generate usage-judgement questions',
        body: questionsRequestSchema,
        response: { 200: generatedQuestionsSchema },
      },
    },
    ({ account, body }, reply) =>
      generateQuestions(dependencies, { account, body, signal: createAbortSignal(reply) }),
  );

  server.post(
    '/ai/transcribe',
    {
      schema: {
        summary: 'Transcribe an uploaded audio or video file',
        body: transcriptionRequestSchema,
        response: { 200: transcriptionSchema },
      },
    },
    ({ account, body }, reply) =>
      transcribeMedia(dependencies, { account, body, signal: createAbortSignal(reply) }),
  );
}
