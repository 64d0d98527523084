import { FakeUserStore } from '../fakes';
import { buildDraws, buildFavorites, buildSettings } from '../fixtures/records';
import { launchStore } from '../launchStore';

const STORED = {
  favorites: buildFavorites(2),
  draws: buildDraws(2),
  settings: buildSettings({ locale: 'de', lastTone: 'playful' }),
};
const EMPTY = { favorites: [], draws: [], settings: buildSettings() };
const KEYS = Object.keys(STORED);

function launchWithValues(values, unreadableKeys = []) {
  const userStore = new FakeUserStore({ ...STORED, ...values });
  userStore.unreadableKeys = unreadableKeys;
  return launchStore({ userStore });
}

function readAllKeys(userStore) {
  return Object.fromEntries(KEYS.map(key => [key, userStore.readJson(key)]));
}

describe.each(KEYS)('%s', key => {
  test.each([
    ['truncated', JSON.stringify(STORED[key]).slice(0, -5)],
    ['empty', ''],
    ['null', 'null'],
    ['wrongly typed', '{"length":1}'],
  ])('a %s value resets only its own key, with a notice', async (_, text) => {
    const { getState, userStore } = await launchWithValues({ [key]: text });
    expect(readAllKeys(userStore)).toEqual({ ...STORED, [key]: EMPTY[key] });
    expect(getState().isCorruptNoticeVisible).toBe(true);
  });

  test('a rejected read shows the error state and overwrites nothing', async () => {
    const { getState, userStore } = await launchWithValues({}, [key]);
    expect(getState().launchStatus).toBe('readError');
    expect(readAllKeys(userStore)).toEqual(STORED);
  });

  test('starting fresh recreates only the unreadable key', async () => {
    const { getState, userStore } = await launchWithValues({}, [key]);
    await getState().startFresh();
    expect(readAllKeys(userStore)).toEqual({ ...STORED, [key]: EMPTY[key] });
  });

  test('starting fresh keeps a key that has become readable', async () => {
    const { getState, userStore } = await launchWithValues({}, [key]);
    userStore.unreadableKeys = [];
    await getState().startFresh();
    expect(readAllKeys(userStore)).toEqual(STORED);
  });
});

test.each([
  ['favorites', null],
  ['favorites', { ...STORED.favorites[0], id: 'x', savedAt: 'yesterday' }],
  ['draws', { ...STORED.draws[0], id: 'x', tone: 5 }],
  ['draws', { ...STORED.draws[0], id: 'x', textSnapshots: ['Only one'] }],
])('an invalid record in %s drops only that record, with a notice', async (key, record) => {
  const [first, second] = STORED[key];
  const { getState, userStore } = await launchWithValues({ [key]: [first, record, second] });
  expect(readAllKeys(userStore)).toEqual(STORED);
  expect(getState().isCorruptNoticeVisible).toBe(true);
});

test('unknown fields are not an error', async () => {
  const { getState } = await launchWithValues({
    favorites: STORED.favorites.map(favorite => ({ ...favorite, note: 'x' })),
    settings: { ...STORED.settings, theme: 'dark' },
  });
  expect(getState()).toMatchObject({ ...STORED, isCorruptNoticeVisible: false });
});
