import { createHint, createSection, type SoundTab } from '../soundMap';

/** The 44 phonemes of learners' dictionaries, each captioned with its key word. */
export function createEnglishTabs(): SoundTab[] {
  return [
    {
      id: 'vowels',
      note: 'englishAccent',
      sections: [
        createSection('simpleVowels', [
          ['iː', 'sea', ['closeFront', 'long'], 'sea', 'sea'],
          ['ɪ', 'fish', ['nearCloseFront'], 'fish', 'fish'],
          ['ʊ', 'book', ['nearCloseBack'], 'book', 'book'],
          ['uː', 'moon', ['closeBackRounded', 'long'], 'moon', 'moon'],
          ['e', 'bed', ['midFront', 'short'], 'bed', 'bed'],
          ['ə', 'sofa', ['schwa'], 'sofa', 'sofa'],
          ['ɜː', 'bird', ['midCentral', 'long'], 'bird', 'bird'],
          ['ɔː', 'ball', ['midBackRounded', 'long'], 'ball', 'ball'],
          ['æ', 'cat', ['nearOpenFront'], 'cat', 'cat'],
          ['ʌ', 'bus', ['openMidUnrounded', 'short'], 'bus', 'bus'],
          ['ɑː', 'father', ['openBack', 'long'], 'father', 'father'],
          ['ɒ', 'clock', ['openBackRounded', 'short'], 'clock', 'clock'],
        ]),
        createSection('diphthongs', [
          ['eɪ', 'rain', [createHint('glide', 'e', 'ɪ')], 'rain', 'rain'],
          ['aɪ', 'night', [createHint('glide', 'a', 'ɪ')], 'night', 'night'],
          ['ɔɪ', 'boy', [createHint('glide', 'ɔ', 'ɪ')], 'boy', 'boy'],
          ['əʊ', 'boat', [createHint('glide', 'ə', 'ʊ')], 'boat', 'boat'],
          ['aʊ', 'house', [createHint('glide', 'a', 'ʊ')], 'house', 'house'],
          ['ɪə', 'ear', [createHint('glide', 'ɪ', 'ə')], 'ear', 'ear'],
          ['eə', 'chair', [createHint('glide', 'e', 'ə')], 'chair', 'chair'],
          ['ʊə', 'tour', [createHint('glide', 'ʊ', 'ə')], 'tour', 'trip'],
        ]),
      ],
    },
    {
      id: 'consonants',
      sections: [
        createSection('stops', [
          ['p', 'pen', ['bilabialStop', 'withPuff'], 'pen', 'pen'],
          ['b', 'bread', [createHint('voiced', 'p')], 'bread', 'bread'],
          ['t', 'tea', ['alveolarStop', 'withPuff'], 'tea', 'tea'],
          ['d', 'door', [createHint('voiced', 't')], 'door', 'door'],
          ['k', 'key', ['velarStop', 'withPuff'], 'key', 'key'],
          ['ɡ', 'game', [createHint('voiced', 'k')], 'game', 'game'],
          ['tʃ', 'cheese', [createHint('affricate', 't', 'ʃ')], 'cheese', 'cheese'],
          ['dʒ', 'juice', [createHint('affricate', 'd', 'ʒ')], 'juice', 'juice'],
        ]),
        createSection('fricatives', [
          ['f', 'fire', ['labiodentalFricative'], 'fire', 'fire'],
          ['v', 'video', [createHint('voiced', 'f')], 'video', 'video'],
          ['θ', 'three', ['dentalFricative'], 'three', 3],
          ['ð', 'mother', [createHint('voiced', 'θ')], 'mother', 'mother'],
          ['s', 'salt', ['alveolarFricative'], 'salt', 'salt'],
          ['z', 'zone', [createHint('voiced', 's')], 'zone', 'zone'],
          ['ʃ', 'shoe', ['postalveolarFricative'], 'shoe', 'shoe'],
          ['ʒ', 'vision', [createHint('voiced', 'ʃ')], 'television', 'television'],
          ['h', 'hand', ['glottalFricative'], 'hand', 'hand'],
        ]),
        createSection('sonorants', [
          ['m', 'milk', ['bilabialNasal'], 'milk', 'milk'],
          ['n', 'north', ['alveolarNasal'], 'north', 'north'],
          ['ŋ', 'spring', ['velarNasal'], 'spring', 'spring'],
          ['l', 'leaf', ['lateral'], 'leaf', 'leaf'],
          ['r', 'room', ['alveolarApproximant'], 'room', 'room'],
          ['j', 'yes', [createHint('semivowel', 'iː')], 'yes', 'yes'],
          ['w', 'water', [createHint('semivowel', 'uː')], 'water', 'water'],
        ]),
      ],
    },
  ];
}
