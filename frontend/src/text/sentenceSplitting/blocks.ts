import { isSpacedLanguage, type Language } from '@phrasefinch/contract/languages';

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const CONTROL_CHARACTERS = /[^\t-\r -~\u0085\u00a0-\ufefe\uff00-\uffff]/g;
const IRREGULAR_SPACES = /[ \t\u00a0\u2000-\u200a\u202f]{2,}|[\t\u00a0\u2000-\u200a\u202f]/g;
const FRENCH_SPACED_PUNCTUATION = /^«|[!?:;»]$/;
const LIST_ITEM_OR_DIALOGUE =
  /^(?:[-–*+#>]+\s|[—―•◦▪●○■□◆・※①-⑳]|[(（]?(?:\d{1,2}|[a-z])[.)）]\s|[\d０-９一二三四五六七八九十]{1,2}[、．](?!\d))/;
const SENTENCE_PUNCTUATION = /[.!?。！？]/;
const SENTENCE_END = /[.!?。！？]["'”’»」』)]*$/;
const LOWERCASE_START = /^[("“]?\p{Ll}/u;
const WORD_BROKEN_AT_HYPHEN = /\p{L}[-‐\u00ad]$/u;
const CONJUNCTION_START = /^(?:and|or|und|oder|bzw)\b/;
// A heading or list item rarely ends with an article, a preposition or a conjunction.
const DANGLING_FUNCTION_WORD =
  / (?:the|a|of|to|for|with|from|by|at|and|or|de|del|el|la|los|las|en|y|le|les|du|à|et|der|die|das|den|dem|des|eine[mnrs]?|am|im|vom|zum|zur|von|und)$/;
const WIDE_CHARACTER = /[\u3001-\u9fff\uff01-\uff9f]/;

/** Lines outside these lengths were not wrapped by a mail program or a page layout. */
const LATIN_WRAP_WIDTHS = { min: 45, max: 140 };
const CJK_WRAP_WIDTHS = { min: 15, max: 80 };
/** Lines of proportional type hold different numbers of characters. */
const FULL_LINE_RATIO = 0.85;
const NEIGHBOR_LINE_COUNT = 3;

function cleanText(text: string): string {
  return text
    .replace(CONTROL_CHARACTERS, '')
    .replace(IRREGULAR_SPACES, (spaces, offset: number, source: string) => {
      // The no-break space in « oui ! » keeps the punctuation on the line of its word.
      const isTypographic =
        /^[\u00a0\u202f]$/.test(spaces) &&
        FRENCH_SPACED_PUNCTUATION.test(source.slice(Math.max(0, offset - 1), offset + 2));
      return isTypographic ? spaces : ' ';
    });
}

/** Returns true if the break after `lines[index]` only wraps a paragraph at a fixed width. */
function isWrappedLine(lines: string[], index: number, language: Language): boolean {
  const line = lines[index] ?? '';
  const nextLine = lines[index + 1] ?? '';
  if (nextLine === '' || line.startsWith('#')) return false;
  if (line.length >= LATIN_WRAP_WIDTHS.min && DANGLING_FUNCTION_WORD.test(line)) return true;
  if (LIST_ITEM_OR_DIALOGUE.test(nextLine)) return false;

  // Word lists, lyrics and transcripts have one unpunctuated entry a line.
  const neighbors = lines.slice(
    Math.max(0, index - NEIGHBOR_LINE_COUNT),
    index + NEIGHBOR_LINE_COUNT + 2,
  );
  if (!neighbors.some((neighbor) => SENTENCE_PUNCTUATION.test(neighbor))) return false;
  const width = Math.max(...neighbors.map((neighbor) => neighbor.length));
  const isSpaced = isSpacedLanguage(language);
  const wrapWidths = isSpaced && language !== 'ko' ? LATIN_WRAP_WIDTHS : CJK_WRAP_WIDTHS;
  if (isSpaced && LOWERCASE_START.test(nextLine) && line.includes(' ')) return true;
  if (/[,，、]$/.test(line) && line.length >= wrapWidths.min) return true;
  if (width < wrapWidths.min || width > wrapWidths.max) return false;
  const nextWordLength = isSpaced ? `${nextLine} `.indexOf(' ') + 1 : 1;
  return (
    line.length + nextWordLength >= width * FULL_LINE_RATIO &&
    (isSpaced || !SENTENCE_END.test(line))
  );
}

function getLineSeparator(line: string, nextLine: string, language: Language): string {
  // The hyphen stays, because "well-known" cannot be told from "exam-ple" without a dictionary.
  if (WORD_BROKEN_AT_HYPHEN.test(line.slice(-2)) && !CONJUNCTION_START.test(nextLine)) return '';
  if (isSpacedLanguage(language)) return ' ';
  return WIDE_CHARACTER.test(line.slice(-1) + nextLine.charAt(0)) ? '' : ' ';
}

function unwrapParagraph(lines: string[], language: Language): string[] {
  const blocks: string[] = [];
  let block = '';
  lines.forEach((line, index) => {
    block += line;
    if (isWrappedLine(lines, index, language)) {
      block += getLineSeparator(line, lines[index + 1] ?? '', language);
    } else {
      blocks.push(block);
      block = '';
    }
  });
  return blocks;
}

/** Returns the headings, list items and paragraphs of `text`, each on one line with plain spaces. */
export function splitBlocks(text: string, language: Language): string[] {
  const paragraphs: string[][] = [];
  let paragraph: string[] = [];
  for (const rawLine of cleanText(text).split(LINE_BREAK)) {
    const line = rawLine.trim();
    if (line !== '') {
      paragraph.push(line);
    } else if (paragraph.length > 0) {
      paragraphs.push(paragraph);
      paragraph = [];
    }
  }
  return [...paragraphs, paragraph].flatMap((lines) => unwrapParagraph(lines, language));
}
