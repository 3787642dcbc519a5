import { type ChatModel, createChatModel } from './chatModel';
import type { AiConfig } from './config';
import { createTranscriptionModel, type TranscriptionModel } from './transcriptionModel';

/** A model is undefined when its settings are absent. */
export interface ModelClient {
  chatModel: ChatModel | undefined;
  transcriptionModel: TranscriptionModel | undefined;
}

/** Throws when `config` is incomplete. Sends no request. */
export function createModelClient(config: AiConfig): ModelClient {
  return {
    chatModel: createChatModel(config),
    transcriptionModel: createTranscriptionModel(config),
  };
}
