import type { Favorite } from '../storage';
import type { ReplySnapshot } from '../types';

/** Keeps the stored value under 2 MB, the most that Android's SQLite cursor can read back. */
export const MAX_FAVORITE_COUNT = 2000;

export type ReplyIdentity = Pick<Favorite, 'replyId' | 'locale'>;

export function createFavorite(reply: ReplySnapshot, id: string, savedAt: Date): Favorite {
  return {
    id,
    replyId: reply.replyId,
    locale: reply.locale,
    textSnapshot: reply.text,
    situationTitleSnapshot: reply.situationTitle,
    tone: reply.tone,
    savedAt: savedAt.toISOString(),
  };
}

export function findFavorite(
  favorites: Favorite[],
  { replyId, locale }: ReplyIdentity
): Favorite | undefined {
  return favorites.find(favorite => favorite.replyId === replyId && favorite.locale === locale);
}

/** Inserts `favorite` by its `savedAt`, so that a restored record returns to its old index. */
export function insertFavorite(favorites: Favorite[], favorite: Favorite): Favorite[] {
  const savedTime = Date.parse(favorite.savedAt);
  const olderIndex = favorites.findIndex(other => Date.parse(other.savedAt) <= savedTime);
  const index = olderIndex === -1 ? favorites.length : olderIndex;
  return [...favorites.slice(0, index), favorite, ...favorites.slice(index)];
}
