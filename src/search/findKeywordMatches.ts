import type { KeywordTrie, SearchIndex } from './buildSearchIndex';
import { expandToken, type Expansion } from './expandToken';
import type { Token } from './tokenizeQuery';

export interface KeywordMatch {
  /** The situations that have the keyword, as indexes into `SearchIndex.situations`. */
  ranks: number[];
  /** Bit n is set when token n is part of the keyword. */
  tokenMask: number;
  hasUncorrectedToken: boolean;
}

interface ExpandedToken extends Expansion {
  /** False for a stop word, which scores only inside a phrase. */
  scoresAlone: boolean;
}

function expandTokens(index: SearchIndex, tokens: Token[]): ExpandedToken[] {
  const hasOnlyStopWords = tokens.every(token => token.isStopWord);
  return tokens.map(({ text, isStopWord }) => {
    const scoresAlone = !isStopWord || hasOnlyStopWords;
    const { words, isCorrected } = scoresAlone
      ? expandToken(index, text)
      : { words: [text], isCorrected: false };
    return { words, isCorrected, scoresAlone };
  });
}

/** Finds every keyword in `tokens`. A phrase may have stop words between its own words. */
export function findKeywordMatches(index: SearchIndex, tokens: Token[]): KeywordMatch[] {
  const expandedTokens = expandTokens(index, tokens);
  const matches: KeywordMatch[] = [];

  /** Continues the phrase that has reached `node` with the token at `position`. */
  function extendPhrase(
    node: KeywordTrie,
    position: number,
    phraseMask: number,
    wasUncorrected: boolean
  ): void {
    const token = expandedTokens[position];
    if (!token || !node.children) return;
    const isInsidePhrase = phraseMask !== 0;
    const tokenMask = phraseMask | (1 << position);
    const hasUncorrectedToken = wasUncorrected || !token.isCorrected;

    for (const word of token.words) {
      const child = node.children.get(word);
      if (!child) continue;
      if (child.values.length > 0 && (token.scoresAlone || isInsidePhrase)) {
        matches.push({ ranks: child.values, tokenMask, hasUncorrectedToken });
      }
      extendPhrase(child, position + 1, tokenMask, hasUncorrectedToken);
    }
    if (isInsidePhrase && !token.scoresAlone) {
      extendPhrase(node, position + 1, phraseMask, wasUncorrected);
    }
  }

  tokens.forEach((_, position) => extendPhrase(index.keywords, position, 0, false));
  return matches;
}
