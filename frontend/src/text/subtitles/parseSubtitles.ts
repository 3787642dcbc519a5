import type { Language } from '@phrasefinch/contract/languages';

import { splitBilingualCues } from './bilingualCues';
import { cleanCueLines } from './cleanCueLines';
import type { MultilineCue, ParsedSubtitles } from './cues';
import { joinLines } from './joinLines';
import { readCueBlocks } from './readCueBlocks';
import { collapseRollingCaptions } from './rollingCaptions';

/** `cues` is sorted, so only cues with one start time need comparing. */
function removeDuplicates(cues: MultilineCue[]): MultilineCue[] {
  const uniqueKeys = new Set<string>();
  return cues.filter(({ startMs, endMs, lines }, index) => {
    if (cues[index - 1]?.startMs !== startMs && cues[index + 1]?.startMs !== startMs) return true;
    const key = `${startMs} ${endMs} ${joinLines(lines)}`;
    if (uniqueKeys.has(key)) return false;
    uniqueKeys.add(key);
    return true;
  });
}

/** Parses the text of an SRT or WebVTT file, in time linear in its length apart from the sort. */
export function parseSubtitles(source: string, language: Language): ParsedSubtitles {
  const { blocks, unreadableCount } = readCueBlocks(source);
  const textCues = blocks
    .map(({ startMs, endMs, lines }) => ({ startMs, endMs, lines: cleanCueLines(lines) }))
    .filter((cue) => cue.lines.length > 0);
  const sortedCues = textCues
    .filter((cue) => cue.endMs >= cue.startMs)
    .sort((first, second) => first.startMs - second.startMs);
  const reversedCount = textCues.length - sortedCues.length;

  const uniqueCues = collapseRollingCaptions(removeDuplicates(sortedCues));
  const cues =
    splitBilingualCues(uniqueCues, language) ??
    uniqueCues.map(({ startMs, endMs, lines }) => ({ text: joinLines(lines), startMs, endMs }));
  return { cues, skippedCueCount: unreadableCount + reversedCount };
}
