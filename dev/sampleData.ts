import { DEFAULT_LOCALE, findLocale, listReplies, loadCatalog, type Catalog } from '../src/catalog';
import { createDraw, listDrawReplies, MAX_DRAW_COUNT, selectReplies } from '../src/draws';
import { createFavorite, MAX_FAVORITE_COUNT } from '../src/favorites';
import { isSensitiveMatch, pickSituation } from '../src/search';
import type { Draw, UserData } from '../src/storage';
import type { LocaleContentLoader } from '../src/types';

const OTHER_LOCALE_CODES = ['es', 'ar', 'ja', 'en'];
const SAMPLE_COUNT = 8;
const SAMPLE_INTERVAL_MS = 11 * 60 * 60 * 1000;

export type SampleSize = 'small' | 'full';

function createSampleDraw(catalog: Catalog, index: number, now: Date): Draw {
  const { localeCode, searchIndex } = catalog;
  const situation = searchIndex.situations[(index * 41 + 18) % searchIndex.situations.length]!;
  const match = pickSituation(searchIndex, situation);
  const tone = isSensitiveMatch(match) ? 'practical' : 'mix';
  const { replies } = selectReplies({
    pool: listReplies(catalog, situation.id),
    generalPool: [],
    tone,
    localeCode,
    usage: { previousIds: [], usedIds: [] },
    getRandomNumber: () => (index % 6) / 6,
  });
  const createdAt = new Date(now.getTime() - index * SAMPLE_INTERVAL_MS).toISOString();
  const query =
    index % 3 === 1 ? (situation.keywords.find(keyword => keyword.includes(' ')) ?? null) : null;
  return createDraw(
    { id: `draw-${index}`, createdAt, locale: localeCode, query, tone },
    match,
    replies
  );
}

/** Returns favourites and draws in `localeCode` and other languages. `full` fills both lists to their limits. */
export async function createSampleData(
  size: SampleSize,
  localeCode: string,
  loadLocaleContent: LocaleContentLoader
): Promise<Omit<UserData, 'settings'>> {
  const codes = [localeCode, ...OTHER_LOCALE_CODES.filter(code => code !== localeCode)];
  const catalogs = await Promise.all(
    codes.map(code => loadCatalog(findLocale(code) ?? DEFAULT_LOCALE, loadLocaleContent))
  );
  const now = new Date();
  const createDraws = (length: number, getCatalog: (index: number) => Catalog): Draw[] =>
    Array.from({ length }, (_, index) => createSampleDraw(getCatalog(index), index, now));

  const favorites = createDraws(
    size === 'full' ? MAX_FAVORITE_COUNT : SAMPLE_COUNT,
    index => catalogs[index % catalogs.length]!
  ).map((draw, index) => {
    const reply = listDrawReplies(draw)[index % draw.replyIds.length]!;
    // The suffix keeps reply identities unique in a list that is longer than the catalog.
    const replyId = index < SAMPLE_COUNT ? reply.replyId : `${reply.replyId}-${index}`;
    return createFavorite({ ...reply, replyId }, `favorite-${index}`, new Date(draw.createdAt));
  });
  return {
    favorites,
    draws: createDraws(size === 'full' ? MAX_DRAW_COUNT : SAMPLE_COUNT, () => catalogs[0]!),
  };
}
