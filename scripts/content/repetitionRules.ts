import { getLanguageRules, normalizeTexts, splitWords } from '../../src/search';
import type { ContentError, ContentFile, ContentRule } from './contentFile';

/** Jaccard similarity of character trigrams. */
const NEAR_DUPLICATE_SIMILARITY = 0.7;
const MAX_OPENING_SHARE = 0.04;
const MAX_OPENING_COUNT_PER_SITUATION = 3;
const OPENING_WORD_COUNT = 2;
const UNSPACED_OPENING_LENGTH = 4;

function normalizeReplies({
  locale,
  merged,
}: ContentFile): { id: string; situationId: string | null; words: string[] }[] {
  const texts = normalizeTexts(
    merged.replies.map(reply => reply.text),
    getLanguageRules(locale.baseLanguage)
  );
  return merged.replies.map(({ id, situationId }, index) => ({
    id,
    situationId,
    words: splitWords(texts[index] ?? ''),
  }));
}

function listTrigrams(text: string): string[] {
  return [
    ...new Set(
      Array.from({ length: text.length }, (_, start) => `${text}  `.slice(start, start + 3))
    ),
  ];
}

function incrementCount<Key>(counts: Map<Key, number>, key: Key): number {
  const count = (counts.get(key) ?? 0) + 1;
  counts.set(key, count);
  return count;
}

function* checkNearDuplicates(file: ContentFile): Iterable<ContentError> {
  const repliesByTrigram = new Map<string, { id: string; trigramCount: number }[]>();
  for (const { id, words } of normalizeReplies(file)) {
    const trigrams = listTrigrams(words.join(' '));
    const entry = { id, trigramCount: trigrams.length };
    const sharedCounts = new Map<typeof entry, number>();
    for (const trigram of trigrams) {
      const earlierReplies = repliesByTrigram.get(trigram) ?? [];
      earlierReplies.forEach(earlier => incrementCount(sharedCounts, earlier));
      earlierReplies.push(entry);
      repliesByTrigram.set(trigram, earlierReplies);
    }
    for (const [earlier, sharedCount] of sharedCounts) {
      const similarity = sharedCount / (entry.trigramCount + earlier.trigramCount - sharedCount);
      if (similarity >= NEAR_DUPLICATE_SIMILARITY) {
        yield { id, message: `duplicates or nearly duplicates ${earlier.id}` };
      }
    }
  }
}

function* checkOpenings(file: ContentFile): Iterable<ContentError> {
  const { isUnspaced } = getLanguageRules(file.locale.baseLanguage);
  const replies = normalizeReplies(file);
  const maxCount = Math.floor(replies.length * MAX_OPENING_SHARE);
  const localeCounts = new Map<string, number>();
  const situationCounts = new Map<string, number>();
  for (const { id, situationId, words } of replies) {
    const opening = isUnspaced
      ? words.join('').slice(0, UNSPACED_OPENING_LENGTH)
      : words.slice(0, OPENING_WORD_COUNT).join(' ');
    if (incrementCount(localeCounts, opening) > maxCount) {
      yield { id, message: `more than ${maxCount} replies open with "${opening}"` };
    }
    if (
      incrementCount(situationCounts, `${situationId} ${opening}`) > MAX_OPENING_COUNT_PER_SITUATION
    ) {
      yield {
        id,
        message: `more than ${MAX_OPENING_COUNT_PER_SITUATION} replies of its situation open with "${opening}"`,
      };
    }
  }
}

function* checkDistinctTitles({ merged }: ContentFile): Iterable<ContentError> {
  const counts = new Map<string, number>();
  for (const { id, title } of merged.situations) {
    if (incrementCount(counts, title) > 1) yield { id, message: `repeats the title "${title}"` };
  }
}

/** Reports each reply of `file` that a file of another language also contains. */
export function* checkOtherLanguages(
  file: ContentFile,
  allFiles: ContentFile[]
): Iterable<ContentError> {
  const otherFiles = allFiles.filter(
    ({ locale }) => locale.baseLanguage !== file.locale.baseLanguage
  );
  const otherIdsByText = new Map(
    otherFiles.flatMap(({ own }) => own.replies.map(({ text, id }) => [text, id]))
  );
  for (const { id, text } of file.own.replies) {
    const otherId = otherIdsByText.get(text);
    if (otherId) yield { id, message: `is identical to ${otherId}` };
  }
}

export const REPETITION_RULES: ContentRule[] = [
  checkNearDuplicates,
  checkOpenings,
  checkDistinctTitles,
];
