import { errorResponseSchema } from '@phrasefinch/contract/errors';
import type { z } from 'zod';

import { ApiError } from './apiError';
import { setIsOnline } from './connectivity';

const DEFAULT_TIMEOUT_MS = 15_000;

export type FetchResponse = Pick<Response, 'ok' | 'status' | 'body' | 'text'>;

export type Fetch = (
  url: string,
  init: { method: string; headers: Record<string, string>; body?: string; signal: AbortSignal },
) => Promise<FetchResponse>;

interface ApiClientOptions {
  apiUrl: string;
  fetch: Fetch;
  token?: string;
  onUnauthorized?: () => void;
}

interface ApiRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string>;
  body?: unknown;
  timeoutMs?: number;
  signal?: AbortSignal;
}

function parseErrorBody(status: number, body: string): ApiError {
  try {
    return new ApiError(errorResponseSchema.parse(JSON.parse(body)));
  } catch (error) {
    // A proxy in front of the backend answers in its own format.
    const code = status === 413 ? 'payloadTooLarge' : 'serviceUnavailable';
    return new ApiError({ code, message: `HTTP ${status} without an API error body` }, error);
  }
}

export function createApiClient({ apiUrl, fetch, token, onUnauthorized }: ApiClientOptions) {
  const authorizationHeaders: Record<string, string> = token
    ? { Authorization: `Bearer ${token}` }
    : {};

  function createUrl(path: string, query?: Record<string, string>): string {
    return `${apiUrl}${path}${query ? `?${new URLSearchParams(query).toString()}` : ''}`;
  }

  /** Returns the error for a failed response, and reports an expired session. */
  function handleErrorResponse(status: number, body: string): ApiError {
    const error = parseErrorBody(status, body);
    if (error.code === 'unauthorized') onUnauthorized?.();
    return error;
  }

  /** Returns the error for a request that got no answer, and marks the app offline. */
  function handleNetworkFailure(cause: unknown): ApiError {
    setIsOnline(false);
    return new ApiError({ code: 'offline', message: 'The backend did not answer' }, cause);
  }

  /** Sends a request and reads its successful response. `timeoutMs` covers both. */
  async function sendRequest<Result>(
    request: ApiRequest,
    readResponse: (response: FetchResponse) => Promise<Result>,
  ): Promise<Result> {
    const { method, path, query, body, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    signal?.addEventListener('abort', () => controller.abort());
    if (signal?.aborted) controller.abort();
    try {
      const response = await fetch(createUrl(path, query), {
        method,
        headers:
          body === undefined
            ? authorizationHeaders
            : { ...authorizationHeaders, 'Content-Type': 'application/json' },
        body: body === undefined ? undefined : JSON.stringify(body),
        signal: controller.signal,
      });
      setIsOnline(true);
      if (!response.ok) throw handleErrorResponse(response.status, await response.text());
      return await readResponse(response);
    } catch (error) {
      if (error instanceof ApiError || signal?.aborted) throw error;
      throw handleNetworkFailure(error);
    } finally {
      clearTimeout(timer);
    }
  }

  async function requestJson<Body>(
    request: ApiRequest,
    responseSchema: z.ZodType<Body>,
  ): Promise<Body> {
    // On Android, expo/fetch resolves `text()` with the partial body after a lost connection or an
    // abort. Parsing within the request makes that a network failure.
    const body: unknown = await sendRequest(request, async (response) =>
      JSON.parse(await response.text()),
    );
    return responseSchema.parse(body);
  }

  async function requestWithoutResult(request: ApiRequest): Promise<void> {
    await sendRequest(request, (response) => response.text());
  }

  return {
    authorizationHeaders,
    createUrl,
    handleErrorResponse,
    handleNetworkFailure,
    sendRequest,
    requestJson,
    requestWithoutResult,
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
