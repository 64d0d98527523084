import { listDrawReplies } from '../../src/draws';
import { FakeUserStore } from '../fakes';
import { buildContent, buildSituation, createContentLoader } from '../fixtures/content';
import { buildDraw, buildFavorite, buildSettings } from '../fixtures/records';
import draws from '../fixtures/storage-v1/draws.json';
import favorites from '../fixtures/storage-v1/favorites.json';
import settings from '../fixtures/storage-v1/settings.json';
import { launchStore } from '../launchStore';

// The files in storage-v1 are what release 1.0.0 wrote. Never edit them.
test('values in storage format 1 load whole', async () => {
  const { getState } = await launchStore({
    userStore: new FakeUserStore({ favorites, draws, settings }),
  });
  expect(getState()).toMatchObject({
    favorites,
    draws,
    locale: { code: settings.locale },
    tone: settings.lastTone,
    isCorruptNoticeVisible: false,
  });
});

describe('a content update that removes the saved replies and their situations', () => {
  function launchAfterUpdate() {
    const en = buildContent({
      meta: { version: 2, generatedAt: '2028-01-01T00:00:00Z' },
      situations: [buildSituation('new')],
    });
    return launchStore({
      userStore: new FakeUserStore({ favorites, draws, settings }),
      loadLocaleContent: createContentLoader({ en }),
    });
  }

  test('favourites and history survive', async () => {
    expect((await launchAfterUpdate()).getState()).toMatchObject({ favorites, draws });
  });

  test('contentVersionSeen records the new version', async () => {
    expect((await launchAfterUpdate()).userStore.readJson('settings')).toEqual({
      ...settings,
      contentVersionSeen: 2,
    });
  });

  test('a removed reply can still be saved from the history', async () => {
    const { getState } = await launchAfterUpdate();
    await getState().toggleFavorite(listDrawReplies(draws[0])[2]);
    expect(getState().favorites.map(favorite => favorite.textSnapshot)).toContain(
      draws[0].textSnapshots[2]
    );
  });
});

test('records in a locale that is no longer shipped survive', async () => {
  const records = {
    favorites: [buildFavorite({ locale: 'sv' })],
    draws: [buildDraw({ locale: 'sv' })],
  };
  const { getState } = await launchStore({
    userStore: new FakeUserStore({ ...records, settings: buildSettings({ locale: 'sv' }) }),
  });
  expect(getState()).toMatchObject({
    ...records,
    locale: { code: 'en' },
    isCorruptNoticeVisible: false,
  });
});
