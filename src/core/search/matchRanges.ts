import { normalizeSearchText } from './searchText';

/** UTF-16 offsets into the original text; `end` is exclusive. */
export interface MatchRange {
  start: number;
  end: number;
}

/** A code point together with the combining marks that follow it. */
const CHARACTERS = /.\p{M}*/gu;
const EXCERPT_LEAD_LENGTH = 16;
const EXCERPT_LENGTH = 160;

function findRangesInToken(token: string, offset: number, words: readonly string[]): MatchRange[] {
  // Normalization changes lengths, so record the source of each normalized code unit.
  const sourceRanges: MatchRange[] = [];
  let normalizedToken = '';
  for (const { 0: character, index } of token.matchAll(CHARACTERS)) {
    normalizedToken += normalizeSearchText(character);
    const range = { start: offset + index, end: offset + index + character.length };
    while (sourceRanges.length < normalizedToken.length) sourceRanges.push(range);
  }
  return words.flatMap((word) => {
    const index = normalizedToken.indexOf(word);
    const firstRange = sourceRanges[index];
    const lastRange = sourceRanges[index + word.length - 1];
    return firstRange && lastRange ? { start: firstRange.start, end: lastRange.end } : [];
  });
}

function mergeRanges(ranges: MatchRange[]): MatchRange[] {
  const mergedRanges: MatchRange[] = [];
  for (const range of ranges.sort((first, second) => first.start - second.start)) {
    const lastRange = mergedRanges[mergedRanges.length - 1];
    if (lastRange && range.start <= lastRange.end)
      lastRange.end = Math.max(lastRange.end, range.end);
    else mergedRanges.push(range);
  }
  return mergedRanges;
}

/** Returns the ordered, disjoint parts of `text` that match one of the normalized `words`. */
export function findMatchRanges(text: string, words: readonly string[]): MatchRange[] {
  const ranges = Array.from(text.matchAll(/\S+/g)).flatMap(({ 0: token, index }) => {
    const normalizedToken = normalizeSearchText(token);
    const tokenWords = words.filter((word) => normalizedToken.includes(word));
    return tokenWords.length > 0 ? findRangesInToken(token, index, tokenWords) : [];
  });
  return mergeRanges(ranges);
}

/** Returns one line of `text` that starts shortly before its first match, if it has a match. */
export function findMatchExcerpt(text: string, words: readonly string[]): string | undefined {
  const line = text.replace(/\s+/g, ' ').trim();
  const [firstRange] = findMatchRanges(line, words);
  if (!firstRange) return undefined;
  if (firstRange.start <= EXCERPT_LEAD_LENGTH) return line.slice(0, EXCERPT_LENGTH);
  const spaceOffset = line.indexOf(' ', firstRange.start - EXCERPT_LEAD_LENGTH);
  const start = spaceOffset < 0 ? firstRange.start : Math.min(spaceOffset + 1, firstRange.start);
  return `…${line.slice(start, start + EXCERPT_LENGTH)}`;
}
