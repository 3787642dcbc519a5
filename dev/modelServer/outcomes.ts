/** What the next AI requests do. The app's dev controls import this file, so it has no imports. */
export const AI_OUTCOMES = [
  'normal',
  'busy',
  'midStreamError',
  'hang',
  'noText',
  'malformedQuestions',
  'dailyLimit',
] as const;

export type AiOutcome = (typeof AI_OUTCOMES)[number];
