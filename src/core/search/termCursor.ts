/** The accepted spellings of one query word. An entry must hold one of them. */
export type SearchTerm = readonly string[];

/** Moves forward through the occurrences of a term, so that a text is read once per spelling. */
export interface TermCursor {
  /** Start of the current occurrence, or the length of the text after the last one. */
  startOffset: number;
  matchLength: number;
  /** Moves to the first occurrence at or after `minOffset`, which must never decrease. */
  advanceTo: (minOffset: number) => void;
}

function createSpellingCursor(text: string, spelling: string): TermCursor {
  return {
    startOffset: -1,
    matchLength: spelling.length,
    advanceTo(minOffset) {
      if (this.startOffset >= minOffset) return;
      const offset = text.indexOf(spelling, minOffset);
      this.startOffset = offset < 0 ? text.length : offset;
    },
  };
}

function mergeCursors(first: TermCursor, second: TermCursor): TermCursor {
  return {
    startOffset: -1,
    matchLength: 0,
    advanceTo(minOffset) {
      first.advanceTo(minOffset);
      second.advanceTo(minOffset);
      const nearest = first.startOffset <= second.startOffset ? first : second;
      this.startOffset = nearest.startOffset;
      this.matchLength = nearest.matchLength;
    },
  };
}

export function createTermCursor(text: string, term: SearchTerm): TermCursor {
  if (term.length === 1) return createSpellingCursor(text, term[0] ?? '');
  const middleIndex = Math.floor(term.length / 2);
  return mergeCursors(
    createTermCursor(text, term.slice(0, middleIndex)),
    createTermCursor(text, term.slice(middleIndex)),
  );
}
