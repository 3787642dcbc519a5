import type { Context, Item } from '@/database/schema/items';
import { splitByRanges } from '@/text/ranges';

/** The meaning comes second, so that Anki's default two-field note type gets a usable card. */
export const ANKI_HEADER = [
  '#separator:Tab',
  '#html:true',
  '#tags:phrasefinch',
  '#columns:Surface\tMeaning\tReading\tNote\tContext',
  '',
].join('\n');

// Besides markup and the separator: "[" starts Anki's sound tags, and a leading "#" a comment.
// A leading "=", "+", "-" or "@" starts a formula if the file is opened in a spreadsheet.
const SPECIAL_CHARACTERS = /[&<>"\t[]|^[#=+\-@]/g;

export interface AnkiNote extends Pick<Item, 'surface' | 'meaning' | 'reading' | 'note'> {
  context: Pick<Context, 'sentence' | 'ranges'> | null;
}

function escapeText(text: string | null): string {
  return (text ?? '')
    .replace(SPECIAL_CHARACTERS, (character) => `&#${character.charCodeAt(0)};`)
    .replace(/\r\n?|\n/g, '<br>');
}

function formatContext({ sentence, ranges }: NonNullable<AnkiNote['context']>): string {
  return splitByRanges(sentence, ranges)
    .map(({ text, isInRange }) => (isInRange ? `<b>${escapeText(text)}</b>` : escapeText(text)))
    .join('');
}

export function formatAnkiLine({ surface, meaning, reading, note, context }: AnkiNote): string {
  const fields = [
    ...[surface, meaning, reading, note].map(escapeText),
    context ? formatContext(context) : '',
  ];
  return `${fields.join('\t')}\n`;
}
