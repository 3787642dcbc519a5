import {
  type Extraction,
  MAX_AI_MEANING_LENGTH,
  MAX_AI_SURFACE_LENGTH,
  type ProposedWord,
} from '@phrasefinch/contract/ai';
import type { Language } from '@phrasefinch/contract/languages';
import { z } from 'zod';

import { findSpan } from './findSpan';
import { parseValidEntries } from './structuredOutput';
import { HttpError } from '../http/errors';
import { CONTENT_SAMPLE_BYTES, detectContentType } from '../media/contentType';

const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

const sentenceSchema = z.object({
  text: z.string().trim().min(1),
  words: z.array(z.unknown()).catch([]),
});
const wordSchema = z.object({
  surface: z.string().trim().max(MAX_AI_SURFACE_LENGTH).regex(/\p{L}/u),
  meaning: z.string().trim().max(MAX_AI_MEANING_LENGTH).catch(''),
});

/** Returns a data URL whose media type comes from the file's content. */
export async function createImageDataUrl(base64: string): Promise<string> {
  const bytes = Buffer.from(base64, 'base64');
  const mediaType = await detectContentType(bytes.subarray(0, CONTENT_SAMPLE_BYTES));
  if (!IMAGE_TYPES.includes(mediaType)) {
    const message = `image must be a JPEG, PNG or WebP file in base64, received ${mediaType}`;
    throw new HttpError('unsupportedMediaType', message);
  }
  // Encoding again removes the line breaks that some encoders add and model servers reject.
  return `data:${mediaType};base64,${bytes.toString('base64')}`;
}

/** Keeps the first occurrence of each proposed word that is a span of its sentence. */
export function parseExtraction(
  entries: unknown[],
  language: Language | undefined,
): Pick<Extraction, 'sentences' | 'words'> {
  const sentences = parseValidEntries(entries, sentenceSchema);
  if (entries.length > 0 && sentences.length === 0) {
    throw new HttpError('modelFailed', `None of the reply's ${entries.length} sentences is valid`);
  }

  const wordsByKey = new Map<string, ProposedWord>();
  for (const [sentenceIndex, { text, words }] of sentences.entries()) {
    for (const word of parseValidEntries(words, wordSchema)) {
      const span = findSpan(text, word.surface, language);
      if (!span) continue;
      const surface = text.slice(span.start, span.end);
      const key = language === 'de' ? surface : surface.toLowerCase();
      if (wordsByKey.has(key)) continue;
      wordsByKey.set(key, { surface, meaning: word.meaning, sentenceIndex, ...span });
    }
  }
  return { sentences: sentences.map(({ text }) => text), words: [...wordsByKey.values()] };
}
