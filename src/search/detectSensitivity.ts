import type { LocaleContent } from '../types';
import type { LanguageRules } from './languageRules';
import { normalizeText, normalizeTexts, splitWords } from './normalizeText';
import { createPhraseNode, insertPhrase, type PhraseNode } from './phraseTrie';

/** `crisis` is `sensitive` and also shows the line about getting help. */
export type Sensitivity = 'none' | 'sensitive' | 'crisis';

type TermKind = 'sensitive' | 'crisis' | 'exception';

type TermTrie = PhraseNode<TermKind>;

export interface TermIndex {
  trie: TermTrie;
  /**
   * Exceptions that differ from a term only in diacritics, as Vietnamese "từ từ" (slowly) does from
   * "tự tử" (suicide). They apply only when typed with their diacritics.
   */
  homographs: string[];
}

interface TermSpan {
  kind: TermKind;
  start: number;
  end: number;
}

/** Terms match whole words, or any run of characters in an unspaced language. */
function splitUnits(normalizedText: string, rules: LanguageRules): string[] {
  return rules.isUnspaced ? (normalizedText.match(/[a-z]+|\S/g) ?? []) : splitWords(normalizedText);
}

export function buildTermIndex(content: LocaleContent, rules: LanguageRules): TermIndex {
  const trie = createPhraseNode<TermKind>();
  const insertTerms = (terms: string[]): TermTrie[] =>
    normalizeTexts(terms, rules).map(term => insertPhrase(trie, splitUnits(term, rules)));

  insertTerms(content.sensitiveTerms).forEach(node => node.values.push('sensitive'));
  insertTerms(content.crisisTerms).forEach(node => node.values.push('crisis'));
  const homographs: string[] = [];
  insertTerms(content.sensitiveExceptions).forEach((node, index) => {
    if (node.values.some(kind => kind !== 'exception')) {
      homographs.push(content.sensitiveExceptions[index]!);
    } else {
      node.values.push('exception');
    }
  });
  return { trie, homographs };
}

function findChild(
  node: TermTrie,
  unit: string | undefined,
  rules: LanguageRules
): TermTrie | undefined {
  if (unit === undefined) return undefined;
  return (
    node.children?.get(unit) ?? (rules.stripClitic && node.children?.get(rules.stripClitic(unit)))
  );
}

function findTermSpans(trie: TermTrie, units: string[], rules: LanguageRules): TermSpan[] {
  const spans: TermSpan[] = [];
  for (let start = 0; start < units.length; start++) {
    let node = findChild(trie, units[start], rules);
    for (let end = start + 1; node; end++) {
      for (const kind of node.values) spans.push({ kind, start, end });
      node = findChild(node, units[end], rules);
    }
  }
  return spans;
}

/** Classifies a query by its terms. A term inside an exception ("phone died") does not count. */
export function detectSensitivity(
  { trie, homographs }: TermIndex,
  query: string,
  rules: LanguageRules
): Sensitivity {
  const text = homographs.reduce(
    (remaining, homograph) => remaining.replaceAll(homograph, ' '),
    query.toLowerCase().normalize()
  );
  const spans = findTermSpans(trie, splitUnits(normalizeText(text, rules), rules), rules);
  const exceptions = spans.filter(span => span.kind === 'exception');
  const terms = spans.filter(
    span => !exceptions.some(({ start, end }) => start <= span.start && span.end <= end)
  );
  if (terms.some(term => term.kind === 'crisis')) return 'crisis';
  return terms.length > 0 ? 'sensitive' : 'none';
}
