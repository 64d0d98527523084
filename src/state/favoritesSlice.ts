import {
  createFavorite,
  findFavorite,
  insertFavorite,
  MAX_FAVORITE_COUNT,
  type ReplyIdentity,
} from '../favorites';
import type { Favorite } from '../storage';
import type { FavoritesSlice, SliceContext } from './appState';

export function createFavoritesSlice({ get, dependencies }: SliceContext): FavoritesSlice {
  const { generateId, getCurrentTime } = dependencies;

  function addWithinLimit(favorites: Favorite[], favorite: Favorite): Favorite[] {
    if (favorites.length < MAX_FAVORITE_COUNT) return insertFavorite(favorites, favorite);
    get().showToast({ kind: 'favoriteLimit' });
    return favorites;
  }

  /** Removes the favourite of `reply` and offers Undo, or applies `updateIfAbsent` if there is none. */
  async function removeOrUpdate(
    reply: ReplyIdentity,
    updateIfAbsent: (favorites: Favorite[]) => Favorite[]
  ): Promise<void> {
    let removedFavorite: Favorite | undefined;
    const isSaved = await get().saveUserData('favorites', favorites => {
      removedFavorite = findFavorite(favorites, reply);
      return removedFavorite
        ? favorites.filter(favorite => favorite !== removedFavorite)
        : updateIfAbsent(favorites);
    });
    if (isSaved && removedFavorite) get().showToast({ kind: 'favoriteRemoved', removedFavorite });
  }

  return {
    toggleFavorite: reply =>
      removeOrUpdate(reply, favorites =>
        addWithinLimit(favorites, createFavorite(reply, generateId(), getCurrentTime()))
      ),

    removeFavorite: reply => removeOrUpdate(reply, favorites => favorites),

    restoreFavorite: async favorite => {
      get().dismissToast();
      await get().saveUserData('favorites', favorites =>
        findFavorite(favorites, favorite) ? favorites : addWithinLimit(favorites, favorite)
      );
    },
  };
}
