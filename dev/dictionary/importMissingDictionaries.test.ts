import { lookUpWord } from '@phrasefinch/backend/dictionary/lookup/lookUpWord';
import { registerDictionaryRoutes } from '@phrasefinch/backend/dictionary/routes';
import { runWithFiles } from '@phrasefinch/backend/dictionary/testing/fixtures';
import { createTestServer, type TestServer } from '@phrasefinch/backend/testing/testServer';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { importMissingDictionaries } from './importMissingDictionaries';

let testServer: TestServer;

function formatRecord(gloss: string): string {
  return JSON.stringify({ lang_code: 'es', word: 'mar', senses: [{ glosses: [gloss] }] });
}

function importFiles(files: Record<string, string>): Promise<void> {
  return runWithFiles(files, (dictionaryDirectory) =>
    importMissingDictionaries(testServer.database, { dictionaryDirectory, language: 'es' }),
  );
}

async function findGloss(): Promise<string | undefined> {
  const query = { lang: 'es', baseLang: 'en', headword: 'mar', followingText: '' } as const;
  return (await lookUpWord(testServer.database, query))?.senses[0]?.gloss;
}

beforeEach(async () => {
  vi.spyOn(console, 'error').mockReturnValue();
  testServer = await createTestServer(registerDictionaryRoutes);
});
afterEach(() => testServer.close());

it('imports the largest file of a language pair', async () => {
  await importFiles({
    'es-en.a.jsonl': formatRecord('sea'),
    'es-en.b.jsonl': formatRecord('the open sea'),
  });
  expect(await findGloss()).toBe('the open sea');
});

it('leaves an installed pair alone', async () => {
  await importFiles({ 'es-en.jsonl': formatRecord('sea') });
  await importFiles({ 'es-en.jsonl': formatRecord('ocean') });
  expect(await findGloss()).toBe('sea');
});
