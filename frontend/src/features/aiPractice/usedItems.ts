import type { Language } from '@phrasefinch/contract/languages';

import type { ThreadItem } from '@/database/schema/aiThreads';
import { createMatchKey, foldText } from '@/text/matchKey';
import { createSurfaceMatcher } from '@/text/surfaceMatcher';
import { tokenizeSentence } from '@/text/tokens';

/** Returns the ids of the items whose surface or lemma occurs in one of the learner's `texts`. */
export function findUsedItemIds(
  items: ThreadItem[],
  texts: string[],
  language: Language,
): Set<string> {
  // German match keys keep their case, but any word is capitalized at the start of a sentence.
  const sentences = texts
    .map((text) => foldText(text, language).toLowerCase())
    .map((text) => ({ text, tokens: tokenizeSentence(text, language) }));

  function isUsed({ surface, lemma = surface }: ThreadItem): boolean {
    const keys = [surface, lemma].map((form) => createMatchKey(form.toLowerCase(), language));
    // Each item has its own matcher, because a shared one reports only the longer of two that overlap.
    const matcher = createSurfaceMatcher(keys, language);
    return sentences.some(
      ({ text, tokens }) =>
        matcher.findMatches(text, tokens).length > 0 ||
        // Korean attaches particles and endings to the word.
        (language === 'ko' &&
          tokens.some(({ start }) => keys.some((key) => text.startsWith(key, start)))),
    );
  }

  return new Set(items.filter(isUsed).map(({ id }) => id));
}
