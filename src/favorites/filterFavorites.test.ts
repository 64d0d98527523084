import { filterFavorites, listFavoriteLanguages } from '.';
import { buildFavorite } from '../../test/fixtures/records';

const FAVORITES = [
  buildFavorite({
    id: 'en',
    locale: 'en-US',
    textSnapshot: "I can't make it.",
    situationTitleSnapshot: 'Cancelling',
  }),
  buildFavorite({
    id: 'de',
    locale: 'de',
    textSnapshot: 'Ich komme später.',
    situationTitleSnapshot: null,
  }),
  buildFavorite({
    id: 'ja',
    locale: 'ja',
    textSnapshot: 'ミーティングに遅れます',
    situationTitleSnapshot: null,
  }),
];

test.each([
  ['  ', ['en', 'de', 'ja']],
  ['MAKE cant', ['en']],
  ['cancel', ['en']],
  ['spaeter', ['de']],
  ['みーてぃんぐ', ['ja']],
  ['make später', []],
])('the text "%s" keeps %j', (text, expectedIds) => {
  expect(filterFavorites(FAVORITES, { text, language: null }).map(({ id }) => id)).toEqual(
    expectedIds
  );
});

test('a language filter includes its regional locales', () => {
  expect(filterFavorites(FAVORITES, { text: '', language: 'en' }).map(({ id }) => id)).toEqual([
    'en',
  ]);
});

test('each base language is listed once', () => {
  expect(listFavoriteLanguages([...FAVORITES, buildFavorite({ locale: 'en' })])).toEqual([
    'de',
    'en',
    'ja',
  ]);
});
