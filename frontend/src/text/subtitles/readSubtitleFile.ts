import type { Language } from '@phrasefinch/contract/languages';
import { BYTES_PER_MEGABYTE } from '@phrasefinch/contract/limits';

import type { ParsedSubtitles } from './cues';
import { decodeText } from './decodeText';
import { parseSubtitles } from './parseSubtitles';

export type { SubtitleCue } from './cues';

export const MAX_SUBTITLE_BYTES = 5 * BYTES_PER_MEGABYTE;

/**
 * Reads an .srt or .vtt file. `language` is the language being studied, which selects the main
 * line of a bilingual file. Only a file over MAX_SUBTITLE_BYTES throws; any other file without a
 * timed line gives no cues.
 */
export function readSubtitleFile(bytes: Uint8Array, language: Language): ParsedSubtitles {
  if (bytes.length > MAX_SUBTITLE_BYTES) {
    throw new RangeError(
      `bytes.length must be at most ${MAX_SUBTITLE_BYTES}, received ${bytes.length}`,
    );
  }
  return parseSubtitles(decodeText(bytes), language);
}
