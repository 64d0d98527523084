import { readFileSync } from 'node:fs';

import { findLocale, LOCALES } from '../src/catalog';
import type { Locale, LocaleCode, LocaleContent } from '../src/types';

export function readContentText(code: LocaleCode): string {
  return readFileSync(`content/${code}.json`, 'utf8');
}

/** Parses the file on every call, so nothing stays in a module cache. */
export async function readContent(code: LocaleCode): Promise<LocaleContent> {
  return JSON.parse(readContentText(code));
}

export function requireLocale(code: string): Locale {
  const locale = findLocale(code);
  if (locale) return locale;
  throw new Error(
    `Unknown locale "${code}", expected one of: ${LOCALES.map(known => known.code).join(', ')}`
  );
}
