import { foldText } from './textFolding';

const NUMBER_WIDTH = 16;

/**
 * Returns a key whose code unit order is the natural order of the text: Box 2 before Box 10.
 * `Intl.Collator` would make one native call per comparison on Hermes.
 */
export function createSortKey(text: string): string {
  return foldText(text).replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}

export function compareKeys(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function sortNaturally<Value>(
  values: readonly Value[],
  getText: (value: Value) => string,
): Value[] {
  return values
    .map((value) => ({ value, key: createSortKey(getText(value)) }))
    .sort((left, right) => compareKeys(left.key, right.key))
    .map(({ value }) => value);
}
