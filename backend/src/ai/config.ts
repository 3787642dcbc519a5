import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const nameSchema = z.string().min(1).optional();
const positiveIntegerSchema = z.coerce.number().pipe(z.int32().positive());

export const aiConfigSchema = z.object({
  AI_BASE_URL: httpUrlSchema.optional(),
  AI_API_KEY: nameSchema,
  AI_MODEL: nameSchema,
  AI_MODEL_FAST: nameSchema,
  AI_MODEL_BALANCED: nameSchema,
  AI_MODEL_DETAILED: nameSchema,
  AI_VISION_MODEL: nameSchema,
  AI_MAX_OUTPUT_TOKENS: positiveIntegerSchema.default(4_096),
  AI_FIRST_TOKEN_TIMEOUT_MS: positiveIntegerSchema.default(60_000),
  AI_IDLE_TIMEOUT_MS: positiveIntegerSchema.default(30_000),
  AI_REPLY_TIMEOUT_MS: positiveIntegerSchema.default(300_000),
  AI_TRANSCRIPTION_MODEL: nameSchema,
  AI_TRANSCRIPTION_BASE_URL: httpUrlSchema.optional(),
  AI_TRANSCRIPTION_API_KEY: nameSchema,
  AI_TRANSCRIPTION_TIMEOUT_MS: positiveIntegerSchema.default(900_000),
});

export type AiConfig = z.infer<typeof aiConfigSchema>;
