import type { Situation } from '../types';
import type { SearchIndex } from './buildSearchIndex';
import { findKeywordMatches } from './findKeywordMatches';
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

function countBits(mask: number): number {
  let count = 0;
  for (let remaining = mask; remaining !== 0; remaining &= remaining - 1) count++;
  return count;
}

/** Scores each situation that matches at least one token. A token counts once per situation. */
export function scoreSituations(index: SearchIndex, tokens: Token[]): SituationScore[] {
  const scores: SituationScore[] = [];
  const scoresByRank = new Array<SituationScore | undefined>(index.situations.length);

  for (const { ranks, tokenMask, hasUncorrectedToken } of findKeywordMatches(index, tokens)) {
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
