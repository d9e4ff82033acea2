import type { SearchEntry } from './searchEntry';
import type { PackedBlock } from './sortedEntries';
import {
  createSpanRanker,
  NO_MATCH,
  RANK_NAME_WORD,
  RANK_WHOLE_NAME,
  type SearchTerm,
} from './spanRanker';

interface EntryFilter {
  terms: readonly SearchTerm[];
  unitId?: string;
  tagKey?: string;
}

interface RankedEntries {
  entries: SearchEntry[];
  totalCount: number;
  itemCount: number;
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
    const rankSpan = createSpanRanker(text, terms);
    if (!rankSpan) continue;
    for (const span of spans) {
      if (unitId !== undefined && span.unitId !== unitId) continue;
      const rank = rankSpan(span);
      if (rank === NO_MATCH) continue;
      if (tagKey !== undefined && !span.entry.tagKeys.includes(tagKey)) continue;
      totalCount += 1;
      if (span.isItem) itemCount += 1;
      const isWholeName =
        rank === RANK_NAME_WORD && span.nameEndOffset - span.startOffset === queryLength;
      const rankedEntries = entriesByRank[isWholeName ? RANK_WHOLE_NAME : rank];
      if (rankedEntries && rankedEntries.length < limit) rankedEntries.push(span.entry);
    }
  }
  return { entries: entriesByRank.flat().slice(0, limit), totalCount, itemCount };
}
