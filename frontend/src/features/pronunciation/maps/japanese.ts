import {
  createHint,
  type Hint,
  type SoundExample,
  type SoundSection,
  type SoundTab,
  type SoundUnit,
} from '../soundMap';
import { listKanaExamples } from './kanaExamples';

type Script = 'hiragana' | 'katakana';

/** Written in hiragana. Null is a gap in the table. */
type KanaCell = { kana: string; romaji: string; hints: Hint[] } | null;

const KATAKANA_OFFSET = 0x60;
const HIRAGANA_PATTERN = /[ぁ-ゖ]/g;
const GAP = '-';
const VOWELS = 'あいうえお';
/** These have no sound that a speech engine can say alone. */
const DEPENDENT_KANA = 'んっー';

function convertToScript(text: string, script: Script): string {
  if (script === 'hiragana') return text;
  return text.replace(HIRAGANA_PATTERN, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) + KATAKANA_OFFSET),
  );
}

/** `kanaRow` and `romajiRow` list a row's cells between spaces. */
function createRow(
  kanaRow: string,
  romajiRow: string,
  listHints: (columnIndex: number) => Hint[],
): KanaCell[] {
  const romajiCells = romajiRow.split(' ');
  return kanaRow
    .split(' ')
    .map((kana, index) =>
      kana === GAP ? null : { kana, romaji: romajiCells[index] ?? '', hints: listHints(index) },
    );
}

/** `exceptions` has the columns in which the consonant differs from the rest of its row. */
function createConsonantRow(
  kanaRow: string,
  romajiRow: string,
  consonantHint: Hint,
  exceptions: Record<number, Hint> = {},
): KanaCell[] {
  return createRow(kanaRow, romajiRow, (index) => [
    exceptions[index] ?? consonantHint,
    createHint('thenVowel', VOWELS.charAt(index)),
  ]);
}

function createVoicedRow(
  kanaRow: string,
  romajiRow: string,
  voicelessKana: string,
  exceptions: Record<number, Hint> = {},
): KanaCell[] {
  return createRow(kanaRow, romajiRow, (index) => [
    exceptions[index] ?? createHint('voiced', voicelessKana.charAt(index)),
  ]);
}

function listBasicCells(): KanaCell[] {
  const vowelHints: Hint[] = [
    'openCentral',
    'closeFront',
    'closeBackUnrounded',
    'midFront',
    'midBackRounded',
  ];
  return [
    ...createRow('あ い う え お', 'a i u e o', (index) => vowelHints.slice(index, index + 1)),
    ...createConsonantRow('か き く け こ', 'ka ki ku ke ko', 'velarStop'),
    ...createConsonantRow('さ し す せ そ', 'sa shi su se so', 'alveolarFricative', {
      1: 'alveolopalatalFricative',
    }),
    ...createConsonantRow('た ち つ て と', 'ta chi tsu te to', 'dentalStop', {
      1: 'palatalAffricate',
      2: 'alveolarAffricate',
    }),
    ...createConsonantRow('な に ぬ ね の', 'na ni nu ne no', 'alveolarNasal'),
    ...createConsonantRow('は ひ ふ へ ほ', 'ha hi fu he ho', 'glottalFricative', {
      1: 'palatalFricative',
      2: 'bilabialFricative',
    }),
    ...createConsonantRow('ま み む め も', 'ma mi mu me mo', 'bilabialNasal'),
    ...createRow('や - ゆ - よ', 'ya - yu - yo', (index) => [
      createHint('glide', 'い', VOWELS.charAt(index)),
    ]),
    ...createConsonantRow('ら り る れ ろ', 'ra ri ru re ro', 'tap'),
    { kana: 'わ', romaji: 'wa', hints: [createHint('glide', 'う', 'あ')] },
    null,
    null,
    null,
    { kana: 'を', romaji: 'wo', hints: [createHint('sameAs', 'お')] },
    { kana: 'ん', romaji: 'n', hints: ['moraicNasal'] },
  ];
}

function listVoicedCells(): KanaCell[] {
  return [
    ...createVoicedRow('が ぎ ぐ げ ご', 'ga gi gu ge go', 'かきくけこ'),
    ...createVoicedRow('ざ じ ず ぜ ぞ', 'za ji zu ze zo', 'さしすせそ'),
    ...createVoicedRow('だ ぢ づ で ど', 'da ji zu de do', 'たちつてと', {
      1: createHint('sameAs', 'じ'),
      2: createHint('sameAs', 'ず'),
    }),
    ...createVoicedRow('ば び ぶ べ ぼ', 'ba bi bu be bo', 'ぱぴぷぺぽ'),
    ...createConsonantRow('ぱ ぴ ぷ ぺ ぽ', 'pa pi pu pe po', 'bilabialStop'),
  ];
}

function listCombinedCells(): KanaCell[] {
  const onsets = {
    き: 'ky',
    し: 'sh',
    ち: 'ch',
    に: 'ny',
    ひ: 'hy',
    み: 'my',
    り: 'ry',
    ぎ: 'gy',
    じ: 'j',
    び: 'by',
    ぴ: 'py',
  };
  return Object.entries(onsets).flatMap(([kana, onset]) =>
    createRow(`${kana}ゃ ${kana}ゅ ${kana}ょ`, `${onset}a ${onset}u ${onset}o`, (index) => [
      createHint('combinedKana', kana, 'やゆよ'.charAt(index)),
    ]),
  );
}

/** Prefers a word in `script` that starts with the kana. Some kana occur in one script only. */
function findExample(
  examples: ReturnType<typeof listKanaExamples>,
  kana: string,
  script: Script,
): SoundExample {
  const ownKana = convertToScript(kana, script);
  const otherKana = convertToScript(kana, script === 'hiragana' ? 'katakana' : 'hiragana');
  for (const source of [`^${ownKana}`, ownKana, otherKana]) {
    // き in きょう belongs to a combined sound.
    const pattern = new RegExp(`${source}(?![ゃゅょャュョァ])`);
    const example = examples.find(([text]) => pattern.test(text));
    if (example) return { text: example[0], gloss: example[1] };
  }
  throw new Error(`listKanaExamples has no word with kana ${kana}`);
}

function createKanaTab(script: Script): SoundTab {
  const examples = listKanaExamples();

  function convertHint(hint: Hint): Hint {
    if (typeof hint === 'string') return hint;
    const { key, first, second } = hint;
    return createHint(
      key,
      convertToScript(first, script),
      second && convertToScript(second, script),
    );
  }

  function createUnit({ kana, romaji, hints }: NonNullable<KanaCell>): SoundUnit {
    const example = findExample(examples, kana, script);
    return {
      symbol: convertToScript(kana, script),
      caption: romaji,
      hints: hints.map(convertHint),
      example,
      // Engines read a lone は or へ in hiragana as the particles "wa" and "e".
      spokenText: DEPENDENT_KANA.includes(kana) ? example.text : convertToScript(kana, 'katakana'),
    };
  }

  function createKanaSection(
    id: SoundSection['id'],
    columnCount: number,
    cells: KanaCell[],
  ): SoundSection {
    return { id, columnCount, cells: cells.map((cell) => cell && createUnit(cell)) };
  }

  return {
    id: script,
    sections: [
      createKanaSection('basicKana', VOWELS.length, listBasicCells()),
      createKanaSection('voicedKana', VOWELS.length, listVoicedCells()),
      createKanaSection('combinedKana', 3, listCombinedCells()),
      createKanaSection('lengthMarks', 3, [
        { kana: 'っ', romaji: 'kk, pp, tt', hints: ['doubledConsonant'] },
        { kana: 'ー', romaji: 'ā, ē, ō', hints: ['lengthenedVowel'] },
      ]),
    ],
  };
}

export function createJapaneseTabs(): SoundTab[] {
  return [createKanaTab('hiragana'), createKanaTab('katakana')];
}
