import type { Language } from '@phrasefinch/contract/languages';

/** Model-written paragraphs by base language and sentence, for the sample story's key lines. */
export const SAMPLE_EXPLANATIONS: Partial<Record<Language, Map<string, string[]>>> = {
  'zh-Hant': new Map([
    [
      'The ferry was called off because of the storm.',
      [
        '**渡輪因為暴風雨而停航了。**',
        '**called off** 表示「取消」原本排定的事，這裡用被動語態。',
        '**because of** 後面接名詞；如果要接完整的句子，就用 because。',
      ],
    ],
    [
      'So I had to make do with a room above the bakery.',
      [
        '**所以我只好將就住在麵包店樓上的房間。**',
        '**make do with** 表示「沒有更好的選擇，只好將就使用」。後面接名詞。',
        '**had to** 說明這是情勢所迫，而不是自己的選擇。',
      ],
    ],
    [
      'It turned out to be the best week of my life.',
      [
        '**沒想到那竟成了我這輩子最棒的一週。**',
        '**turned out to be** 表示「結果是」，常帶有出乎意料的語氣。',
        '**of my life** 接在最高級之後，強調「一生當中」。',
      ],
    ],
  ]),
};
