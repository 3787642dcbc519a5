import type { Language } from '@phrasefinch/contract/languages';

import { splitSentences } from '@/text/sentences';
import { parseSubtitles } from '@/text/subtitles/parseSubtitles';
import { truncateText } from '@/text/truncateText';

export const MAX_TITLE_LENGTH = 120;
export const MAX_TEXT_LENGTH = 2_000_000;

const MAX_SUGGESTED_TITLE_LENGTH = 60;
/** A title needs only the start of a text, and is suggested again at every keystroke. */
const TITLE_SAMPLE_LENGTH = 1_000;
const FILE_EXTENSION_PATTERN = /\.([a-z\d]{1,8})$/i;

/** A line of a material before it is stored. Only subtitles and transcriptions have times. */
export interface NewSegment {
  text: string;
  translation?: string;
  startMs?: number;
  endMs?: number;
}

export function createTextSegments(text: string, language: Language): NewSegment[] {
  return splitSentences(text, language).map((sentence) => ({ text: sentence }));
}

/** Cuts at a space where there is one, and never inside a surrogate pair. */
function truncateTitle(title: string, maxLength: number): string {
  if (title.length <= maxLength) return title;
  const start = truncateText(title, maxLength - 1);
  const lastSpaceIndex = start.lastIndexOf(' ');
  return `${lastSpaceIndex > maxLength / 2 ? start.slice(0, lastSpaceIndex) : start}…`;
}

/** Returns the text's heading or first sentence. */
export function suggestTextTitle(text: string, language: Language): string {
  const sample = text.trimStart().slice(0, TITLE_SAMPLE_LENGTH);
  const [sentence = ''] = splitSentences(sample, language);
  const title = sentence.replace(/^#+ /, '').replace(/([^.。])[.。]$/, '$1');
  return truncateTitle(title, MAX_SUGGESTED_TITLE_LENGTH);
}

export function getFileExtension(fileName: string): string | null {
  return FILE_EXTENSION_PATTERN.exec(fileName)?.[1]?.toLowerCase() ?? null;
}

/** Turns "island-bakery.mp4" into "Island bakery". A name with spaces keeps its punctuation. */
export function suggestFileTitle(fileName: string): string {
  const stem = fileName.replace(FILE_EXTENSION_PATTERN, '');
  const title = (stem.includes(' ') ? stem : stem.replace(/[-_.]+/g, ' ')).trim() || fileName;
  return truncateTitle(title.charAt(0).toUpperCase() + title.slice(1), MAX_TITLE_LENGTH);
}

/** A transcript in subtitle format keeps its times. Any other is split into untimed sentences. */
export function createTranscriptSegments(text: string, language: Language): NewSegment[] {
  const { cues } = parseSubtitles(text, language);
  return cues.length > 0 ? cues : createTextSegments(text, language);
}
