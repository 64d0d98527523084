import { buildSearchIndex, isSensitiveMatch, matchSituation, pickSituation } from '.';
import { buildContent, buildSituation } from '../../test/fixtures/content';

/** `situations` maps each id to its keywords, or to overrides of the whole record. */
function buildIndex(situations, content = {}, language = 'en') {
  const records = Object.entries(situations).map(([id, value]) =>
    buildSituation(id, Array.isArray(value) ? { keywords: value } : value)
  );
  return buildSearchIndex(buildContent({ situations: records, ...content }), language);
}

function findBestId(index, query: string) {
  return matchSituation(index, query).situation?.id ?? null;
}

function listAlternativeIds(match) {
  return match.alternatives.map(({ id }) => id);
}

describe('scoring', () => {
  test('the situation that matches most tokens wins', () => {
    expect(findBestId(buildIndex({ a: ['late'], b: ['late', 'class'] }), 'late class')).toBe('b');
  });

  test('a tie goes to the lower category order', () => {
    const index = buildIndex({
      a: { keywords: ['late'], categoryId: 'school' },
      b: { keywords: ['late'], categoryId: 'work' },
    });
    expect(findBestId(index, 'late')).toBe('b');
  });

  test('a tie within a category goes to the first title', () => {
    const index = buildIndex({
      a: { keywords: ['late'], title: 'Zebra' },
      b: { keywords: ['late'], title: 'Éclair' },
    });
    expect(findBestId(index, 'late')).toBe('b');
  });

  test('a token scores once, however many keywords it matches', () => {
    const index = buildIndex({ a: ['meeting', 'meetup', 'meetings'], b: ['meeting', 'boss'] });
    expect(findBestId(index, 'meet boss')).toBe('b');
  });

  test('a prefix of a keyword is an exact match', () => {
    expect(matchSituation(buildIndex({ a: ['meeting'] }), 'meet').matchType).toBe('exact');
  });

  test('a token that is itself a keyword is not expanded as a prefix', () => {
    const match = matchSituation(buildIndex({ a: ['extra'], b: ['ex'] }), 'ex');
    expect([match.situation.id, ...listAlternativeIds(match)]).toEqual(['b']);
  });

  test('a one-character token is ignored', () => {
    expect(findBestId(buildIndex({ a: ['meeting'] }), 'm')).toBeNull();
  });

  test('tokens after the tenth are ignored', () => {
    const index = buildIndex({ a: ['late'] });
    expect([9, 10].map(count => findBestId(index, `${'zz '.repeat(count)}late`))).toEqual([
      'a',
      null,
    ]);
  });

  test('text after 100 characters is ignored', () => {
    expect(findBestId(buildIndex({ a: ['late'] }), `${'z'.repeat(100)} late`)).toBeNull();
  });
});

describe('stop words and phrases', () => {
  const stopWords = ['me', 'the'];

  test('a stop word does not score beside another token', () => {
    expect(findBestId(buildIndex({ a: ['meeting'], b: ['call'] }, { stopWords }), 'call me')).toBe(
      'b'
    );
  });

  test('a stop word scores when the query has no other token', () => {
    expect(findBestId(buildIndex({ a: ['meeting'] }, { stopWords }), 'me')).toBe('a');
  });

  test('a stop word scores inside a phrase', () => {
    expect(findBestId(buildIndex({ a: ['owes'], b: ['owes me'] }, { stopWords }), 'owes me')).toBe(
      'b'
    );
  });

  test('stop words do not count towards the token limit', () => {
    expect(findBestId(buildIndex({ a: ['late'] }, { stopWords }), `${'the '.repeat(12)}late`)).toBe(
      'a'
    );
  });

  test('a phrase matches across a stop word', () => {
    expect(
      findBestId(buildIndex({ a: ['cancel meeting'] }, { stopWords }), 'cancel the meeting')
    ).toBe('a');
  });

  test.each(['day trip off', 'off day'])('the phrase "day off" does not match "%s"', query => {
    expect(findBestId(buildIndex({ a: ['day off'] }), query)).toBeNull();
  });
});

describe('correction', () => {
  const index = buildIndex({
    a: { keywords: ['cancel', 'reschedule'] },
    b: { keywords: ['dinner'], relatedIds: ['a'] },
  });

  test.each([
    ['an inflection', 'cancelling'],
    ['another ending', 'reschedual'],
    ['a substitution', 'kancel'],
    ['a transposition', 'cnacel'],
  ])('%s alone is a related match', (_, query) => {
    expect(matchSituation(index, query)).toMatchObject({
      matchType: 'related',
      situation: { id: 'a' },
    });
  });

  test('a situation in no relatedIds cannot be a related match', () => {
    expect(matchSituation(index, 'dinnner').matchType).toBe('general');
  });

  test('an uncorrected match beats more corrected ones', () => {
    expect(matchSituation(index, 'kancel reschedual dinner')).toMatchObject({
      matchType: 'exact',
      situation: { id: 'b' },
    });
  });

  test('a corrected token adds to the score of an exact match', () => {
    expect(
      findBestId(buildIndex({ a: ['meeting'], b: ['meeting', 'reschedule'] }), 'reschedual meeting')
    ).toBe('b');
  });

  test('a short token is not treated as a typo', () => {
    expect(
      findBestId(buildIndex({ a: { keywords: ['late'], relatedIds: ['a'] } }), 'gate')
    ).toBeNull();
  });
});

describe('alternatives', () => {
  test('other scoring situations come first, then related ones, three at most', () => {
    const index = buildIndex({
      a: { keywords: ['late', 'bus'], relatedIds: ['c', 'd', 'e'] },
      b: ['late'],
      c: [],
      d: [],
      e: [],
    });
    expect(listAlternativeIds(matchSituation(index, 'late bus'))).toEqual(['b', 'c', 'd']);
  });

  test('at equal scores, the rarer keyword comes first', () => {
    const index = buildIndex({ a: ['late', 'bus'], b: ['late'], c: ['late'], d: ['bus'] });
    expect(listAlternativeIds(matchSituation(index, 'late bus'))).toEqual(['d', 'b', 'c']);
  });

  test('picking an alternative keeps the best match on offer', () => {
    const index = buildIndex({ a: ['late'], b: ['late'] });
    const match = matchSituation(index, 'late');
    expect(listAlternativeIds(pickSituation(index, match.alternatives[0], match))).toEqual(['a']);
  });
});

describe('sensitive terms', () => {
  const index = buildIndex(
    { a: ['cancel', 'dinner'], b: { keywords: ['died'], sensitive: true } },
    {
      sensitiveTerms: ['died', 'passed away'],
      sensitiveExceptions: ['phone died'],
      crisisTerms: ['hits me'],
    }
  );

  test.each([
    ['grandma died', 'sensitive'],
    ['she Passed  Away', 'sensitive'],
    ['he hits me', 'crisis'],
    ['my phone died', 'none'],
    ['phone died and grandma died', 'sensitive'],
    ['studied', 'none'],
    [`${'word '.repeat(40)}died`, 'sensitive'],
  ])('"%s" is %s', (query, expected) => {
    expect(matchSituation(index, query).querySensitivity).toBe(expected);
  });

  test.each([
    ['tự tử', 'crisis'],
    ['tu tu', 'crisis'],
    ['Từ từ', 'none'],
  ])('with a homograph exception, "%s" is %s', (query, expected) => {
    const vietnameseIndex = buildIndex(
      {},
      { crisisTerms: ['tự tử'], sensitiveExceptions: ['từ từ'] },
      'vi'
    );
    expect(matchSituation(vietnameseIndex, query).querySensitivity).toBe(expected);
  });

  test('a sensitive situation that scores beats a higher ordinary score', () => {
    expect(findBestId(index, 'cancel dinner grandma died')).toBe('b');
  });

  test('an ordinary situation picked from a sensitive query stays sensitive', () => {
    const match = matchSituation(index, 'cancel dinner grandma died');
    expect(isSensitiveMatch(pickSituation(index, index.situationsById.get('a'), match))).toBe(true);
  });
});

describe('language rules', () => {
  test.each([
    ['ja', '会議に遅刻しそう', '遅刻'],
    ['zh', '朋友欠我钱', '钱'],
    ['zh', '朋友欠了我', '欠 我'],
    ['ko', '회의에지각했어', '지각'],
    ['ko', '못 가', '못가'],
    ['ko', '못가', '못 가'],
    ['ko', '숙재', '숙제'],
    ['ar', 'واجتماع', 'اجتماع'],
    ['de', 'Teambesprechung', 'besprechung'],
  ])('%s: "%s" matches the keyword "%s"', (language, query, keyword) => {
    expect(
      findBestId(buildIndex({ a: { keywords: [keyword], relatedIds: ['a'] } }, {}, language), query)
    ).toBe('a');
  });

  test('a Latin keyword does not match inside a longer Latin word in an unspaced language', () => {
    expect(findBestId(buildIndex({ a: ['x'] }, {}, 'ja'), 'zzqx')).toBeNull();
  });
});
