import type { Database } from '@phrasefinch/backend/database/connection';
import { importEntries } from '@phrasefinch/backend/dictionary/importing/importEntries';
import type { SourceEntry } from '@phrasefinch/backend/dictionary/importing/sourceEntry';
import { INFLECTION_PENALTY, RARE_WORD_SCORE } from '@phrasefinch/backend/dictionary/scores';
import { senseSchema } from '@phrasefinch/contract/dictionary';
import type { Language } from '@phrasefinch/contract/languages';
import { z } from 'zod';

import englishEntries from './demo/en.json' with { type: 'json' };
import spanishEntries from './demo/es.json' with { type: 'json' };
import japaneseEntries from './demo/ja.json' with { type: 'json' };

/** The format of the model-written files in demo/. Japanese inflections need no forms. */
const demoFileSchema = z.array(
  z.object({
    headword: z.string(),
    reading: z.string().optional(),
    forms: z.array(z.string()).default([]),
    senses: z.array(senseSchema.extend({ examples: senseSchema.shape.examples.default([]) })),
  }),
);

function parseDemoFile(content: unknown, lang: Language, glossLang: Language): SourceEntry[] {
  return demoFileSchema.parse(content).map((entry) => {
    const kanaForms = lang === 'ja' && entry.reading ? [entry.reading] : [];
    const forms = [...entry.forms, ...kanaForms].map((form) => ({
      form,
      penalty: INFLECTION_PENALTY,
    }));
    return { ...entry, lang, glossLang, forms, score: RARE_WORD_SCORE };
  });
}

/** Installs or replaces the demo dictionary. A real source wins wherever it has the word. */
export async function importDemoDictionary(database: Database): Promise<void> {
  await importEntries(database, 'demo', [
    ...parseDemoFile(englishEntries, 'en', 'zh-Hant'),
    ...parseDemoFile(japaneseEntries, 'ja', 'en'),
    ...parseDemoFile(spanishEntries, 'es', 'en'),
  ]);
}
