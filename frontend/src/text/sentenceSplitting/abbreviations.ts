import type { Language } from '@phrasefinch/contract/languages';

/** Words are listed without their final period, and in lowercase unless only the capital counts. */
export interface AbbreviationRules {
  /** Abbreviations that lead into the next word, and so never end a sentence: "Dr. Lee". */
  leading: Set<string>;
  /** Abbreviations that end a sentence only before one of `sentenceOpeners`: "the U.S. Army". */
  ambiguous: Set<string>;
  /** Words that are abbreviations only before a number: "No. 5". */
  beforeNumber: Set<string>;
  /** Function words that are capitalized only at the start of a sentence. */
  sentenceOpeners: Set<string>;
}

function createWordSet(words: string): Set<string> {
  return new Set(words.split(/\s+/));
}

function createRules(words: Record<keyof AbbreviationRules, string>): AbbreviationRules {
  return {
    leading: createWordSet(`dr prof mr mrs Ms vs cf e.g i.e p.s ${words.leading}`),
    ambiguous: createWordSet(`inc ltd co corp jr st ph.d ${words.ambiguous}`),
    beforeNumber: createWordSet(`no nr pp vol fig art tel op ca ${words.beforeNumber}`),
    sentenceOpeners: createWordSet(words.sentenceOpeners),
  };
}

const ENGLISH_RULES = createRules({
  leading:
    'messrs drs mx Rev Gen Sen Rep Gov Pres Hon Capt Col Lt Sgt Maj Adm Cmdr Fr Mt viz approx',
  ambiguous: `sr bros dept univ assn ave blvd rd ft lb lbs oz al esp incl govt Jan Feb Aug Sep Sept Oct
    Nov Dec Mon Tue Tues Wed Thu Thurs Fri Calif Fla Mass`,
  beforeNumber: 'nos ch chap sec ext est ed eq ref apt pg max min Mar Apr Jun Jul Sat Sun',
  sentenceOpeners: `A After All Also Although An And Are As At Because Before But By Can Did Do Does For
    From He Her Here His How However I If In Is It Its Let Many Most My No Not Now On Once Our
    Please She Since So Some Still That The Their Then There These They This Those To Today We
    What When Where While Who Why With Yes Yet You Your`,
});

const RULES_BY_LANGUAGE: Partial<Record<Language, AbbreviationRules>> = {
  es: createRules({
    leading: 'sr sra srta sres sras dra dña lic ing arq profa gral sto sta avda av ej p.ej aprox',
    ambiguous: 'ud uds vd vds ee uu ee.uu cía dpto depto admón hnos dcha izq',
    beforeNumber: 'pág págs núm cap apdo tfno ene feb abr ago sept oct nov dic',
    sentenceOpeners: `A Además Ahora Al Allí Aunque Como Con Cuando Desde Después El Ella Ellos En Entonces
      Es Esa Ese Eso Esta Este Esto Hay Hoy La Las Lo Los Luego Me Mi No Para Pero Por Se Si Sin Su
      Sus También Tras Un Una Y Yo Él`,
  }),
  fr: createRules({
    leading: 'M MM mme mmes mlle mlles mgr Pr ste av apr bd ex p.ex env c.-à-d',
    ambiguous: 'j.-c cie éd coll boul hab',
    beforeNumber: 'chap tél réf janv févr avr juil oct nov déc',
    sentenceOpeners: `Alors Après Au Avec C Ce Cela Ces Cet Cette Dans Depuis Elle Elles En Et Il Ils J Je L
      La Le Les Mais Nous On Par Pour Puis Quand Sa Ses Si Son Tu Un Une Vous À`,
  }),
  de: createRules({
    leading: `hr hrn Fr frl dipl ing dipl.-ing med bzw ca vgl ggf evtl inkl exkl zzgl bspw sog bzgl gem
      geb gest hl ehem engl franz frz lat griech ital dt kath ev z.b d.h z.t v.a u.u i.d.r`,
    ambiguous: 'usw etc usf str chr jh jhd mio mrd tsd std hrsg aufl abt allg bes eigtl urspr mind',
    beforeNumber: 'abs abb bd kap tab max min rd jan feb aug sept okt nov dez mo di mi do sa',
    sentenceOpeners: `Aber Als Am An Auch Auf Aus Bei Da Dabei Danach Dann Das Dem Den Der Deshalb Die Dies
      Diese Dieser Dieses Doch Dort Du Ein Eine Er Es Für Heute Hier Ich Ihr Im In Jetzt Man Mein
      Meine Mit Nach Nun Sein Seine Seit Sie So Um Und Von Vor Was Wenn Wer Wie Wir Zu Zum`,
  }),
};

/** Chinese, Japanese and Korean get the English rules, for the Latin words that they quote. */
export function getAbbreviationRules(language: Language): AbbreviationRules {
  return RULES_BY_LANGUAGE[language] ?? ENGLISH_RULES;
}
