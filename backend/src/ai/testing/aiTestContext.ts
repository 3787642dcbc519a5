import { afterAll, beforeAll, beforeEach } from 'vitest';

import { type AiTestClient, type AiTestServer, startAiTestServer } from './aiTestServer';
import {
  type ScriptedModelServer,
  sendTokens,
  startScriptedModelServer,
} from './scriptedModelServer';

interface AiTestContext {
  model: ScriptedModelServer;
  api: AiTestServer;
  /** A new free account for each test. */
  client: AiTestClient;
}

/** Registers the hooks that run a backend against a scripted model server, and fill the result. */
export function createAiTestContext(
  ...[environment, options]: Parameters<typeof startAiTestServer>
): AiTestContext {
  const context = {} as AiTestContext;
  beforeAll(async () => {
    context.model = await startScriptedModelServer();
    const modelSettings = { AI_BASE_URL: context.model.baseUrl, AI_MODEL: 'default-model' };
    context.api = await startAiTestServer({ ...modelSettings, ...environment }, options);
  });
  beforeEach(async () => {
    context.model.setScript(sendTokens(['Hello']));
    context.api.setNow('2027-01-11T09:00:00Z');
    context.client = await context.api.createClient();
  });
  afterAll(async () => {
    await context.api.close();
    await context.model.close();
  });
  return context;
}
