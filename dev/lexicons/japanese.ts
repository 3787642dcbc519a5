import {
  MIN_CONNECTION_CODE,
  MorphemeRole,
  WORD_COST_BIAS,
  type JapaneseModel,
} from '@/text/tokenizers/japaneseModel';

import { formatHeader, formatLexiconFunction } from './formatLexicon';
import { readIpadic, type IpadicEntry } from './ipadic';

const COST_UNIT = 250;
const MAX_CONNECTION_CODE = 0x7e;
const ZERO_CONNECTION_CODE = 0x62;
const JAPANESE_WORD = /^[々-〇ぁ-ゖゝゞァ-ヺー-ヾ一-鿿]+$/;
const KATAKANA_WORD = /^[ァ-ヾ]+$/;
const MAX_NAME_LENGTH = 2;
/** IPADIC's cost for a name rises to about this where its corpus never had the name. */
const MAX_LONG_NAME_COST = 8000;
const RARE_CONJUGATION_FORM = /^(?:仮定縮約|体言接続特殊２|文語基本形|命令ｙｏ|現代基本形)/;
const ARCHAIC_CONJUGATION_TYPE = /^(?:四段|上二|下二|ラ変)/;
const CONTRACTED_AUXILIARIES = new Set([
  'てる',
  'でる',
  'ちゃう',
  'じゃう',
  'とく',
  'どく',
  'ちまう',
]);
const CONJUNCTIVE_ENDINGS = new Set(['て', 'で', 'ば', 'ちゃ', 'じゃ', 'たり', 'だり']);

/** IPADIC tags these everyday nouns as stems of an adjective in ない. */
const PLAIN_NOUNS = new Set(['問題', '間違い', '違い']);
/** IPADIC splits these into a numeral and a counter, which hides their readings ひとり and ふたり. */
const IRREGULAR_COUNTS = ['一人', '二人'];
const IRREGULAR_COUNT_COST = 12;

function isName({ partOfSpeech }: IpadicEntry): boolean {
  return partOfSpeech.startsWith('名詞,固有名詞');
}

/** Leaves out what is large and adds little: long names split into useful words anyway. */
function isWorthKeeping(entry: IpadicEntry): boolean {
  const { surface, cost, partOfSpeech, conjugationForm, conjugationType } = entry;
  if (!JAPANESE_WORD.test(surface) || ARCHAIC_CONJUGATION_TYPE.test(conjugationType)) return false;
  if (RARE_CONJUGATION_FORM.test(conjugationForm) && !partOfSpeech.startsWith('助動詞'))
    return false;
  if (!isName(entry) || partOfSpeech.endsWith('地域,国')) return true;
  // An unlisted run of katakana is one word already.
  if (KATAKANA_WORD.test(surface)) return false;
  return surface.length <= MAX_NAME_LENGTH || cost <= MAX_LONG_NAME_COST;
}

function getRole({ partOfSpeech, baseForm }: IpadicEntry): string {
  if (PLAIN_NOUNS.has(baseForm)) return MorphemeRole.other;
  if (/^(?:助動詞|動詞,接尾|形容詞,接尾)/.test(partOfSpeech)) return MorphemeRole.auxiliary;
  if (partOfSpeech.startsWith('動詞,非自立') && CONTRACTED_AUXILIARIES.has(baseForm))
    return MorphemeRole.ending;
  if (/^助詞,(?:接続|並立)/.test(partOfSpeech) && CONJUNCTIVE_ENDINGS.has(baseForm))
    return MorphemeRole.ending;
  if (/^助詞,副詞化|助動詞語幹/.test(partOfSpeech)) return MorphemeRole.ending;
  if (partOfSpeech.startsWith('名詞,接尾,特殊') && baseForm === 'さ') return MorphemeRole.ending;
  if (partOfSpeech.startsWith('動詞,自立') && ['する', 'できる', '出来る'].includes(baseForm))
    return MorphemeRole.lightVerb;
  if (/^(?:動詞|形容詞)/.test(partOfSpeech)) return MorphemeRole.predicate;
  if (partOfSpeech.startsWith('名詞,サ変接続')) return MorphemeRole.verbalNoun;
  if (/^名詞,(?:形容動詞|ナイ形容詞)語幹/.test(partOfSpeech)) return MorphemeRole.adjectivalNoun;
  if (partOfSpeech.startsWith('名詞,接尾,形容動詞語幹')) return MorphemeRole.adjectivalSuffix;
  return partOfSpeech.startsWith('名詞,数') ? MorphemeRole.numeral : MorphemeRole.other;
}

/** Keeps a word's cheapest entry for each context id, and its cheapest entry as a name. */
function removeRedundantEntries(entries: IpadicEntry[]): IpadicEntry[] {
  const entriesByKey = new Map<string, IpadicEntry>();
  for (const entry of entries) {
    const key = `${entry.surface} ${isName(entry) ? 'name' : entry.contextId}`;
    if (entry.cost < (entriesByKey.get(key)?.cost ?? Infinity)) entriesByKey.set(key, entry);
  }
  return [...entriesByKey.values()];
}

function encodeConnectionCost(cost: number): string {
  const code = ZERO_CONNECTION_CODE + Math.round(cost / COST_UNIT);
  return String.fromCharCode(Math.min(Math.max(code, MIN_CONNECTION_CODE), MAX_CONNECTION_CODE));
}

/** Returns the source of the lexicon module: a pruned IPADIC with its connection costs. */
export async function generateJapaneseLexicon(): Promise<string> {
  const ipadic = await readIpadic();
  // A class is a context id with a role. Class 0 and context id 0 are the edge of a sentence.
  const classes: { contextId: number; role: string }[] = [
    { contextId: 0, role: MorphemeRole.other },
  ];

  function registerClass(entry: IpadicEntry): number {
    const role = getRole(entry);
    const index = classes.findIndex(
      (other) => other.contextId === entry.contextId && other.role === role,
    );
    return index === -1 ? classes.push({ contextId: entry.contextId, role }) - 1 : index;
  }

  function registerClassOf(surface: string, partOfSpeech: string): number {
    const entry = ipadic.entries.find(
      (other) => other.surface === surface && other.partOfSpeech.startsWith(partOfSpeech),
    );
    if (!entry)
      throw new Error(`IPADIC has no entry "${surface}" with partOfSpeech ${partOfSpeech}`);
    return registerClass(entry);
  }

  const valuesByWord = new Map<string, number[]>();
  for (const entry of removeRedundantEntries(ipadic.entries.filter(isWorthKeeping))) {
    const cost = Math.round(entry.cost / COST_UNIT) + WORD_COST_BIAS;
    valuesByWord.set(entry.surface, [
      ...(valuesByWord.get(entry.surface) ?? []),
      registerClass(entry),
      cost,
    ]);
  }

  const adverbialNounClass = registerClassOf('今日', '名詞,副詞可能');
  for (const word of IRREGULAR_COUNTS)
    valuesByWord.set(word, [adverbialNounClass, WORD_COST_BIAS + IRREGULAR_COUNT_COST]);

  const model: JapaneseModel = {
    nounClass: registerClassOf('辞書', '名詞,一般'),
    numeralClass: registerClassOf('三', '名詞,数'),
    commaClass: registerClassOf('、', '記号,読点'),
    periodClass: registerClassOf('。', '記号,句点'),
    zeroConnectionCode: ZERO_CONNECTION_CODE,
    roles: classes.map(({ role }) => role).join(''),
    connectionCosts: classes
      .flatMap((left) =>
        classes.map((right) =>
          encodeConnectionCost(ipadic.connectionCosts.get(left.contextId, right.contextId)),
        ),
      )
      .join(''),
  };

  return [
    formatHeader(
      `A pruned copy of IPADIC, as shipped in kuromoji with this notice:\n\n${ipadic.notice}`,
    ),
    `export function getJapaneseModel() {\n  return ${JSON.stringify(model, null, 2)};\n}\n`,
    formatLexiconFunction('getJapaneseLexiconLines', valuesByWord),
  ].join('\n');
}
