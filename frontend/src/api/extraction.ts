import {
  type Extraction,
  type ExtractionRequest,
  extractionSchema,
} from '@phrasefinch/contract/ai';

import type { ApiClient } from './apiClient';

const EXTRACTION_TIMEOUT_MS = 180_000;

export function extractImageText(
  client: ApiClient,
  body: ExtractionRequest,
  signal: AbortSignal,
): Promise<Extraction> {
  return client.requestJson(
    { method: 'POST', path: '/ai/extract', body, signal, timeoutMs: EXTRACTION_TIMEOUT_MS },
    extractionSchema,
  );
}
