import {
  type AiStatus,
  aiStatusSchema,
  type AiStreamEvent,
  aiStreamEventSchema,
  type AiStreamRequest,
} from '@phrasefinch/contract/ai';
import { createParser, type EventSourceMessage } from 'eventsource-parser';

import type { ApiClient, FetchResponse } from './apiClient';
import { ApiError } from './apiError';

// Both exceed the backend's default timeouts, so that its more specific error arrives first.
const IDLE_TIMEOUT_MS = 90_000;
const REPLY_TIMEOUT_MS = 600_000;

type ReplyEnd = Extract<AiStreamEvent, { event: 'done' }>['data'];

interface StreamOptions {
  /** Receives the whole reply so far, after each token. */
  onText: (text: string) => void;
  signal: AbortSignal;
  idleTimeoutMs?: number;
}

export function fetchAiStatus(client: ApiClient): Promise<AiStatus> {
  return client.requestJson({ method: 'GET', path: '/ai/usage' }, aiStatusSchema);
}

function createStreamError(message: string, cause?: unknown): ApiError {
  return new ApiError({ code: 'modelFailed', message }, cause);
}

function parseEvent({ event, data }: EventSourceMessage): AiStreamEvent {
  try {
    return aiStreamEventSchema.parse({ event, data: JSON.parse(data) });
  } catch (error) {
    throw createStreamError(`The stream's "${event}" event is malformed`, error);
  }
}

async function readReply(
  { body }: FetchResponse,
  onText: StreamOptions['onText'],
): Promise<ReplyEnd> {
  if (!body) throw createStreamError('The response has no body');
  const reader = body.getReader();
  const decoder = new TextDecoder();
  const messages: EventSourceMessage[] = [];
  const parser = createParser({ onEvent: (message) => messages.push(message) });
  let text = '';

  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
    for (const message of messages.splice(0)) {
      const { event, data } = parseEvent(message);
      if (event === 'error') throw new ApiError(data);
      if (event === 'done') return data;
      text += data.text;
      onText(text);
    }
  }
  throw createStreamError('The stream ended without a "done" event');
}

/** Resolves at the `done` event. Rejects with an ApiError, unless `signal` aborted the request. */
export async function streamAiReply(
  client: ApiClient,
  body: AiStreamRequest,
  { onText, signal, idleTimeoutMs = IDLE_TIMEOUT_MS }: StreamOptions,
): Promise<ReplyEnd> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let idleTimer = setTimeout(abortRequest, idleTimeoutMs);
  signal.addEventListener('abort', abortRequest);
  if (signal.aborted) abortRequest();

  function handleText(text: string) {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(abortRequest, idleTimeoutMs);
    onText(text);
  }

  try {
    return await client.sendRequest(
      {
        method: 'POST',
        path: '/ai/stream',
        body,
        timeoutMs: REPLY_TIMEOUT_MS,
        signal: controller.signal,
      },
      (response) => readReply(response, handleText),
    );
  } catch (error) {
    const hasTimedOut = controller.signal.aborted && !signal.aborted;
    // After a malformed event the connection is still open.
    abortRequest();
    throw hasTimedOut
      ? createStreamError(`No token arrived within ${idleTimeoutMs} ms`, error)
      : error;
  } finally {
    clearTimeout(idleTimer);
  }
}
