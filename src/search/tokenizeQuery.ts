import { splitSearchWords, type SearchIndex } from './buildSearchIndex';

export const MAX_QUERY_LENGTH = 100;
/** Stop words do not count, so the last words of a full sentence are still searched. */
const MAX_TOKEN_COUNT = 10;
/** Scoring keeps one bit per token in a 32-bit mask. */
const MAX_TOKEN_COUNT_WITH_STOP_WORDS = 30;
const MAX_SEGMENT_LENGTH = 10;

export interface Token {
  text: string;
  isStopWord: boolean;
}

function isKnownWord(index: SearchIndex, word: string): boolean {
  return index.vocabulary.has(word) || index.stopWords.has(word);
}

function createToken(index: SearchIndex, word: string): Token {
  const stripped = index.rules.stripClitic?.(word) ?? word;
  const text = !isKnownWord(index, word) && isKnownWord(index, stripped) ? stripped : word;
  return { text, isStopWord: index.stopWords.has(text) };
}

function findLongestWord(index: SearchIndex, text: string, start: number): string | undefined {
  for (let end = Math.min(text.length, start + MAX_SEGMENT_LENGTH); end > start; end--) {
    const word = text.slice(start, end);
    if (isKnownWord(index, word)) return word;
  }
  return undefined;
}

/** Splits unspaced text at the locale's own words. The text between them becomes stop words. */
function segmentText(index: SearchIndex, text: string): Token[] {
  const tokens: Token[] = [];
  let unknownStart = 0;
  let position = 0;
  const flushUnknownText = (): void => {
    if (unknownStart < position)
      tokens.push({ text: text.slice(unknownStart, position), isStopWord: true });
  };
  while (position < text.length) {
    const word = findLongestWord(index, text, position);
    if (word) {
      flushUnknownText();
      tokens.push(createToken(index, word));
      position += word.length;
      unknownStart = position;
    } else {
      position++;
    }
  }
  flushUnknownText();
  return tokens;
}

function splitTokens(index: SearchIndex, text: string): Token[] {
  if (!index.rules.isUnspaced) {
    return splitSearchWords(text, index.rules).map(word => createToken(index, word));
  }
  return splitSearchWords(text, index.rules).flatMap(run => segmentText(index, run));
}

export function tokenizeQuery(index: SearchIndex, normalizedQuery: string): Token[] {
  const tokens = splitTokens(index, normalizedQuery.trim().slice(0, MAX_QUERY_LENGTH));
  const firstExcessToken = tokens.filter(token => !token.isStopWord)[MAX_TOKEN_COUNT];
  const end = firstExcessToken ? tokens.indexOf(firstExcessToken) : tokens.length;
  return tokens.slice(0, Math.min(end, MAX_TOKEN_COUNT_WITH_STOP_WORDS));
}
