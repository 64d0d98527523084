import { isKnownWord, type SearchIndex } from './buildSearchIndex';

export const MAX_SEGMENT_LENGTH = 10;

function isLatinLetter(character: string): boolean {
  return character >= 'a' && character <= 'z';
}

function isInsideLatinWord(text: string, position: number): boolean {
  return isLatinLetter(text.charAt(position - 1)) && isLatinLetter(text.charAt(position));
}

function findLongestWord(index: SearchIndex, text: string, start: number): string | undefined {
  if (isInsideLatinWord(text, start)) return undefined;
  for (let end = Math.min(text.length, start + MAX_SEGMENT_LENGTH); end > start; end--) {
    const word = text.slice(start, end);
    if (isKnownWord(index, word) && !isInsideLatinWord(text, end)) return word;
  }
  return undefined;
}

/** Splits unspaced `text` into the locale's own words, longest first, and the runs between them. */
export function segmentText(index: SearchIndex, text: string): string[] {
  const segments: string[] = [];
  let unknownRun = '';
  let position = 0;
  while (position < text.length) {
    const word = findLongestWord(index, text, position);
    if (word) {
      segments.push(unknownRun, word);
      unknownRun = '';
    } else {
      unknownRun += text.charAt(position);
    }
    position += word?.length ?? 1;
  }
  return [...segments, unknownRun].filter(Boolean);
}
