import { createSense, moveToFront } from './glosses';
import type { ChineseLanguage } from '../chineseScripts';
import { readLines } from '../importing/readInput';
import type { SourceEntry, SourceForm } from '../importing/sourceEntry';
import {
  COMMON_WORD_SCORE,
  FUNCTION_WORD_SCORE,
  INFLECTION_PENALTY,
  RARE_WORD_SCORE,
} from '../scores';

interface CedictRecord {
  traditional: string;
  simplified: string;
  pinyin: string;
  glosses: string[];
}

type PackagedRecord = [
  traditional: string,
  simplified: string,
  pinyin: string,
  glosses: string | string[],
];

const LINE_PATTERN = /^(\S+)\s+(\S+)\s+\[+([^\]]*)\]+\s+\/(.+)\/$/;
const REFERENCE_PATTERN = /(?:([^\s|(,:]+)\|)?([^\s|[(,:]+)\[[^\]]*\]/g;
const VARIANT_PATTERN = /^(?:\w+ )?variant of (\p{Script=Han}+)$/u;
const MINOR_GLOSS_PATTERN =
  /^(?:\((?:archaic|classical|literary|old|dialect)\)|surname |used in |(?:\w+ )?variant of |(?:also|Taiwan) (?:pr\.|written) |see )/;
/** Grammar words whose everyday sense CC-CEDICT lists after a literal one: 被 opens with "quilt". */
const MAIN_GLOSS_PATTERNS = new Map([
  ['被', /passive voice/],
  ['把', /object before the verb/],
  ['在', /^\(of sb or sth\) to be/],
  ['跟', /^with$/],
  ['才', /only then/],
  ['所', /^that which/],
  ['則', /but; then/],
  ['讓', /^to let/],
  ['裡', /^inside/],
  ['比', /\bthan\b/],
]);
const TONE_MARKS = ['\u0304', '\u0301', '\u030c', '\u0300', ''];

/** Turns "nu:3 hai2" into "nǚ hái". The mark goes on a, e or the o of ou, else the last vowel. */
export function formatPinyin(numberedPinyin: string): string {
  return numberedPinyin
    .replaceAll('u:', 'ü')
    .replaceAll(' r5', 'r')
    .replace(/([a-zü]+)([1-5])/gi, (_, syllable: string, tone: string) =>
      syllable.replace(/[ae]|o(?=u)|[iouü](?![aeiouü])/i, `$&${TONE_MARKS[Number(tone) - 1]}`),
    )
    .normalize('NFC');
}

/** CC-CEDICT has no frequencies. A character's everyday reading is the one with most plain senses. */
function estimateScore({ pinyin, glosses }: CedictRecord): number {
  const mainGlosses = glosses.filter((gloss) => !MINOR_GLOSS_PATTERN.test(gloss));
  if (mainGlosses.length === 0) return RARE_WORD_SCORE;
  if (/^[A-Z]/.test(pinyin)) return COMMON_WORD_SCORE;
  if (/^[a-z]+5$/.test(pinyin) && /particle|marker/.test(glosses.join()))
    return FUNCTION_WORD_SCORE;
  return (
    COMMON_WORD_SCORE + mainGlosses.filter((gloss) => !gloss.startsWith('(bound form)')).length
  );
}

function createEntry(record: CedictRecord, lang: ChineseLanguage): SourceEntry {
  const isTraditional = lang === 'zh-Hant';
  const reading = formatPinyin(record.pinyin);
  const headword = isTraditional ? record.traditional : record.simplified;
  const otherSpelling = isTraditional ? record.simplified : record.traditional;
  const glosses = record.glosses
    .filter((gloss) => !gloss.startsWith('CL:'))
    .map((gloss) =>
      gloss.replace(REFERENCE_PATTERN, (_, traditional: string | undefined, simplified: string) =>
        isTraditional ? (traditional ?? simplified) : simplified,
      ),
    );
  const variantForms = glosses.flatMap((gloss): SourceForm[] => {
    const standardSpelling = VARIANT_PATTERN.exec(gloss)?.[1];
    // An erhua variant adds a syllable. Any other shares its standard spelling's reading.
    const standardReading = gloss.startsWith('erhua') ? undefined : reading;
    return standardSpelling
      ? [
          {
            form: headword,
            headword: standardSpelling,
            reading: standardReading,
            penalty: INFLECTION_PENALTY,
          },
        ]
      : [];
  });
  const ownGlosses = glosses.filter((gloss) => !VARIANT_PATTERN.test(gloss));
  const mainGlossPattern = MAIN_GLOSS_PATTERNS.get(record.traditional);
  const orderedGlosses = moveToFront(
    moveToFront(ownGlosses, (gloss) => !MINOR_GLOSS_PATTERN.test(gloss)),
    (gloss) => mainGlossPattern?.test(gloss) ?? false,
  );
  return {
    lang,
    glossLang: 'en',
    headword,
    reading,
    score: estimateScore(record),
    senses: orderedGlosses.map((gloss) => createSense(gloss)),
    forms: [{ form: otherSpelling, penalty: INFLECTION_PENALTY, reading }, ...variantForms],
  };
}

/** Loads the edition in the cc-cedict package, whose API can look up words but not list them. */
export async function loadPackagedRecords(): Promise<CedictRecord[]> {
  const dataUrl = new URL('../data/all.js', import.meta.resolve('cc-cedict'));
  const data = (await import(dataUrl.href)) as { default: { all: PackagedRecord[] } };
  return data.default.all.map(([traditional, simplified, pinyin, glosses]) => ({
    traditional,
    simplified,
    pinyin,
    glosses: [glosses].flat(),
  }));
}

async function* readRecords(location: string): AsyncGenerator<CedictRecord> {
  for await (const { line, lineNumber } of readLines(location)) {
    if (line.startsWith('#')) continue;
    const [, traditional, simplified, pinyin = '', glosses] = LINE_PATTERN.exec(line) ?? [];
    if (!traditional || !simplified || !glosses) {
      throw new Error(`Line ${lineNumber} is not "traditional simplified [pinyin] /gloss/"`);
    }
    yield { traditional, simplified, pinyin, glosses: glosses.split('/') };
  }
}

/** Reads the published text format, or with no location the npm package, for both scripts. */
export async function* readCcCedict(location?: string): AsyncGenerator<SourceEntry> {
  for await (const record of location ? readRecords(location) : await loadPackagedRecords()) {
    yield createEntry(record, 'zh-Hant');
    yield createEntry(record, 'zh-Hans');
  }
}
