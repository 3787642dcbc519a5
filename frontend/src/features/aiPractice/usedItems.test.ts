import type { Language } from '@phrasefinch/contract/languages';

import { findUsedItemIds } from './usedItems';

function listUsedSurfaces(
  language: Language,
  forms: { surface: string; lemma?: string }[],
  text: string,
) {
  const items = forms.map((form) => ({ ...form, id: form.surface, sentence: '' }));
  return [...findUsedItemIds(items, [text], language)];
}

describe('findUsedItemIds', () => {
  it.each<[string, Language, string, string | undefined, string]>([
    ['in another case', 'en', 'called off', undefined, 'Called off, sadly.'],
    ['by its lemma', 'en', 'called off', 'call off', 'They may call off the trip.'],
    ['across its gap', 'en', 'not only … but also', undefined, 'Not only warm but also dry.'],
    ['at the start of a German sentence', 'de', 'gestern', undefined, 'Gestern war ich müde.'],
    ['in unspaced text', 'zh-Hant', '將就', undefined, '我只好將就一下。'],
    ['before a Korean particle', 'ko', '학교에서', '학교', '내일 학교에 가요.'],
  ])('finds an item %s', (_name, language, surface, lemma, text) => {
    expect(listUsedSurfaces(language, [{ surface, lemma }], text)).toEqual([surface]);
  });

  it('finds a word inside a phrase that is also an item', () => {
    const forms = [{ surface: 'hurry' }, { surface: 'in a hurry' }];
    expect(listUsedSurfaces('en', forms, 'I was in a hurry.')).toEqual(['hurry', 'in a hurry']);
  });

  it('does not count a part of a longer word', () => {
    expect(listUsedSurfaces('en', [{ surface: 'art' }], 'We start with an article.')).toEqual([]);
  });
});
