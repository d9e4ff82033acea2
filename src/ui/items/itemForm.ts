import { checkQuantity, checkValueCents } from '@/core/fieldRules';
import { formatMoneyInput, parseMoney } from '@/core/money';
import { parseCount } from '@/core/numberInput';
import type { ItemFields } from '@/core/records';
import { resolveTags, type TagInput } from '@/core/tagInput';
import { describeFieldProblem } from '@/i18n/validation';

export interface ItemFormValues {
  name: string;
  quantity: string;
  value: string;
  tagInput: TagInput;
  notes: string;
}

export function createItemFormValues({
  name,
  quantity,
  valueCents,
  tags,
  notes,
}: ItemFields): ItemFormValues {
  return {
    name,
    quantity: String(quantity),
    value: valueCents === null ? '' : formatMoneyInput(valueCents),
    tagInput: { tags, text: '' },
    notes,
  };
}

export function parseItemFormValues(values: ItemFormValues): ItemFields {
  return {
    name: values.name.trim(),
    quantity: parseCount(values.quantity),
    valueCents: parseValueCents(values.value),
    tags: resolveTags(values.tagInput),
    notes: values.notes,
  };
}

export function validateQuantity(text: string): string | undefined {
  return describeFieldProblem(checkQuantity(parseCount(text)));
}

export function isValidValue(text: string): boolean {
  return checkValueCents(parseValueCents(text)) === undefined;
}

/** Returns null for blank text and NaN for text that is not an amount. */
function parseValueCents(text: string): number | null {
  return text.trim() === '' ? null : (parseMoney(text) ?? NaN);
}
