import type { LocaleContent } from '../types';

function mergeById<Item extends { id: string }>(base: Item[], regional: Item[]): Item[] {
  return [...new Map([...base, ...regional].map(item => [item.id, item])).values()];
}

/** A regional record replaces the base record with its id; one with a new id is appended. */
export function mergeLocaleContent(base: LocaleContent, regional: LocaleContent): LocaleContent {
  return {
    meta: regional.meta.version >= base.meta.version ? regional.meta : base.meta,
    stopWords: [...base.stopWords, ...regional.stopWords],
    sensitiveTerms: [...base.sensitiveTerms, ...regional.sensitiveTerms],
    sensitiveExceptions: [...base.sensitiveExceptions, ...regional.sensitiveExceptions],
    crisisTerms: [...base.crisisTerms, ...regional.crisisTerms],
    categories: mergeById(base.categories, regional.categories),
    situations: mergeById(base.situations, regional.situations),
    replies: mergeById(base.replies, regional.replies),
  };
}
