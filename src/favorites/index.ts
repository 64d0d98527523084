export {
  createFavorite,
  findFavorite,
  insertFavorite,
  MAX_FAVORITE_COUNT,
  type ReplyIdentity,
} from './favoriteRecords';
export { filterFavorites, listFavoriteLanguages, type FavoriteFilter } from './filterFavorites';
