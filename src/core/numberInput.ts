const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_GROUPING = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

/** Parses a typed number with a decimal point or comma. Returns NaN for any other text. */
export function parseDecimal(text: string): number {
  const trimmedText = text.trim();
  return DECIMAL.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

/** True for text such as "1,000" or "1.000", which means one or a thousand depending on locale. */
export function isAmbiguousNumber(text: string): boolean {
  return AMBIGUOUS_GROUPING.test(text.trim());
}

/** Like `parseDecimal`, and also returns NaN for ambiguous text. */
export function parseCount(text: string): number {
  return isAmbiguousNumber(text) ? NaN : parseDecimal(text);
}
