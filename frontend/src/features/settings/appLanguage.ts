import { type Language, languageSchema } from '@phrasefinch/contract/languages';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';

import { changeAppLanguage } from '@/i18n/i18n';
import { matchLanguage } from '@/i18n/matchLanguage';
import type { SecureStore } from '@/services/secureStore';

const APP_LANGUAGE_KEY = 'appLanguage';

export type LanguageChoice = Language | 'phone';

export const useLanguageChoiceStore = create<{ choice: LanguageChoice }>(() => ({
  choice: 'phone',
}));

export function getPhoneLanguage(): Language {
  return matchLanguage(getLocales().map((locale) => locale.languageTag));
}

async function applyChoice(choice: LanguageChoice): Promise<void> {
  await changeAppLanguage(choice === 'phone' ? getPhoneLanguage() : choice);
  useLanguageChoiceStore.setState({ choice });
}

/** The choice belongs to the phone rather than an account, so that sign-in follows it too. */
export async function restoreAppLanguage(secureStore: SecureStore): Promise<void> {
  const storedChoice = await secureStore.readValue(APP_LANGUAGE_KEY);
  await applyChoice(languageSchema.safeParse(storedChoice).data ?? 'phone');
}

export async function saveAppLanguage(
  secureStore: SecureStore,
  choice: LanguageChoice,
): Promise<void> {
  await secureStore.writeValue(APP_LANGUAGE_KEY, choice);
  await applyChoice(choice);
}
