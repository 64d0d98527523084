import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { buildFavorite, buildFavorites } from '../fixtures/records';
import { advanceTime, renderAppWithData } from '../renderApp';
import {
  findShareTarget,
  getReplyTexts,
  openTab,
  press,
  pressButton,
  typeText,
} from '../userActions';

const [NEWEST, MIDDLE, OLDEST] = buildFavorites(3);
const FAVORITES = [
  { ...NEWEST, textSnapshot: 'On my way.' },
  {
    ...MIDDLE,
    locale: 'es-MX',
    textSnapshot: 'Ya casi llegó.',
    situationTitleSnapshot: 'Llegar tarde',
  },
  { ...OLDEST, locale: 'ar', textSnapshot: 'أنا في الطريق.', situationTitleSnapshot: null },
];
const TEXTS = FAVORITES.map(favorite => favorite.textSnapshot);

async function renderFavorites(favorites = FAVORITES) {
  const dependencies = await renderAppWithData({ favorites });
  await openTab('Favourites');
  return dependencies;
}

describe('the list', () => {
  test('it is newest first', async () => {
    await renderFavorites();
    expect(getReplyTexts()).toEqual(TEXTS);
  });

  test('a row shows its title, base language and date', async () => {
    await renderFavorites([
      buildFavorite({ locale: 'en-AU', savedAt: new Date(2027, 0, 4).toISOString() }),
    ]);
    expect(screen.getAllByText(/^(Running late|en|4 Jan)$/)).toHaveLength(3);
  });

  test('an Arabic reply keeps its direction and language in an English interface', async () => {
    await renderFavorites();
    expect(screen.getByText(TEXTS[2])).toHaveStyle({ writingDirection: 'rtl' });
    expect(screen.getByText(TEXTS[2])).toHaveProp('accessibilityLanguage', 'ar');
  });

  test('Copy copies the saved text exactly', async () => {
    const { clipboard } = await renderFavorites();
    await pressButton('Copy reply 3');
    expect(clipboard.text).toBe(TEXTS[2]);
  });

  test('the empty state leads to Find', async () => {
    await renderFavorites([]);
    await pressButton('Find a reply');
    expect(screen.getByRole('searchbox', { name: 'Keywords' })).toBeOnTheScreen();
  });
});

describe('filtering', () => {
  test('a language chip keeps that language', async () => {
    await renderFavorites();
    await press('radio', 'Español');
    expect(getReplyTexts()).toEqual([TEXTS[1]]);
  });

  test('the text filter ignores case and accents', async () => {
    await renderFavorites();
    await typeText('LLEGO');
    expect(getReplyTexts()).toEqual([TEXTS[1]]);
  });

  test('a filter without results offers to show all', async () => {
    await renderFavorites();
    await typeText('zzqx');
    await pressButton('Show all');
    expect(new Set(getReplyTexts())).toEqual(new Set(TEXTS));
  });

  test("removing a language's last favourite deselects its chip", async () => {
    await renderFavorites();
    await press('radio', 'Español');
    await pressButton('Remove reply 1 from favourites');
    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  });
});

describe('removing', () => {
  test.each([
    [
      'the button',
      () => fireEvent.press(screen.getByRole('button', { name: 'Remove reply 1 from favourites' })),
    ],
    ['a swipe', () => fireEvent(screen.UNSAFE_getAllByType(Swipeable)[0], 'swipeableOpen')],
    [
      'the accessibility action',
      () =>
        fireEvent(findShareTarget(screen.getByText(TEXTS[0])), 'accessibilityAction', {
          nativeEvent: { actionName: 'remove' },
        }),
    ],
  ])('%s removes the favourite', async (_, removeFirst) => {
    const { userStore } = await renderFavorites();
    removeFirst();
    await advanceTime();
    expect(userStore.readJson('favorites')).toEqual(FAVORITES.slice(1));
  });

  test('Undo restores the record as it was', async () => {
    const { userStore } = await renderFavorites();
    await pressButton('Remove reply 2 from favourites');
    await pressButton('Undo');
    expect(userStore.readJson('favorites')).toEqual(FAVORITES);
  });

  test('with a screen reader, Undo is still there after 30 seconds', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
    await renderFavorites();
    await pressButton('Remove reply 1 from favourites');
    await advanceTime(30_000);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('a failed write keeps the row', async () => {
    const { userStore } = await renderFavorites();
    userStore.shouldFailSave = true;
    await pressButton('Remove reply 1 from favourites');
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(getReplyTexts()).toEqual(TEXTS);
  });
});
