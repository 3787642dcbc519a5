import type { DictionaryEntry } from '@phrasefinch/contract/dictionary';

export function createTestEntry(
  headword: string,
  glosses: string[],
  reading: string | null = null,
): DictionaryEntry {
  return {
    headword,
    reading,
    senses: glosses.map((gloss) => ({ gloss, examples: [] })),
    glossLang: 'en',
    isGlossConverted: false,
    sources: ['demo'],
  };
}
