import { findItemBySurface, saveMarkedSpan } from '@/features/bank/testing/spans';
import { addTestDirection, createTestScope, type TestScope } from '@/testing/testScope';

import { createDictionaryRepository } from './dictionaryRepository';
import { createTestEntry } from './testing/entries';

const ENTRIES = [createTestEntry('leave', ['離開'], 'liːv'), createTestEntry('left', ['左邊'])];

let scope: TestScope;
let repository: ReturnType<typeof createDictionaryRepository>;

beforeEach(async () => {
  scope = await createTestScope();
  repository = createDictionaryRepository(scope);
});

function findItem(surface: string) {
  return findItemBySurface(scope, surface);
}

describe('the cache', () => {
  beforeEach(() => repository.cacheEntries('left', ENTRIES));

  it('returns every candidate for the same match key', async () => {
    expect(await repository.listCachedEntries('Left')).toEqual(ENTRIES);
  });

  it('is separate for each base language', async () => {
    const otherScope = await addTestDirection(scope, { baseLang: 'ja', targetLang: 'en' });
    expect(await createDictionaryRepository(otherScope).listCachedEntries('left')).toEqual([]);
  });

  it('takes a newer answer', async () => {
    await repository.cacheEntries('left', [createTestEntry('left', ['剩下'])]);
    expect(await repository.listCachedEntries('left')).toMatchObject([{ headword: 'left' }]);
  });

  it('keeps its entries after an empty answer', async () => {
    await repository.cacheEntries('left', []);
    expect(await repository.listCachedEntries('left')).toHaveLength(2);
  });
});

describe('findSavedState', () => {
  beforeEach(() => saveMarkedSpan(scope, 'She [left].'));

  it.each([
    ['She left.', true],
    ['He left.', false],
  ])('reports hasSentence for "%s" as %s', async (sentence, hasSentence) => {
    expect(await repository.findSavedState('left', sentence)).toMatchObject({ hasSentence });
  });

  it('ignores an item of another direction', async () => {
    const otherScope = await addTestDirection(scope, { baseLang: 'ja', targetLang: 'en' });
    const otherRepository = createDictionaryRepository(otherScope);
    expect(await otherRepository.findSavedState('left', 'She left.')).toBeNull();
  });
});

it.each(['my own words', ''])('fillNullFields keeps the meaning "%s"', async (meaning) => {
  await saveMarkedSpan(scope, 'She [left].', { meaning });
  await repository.fillNullFields('left', { lemma: 'leave', meaning: '離開' });
  expect(await findItem('left')).toMatchObject({ lemma: 'leave', meaning });
});

it.each([
  ['', 'from the AI'],
  ['my own words', 'my own words'],
])('fillEmptyMeaning turns "%s" into "%s"', async (meaning, expected) => {
  await saveMarkedSpan(scope, 'She [left].', { meaning });
  await repository.fillEmptyMeaning('left', 'from the AI');
  expect(await findItem('left')).toMatchObject({ meaning: expected });
});

it('replaceFields drops the reading and search text of the previous entry', async () => {
  await saveMarkedSpan(scope, 'Turn [left].', { lemma: 'leave', reading: 'liːv', meaning: '離開' });
  await repository.replaceFields('left', { lemma: 'left', meaning: '左邊' });
  expect(await findItem('left')).toMatchObject({ reading: null, searchText: 'left\n左邊' });
});
