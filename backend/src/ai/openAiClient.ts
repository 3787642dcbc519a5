import OpenAI, { APIError, type ClientOptions } from 'openai';
import { Agent, fetch, type RequestInit } from 'undici';

import { HttpError } from '../http/errors';

/** llama.cpp answers 503 while it loads a model, and Ollama when its queue is full. */
const BUSY_STATUS_CODES = [429, 503];

function createFetch(apiKey: string | undefined): ClientOptions['fetch'] {
  // The callers set their own timeouts. Node's limit of 300 s would cut a long transcription.
  const dispatcher = new Agent({ headersTimeout: 0, bodyTimeout: 0 });
  return (url, init) =>
    fetch(String(url), {
      ...(init as RequestInit),
      dispatcher,
      // The SDK adds headers from OPENAI_* variables, which must not reach another vendor's server.
      headers: {
        'content-type': new Headers(init?.headers).get('content-type') ?? 'application/json',
        ...(apiKey && { authorization: `Bearer ${apiKey}` }),
      },
      // To be able to follow a redirect, fetch would keep a copy of a streamed upload in memory.
      redirect: 'error',
    }) as Promise<unknown> as Promise<Response>;
}

export function createOpenAiClient(baseUrl: string, apiKey: string | undefined): OpenAI {
  return new OpenAI({
    baseURL: baseUrl,
    // The SDK requires a key. createFetch sends the real one, or none.
    apiKey: 'unused',
    fetch: createFetch(apiKey),
    // The learner is waiting, and has a Retry button.
    maxRetries: 0,
    // The SDK would print learners' text to the console.
    logLevel: 'off',
  });
}

/** Maps a failed model call to the API's error. The model server's message stays in the log. */
export function convertModelError(cause: unknown, signal: AbortSignal): HttpError {
  if (signal.reason instanceof HttpError) return signal.reason;
  if (cause instanceof HttpError) return cause;
  // An error inside a stream has no status. llama.cpp and vLLM put the number in its code.
  if (cause instanceof APIError && BUSY_STATUS_CODES.includes(cause.status ?? Number(cause.code))) {
    return new HttpError('modelBusy', 'The model server is busy', { cause });
  }
  return new HttpError('modelFailed', 'The request to the model server failed', { cause });
}
