import type { LanguagePair } from '@phrasefinch/contract/languages';

import { LANGUAGE_LABELS } from '@/i18n/languageLabels';

export function formatDirection(
  { baseLang, targetLang }: LanguagePair,
  form: 'endonym' | 'abbreviation' = 'endonym',
): string {
  return `${LANGUAGE_LABELS[baseLang][form]} → ${LANGUAGE_LABELS[targetLang][form]}`;
}
