import type { LanguageRules } from './languageRules';

/** Latin letters that have no Unicode decomposition. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
  ß: 'ss',
};

const APOSTROPHES = /[‘’ʼ`´]/g;
const LATIN_DIACRITICS = /([a-z])[\u0300-\u036f]+/g;
const UNDECOMPOSED_LETTERS = /[æđıłœß]/g;
/** Apostrophes, soft hyphens, joiners, direction marks and variation selectors. */
const WORD_INTERNAL_MARKS = /['\u00ad\u200c-\u200f]|[\ufe00-\ufe0f]/g;
const SEPARATORS = /[^\p{L}\p{M}\p{N}\n]+/gu;

/** Reduces `text` to lowercase words without diacritics, separated by spaces. Keeps line feeds. */
export function normalizeText(text: string, rules: LanguageRules): string {
  const folded = text
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_DIACRITICS, '$1')
    .replace(UNDECOMPOSED_LETTERS, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC');
  return (rules.foldText?.(folded) ?? folded)
    .replace(WORD_INTERNAL_MARKS, '')
    .replace(SEPARATORS, ' ');
}

/**
 * Normalizes each of `texts`, none of which may contain a line feed. One joined pass avoids
 * thousands of `String.prototype.normalize` calls, each of which is a JNI call on Android.
 */
export function normalizeTexts(texts: string[], rules: LanguageRules): string[] {
  return texts.length === 0 ? [] : normalizeText(texts.join('\n'), rules).split('\n');
}

export function splitWords(normalizedText: string): string[] {
  return normalizedText.match(/[^ \n]+/g) ?? [];
}
