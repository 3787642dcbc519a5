import {
  type Transcription,
  type TranscriptionRequest,
  transcriptionSchema,
} from '@phrasefinch/contract/ai';
import { ERROR_STATUS_CODES, type ErrorCode } from '@phrasefinch/contract/errors';
import { MEDIA_FIELD_NAME, mediaUploadResponseSchema } from '@phrasefinch/contract/media';

import { MINUTE_MS } from '@/i18n/calendarDays';
import { isDiskFullError } from '@/i18n/describeError';
import type { FileStore, TransferRequest } from '@/services/fileStore';

import type { ApiClient } from './apiClient';
import { setIsOnline } from './connectivity';

/** A model on a CPU transcribes at about the speed of the recording. */
const TRANSCRIPTION_TIMEOUT_MS = 60 * MINUTE_MS;
const DOWNLOAD_ERROR_CODES: ErrorCode[] = ['unauthorized', 'notFound'];

interface MediaTransfer extends Pick<TransferRequest, 'signal' | 'onProgress'> {
  fileStore: FileStore;
  path: string;
}

function getMediaPath(remoteKey: string): string {
  return `/media/${encodeURIComponent(remoteKey)}`;
}

/** Reports connectivity for a native transfer, as the client does for its own requests. */
async function awaitResponse<Response>(
  client: ApiClient,
  signal: AbortSignal,
  responsePromise: Promise<Response>,
): Promise<Response> {
  try {
    const response = await responsePromise;
    setIsOnline(true);
    return response;
  } catch (error) {
    throw signal.aborted || isDiskFullError(error) ? error : client.handleNetworkFailure(error);
  }
}

/** Uploads the file at `path`, and returns its remoteKey. */
export async function uploadMedia(
  client: ApiClient,
  { fileStore, path, ...options }: MediaTransfer,
): Promise<string> {
  const { status, body } = await awaitResponse(
    client,
    options.signal,
    fileStore.uploadFile(path, {
      ...options,
      url: client.createUrl('/media'),
      headers: client.authorizationHeaders,
      fieldName: MEDIA_FIELD_NAME,
    }),
  );
  if (status !== 201) throw client.handleErrorResponse(status, body);
  return mediaUploadResponseSchema.parse(JSON.parse(body)).remoteKey;
}

export async function downloadMedia(
  client: ApiClient,
  remoteKey: string,
  { fileStore, path, ...options }: MediaTransfer,
): Promise<void> {
  const { status } = await awaitResponse(
    client,
    options.signal,
    fileStore.downloadFile(path, {
      ...options,
      url: client.createUrl(getMediaPath(remoteKey)),
      headers: client.authorizationHeaders,
    }),
  );
  if (status === 200) return;
  // A native download discards the body of an error response, so the status selects the code.
  const code = DOWNLOAD_ERROR_CODES.find((errorCode) => ERROR_STATUS_CODES[errorCode] === status);
  throw client.handleErrorResponse(status, JSON.stringify({ code, message: `HTTP ${status}` }));
}

export function deleteMedia(client: ApiClient, remoteKey: string): Promise<void> {
  return client.requestWithoutResult({ method: 'DELETE', path: getMediaPath(remoteKey) });
}

export function transcribeMedia(
  client: ApiClient,
  body: TranscriptionRequest,
): Promise<Transcription> {
  return client.requestJson(
    { method: 'POST', path: '/ai/transcribe', body, timeoutMs: TRANSCRIPTION_TIMEOUT_MS },
    transcriptionSchema,
  );
}
