import { aiStyleSchema } from '@phrasefinch/contract/account';
import { AI_PRACTICE_MODES } from '@phrasefinch/contract/ai';
import { languageSchema } from '@phrasefinch/contract/languages';
import { z } from 'zod';

const contentSchema = z.union([
  z.string(),
  z
    .array(z.object({ text: z.string().default('') }))
    .transform((parts) => parts.map(({ text }) => text).join('')),
]);
const chatRequestSchema = z.object({
  model: z.string(),
  stream: z.boolean().default(false),
  messages: z.array(z.object({ role: z.string(), content: contentSchema })),
});

const promptDataSchema = z.object({
  task: z.enum([...AI_PRACTICE_MODES, 'sentence', 'meaning', 'extraction', 'questions']),
  style: aiStyleSchema.default('fast'),
  baseLang: languageSchema,
  targetLang: languageSchema.default('en'),
  sentence: z.string().default(''),
  word: z.string().default(''),
  items: z
    .array(z.object({ surface: z.string(), sentence: z.string(), meaning: z.string().optional() }))
    .default([]),
});

export type Lesson = z.infer<typeof promptDataSchema> & { learnerTexts: string[] };

/** Reads a chat request of the backend, whose first user message begins with one line of JSON. */
export function parseChatRequest(body: unknown): {
  model: string;
  isStreamed: boolean;
  lesson: Lesson;
} {
  const { model, stream, messages } = chatRequestSchema.parse(body);
  const [firstText = '', ...laterTexts] = messages
    .filter(({ role }) => role === 'user')
    .map(({ content }) => content);
  const [dataLine = '', ...firstLines] = firstText.split('\n');
  const learnerTexts = [firstLines.join('\n').trim(), ...laterTexts].filter(Boolean);
  const lesson = { ...promptDataSchema.parse(JSON.parse(dataLine)), learnerTexts };
  return { model, isStreamed: stream, lesson };
}
