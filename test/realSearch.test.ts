import { findLocale, loadBundledContent, loadCatalog, LOCALES } from '../src/catalog';
import { matchSituation } from '../src/search';

async function loadIndex(code: string) {
  return (await loadCatalog(findLocale(code), loadBundledContent)).searchIndex;
}

describe.each(['en', 'en-US', 'en-AU'])('%s', code => {
  test.each([
    ['late', /^en-work-late$/],
    ['late meeting', /^en-work-late$/],
    ['cancel', /^en-friends-cancel$/],
    ['sick', /^en-work-sick$/],
    ['ex', /^en-breakup-/],
    ['cancel dinner', /^en-friends-cancel$/],
    ['cancel dinner grandma died', /^en-friends-cancel-emergency$/],
  ])('"%s" matches %s', async (query, expectedId) => {
    expect(matchSituation(await loadIndex(code), query).situation.id).toMatch(expectedId);
  });
});

test('"phone died" is not sensitive', async () => {
  expect(matchSituation(await loadIndex('en'), 'phone died').querySensitivity).toBe('none');
});

describe.each(LOCALES.map(locale => locale.code))('%s', code => {
  let index;
  beforeAll(async () => {
    index = await loadIndex(code);
  });

  test('queries without a known word give general replies', () => {
    const queries = ['', '   ', '😅🙈', '?!…', 'zzqx', 'zzqx'.repeat(2500)];
    expect(queries.filter(query => matchSituation(index, query).matchType !== 'general')).toEqual(
      []
    );
  });

  test("each situation's own title suggests it", () => {
    const unreachable = index.situations.filter(situation => {
      const match = matchSituation(index, situation.title);
      return ![match.situation, ...match.alternatives].includes(situation);
    });
    expect(unreachable.map(({ id }) => id)).toEqual([]);
  });
});
