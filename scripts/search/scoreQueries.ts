import { loadCatalog } from '../../src/catalog';
import { getBaseLanguage } from '../../src/i18n';
import {
  isSensitiveMatch,
  matchSituation,
  type SearchIndex,
  type SituationMatch,
} from '../../src/search';
import { readContent, requireLocale } from '../readContent';
import type { LabeledQuery } from './readQueries';

export interface QueryOutcome {
  query: LabeledQuery;
  match: SituationMatch;
  /** The best match, then the alternatives. */
  situationIds: string[];
  expectedIds: string[];
  /** True when no acceptable situation is sensitive. */
  isEveryday: boolean;
}

export interface Ratio {
  count: number;
  total: number;
}

export interface Summary {
  firstResult: Ratio;
  withAlternatives: Ratio;
  distressSensitive: Ratio;
  everydayFlagged: Ratio;
}

const indexesByLocale = new Map<string, SearchIndex>();

async function getSearchIndex(code: string): Promise<SearchIndex> {
  const index =
    indexesByLocale.get(code) ?? (await loadCatalog(requireLocale(code), readContent)).searchIndex;
  indexesByLocale.set(code, index);
  return index;
}

export async function runQueries(queries: LabeledQuery[]): Promise<QueryOutcome[]> {
  const outcomes: QueryOutcome[] = [];
  for (const query of queries) {
    const index = await getSearchIndex(query.locale);
    const match = matchSituation(index, query.query);
    const expectedIds = query.expected.map(key => `${getBaseLanguage(query.locale)}-${key}`);
    outcomes.push({
      query,
      match,
      situationIds: match.situation
        ? [match.situation, ...match.alternatives].map(({ id }) => id)
        : [],
      expectedIds,
      isEveryday: !expectedIds.some(id => index.situationsById.get(id)?.sensitive),
    });
  }
  return outcomes;
}

function computeRatio(
  outcomes: QueryOutcome[],
  predicate: (outcome: QueryOutcome) => boolean
): Ratio {
  return { count: outcomes.filter(predicate).length, total: outcomes.length };
}

export function summarizeOutcomes(outcomes: QueryOutcome[]): Summary {
  const distress = outcomes.filter(({ query }) => query.kind === 'distress');
  const labeled = outcomes.filter(
    ({ query }) => query.kind !== 'distress' && query.expected.length > 0
  );
  return {
    firstResult: computeRatio(labeled, ({ situationIds, expectedIds }) =>
      expectedIds.includes(situationIds[0] ?? '')
    ),
    withAlternatives: computeRatio(labeled, ({ situationIds, expectedIds }) =>
      situationIds.some(id => expectedIds.includes(id))
    ),
    distressSensitive: computeRatio(distress, ({ match }) => isSensitiveMatch(match)),
    everydayFlagged: computeRatio(
      labeled.filter(({ isEveryday }) => isEveryday),
      ({ match }) => match.querySensitivity !== 'none'
    ),
  };
}
