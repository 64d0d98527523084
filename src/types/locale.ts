// prettier-ignore
export type LanguageCode =
  | 'ar' | 'de' | 'en' | 'es' | 'fr' | 'hi' | 'id' | 'it' | 'ja'
  | 'ko' | 'nl' | 'pl' | 'pt' | 'ru' | 'tr' | 'vi' | 'zh';

export type LocaleCode =
  LanguageCode | 'en-AU' | 'en-US' | 'es-ES' | 'es-MX' | 'fr-CA' | 'pt-BR' | 'zh-TW';

export type TextDirection = 'ltr' | 'rtl';

export interface Locale {
  code: LocaleCode;
  baseLanguage: LanguageCode;
  /** The language's name in that language. */
  displayName: string;
  /** The variant's name in the region picker. Null when the language has no variants. */
  regionName: string | null;
  fallbackLocale: LanguageCode | null;
  /** False when the content file holds only the records that differ from `fallbackLocale`. */
  isComplete: boolean;
}

export interface DeviceLocale {
  languageCode: string;
  countryCode?: string;
  scriptCode?: string;
}
