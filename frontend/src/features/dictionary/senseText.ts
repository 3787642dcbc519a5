import type { Sense } from '@phrasefinch/contract/dictionary';

interface SenseText {
  /** The sense's heading. An aside is a remark in parentheses, such as "(a tool)". */
  parts: { text: string; isAside: boolean }[];
  definition: string | undefined;
}

const ASIDE_PATTERN = /(\([^()]*\))/;
const MAX_HEADING_LENGTH = 120;

function removeAsides(text: string): string {
  return text.replace(/\s*\([^()]*\)/g, '').trim();
}

/** Most glosses are cut from their definition, which then replaces them and is not shown twice. */
export function createSenseText({ gloss, definition }: Sense): SenseText {
  const mainText = removeAsides(definition ?? '');
  if (!definition || mainText.length > MAX_HEADING_LENGTH || !mainText.startsWith(gloss)) {
    return { parts: [{ text: gloss, isAside: false }], definition };
  }
  const texts = definition.split(ASIDE_PATTERN).filter(Boolean);
  const parts = texts.map((text) => ({ text, isAside: ASIDE_PATTERN.test(text) }));
  return { parts, definition: undefined };
}
