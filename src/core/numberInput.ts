const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_GROUPING = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
/** Arabic, Persian, Devanagari and full-width digits, which those languages' keypads type. */
const LOCAL_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९０１２３４５６７８９';
const LOCAL_DIGIT = new RegExp(`[${LOCAL_DIGITS}]`, 'g');
const LOCAL_DECIMAL_POINT = /[\u066b\uff0e]/g;

/** Trims `text` and converts its digits and decimal points to ASCII. */
export function normalizeNumberText(text: string): string {
  return text
    .trim()
    .replace(LOCAL_DIGIT, (digit) => String(LOCAL_DIGITS.indexOf(digit) % 10))
    .replace(LOCAL_DECIMAL_POINT, '.');
}

/** Parses a typed number with a decimal point or comma. Returns NaN for any other text. */
export function parseDecimal(text: string): number {
  const numberText = normalizeNumberText(text);
  return DECIMAL.test(numberText) ? Number(numberText.replace(',', '.')) : NaN;
}

/** True for text such as "1,000" or "1.000", which means one or a thousand depending on locale. */
export function isAmbiguousNumber(text: string): boolean {
  return AMBIGUOUS_GROUPING.test(normalizeNumberText(text));
}

/** Like `parseDecimal`, and also returns NaN for ambiguous text. */
export function parseCount(text: string): number {
  return isAmbiguousNumber(text) ? NaN : parseDecimal(text);
}
