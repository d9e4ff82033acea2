import { normalizeNumberText } from './numberInput';

/** Values are stored in hundredths of the currency of the user's region. */
const CENTS_PER_UNIT = 100;

/** A currency symbol, a code such as "USD" or a local abbreviation such as "kr" or "R$". */
const CURRENCY = String.raw`(?:[A-Z]{0,2}[$£¥₠-₿]|[A-Z]{3}|kr\.?|zł|Kč)`;
const CURRENCY_AFFIX_PATTERN = new RegExp(`^${CURRENCY}\\s*|\\s?${CURRENCY}$`, 'g');

/** Each pattern captures the whole part, with any group separators, and up to two decimals. */
const AMOUNT_PATTERNS = [
  /^([1-9]\d{0,2}(?:[,\s'’]\d{3})+)(?:\.(\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d{1,2}))?$/,
  /^(?=[.,]?\d)(\d*)(?:[.,](\d{0,2})0*)?$/,
];

/** "1.250" is 1,250 in some regions and 1.25 in others. */
const AMBIGUOUS_AMOUNT_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;

/**
 * Parses an amount such as "12", "7,5", "$1,234.50" or "1.234,50 €" to cents. Returns undefined
 * for blank, negative or ambiguous text and for fractions of a cent. Applies no upper limit.
 */
export function parseMoney(text: string): number | undefined {
  const amountText = normalizeNumberText(text).replace(CURRENCY_AFFIX_PATTERN, '');
  if (AMBIGUOUS_AMOUNT_PATTERN.test(amountText)) return undefined;

  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(amountText)).find(Boolean);
  if (!match) return undefined;

  const [, wholePart = '', decimals = ''] = match;
  return Number(wholePart.replace(/\D/g, '')) * CENTS_PER_UNIT + Number(decimals.padEnd(2, '0'));
}

/** Formats `cents` for a text field, so that `parseMoney` returns the same value. */
export function formatMoneyInput(cents: number): string {
  return (cents / CENTS_PER_UNIT).toFixed(cents % CENTS_PER_UNIT === 0 ? 0 : 2);
}

export type MoneyFormatter = (cents: number) => string;

export function createMoneyFormatter(languageTag: string, currencyCode: string): MoneyFormatter {
  const numberFormat = new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency: currencyCode,
  });
  return (cents) => numberFormat.format(cents / CENTS_PER_UNIT);
}
