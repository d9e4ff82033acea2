import { LIMITS } from './limits';
import type { InventoryRecord } from './records';

export type FieldProblem =
  | { code: 'required' }
  | { code: 'invalid_character' }
  | { code: 'too_long'; max: number }
  | { code: 'too_many_tags'; max: number }
  | { code: 'number_out_of_range' | 'integer_out_of_range'; min: number; max: number };

/** Counts code points, as the server does. */
export function isLongerThan(text: string, max: number): boolean {
  // A code point takes one or two UTF-16 code units, so only lengths in between need counting.
  return text.length > max && (text.length > 2 * max || Array.from(text).length > max);
}

function checkText(text: string, max: number): FieldProblem | undefined {
  if (isLongerThan(text, max)) return { code: 'too_long', max };
  // PostgreSQL cannot store U+0000.
  return text.includes('\0') ? { code: 'invalid_character' } : undefined;
}

function checkRequiredText(text: string, max: number): FieldProblem | undefined {
  return text.trim() === '' ? { code: 'required' } : checkText(text, max);
}

function checkNumber(value: number, min: number, max: number): FieldProblem | undefined {
  return value >= min && value <= max ? undefined : { code: 'number_out_of_range', min, max };
}

export function checkInteger(value: number, min: number, max: number): FieldProblem | undefined {
  return Number.isInteger(value) && value >= min && value <= max
    ? undefined
    : { code: 'integer_out_of_range', min, max };
}

export function checkName(name: string): FieldProblem | undefined {
  return checkRequiredText(name, LIMITS.nameLength);
}

export function checkOptionalName(name: string): FieldProblem | undefined {
  return checkText(name, LIMITS.nameLength);
}

export function checkLabelId(labelId: string): FieldProblem | undefined {
  return checkRequiredText(labelId, LIMITS.labelIdLength);
}

export function checkNotes(notes: string): FieldProblem | undefined {
  return checkText(notes, LIMITS.notesLength);
}

export function checkTags(tags: readonly string[]): FieldProblem | undefined {
  if (tags.length > LIMITS.tagCount) return { code: 'too_many_tags', max: LIMITS.tagCount };
  for (const tag of tags) {
    const problem = checkRequiredText(tag, LIMITS.tagLength);
    if (problem) return problem;
  }
  return undefined;
}

export function checkQuantity(quantity: number): FieldProblem | undefined {
  return checkInteger(quantity, 0, LIMITS.quantity);
}

export function checkValueCents(valueCents: number | null): FieldProblem | undefined {
  return valueCents === null ? undefined : checkInteger(valueCents, 0, LIMITS.valueCents);
}

export function checkUnitSide(lengthFt: number): FieldProblem | undefined {
  return checkNumber(lengthFt, LIMITS.minUnitSideFt, LIMITS.maxUnitSideFt);
}

function checkGrid(gridFt: number): FieldProblem | undefined {
  return checkNumber(gridFt, LIMITS.minGridFt, LIMITS.maxGridFt);
}

/** Checks the record's own fields. An area's bounds are checked by `findLayoutProblems`. */
export function checkRecord(record: InventoryRecord): FieldProblem | undefined {
  switch (record.type) {
    case 'item':
      return (
        checkOptionalName(record.name) ??
        checkQuantity(record.quantity) ??
        checkNotes(record.notes) ??
        checkTags(record.tags) ??
        checkValueCents(record.valueCents)
      );
    case 'container':
      return (
        checkLabelId(record.labelId) ?? checkOptionalName(record.name) ?? checkNotes(record.notes)
      );
    case 'area':
      return checkName(record.name);
    case 'unit':
      return (
        checkName(record.name) ??
        checkUnitSide(record.widthFt) ??
        checkUnitSide(record.lengthFt) ??
        checkGrid(record.gridFt)
      );
    case 'photo':
      return checkInteger(record.bytes, 1, LIMITS.photoBytes);
  }
}
