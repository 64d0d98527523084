import { screen } from '@testing-library/react-native';

import { buildDraws } from '../fixtures/records';
import { renderApp, renderAppWithData } from '../renderApp';
import {
  drawQuery,
  getReplyTexts,
  openTab,
  press,
  pressButton,
  pressElement,
} from '../userActions';

async function drawThreeTimes() {
  await drawQuery('late meeting');
  await pressButton('Draw again');
  await pressButton('Draw again');
}

test.each([
  ['Favourites', 'No favourites yet. Tap the heart on any reply.'],
  ['Recent', 'Your recent draws will appear here.'],
])('check 1: a fresh install shows the empty message of %s', async (tab, message) => {
  await renderApp();
  await openTab(tab);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('check 9: expanding the top draw shows its three original texts', async () => {
  await renderApp();
  await drawThreeTimes();
  const newestTexts = getReplyTexts();
  await openTab('Recent');
  const rows = screen.getAllByRole('button', { name: /late meeting/ });
  await pressElement(rows[0]);

  expect(rows).toHaveLength(3);
  expect(getReplyTexts()).toEqual(newestTexts);
});

test('check 9: Clear history empties the list after confirmation', async () => {
  const { userStore } = await renderApp();
  await drawThreeTimes();
  await openTab('Recent');
  await pressButton('Clear history');
  await pressButton('Clear');

  expect(screen.getByText('Your recent draws will appear here.')).toBeOnTheScreen();
  expect(userStore.readJson('draws')).toEqual([]);
});

test('check 10: the 101st draw drops the oldest', async () => {
  const storedDraws = buildDraws(100);
  const { userStore } = await renderAppWithData({ draws: storedDraws });
  await drawQuery('late meeting');

  const [newest, ...older] = userStore.readJson('draws');
  expect(newest.query).toBe('late meeting');
  expect(older).toEqual(storedDraws.slice(0, 99));
});

test('a favourite and its draw are still there after a restart', async () => {
  const { userStore } = await renderApp();
  await drawQuery('late meeting');
  const [savedText] = getReplyTexts();
  await press('checkbox', 'Favourite reply 1');
  screen.unmount();

  await renderApp({ userStore });
  await openTab('Favourites');
  expect(getReplyTexts()).toEqual([savedText]);
  await openTab('Recent');
  expect(screen.getByRole('button', { name: /late meeting/ })).toBeOnTheScreen();
});
