import { type Language, languageSchema } from '@phrasefinch/contract/languages';

const TRADITIONAL_CHINESE_REGIONS = ['TW', 'HK', 'MO'];

function findLanguage(languageTag: string): Language | undefined {
  const [languageCode, ...subtags] = languageTag.split('-');
  if (languageCode !== 'zh') return languageSchema.safeParse(languageCode).data;
  if (subtags.includes('Hans')) return 'zh-Hans';
  const isTraditional = subtags.some(
    (subtag) => subtag === 'Hant' || TRADITIONAL_CHINESE_REGIONS.includes(subtag),
  );
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** Returns the first supported language among the phone's BCP 47 tags, or English. */
export function matchLanguage(languageTags: string[]): Language {
  return languageTags.map(findLanguage).find((language) => language !== undefined) ?? 'en';
}
