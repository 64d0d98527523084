import * as z from 'zod';

import { MATCH_TYPES, REPLY_TONES, TONES } from '../types';

// These schemas are the storage format. See docs/storage.md before changing one.

export const favoriteSchema = z.object({
  id: z.string(),
  replyId: z.string(),
  locale: z.string(),
  textSnapshot: z.string(),
  situationTitleSnapshot: z.string().nullable(),
  tone: z.enum(REPLY_TONES),
  savedAt: z.iso.datetime({ offset: true }),
});

export const drawSchema = z
  .object({
    id: z.string(),
    createdAt: z.iso.datetime({ offset: true }),
    locale: z.string(),
    query: z.string().nullable(),
    situationId: z.string().nullable(),
    situationTitleSnapshot: z.string().nullable(),
    matchType: z.enum(MATCH_TYPES),
    tone: z.enum(TONES),
    replyIds: z.array(z.string()),
    textSnapshots: z.array(z.string()),
    toneSnapshots: z.array(z.enum(REPLY_TONES)),
    localeSnapshots: z.array(z.string()),
  })
  .refine(draw =>
    [draw.textSnapshots, draw.toneSnapshots, draw.localeSnapshots].every(
      snapshots => snapshots.length === draw.replyIds.length
    )
  );

export const settingsSchema = z.object({
  locale: z.string(),
  lastTone: z.enum(TONES),
  contentVersionSeen: z.int(),
});

export type Favorite = z.infer<typeof favoriteSchema>;
export type Draw = z.infer<typeof drawSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export interface UserData {
  /** Newest first. */
  favorites: Favorite[];
  /** Newest first. */
  draws: Draw[];
  settings: Settings;
}
