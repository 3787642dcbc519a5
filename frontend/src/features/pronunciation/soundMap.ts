import type en from '@/i18n/locales/en.json';

type HintKey = keyof typeof en.sounds.hints;

/** One sentence. `first` and `second` are the symbols that it refers to. */
export type Hint = HintKey | { key: HintKey; first: string; second?: string };

/** A number is shown as digits, which need no translation. */
export type Gloss = keyof typeof en.sounds.glosses | number;

export interface SoundExample {
  text: string;
  reading?: string;
  gloss: Gloss;
}

export interface SoundUnit {
  /** Unique within its section. */
  symbol: string;
  /** A romanization, a spelling or a second notation. */
  caption: string;
  hints: Hint[];
  example: SoundExample;
  /** A syllable or a word, because speech engines cannot read IPA or a lone consonant. */
  spokenText: string;
}

export interface SoundSection {
  id: keyof typeof en.pronunciation.sections;
  columnCount: number;
  /** Row by row. Null is a gap in the table. */
  cells: (SoundUnit | null)[];
}

export interface SoundTab {
  id: keyof typeof en.pronunciation.tabs;
  note?: keyof typeof en.pronunciation.notes;
  sections: SoundSection[];
}

export type UnitRow = [
  symbol: string,
  caption: string,
  hints: Hint[],
  exampleText: string,
  gloss: Gloss,
  spokenText?: string,
];

export const DEFAULT_COLUMN_COUNT = 4;

export function createHint(key: HintKey, first: string, second?: string): Hint {
  return { key, first, second };
}

/** A row without `spokenText` speaks its example. */
export function createSection(
  id: SoundSection['id'],
  rows: UnitRow[],
  columnCount = DEFAULT_COLUMN_COUNT,
): SoundSection {
  const cells = rows.map(([symbol, caption, hints, text, gloss, spokenText = text]) => ({
    symbol,
    caption,
    hints,
    example: { text, gloss },
    spokenText,
  }));
  return { id, columnCount, cells };
}

export function listUnits(tab: SoundTab): SoundUnit[] {
  return tab.sections.flatMap(({ cells }) => cells.filter((cell) => cell !== null));
}
