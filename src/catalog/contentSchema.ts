import * as z from 'zod';

import { CATEGORY_IDS, REPLY_TONES, type LocaleContent } from '../types';

/** One check per list: a locale has over 10,000 words, and `z.array` allocates for each. */
const wordListSchema = z.custom<string[]>(
  value => Array.isArray(value) && value.every(word => typeof word === 'string'),
  'Expected an array of strings'
);

export const localeContentSchema: z.ZodType<LocaleContent> = z.object({
  meta: z.object({ version: z.int(), generatedAt: z.iso.datetime() }),
  stopWords: wordListSchema,
  sensitiveTerms: wordListSchema,
  sensitiveExceptions: wordListSchema,
  crisisTerms: wordListSchema,
  categories: z.array(
    z.object({ id: z.enum(CATEGORY_IDS), locale: z.string(), title: z.string(), order: z.int() })
  ),
  situations: z.array(
    z.object({
      id: z.string(),
      locale: z.string(),
      categoryId: z.enum(CATEGORY_IDS),
      title: z.string(),
      keywords: wordListSchema,
      relatedIds: wordListSchema,
      sensitive: z.boolean(),
    })
  ),
  replies: z.array(
    z.object({
      id: z.string(),
      locale: z.string(),
      situationId: z.string().nullable(),
      tone: z.enum(REPLY_TONES),
      text: z.string(),
    })
  ),
});
