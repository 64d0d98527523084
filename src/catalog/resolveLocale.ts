import { getBaseLanguage } from '../i18n';
import type { DeviceLocale, Locale } from '../types';
import { DEFAULT_LOCALE, findLocale } from './localeRegistry';

const TRADITIONAL_CHINESE_COUNTRIES = ['TW', 'HK', 'MO'];

function matchDeviceLocale({
  languageCode,
  countryCode = '',
  scriptCode,
}: DeviceLocale): Locale | undefined {
  if (languageCode === 'zh') {
    const isTraditional = scriptCode
      ? scriptCode === 'Hant'
      : TRADITIONAL_CHINESE_COUNTRIES.includes(countryCode);
    return findLocale(isTraditional ? 'zh-TW' : 'zh');
  }
  return findLocale(`${languageCode}-${countryCode}`) ?? findLocale(languageCode);
}

/** Returns the saved locale, else its language, else the first supported device locale, else English. */
export function resolveLocale(savedCode: string | null, deviceLocales: DeviceLocale[]): Locale {
  const savedLocales =
    savedCode === null ? [] : [savedCode, getBaseLanguage(savedCode)].map(findLocale);
  return [...savedLocales, ...deviceLocales.map(matchDeviceLocale)].find(Boolean) ?? DEFAULT_LOCALE;
}

/** Returns the variant of `language` that the device prefers, or else `language` itself. */
export function resolveVariant(language: Locale, deviceLocales: DeviceLocale[]): Locale {
  return (
    deviceLocales.map(matchDeviceLocale).find(locale => locale?.baseLanguage === language.code) ??
    language
  );
}
