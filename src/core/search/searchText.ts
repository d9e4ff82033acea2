import { foldText } from '../textFolding';

/** Punctuation, invisible format characters, and every symbol except pictographs. */
const IGNORED_CHARACTERS = /[\p{P}\p{Sm}\p{Sc}\p{Sk}\p{Cf}]/gu;
/** Selects the few characters on which the slower Unicode pattern has to run. */
const NON_ALPHANUMERIC_RUNS = /[^a-z0-9 ]+/g;

/** Removes case, accents and punctuation, and turns all white space into spaces. */
export function normalizeSearchText(text: string): string {
  return foldText(text).replace(NON_ALPHANUMERIC_RUNS, (run) =>
    run.replace(IGNORED_CHARACTERS, '').replace(/\s/g, ' '),
  );
}

export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}
