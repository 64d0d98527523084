import type { TextDirection } from '../types';

// Both functions accept any code, since a stored record may name a locale that is no longer shipped.

export function getBaseLanguage(code: string): string {
  return code.split('-')[0] ?? code;
}

export function getTextDirection(code: string): TextDirection {
  return getBaseLanguage(code) === 'ar' ? 'rtl' : 'ltr';
}
