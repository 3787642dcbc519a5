import type { Readable } from 'node:stream';

import type { TimedSegment } from '@phrasefinch/contract/ai';
import type { Language } from '@phrasefinch/contract/languages';
import { toStreamingFile } from 'openai';
import { z } from 'zod';

import type { AiConfig } from './config';
import { setDeadline } from './deadline';
import { convertModelError, createOpenAiClient } from './openAiClient';
import { parseValidEntries } from './structuredOutput';

/** Whisper has one code for Chinese, and writes in the script of its prompt. */
const SCRIPT_PROMPTS: Partial<Record<Language, string>> = {
  'zh-Hant': '以下是繁體中文的句子。',
  'zh-Hans': '以下是简体中文的句子。',
};

interface Recording {
  stream: Readable;
  /** Servers choose the decoder by the extension. */
  fileName: string;
  contentType: string;
  language: Language;
}

export interface TranscriptionModel {
  transcribeRecording: (recording: Recording, signal: AbortSignal) => Promise<TimedSegment[]>;
}

const transcriptSchema = z.object({ segments: z.array(z.unknown()) });
const millisecondsSchema = z
  .number()
  .transform((seconds) => Math.round(seconds * 1_000))
  .pipe(z.int().nonnegative());
const segmentSchema = z
  .object({ text: z.string().trim().min(1), start: millisecondsSchema, end: millisecondsSchema })
  .transform(({ text, start, end }) => ({ text, startMs: start, endMs: end }))
  .refine(({ startMs, endMs }) => startMs < endMs);

function parseTranscript(transcript: unknown): TimedSegment[] {
  const { segments } = transcriptSchema.parse(transcript);
  return parseValidEntries(segments, segmentSchema).sort((a, b) => a.startMs - b.startMs);
}

/** Returns undefined when AI_TRANSCRIPTION_MODEL is not set. */
export function createTranscriptionModel(config: AiConfig): TranscriptionModel | undefined {
  const { AI_TRANSCRIPTION_MODEL: model, AI_TRANSCRIPTION_TIMEOUT_MS: timeoutMs } = config;
  if (!model) return undefined;
  const baseUrl = config.AI_TRANSCRIPTION_BASE_URL ?? config.AI_BASE_URL;
  if (!baseUrl) {
    throw new Error('AI_TRANSCRIPTION_MODEL requires AI_TRANSCRIPTION_BASE_URL or AI_BASE_URL');
  }
  // The chat server's key is never sent to another server.
  const sharedApiKey = baseUrl === config.AI_BASE_URL ? config.AI_API_KEY : undefined;
  const client = createOpenAiClient(baseUrl, config.AI_TRANSCRIPTION_API_KEY ?? sharedApiKey);

  return {
    transcribeRecording: async ({ stream, fileName, contentType, language }, callerSignal) => {
      const timeouts = new AbortController();
      const signal = AbortSignal.any([callerSignal, timeouts.signal]);
      const deadline = setDeadline(timeouts, timeoutMs, 'transcript');
      try {
        const transcript = await client.audio.transcriptions.create(
          {
            model,
            language: new Intl.Locale(language).language,
            prompt: SCRIPT_PROMPTS[language],
            response_format: 'verbose_json',
            file: toStreamingFile(stream, fileName, { type: contentType }),
          },
          { signal, timeout: timeoutMs },
        );
        return parseTranscript(transcript);
      } catch (error) {
        throw convertModelError(error, signal);
      } finally {
        clearTimeout(deadline);
      }
    },
  };
}
