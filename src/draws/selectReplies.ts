import { REPLY_TONES, type Reply, type ReplyTone, type Tone } from '../types';

const REPLIES_PER_DRAW = 3;

/** What one situation has shown so far, across all tones. */
export interface ReplyUsage {
  previousIds: string[];
  /** The replies shown since their tone was last reshuffled. */
  usedIds: string[];
}

export interface SelectionOptions {
  pool: Reply[];
  /** Tops up a `pool` that has fewer than three replies in `tone`. */
  generalPool: Reply[];
  tone: Tone;
  /** Replies in this locale come before those of its base language. */
  localeCode: string;
  usage: ReplyUsage;
  getRandomNumber: () => number;
}

export interface Selection {
  replies: Reply[];
  usage: ReplyUsage;
}

function listCandidates({ pool, generalPool, tone }: SelectionOptions): Reply[] {
  const isAllowed = (reply: Reply): boolean => tone === 'mix' || reply.tone === tone;
  const own = pool.filter(isAllowed);
  return own.length >= REPLIES_PER_DRAW
    ? own
    : [...new Set([...own, ...generalPool.filter(isAllowed)])];
}

/** Returns a tone that `selected` lacks, or else the tone with more unused replies. */
function chooseNextTone(selected: Reply[], unused: Reply[]): ReplyTone {
  const missingTone = REPLY_TONES.find(tone => !selected.some(reply => reply.tone === tone));
  const playfulCount = unused.filter(reply => reply.tone === 'playful').length;
  return missingTone ?? (playfulCount > unused.length / 2 ? 'playful' : 'practical');
}

/** Applies each preference in order, skipping any that would leave no reply. */
function narrowCandidates(replies: Reply[], preferences: ((reply: Reply) => boolean)[]): Reply[] {
  return preferences.reduce((remaining, isPreferred) => {
    const preferred = remaining.filter(isPreferred);
    return preferred.length > 0 ? preferred : remaining;
  }, replies);
}

export function selectReplies(options: SelectionOptions): Selection {
  const { pool, localeCode, usage, getRandomNumber } = options;
  const candidates = listCandidates(options);
  const usedIds = new Set(usage.usedIds);
  const isUnused = (reply: Reply): boolean => !usedIds.has(reply.id);
  const selected: Reply[] = [];

  while (selected.length < REPLIES_PER_DRAW) {
    const nextTone = chooseNextTone(selected, candidates.filter(isUnused));
    const finalists = narrowCandidates(
      candidates.filter(reply => !selected.includes(reply)),
      [
        reply => pool.includes(reply),
        reply => !usage.previousIds.includes(reply.id),
        reply => reply.tone === nextTone,
        isUnused,
        reply => reply.locale === localeCode,
      ]
    );
    const choice = finalists[Math.floor(getRandomNumber() * finalists.length)];
    if (!choice) break;

    const sameTone = candidates.filter(reply => reply.tone === choice.tone);
    if (!sameTone.some(isUnused)) sameTone.forEach(reply => usedIds.delete(reply.id));
    usedIds.add(choice.id);
    selected.push(choice);
  }

  return {
    replies: selected,
    usage: { previousIds: selected.map(reply => reply.id), usedIds: [...usedIds] },
  };
}
