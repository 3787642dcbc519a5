import { Readable } from 'node:stream';

import type { AiStreamEvent, AiUsage } from '@phrasefinch/contract/ai';
import type { FastifyBaseLogger, FastifyReply } from 'fastify';

import type { ReplyPart } from './chatModel';
import { ClientDisconnectError } from './openCalls';
import { HttpError } from '../http/errors';

const DEFAULT_STALL_TIMEOUT_MS = 60_000;

interface EventStreamOptions {
  parts: AsyncIterable<ReplyPart>;
  usage: AiUsage;
  stallTimeoutMs?: number;
}

/** JSON escapes line breaks, so model output cannot end an event or forge another. */
function formatEvent({ event, data }: AiStreamEvent): string {
  return `event: ${event}\ndata: ${JSON.stringify(data)}\n\n`;
}

async function* generateEvents({ parts, usage }: EventStreamOptions, log: FastifyBaseLogger) {
  try {
    for await (const part of parts) {
      yield part.type === 'text'
        ? formatEvent({ event: 'token', data: { text: part.text } })
        : formatEvent({ event: 'done', data: { usage, isTruncated: part.isTruncated } });
    }
  } catch (error) {
    if (error instanceof ClientDisconnectError) return;
    if (!(error instanceof HttpError)) throw error;
    log.error({ err: error }, 'AI stream failed');
    yield formatEvent({ event: 'error', data: { code: error.code, message: error.message } });
  }
}

/** Sends the model's reply as server-sent events, reading it no faster than the client does. */
export function sendEventStream(reply: FastifyReply, options: EventStreamOptions): FastifyReply {
  const { stallTimeoutMs = DEFAULT_STALL_TIMEOUT_MS } = options;
  reply.raw.setTimeout(stallTimeoutMs, () => reply.raw.destroy());
  return reply
    .headers({
      'content-type': 'text/event-stream; charset=utf-8',
      // These two stop proxies from compressing or buffering the events.
      'cache-control': 'no-store, no-transform',
      'x-accel-buffering': 'no',
    })
    .send(Readable.from(generateEvents(options, reply.log)));
}
