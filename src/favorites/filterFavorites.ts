import { getLanguageRules, normalizeText, splitWords } from '../search';
import type { Favorite } from '../storage';
import { getBaseLanguage } from '../i18n';

export interface FavoriteFilter {
  text: string;
  /** A base language code, or null for all languages. */
  language: string | null;
}

/** Records are immutable, so each is normalized once instead of once per keystroke. */
const searchTextCache = new WeakMap<Favorite, string>();

function getSearchText(favorite: Favorite, language: string): string {
  let searchText = searchTextCache.get(favorite);
  if (searchText === undefined) {
    const text = `${favorite.textSnapshot} ${favorite.situationTitleSnapshot ?? ''}`;
    searchText = normalizeText(text, getLanguageRules(language));
    searchTextCache.set(favorite, searchText);
  }
  return searchText;
}

/** Returns the base languages of `favorites`, sorted by code. */
export function listFavoriteLanguages(favorites: Favorite[]): string[] {
  return [...new Set(favorites.map(favorite => getBaseLanguage(favorite.locale)))].sort();
}

/** Keeps the favourites whose text or situation title contains every word of `filter.text`. */
export function filterFavorites(favorites: Favorite[], filter: FavoriteFilter): Favorite[] {
  const wordsByLanguage = new Map(
    (filter.language ? [filter.language] : listFavoriteLanguages(favorites)).map(language => [
      language,
      splitWords(normalizeText(filter.text, getLanguageRules(language))),
    ])
  );
  return favorites.filter(favorite => {
    const language = getBaseLanguage(favorite.locale);
    return wordsByLanguage
      .get(language)
      ?.every(word => getSearchText(favorite, language).includes(word));
  });
}
