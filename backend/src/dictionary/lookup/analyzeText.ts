import { isSpacedLanguage, type Language } from '@phrasefinch/contract/languages';

import { type Analysis, type Candidate, MAX_COMPOUND_LENGTH } from './analysis';
import { analyzeEuropean, listEuropeanFallbacks } from './european';
import { analyzeJapanese } from './japanese';
import { analyzeKorean, listKoreanFallbacks } from './korean';
import { isChinese } from '../chineseScripts';
import { createLookupKey } from '../lookupKey';
import { MISMATCH_PENALTY } from '../scores';

/** One more character too often spells an unrelated word: 研究 before 生命 is not 研究生. */
const MIN_CHINESE_EXTENSION_LENGTH = 2;
const SENTENCE_END_PATTERN = /[.!?。！？]/;

function analyzeChinese(headword: string, followingText: string): Analysis {
  const context = /^[\p{L}，]*/u.exec(followingText.slice(0, MAX_COMPOUND_LENGTH))?.[0] ?? '';
  const phraseCandidates = [];
  for (let length = MIN_CHINESE_EXTENSION_LENGTH; length <= context.length; length++) {
    const key = createLookupKey(headword + context.slice(0, length));
    phraseCandidates.push({ key, followingLength: length });
  }
  return { candidates: [{ key: createLookupKey(headword), penalty: 0 }], phraseCandidates };
}

export async function analyzeText(
  language: Language,
  headword: string,
  followingText: string,
  precedingText = '',
): Promise<Analysis> {
  const [restOfSentence = ''] = followingText.split(SENTENCE_END_PATTERN, 1);
  if (language === 'ja') return analyzeJapanese(precedingText, headword, restOfSentence);
  if (isChinese(language)) return analyzeChinese(headword, restOfSentence);
  if (language === 'ko') return analyzeKorean(headword, restOfSentence);
  return analyzeEuropean(language, headword, restOfSentence);
}

/** Lists the parts and guessed stems to try when nothing is listed under the analysis's keys. */
export function listFallbackCandidates(language: Language, headword: string): Candidate[] {
  const key = createLookupKey(headword).replace(/^\p{P}+|\p{P}+$/gu, '');
  if (key === '') return [];
  const wholeText = { key, penalty: 0 };
  if (key.includes(' ')) return [wholeText];
  if (language === 'ko') return listKoreanFallbacks(key);
  if (isSpacedLanguage(language)) return [wholeText, ...listEuropeanFallbacks(language, key)];
  // A counter follows its number: 50周年 is listed as 周年.
  const characters = Array.from(key.replace(/^[\d.,]+(?=\p{L})/u, '')).slice(
    0,
    MAX_COMPOUND_LENGTH,
  );
  return characters.map((_, droppedCount) => ({
    key: characters.slice(0, characters.length - droppedCount).join(''),
    penalty: droppedCount * MISMATCH_PENALTY,
    isPartial: droppedCount > 0,
  }));
}
