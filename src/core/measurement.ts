import { parseDecimal } from './numberInput';

export const LENGTH_UNITS = ['feet', 'metres'] as const;

/** The unit in which lengths are typed and displayed. Records always hold feet. */
export type LengthUnit = (typeof LENGTH_UNITS)[number];

export interface LengthRange {
  minFt: number;
  maxFt: number;
}

const METRES_PER_FOOT = 0.3048;
const DISPLAY_STEPS_PER_UNIT = 100;

export function convertToFeet(length: number, lengthUnit: LengthUnit): number {
  return lengthUnit === 'metres' ? length / METRES_PER_FOOT : length;
}

/** Converts `lengthFt` to `lengthUnit` and rounds it to two decimals. */
export function convertToDisplayLength(lengthFt: number, lengthUnit: LengthUnit): number {
  'worklet';
  const length = lengthUnit === 'metres' ? lengthFt * METRES_PER_FOOT : lengthFt;
  return Math.round(length * DISPLAY_STEPS_PER_UNIT) / DISPLAY_STEPS_PER_UNIT;
}

/** The smallest difference between two displayed lengths, in feet. */
export function getDisplayPrecisionFt(lengthUnit: LengthUnit): number {
  return convertToFeet(1 / DISPLAY_STEPS_PER_UNIT, lengthUnit);
}

/**
 * Converts a typed length to feet. The first of `exactLengthsFt` that is displayed as
 * `typedLength` is returned unchanged, so display rounding alters neither a stored value nor a
 * limit.
 */
export function resolveTypedLength(
  typedLength: number,
  lengthUnit: LengthUnit,
  exactLengthsFt: readonly number[],
): number {
  return (
    exactLengthsFt.find((exact) => convertToDisplayLength(exact, lengthUnit) === typedLength) ??
    convertToFeet(typedLength, lengthUnit)
  );
}

/** The text of a form field that holds `lengthFt`. */
export function formatLengthInput(lengthFt: number, lengthUnit: LengthUnit): string {
  return String(convertToDisplayLength(lengthFt, lengthUnit));
}

/** Parses a form field to feet. Returns NaN unless `text` is a length within the range. */
export function parseLength(
  text: string,
  lengthUnit: LengthUnit,
  { minFt, maxFt }: LengthRange,
  storedFt = minFt,
): number {
  const lengthFt = resolveTypedLength(parseDecimal(text), lengthUnit, [storedFt, minFt, maxFt]);
  return lengthFt >= minFt && lengthFt <= maxFt ? lengthFt : NaN;
}
