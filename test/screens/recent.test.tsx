import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Modal } from 'react-native';

import { START_TIME } from '../fakes';
import { buildDraw, buildFavorite } from '../fixtures/records';
import { advanceTime, renderAppWithData } from '../renderApp';
import { getReplyTexts, openTab, press, pressButton } from '../userActions';

const DRAWS = [
  buildDraw({ id: 'a', query: 'late bus' }),
  buildDraw({
    id: 'b',
    situationTitleSnapshot: 'Second draw',
    createdAt: new Date(2027, 0, 9, 18, 2).toISOString(),
  }),
  buildDraw({
    id: 'c',
    situationTitleSnapshot: 'Third draw',
    createdAt: new Date(2027, 0, 9, 8).toISOString(),
  }),
];

async function renderRecent(storedValues = {}, overrides = {}) {
  const dependencies = await renderAppWithData({ draws: DRAWS, ...storedValues }, overrides);
  await openTab('Recent');
  return dependencies;
}

test('a row names its query, situation, tone and time', async () => {
  await renderRecent();
  expect(
    screen.getByRole('button', { name: /^“late bus”, A removed situation, Mix, 0?9:41$/ })
  ).toBeCollapsed();
});

test('a collapsed row shows its three texts', async () => {
  await renderRecent({ draws: [DRAWS[0]] });
  expect(screen.getAllByText(/^(First|Second|Third) text$/)).toHaveLength(3);
});

test('draws are grouped by day', async () => {
  await renderRecent();
  expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual([
    'Recent',
    'Today',
    'Yesterday',
  ]);
});

test('day labels move on when the app returns the next day', async () => {
  let now = START_TIME;
  await renderRecent({ draws: [DRAWS[0]] }, { getCurrentTime: () => now });
  now = new Date(2027, 0, 11, 8);
  const [, handleChange] = AppState.addEventListener.mock.calls.find(
    ([eventName]) => eventName === 'change'
  );
  await act(() => handleChange('active'));
  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

test('pressing an expanded draw collapses it', async () => {
  await renderRecent();
  await pressButton(/^Second draw/);
  await pressButton(/^Second draw/);
  expect(getReplyTexts()).toEqual([]);
});

test('a saved reply shows as filled', async () => {
  await renderRecent({ favorites: [buildFavorite({ replyId: 'removed-j01' })] });
  await pressButton(/^Second draw/);
  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Favourite reply 2');
});

test('a reply that the content no longer has is saved from its snapshot', async () => {
  const { userStore } = await renderRecent();
  await pressButton(/^Second draw/);
  await press('checkbox', 'Favourite reply 2');
  expect(userStore.readJson('favorites')).toMatchObject([
    { textSnapshot: 'Second text', situationTitleSnapshot: 'Second draw', tone: 'playful' },
  ]);
});

test('an expanded draw can be deleted by itself', async () => {
  const { userStore } = await renderRecent();
  await pressButton(/^Second draw/);
  await pressButton('Delete this draw');
  expect(userStore.readJson('draws').map(draw => draw.id)).toEqual(['a', 'c']);
});

test.each([
  ['Cancel', () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' }))],
  [
    "Android's Back",
    () =>
      fireEvent(
        screen.UNSAFE_getAllByType(Modal).find(modal => modal.props.visible),
        'requestClose'
      ),
  ],
])('%s closes the confirmation and keeps the history', async (_, dismissDialog) => {
  const { userStore } = await renderRecent();
  await pressButton('Clear history');
  dismissDialog();
  await advanceTime();
  expect(screen.UNSAFE_queryAllByType(Modal).filter(modal => modal.props.visible)).toEqual([]);
  expect(userStore.readJson('draws')).toEqual(DRAWS);
});
