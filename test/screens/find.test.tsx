import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildContent, buildSituation, createContentLoader } from '../fixtures/content';
import { buildSettings } from '../fixtures/records';
import { advanceTime, renderApp, renderAppWithData } from '../renderApp';
import { drawQuery, openTab, press, pressButton, typeText } from '../userActions';

test('the tone defaults to Mix', async () => {
  await renderApp();
  expect(screen.getByRole('radio', { name: 'Mix' })).toBeChecked();
});

test('the last tone is selected at launch', async () => {
  await renderAppWithData({ settings: buildSettings({ lastTone: 'playful' }) });
  expect(screen.getByRole('radio', { name: 'Playful' })).toBeChecked();
});

test('choosing a tone saves it', async () => {
  const { userStore } = await renderApp();
  await press('radio', 'Practical');
  expect(userStore.readJson('settings').lastTone).toBe('practical');
});

test('a category without situations is hidden', async () => {
  await renderApp({
    loadLocaleContent: createContentLoader({
      en: buildContent({ situations: [buildSituation('a')] }),
    }),
  });
  expect(screen.getAllByRole('button', { name: /^(work|school)$/ })).toHaveLength(1);
});

test('typing replaces the categories with the best match and three alternatives', async () => {
  await renderApp();
  await typeText('late');

  const suggestions = within(screen.getByLabelText('Suggestions')).getAllByRole('button');
  expect(suggestions).toHaveLength(4);
  expect(suggestions[0]).toHaveAccessibleName('Running late for work, Work');
  expect(screen.queryByText('Or pick a situation')).toBeNull();
});

test('a query without suggestions says what to do next', async () => {
  await renderApp();
  await typeText('zzqx');
  expect(screen.getByText(/^Nothing matches yet/)).toBeOnTheScreen();
});

test('clearing the field shows the categories again', async () => {
  await renderApp();
  await typeText('late');
  await pressButton('Clear text');
  expect(screen.getByText('Or pick a situation')).toBeOnTheScreen();
});

test('a suggestion makes a picked draw', async () => {
  const { userStore } = await renderApp();
  await typeText('late');
  await pressButton(/^Running late for work/);
  expect(userStore.readJson('draws')).toMatchObject([
    { matchType: 'picked', situationId: 'en-work-late' },
  ]);
});

test("the keyboard's action key draws", async () => {
  await renderApp();
  await typeText('late meeting');
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await advanceTime();
  expect(screen.getByRole('heading', { name: 'Running late for work' })).toBeOnTheScreen();
});

test('a double tap on Draw makes one draw', async () => {
  const { userStore } = await renderApp();
  const button = screen.getByRole('button', { name: 'Draw' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
  expect(userStore.readJson('draws')).toHaveLength(1);
});

test('a double tap on a category pushes one screen', async () => {
  await renderApp();
  const tile = screen.getByRole('button', { name: 'Work' });
  fireEvent.press(tile);
  fireEvent.press(tile);
  await pressButton('Back');
  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});

test('Category marks only its sensitive situations', async () => {
  await renderApp();
  await pressButton('Work');
  expect(
    screen.getByRole('button', { name: 'Handing in your notice, Sensitive' })
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Running late for work' })).toBeOnTheScreen();
});

test('tapping the active tab returns to Find', async () => {
  await renderApp();
  await drawQuery('late');
  await openTab('Find');
  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});

test('the query is still there after going back', async () => {
  await renderApp();
  await drawQuery('late');
  await pressButton('Back');
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('late');
});
