import type { SearchEntry } from './searchEntry';
import type { EntrySpan, PackedBlock } from './sortedEntries';
import { createTermCursor, type SearchTerm, type TermCursor } from './termCursor';

export interface EntryFilter {
  terms: readonly SearchTerm[];
  unitId?: string;
  tagKey?: string;
}

export interface RankedEntries {
  entries: SearchEntry[];
  totalCount: number;
  itemCount: number;
}

// A lower rank is listed first.
const RANK_WHOLE_NAME = 0;
const RANK_NAME_WORD = 1;
const RANK_NAME_PREFIX = 2;
const RANK_NAME_INFIX = 3;
const RANK_PARTLY_IN_NAME = 4;
const RANK_DETAILS = 5;
const RANK_LOCATION = 6;
const NO_MATCH = 7;

function rankOccurrence(text: string, span: EntrySpan, cursor: TermCursor): number {
  const { startOffset } = cursor;
  if (startOffset >= span.endOffset) return NO_MATCH;
  if (startOffset > span.detailsEndOffset) return RANK_LOCATION;
  if (startOffset > span.nameEndOffset) return RANK_DETAILS;
  if (text[startOffset - 1] !== ' ') return RANK_NAME_INFIX;
  return text[startOffset + cursor.matchLength] === ' ' ? RANK_NAME_WORD : RANK_NAME_PREFIX;
}

/** An entry ranks as its worst term, and a term as its first occurrence. */
function rankSpan(
  text: string,
  span: EntrySpan,
  cursors: readonly TermCursor[],
  queryLength: number,
): number {
  let entryRank = RANK_NAME_WORD;
  let hasNameMatch = false;
  for (const cursor of cursors) {
    cursor.advanceTo(span.startOffset);
    const termRank = rankOccurrence(text, span, cursor);
    if (termRank === NO_MATCH) return NO_MATCH;
    if (termRank <= RANK_NAME_INFIX) hasNameMatch = true;
    if (termRank > entryRank) entryRank = termRank;
  }
  if (entryRank === RANK_NAME_WORD && span.nameEndOffset - span.startOffset === queryLength) {
    return RANK_WHOLE_NAME;
  }
  return hasNameMatch && entryRank > RANK_NAME_INFIX ? RANK_PARTLY_IN_NAME : entryRank;
}

/**
 * Returns the best `limit` matches and counts all of them. Entries of equal rank keep the order
 * of `blocks`, so a query needs one pass and no sort.
 */
export function rankEntries(
  blocks: readonly PackedBlock[],
  { terms, unitId, tagKey }: EntryFilter,
  limit: number,
): RankedEntries {
  // Counts a space before each word, as the text of an entry has.
  const queryLength = terms.reduce((length, [word = '']) => length + word.length + 1, 0);
  const entriesByRank = Array.from({ length: NO_MATCH }, (): SearchEntry[] => []);
  let totalCount = 0;
  let itemCount = 0;
  for (const { text, spans } of blocks) {
    const cursors = terms.map((term) => createTermCursor(text, term));
    const [firstCursor] = cursors;
    for (const span of spans) {
      if (firstCursor && firstCursor.startOffset >= span.endOffset) continue;
      if (unitId !== undefined && span.unitId !== unitId) continue;
      const rank = rankSpan(text, span, cursors, queryLength);
      if (rank === NO_MATCH) continue;
      if (tagKey !== undefined && !span.entry.tagKeys.includes(tagKey)) continue;
      totalCount += 1;
      if (span.isItem) itemCount += 1;
      const rankedEntries = entriesByRank[rank];
      if (rankedEntries && rankedEntries.length < limit) rankedEntries.push(span.entry);
    }
  }
  return { entries: entriesByRank.flat().slice(0, limit), totalCount, itemCount };
}
