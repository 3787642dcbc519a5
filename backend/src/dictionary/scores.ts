// An entry's score estimates how often its word is met, on one scale for every source, and a
// penalty lowers it for an indirect match. 15 points stand for a tenfold difference in rank.
const MAX_SCORE = 100;
const POINTS_PER_DECADE = 15;

/** Converts a position in a frequency list, 1 being the most frequent word, to a score. */
export function calculateScore(frequencyRank: number): number {
  return Math.round(MAX_SCORE - POINTS_PER_DECADE * Math.log10(frequencyRank));
}

export const FUNCTION_WORD_SCORE = calculateScore(30);
export const COMMON_WORD_SCORE = calculateScore(3_000);
export const RARE_WORD_SCORE = calculateScore(100_000);

export const SPELLING_PENALTY = 5;
export const INFLECTION_PENALTY = 10;
export const MISMATCH_PENALTY = 30;
