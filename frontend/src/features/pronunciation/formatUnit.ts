import i18next from 'i18next';

import { formatNumber } from '@/i18n/format';

import type { Hint, SoundExample } from './soundMap';

/** Chinese and Japanese put no space after a full stop. */
export function formatHints(hints: Hint[]): string {
  return hints
    .map((hint) => {
      const { key, first = '', second = '' } = typeof hint === 'string' ? { key: hint } : hint;
      return i18next.t(`sounds.hints.${key}`, { first, second });
    })
    .join(' ')
    .replaceAll('。 ', '。');
}

/** Leaves out a gloss that only repeats the example, as when the app is in the target language. */
export function formatExample({ text, reading, gloss }: SoundExample): string {
  const glossText =
    typeof gloss === 'number' ? formatNumber(gloss) : i18next.t(`sounds.glosses.${gloss}`);
  const exampleText = reading ? `${text} ${reading}` : text;
  if (glossText === text) return exampleText;
  return i18next.t('pronunciation.example', { text: exampleText, gloss: glossText });
}
