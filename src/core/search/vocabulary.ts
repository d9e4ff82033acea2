import UFuzzy from '@leeoniya/ufuzzy';

import { normalizeSearchText } from './searchText';

const MIN_TYPO_WORD_LENGTH = 5;
/** The shortest word that one deleted letter can produce. */
const MIN_CORRECTION_LENGTH = MIN_TYPO_WORD_LENGTH - 1;
const DIGIT = /\d/;
const WORD_SEPARATOR = /[ \d]+/;

/** Allows one insertion, deletion, substitution or transposition after the first letter. */
const typoMatcher = new UFuzzy({
  intraMode: 1,
  // The defaults accept Latin letters only. Words here are already split and normalized.
  interSplit: ' ',
  intraChars: '.',
});

/**
 * The distinct words of the indexed text. Words are never removed: a correction that no record
 * holds any more matches nothing.
 */
export class Vocabulary {
  private readonly normalizedTokens = new Map<string, string>();
  private readonly words = new Set<string>();

  /** Adds the words of `text` and returns it normalized. Each distinct token is normalized once. */
  addText(text: string): string {
    return text
      .split(' ')
      .map((token) => this.normalizedTokens.get(token) ?? this.addToken(token))
      .join(' ');
  }

  /** Returns `word` and the indexed words that hold it with one typo. Numbers must be exact. */
  listSpellings(word: string): string[] {
    if (word.length < MIN_TYPO_WORD_LENGTH || DIGIT.test(word)) return [word];
    const candidates = this.listCandidates(word);
    const matchIndexes = typoMatcher.filter(candidates, word) ?? [];
    const corrections = matchIndexes
      .flatMap((index) => candidates[index] ?? [])
      .sort((first, second) => first.length - second.length);

    // Each spelling costs one scan, and "table" already finds "tablecloth".
    const spellings = [word];
    for (const correction of corrections) {
      if (!spellings.some((spelling) => correction.includes(spelling))) spellings.push(correction);
    }
    return spellings;
  }

  /** One typo leaves one side of the middle letter intact, which is cheaper to test than a regex. */
  private listCandidates(word: string): string[] {
    const middleIndex = Math.floor(word.length / 2);
    const prefix = word.slice(0, middleIndex);
    const suffix = word.slice(middleIndex + 1);
    return Array.from(this.words).filter(
      (other) => other.includes(prefix) || other.includes(suffix),
    );
  }

  private addToken(token: string): string {
    const normalizedToken = normalizeSearchText(token);
    this.normalizedTokens.set(token, normalizedToken);
    for (const word of normalizedToken.split(WORD_SEPARATOR)) {
      if (word.length >= MIN_CORRECTION_LENGTH) this.words.add(word);
    }
    return normalizedToken;
  }
}
