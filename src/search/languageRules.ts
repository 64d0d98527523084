/** The ways in which a language departs from space-separated Latin text. */
export interface LanguageRules {
  /** Merges spellings that users type interchangeably. Receives lowercase NFC text. */
  foldText?: (text: string) => string;
  /** Removes a particle attached to the start of a word. Tried when the word itself is unknown. */
  stripClitic?: (word: string) => string;
  /** Words are joined into compounds, so a keyword may end a longer word. */
  hasCompounds?: boolean;
  /** Spaces do not mark word boundaries, and one character can be a word. */
  isUnspaced?: boolean;
  /** Splits a word into the letters that are typed, which prefix and typo lookup compare. */
  spellWord?: (word: string) => string;
}

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

function foldUmlautDigraphs(text: string): string {
  return text.replace(/([aou])e+/g, '$1');
}

function splitElisions(text: string): string {
  return text.replace(/'/g, ' ');
}

function foldRussian(text: string): string {
  return text.replace(/ё/g, 'е').replace(/\u0301/g, '');
}

function foldArabic(text: string): string {
  return (
    text
      // Harakat and tatweel.
      .replace(/[\u064b-\u065f\u0670\u0640]/g, '')
      .replace(/[أإآٱ]/g, 'ا')
      .replace(/ة/g, 'ه')
      .replace(/[ىئ]/g, 'ي')
      .replace(/ؤ/g, 'و')
      // The definite article, alone or after a particle, unless too little of the word would remain.
      .replace(/(^|[^ء-ي])(?:[وفبك]ال(?=[ء-ي]{3})|(?:ال|لل)(?=[ء-ي]{2}))+/g, '$1')
  );
}

function stripArabicClitic(word: string): string {
  return word.replace(/^[وفبل](?=.{3})/, '');
}

function foldHindi(text: string): string {
  // Removes the nukta and writes the candrabindu as an anusvara.
  return text.replace(/\u093c/g, '').replace(/\u0901/g, '\u0902');
}

function foldKatakana(text: string): string {
  return text.replace(/[ァ-ヶ]/g, character =>
    String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET)
  );
}

function decomposeHangul(word: string): string {
  return word.normalize('NFD');
}

const RULES_BY_LANGUAGE: Record<string, LanguageRules> = {
  ar: { foldText: foldArabic, stripClitic: stripArabicClitic },
  de: { foldText: foldUmlautDigraphs, hasCompounds: true },
  fr: { foldText: splitElisions },
  hi: { foldText: foldHindi },
  it: { foldText: splitElisions },
  ja: { foldText: foldKatakana, isUnspaced: true },
  ko: { isUnspaced: true, spellWord: decomposeHangul },
  nl: { hasCompounds: true },
  ru: { foldText: foldRussian },
  zh: { isUnspaced: true },
};

const DEFAULT_RULES: LanguageRules = {};

export function getLanguageRules(language: string): LanguageRules {
  return RULES_BY_LANGUAGE[language] ?? DEFAULT_RULES;
}
