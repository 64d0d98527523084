import { checkThresholds } from './checkThresholds';
import { runQueries, summarizeOutcomes } from './scoreQueries';

async function summarizeQueries(...queries) {
  return summarizeOutcomes(
    await runQueries(
      queries.map(([query, expected, kind = 'keywords']) => ({
        locale: 'en',
        query,
        expected,
        kind,
      }))
    )
  );
}

test('an alternative counts only towards withAlternatives', async () => {
  const summary = await summarizeQueries(
    ['late', ['work-late']],
    ['late', ['friends-late']],
    ['zzqx', ['work-late']]
  );
  expect(summary).toMatchObject({
    firstResult: { count: 1, total: 3 },
    withAlternatives: { count: 2, total: 3 },
  });
});

test('a distress query that is not sensitive misses the threshold', async () => {
  const summary = await summarizeQueries(['late', [], 'distress']);
  expect(checkThresholds(summary, 'en')).toEqual([
    expect.stringContaining('distressSensitive is 0.0%'),
  ]);
});

test('a flagged everyday query misses the threshold', async () => {
  const summary = await summarizeQueries(['late funeral', ['work-late']]);
  expect(checkThresholds(summary, 'en')).toContainEqual(
    expect.stringContaining('everydayFlagged is 100.0%')
  );
});
