import SearchableMap from 'minisearch/SearchableMap';

import type { LocaleContent, Situation } from '../types';
import { buildTermIndex, type TermIndex } from './detectSensitivity';
import { getLanguageRules, type LanguageRules } from './languageRules';
import { normalizeTexts, splitWords } from './normalizeText';
import { createPhraseNode, insertPhrase, type PhraseNode } from './phraseTrie';

const MIN_WORD_LENGTH = 2;

/** The values are ranks: indexes into `SearchIndex.situations`. */
export type KeywordTrie = PhraseNode<number>;

export interface SearchIndex {
  rules: LanguageRules;
  /** In tie-break order: category order, then title. */
  situations: Situation[];
  situationsById: Map<string, Situation>;
  /** The ids that appear in some situation's `relatedIds`. */
  relatedIds: Set<string>;
  keywords: KeywordTrie;
  /** Every word of every keyword. */
  vocabulary: Set<string>;
  /** The vocabulary by spelling, for prefix and edit-distance lookup. */
  vocabularyTree: SearchableMap<string>;
  stopWords: Set<string>;
  sensitiveTerms: TermIndex;
}

/** Splits a keyword or query into the words that are long enough to be searched. */
export function splitSearchWords(normalizedText: string, rules: LanguageRules): string[] {
  const words = splitWords(normalizedText);
  return rules.isUnspaced ? words : words.filter(word => word.length >= MIN_WORD_LENGTH);
}

export function isKnownWord(index: SearchIndex, word: string): boolean {
  return index.vocabulary.has(word) || index.stopWords.has(word);
}

function sortByTieBreak(content: LocaleContent, rules: LanguageRules): Situation[] {
  const categoryOrders = new Map(content.categories.map(({ id, order }) => [id, order]));
  const titles = normalizeTexts(
    content.situations.map(situation => situation.title),
    rules
  );
  return content.situations
    .map((situation, index) => ({
      situation,
      order: categoryOrders.get(situation.categoryId) ?? Infinity,
      title: titles[index] ?? '',
    }))
    .sort((a, b) => a.order - b.order || (a.title < b.title ? -1 : 1))
    .map(entry => entry.situation);
}

function groupRanksByKeyword(situations: Situation[]): Map<string, number[]> {
  const ranksByKeyword = new Map<string, number[]>();
  situations.forEach((situation, rank) => {
    for (const keyword of situation.keywords) {
      const ranks = ranksByKeyword.get(keyword);
      if (ranks) ranks.push(rank);
      else ranksByKeyword.set(keyword, [rank]);
    }
  });
  return ranksByKeyword;
}

export function buildSearchIndex(content: LocaleContent, language: string): SearchIndex {
  const rules = getLanguageRules(language);
  const situations = sortByTieBreak(content, rules);
  const ranksByKeyword = groupRanksByKeyword(situations);
  const normalizedKeywords = normalizeTexts([...ranksByKeyword.keys()], rules);

  const keywords = createPhraseNode<number>();
  const vocabulary = new Set<string>();
  [...ranksByKeyword.values()].forEach((ranks, index) => {
    const words = splitSearchWords(normalizedKeywords[index] ?? '', rules);
    const node = insertPhrase(keywords, words);
    node.values = node.values.concat(ranks);
    for (const word of words) vocabulary.add(word);
  });

  const vocabularyTree = new SearchableMap<string>();
  for (const word of vocabulary) vocabularyTree.set(rules.spellWord?.(word) ?? word, word);

  return {
    rules,
    situations,
    situationsById: new Map(situations.map(situation => [situation.id, situation])),
    relatedIds: new Set(situations.flatMap(situation => situation.relatedIds)),
    keywords,
    vocabulary,
    vocabularyTree,
    stopWords: new Set(normalizeTexts(content.stopWords, rules).map(word => word.trim())),
    sensitiveTerms: buildTermIndex(content, rules),
  };
}
