import {
  createHint,
  DEFAULT_COLUMN_COUNT,
  type Gloss,
  type Hint,
  type SoundSection,
  type SoundTab,
} from '../soundMap';

type ChineseLanguage = 'zh-Hant' | 'zh-Hans';

/** The examples have one common reading each, so that a speech engine cannot pick another. */
type MandarinRow = [
  pinyin: string,
  zhuyin: string,
  hints: Hint[],
  examplePinyin: string,
  gloss: Gloss,
  traditional: string,
  simplified?: string,
];

function createMandarinSection(
  language: ChineseLanguage,
  id: SoundSection['id'],
  rows: MandarinRow[],
): SoundSection {
  const isTraditional = language === 'zh-Hant';
  const cells = rows.map(([symbol, zhuyin, hints, reading, gloss, traditional, simplified]) => {
    const text = isTraditional ? traditional : (simplified ?? traditional);
    const caption = isTraditional ? zhuyin : text;
    return { symbol, caption, hints, example: { text, reading, gloss }, spokenText: text };
  });
  return { id, columnCount: DEFAULT_COLUMN_COUNT, cells };
}

/** Pinyin, captioned with zhuyin for Traditional Chinese and with the example for Simplified. */
export function createMandarinTabs(language: ChineseLanguage): SoundTab[] {
  return [
    {
      id: 'initials',
      sections: [
        createMandarinSection(language, 'lipsAndTip', [
          ['b', 'ㄅ', ['bilabialStop', 'withoutPuff'], 'bā', 8, '八'],
          ['p', 'ㄆ', [createHint('aspirated', 'b')], 'péngyou', 'friend', '朋友'],
          ['m', 'ㄇ', ['bilabialNasal'], 'māo', 'cat', '貓', '猫'],
          ['f', 'ㄈ', ['labiodentalFricative'], 'fēng', 'wind', '風', '风'],
          ['d', 'ㄉ', ['alveolarStop', 'withoutPuff'], 'dàn', 'egg', '蛋'],
          ['t', 'ㄊ', [createHint('aspirated', 'd')], 'tiān', 'sky', '天'],
          ['n', 'ㄋ', ['alveolarNasal'], 'niúnǎi', 'milk', '牛奶'],
          ['l', 'ㄌ', ['lateral'], 'liù', 6, '六'],
        ]),
        createMandarinSection(language, 'backOfTongue', [
          ['g', 'ㄍ', ['velarStop', 'withoutPuff'], 'gǒu', 'dog', '狗'],
          ['k', 'ㄎ', [createHint('aspirated', 'g')], 'kǒu', 'mouth', '口'],
          ['h', 'ㄏ', ['velarFricative'], 'huā', 'flower', '花'],
        ]),
        createMandarinSection(language, 'sibilants', [
          ['zh', 'ㄓ', ['retroflexAffricate', 'withoutPuff'], 'zhū', 'pig', '豬', '猪'],
          ['ch', 'ㄔ', [createHint('aspirated', 'zh')], 'chá', 'tea', '茶'],
          ['sh', 'ㄕ', ['retroflexFricative'], 'shū', 'book', '書', '书'],
          ['r', 'ㄖ', [createHint('voiced', 'sh')], 'ròu', 'meat', '肉'],
          ['j', 'ㄐ', ['palatalAffricate', 'withoutPuff'], 'jiǔ', 9, '九'],
          ['q', 'ㄑ', [createHint('aspirated', 'j')], 'qī', 7, '七'],
          ['x', 'ㄒ', ['alveolopalatalFricative'], 'xuě', 'snow', '雪'],
          ['z', 'ㄗ', ['alveolarAffricate', 'withoutPuff'], 'zuǐ', 'mouth', '嘴'],
          ['c', 'ㄘ', [createHint('aspirated', 'z')], 'cí', 'word', '詞', '词'],
          ['s', 'ㄙ', ['alveolarFricative'], 'sān', 3, '三'],
        ]),
      ],
    },
    {
      id: 'finals',
      sections: [
        createMandarinSection(language, 'plainFinals', [
          ['a', 'ㄚ', ['openCentral'], 'bā', 8, '八'],
          ['o', 'ㄛ', ['midBackRounded'], 'bō', 'wave', '波'],
          ['e', 'ㄜ', ['closeMidBackUnrounded'], 'shé', 'snake', '蛇'],
          ['ê', 'ㄝ', ['openMidFront'], 'xié', 'shoe', '鞋'],
          ['ai', 'ㄞ', [createHint('glide', 'a', 'i')], 'hǎi', 'sea', '海'],
          ['ei', 'ㄟ', [createHint('glide', 'ê', 'i')], 'běi', 'north', '北'],
          ['ao', 'ㄠ', [createHint('glide', 'a', 'u')], 'māo', 'cat', '貓', '猫'],
          ['ou', 'ㄡ', [createHint('glide', 'o', 'u')], 'gǒu', 'dog', '狗'],
          ['an', 'ㄢ', [createHint('endsInN', 'a')], 'shān', 'mountain', '山'],
          ['en', 'ㄣ', [createHint('endsInN', 'e')], 'mén', 'door', '門', '门'],
          ['ang', 'ㄤ', [createHint('endsInNg', 'a')], 'fángjiān', 'room', '房間', '房间'],
          ['eng', 'ㄥ', [createHint('endsInNg', 'e')], 'fēng', 'wind', '風', '风'],
          ['ong', 'ㄨㄥ', [createHint('endsInNg', 'u')], 'lóng', 'dragon', '龍', '龙'],
          ['er', 'ㄦ', ['rhoticVowel'], 'èr', 2, '二'],
          ['(sh)i', 'ㄕ', [createHint('heldInitial', 'zh, ch, sh, r')], 'shí', 10, '十'],
          ['(s)i', 'ㄙ', [createHint('heldInitial', 'z, c, s')], 'sì', 4, '四'],
        ]),
        createMandarinSection(language, 'iFinals', [
          ['i', 'ㄧ', ['closeFront'], 'qī', 7, '七'],
          ['ia', 'ㄧㄚ', [createHint('glide', 'i', 'a')], 'jiā', 'family', '家'],
          ['ie', 'ㄧㄝ', [createHint('glide', 'i', 'ê')], 'xié', 'shoe', '鞋'],
          ['iao', 'ㄧㄠ', [createHint('glide', 'i', 'ao')], 'niǎo', 'bird', '鳥', '鸟'],
          ['iu', 'ㄧㄡ', [createHint('glide', 'i', 'ou')], 'liù', 6, '六'],
          ['ian', 'ㄧㄢ', [createHint('endsInN', 'ie')], 'tiān', 'sky', '天'],
          ['in', 'ㄧㄣ', [createHint('endsInN', 'i')], 'lín', 'forest', '林'],
          ['iang', 'ㄧㄤ', [createHint('glide', 'i', 'ang')], 'liǎng', 2, '兩', '两'],
          ['ing', 'ㄧㄥ', [createHint('endsInNg', 'i')], 'xīng', 'star', '星'],
          ['iong', 'ㄩㄥ', [createHint('glide', 'i', 'ong')], 'xióng', 'bear', '熊'],
        ]),
        createMandarinSection(language, 'uFinals', [
          ['u', 'ㄨ', ['closeBackRounded'], 'shū', 'book', '書', '书'],
          ['ua', 'ㄨㄚ', [createHint('glide', 'u', 'a')], 'huā', 'flower', '花'],
          ['uo', 'ㄨㄛ', [createHint('glide', 'u', 'o')], 'huǒ', 'fire', '火'],
          ['uai', 'ㄨㄞ', [createHint('glide', 'u', 'ai')], 'kuài', 'fast', '快'],
          ['ui', 'ㄨㄟ', [createHint('glide', 'u', 'ei')], 'shuǐ', 'water', '水'],
          ['uan', 'ㄨㄢ', [createHint('glide', 'u', 'an')], 'chuán', 'boat', '船'],
          ['un', 'ㄨㄣ', [createHint('glide', 'u', 'en')], 'chūn', 'spring', '春'],
          ['uang', 'ㄨㄤ', [createHint('glide', 'u', 'ang')], 'chuáng', 'bed', '床'],
          ['ueng', 'ㄨㄥ', [createHint('glide', 'u', 'eng')], 'wēng', 'oldMan', '翁'],
        ]),
        createMandarinSection(language, 'umlautFinals', [
          ['ü', 'ㄩ', [createHint('rounded', 'i')], 'nǚ', 'woman', '女'],
          ['üe', 'ㄩㄝ', [createHint('glide', 'ü', 'ê')], 'xuě', 'snow', '雪'],
          ['üan', 'ㄩㄢ', [createHint('endsInN', 'üe')], 'yuǎn', 'far', '遠', '远'],
          ['ün', 'ㄩㄣ', [createHint('endsInN', 'ü')], 'yún', 'cloud', '雲', '云'],
        ]),
      ],
    },
    {
      id: 'tones',
      note: 'thirdToneChange',
      sections: [
        createMandarinSection(language, 'tones', [
          ['mā', 'ㄇㄚ', ['levelTone'], 'mā', 'mother', '媽', '妈'],
          ['má', 'ㄇㄚˊ', ['risingTone'], 'má', 'hemp', '麻'],
          ['mǎ', 'ㄇㄚˇ', ['dippingTone'], 'mǎ', 'horse', '馬', '马'],
          ['mà', 'ㄇㄚˋ', ['fallingTone'], 'mà', 'scold', '罵', '骂'],
          ['ma', '˙ㄇㄚ', ['neutralTone'], 'māma', 'mother', '媽媽', '妈妈'],
        ]),
      ],
    },
  ];
}
