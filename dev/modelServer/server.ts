import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import multipart from '@fastify/multipart';
import { MAX_MEDIA_BYTES } from '@phrasefinch/contract/limits';
import Fastify, { type FastifyRequest } from 'fastify';

import { createCompletion, streamCompletion } from './chatCompletion';
import { parseChatRequest } from './lesson';
import type { AiOutcome } from './outcomes';
import { createTranscript } from './structuredReplies';

const CHAT_BODY_LIMIT_BYTES = 20_000_000;
const TRANSCRIPTION_DELAY_MS = 600;

interface StubModelServerOptions {
  port: number;
  host: string;
  getOutcome: () => AiOutcome;
}

/** Returns the form's text fields, and discards its file. */
async function readFormFields(request: FastifyRequest): Promise<Record<string, string>> {
  const fields: Record<string, string> = {};
  for await (const part of request.parts()) {
    if (part.type === 'file') await finished(part.file.resume());
    else fields[part.fieldname] = String(part.value);
  }
  return fields;
}

/** Starts an OpenAI-compatible server that answers the backend's prompts from templates. */
export async function startStubModelServer({ port, host, getOutcome }: StubModelServerOptions) {
  const server = Fastify({ bodyLimit: CHAT_BODY_LIMIT_BYTES, forceCloseConnections: true });
  await server.register(multipart, { limits: { fileSize: MAX_MEDIA_BYTES } });

  server.addHook('preHandler', async (_request, reply) => {
    const outcome = getOutcome();
    if (outcome === 'hang') reply.hijack();
    if (outcome !== 'busy') return;
    const error = { code: 429, type: 'rate_limit_error', message: 'Too many requests' };
    await reply.status(429).send({ error });
  });

  server.post('/v1/chat/completions', (request, reply) => {
    const { model, isStreamed, lesson } = parseChatRequest(request.body);
    if (!isStreamed) return reply.send(createCompletion(model, lesson, getOutcome()));
    const events = Readable.from(streamCompletion(model, lesson, getOutcome()));
    return reply.type('text/event-stream').send(events);
  });

  server.post('/v1/audio/transcriptions', async (request) => {
    const { language = 'en', prompt = '' } = await readFormFields(request);
    await sleep(TRANSCRIPTION_DELAY_MS);
    if (getOutcome() === 'midStreamError') throw new Error('Transcription failed');
    return createTranscript(language, prompt, getOutcome());
  });

  const baseUrl = `${await server.listen({ port, host })}/v1`;
  return {
    baseUrl,
    /** The backend's settings for this server. */
    environment: {
      AI_BASE_URL: baseUrl,
      AI_MODEL: 'stub-chat',
      AI_TRANSCRIPTION_MODEL: 'stub-transcription',
    },
    close: () => server.close(),
  };
}
