import {
  DICTIONARY_SOURCES,
  type DictionarySource,
  dictionarySourceIdSchema,
} from '@phrasefinch/contract/dictionary';

import notices from './licenceNotices.json';

/** Attributions and notices are legal text, and stay in their original language. */
export interface Credit extends DictionarySource {
  /** The paragraphs of a notice that the licence requires every copy to carry. */
  notice?: string[];
}

const dictionaryCredits: Credit[] = dictionarySourceIdSchema.options
  // Only a development server has the demo dictionary, and its entries credit it themselves.
  .filter((sourceId) => sourceId !== 'demo')
  .map((sourceId) => ({
    ...DICTIONARY_SOURCES[sourceId],
    notice: sourceId === 'wordnet' ? notices.wordnet : undefined,
  }));

const wordSplittingCredits: Credit[] = [
  {
    ...DICTIONARY_SOURCES['cc-cedict'],
    attribution: 'The Chinese word list adapts the headwords of CC-CEDICT, published by MDBG.',
  },
  {
    name: 'jieba',
    url: 'https://github.com/fxsjy/jieba',
    licence: 'MIT',
    attribution: 'Chinese word frequencies by Sun Junyi, as shipped in @node-rs/jieba.',
    notice: notices.jieba,
  },
  {
    name: 'IPADIC',
    url: 'https://taku910.github.io/mecab/',
    licence: 'NAIST-2003',
    attribution:
      'The Japanese word list is a pruned copy of mecab-ipadic 2.7.0, by the Nara Institute of Science and Technology.',
    notice: notices.ipadic,
  },
];

const designCredits: Credit[] = [
  {
    name: 'Inter',
    url: 'https://rsms.me/inter/',
    licence: 'OFL 1.1',
    attribution: 'Typeface by the Inter Project Authors.',
    notice: [notices.interCopyright, ...notices.openFontLicence],
  },
  {
    name: 'Noto Sans JP, SC, TC',
    url: 'https://github.com/notofonts/noto-cjk',
    licence: 'OFL 1.1',
    attribution: 'Japanese and Chinese typefaces by Adobe and Google, in the Android app.',
    notice: [notices.notoSansCopyright, ...notices.openFontLicence],
  },
  {
    name: 'Ionicons',
    url: 'https://ionic.io/ionicons',
    licence: 'MIT',
    attribution: 'Icons by Ionic, as shipped in @expo/vector-icons.',
    notice: notices.icons,
  },
];

export const CREDIT_GROUPS = [
  { id: 'dictionaries', credits: dictionaryCredits },
  { id: 'wordSplitting', credits: wordSplittingCredits },
  { id: 'design', credits: designCredits },
] as const;
