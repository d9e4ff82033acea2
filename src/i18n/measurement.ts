import { convertToDisplayLength, type LengthRange, type LengthUnit } from '@/core/measurement';

export const LENGTH_UNIT_SYMBOLS: Record<LengthUnit, string> = { feet: 'ft', metres: 'm' };

export function formatLength(lengthFt: number, lengthUnit: LengthUnit): string {
  'worklet';
  return `${convertToDisplayLength(lengthFt, lengthUnit)} ${LENGTH_UNIT_SYMBOLS[lengthUnit]}`;
}

export function formatSize(widthFt: number, lengthFt: number, lengthUnit: LengthUnit): string {
  'worklet';
  return `${convertToDisplayLength(widthFt, lengthUnit)} × ${formatLength(lengthFt, lengthUnit)}`;
}

export function describeLengthRange({ minFt, maxFt }: LengthRange, lengthUnit: LengthUnit): string {
  const min = convertToDisplayLength(minFt, lengthUnit);
  return `Enter a number from ${min} to ${formatLength(maxFt, lengthUnit)}.`;
}
