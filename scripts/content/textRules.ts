import type { Locale } from '../../src/types';
import type { ContentError, ContentFile, ContentRule } from './contentFile';

const MAX_REPLY_LENGTH = 160;
const MAX_SENSITIVE_REPLY_LENGTH = 240;
const MIN_OWN_SCRIPT_SHARE = 0.6;

/** Brackets, blanks, "XX" and gender forms such as "cansado/a", "prêt(e)" or "amig@". */
const PLACEHOLDER =
  /[[\]{}<>_@]|\bX{2,}\b|[〇○]{2}|\p{L}\/\p{L}|\p{L}\(\p{L}{1,3}\)|\p{Ll}[*·]\p{Ll}/u;
const IRREGULAR_WHITESPACE = /^\s|\s$| {2}|[\n\t\u200e\u200f\u202a-\u202e]/;

const LATIN_SCRIPT = /\p{scx=Latin}/u;
const SCRIPTS: Record<string, RegExp> = {
  ar: /\p{scx=Arabic}/u,
  hi: /\p{scx=Devanagari}/u,
  ja: /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}]/u,
  ko: /\p{scx=Hangul}/u,
  ru: /\p{scx=Cyrillic}/u,
  zh: /\p{scx=Han}/u,
};

/** Frequent characters that exist only in the other Chinese script. */
const OTHER_CHINESE_SCRIPT: Record<string, RegExp> = {
  zh: /[這個們說會時來對沒還請謝點過給問讓麼為見實現嗎幫錢話]/,
  'zh-TW': /[这个们说会时来对没还请谢点过给问让么为见实现吗帮钱话]/,
};

/** Latin letters may be a minority in any language, for names such as "Wi-Fi". */
function isInOwnScript(text: string, locale: Locale): boolean {
  const script = SCRIPTS[locale.baseLanguage] ?? LATIN_SCRIPT;
  const letters = text.match(/\p{L}/gu) ?? [];
  const otherLetters = letters.filter(letter => !script.test(letter));
  return (
    otherLetters.every(letter => LATIN_SCRIPT.test(letter)) &&
    otherLetters.length <= letters.length * (1 - MIN_OWN_SCRIPT_SHARE) &&
    !OTHER_CHINESE_SCRIPT[locale.code]?.test(text)
  );
}

function* checkCharacters({ locale, own }: ContentFile): Iterable<ContentError> {
  const titles = [...own.categories, ...own.situations].map(({ id, title }) => ({
    id,
    text: title,
  }));
  for (const { id, text } of [...titles, ...own.replies]) {
    if (text === '') yield { id, message: 'text is empty' };
    if (PLACEHOLDER.test(text)) {
      yield { id, message: `contains a placeholder or gender slash: ${text}` };
    }
    if (IRREGULAR_WHITESPACE.test(text)) {
      yield { id, message: 'contains irregular whitespace or a direction mark' };
    }
    if (!isInOwnScript(text, locale)) yield { id, message: `is in the wrong script: ${text}` };
  }
}

function* checkLengths({ own, merged }: ContentFile): Iterable<ContentError> {
  const sensitiveIds = new Set<string | null>(
    merged.situations.filter(({ sensitive }) => sensitive).map(({ id }) => id)
  );
  for (const { id, situationId, text } of own.replies) {
    const maxLength = sensitiveIds.has(situationId) ? MAX_SENSITIVE_REPLY_LENGTH : MAX_REPLY_LENGTH;
    if (text.length > maxLength) {
      yield { id, message: `has ${text.length} characters, expected at most ${maxLength}` };
    }
  }
}

export const TEXT_RULES: ContentRule[] = [checkCharacters, checkLengths];
