import { foldText } from '../textFolding';

/** Punctuation, invisible format characters, and every symbol except pictographs. */
const IGNORED_CHARACTERS = /[\p{P}\p{Sm}\p{Sc}\p{Sk}\p{Cf}]/gu;
/** Arabic's tatweel, madda and hamza, emoji variation selectors, and apostrophes that are letters. */
const OPTIONAL_MARKS = /[\u0653-\u0655\ufe0e\ufe0f\u0640ʻʼ]/g;
/** Selects the few characters on which the slower Unicode pattern has to run. */
const NON_ALPHANUMERIC_RUNS = /[^a-z0-9 ]+/g;
const HYPHENATED_WORDS = /[^\s-]+(?:-[^\s-]+)+/g;

function normalizeRun(run: string): string {
  return run
    .replaceAll('×', 'x')
    .replace(IGNORED_CHARACTERS, '')
    .replace(OPTIONAL_MARKS, '')
    .replace(/\s/g, ' ');
}

/** Removes case, accents and punctuation, and turns all white space into spaces. */
export function normalizeSearchText(text: string): string {
  // Folding would turn an acute accent that stands for an apostrophe into a space.
  return foldText(text.replaceAll('´', '')).replace(NON_ALPHANUMERIC_RUNS, normalizeRun);
}

export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}

/** For the query "T-shirt", maps the search word "tshirt" to "t shirt". */
export function buildSpacedSpellings(query: string): Map<string, string> {
  return new Map(
    query
      .match(HYPHENATED_WORDS)
      ?.map((word) => [normalizeSearchText(word), normalizeSearchText(word.replaceAll('-', ' '))]),
  );
}
