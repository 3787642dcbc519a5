import { z } from 'zod';

import { aiStyleSchema } from './account';
import { errorResponseSchema } from './errors';
import { languagePairSchema, languageSchema } from './languages';
import { BYTES_PER_MEGABYTE } from './limits';
import { remoteKeySchema } from './media';

// Lengths count UTF-16 code units, as String.length does.
export const MAX_AI_ITEM_COUNT = 15;
export const MAX_AI_SURFACE_LENGTH = 200;
export const MAX_AI_MEANING_LENGTH = 200;
export const MAX_AI_SENTENCE_LENGTH = 1_000;
export const MAX_AI_MESSAGE_COUNT = 40;
export const MAX_AI_MESSAGE_LENGTH = 4_000;
/** The sum of the lengths of all messages in one request. */
export const MAX_AI_HISTORY_LENGTH = 16_000;
const MAX_AI_IMAGE_BYTES = 6 * BYTES_PER_MEGABYTE;
export const MAX_AI_IMAGE_BASE64_LENGTH = (MAX_AI_IMAGE_BYTES / 3) * 4;
const MAX_AI_QUESTION_COUNT = 10;
export const USAGE_OPTION_COUNT = 4;
export const MAX_TRANSCRIPTION_MINUTES = 60;

export const AI_PRACTICE_MODES = ['conversation', 'translation', 'rewrite', 'output'] as const;
export type AiPracticeMode = (typeof AI_PRACTICE_MODES)[number];

const aiModeSchema = z.enum([...AI_PRACTICE_MODES, 'sentence', 'meaning']);
export type AiMode = z.infer<typeof aiModeSchema>;

export const aiUsageSchema = z.object({
  used: z.int().describe('Requests made today.'),
  limit: z.int(),
  resetAt: z.iso.datetime(),
});
export type AiUsage = z.infer<typeof aiUsageSchema>;

export const aiStatusSchema = aiUsageSchema.extend({
  isAiConfigured: z.boolean(),
  isTranscriptionConfigured: z.boolean(),
});
export type AiStatus = z.infer<typeof aiStatusSchema>;

const surfaceSchema = z.string().trim().min(1).max(MAX_AI_SURFACE_LENGTH);
const sentenceSchema = z.string().max(MAX_AI_SENTENCE_LENGTH);

const aiItemSchema = z.object({
  surface: surfaceSchema,
  sentence: sentenceSchema,
  meaning: z.string().max(MAX_AI_MEANING_LENGTH).optional(),
});
export type AiItem = z.infer<typeof aiItemSchema>;

const aiMessageSchema = z.object({
  role: z.enum(['user', 'assistant']),
  text: z.string().max(MAX_AI_MESSAGE_LENGTH),
});
export type AiMessage = z.infer<typeof aiMessageSchema>;

function sumTextLengths(messages: AiMessage[]): number {
  return messages.reduce((sum, message) => sum + message.text.length, 0);
}

export const aiStreamRequestSchema = z
  .object({
    mode: aiModeSchema,
    style: aiStyleSchema,
    context: languagePairSchema.extend({
      sentence: sentenceSchema.optional().describe('The subject of `sentence` and `meaning`.'),
      word: surfaceSchema.optional().describe('The word or phrase that `meaning` glosses.'),
      items: z.array(aiItemSchema).max(MAX_AI_ITEM_COUNT).optional(),
    }),
    messages: z
      .array(aiMessageSchema)
      .max(MAX_AI_MESSAGE_COUNT)
      .refine(
        (messages) => sumTextLengths(messages) <= MAX_AI_HISTORY_LENGTH,
        `Expected at most ${MAX_AI_HISTORY_LENGTH} characters in all messages`,
      )
      .describe('Oldest first. When empty, the teacher opens the session or explains.'),
  })
  .refine(({ mode, context }) => mode !== 'meaning' || context.word !== undefined, {
    path: ['context', 'word'],
    message: 'Required when mode is "meaning"',
  });
export type AiStreamRequest = z.infer<typeof aiStreamRequestSchema>;

/** A server-sent event with its data parsed as JSON. A stream ends with `done` or `error`. */
export const aiStreamEventSchema = z.discriminatedUnion('event', [
  z.object({ event: z.literal('token'), data: z.object({ text: z.string() }) }),
  z.object({
    event: z.literal('done'),
    data: z.object({ usage: aiUsageSchema, isTruncated: z.boolean() }),
  }),
  z.object({ event: z.literal('error'), data: errorResponseSchema }),
]);
export type AiStreamEvent = z.infer<typeof aiStreamEventSchema>;

export const extractionRequestSchema = z.object({
  baseLang: languageSchema.default('en').describe('The language of the meanings.'),
  targetLang: languageSchema
    .optional()
    .describe('The language to read. By default, the main language of the image.'),
  image: z
    .string()
    .min(1)
    .max(MAX_AI_IMAGE_BASE64_LENGTH)
    .describe('A JPEG, PNG or WebP file in base64, without a "data:" prefix.'),
});
export type ExtractionRequest = z.infer<typeof extractionRequestSchema>;

/** `sentences[sentenceIndex].slice(start, end)` equals `surface`. */
const proposedWordSchema = z.object({
  surface: z.string(),
  meaning: z.string().describe('In the base language. May be empty.'),
  sentenceIndex: z.int(),
  start: z.int(),
  end: z.int(),
});
export type ProposedWord = z.infer<typeof proposedWordSchema>;

export const extractionSchema = z.object({
  sentences: z.array(z.string()).describe('In reading order. Empty when the image has no text.'),
  words: z.array(proposedWordSchema),
  isTruncated: z.boolean().describe('True when the model stopped before the end of the text.'),
  usage: aiUsageSchema,
});
export type Extraction = z.infer<typeof extractionSchema>;

export const transcriptionRequestSchema = z.object({
  remoteKey: remoteKeySchema,
  targetLang: languageSchema,
});
export type TranscriptionRequest = z.infer<typeof transcriptionRequestSchema>;

const timedSegmentSchema = z.object({ text: z.string(), startMs: z.int(), endMs: z.int() });
export type TimedSegment = z.infer<typeof timedSegmentSchema>;

export const transcriptionSchema = z.object({
  segments: z.array(timedSegmentSchema).describe('By start time. Empty when there is no speech.'),
  usage: aiUsageSchema,
});
export type Transcription = z.infer<typeof transcriptionSchema>;

export const questionsRequestSchema = languagePairSchema.extend({
  items: z.array(aiItemSchema).min(1).max(MAX_AI_QUESTION_COUNT),
});
export type QuestionsRequest = z.infer<typeof questionsRequestSchema>;

/** Asks which of the `options` uses the item correctly. The app words the prompt. */
const usageQuestionSchema = z.object({
  itemIndex: z.int().describe("An index into the request's items."),
  options: z.array(z.string()).length(USAGE_OPTION_COUNT),
  answerIndex: z.int(),
  explanation: z.string().describe('In the base language. May be empty.'),
});
export type UsageQuestion = z.infer<typeof usageQuestionSchema>;

export const generatedQuestionsSchema = z.object({
  questions: z
    .array(usageQuestionSchema)
    .describe('At most one per item. A question that fails validation is left out.'),
  usage: aiUsageSchema,
});
export type GeneratedQuestions = z.infer<typeof generatedQuestionsSchema>;
