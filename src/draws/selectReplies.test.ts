import { selectReplies } from '.';
import { createSeededRandom } from '../../test/fakes';
import { buildReplies } from '../../test/fixtures/content';

const FULL_POOL = [...buildReplies('s', 'practical', 6), ...buildReplies('s', 'playful', 6)];
const GENERAL_POOL = [...buildReplies(null, 'practical', 4), ...buildReplies(null, 'playful', 4)];

/** Makes one draw per entry of `tones`, and returns the replies of each. */
function drawSequence(tones: string[], options = {}) {
  const getRandomNumber = createSeededRandom(7);
  let usage = { previousIds: [], usedIds: [] };
  return tones.map(tone => {
    const selection = selectReplies({
      pool: FULL_POOL,
      generalPool: GENERAL_POOL,
      localeCode: 'en',
      tone,
      usage,
      getRandomNumber,
      ...options,
    });
    usage = selection.usage;
    return selection.replies;
  });
}

test.each(['practical', 'playful'])('tone %s draws three replies of that tone', tone => {
  expect(drawSequence([tone])[0].map(reply => reply.tone)).toEqual([tone, tone, tone]);
});

test('mix alternates between one and two playful replies', () => {
  const playfulCounts = drawSequence(Array(4).fill('mix')).map(
    replies => replies.filter(reply => reply.tone === 'playful').length
  );
  expect(playfulCounts).toEqual([1, 2, 1, 2]);
});

test('four mix draws show all twelve replies', () => {
  expect(new Set(drawSequence(Array(4).fill('mix')).flat()).size).toBe(12);
});

test('the previous draw stays out across a reshuffle', () => {
  const [, second, third] = drawSequence(Array(3).fill('practical'));
  expect(new Set([...second, ...third]).size).toBe(6);
});

test('avoiding the previous draw outranks having both tones', () => {
  const pool = [...buildReplies('s', 'practical', 6), ...buildReplies('s', 'playful', 1)];
  const [, second] = drawSequence(['mix', 'mix'], { pool });
  expect(second.map(reply => reply.tone)).toEqual(['practical', 'practical', 'practical']);
});

test('regional replies come before base replies', () => {
  const regionalReplies = buildReplies('s', 'practical', 3, 'en-US');
  const [replies] = drawSequence(['practical'], {
    pool: [...FULL_POOL, ...regionalReplies],
    localeCode: 'en-US',
  });
  expect(new Set(replies)).toEqual(new Set(regionalReplies));
});

test('a pool of one is topped up with general replies of the same tone', () => {
  const [replies] = drawSequence(['practical'], { pool: buildReplies('s', 'practical', 1) });
  expect(replies.map(reply => [reply.situationId, reply.tone])).toEqual([
    ['s', 'practical'],
    [null, 'practical'],
    [null, 'practical'],
  ]);
});

test('with fewer than three replies in all, it returns what exists', () => {
  const pool = buildReplies('s', 'practical', 2);
  expect(new Set(drawSequence(['mix'], { pool, generalPool: [] })[0])).toEqual(new Set(pool));
});
