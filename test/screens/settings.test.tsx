import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import german from '../../content/de.json';
import { ar } from '../../src/i18n/messages/ar';
import { de } from '../../src/i18n/messages/de';
import { buildFavorite, buildSettings } from '../fixtures/records';
import { renderApp, renderAppWithData } from '../renderApp';
import {
  chooseOption,
  closeWheel,
  drawQuery,
  listOptionLabels,
  openTab,
  pressButton,
  turnWheel,
} from '../userActions';

async function renderSettings(overrides = {}) {
  const dependencies = await renderApp(overrides);
  await pressButton('Settings');
  return dependencies;
}

test('the language picker has 17 entries in their own names', async () => {
  await renderSettings();
  const labels = await listOptionLabels('Language');
  expect(labels).toHaveLength(17);
  expect(labels).toEqual(expect.arrayContaining(['Deutsch', 'العربية', '日本語']));
});

test("the region picker lists the language's variants", async () => {
  await renderSettings();
  expect(await listOptionLabels('Region')).toEqual([
    'United Kingdom',
    'United States',
    'Australia',
  ]);
});

test('a language without variants has no region picker', async () => {
  await renderSettings();
  await chooseOption('Language', 'de');
  expect(screen.queryByLabelText(new RegExp(`^${de.settings.region}`))).toBeNull();
});

test('choosing a region saves it', async () => {
  const { userStore } = await renderSettings();
  await chooseOption('Region', 'en-AU');
  expect(userStore.readJson('settings').locale).toBe('en-AU');
});

test('a language change applies at once and leaves the user in Settings', async () => {
  await renderSettings();
  await chooseOption('Language', 'de');
  expect(screen.getByRole('heading', { name: de.settings.title })).toBeOnTheScreen();
});

test('a language change resets Find to the new categories', async () => {
  await renderApp();
  await drawQuery('late meeting');
  await pressButton('Settings');
  await chooseOption('Language', 'de');
  await pressButton(de.common.back);
  expect(screen.getByRole('button', { name: german.categories[0].title })).toBeOnTheScreen();
});

test('a failed write keeps the language', async () => {
  const { userStore } = await renderSettings();
  userStore.shouldFailSave = true;
  await chooseOption('Language', 'de');
  expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  expect(screen.getByText('English', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('choosing Arabic sets the direction and asks for a restart', async () => {
  const { layoutDirection } = await renderSettings();
  await chooseOption('Language', 'ar');
  expect(layoutDirection.setPreferred).toHaveBeenLastCalledWith('rtl');
  expect(screen.getByText(ar.settings.restartMessage)).toBeOnTheScreen();
});

test('returning to the active direction asks for no restart', async () => {
  await renderSettings();
  await chooseOption('Language', 'ar');
  await pressButton(ar.common.ok);
  await chooseOption(ar.settings.language, 'en');
  expect(screen.queryByText('Restart to finish')).toBeNull();
});

test('an English favourite reads left to right in an Arabic interface', async () => {
  await renderAppWithData({
    settings: buildSettings({ locale: 'ar' }),
    favorites: [buildFavorite()],
  });
  await openTab(ar.tabs.favorites);
  expect(screen.getByText('Nearly there.')).toHaveStyle({ writingDirection: 'ltr' });
});

test('About covers offline use, data and the audience', async () => {
  await renderSettings();
  expect(
    screen.getAllByText(/^(Works offline|No data collected|Know your audience)$/)
  ).toHaveLength(3);
});

if (Platform.OS === 'ios') {
  test('the iOS wheel changes nothing before Done', async () => {
    const { userStore } = await renderSettings();
    await turnWheel('Language', 'de');
    expect(userStore.readJson('settings').locale).toBe('en');
  });

  test('closing the iOS wheel without Done discards its value', async () => {
    await renderSettings();
    await turnWheel('Language', 'de');
    await closeWheel(screen.getByTestId('ios_modal_top'));
    expect(screen.getByRole('button', { name: 'Language' })).toHaveAccessibilityValue({
      text: 'English',
    });
  });
}
