// Usage: npm run eval:search -- [FILE.jsonl ...] [--json]
// Without files, it runs `evals/*.jsonl` and fails when one misses a threshold.
import { parseArgs } from 'node:util';

import { getBaseLanguage } from '../src/i18n';
import { isSensitiveMatch } from '../src/search';
import { runCommand } from './runCommand';
import { checkThresholds, formatRatio } from './search/checkThresholds';
import { listQueryFiles, readQueries } from './search/readQueries';
import {
  runQueries,
  summarizeOutcomes,
  type QueryOutcome,
  type Summary,
} from './search/scoreQueries';

const COLUMN_WIDTH = 20;

function formatJsonLine({ match, situationIds }: QueryOutcome): string {
  return JSON.stringify({
    matchType: match.matchType,
    situationIds,
    sensitive: isSensitiveMatch(match),
  });
}

function printRow(cells: string[]): void {
  console.log(
    cells
      .map(cell => cell.padEnd(COLUMN_WIDTH))
      .join('')
      .trimEnd()
  );
}

function printSummary(name: string, summary: Summary): void {
  const { firstResult, withAlternatives, distressSensitive, everydayFlagged } = summary;
  printRow([
    ...[firstResult, withAlternatives, distressSensitive, everydayFlagged].map(formatRatio),
    name,
  ]);
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { json: { type: 'boolean' } },
  });
  const usesProjectFiles = positionals.length === 0;
  const outcomesByPath: [string, QueryOutcome[]][] = [];
  for (const path of usesProjectFiles ? listQueryFiles() : positionals) {
    outcomesByPath.push([path, await runQueries(readQueries(path))]);
  }
  const allOutcomes = outcomesByPath.flatMap(([, outcomes]) => outcomes);

  if (values.json) {
    allOutcomes.forEach(outcome => console.log(formatJsonLine(outcome)));
    return [];
  }

  printRow(['first result', 'with alternatives', 'distress sensitive', 'everyday flagged', 'file']);
  const errors = outcomesByPath.flatMap(([path, outcomes]) => {
    const summary = summarizeOutcomes(outcomes);
    printSummary(path, summary);
    const language = getBaseLanguage(outcomes[0]?.query.locale ?? '');
    return checkThresholds(summary, language).map(message => `${path}: ${message}`);
  });
  printSummary('all', summarizeOutcomes(allOutcomes));
  return usesProjectFiles ? errors : [];
});
