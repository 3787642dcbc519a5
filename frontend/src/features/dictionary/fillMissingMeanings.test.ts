import { type ApiClient, createApiClient, type Fetch } from '@/api/apiClient';
import { fetchDictionaryEntry } from '@/api/dictionary';
import { createItemRepository } from '@/features/bank/itemRepository';
import { findItemBySurface, saveMarkedSpan } from '@/features/bank/testing/spans';
import { startTestBackend, type TestBackend } from '@/testing/testBackend';
import { createTestScope, type TestScope } from '@/testing/testScope';

import { createDictionaryRepository } from './dictionaryRepository';
import { fillMissingMeanings } from './fillMissingMeanings';
import { createTestEntry } from './testing/entries';

let backend: TestBackend;
let client: ApiClient;
let scope: TestScope;
const fetch = jest.fn<ReturnType<Fetch>, Parameters<Fetch>>();

beforeAll(async () => {
  backend = await startTestBackend();
  const { token } = await backend.createSession();
  client = createApiClient({ apiUrl: backend.services.apiUrl, fetch, token });
});
afterAll(() => backend.stopBackend());
beforeEach(async () => {
  fetch.mockReset().mockImplementation(backend.services.fetch);
  scope = await createTestScope();
});

function findItem(surface: string) {
  return findItemBySurface(scope, surface);
}

it('fills the meaning, the reading and the lemma', async () => {
  await saveMarkedSpan(scope, 'The [bakery] is open.');
  await fillMissingMeanings(scope, { client });
  expect(await findItem('bakery')).toMatchObject({
    meaning: '麵包店',
    reading: 'ˈbeɪkəri',
    lemma: 'bakery',
  });
});

it('finds an inflected phrase', async () => {
  await saveMarkedSpan(scope, 'It was [called off].');
  await fillMissingMeanings(scope, { client });
  expect(await findItem('called off')).toMatchObject({ lemma: 'call off' });
});

it('does not give a phrase the meaning of its first word', async () => {
  scope = await createTestScope({ baseLang: 'en', targetLang: 'ja' });
  await saveMarkedSpan(scope, '[駅まで歩く]。');
  await fillMissingMeanings(scope, { client });
  expect(await findItem('駅まで歩く')).toMatchObject({ meaning: '', lemma: null });
});

it('does not give a compound the meaning of its part', async () => {
  await saveMarkedSpan(scope, 'A [micro-bakery] opened.');
  await fillMissingMeanings(scope, { client });
  expect(await findItem('micro-bakery')).toMatchObject({ meaning: '', lemma: null });
});

it('sends the text around the item with its lookup', async () => {
  await saveMarkedSpan(scope, 'The [bakery] is open.');
  await fillMissingMeanings(scope, { client });
  const { searchParams } = new URL(String(fetch.mock.calls[0]?.[0]));
  expect(Object.fromEntries(searchParams)).toMatchObject({
    precedingText: 'The ',
    followingText: ' is open.',
  });
});

it('asks only once about a word with no entry', async () => {
  await saveMarkedSpan(scope, 'A [zyzzyva].');
  await fillMissingMeanings(scope, { client });
  await fillMissingMeanings(scope, { client });
  expect(fetch).toHaveBeenCalledTimes(1);
});

it('keeps a meaning that the learner types during the request', async () => {
  const { itemId } = await saveMarkedSpan(scope, 'The [bakery] is open.');
  fetch.mockImplementation(async (url, init) => {
    await createItemRepository(scope).updateItem(itemId, { meaning: 'my own words' });
    return backend.services.fetch(url, init);
  });
  await fillMissingMeanings(scope, { client });
  expect(await findItem('bakery')).toMatchObject({ meaning: 'my own words' });
});

it('stops after one request if no dictionary is installed', async () => {
  scope = await createTestScope({ baseLang: 'en', targetLang: 'de' });
  await saveMarkedSpan(scope, 'Das [Haus].');
  await saveMarkedSpan(scope, 'Die [Tür].');
  await expect(fillMissingMeanings(scope, { client })).rejects.toMatchObject({
    code: 'dictionaryNotInstalled',
  });
  expect(fetch).toHaveBeenCalledTimes(1);
});

it('sends at most 20 requests in one call', async () => {
  for (let index = 0; index < 25; index += 1) await saveMarkedSpan(scope, `A [word${index}].`);
  await fillMissingMeanings(scope, { client });
  expect(fetch).toHaveBeenCalledTimes(20);
});

it('fills only cached words while offline', async () => {
  await createDictionaryRepository(scope).cacheEntries('storm', [
    createTestEntry('storm', ['風暴']),
  ]);
  await saveMarkedSpan(scope, 'A [storm].');
  await saveMarkedSpan(scope, 'A [ferry].');
  await fillMissingMeanings(scope, { client: null });
  expect([await findItem('storm'), await findItem('ferry')]).toMatchObject([
    { meaning: '風暴' },
    { meaning: null },
  ]);
});

it('looks up a word whose following text is cut inside an emoji', async () => {
  const followingText = ` ${'😀'.repeat(300)}`;
  const query = { lang: 'en', baseLang: 'zh-Hant', headword: 'bakery', followingText } as const;
  expect(await fetchDictionaryEntry(client, query)).toMatchObject({ headword: 'bakery' });
});
