import { DEFAULT_FLOOR } from '@/core/layout/defaults';
import { LIMITS } from '@/core/limits';
import {
  convertToFeet,
  formatLengthInput,
  parseLength,
  type LengthRange,
  type LengthUnit,
} from '@/core/measurement';
import type { DoorSide, UnitFields } from '@/core/records';

/** Lengths are text in the user's length unit. */
export interface UnitFormValues {
  name: string;
  widthText: string;
  lengthText: string;
  gridText: string;
  doorSide: DoorSide;
}

export const SIDE_RANGE: LengthRange = { minFt: LIMITS.minUnitSideFt, maxFt: LIMITS.maxUnitSideFt };
export const GRID_RANGE: LengthRange = { minFt: LIMITS.minGridFt, maxFt: LIMITS.maxGridFt };

export const NEW_UNIT_FIELDS: Record<LengthUnit, UnitFields> = {
  feet: { ...DEFAULT_FLOOR, name: '' },
  metres: {
    ...DEFAULT_FLOOR,
    name: '',
    widthFt: convertToFeet(3, 'metres'),
    lengthFt: convertToFeet(3, 'metres'),
    gridFt: convertToFeet(0.25, 'metres'),
  },
};

export function toUnitFormValues(fields: UnitFields, lengthUnit: LengthUnit): UnitFormValues {
  return {
    name: fields.name,
    widthText: formatLengthInput(fields.widthFt, lengthUnit),
    lengthText: formatLengthInput(fields.lengthFt, lengthUnit),
    gridText: formatLengthInput(fields.gridFt, lengthUnit),
    doorSide: fields.doorSide,
  };
}

/** An invalid length becomes NaN. A field that the user left alone keeps its `original` value. */
export function toUnitFields(
  values: UnitFormValues,
  original: UnitFields,
  lengthUnit: LengthUnit,
): UnitFields {
  return {
    name: values.name === original.name ? original.name : values.name.trim(),
    widthFt: parseLength(values.widthText, lengthUnit, SIDE_RANGE, original.widthFt),
    lengthFt: parseLength(values.lengthText, lengthUnit, SIDE_RANGE, original.lengthFt),
    gridFt: parseLength(values.gridText, lengthUnit, GRID_RANGE, original.gridFt),
    doorSide: values.doorSide,
  };
}
