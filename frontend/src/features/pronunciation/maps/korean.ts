import { createHint, createSection, type SoundTab } from '../soundMap';

/** A consonant is spoken with ㅏ, and a vowel after the silent ㅇ. */
export function createKoreanTabs(): SoundTab[] {
  return [
    {
      id: 'initials',
      sections: [
        createSection('plainConsonants', [
          ['ㄱ', 'g, k', ['velarStop', 'lax'], '개', 'dog', '가'],
          ['ㄴ', 'n', ['alveolarNasal'], '나무', 'tree', '나'],
          ['ㄷ', 'd, t', ['dentalStop', 'lax'], '달', 'moon', '다'],
          ['ㄹ', 'r, l', ['tap'], '라디오', 'radio', '라'],
          ['ㅁ', 'm', ['bilabialNasal'], '물', 'water', '마'],
          ['ㅂ', 'b, p', ['bilabialStop', 'lax'], '바다', 'sea', '바'],
          ['ㅅ', 's', ['alveolarFricative'], '산', 'mountain', '사'],
          ['ㅇ', '–', ['silentInitial'], '우유', 'milk', '아'],
          ['ㅈ', 'j', ['palatalAffricate', 'lax'], '집', 'house', '자'],
          ['ㅎ', 'h', ['glottalFricative'], '하늘', 'sky', '하'],
        ]),
        createSection('aspiratedConsonants', [
          ['ㅋ', 'k', [createHint('aspirated', 'ㄱ')], '커피', 'coffee', '카'],
          ['ㅌ', 't', [createHint('aspirated', 'ㄷ')], '토마토', 'tomato', '타'],
          ['ㅍ', 'p', [createHint('aspirated', 'ㅂ')], '피아노', 'piano', '파'],
          ['ㅊ', 'ch', [createHint('aspirated', 'ㅈ')], '차', 'tea', '차'],
        ]),
        createSection('tenseConsonants', [
          ['ㄲ', 'kk', [createHint('tense', 'ㄱ')], '꽃', 'flower', '까'],
          ['ㄸ', 'tt', [createHint('tense', 'ㄷ')], '딸', 'daughter', '따'],
          ['ㅃ', 'pp', [createHint('tense', 'ㅂ')], '빵', 'bread', '빠'],
          ['ㅆ', 'ss', [createHint('tense', 'ㅅ')], '쌀', 'rice', '싸'],
          ['ㅉ', 'jj', [createHint('tense', 'ㅈ')], '북쪽', 'north', '짜'],
        ]),
      ],
    },
    {
      id: 'vowels',
      sections: [
        createSection('simpleVowels', [
          ['ㅏ', 'a', ['openCentral'], '바다', 'sea', '아'],
          ['ㅓ', 'eo', ['openMidUnrounded'], '어머니', 'mother', '어'],
          ['ㅗ', 'o', ['closeMidBackRounded'], '소금', 'salt', '오'],
          ['ㅜ', 'u', ['closeBackRounded'], '물', 'water', '우'],
          ['ㅡ', 'eu', ['closeBackUnrounded'], '하늘', 'sky', '으'],
          ['ㅣ', 'i', ['closeFront'], '비', 'rain', '이'],
          ['ㅐ', 'ae', ['openMidFront', createHint('sameAs', 'ㅔ')], '책', 'book', '애'],
          ['ㅔ', 'e', ['midFront'], '세계', 'world', '에'],
        ]),
        createSection('diphthongs', [
          ['ㅑ', 'ya', [createHint('glide', 'ㅣ', 'ㅏ')], '고양이', 'cat', '야'],
          ['ㅕ', 'yeo', [createHint('glide', 'ㅣ', 'ㅓ')], '여름', 'summer', '여'],
          ['ㅛ', 'yo', [createHint('glide', 'ㅣ', 'ㅗ')], '표', 'ticket', '요'],
          ['ㅠ', 'yu', [createHint('glide', 'ㅣ', 'ㅜ')], '우유', 'milk', '유'],
          ['ㅒ', 'yae', [createHint('glide', 'ㅣ', 'ㅐ')], '얘기', 'story', '얘'],
          ['ㅖ', 'ye', [createHint('glide', 'ㅣ', 'ㅔ')], '예', 'yes', '예'],
          ['ㅘ', 'wa', [createHint('glide', 'ㅗ', 'ㅏ')], '사과', 'apple', '와'],
          ['ㅙ', 'wae', [createHint('glide', 'ㅗ', 'ㅐ')], '돼지', 'pig', '왜'],
          ['ㅚ', 'oe', [createHint('sameAs', 'ㅞ')], '왼쪽', 'left', '외'],
          ['ㅝ', 'wo', [createHint('glide', 'ㅜ', 'ㅓ')], '병원', 'hospital', '워'],
          ['ㅞ', 'we', [createHint('glide', 'ㅜ', 'ㅔ')], '스웨터', 'sweater', '웨'],
          ['ㅟ', 'wi', [createHint('glide', 'ㅜ', 'ㅣ')], '귀', 'ear', '위'],
          ['ㅢ', 'ui', [createHint('glide', 'ㅡ', 'ㅣ')], '의자', 'chair', '의'],
        ]),
      ],
    },
    {
      id: 'finals',
      note: 'finalLinking',
      sections: [
        createSection('finalSounds', [
          [
            'ㄱ',
            'k',
            [createHint('unreleased', 'ㄱ'), createHint('sharedFinal', 'ㄲ ㅋ')],
            '책',
            'book',
          ],
          ['ㄴ', 'n', ['alveolarNasal'], '산', 'mountain'],
          [
            'ㄷ',
            't',
            [createHint('unreleased', 'ㄷ'), createHint('sharedFinal', 'ㅅ ㅆ ㅈ ㅊ ㅌ ㅎ')],
            '꽃',
            'flower',
          ],
          ['ㄹ', 'l', ['lateral'], '달', 'moon'],
          ['ㅁ', 'm', ['bilabialNasal'], '밤', 'night'],
          [
            'ㅂ',
            'p',
            [createHint('unreleased', 'ㅂ'), createHint('sharedFinal', 'ㅍ')],
            '집',
            'house',
          ],
          ['ㅇ', 'ng', ['velarNasal'], '방', 'room'],
        ]),
        createSection('finalClusters', [
          ['ㄳ', 'k', [createHint('finalCluster', 'ㄱ')], '몫', 'share'],
          ['ㄵ', 'n', [createHint('finalCluster', 'ㄴ')], '앉다', 'sit'],
          ['ㄶ', 'n', [createHint('finalCluster', 'ㄴ')], '많다', 'many'],
          ['ㄺ', 'k', [createHint('finalCluster', 'ㄱ')], '닭', 'chicken'],
          ['ㄻ', 'm', [createHint('finalCluster', 'ㅁ')], '삶', 'life'],
          ['ㄼ', 'l', [createHint('finalCluster', 'ㄹ')], '여덟', 8],
          ['ㄽ', 'l', [createHint('finalCluster', 'ㄹ')], '외곬', 'singlePath'],
          ['ㄾ', 'l', [createHint('finalCluster', 'ㄹ')], '핥다', 'lick'],
          ['ㄿ', 'p', [createHint('finalCluster', 'ㅂ')], '읊다', 'recite'],
          ['ㅀ', 'l', [createHint('finalCluster', 'ㄹ')], '잃다', 'lose'],
          ['ㅄ', 'p', [createHint('finalCluster', 'ㅂ')], '값', 'price'],
        ]),
      ],
    },
  ];
}
