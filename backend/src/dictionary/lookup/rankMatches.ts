import type { DictionaryEntry, PartOfSpeech, Sense } from '@phrasefinch/contract/dictionary';
import { isSpacedLanguage, type Language } from '@phrasefinch/contract/languages';

import type { Candidate } from './analysis';
import { convertScript, getOtherScript, isChinese } from '../chineseScripts';
import type { Match } from '../repository';
import { INFLECTION_PENALTY, MISMATCH_PENALTY, RARE_WORD_SCORE, SPELLING_PENALTY } from '../scores';

/** Below this, a match is shown only when there is no better one. */
const MIN_ALTERNATIVE_SCORE = RARE_WORD_SCORE - INFLECTION_PENALTY;

interface RankingContext {
  lang: Language;
  baseLang: Language;
  headword: string;
}

interface ScoredMatch {
  match: Match;
  score: number;
  partOfSpeech: PartOfSpeech | undefined;
}

/** Lists the gloss languages that serve a learner, best first. */
export function listGlossLanguages(baseLang: Language): Language[] {
  return isChinese(baseLang) ? [baseLang, getOtherScript(baseLang), 'en'] : [baseLang, 'en'];
}

function isCapitalized(text: string): boolean {
  return /^\P{L}*\p{Lu}/u.test(text);
}

/** A capital can be due to the start of a sentence, but a name or a German noun never lacks one. */
function calculateCasePenalty(tappedText: string, headword: string): number {
  if (tappedText === headword) return 0;
  const isAcronym = /\p{Lu}{2}/u.test(headword);
  if (isAcronym && tappedText !== tappedText.toUpperCase()) return MISMATCH_PENALTY;
  if (!isAcronym && /^\p{Lu}{2,3}$/u.test(tappedText)) return MISMATCH_PENALTY;
  // The word after a French elision has its own case: "l'État".
  const word = tappedText.replace(/^\p{L}{1,2}['’](?=\p{L}{3})/u, '');
  if (isCapitalized(word) === isCapitalized(headword)) return 0;
  return isCapitalized(word) ? SPELLING_PENALTY : MISMATCH_PENALTY;
}

/** The analyzer guesses the reading of a word that stands alone, but is sure of a suffix's. */
function calculateReadingPenalty(match: Match, candidate?: Candidate): number {
  if (!candidate?.reading || candidate.reading === match.reading) return 0;
  return candidate.partOfSpeech === 'affix' ? MISMATCH_PENALTY : INFLECTION_PENALTY;
}

function scoreMatch(match: Match, tappedText: string, candidate?: Candidate): ScoredMatch {
  const partOfSpeech = match.formPartOfSpeech ?? candidate?.partOfSpeech;
  // JMdict files many suffixes under nouns.
  const hasOtherPartOfSpeech =
    partOfSpeech &&
    partOfSpeech !== 'affix' &&
    match.senses.every((sense) => sense.partOfSpeech && sense.partOfSpeech !== partOfSpeech);
  const penalty =
    match.formPenalty +
    (candidate?.penalty ?? 0) +
    (hasOtherPartOfSpeech ? MISMATCH_PENALTY : 0) +
    calculateReadingPenalty(match, candidate) +
    calculateCasePenalty(tappedText, match.headword);
  return { match, score: match.score - penalty, partOfSpeech };
}

/** On a tie the shorter headword wins: "make do with" before "make do with something". */
function compareMatches(first: ScoredMatch, second: ScoredMatch): number {
  return second.score - first.score || first.match.headword.length - second.match.headword.length;
}

/** Of two words that are about as likely, the one with glosses in the base language comes first. */
function penalizeFallbackGloss(scored: ScoredMatch, baseLang: Language): ScoredMatch {
  const isFallback = scored.match.glossLang === 'en' && baseLang !== 'en';
  return isFallback ? { ...scored, score: scored.score - INFLECTION_PENALTY } : scored;
}

/** Lower is better: the base language before English, then real data before the demo's. */
function rankDictionary({ glossLang, sources }: Match, baseLang: Language): number {
  const criteria = [
    glossLang === 'en' && baseLang !== 'en',
    sources.includes('demo'),
    glossLang !== baseLang,
    sources[0] === 'wordnet',
    sources[0] === 'wiktionary',
  ];
  return criteria.reduce((rank, isWorse) => rank * 2 + Number(isWorse), 0);
}

/** Returns a word's homographs from its best dictionary, with the best score that any gives it. */
function selectDictionary(group: ScoredMatch[], baseLang: Language): ScoredMatch[] {
  const ranks = group.map(({ match }) => rankDictionary(match, baseLang));
  const bestRank = Math.min(...ranks);
  const selected = group.filter((_, index) => ranks[index] === bestRank);
  const bonus = (group[0]?.score ?? 0) - (selected[0]?.score ?? 0);
  return selected.map((scored) => ({ ...scored, score: scored.score + bonus }));
}

/** Puts the senses that fit the form first: the verb's for "booked". */
function orderSenses({ match, partOfSpeech }: ScoredMatch): Sense[] {
  if (!partOfSpeech) return match.senses;
  return [
    ...match.senses.filter((sense) => sense.partOfSpeech === partOfSpeech),
    ...match.senses.filter((sense) => sense.partOfSpeech !== partOfSpeech),
  ];
}

/** Joins the parts of speech of one headword. Homographs of one part of speech stay apart. */
function mergeHomographs(group: ScoredMatch[]): ScoredMatch[] {
  const merged: ScoredMatch[] = [];
  const uniqueGlosses = new Set<string | undefined>();
  for (const scored of group) {
    // The same entry can be reached both directly and through a form.
    const firstGloss = scored.match.senses[0]?.gloss;
    if (uniqueGlosses.has(firstGloss)) continue;
    uniqueGlosses.add(firstGloss);
    const senses = orderSenses(scored);
    const target = merged.find(
      ({ match }) =>
        match.reading === scored.match.reading &&
        match.senses.every((sense) => sense.partOfSpeech !== senses[0]?.partOfSpeech),
    );
    if (target) target.match.senses = [...target.match.senses, ...senses];
    else merged.push({ ...scored, match: { ...scored.match, senses } });
  }
  return merged;
}

/** Orders the matches best first, with each word from one dictionary. */
export function rankMatches(
  matches: Match[],
  candidates: Candidate[],
  { lang, baseLang, headword }: RankingContext,
): Match[] {
  const scoredMatches = matches
    .map((match) =>
      scoreMatch(
        match,
        headword,
        candidates.find((candidate) => candidate.key === match.key),
      ),
    )
    .sort(compareMatches);
  const groups = new Map<string, ScoredMatch[]>();
  for (const scored of scoredMatches) {
    // Sources agree on kana and pinyin, which tell words apart, but not on phonetic notation.
    const wordId = `${scored.match.headword} ${isSpacedLanguage(lang) ? '' : scored.match.reading}`;
    groups.set(wordId, [...(groups.get(wordId) ?? []), scored]);
  }
  return [...groups.values()]
    .flatMap((group) => mergeHomographs(selectDictionary(group, baseLang)))
    .sort(compareMatches)
    .filter(({ score }, index) => index === 0 || score >= MIN_ALTERNATIVE_SCORE)
    .map((scored) => penalizeFallbackGloss(scored, baseLang))
    .sort(compareMatches)
    .map(({ match }) => match);
}

/** Returns the entry as the API sends it, with Chinese glosses in the learner's script. */
export function createEntry(match: Match, baseLang: Language): DictionaryEntry {
  const { headword, reading, senses, glossLang, sources } = match;
  const entry = { headword, reading, senses, glossLang, sources, isGlossConverted: false };
  if (!isChinese(baseLang) || glossLang !== getOtherScript(baseLang)) return entry;
  const convertedSenses = senses.map((sense) => ({
    ...sense,
    gloss: convertScript(sense.gloss, baseLang),
    definition: sense.definition && convertScript(sense.definition, baseLang),
    examples: sense.examples.map(({ text, translation }) => ({
      text,
      translation: translation && convertScript(translation, baseLang),
    })),
  }));
  return { ...entry, senses: convertedSenses, glossLang: baseLang, isGlossConverted: true };
}
