import { afterEach, beforeEach, expect, it } from 'vitest';

import { importEntries } from './importing/importEntries';
import { registerDictionaryRoutes } from './routes';
import { createDictionaryService } from './service';
import { createSourceEntry } from './testing/fixtures';
import { createTestServer, type TestServer } from '../testing/testServer';

const QUERY = { lang: 'en', baseLang: 'en', headword: 'call', followingText: '' } as const;

let testServer: TestServer;
let service: ReturnType<typeof createDictionaryService>;

beforeEach(async () => {
  testServer = await createTestServer(registerDictionaryRoutes);
  testServer.setNow('2027-01-11T09:00:00Z');
  const entries = [createSourceEntry('en', 'call'), createSourceEntry('en', 'call off')];
  await importEntries(testServer.database, 'ecdict', entries);
  service = createDictionaryService(testServer);
  await service.getEntry(QUERY);
});
afterEach(() => testServer.close());

it('finds the phrase for a cached word', async () => {
  expect(await service.getEntry({ ...QUERY, followingText: ' off the trip' })).toMatchObject({
    headword: 'call',
    phrase: { entry: { headword: 'call off' } },
  });
});

it('caches a word separately for each base language', async () => {
  await importEntries(testServer.database, 'wiktionary', [
    createSourceEntry('en', 'call', [], { glossLang: 'de' }),
  ]);
  testServer.setNow('2027-01-11T09:00:01Z');
  await service.getEntry(QUERY);
  expect((await service.getEntry({ ...QUERY, baseLang: 'de' })).glossLang).toBe('de');
});

it('serves a new import a second later', async () => {
  await importEntries(testServer.database, 'ecdict', [
    createSourceEntry('en', 'call', [], { reading: 'kɔːl' }),
  ]);
  testServer.setNow('2027-01-11T09:00:01Z');
  expect((await service.getEntry(QUERY)).reading).toBe('kɔːl');
});
