import { CATEGORY_IDS, type Reply } from '../../src/types';
import type { ContentError, ContentFile, ContentRule } from './contentFile';
import coreSituations from './coreSituations.json';

const MIN_LOCAL_SITUATION_COUNT = 4;
const MIN_REGIONAL_SITUATION_COUNT = 2;
const MIN_REGIONAL_REPLY_COUNT = 100;
const MIN_PHRASE_COUNT = 12;
const MIN_REPLY_COUNTS = {
  ordinary: { practical: 6, playful: 6 },
  sensitive: { practical: 9, playful: 0 },
  general: { practical: 12, playful: 12 },
};

function* checkIds({ locale, own }: ContentFile): Iterable<ContentError> {
  const seenIds = new Set<string>();
  for (const { id, locale: recordLocale } of [
    ...own.categories,
    ...own.situations,
    ...own.replies,
  ]) {
    if (seenIds.has(id)) yield { id, message: 'duplicate id' };
    if (recordLocale !== locale.code) {
      yield { id, message: `locale is "${recordLocale}", expected "${locale.code}"` };
    }
    seenIds.add(id);
  }
  for (const { id, categoryId } of own.situations) {
    const prefix = `${locale.baseLanguage}-${categoryId}-`;
    if (!id.startsWith(prefix)) yield { id, message: `id must start with "${prefix}"` };
  }
}

function* checkReferences({ merged }: ContentFile): Iterable<ContentError> {
  const situationIds = new Set(merged.situations.map(({ id }) => id));
  const listedIds = new Set(merged.situations.flatMap(({ relatedIds }) => relatedIds));
  for (const id of CATEGORY_IDS) {
    if (!merged.categories.some(category => category.id === id)) {
      yield { id, message: 'category is missing' };
    }
  }
  for (const { id, relatedIds } of merged.situations) {
    if (relatedIds.length < 2 || relatedIds.length > 4) {
      yield { id, message: `has ${relatedIds.length} relatedIds, expected 2 to 4` };
    }
    if (!listedIds.has(id)) yield { id, message: "is in no other situation's relatedIds" };
    for (const relatedId of relatedIds) {
      if (relatedId === id || !situationIds.has(relatedId)) {
        yield { id, message: `invalid related id "${relatedId}"` };
      }
    }
  }
  for (const { id, situationId } of merged.replies) {
    if (situationId !== null && !situationIds.has(situationId)) {
      yield { id, message: `unknown situationId "${situationId}"` };
    }
  }
}

function* checkSituationCounts({ locale, merged }: ContentFile): Iterable<ContentError> {
  for (const [key, kind] of Object.entries(coreSituations)) {
    const id = `${locale.baseLanguage}-${key}`;
    const situation = merged.situations.find(candidate => candidate.id === id);
    if (!situation) yield { id, message: 'core situation is missing' };
    else if (situation.sensitive !== (kind === 'sensitive')) {
      yield { id, message: `must be ${kind}` };
    }
  }
  const minCount =
    Object.keys(coreSituations).length +
    MIN_LOCAL_SITUATION_COUNT +
    (locale.isComplete ? 0 : MIN_REGIONAL_SITUATION_COUNT);
  if (merged.situations.length < minCount) {
    yield {
      id: 'situations',
      message: `has ${merged.situations.length} records, expected at least ${minCount}`,
    };
  }
}

function* checkToneCounts(
  id: string,
  replies: Reply[],
  kind: keyof typeof MIN_REPLY_COUNTS
): Iterable<ContentError> {
  for (const [tone, minCount] of Object.entries(MIN_REPLY_COUNTS[kind])) {
    const count = replies.filter(reply => reply.tone === tone).length;
    if (count < minCount) {
      yield { id, message: `has ${count} ${tone} replies, expected at least ${minCount}` };
    }
  }
}

function* checkReplyCounts({ merged }: ContentFile): Iterable<ContentError> {
  yield* checkToneCounts(
    'general',
    merged.replies.filter(reply => reply.situationId === null),
    'general'
  );
  for (const { id, sensitive } of merged.situations) {
    const replies = merged.replies.filter(reply => reply.situationId === id);
    yield* checkToneCounts(id, replies, sensitive ? 'sensitive' : 'ordinary');
    for (const reply of replies) {
      if (sensitive && reply.tone === 'playful') {
        yield { id: reply.id, message: 'playful reply in a sensitive situation' };
      }
    }
  }
}

function* checkKeywords({ locale, own, merged }: ContentFile): Iterable<ContentError> {
  const minCount = locale.baseLanguage === 'en' ? 60 : 40;
  for (const { id, keywords } of own.situations) {
    const phraseCount = keywords.filter(keyword => keyword.includes(' ')).length;
    if (keywords.length < minCount) {
      yield { id, message: `has ${keywords.length} keywords, expected at least ${minCount}` };
    }
    if (phraseCount < MIN_PHRASE_COUNT) {
      yield { id, message: `has ${phraseCount} phrases, expected at least ${MIN_PHRASE_COUNT}` };
    }
    if (new Set(keywords).size < keywords.length) yield { id, message: 'repeats a keyword' };
    if (keywords.some(keyword => keyword.includes('\n'))) {
      yield { id, message: 'a keyword contains a line feed' };
    }
  }
  for (const id of ['stopWords', 'sensitiveTerms', 'sensitiveExceptions', 'crisisTerms'] as const) {
    if (merged[id].length === 0) yield { id, message: 'is empty' };
  }
}

function* checkRegionalCoverage({ locale, own, merged }: ContentFile): Iterable<ContentError> {
  if (locale.isComplete) {
    for (const record of [...merged.categories, ...merged.situations, ...merged.replies]) {
      if (record.locale !== locale.code) {
        yield { id: record.id, message: `shows the wording of "${record.locale}"` };
      }
    }
  } else if (own.replies.length < MIN_REGIONAL_REPLY_COUNT) {
    yield {
      id: 'replies',
      message: `has ${own.replies.length} records, expected at least ${MIN_REGIONAL_REPLY_COUNT}`,
    };
  }
}

export const STRUCTURE_RULES: ContentRule[] = [
  checkIds,
  checkReferences,
  checkSituationCounts,
  checkReplyCounts,
  checkKeywords,
  checkRegionalCoverage,
];
