import type { LanguageCode, Locale, LocaleCode } from '../types';

function defineLanguage(
  code: LanguageCode,
  displayName: string,
  regionName: string | null = null
): Locale {
  return {
    code,
    baseLanguage: code,
    displayName,
    regionName,
    fallbackLocale: null,
    isComplete: true,
  };
}

function defineRegion(
  base: Locale,
  code: LocaleCode,
  regionName: string,
  coverage: 'complete' | 'partial'
): Locale {
  return {
    ...base,
    code,
    regionName,
    fallbackLocale: base.baseLanguage,
    isComplete: coverage === 'complete',
  };
}

const english = defineLanguage('en', 'English', 'United Kingdom');
const spanish = defineLanguage('es', 'Español', 'Latinoamérica');
const french = defineLanguage('fr', 'Français', 'France');
const portuguese = defineLanguage('pt', 'Português', 'Portugal');
const chinese = defineLanguage('zh', '中文', '简体');

export const DEFAULT_LOCALE = english;

/** Every locale, in picker order. */
export const LOCALES: readonly Locale[] = [
  defineLanguage('id', 'Bahasa Indonesia'),
  defineLanguage('de', 'Deutsch'),
  english,
  defineRegion(english, 'en-US', 'United States', 'partial'),
  defineRegion(english, 'en-AU', 'Australia', 'partial'),
  spanish,
  defineRegion(spanish, 'es-ES', 'España', 'partial'),
  defineRegion(spanish, 'es-MX', 'México', 'partial'),
  french,
  defineRegion(french, 'fr-CA', 'Canada', 'partial'),
  defineLanguage('it', 'Italiano'),
  defineLanguage('nl', 'Nederlands'),
  defineLanguage('pl', 'Polski'),
  portuguese,
  defineRegion(portuguese, 'pt-BR', 'Brasil', 'complete'),
  defineLanguage('vi', 'Tiếng Việt'),
  defineLanguage('tr', 'Türkçe'),
  defineLanguage('ru', 'Русский'),
  defineLanguage('ar', 'العربية'),
  defineLanguage('hi', 'हिन्दी'),
  defineLanguage('ko', '한국어'),
  chinese,
  defineRegion(chinese, 'zh-TW', '繁體（台灣）', 'complete'),
  defineLanguage('ja', '日本語'),
];

/** The base locale of each language. */
export const LANGUAGES = LOCALES.filter(locale => locale.fallbackLocale === null);

export function findLocale(code: string): Locale | undefined {
  return LOCALES.find(locale => locale.code === code);
}

/** Returns the language's base locale followed by its regional locales. */
export function listVariants(language: string): Locale[] {
  return LOCALES.filter(locale => locale.baseLanguage === language);
}
