import { listReplies } from '../catalog';
import { createDraw, insertDraw, selectReplies, type ReplyUsage } from '../draws';
import {
  isSensitiveMatch,
  matchSituation,
  MAX_QUERY_LENGTH,
  pickSituation,
  type SituationMatch,
} from '../search';
import { selectCatalog, type DrawSlice, type SliceContext } from './appState';

export function createDrawSlice({ set, get, dependencies }: SliceContext): DrawSlice {
  const { generateId, getCurrentTime, getRandomNumber } = dependencies;
  const usageByPool = new Map<string, ReplyUsage>();

  /** After a restart, the history still says what the situation showed last. */
  function restoreUsage(localeCode: string, situationId: string | null): ReplyUsage {
    const lastDraw = get().draws.find(
      draw => draw.locale === localeCode && draw.situationId === situationId
    );
    const previousIds = lastDraw?.replyIds ?? [];
    return { previousIds, usedIds: previousIds };
  }

  function drawReplies(match: SituationMatch, query: string | null): void {
    const catalog = selectCatalog(get());
    const { localeCode } = catalog;
    const situationId = match.situation?.id ?? null;
    const poolKey = `${localeCode}/${situationId}`;
    const tone = isSensitiveMatch(match) ? 'practical' : get().tone;

    const { replies, usage } = selectReplies({
      pool: listReplies(catalog, situationId),
      generalPool: listReplies(catalog, null),
      tone,
      localeCode,
      usage: usageByPool.get(poolKey) ?? restoreUsage(localeCode, situationId),
      getRandomNumber,
    });
    usageByPool.set(poolKey, usage);

    const createdAt = getCurrentTime().toISOString();
    const draw = createDraw(
      { id: generateId(), createdAt, locale: localeCode, query, tone },
      match,
      replies
    );
    set({ result: { draw, match } });
    get().saveUserData('draws', draws => insertDraw(draws, draw));
  }

  return {
    tone: 'mix',
    result: null,

    setTone: tone => {
      set({ tone });
      get().saveUserData('settings', settings => ({ ...settings, lastTone: tone }));
    },

    drawForQuery: query => {
      const match = matchSituation(selectCatalog(get()).searchIndex, query);
      // Slicing by code point never splits a surrogate pair.
      const storedQuery = [...query.trim()].slice(0, MAX_QUERY_LENGTH).join('');
      drawReplies(match, storedQuery || null);
    },

    drawForSituation: (situation, sourceMatch) => {
      drawReplies(pickSituation(selectCatalog(get()).searchIndex, situation, sourceMatch), null);
    },

    drawAgain: () => {
      const { result } = get();
      if (result) drawReplies(result.match, result.draw.query);
    },
  };
}
