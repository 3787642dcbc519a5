import { registerDictionaryRoutes } from '@phrasefinch/backend/dictionary/routes';
import { createTestServer, type TestServer } from '@phrasefinch/backend/testing/testServer';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { importDemoDictionary } from './importDemoDictionary';

let testServer: TestServer;
let headers: Record<string, string>;

beforeAll(async () => {
  testServer = await createTestServer(registerDictionaryRoutes);
  ({ headers } = await testServer.createAccount());
  await importDemoDictionary(testServer.database);
});
afterAll(() => testServer.close());

it.each([
  ['en', 'zh-Hant', 'went', 'go'],
  ['en', 'zh-Hant', 'called off', 'call off'],
  ['ja', 'en', '食べました', '食べる'],
  ['ja', 'en', '気をつけて', '気をつける'],
  ['es', 'en', 'hablaron', 'hablar'],
  ['es', 'en', 'dio cuenta', 'darse cuenta'],
])('serves %s with %s glosses: %s is %s', async (lang, baseLang, headword, expectedHeadword) => {
  const query = { lang, baseLang, headword };
  const response = await testServer.server.inject({ url: '/dict', query, headers });
  expect(response.json()).toMatchObject({ headword: expectedHeadword, sources: ['demo'] });
});
