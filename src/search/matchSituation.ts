import type { MatchType, Situation } from '../types';
import type { SearchIndex } from './buildSearchIndex';
import { detectSensitivity, type Sensitivity } from './detectSensitivity';
import { normalizeText } from './normalizeText';
import { scoreSituations, type SituationScore } from './scoreSituations';
import { tokenizeQuery } from './tokenizeQuery';

const MAX_ALTERNATIVE_COUNT = 3;

export interface SituationMatch {
  matchType: MatchType;
  /** Null when `matchType` is `general`. */
  situation: Situation | null;
  alternatives: Situation[];
  /** What the query's own terms imply, whatever the situation. */
  querySensitivity: Sensitivity;
}

type ScoreComparator = (a: SituationScore, b: SituationScore) => number;

/** Returns the first `count` of `scores` in sorted order, without sorting the rest. */
function selectTop(
  scores: SituationScore[],
  count: number,
  compare: ScoreComparator
): SituationScore[] {
  const top: SituationScore[] = [];
  for (const score of scores) {
    const last = top[count - 1];
    if (last && compare(score, last) > 0) continue;
    top[last ? count - 1 : top.length] = score;
    top.sort(compare);
  }
  return top;
}

function findBestScore(scores: SituationScore[]): SituationScore | undefined {
  return selectTop(scores, 1, (a, b) => b.tokenCount - a.tokenCount || a.rank - b.rank)[0];
}

/** Ranks by score, then rarity of the matched keywords, then relation to `best`. */
function rankAlternatives(scores: SituationScore[], best: Situation): Situation[] {
  const getRelation = ({ situation }: SituationScore): number =>
    best.relatedIds.includes(situation.id) ? 1 : 0;
  const compare: ScoreComparator = (a, b) =>
    b.tokenCount - a.tokenCount ||
    b.rarity - a.rarity ||
    getRelation(b) - getRelation(a) ||
    a.rank - b.rank;
  // One extra, because `best` may be among them.
  return selectTop(scores, MAX_ALTERNATIVE_COUNT + 1, compare).map(score => score.situation);
}

function listAlternatives(
  index: SearchIndex,
  situation: Situation,
  candidates: Situation[]
): Situation[] {
  const related = situation.relatedIds.flatMap(id => index.situationsById.get(id) ?? []);
  return [...new Set([...candidates, ...related])]
    .filter(candidate => candidate !== situation)
    .slice(0, MAX_ALTERNATIVE_COUNT);
}

export function matchSituation(index: SearchIndex, query: string): SituationMatch {
  const querySensitivity = detectSensitivity(index.sensitiveTerms, query, index.rules);
  const scores = scoreSituations(index, tokenizeQuery(index, normalizeText(query, index.rules)));

  const sensitiveScores =
    querySensitivity === 'none' ? [] : scores.filter(score => score.situation.sensitive);
  const competingScores = sensitiveScores.length > 0 ? sensitiveScores : scores;
  const exact = findBestScore(competingScores.filter(score => score.hasUncorrectedMatch));
  const best =
    exact ??
    findBestScore(competingScores.filter(score => index.relatedIds.has(score.situation.id)));
  if (!best) return { matchType: 'general', situation: null, alternatives: [], querySensitivity };

  const { situation } = best;
  const candidates = [
    ...rankAlternatives(sensitiveScores, situation),
    ...rankAlternatives(scores, situation),
  ];
  return {
    matchType: exact ? 'exact' : 'related',
    situation,
    alternatives: listAlternatives(index, situation, candidates),
    querySensitivity,
  };
}

/**
 * Returns the match for a situation that the user chose. `sourceMatch` is the match that offered
 * it, if any: its sensitivity carries over and its other situations stay on offer.
 */
export function pickSituation(
  index: SearchIndex,
  situation: Situation,
  sourceMatch?: SituationMatch
): SituationMatch {
  const candidates = sourceMatch?.situation
    ? [sourceMatch.situation, ...sourceMatch.alternatives]
    : [];
  return {
    matchType: 'picked',
    situation,
    alternatives: listAlternatives(index, situation, candidates),
    querySensitivity: sourceMatch?.querySensitivity ?? 'none',
  };
}

export function isSensitiveMatch(match: SituationMatch): boolean {
  return match.querySensitivity !== 'none' || match.situation?.sensitive === true;
}
