import type { PooledDatabase } from '@phrasefinch/backend/database/connection';
import { lookUpWord } from '@phrasefinch/backend/dictionary/lookup/lookUpWord';
import { createLookupKey } from '@phrasefinch/backend/dictionary/lookupKey';
import { resolveArgumentPath } from '@phrasefinch/backend/resolveArgumentPath';
import {
  MAX_FOLLOWING_TEXT_LENGTH,
  MAX_PRECEDING_TEXT_LENGTH,
} from '@phrasefinch/contract/dictionary';
import { type Language, LANGUAGES } from '@phrasefinch/contract/languages';

import { runWithDevDictionaries } from './devDictionaryDatabase';
import { listHeadwords } from './findHeadwords';
import { joinJapaneseInflections, readTreebank, type TreebankToken } from '../evaluation/treebank';

const EXCLUDED_TAGS = new Set(['PROPN', 'NUM', 'PUNCT', 'SYM']);
const TOP_HEADWORD_COUNT = 3;

function isEvaluated({ form, partOfSpeech }: TreebankToken): boolean {
  return !EXCLUDED_TAGS.has(partOfSpeech) && /\p{L}/u.test(form) && !/\d/.test(form);
}

/** A Korean gold lemma lists morphemes, as in 공부+하+고. Any run of them from the start counts. */
function listGoldKeys({ lemma }: TreebankToken, language: Language): string[] {
  if (language !== 'ko') return [createLookupKey(lemma)];
  return lemma.split('+').flatMap((_, index, morphemes) => {
    const stem = createLookupKey(morphemes.slice(0, index + 1).join(''));
    return [stem, `${stem}다`];
  });
}

async function evaluateLanguage(database: PooledDatabase, directory: string, lang: Language) {
  const baseLang = lang === 'en' ? 'zh-Hant' : 'en';
  const durationsMs: number[] = [];
  let hitCount = 0;
  let firstLemmaCount = 0;
  let topLemmaCount = 0;
  for (const { text, tokens } of await readTreebank(directory, lang)) {
    const words = lang === 'ja' ? joinJapaneseInflections(tokens) : tokens;
    for (const token of words.filter(isEvaluated)) {
      const precedingText = text.slice(0, token.start).slice(-MAX_PRECEDING_TEXT_LENGTH);
      const followingText = text.slice(token.end, token.end + MAX_FOLLOWING_TEXT_LENGTH);
      const startTime = performance.now();
      const response = await lookUpWord(database, {
        lang,
        baseLang,
        headword: token.form,
        precedingText,
        followingText,
      });
      durationsMs.push(performance.now() - startTime);

      const goldKeys = listGoldKeys(token, lang);
      const lemmaIndex = listHeadwords(response).findIndex((headword) =>
        goldKeys.includes(createLookupKey(headword)),
      );
      if (response) hitCount++;
      if (lemmaIndex === 0) firstLemmaCount++;
      if (lemmaIndex >= 0 && lemmaIndex < TOP_HEADWORD_COUNT) topLemmaCount++;
    }
  }
  const tokenCount = durationsMs.length;
  const calculatePercentage = (count: number) => Number(((100 * count) / tokenCount).toFixed(1));
  const p95Ms = durationsMs.sort((first, second) => first - second)[Math.floor(tokenCount * 0.95)];
  return {
    tokens: tokenCount,
    'found %': calculatePercentage(hitCount),
    'lemma first %': calculatePercentage(firstLemmaCount),
    'lemma in first three %': calculatePercentage(topLemmaCount),
    'lookup p95 ms': Number(p95Ms?.toFixed(2)),
  };
}

const [directoryArgument] = process.argv.slice(2);
if (directoryArgument === undefined) {
  console.error('Usage: npm run evaluate:dictionary -- <directory of <language>.conllu.gz files>');
  process.exit(2);
}

const directory = resolveArgumentPath(directoryArgument);
await runWithDevDictionaries(undefined, async (database) => {
  const results: Record<string, object> = {};
  for (const language of LANGUAGES) {
    console.error(`Evaluating ${language}`);
    results[language] = await evaluateLanguage(database, directory, language);
  }
  console.table(results);
});
