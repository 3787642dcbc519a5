import { partOfSpeechSchema } from '@phrasefinch/contract/dictionary';

import supplementEntries from './englishSupplement.json' with { type: 'json' };
import type { SourceEntry } from '../importing/sourceEntry';
import { FUNCTION_WORD_SCORE, INFLECTION_PENALTY } from '../scores';

const SUPPLEMENTS = new Map(supplementEntries.map((entry) => [entry.word, entry]));

/**
 * Gives a function word or a common phrasal verb a model-written first sense. ECDICT and WordNet
 * lead with rare senses of these: "to tin" for can, "iodine" for I, "to call away" for call off.
 */
export function supplementEntry(entry: SourceEntry): SourceEntry {
  const supplement = SUPPLEMENTS.get(entry.headword);
  const gloss = entry.glossLang === 'en' ? supplement?.english : supplement?.chinese;
  if (!supplement || !gloss) return entry;
  const partOfSpeech = partOfSpeechSchema.parse(supplement.partOfSpeech);
  const forms = (supplement.forms ?? []).map((form) => ({ form, penalty: INFLECTION_PENALTY }));
  const isPhrase = entry.headword.includes(' ');
  // ECDICT's first sense of a phrase holds the examples of WordNet's most frequent one.
  const examples = isPhrase ? (entry.senses[0]?.examples ?? []) : [];
  const otherSenses = entry.senses
    .filter((sense) => !gloss.includes(sense.gloss))
    .map((sense) => (sense.examples === examples ? { ...sense, examples: [] } : sense));
  return {
    ...entry,
    score: isPhrase ? entry.score : Math.max(entry.score, FUNCTION_WORD_SCORE + INFLECTION_PENALTY),
    senses: [{ gloss, partOfSpeech, examples }, ...otherSenses],
    forms: [...entry.forms, ...forms],
    sources: [...(entry.sources ?? []), 'supplement'],
  };
}
