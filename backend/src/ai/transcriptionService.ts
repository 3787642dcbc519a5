import type { Account } from '@phrasefinch/contract/account';
import {
  MAX_TRANSCRIPTION_MINUTES,
  type Transcription,
  type TranscriptionRequest,
} from '@phrasefinch/contract/ai';
import { parseStream } from 'music-metadata';

import type { AiCall, AiDependencies } from './service';
import { chargeRequest } from './usageService';
import { HttpError } from '../http/errors';
import { getMediaFile, openMediaFile } from '../media/service';

const MS_PER_MINUTE = 60_000;
/** Encoders pad a recording, so one of exactly the limit reports slightly more. */
const DURATION_TOLERANCE_MS = 1_000;

/** The types whose subtype is not their usual extension. */
const FILE_EXTENSIONS: Record<string, string> = {
  'audio/mpeg': 'mp3',
  'audio/mp4': 'm4a',
  'audio/x-m4a': 'm4a',
  'video/x-m4v': 'mp4',
  'video/quicktime': 'mov',
  'video/matroska': 'mkv',
};

function createFileName(contentType: string): string {
  const subtype = /\/([\w-]+)/.exec(contentType)?.[1];
  return `recording.${FILE_EXTENSIONS[contentType] ?? subtype}`;
}

function checkDuration(durationMs: number): void {
  if (durationMs <= MAX_TRANSCRIPTION_MINUTES * MS_PER_MINUTE + DURATION_TOLERANCE_MS) return;
  const minuteCount = Math.ceil(durationMs / MS_PER_MINUTE);
  const message = `The recording must last at most ${MAX_TRANSCRIPTION_MINUTES} minutes, received ${minuteCount}`;
  throw new HttpError('payloadTooLarge', message);
}

/** Returns 0 when the container's duration cannot be read. The model may still decode the file. */
async function readDurationMs(
  dependencies: AiDependencies,
  account: Account,
  remoteKey: string,
): Promise<number> {
  const { stream, sizeBytes } = await openMediaFile(dependencies, account.id, remoteKey);
  const options = { duration: true, skipCovers: true, skipPostHeaders: true };
  return parseStream(stream, { size: sizeBytes }, options)
    .then(({ format }) => (format.duration ?? 0) * 1_000)
    .catch(() => 0)
    .finally(() => stream.destroy());
}

export async function transcribeMedia(
  dependencies: AiDependencies,
  { account, body, signal }: AiCall<TranscriptionRequest>,
): Promise<Transcription> {
  const { transcriptionModel } = dependencies.modelClient;
  if (!transcriptionModel) {
    throw new HttpError('notConfigured', 'AI_TRANSCRIPTION_MODEL is not set');
  }
  const { remoteKey, targetLang: language } = body;
  const { contentType } = await getMediaFile(dependencies, account.id, remoteKey);
  if (!/^(audio|video)\//.test(contentType)) {
    const message = `remoteKey must name an audio or video file, received ${contentType}`;
    throw new HttpError('unsupportedMediaType', message);
  }
  checkDuration(await readDurationMs(dependencies, account, remoteKey));

  const { answer: segments, usage } = await chargeRequest(dependencies, account, async () => {
    const { stream } = await openMediaFile(dependencies, account.id, remoteKey);
    const recording = { stream, fileName: createFileName(contentType), contentType, language };
    return transcriptionModel
      .transcribeRecording(recording, signal)
      .finally(() => stream.destroy());
  });
  // Catches a file whose container states no duration, or a false one.
  checkDuration(segments.at(-1)?.startMs ?? 0);
  return { segments, usage };
}
