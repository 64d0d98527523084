import type { SearchIndex } from './buildSearchIndex';

const MIN_STEM_LENGTH = 4;
const MIN_TYPO_LENGTH = 5;
const MIN_SHARED_STEM_LENGTH = 5;
const MAX_ENDING_LENGTH = 3;

/** The vocabulary words that one token stands for. */
export interface Expansion {
  words: string[];
  /** True when `words` came from an inflection or a typo. */
  isCorrected: boolean;
}

function findCompletions(index: SearchIndex, prefix: string): string[] {
  return [...index.vocabularyTree.atPrefix(index.rules.spellWord?.(prefix) ?? prefix).values()];
}

/** Finds the longest vocabulary word that starts `token`. */
function findStem(index: SearchIndex, token: string): string[] {
  for (let length = token.length - 1; length >= MIN_STEM_LENGTH; length--) {
    const stem = token.slice(0, length);
    if (index.vocabulary.has(stem)) return [stem];
  }
  return [];
}

/** Finds the longest vocabulary word that ends `token`. */
function findCompoundHead(index: SearchIndex, token: string): string[] {
  for (let start = MIN_STEM_LENGTH - 1; start <= token.length - MIN_STEM_LENGTH; start++) {
    const head = token.slice(start);
    if (index.vocabulary.has(head)) return [head];
  }
  return [];
}

/** Finds the words that differ from `token` only in their ending. */
function findOtherInflections(index: SearchIndex, token: string): string[] {
  const minLength = Math.max(MIN_SHARED_STEM_LENGTH, token.length - MAX_ENDING_LENGTH);
  for (let length = token.length - 1; length >= minLength; length--) {
    const words = findCompletions(index, token.slice(0, length));
    if (words.length > 0) return words;
  }
  return [];
}

/** Finds the words one insertion, deletion, substitution or transposition away from `token`. */
export function findTypoCorrections(index: SearchIndex, token: string): string[] {
  const spelling = index.rules.spellWord?.(token) ?? token;
  if (spelling.length < MIN_TYPO_LENGTH) return [];
  const words = [...index.vocabularyTree.fuzzyGet(spelling, 1).values()].map(([word]) => word);
  for (let position = 1; position < token.length; position++) {
    const transposed =
      token.slice(0, position - 1) +
      token.charAt(position) +
      token.charAt(position - 1) +
      token.slice(position + 1);
    if (index.vocabulary.has(transposed)) words.push(transposed);
  }
  return words;
}

export function expandToken(index: SearchIndex, token: string): Expansion {
  if (index.keywords.children?.get(token)?.values.length) {
    return { words: [token], isCorrected: false };
  }

  const completions = findCompletions(index, token);
  if (completions.length > 0) return { words: completions, isCorrected: false };

  const words = [
    ...findStem(index, token),
    ...(index.rules.hasCompounds ? findCompoundHead(index, token) : []),
    ...findOtherInflections(index, token),
    ...findTypoCorrections(index, token),
  ];
  return { words, isCorrected: true };
}
