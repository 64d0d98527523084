import { findLocale, loadBundledContent, LOCALES } from '../../src/catalog';
import { createFavorite, MAX_FAVORITE_COUNT } from '../../src/favorites';
import { FakeUserStore, START_TIME } from '../fakes';
import { buildSettings } from '../fixtures/records';
import { flushWrites, launchStore } from '../launchStore';

const ANDROID_CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

test('replies and tone change before their writes finish', async () => {
  const { getState, userStore } = await launchStore();
  userStore.beforeSave = () => new Promise(() => {});
  getState().setTone('playful');
  getState().drawForQuery('late');
  expect(getState().result.draw.toneSnapshots).toEqual(['playful', 'playful', 'playful']);
});

test('a draw whose write fails stays on screen and out of the history', async () => {
  const { getState, userStore } = await launchStore();
  userStore.shouldFailSave = true;
  getState().drawForQuery('late');
  await flushWrites(getState);
  expect(getState()).toMatchObject({
    result: { draw: { query: 'late' } },
    draws: [],
    toast: { kind: 'saveFailed' },
  });
});

test('a sensitive draw records the tone practical and keeps lastTone', async () => {
  const { getState, userStore } = await launchStore();
  getState().drawForQuery('grandma died');
  await flushWrites(getState);
  expect([userStore.readJson('draws')[0].tone, userStore.readJson('settings').lastTone]).toEqual([
    'practical',
    'mix',
  ]);
});

test('a stored query has at most 100 characters', async () => {
  const { getState } = await launchStore();
  getState().drawForQuery('😅'.repeat(10_000));
  expect(getState().result.draw.query).toBe('😅'.repeat(100));
});

test('the first draw after a restart avoids the last one before it', async () => {
  const before = await launchStore();
  before.getState().drawForQuery('late');
  await flushWrites(before.getState);
  const after = await launchStore({ userStore: before.userStore });
  after.getState().drawForQuery('late');
  expect(new Set([before, after].flatMap(app => app.getState().result.draw.replyIds)).size).toBe(6);
});

test('the later of two overlapping language changes wins', async () => {
  const { getState } = await launchStore();
  await Promise.all(['pt-BR', 'ja'].map(code => getState().changeLocale(findLocale(code))));
  expect(getState()).toMatchObject({ locale: { code: 'ja' }, settings: { locale: 'ja' } });
});

test('launch loads only the active locale and its fallback', async () => {
  const loadLocaleContent = jest.fn(loadBundledContent);
  await launchStore({
    userStore: new FakeUserStore({ settings: buildSettings({ locale: 'pt-BR' }) }),
    loadLocaleContent,
  });
  expect(loadLocaleContent.mock.calls).toEqual([['pt-BR'], ['pt']]);
});

test('a full list of the longest replies fits in what Android can read back', async () => {
  const files = await Promise.all(LOCALES.map(({ code }) => loadBundledContent(code)));
  const recordSizes = files.flatMap(({ replies, situations }) =>
    replies.map(reply => {
      const situationTitle = situations.find(({ id }) => id === reply.situationId)?.title ?? null;
      return Buffer.byteLength(
        `${JSON.stringify(createFavorite({ ...reply, replyId: reply.id, situationTitle }, 'x'.repeat(36), START_TIME))},`
      );
    })
  );
  const largestSizes = recordSizes.sort((a, b) => b - a).slice(0, MAX_FAVORITE_COUNT);
  expect(largestSizes.reduce((sum, size) => sum + size)).toBeLessThan(ANDROID_CURSOR_WINDOW_BYTES);
});
