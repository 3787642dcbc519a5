import { createHint, createSection, type SoundTab } from '../soundMap';

const VOWEL_COUNT = 5;

/** Spelling is regular, so the symbol is the spelling and the caption its IPA. */
export function createSpanishTabs(): SoundTab[] {
  return [
    {
      id: 'vowels',
      sections: [
        createSection(
          'simpleVowels',
          [
            ['a', 'a', ['openCentral'], 'casa', 'house'],
            ['e', 'e', ['midFront'], 'leche', 'milk'],
            ['i', 'i', ['closeFront'], 'libro', 'book'],
            ['o', 'o', ['midBackRounded'], 'ojo', 'eye'],
            ['u', 'u', ['closeBackRounded'], 'luna', 'moon'],
          ],
          VOWEL_COUNT,
        ),
        createSection('diphthongs', [
          ['ai, ay', 'ai', [createHint('glide', 'a', 'i')], 'aire', 'air'],
          ['ei, ey', 'ei', [createHint('glide', 'e', 'i')], 'seis', 6],
          ['oi, oy', 'oi', [createHint('glide', 'o', 'i')], 'hoy', 'today'],
          ['au', 'au', [createHint('glide', 'a', 'u')], 'autobús', 'bus'],
          ['eu', 'eu', [createHint('glide', 'e', 'u')], 'euro', 'euro'],
          ['ia', 'ja', [createHint('glide', 'i', 'a')], 'piano', 'piano'],
          ['ie', 'je', [createHint('glide', 'i', 'e')], 'siete', 7],
          ['io', 'jo', [createHint('glide', 'i', 'o')], 'radio', 'radio'],
          ['iu', 'ju', [createHint('glide', 'i', 'u')], 'ciudad', 'city'],
          ['ua', 'wa', [createHint('glide', 'u', 'a')], 'cuatro', 4],
          ['ue', 'we', [createHint('glide', 'u', 'e')], 'nueve', 9],
          ['ui, uy', 'wi', [createHint('glide', 'u', 'i')], 'ruido', 'noise'],
          ['uo', 'wo', [createHint('glide', 'u', 'o')], 'cuota', 'share'],
        ]),
      ],
    },
    {
      id: 'consonants',
      note: 'spanishAccent',
      sections: [
        createSection('stops', [
          ['p', 'p', ['bilabialStop', 'withoutPuff'], 'pan', 'bread'],
          ['b, v', 'b', [createHint('voiced', 'p')], 'barco', 'boat'],
          ['t', 't', ['dentalStop', 'withoutPuff'], 'té', 'tea'],
          ['d', 'd', [createHint('voiced', 't')], 'dos', 2],
          ['c, qu', 'k', ['velarStop', 'withoutPuff'], 'queso', 'cheese'],
          ['g, gu', 'ɡ', [createHint('voiced', 'k')], 'gato', 'cat'],
          ['ch', 'tʃ', [createHint('affricate', 't', 'ʃ')], 'noche', 'night'],
          ['x', 'ks', [createHint('affricate', 'k', 's')], 'taxi', 'taxi'],
        ]),
        createSection('fricatives', [
          ['f', 'f', ['labiodentalFricative'], 'flor', 'flower'],
          ['z, ce', 'θ', ['dentalFricative'], 'cero', 0],
          ['s', 's', ['alveolarFricative'], 'sal', 'salt'],
          ['j, ge', 'x', ['velarFricative'], 'hoja', 'leaf'],
          ['y, ll', 'ʝ', ['voicedPalatalFricative'], 'lluvia', 'rain'],
          ['-b-', 'β', [createHint('softened', 'b')], 'nube', 'cloud'],
          ['-d-', 'ð', [createHint('softened', 'd')], 'ensalada', 'salad'],
          ['-g-', 'ɣ', [createHint('softened', 'g')], 'amigo', 'friend'],
          ['h', '–', ['silent'], 'hotel', 'hotel'],
        ]),
        createSection('sonorants', [
          ['m', 'm', ['bilabialNasal'], 'mar', 'sea'],
          ['n', 'n', ['alveolarNasal'], 'nieve', 'snow'],
          ['ñ', 'ɲ', ['palatalNasal'], 'montaña', 'mountain'],
          ['l', 'l', ['lateral'], 'luna', 'moon'],
          ['-r-', 'ɾ', ['tap'], 'pájaro', 'bird'],
          ['rr, r-', 'r', ['trill'], 'perro', 'dog'],
        ]),
      ],
    },
  ];
}
