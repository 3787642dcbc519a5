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
const LATIN_WORD = /\p{Script=Latin}+/gu;
const NON_LATIN_LETTER = /[^\P{L}\p{Script=Latin}]/gu;
/** Fewer Latin words in a line of another script are a name or a brand. */
const MIN_LATIN_WORD_COUNT = 3;
const MIN_LATIN_LETTER_RATIO = 2;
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

function isMostlyLatin(line: string): boolean {
  const latinWords = line.match(LATIN_WORD) ?? [];
  const otherLetterCount = line.match(NON_LATIN_LETTER)?.length ?? 0;
  return (
    latinWords.length >= MIN_LATIN_WORD_COUNT &&
    latinWords.join('').length > otherLetterCount * MIN_LATIN_LETTER_RATIO
  );
}

/** In a cue with no purely Latin line, a Latin sentence that quotes a foreign word takes that role. */
function detectCueScripts(lines: string[]): LineScript[] {
  const scripts = lines.map(detectScript);
  if (scripts.length === 1 || scripts.includes('latin')) return scripts;
  return lines.map((line, index) => (isMostlyLatin(line) ? 'latin' : scripts[index]));
}

/** Some files give each language its own cue, with the same timing. */
function mergeSimultaneousCues(cues: MultilineCue[]): MultilineCue[] {
  const mergedCues: MultilineCue[] = [];
  for (const { startMs, endMs, lines } of cues) {
    const lastCue = mergedCues.at(-1);
    if (lastCue?.startMs === startMs && lastCue.endMs === endMs) {
      for (const line of lines) lastCue.lines.push(line);
    } else {
      mergedCues.push({ startMs, endMs, lines: [...lines] });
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
  const mergedCues = mergeSimultaneousCues(cues).map(({ startMs, endMs, lines }) => ({
    startMs,
    endMs,
    lines,
    scripts: detectCueScripts(lines),
  }));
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
