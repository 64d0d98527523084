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

const compareForBestMatch: ScoreComparator = (a, b) =>
  b.tokenCount - a.tokenCount || a.rank - b.rank;
const compareForAlternative: ScoreComparator = (a, b) =>
  b.tokenCount - a.tokenCount || b.rarity - a.rarity || a.rank - b.rank;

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

function listAlternatives(
  index: SearchIndex,
  situation: Situation,
  candidates: (Situation | null | undefined)[]
): Situation[] {
  const related = situation.relatedIds.map(id => index.situationsById.get(id));
  return [...new Set([...candidates, ...related])]
    .filter((candidate): candidate is Situation => Boolean(candidate) && candidate !== situation)
    .slice(0, MAX_ALTERNATIVE_COUNT);
}

export function matchSituation(index: SearchIndex, query: string): SituationMatch {
  const normalizedQuery = normalizeText(query, index.rules);
  const querySensitivity = detectSensitivity(index.sensitiveTerms, normalizedQuery, index.rules);
  const scores = scoreSituations(index, tokenizeQuery(index, normalizedQuery));

  const getSituation = (score: SituationScore): Situation | undefined =>
    index.situations[score.rank];
  const sensitiveScores =
    querySensitivity === 'none' ? [] : scores.filter(score => getSituation(score)?.sensitive);
  const preferredScores = sensitiveScores.length > 0 ? sensitiveScores : scores;

  const exactScores = preferredScores.filter(score => score.hasUncorrectedMatch);
  const competingScores =
    exactScores.length > 0
      ? exactScores
      : preferredScores.filter(score => index.relatedIds.has(getSituation(score)?.id ?? ''));
  const [situation] = selectTop(competingScores, 1, compareForBestMatch).map(getSituation);
  if (!situation)
    return { matchType: 'general', situation: null, alternatives: [], querySensitivity };

  const candidates = [sensitiveScores, scores].flatMap(group =>
    selectTop(group, MAX_ALTERNATIVE_COUNT + 1, compareForAlternative).map(getSituation)
  );
  return {
    matchType: exactScores.length > 0 ? 'exact' : 'related',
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
  const candidates = sourceMatch ? [sourceMatch.situation, ...sourceMatch.alternatives] : [];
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
