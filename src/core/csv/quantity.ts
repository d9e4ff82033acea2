import { LIMITS } from '../limits';
import { isAmbiguousNumber, normalizeNumberText } from '../numberInput';

export type QuantityProblem = 'invalid_quantity' | 'ambiguous_quantity' | 'quantity_too_large';

const PLAIN_QUANTITY = /^\d{1,3}$/;
const PIECE_MARKER = /^[+x×]\s?|\s?(?:[x×]|pcs?\.?|pieces?|ea\.?|each)$/gi;
/** The first group is the whole part. Only zeros may follow the decimal separator. */
const WHOLE_NUMBER_FORMATS = [
  /^(\d+)(?:[.,]0*)?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,]0+)?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.0+)?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,0+)?$/,
];

/** Parses a trimmed cell. A blank quantity is 1. */
export function parseQuantityCell(text: string): number | QuantityProblem {
  if (text === '') return 1;
  if (PLAIN_QUANTITY.test(text)) return Number(text);

  const numberText = normalizeNumberText(text).replace(PIECE_MARKER, '');
  if (isAmbiguousNumber(numberText)) return 'ambiguous_quantity';

  for (const format of WHOLE_NUMBER_FORMATS) {
    const wholePart = format.exec(numberText)?.[1];
    if (wholePart === undefined) continue;
    const quantity = Number(wholePart.replace(/\D/g, ''));
    return quantity > LIMITS.quantity ? 'quantity_too_large' : quantity;
  }
  return 'invalid_quantity';
}
