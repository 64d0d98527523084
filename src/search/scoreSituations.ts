import type { Situation } from '../types';
import type { KeywordTrie, SearchIndex } from './buildSearchIndex';
import { expandToken, type Expansion } from './expandToken';
import type { Token } from './tokenizeQuery';

export interface SituationScore {
  situation: Situation;
  /** Index into `SearchIndex.situations`. */
  rank: number;
  /** Bit n is set when token n matched. */
  tokenMask: number;
  tokenCount: number;
  /** Higher when fewer situations share the matched keywords. */
  rarity: number;
  hasUncorrectedMatch: boolean;
}

interface ExpandedToken extends Expansion {
  scoresAlone: boolean;
}

interface KeywordMatch {
  ranks: number[];
  tokenMask: number;
  hasUncorrectedToken: boolean;
}

function countBits(mask: number): number {
  let count = 0;
  for (let remaining = mask; remaining !== 0; remaining &= remaining - 1) count++;
  return count;
}

function expandTokens(index: SearchIndex, tokens: Token[]): ExpandedToken[] {
  const hasOnlyStopWords = tokens.every(token => token.isStopWord);
  return tokens.map(token => {
    if (token.isStopWord && !hasOnlyStopWords)
      return { words: [token.text], isCorrected: false, scoresAlone: false };
    const { words, isCorrected } = expandToken(index, token.text);
    return { words, isCorrected, scoresAlone: true };
  });
}

/** Finds every keyword in `tokens`. A phrase may have stop words between its own words. */
function findKeywordMatches(root: KeywordTrie, tokens: ExpandedToken[]): KeywordMatch[] {
  const matches: KeywordMatch[] = [];

  function extendMatch(
    node: KeywordTrie,
    position: number,
    mask: number,
    isUncorrected: boolean
  ): void {
    const token = tokens[position];
    if (!token || !node.children) return;
    const isInsidePhrase = mask !== 0;
    const tokenMask = mask | (1 << position);
    const hasUncorrectedToken = isUncorrected || (token.scoresAlone && !token.isCorrected);

    for (const word of token.words) {
      const child = node.children.get(word);
      if (!child) continue;
      if (child.values.length > 0 && (token.scoresAlone || isInsidePhrase)) {
        matches.push({
          ranks: child.values,
          tokenMask,
          hasUncorrectedToken: hasUncorrectedToken || !token.isCorrected,
        });
      }
      extendMatch(child, position + 1, tokenMask, hasUncorrectedToken);
    }
    if (isInsidePhrase && !token.scoresAlone) extendMatch(node, position + 1, mask, isUncorrected);
  }

  tokens.forEach((_, position) => extendMatch(root, position, 0, false));
  return matches;
}

/** Scores each situation that matches at least one token. A token counts once per situation. */
export function scoreSituations(index: SearchIndex, tokens: Token[]): SituationScore[] {
  const scores: SituationScore[] = [];
  const scoresByRank = new Array<SituationScore | undefined>(index.situations.length);

  for (const { ranks, tokenMask, hasUncorrectedToken } of findKeywordMatches(
    index.keywords,
    expandTokens(index, tokens)
  )) {
    const tokenCount = countBits(tokenMask);
    const rarity = 1 / ranks.length;
    for (const rank of ranks) {
      const score = scoresByRank[rank];
      if (score) {
        score.tokenMask |= tokenMask;
        score.tokenCount = countBits(score.tokenMask);
        score.rarity += rarity;
        score.hasUncorrectedMatch ||= hasUncorrectedToken;
      } else {
        const firstScore = {
          situation: index.situations[rank]!,
          rank,
          tokenMask,
          tokenCount,
          rarity,
          hasUncorrectedMatch: hasUncorrectedToken,
        };
        scoresByRank[rank] = firstScore;
        scores.push(firstScore);
      }
    }
  }
  return scores;
}
