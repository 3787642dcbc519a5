import type { TextRange } from '@/text/ranges';

const ITEM_PATTERN = /\[(.+?)\|(.+?)\]/;

interface DemoLine {
  text: string;
  translation?: string;
  items: { ranges: TextRange[]; meaning: string }[];
}

/** Reads a line of content.ts. */
export function parseLine(line: string): DemoLine {
  const [markedText = '', translation] = line.split(' = ');
  const items: DemoLine['items'] = [];
  let text = markedText;
  for (let match = ITEM_PATTERN.exec(text); match; match = ITEM_PATTERN.exec(text)) {
    const [, surface = '', meaning = ''] = match;
    items.push({ ranges: [{ start: match.index, end: match.index + surface.length }], meaning });
    text = text.replace(ITEM_PATTERN, '$1');
  }
  return { text, translation, items };
}
