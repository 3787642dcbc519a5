// The encoding that dev/lexicons writes and the Japanese tokenizer reads.

/** How a morpheme joins its neighbours into the word that a learner saves. */
export const MorphemeRole = {
  other: 'o',
  /** A verb or i-adjective, which takes endings. */
  predicate: 'p',
  /** する or できる, which make one verb with a verbal noun. */
  lightVerb: 'l',
  verbalNoun: 'v',
  /** A na-adjective, which takes the copula. */
  adjectivalNoun: 'a',
  /** 的, which turns the noun before it into a na-adjective. */
  adjectivalSuffix: 's',
  /** An auxiliary or a verb suffix: た, ます, ない, られる. */
  auxiliary: 'x',
  /** An ending only after a predicate, and a word of its own elsewhere: て, ば, そう. */
  ending: 'e',
  numeral: 'n',
} as const;

/** A connection cost is one printable ASCII character, which Hermes stores in one byte. */
export const MIN_CONNECTION_CODE = 0x23;
/** Each word cost has this added, to keep it positive. */
export const WORD_COST_BIAS = 40;

export interface JapaneseModel {
  /** The MorphemeRole of each morpheme class. Class 0 is the edge of a sentence. */
  roles: string;
  /** The cost of class B after class A, at index `A * roles.length + B`. */
  connectionCosts: string;
  /** The character code that stands for a connection cost of zero. */
  zeroConnectionCode: number;
  nounClass: number;
  numeralClass: number;
  commaClass: number;
  periodClass: number;
}
