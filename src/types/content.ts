export const CATEGORY_IDS = [
  'work',
  'school',
  'friends',
  'borrowing',
  'dating',
  'breakup',
] as const;
export const REPLY_TONES = ['practical', 'playful'] as const;
export const TONES = [...REPLY_TONES, 'mix'] as const;
export const MATCH_TYPES = ['exact', 'related', 'general', 'picked'] as const;

export type CategoryId = (typeof CATEGORY_IDS)[number];
export type ReplyTone = (typeof REPLY_TONES)[number];
export type Tone = (typeof TONES)[number];
export type MatchType = (typeof MATCH_TYPES)[number];

export interface Category {
  id: CategoryId;
  locale: string;
  title: string;
  order: number;
}

export interface Situation {
  id: string;
  locale: string;
  categoryId: CategoryId;
  title: string;
  keywords: string[];
  relatedIds: string[];
  sensitive: boolean;
}

export interface Reply {
  id: string;
  locale: string;
  /** Null marks a general reply. */
  situationId: string | null;
  tone: ReplyTone;
  text: string;
}

export interface ContentMeta {
  version: number;
  generatedAt: string;
}

/** The contents of one `content/<locale>.json` file. */
export interface LocaleContent {
  meta: ContentMeta;
  stopWords: string[];
  sensitiveTerms: string[];
  sensitiveExceptions: string[];
  crisisTerms: string[];
  categories: Category[];
  situations: Situation[];
  replies: Reply[];
}

/** What showing, copying or saving a reply needs. It stays valid after a content update. */
export interface ReplySnapshot {
  replyId: string;
  locale: string;
  text: string;
  tone: ReplyTone;
  situationTitle: string | null;
}
