// Model-written. `[surface|meaning]` marks a saved item, and " = " starts a line's translation.
import type { LanguagePair } from '@phrasefinch/contract/languages';

import type { MaterialType } from '@/database/schema/materials';

export interface DemoMaterial {
  type: MaterialType;
  title: string;
  /** How many days ago the material was added and its items were saved. */
  ageDays: number;
  lines: string[];
}

export interface DemoDirection extends LanguagePair {
  materials: DemoMaterial[];
  exams?: { ageDays: number; mistakeCount: number }[];
}

const ENGLISH_MATERIALS: DemoMaterial[] = [
  {
    type: 'subtitle',
    title: 'Night Shift, episode 2',
    ageDays: 46,
    lines: [
      'We’ve [run out of|用完] coffee again. = 我們的咖啡又喝完了。',
      'I can’t [put up with|忍受] this machine any longer. = 我再也受不了這台機器了。',
      'Who is [on call|待命] tonight? = 今晚誰待命？',
      'Nobody. The ward is [understaffed|人手不足的]. = 沒有人。病房人手不足。',
      'Then I’ll [take over|接手] until six. = 那我接手到六點。',
      'You look [exhausted|筋疲力盡的]. = 你看起來累壞了。',
      'I’ll [catch up on|補（眠、進度）] sleep tomorrow. = 我明天再補眠。',
      'Don’t [give up|放棄] on him yet. = 先別放棄他。',
    ],
  },
  {
    type: 'text',
    title: 'Why we sleep badly',
    ageDays: 24,
    lines: [
      'Most of us [look forward to|期待] a good night’s sleep, and few of us get one.',
      'The [culprit|罪魁禍首] is often the phone beside the bed.',
      'Its light tells the brain that the day is [far from over|遠未結束].',
      'Coffee [plays a part|起作用] too, because it stays in the body for hours.',
      'A cup at four o’clock can still [keep you up|讓你睡不著] at midnight.',
      'People who [cut down on|減少] it usually notice a change within a week.',
      'A regular [routine|作息；慣例] matters more than a perfect mattress.',
      'Get up at the same time every day, even at the weekend.',
      'If you feel [restless|焦躁不安的], leave the bed and read somewhere quiet.',
      'Sooner or later you will feel [drowsy|昏昏欲睡的] again.',
      'Nobody has to put up with bad nights for ever.',
    ],
  },
  {
    type: 'image',
    title: 'Textbook, unit 4',
    ageDays: 9,
    lines: [
      'Unit 4 · At the market',
      'These peaches are [ripe|熟透的], but a bit [pricey|有點貴的].',
      'Could you knock a pound off?',
      'The [stall|攤位] is about to [sell out|賣完].',
    ],
  },
  {
    type: 'audio',
    title: 'Small talk at work',
    ageDays: 4,
    lines: [
      'Morning! How was your weekend?',
      'Not bad. We [set off|出發] early and went hiking.',
      'Did the weather [hold up|（天氣）保持晴朗]?',
      'Mostly. How is your new [commute|通勤]?',
      'I am slowly [getting used to|逐漸習慣] it.',
      'Do you want to [grab lunch|簡單吃個午餐] later?',
      'I would love to, but I have a [deadline|截止期限].',
      'No problem. Another time, then.',
    ],
  },
  {
    type: 'video',
    title: 'The Island Bakery',
    ageDays: 1,
    lines: [
      'I never meant to stay this long.',
      'The ferry was [called off|取消] because of the storm.',
      'So I had to [make do with|將就使用] a room above the bakery.',
      'It [turned out|結果是；原來是] to be the best week of my life.',
      'Every morning smelled of warm bread.',
      'Nobody there was [in a hurry|匆忙地].',
      'One day I [came across|偶然發現] an old recipe book.',
      'The baker showed me how to [knead|揉（麵團）].',
      'By noon we had run out of [flour|麵粉].',
      'When the ferry came back, I let it go.',
      'I had decided to stay [for good|永遠地].',
    ],
  },
];

/** The last direction is the active one. */
export const DEMO_DIRECTIONS: DemoDirection[] = [
  {
    baseLang: 'en',
    targetLang: 'es',
    materials: [
      {
        type: 'text',
        title: 'Una mañana en el mercado',
        ageDays: 3,
        lines: [
          'Cada mañana voy al [mercado|market] de la ciudad.',
          'La fruta es [fresca|fresh] y el pan no es [caro|expensive].',
          '[De vez en cuando|from time to time] tomo un café con un amigo.',
          'Ayer hablamos de viajar en tren a la playa.',
          '[Tengo ganas de|I feel like] ver el mar.',
          'Sé que voy a [echar de menos|to miss] mi casa.',
        ],
      },
    ],
  },
  {
    baseLang: 'en',
    targetLang: 'ja',
    materials: [
      {
        type: 'text',
        title: '海までの旅',
        ageDays: 3,
        lines: [
          '今朝、駅で[切符|ticket]を買いました。',
          '友達と[電車|train]に乗って、海へ行きました。',
          '天気がよかったので、[ゆっくり|slowly]歩きました。',
          '[お腹が空いた|got hungry]ので、近くの店で魚を食べました。',
          '夜は[予約|reservation]した部屋に[泊まりました|stayed overnight]。',
          'とても楽しい旅行でした。',
        ],
      },
    ],
  },
  {
    baseLang: 'zh-Hant',
    targetLang: 'en',
    materials: ENGLISH_MATERIALS,
    exams: [
      { ageDays: 22, mistakeCount: 4 },
      { ageDays: 15, mistakeCount: 3 },
      { ageDays: 8, mistakeCount: 1 },
      { ageDays: 1, mistakeCount: 2 },
    ],
  },
];
