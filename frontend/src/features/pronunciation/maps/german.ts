import { createHint, createSection, type SoundTab } from '../soundMap';

/** The sounds of standard German, captioned with their spellings. */
export function createGermanTabs(): SoundTab[] {
  return [
    {
      id: 'vowels',
      sections: [
        createSection('longVowels', [
          ['aː', 'a, ah', ['openCentral', 'long'], 'Vater', 'father'],
          ['eː', 'e, ee', ['closeMidFront', 'long'], 'Tee', 'tea'],
          ['iː', 'ie, ih', ['closeFront', 'long'], 'vier', 4],
          ['oː', 'o, oh', ['closeMidBackRounded', 'long'], 'Brot', 'bread'],
          ['uː', 'u, uh', ['closeBackRounded', 'long'], 'Buch', 'book'],
          ['ɛː', 'ä, äh', ['openMidFront', 'long'], 'Käse', 'cheese'],
          ['øː', 'ö, öh', [createHint('rounded', 'eː')], 'schön', 'beautiful'],
          ['yː', 'ü, üh', [createHint('rounded', 'iː')], 'Tür', 'door'],
        ]),
        createSection('shortVowels', [
          ['a', 'a', ['openCentral', 'short'], 'Katze', 'cat'],
          ['ɛ', 'e, ä', ['openMidFront', 'short'], 'Bett', 'bed'],
          ['ɪ', 'i', ['nearCloseFront'], 'Fisch', 'fish'],
          ['ɔ', 'o', ['openMidBackRounded', 'short'], 'Wolke', 'cloud'],
          ['ʊ', 'u', ['nearCloseBack'], 'Hund', 'dog'],
          ['œ', 'ö', [createHint('rounded', 'ɛ')], 'zwölf', 12],
          ['ʏ', 'ü', [createHint('rounded', 'ɪ')], 'fünf', 5],
          ['ə', '-e', ['schwa'], 'Blume', 'flower'],
          ['ɐ', '-er', ['nearOpenCentral'], 'Wasser', 'water'],
        ]),
        createSection('diphthongs', [
          ['aɪ', 'ei, ai', [createHint('glide', 'a', 'ɪ')], 'Ei', 'egg'],
          ['aʊ', 'au', [createHint('glide', 'a', 'ʊ')], 'Haus', 'house'],
          ['ɔʏ', 'eu, äu', [createHint('glide', 'ɔ', 'ʏ')], 'neun', 9],
        ]),
      ],
    },
    {
      id: 'consonants',
      sections: [
        createSection('stops', [
          ['p', 'p', ['bilabialStop', 'withPuff'], 'Pizza', 'pizza'],
          [
            'b',
            'b',
            [createHint('voiced', 'p'), createHint('finalDevoicing', 'p')],
            'Boot',
            'boat',
          ],
          ['t', 't', ['alveolarStop', 'withPuff'], 'Tisch', 'table'],
          ['d', 'd', [createHint('voiced', 't'), createHint('finalDevoicing', 't')], 'drei', 3],
          ['k', 'k, ck', ['velarStop', 'withPuff'], 'Kaffee', 'coffee'],
          [
            'ɡ',
            'g',
            [createHint('voiced', 'k'), createHint('finalDevoicing', 'k')],
            'Gast',
            'guest',
          ],
          ['pf', 'pf', [createHint('affricate', 'p', 'f')], 'Apfel', 'apple'],
          ['ts', 'z, tz', [createHint('affricate', 't', 's')], 'zehn', 10],
          ['tʃ', 'tsch', [createHint('affricate', 't', 'ʃ')], 'tschüss', 'goodbye'],
          ['ʔ', '–', ['glottalStop'], 'Ohr', 'ear'],
        ]),
        createSection('fricatives', [
          ['f', 'f, v', ['labiodentalFricative'], 'Feuer', 'fire'],
          ['v', 'w', [createHint('voiced', 'f')], 'Wind', 'wind'],
          ['s', 'ss, ß', ['alveolarFricative'], 'essen', 'eat'],
          ['z', 's', [createHint('voiced', 's')], 'Salz', 'salt'],
          ['ʃ', 'sch', ['postalveolarFricative'], 'Schnee', 'snow'],
          ['ʒ', 'g', [createHint('voiced', 'ʃ')], 'Garage', 'garage'],
          ['ç', '(i)ch', ['palatalFricative'], 'ich', 'me'],
          ['x', '(a)ch', ['velarFricative'], 'Nacht', 'night'],
          ['ʁ', 'r', ['uvularFricative'], 'Regen', 'rain'],
          ['h', 'h', ['glottalFricative'], 'Hand', 'hand'],
        ]),
        createSection('sonorants', [
          ['m', 'm', ['bilabialNasal'], 'Mond', 'moon'],
          ['n', 'n', ['alveolarNasal'], 'Norden', 'north'],
          ['ŋ', 'ng', ['velarNasal'], 'Frühling', 'spring'],
          ['l', 'l', ['lateral'], 'Leben', 'life'],
          ['j', 'j', [createHint('semivowel', 'iː')], 'ja', 'yes'],
        ]),
      ],
    },
  ];
}
