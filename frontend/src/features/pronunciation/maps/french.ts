import { createHint, createSection, type SoundTab } from '../soundMap';

/** The phonemes of standard French, where /ɑ/ has merged with /a/, captioned with their spellings. */
export function createFrenchTabs(): SoundTab[] {
  return [
    {
      id: 'vowels',
      sections: [
        createSection('simpleVowels', [
          ['i', 'i, y', ['closeFront'], 'lit', 'bed'],
          ['y', 'u', [createHint('rounded', 'i')], 'lune', 'moon'],
          ['u', 'ou', ['closeBackRounded'], 'douze', 12],
          ['e', 'é, er', ['closeMidFront'], 'été', 'summer'],
          ['ø', 'eu', [createHint('rounded', 'e')], 'deux', 2],
          ['o', 'o, au', ['closeMidBackRounded'], 'eau', 'water'],
          ['ɛ', 'è, ai', ['openMidFront'], 'père', 'father'],
          ['œ', 'eu, œu', [createHint('rounded', 'ɛ')], 'fleur', 'flower'],
          ['ɔ', 'o', ['openMidBackRounded'], 'pomme', 'apple'],
          ['a', 'a, à', ['openCentral'], 'chat', 'cat'],
          ['ə', 'e', ['schwa'], 'cheval', 'horse'],
        ]),
        createSection('nasalVowels', [
          ['ɑ̃', 'an, en', [createHint('nasalized', 'a')], 'vent', 'wind'],
          ['ɛ̃', 'in, ain', [createHint('nasalized', 'ɛ')], 'pain', 'bread'],
          ['ɔ̃', 'on, om', [createHint('nasalized', 'o')], 'onze', 11],
          ['œ̃', 'un', [createHint('nasalized', 'œ')], 'un', 1],
        ]),
        createSection('semivowels', [
          ['j', 'i, ill', [createHint('semivowel', 'i')], 'chien', 'dog'],
          ['w', 'ou, oi', [createHint('semivowel', 'u')], 'oui', 'yes'],
          ['ɥ', 'ui', [createHint('semivowel', 'y')], 'nuit', 'night'],
        ]),
      ],
    },
    {
      id: 'consonants',
      sections: [
        createSection('stops', [
          ['p', 'p', ['bilabialStop', 'withoutPuff'], 'porte', 'door'],
          ['b', 'b', [createHint('voiced', 'p')], 'bateau', 'boat'],
          ['t', 't, th', ['dentalStop', 'withoutPuff'], 'thé', 'tea'],
          ['d', 'd', [createHint('voiced', 't')], 'dix', 10],
          ['k', 'c, qu', ['velarStop', 'withoutPuff'], 'café', 'coffee'],
          ['ɡ', 'g, gu', [createHint('voiced', 'k')], 'guitare', 'guitar'],
        ]),
        createSection('fricatives', [
          ['f', 'f, ph', ['labiodentalFricative'], 'feu', 'fire'],
          ['v', 'v', [createHint('voiced', 'f')], 'vin', 'wine'],
          ['s', 's, ç', ['alveolarFricative'], 'sel', 'salt'],
          ['z', 'z, -s-', [createHint('voiced', 's')], 'zéro', 0],
          ['ʃ', 'ch', ['postalveolarFricative'], 'chaise', 'chair'],
          ['ʒ', 'j, ge', [createHint('voiced', 'ʃ')], 'neige', 'snow'],
          ['ʁ', 'r', ['uvularFricative'], 'riz', 'rice'],
        ]),
        createSection('sonorants', [
          ['m', 'm', ['bilabialNasal'], 'main', 'hand'],
          ['n', 'n', ['alveolarNasal'], 'neuf', 9],
          ['ɲ', 'gn', ['palatalNasal'], 'montagne', 'mountain'],
          ['ŋ', 'ng', ['velarNasal'], 'camping', 'camping'],
          ['l', 'l', ['lateral'], 'livre', 'book'],
        ]),
      ],
    },
  ];
}
