import { isKnownWord, splitSearchWords, type SearchIndex } from './buildSearchIndex';
import { findTypoCorrections } from './expandToken';
import { splitWords } from './normalizeText';
import { MAX_SEGMENT_LENGTH, segmentText } from './segmentText';

export const MAX_QUERY_LENGTH = 100;
/** Stop words do not count, so the last words of a full sentence are still searched. */
const MAX_TOKEN_COUNT = 10;
/** Scoring keeps one bit per token in a 32-bit mask. */
const MAX_TOKEN_COUNT_WITH_STOP_WORDS = 30;

const SPACES_OUTSIDE_LATIN_TEXT = /\s+(?![a-z])|(?<![a-z])\s+/g;

export interface Token {
  text: string;
  isStopWord: boolean;
}

function tokenizeSpacedText(index: SearchIndex, query: string): Token[] {
  return splitSearchWords(query, index.rules).map(word => {
    const stripped = index.rules.stripClitic?.(word) ?? word;
    const text = isKnownWord(index, word) || !isKnownWord(index, stripped) ? word : stripped;
    return { text, isStopWord: index.stopWords.has(text) };
  });
}

/** A misspelled word segments into unknown text, stop words and single characters only. */
function isMisspelledWord(index: SearchIndex, run: string): boolean {
  if (run.length > MAX_SEGMENT_LENGTH || isKnownWord(index, run)) return false;
  const segments = segmentText(index, run);
  return (
    segments.some(segment => !isKnownWord(index, segment)) &&
    segments.every(
      segment =>
        segment.length === 1 || !index.vocabulary.has(segment) || index.stopWords.has(segment)
    ) &&
    findTypoCorrections(index, run).length > 0
  );
}

/** Spacing is unreliable, so it is ignored, except as a hint to where a misspelled word ends. */
function tokenizeUnspacedText(index: SearchIndex, query: string): Token[] {
  const segmentTokens = splitWords(query.replace(SPACES_OUTSIDE_LATIN_TEXT, ''))
    .flatMap(run => segmentText(index, run))
    // Unknown text is mostly particles and endings, so it counts as a stop word.
    .map(text => ({ text, isStopWord: index.stopWords.has(text) || !index.vocabulary.has(text) }));
  const typoTokens = splitWords(query)
    .filter(run => isMisspelledWord(index, run))
    .map(text => ({ text, isStopWord: false }));
  return [...segmentTokens, ...typoTokens];
}

export function tokenizeQuery(index: SearchIndex, normalizedQuery: string): Token[] {
  const query = normalizedQuery.trim().slice(0, MAX_QUERY_LENGTH);
  const tokens = index.rules.isUnspaced
    ? tokenizeUnspacedText(index, query)
    : tokenizeSpacedText(index, query);
  const firstExcessToken = tokens.filter(token => !token.isStopWord)[MAX_TOKEN_COUNT];
  const end = firstExcessToken ? tokens.indexOf(firstExcessToken) : tokens.length;
  return tokens.slice(0, Math.min(end, MAX_TOKEN_COUNT_WITH_STOP_WORDS));
}
