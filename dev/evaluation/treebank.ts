import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import type { Language } from '@phrasefinch/contract/languages';

/** A token as it is written. A multiword token ("del") has its first word's lemma and tag. */
export interface TreebankToken {
  form: string;
  lemma: string;
  /** The universal part-of-speech tag, such as NOUN, PROPN or PUNCT. */
  partOfSpeech: string;
  /** UTF-16 offsets into the sentence's text. */
  start: number;
  end: number;
}

export interface TreebankSentence {
  text: string;
  tokens: TreebankToken[];
}

const TEXT_PREFIX = '# text = ';

function parseSentence(lines: string[]): TreebankSentence {
  const text = lines.find((line) => line.startsWith(TEXT_PREFIX))?.slice(TEXT_PREFIX.length) ?? '';
  const rows = lines.filter((line) => /^\d+(?:-\d+)?\t/.test(line)).map((line) => line.split('\t'));
  const tokens: TreebankToken[] = [];
  let lastWordId = 0;
  let offset = 0;
  rows.forEach((row, rowIndex) => {
    const [id = '', form = ''] = row;
    const [firstId = 0, lastId = firstId] = id.split('-').map(Number);
    if (firstId <= lastWordId) return;
    const [, , lemma = '', partOfSpeech = ''] = (lastId > firstId ? rows[rowIndex + 1] : row) ?? [];
    const start = text.indexOf(form, offset);
    if (start === -1) throw new Error(`Token "${form}" is missing from its sentence "${text}"`);
    offset = start + form.length;
    lastWordId = lastId;
    tokens.push({ form, lemma, partOfSpeech, start, end: offset });
  });
  return { text, tokens };
}

/** Parses the CoNLL-U format of Universal Dependencies. */
export function parseTreebank(conllu: string): TreebankSentence[] {
  return conllu
    .split(/\r?\n\r?\n/)
    .map((block) => parseSentence(block.split(/\r?\n/)))
    .filter(({ tokens }) => tokens.length > 0);
}

/** Reads `<directory>/<language>.conllu.gz`. */
export async function readTreebank(
  directory: string,
  language: Language,
): Promise<TreebankSentence[]> {
  const compressed = await readFile(path.join(directory, `${language}.conllu.gz`));
  return parseTreebank(gunzipSync(compressed).toString('utf8'));
}

/** Joins each verb or adjective with the auxiliaries and the て or で that follow it. */
export function joinJapaneseInflections(tokens: TreebankToken[]): TreebankToken[] {
  const words: TreebankToken[] = [];
  for (const token of tokens) {
    const head = words.at(-1);
    const isEnding =
      token.partOfSpeech === 'AUX' ||
      (token.partOfSpeech === 'SCONJ' && /^[てで]$/.test(token.form));
    if (head && isEnding && ['VERB', 'ADJ'].includes(head.partOfSpeech)) {
      head.form += token.form;
      head.end = token.end;
    } else {
      words.push({ ...token });
    }
  }
  return words;
}
