import type { Account } from '@phrasefinch/contract/account';
import type {
  AiStatus,
  AiStreamRequest,
  AiUsage,
  Extraction,
  ExtractionRequest,
  GeneratedQuestions,
  QuestionsRequest,
} from '@phrasefinch/contract/ai';

import type { ChatRequest, ReplyPart } from './chatModel';
import { createImageDataUrl, parseExtraction } from './extraction';
import type { ModelClient } from './modelClient';
import { buildExtractionRequest } from './prompts/extractionPrompt';
import { buildQuestionsRequest } from './prompts/questionsPrompt';
import { buildTeacherRequest } from './prompts/teacherPrompt';
import { parseQuestions } from './questions';
import { readList } from './structuredOutput';
import { chargeRequest, getUsage } from './usageService';
import { HttpError } from '../http/errors';
import type { MediaStoreDependencies } from '../media/service';

export interface AiDependencies extends MediaStoreDependencies {
  modelClient: ModelClient;
  /** How long a stream may deliver nothing to its client before its connection is destroyed. */
  streamStallTimeoutMs?: number;
}

export interface AiCall<Body> {
  account: Account;
  body: Body;
  signal: AbortSignal;
}

interface ChargedReply {
  parts: AsyncIterable<ReplyPart>;
  usage: AiUsage;
}

async function startChargedReply(
  dependencies: AiDependencies,
  { account, signal }: AiCall<unknown>,
  request: ChatRequest,
): Promise<ChargedReply> {
  const { chatModel } = dependencies.modelClient;
  if (!chatModel) throw new HttpError('notConfigured', 'AI_BASE_URL is not set');
  const { answer, usage } = await chargeRequest(dependencies, account, () =>
    chatModel.startReply(request, signal),
  );
  return { parts: answer, usage };
}

export function startTeacherReply(
  dependencies: AiDependencies,
  call: AiCall<AiStreamRequest>,
): Promise<ChargedReply> {
  return startChargedReply(dependencies, call, buildTeacherRequest(call.body));
}

export async function extractText(
  dependencies: AiDependencies,
  call: AiCall<ExtractionRequest>,
): Promise<Extraction> {
  const request = buildExtractionRequest(call.body, await createImageDataUrl(call.body.image));
  const { parts, usage } = await startChargedReply(dependencies, call, request);
  const { entries, isTruncated } = await readList(parts, 'sentences');
  return { ...parseExtraction(entries, call.body.targetLang), isTruncated, usage };
}

export async function generateQuestions(
  dependencies: AiDependencies,
  call: AiCall<QuestionsRequest>,
): Promise<GeneratedQuestions> {
  const request = buildQuestionsRequest(call.body);
  const { parts, usage } = await startChargedReply(dependencies, call, request);
  const { entries } = await readList(parts, 'questions');
  return { questions: parseQuestions(entries, call.body), usage };
}

export async function getAiStatus(
  dependencies: AiDependencies,
  account: Account,
): Promise<AiStatus> {
  const { chatModel, transcriptionModel } = dependencies.modelClient;
  return {
    ...(await getUsage(dependencies, account)),
    isAiConfigured: chatModel !== undefined,
    isTranscriptionConfigured: transcriptionModel !== undefined,
  };
}
