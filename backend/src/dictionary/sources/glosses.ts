import type { PartOfSpeech, Sense } from '@phrasefinch/contract/dictionary';

const MAX_GLOSS_LENGTH = 48;
const MAX_GLOSS_PART_COUNT = 3;
const ASIDE_PATTERN = /\s*(?:\([^()]*\)|\[[^[\]]*\]|\{[^{}]*\})/g;

export function removeAsides(text: string): string {
  const shorterText = text.replace(ASIDE_PATTERN, '');
  return shorterText === text ? text : removeAsides(shorterText);
}

/** Makes a gloss that fits on a review card, and keeps the whole text as the definition. */
export function createSense(
  fullText: string,
  partOfSpeech?: PartOfSpeech,
  examples: Sense['examples'] = [],
): Sense {
  const definition = fullText.trim();
  const mainText = removeAsides(definition).replace(/^[\s,;:]+|[\s,;:]+$/g, '');
  const [firstPart = '', ...otherParts] = /\p{L}/u.test(mainText)
    ? mainText.split('; ', MAX_GLOSS_PART_COUNT)
    : [definition];
  let gloss = firstPart;
  for (const part of otherParts) {
    if (gloss.length + part.length > MAX_GLOSS_LENGTH) break;
    gloss += `; ${part}`;
  }
  return {
    gloss,
    partOfSpeech,
    definition: gloss === definition ? undefined : definition,
    examples,
  };
}

/** Moves the items that satisfy isPreferred to the front, and otherwise keeps their order. */
export function moveToFront<Item>(items: Item[], isPreferred: (item: Item) => boolean): Item[] {
  return [...items.filter(isPreferred), ...items.filter((item) => !isPreferred(item))];
}
