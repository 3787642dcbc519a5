import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

import type { PartOfSpeech } from '@phrasefinch/contract/dictionary';
import kuromoji, { type IpadicFeatures, type Tokenizer } from 'kuromoji';

import {
  type Analysis,
  type Candidate,
  MAX_COMPOUND_LENGTH,
  type PhraseCandidate,
} from './analysis';
import { createLookupKey } from '../lookupKey';
import { INFLECTION_PENALTY, MISMATCH_PENALTY } from '../scores';

const PARTS_OF_SPEECH: Record<string, PartOfSpeech> = {
  動詞: 'verb',
  形容詞: 'adjective',
  助詞: 'particle',
};
const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);
const POTENTIAL_ENDINGS = 'えけげせてねべめれ';
const PLAIN_ENDINGS = 'うくぐすつぬぶむる';

let tokenizerPromise: Promise<Tokenizer<IpadicFeatures>> | undefined;

/** Takes about a second and 220 MB, so a server with no learner of Japanese never calls it. */
function loadTokenizer(): Promise<Tokenizer<IpadicFeatures>> {
  const packagePath = createRequire(import.meta.url).resolve('kuromoji/package.json');
  const builder = kuromoji.builder({ dicPath: path.join(path.dirname(packagePath), 'dict') });
  return promisify(builder.build.bind(builder))();
}

function getBaseForm(token: IpadicFeatures): string {
  return token.basic_form === '*' ? token.surface_form : token.basic_form;
}

function findPartOfSpeech(token: IpadicFeatures): PartOfSpeech | undefined {
  const { pos, pos_detail_1: detail, pos_detail_2: subdetail } = token;
  if (detail === '接尾' && pos === '名詞') return subdetail === '助数詞' ? 'classifier' : 'affix';
  // IPADIC also files pronouns, counters and な-adjectives under nouns.
  if (pos === '名詞') return detail === '一般' || detail === '非自立' ? 'noun' : undefined;
  return PARTS_OF_SPEECH[pos];
}

/** Returns the reading in hiragana, for an uninflected word that is written with kanji. */
function findReading(token: IpadicFeatures): string | undefined {
  if (token.surface_form !== token.basic_form || !/\p{Script=Han}/u.test(token.basic_form))
    return undefined;
  return token.reading?.replace(/[ァ-ヶ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET),
  );
}

function isEnding(token: IpadicFeatures): boolean {
  const { pos, pos_detail_1: detail, pos_detail_2: subdetail, surface_form: surface } = token;
  return (
    pos === '助動詞' ||
    subdetail === '助動詞語幹' ||
    (pos === '動詞' && detail === '接尾') ||
    (detail === '接続助詞' && ['て', 'で', 'ば'].includes(surface))
  );
}

function isContentWord(token: IpadicFeatures): boolean {
  return !isEnding(token) && token.pos !== '助詞' && token.pos_detail_1 !== '非自立';
}

/** IPADIC lists potential verbs such as 話せる as lemmas, and dictionaries mostly do not. */
function findPlainVerb(key: string): string | undefined {
  const plainEnding = PLAIN_ENDINGS[POTENTIAL_ENDINGS.indexOf(key.at(-2) ?? 'る')];
  return plainEnding && key.endsWith('る') ? key.slice(0, -2) + plainEnding : undefined;
}

/** Lists each run of tokens from the start, its last token in base form: 食べる for 食べました. */
function listLemmaCandidates(tokens: IpadicFeatures[]): Candidate[] {
  let prefix = '';
  return tokens.flatMap((token, index) => {
    const key = createLookupKey(prefix + getBaseForm(token));
    prefix += token.surface_form;
    const droppedWords = tokens.slice(index + 1).filter(isContentWord);
    if (droppedWords.some((word) => word.basic_form !== 'する')) return [];
    // An adverb that is listed comes before its stem: 非常に is "very", and 非常 "emergency".
    const dropsAdverbEnding = tokens[index + 1]?.pos_detail_1 === '副詞化';
    const penalty = (droppedWords.length + Number(dropsAdverbEnding)) * INFLECTION_PENALTY;
    const partOfSpeech = index === 0 ? findPartOfSpeech(token) : undefined;
    const reading = index === 0 ? findReading(token) : undefined;
    const plainVerb = token.pos === '動詞' ? findPlainVerb(key) : undefined;
    const candidates: Candidate[] = [{ key, penalty, partOfSpeech, reading }];
    if (plainVerb) candidates.push({ key: plainVerb, penalty: MISMATCH_PENALTY, partOfSpeech });
    return candidates;
  });
}

function listPhraseCandidates(headword: string, tokens: IpadicFeatures[]): PhraseCandidate[] {
  let prefix = headword;
  let hasContentWord = false;
  return tokens.flatMap((token, index) => {
    const baseText = prefix + getBaseForm(token);
    prefix += token.surface_form;
    // Without this, 今日 before the particle は would be offered as the greeting 今日は.
    hasContentWord ||= isContentWord(token);
    if (!hasContentWord) return [];
    let followingLength = prefix.length - headword.length;
    for (const nextToken of token.conjugated_type === '*' ? [] : tokens.slice(index + 1)) {
      if (!isEnding(nextToken)) break;
      followingLength += nextToken.surface_form.length;
    }
    return [prefix, baseText].map((text) => ({ key: createLookupKey(text), followingLength }));
  });
}

/** Returns the index of the token that starts at offset, or -1 if offset is inside a token. */
function findTokenIndex(tokens: IpadicFeatures[], offset: number): number {
  let length = 0;
  const lastIndex = tokens.findIndex((token) => (length += token.surface_form.length) >= offset);
  return length === offset ? lastIndex + 1 : -1;
}

/** kuromoji throws on NUL and on some surrogate sequences. */
function replaceUnsafeCharacters(text: string): string {
  return text.replace(/[\p{C}\u{10000}-\u{10ffff}]/gu, '〓');
}

/** Returns the tokens of `text` as read after `prefix`, unless one token spans both. */
function tokenizeAfter(
  tokenizer: Tokenizer<IpadicFeatures>,
  prefix: string,
  text: string,
): IpadicFeatures[] {
  const tokens = tokenizer.tokenize(prefix + text);
  const startIndex = findTokenIndex(tokens, prefix.length);
  return startIndex > 0 ? tokens.slice(startIndex) : tokenizer.tokenize(text);
}

export async function analyzeJapanese(
  precedingText: string,
  headword: string,
  followingText: string,
): Promise<Analysis> {
  const tokenizer = await (tokenizerPromise ??= loadTokenizer());
  const word = replaceUnsafeCharacters(headword);
  const prefix = /[\p{L}\p{N}]*$/u.exec(replaceUnsafeCharacters(precedingText))?.[0] ?? '';
  const context = /^[\p{L}\p{N}]*/u.exec(followingText.slice(0, MAX_COMPOUND_LENGTH))?.[0] ?? '';
  const safeContext = context.replace(/[\u{10000}-\u{10ffff}].*/u, '');

  const tokens = tokenizeAfter(tokenizer, prefix, word + safeContext);
  const splitIndex = findTokenIndex(tokens, word.length);
  const wordTokens =
    splitIndex > 0 ? tokens.slice(0, splitIndex) : tokenizeAfter(tokenizer, prefix, word);
  const followingTokens =
    splitIndex > 0 ? tokens.slice(splitIndex) : tokenizer.tokenize(safeContext);

  const lemmaCandidates = listLemmaCandidates(wordTokens);
  const key = createLookupKey(headword);
  const isLemma = lemmaCandidates.some((candidate) => candidate.key === key);
  return {
    candidates: isLemma ? lemmaCandidates : [{ key, penalty: 0 }, ...lemmaCandidates],
    phraseCandidates: listPhraseCandidates(word, followingTokens),
  };
}
