import { screen } from '@testing-library/react-native';

import * as CategoryGridModule from '../../src/components/CategoryGrid';
import * as FavoriteButtonModule from '../../src/components/FavoriteButton';
import * as ReplyCardModule from '../../src/components/ReplyCard';
import { buildDraws, buildFavorites } from '../fixtures/records';
import { renderApp, renderAppWithData } from '../renderApp';
import { drawQuery, getReplyTexts, openTab, press, typeText } from '../userActions';

const renderGrid = jest.spyOn(CategoryGridModule, 'CategoryGrid');
const renderCard = jest.spyOn(ReplyCardModule, 'ReplyCard');
const renderHeart = jest.spyOn(FavoriteButtonModule, 'FavoriteButton');

/** FlashList's test setup has a viewport of 900 and rows of 100, plus a render-ahead buffer. */
const MAX_MOUNTED_ROW_COUNT = 20;

test('typing and deleting does not re-render the category grid', async () => {
  await renderApp();
  for (const text of ['l', 'la', 'lat', 'l', '']) await typeText(text);
  expect(renderGrid).toHaveBeenCalledTimes(1);
});

test('toggling a heart re-renders that heart and no card', async () => {
  await renderApp();
  await drawQuery('late meeting');
  jest.clearAllMocks();
  await press('checkbox', 'Favourite reply 2');

  expect(renderHeart.mock.calls.map(([props]) => props.replyNumber)).toEqual([2]);
  expect(renderCard).not.toHaveBeenCalled();
});

test('2,000 favourites mount only the rows near the viewport', async () => {
  await renderAppWithData({ favorites: buildFavorites(2000) });
  await openTab('Favourites');
  expect(getReplyTexts()).toContain('Saved text 0');
  expect(getReplyTexts().length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('100 draws mount only the rows near the viewport', async () => {
  await renderAppWithData({ draws: buildDraws(100) });
  await openTab('Recent');
  expect(screen.getAllByText('A removed situation').length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
