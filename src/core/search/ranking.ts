import type { SearchEntry } from './searchEntry';

/** The accepted spellings of one query word. An entry must hold one of them. */
export type SearchTerm = readonly string[];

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

function rankSpelling(entry: SearchEntry, spelling: string): number {
  const { text } = entry;
  const startOffset = text.indexOf(spelling);
  if (startOffset < 0) return NO_MATCH;
  if (startOffset > entry.detailsEndOffset) return RANK_LOCATION;
  if (startOffset > entry.nameEndOffset) return RANK_DETAILS;
  if (text[startOffset - 1] !== ' ') return RANK_NAME_INFIX;
  const endOffset = startOffset + spelling.length;
  return text[endOffset] === ' ' ? RANK_NAME_WORD : RANK_NAME_PREFIX;
}

/** An entry ranks as its worst term, and a term as its best spelling. */
function rankEntry(entry: SearchEntry, terms: readonly SearchTerm[], queryLength: number): number {
  let entryRank = RANK_NAME_WORD;
  let hasNameMatch = false;
  for (const term of terms) {
    let termRank = NO_MATCH;
    for (const spelling of term) {
      const rank = rankSpelling(entry, spelling);
      if (rank < termRank) termRank = rank;
    }
    if (termRank === NO_MATCH) return NO_MATCH;
    if (termRank <= RANK_NAME_INFIX) hasNameMatch = true;
    if (termRank > entryRank) entryRank = termRank;
  }
  if (entryRank === RANK_NAME_WORD && entry.nameEndOffset === queryLength) return RANK_WHOLE_NAME;
  return hasNameMatch && entryRank > RANK_NAME_INFIX ? RANK_PARTLY_IN_NAME : entryRank;
}

/**
 * Returns the best `limit` matches and counts all of them. Entries of equal rank keep the order
 * of `sortedEntries`, so a query needs one pass and no sort.
 */
export function rankEntries(
  sortedEntries: readonly SearchEntry[],
  { terms, unitId, tagKey }: EntryFilter,
  limit: number,
): RankedEntries {
  // Counts a space before each word, as `nameEndOffset` does.
  const queryLength = terms.reduce((length, [word = '']) => length + word.length + 1, 0);
  const entriesByRank = Array.from({ length: NO_MATCH }, (): SearchEntry[] => []);
  let totalCount = 0;
  let itemCount = 0;
  for (const entry of sortedEntries) {
    if (unitId !== undefined && entry.unitId !== unitId) continue;
    if (tagKey !== undefined && !entry.tagKeys.includes(tagKey)) continue;
    const rank = rankEntry(entry, terms, queryLength);
    if (rank === NO_MATCH) continue;
    totalCount += 1;
    if (entry.record.type === 'item') itemCount += 1;
    const rankedEntries = entriesByRank[rank];
    if (rankedEntries && rankedEntries.length < limit) rankedEntries.push(entry);
  }
  return { entries: entriesByRank.flat().slice(0, limit), totalCount, itemCount };
}
