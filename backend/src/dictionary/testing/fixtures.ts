import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Language } from '@phrasefinch/contract/languages';

import { type ImportableSource, readSource } from '../importing/readSource';
import type { SourceEntry } from '../importing/sourceEntry';
import { COMMON_WORD_SCORE, INFLECTION_PENALTY } from '../scores';

/** Creates an entry with one English sense. */
export function createSourceEntry(
  lang: Language,
  headword: string,
  forms: string[] = [],
  overrides: Partial<SourceEntry> = {},
): SourceEntry {
  return {
    lang,
    glossLang: 'en',
    headword,
    score: COMMON_WORD_SCORE,
    senses: [{ gloss: `meaning of ${headword}`, examples: [] }],
    forms: forms.map((form) => ({ form, penalty: INFLECTION_PENALTY })),
    ...overrides,
  };
}

export async function collectEntries(entries: AsyncIterable<SourceEntry>): Promise<SourceEntry[]> {
  const collected: SourceEntry[] = [];
  for await (const entry of entries) collected.push(entry);
  return collected;
}

/** Writes files to a temporary directory, which exists while runTask runs. */
export async function runWithFiles<Result>(
  files: Record<string, string | Uint8Array>,
  runTask: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'phrasefinch-dictionary-'));
  try {
    for (const [name, content] of Object.entries(files)) {
      await writeFile(path.join(directory, name), content);
    }
    return await runTask(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

export function readFixture(
  source: ImportableSource,
  content: string | Uint8Array,
  edition?: string,
): Promise<SourceEntry[]> {
  return runWithFiles({ input: content }, (directory) =>
    collectEntries(readSource(source, path.join(directory, 'input'), edition)),
  );
}
