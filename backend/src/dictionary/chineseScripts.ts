import type { Language } from '@phrasefinch/contract/languages';
import { Converter } from 'opencc-js';

export type ChineseLanguage = 'zh-Hant' | 'zh-Hans';

const CONVERTER_OPTIONS = {
  'zh-Hant': { from: 'cn', to: 'tw' },
  'zh-Hans': { from: 'tw', to: 'cn' },
} as const;

const converters: Partial<Record<ChineseLanguage, (text: string) => string>> = {};

export function isChinese(language: Language): language is ChineseLanguage {
  return language in CONVERTER_OPTIONS;
}

export function getOtherScript(language: ChineseLanguage): ChineseLanguage {
  return language === 'zh-Hant' ? 'zh-Hans' : 'zh-Hant';
}

export function convertScript(text: string, targetLanguage: ChineseLanguage): string {
  const convert = (converters[targetLanguage] ??= Converter(CONVERTER_OPTIONS[targetLanguage]));
  return convert(text);
}
