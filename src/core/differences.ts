import { diffWordsWithSpace } from 'diff';
import isEqual from 'fast-deep-equal';

/** The fields that a user edits, in display order. */
export const EDITABLE_FIELDS = [
  'labelId',
  'name',
  'parentId',
  'quantity',
  'valueCents',
  'tags',
  'notes',
  'stackPosition',
  'qrEnabled',
  'widthFt',
  'lengthFt',
  'gridFt',
  'doorSide',
  'bounds',
  'color',
] as const;

export type EditableField = (typeof EDITABLE_FIELDS)[number];
export type EditableValues = Partial<Record<EditableField, unknown>>;

interface FieldChange {
  field: EditableField;
  beforeValue: unknown;
  afterValue: unknown;
}

/** Bounds the quadratic cost of comparing two long texts that have little in common. */
const MAX_EDIT_LENGTH = 200;

export function listChangedFields(before: EditableValues, after: EditableValues): FieldChange[] {
  return EDITABLE_FIELDS.map((field) => ({
    field,
    beforeValue: before[field],
    afterValue: after[field],
  })).filter(({ beforeValue, afterValue }) => !isEqual(beforeValue, afterValue));
}

/** Returns the ranges of `text` whose words `otherText` lacks, or none if too many differ. */
export function findDifferingRanges(
  text: string,
  otherText: string,
): { start: number; end: number }[] {
  const parts = diffWordsWithSpace(otherText, text, { maxEditLength: MAX_EDIT_LENGTH }) ?? [];
  const ranges: { start: number; end: number }[] = [];
  let end = 0;
  for (const { value, added } of parts.filter((part) => !part.removed)) {
    const start = end;
    end += value.length;
    if (!added) continue;
    const previousRange = ranges.at(-1);
    if (previousRange && text.slice(previousRange.end, start).trim() === '')
      previousRange.end = end;
    else ranges.push({ start, end });
  }
  return ranges;
}
