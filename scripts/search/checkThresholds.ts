import type { Ratio, Summary } from './scoreQueries';

const ENGLISH_MINIMUMS = { firstResult: 0.9, withAlternatives: 0.98, distressSensitive: 1 };
const OTHER_MINIMUMS = { firstResult: 0.88, withAlternatives: 0.96, distressSensitive: 1 };
const MAX_EVERYDAY_FLAGGED = 0.02;

export function formatRatio({ count, total }: Ratio): string {
  return total === 0 ? 'none' : `${((100 * count) / total).toFixed(1)}% (${count}/${total})`;
}

/** Returns one message per measure of `summary` that misses the threshold for `language`. */
export function checkThresholds(summary: Summary, language: string): string[] {
  const minimums = language === 'en' ? ENGLISH_MINIMUMS : OTHER_MINIMUMS;
  const errors = (['firstResult', 'withAlternatives', 'distressSensitive'] as const)
    .filter(measure => summary[measure].count < summary[measure].total * minimums[measure])
    .map(
      measure =>
        `${measure} is ${formatRatio(summary[measure])}, expected at least ${minimums[measure] * 100}%`
    );
  const { everydayFlagged } = summary;
  if (everydayFlagged.count > everydayFlagged.total * MAX_EVERYDAY_FLAGGED) {
    errors.push(
      `everydayFlagged is ${formatRatio(everydayFlagged)}, expected at most ${MAX_EVERYDAY_FLAGGED * 100}%`
    );
  }
  return errors;
}
