import { afterEach, beforeEach, expect, it } from 'vitest';

import { importEntries } from './importEntries';
import type { SourceEntries } from './sourceEntry';
import { createTestServer, type TestServer } from '../../testing/testServer';
import { lookUpWord } from '../lookup/lookUpWord';
import { registerDictionaryRoutes } from '../routes';
import { createSourceEntry } from '../testing/fixtures';

let testServer: TestServer;

function importWiktionary(entries: SourceEntries) {
  return importEntries(testServer.database, 'wiktionary', entries);
}

function lookUpSpanish(headword: string) {
  return lookUpWord(testServer.database, {
    lang: 'es',
    baseLang: 'en',
    headword,
    followingText: '',
  });
}

beforeEach(async () => {
  testServer = await createTestServer(registerDictionaryRoutes);
  await importWiktionary([createSourceEntry('es', 'ir', ['fue'])]);
});
afterEach(() => testServer.close());

it('replaces the earlier import of a language pair', async () => {
  await importWiktionary([createSourceEntry('es', 'mar')]);
  expect(await lookUpSpanish('ir')).toBeUndefined();
});

it('deletes the forms of the earlier import', async () => {
  await importWiktionary([createSourceEntry('es', 'ir')]);
  expect(await lookUpSpanish('fue')).toBeUndefined();
});

it("keeps the source's other language pairs", async () => {
  await importWiktionary([createSourceEntry('fr', 'mer')]);
  expect((await lookUpSpanish('fue'))?.headword).toBe('ir');
});

it('serves the old data while an import runs', async () => {
  let headwordDuringImport: string | undefined;
  async function* readEntries() {
    yield createSourceEntry('es', 'mar');
    headwordDuringImport = (await lookUpSpanish('fue'))?.headword;
  }
  await importWiktionary(readEntries());
  expect(headwordDuringImport).toBe('ir');
});

it('keeps the old data when the input fails after several batches', async () => {
  function* readEntries() {
    for (let index = 0; index < 25_000; index++) yield createSourceEntry('es', `palabra${index}`);
    throw new Error('unexpected end of file');
  }
  await expect(importWiktionary(readEntries())).rejects.toThrow('unexpected end of file');
  expect((await lookUpSpanish('fue'))?.headword).toBe('ir');
});

it('refuses an input with no senses, and keeps the old data', async () => {
  const formsOnly = createSourceEntry('es', 'mar', ['mares'], { senses: [] });
  await expect(importWiktionary([formsOnly])).rejects.toThrow('has no wiktionary entry');
  expect((await lookUpSpanish('fue'))?.headword).toBe('ir');
});

it('drops the characters that PostgreSQL cannot store, and no others', async () => {
  const senses = [{ gloss: 'sea\0\ud800 \\u0000 😀', examples: [] }];
  await importWiktionary([createSourceEntry('es', 'mar', [], { senses })]);
  expect((await lookUpSpanish('mar'))?.senses[0]?.gloss).toBe('sea \\u0000 😀');
});

it('keeps a form that very many headwords list only for a most frequent word', async () => {
  const verbs = Array.from({ length: 30 }, (_, index) =>
    createSourceEntry('es', `v${index}`, ['ha']),
  );
  await importWiktionary([...verbs, createSourceEntry('es', 'haber', ['ha'], { score: 90 })]);
  expect(await lookUpSpanish('ha')).toMatchObject({ headword: 'haber', otherEntries: [] });
});
