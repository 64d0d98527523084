import { screen } from '@testing-library/react-native';
import { StatusBar, useColorScheme } from 'react-native';

import { loadBundledContent } from '../../src/catalog';
import * as CategoryGridModule from '../../src/components/CategoryGrid';
import { ja } from '../../src/i18n/messages/ja';
import { FakeUserStore } from '../fakes';
import { buildFavorite } from '../fixtures/records';
import { renderApp, renderAppWithData } from '../renderApp';
import { drawQuery, getReplyTexts, openTab, pressButton } from '../userActions';

const CORRUPT_NOTICE = 'Some saved data was reset';

async function renderWithUnreadableFavorites() {
  const userStore = new FakeUserStore({ favorites: [buildFavorite()] });
  userStore.unreadableKeys = ['favorites'];
  return renderApp({ userStore });
}

test('the first launch uses the device language', async () => {
  await renderApp({ getDeviceLocales: () => [{ languageCode: 'ja', countryCode: 'JP' }] });
  expect(screen.getByRole('heading', { name: ja.find.title })).toBeOnTheScreen();
});

test('the first frame has the theme background while storage loads', async () => {
  useColorScheme.mockReturnValueOnce('dark');
  await renderApp({ userStore: { load: () => new Promise(() => {}) } });
  expect(screen.root).toHaveStyle({ backgroundColor: '#101418' });
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
});

test('a corrupt store is reported at one launch only', async () => {
  const { userStore } = await renderAppWithData({ favorites: '[{' });
  expect(screen.getByText(CORRUPT_NOTICE)).toBeOnTheScreen();
  screen.unmount();

  await renderApp({ userStore });
  expect(screen.queryByText(CORRUPT_NOTICE)).toBeNull();
});

test('after a rejected read, "Try again" opens the data whole', async () => {
  const { userStore } = await renderWithUnreadableFavorites();
  userStore.unreadableKeys = [];
  await pressButton('Try again');
  await openTab('Favourites');
  expect(getReplyTexts()).toEqual(['Nearly there.']);
});

test('"Start fresh" opens the app for drawing and copying even if its write fails', async () => {
  const { userStore, clipboard } = await renderWithUnreadableFavorites();
  userStore.shouldFailSave = true;
  await pressButton('Start fresh');
  await drawQuery('late meeting');
  await pressButton('Copy reply 1');
  expect(clipboard.text).toBe(getReplyTexts()[0]);
});

describe('unexpected errors', () => {
  let spies;
  beforeEach(() => {
    spies = [jest.spyOn(console, 'error').mockImplementation()];
  });
  afterEach(() => spies.forEach(spy => spy.mockRestore()));

  test('a failed launch can be retried', async () => {
    await renderApp({
      loadLocaleContent: jest
        .fn(loadBundledContent)
        .mockRejectedValueOnce(new Error('Out of memory')),
    });
    await pressButton('Try again');
    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  });

  test('a render error can be retried', async () => {
    const gridSpy = jest.spyOn(CategoryGridModule, 'CategoryGrid').mockImplementation(() => {
      throw new Error('Render failed');
    });
    await renderApp();
    gridSpy.mockRestore();
    await pressButton('Try again');
    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  });
});
