import { decodeHTMLStrict } from 'entities/decode';

// Every repetition in these patterns stops at the next opening bracket, so matching stays linear.
const ANGLE_BRACKETS = /(<[^<>]*>)/;
/** Only classes and attributes may follow the name, so "<I wonder>" and "a<b and c>d" are dialogue. */
const FORMATTING_TAG =
  /^<\s*(?:(\/)\s*)?(a|b|big|br|c|div|em|font|i|lang|p|rb|rp|rt|ruby|s|small|span|strike|strong|sub|sup|u|v)(?:\.[^\s<>]*)?(?:\s+[\w-]+\s*=[^<>]*|\s*\/?)>$/i;
const ANNOTATED_TAG = /^<(?:v|lang|font)(?:\.[^\s<>]*)?\s[^<>]*>$/;
const TIMESTAMP_TAG = /^<\s*(?:\d+:)?\d+:\d+[.,]\d+\s*>$/;
const RUBY_TAG = /<ruby/i;

/** A SubStation Alpha override block, with the text that it applies to. */
const OVERRIDE_BLOCK = /\{(\\[^{}]*)\}([^{]*)/g;
const DRAWING_OVERRIDE = /\\p[1-9]/;
/** MicroDVD's {y:i} and the brace form of SRT's tags, {i}. */
const BRACE_CODE = /\{(?:[cfpsy]:[^{}]*|\/?[biu])\}/gi;

/** Control characters, terminal colour codes, zero-width spaces, and marks of writing direction. */
const INVISIBLE_CHARACTERS =
  /[^\P{Cc}\s](?:\[[\d;]*m)?|[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/gu;
/** The ideographic space is left alone: it is punctuation in Chinese and Japanese subtitles. */
const SPACE_RUN = /[^\S\u3000]{2,}|[^\S \u3000]/g;

function removeTags(text: string): string {
  const hasRuby = RUBY_TAG.test(text);
  let plainText = '';
  let isRubyReading = false;
  for (const piece of text.split(ANGLE_BRACKETS)) {
    const tag = FORMATTING_TAG.exec(piece);
    if (tag) {
      const name = tag[2]?.toLowerCase();
      if (name === 'br') plainText += '\n';
      else if (name === 'rt' || name === 'rp') isRubyReading = hasRuby && !tag[1];
      else if (name === 'ruby' || name === 'rb') isRubyReading = false;
    } else if (!isRubyReading && !TIMESTAMP_TAG.test(piece) && !ANNOTATED_TAG.test(piece)) {
      plainText += piece;
    }
  }
  return plainText;
}

function removeOverrideCodes(text: string): string {
  return text
    .replace(OVERRIDE_BLOCK, (_, codes: string, content: string) =>
      // In drawing mode the text is a list of coordinates.
      DRAWING_OVERRIDE.test(codes) ? '' : content,
    )
    .replace(BRACE_CODE, '');
}

/** Returns the dialogue of a cue, without markup and without empty lines. */
export function cleanCueLines(lines: string[]): string[] {
  let text = lines.join('\n');
  if (text.includes('{')) text = removeOverrideCodes(text);
  if (text.includes('\\')) text = text.replaceAll('\\N', '\n').replaceAll('\\h', ' ');
  if (text.includes('<')) text = removeTags(text);
  // Decoded last, so that an escaped "&lt;i&gt;" stays dialogue.
  if (text.includes('&')) text = decodeHTMLStrict(text);
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .split('\n')
    .map((line) => line.replace(SPACE_RUN, ' ').trim())
    .filter((line) => line !== '');
}
