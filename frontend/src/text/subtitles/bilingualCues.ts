import type { Language } from '@phrasefinch/contract/languages';

import type { MultilineCue, SubtitleCue } from './cues';
import { joinLines } from './joinLines';

type Script = 'hangul' | 'kana' | 'han' | 'latin' | 'other';
/** Undefined for a line without letters, such as a number or a musical note. */
type LineScript = Script | undefined;

/** The first match wins: Japanese contains Han, and every script borrows Latin names. */
const SCRIPT_PATTERNS: [Script, RegExp][] = [
  ['hangul', /\p{Script=Hangul}/u],
  ['kana', /[\p{Script=Hiragana}\p{Script=Katakana}]/u],
  ['han', /\p{Script=Han}/u],
  ['other', /[^\P{L}\p{Script=Latin}\p{Script=Common}]/u],
  ['latin', /\p{Script=Latin}/u],
];
/** Rules out the first four patterns in one pass, for the commonest kind of line. */
const BEYOND_LATIN_BLOCKS = /[\u0370-\u1dff\u2c00-\uffff]/;
const ASCII_LETTER = /[a-z]/i;
/** Japanese subtitles name the speaker on a line of Han characters, which is not Chinese. */
const SPEAKER_LABEL = /^[(（][^()（）]*[)）]$/;

/**
 * The scripts that count as the studied language, in the order in which they are tried. A line of
 * Han characters alone is Japanese beside English, but Chinese beside a line with kana.
 */
const TARGET_SCRIPT_SETS: Record<Language, Script[][]> = {
  en: [['latin']],
  es: [['latin']],
  fr: [['latin']],
  de: [['latin']],
  ko: [['hangul']],
  ja: [['kana', 'han'], ['kana']],
  'zh-Hant': [['han']],
  'zh-Hans': [['han']],
};

interface ClassifiedCue extends MultilineCue {
  scripts: LineScript[];
}

function detectScript(line: string): LineScript {
  if (!BEYOND_LATIN_BLOCKS.test(line) && ASCII_LETTER.test(line)) return 'latin';
  return SCRIPT_PATTERNS.find(([, pattern]) => pattern.test(line))?.[0];
}

/** Some files give each language its own cue, with the same timing. */
function mergeSimultaneousCues(cues: MultilineCue[]): ClassifiedCue[] {
  const mergedCues: ClassifiedCue[] = [];
  for (const { startMs, endMs, lines } of cues) {
    let cue = mergedCues.at(-1);
    if (cue?.startMs !== startMs || cue.endMs !== endMs) {
      cue = { startMs, endMs, lines: [], scripts: [] };
      mergedCues.push(cue);
    }
    for (const line of lines) {
      cue.lines.push(line);
      cue.scripts.push(detectScript(line));
    }
  }
  return mergedCues;
}

function isTargetScript(script: LineScript, targetScripts: Script[]): boolean {
  return script !== undefined && targetScripts.includes(script);
}

function isPairedCue({ lines, scripts }: ClassifiedCue, targetScripts: Script[]): boolean {
  return (
    scripts.some((script) => isTargetScript(script, targetScripts)) &&
    scripts.some(
      (script, index) =>
        script && !targetScripts.includes(script) && !SPEAKER_LABEL.test(lines[index] ?? ''),
    )
  );
}

/** Returns, for each line, whether it belongs to the translation. */
function markTranslatedLines({ scripts }: ClassifiedCue, targetScripts: Script[]): boolean[] {
  const hasTargetLine = scripts.some((script) => isTargetScript(script, targetScripts));
  let isTranslated = false;
  return scripts.map((script) => {
    // A line without letters continues the line above it, unless it is the only possible text.
    isTranslated = script ? !targetScripts.includes(script) : isTranslated && hasTargetLine;
    return isTranslated;
  });
}

function createCue({ startMs, endMs, lines }: MultilineCue, isTranslated: boolean[]): SubtitleCue {
  const text = joinLines(lines.filter((_, index) => !isTranslated[index]));
  const translation = joinLines(lines.filter((_, index) => isTranslated[index]));
  return text && translation
    ? { text, translation, startMs, endMs }
    : { text: text || translation, startMs, endMs };
}

function isMajority(subset: unknown[], set: unknown[]): boolean {
  return subset.length * 2 > set.length;
}

/** Separates text from translation. Returns undefined unless most cues pair two scripts. */
export function splitBilingualCues(
  cues: MultilineCue[],
  language: Language,
): SubtitleCue[] | undefined {
  const mergedCues = mergeSimultaneousCues(cues);
  for (const targetScripts of TARGET_SCRIPT_SETS[language]) {
    const pairedCues = mergedCues.filter((cue) => isPairedCue(cue, targetScripts));
    if (!isMajority(pairedCues, mergedCues)) continue;

    const isChineseAndJapanese = isMajority(
      pairedCues.filter(({ scripts }) => scripts.includes('han') && scripts.includes('kana')),
      pairedCues,
    );
    const isTargetFirst = isMajority(
      pairedCues.filter(({ scripts }) => isTargetScript(scripts[0], targetScripts)),
      pairedCues,
    );
    return mergedCues.map((cue) =>
      // Japanese without kana looks like Chinese, so the file's usual order decides.
      isChineseAndJapanese && cue.scripts.join() === 'han,han'
        ? createCue(cue, [!isTargetFirst, isTargetFirst])
        : createCue(cue, markTranslatedLines(cue, targetScripts)),
    );
  }
  return undefined;
}
