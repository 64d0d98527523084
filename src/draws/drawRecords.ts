import type { SituationMatch } from '../search';
import type { Draw } from '../storage';
import type { Reply, ReplySnapshot } from '../types';

export const MAX_DRAW_COUNT = 100;

type DrawContext = Pick<Draw, 'id' | 'createdAt' | 'locale' | 'query' | 'tone'>;

export function createDraw(context: DrawContext, match: SituationMatch, replies: Reply[]): Draw {
  return {
    ...context,
    situationId: match.situation?.id ?? null,
    situationTitleSnapshot: match.situation?.title ?? null,
    matchType: match.matchType,
    replyIds: replies.map(reply => reply.id),
    textSnapshots: replies.map(reply => reply.text),
    toneSnapshots: replies.map(reply => reply.tone),
    localeSnapshots: replies.map(reply => reply.locale),
  };
}

/** Puts `draw` first and drops the oldest draws beyond `MAX_DRAW_COUNT`. */
export function insertDraw(draws: Draw[], draw: Draw): Draw[] {
  return [draw, ...draws].slice(0, MAX_DRAW_COUNT);
}

export function listDrawReplies(draw: Draw): ReplySnapshot[] {
  // `drawSchema` guarantees that the four arrays have the same length.
  return draw.replyIds.map((replyId, index) => ({
    replyId,
    locale: draw.localeSnapshots[index]!,
    text: draw.textSnapshots[index]!,
    tone: draw.toneSnapshots[index]!,
    situationTitle: draw.situationTitleSnapshot,
  }));
}
