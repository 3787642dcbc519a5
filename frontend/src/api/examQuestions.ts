import {
  generatedQuestionsSchema,
  type QuestionsRequest,
  type UsageQuestion,
} from '@phrasefinch/contract/ai';

import type { ApiClient } from './apiClient';

/** Exceeds the backend's default timeout, so that its more specific error arrives first. */
const GENERATION_TIMEOUT_MS = 330_000;

/** Uses one AI request. The backend leaves out questions that fail its validation. */
export async function fetchUsageQuestions(
  client: ApiClient,
  body: QuestionsRequest,
  signal: AbortSignal,
): Promise<UsageQuestion[]> {
  const { questions } = await client.requestJson(
    { method: 'POST', path: '/ai/questions', body, signal, timeoutMs: GENERATION_TIMEOUT_MS },
    generatedQuestionsSchema,
  );
  return questions;
}
