import type { EntrySpan } from './sortedEntries';

/** The accepted spellings of one query word. An entry must hold one of them. */
export type SearchTerm = readonly string[];

/** Must receive the spans of one block in order, so that it reads the block's text only once. */
type SpanRanker = (span: EntrySpan) => number;

// A lower rank is listed first.
export const RANK_WHOLE_NAME = 0;
export const RANK_NAME_WORD = 1;
const RANK_NAME_PREFIX = 2;
const RANK_NAME_INFIX = 3;
const RANK_PARTLY_IN_NAME = 4;
const RANK_DETAILS = 5;
const RANK_LOCATION = 6;
export const NO_MATCH = 7;

/** Ranks a span by the first occurrence of `spelling` in it. */
function createSpellingRanker(text: string, spelling: string): SpanRanker {
  let offset = text.indexOf(spelling);
  return (span) => {
    if (offset >= 0 && offset < span.startOffset) offset = text.indexOf(spelling, span.startOffset);
    if (offset < 0 || offset >= span.endOffset) return NO_MATCH;
    if (offset > span.detailsEndOffset) return RANK_LOCATION;
    if (offset > span.nameEndOffset) return RANK_DETAILS;
    if (text[offset - 1] !== ' ') return RANK_NAME_INFIX;
    return text[offset + spelling.length] === ' ' ? RANK_NAME_WORD : RANK_NAME_PREFIX;
  };
}

function matchEither(rankFirst: SpanRanker, rankSecond: SpanRanker): SpanRanker {
  return (span) => Math.min(rankFirst(span), rankSecond(span));
}

/** The worse rank counts, unless only one of the two matches is in the name. */
function matchBoth(rankFirst: SpanRanker, rankSecond: SpanRanker): SpanRanker {
  return (span) => {
    const firstRank = rankFirst(span);
    const secondRank = firstRank === NO_MATCH ? NO_MATCH : rankSecond(span);
    if (secondRank === NO_MATCH) return NO_MATCH;
    const worstRank = Math.max(firstRank, secondRank);
    const hasNameMatch = firstRank < RANK_DETAILS || secondRank < RANK_DETAILS;
    return hasNameMatch && worstRank >= RANK_DETAILS ? RANK_PARTLY_IN_NAME : worstRank;
  };
}

/** Returns undefined if no span of `text` can match. Without terms, every span matches alike. */
export function createSpanRanker(
  text: string,
  terms: readonly SearchTerm[],
): SpanRanker | undefined {
  const termRankers: SpanRanker[] = [];
  for (const term of terms) {
    const spellings = term.filter((spelling) => text.includes(spelling));
    if (spellings.length === 0) return undefined;
    termRankers.push(
      spellings.map((spelling) => createSpellingRanker(text, spelling)).reduce(matchEither),
    );
  }
  return terms.length === 0 ? () => RANK_DETAILS : termRankers.reduce(matchBoth);
}
