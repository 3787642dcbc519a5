import { LANGUAGES, languageSchema, type Language } from '@phrasefinch/contract/languages';

import { splitSentences } from '@/text/sentences';
import { decodeText } from '@/text/subtitles/decodeText';
import { readSubtitleFile } from '@/text/subtitles/readSubtitleFile';
import { tokenizeSentence } from '@/text/tokens';

export interface InspectCommand {
  /** The parameters that come before the file. */
  parameterNames: string[];
  run(bytes: Uint8Array, parameters: string[]): unknown;
}

function parseLanguage(parameterName: string, value: string | undefined): Language {
  const { data: language } = languageSchema.safeParse(value);
  if (language) return language;
  throw new RangeError(
    `${parameterName} must be one of ${LANGUAGES.join(', ')}, received "${value}"`,
  );
}

/** Keeps empty lines, so that each result has its line's index. A final line break adds no line. */
function decodeLines(bytes: Uint8Array): string[] {
  const lines = decodeText(bytes).split(/\r\n|[\r\n]/);
  return lines.at(-1) === '' ? lines.slice(0, -1) : lines;
}

export const COMMANDS = new Map<string, InspectCommand>(
  Object.entries({
    'split-sentences': {
      parameterNames: ['lang'],
      run: (bytes, [lang]) => splitSentences(decodeText(bytes), parseLanguage('lang', lang)),
    },
    'list-tokens': {
      parameterNames: ['lang'],
      run(bytes, [lang]) {
        const language = parseLanguage('lang', lang);
        return decodeLines(bytes).map((line) =>
          tokenizeSentence(line, language).map(({ text }) => text),
        );
      },
    },
    'parse-subtitles': {
      parameterNames: ['lang'],
      run(bytes, [lang]) {
        const { cues, skippedCueCount } = readSubtitleFile(bytes, parseLanguage('lang', lang));
        if (skippedCueCount > 0) console.error(`Unreadable cues skipped: ${skippedCueCount}`);
        return cues;
      },
    },
    'find-headwords': {
      parameterNames: ['lang', 'baseLang'],
      async run(bytes, [lang, baseLang]) {
        const language = parseLanguage('lang', lang);
        const baseLanguage = parseLanguage('baseLang', baseLang);
        // Imported here, so that the other commands start without the backend's modules.
        const { findHeadwords } = await import('../dictionary/findHeadwords');
        return findHeadwords(language, baseLanguage, decodeLines(bytes));
      },
    },
  } satisfies Record<string, InspectCommand>),
);
