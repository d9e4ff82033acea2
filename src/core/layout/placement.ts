import { doBoundsOverlap, hasMinimumArea, isInsideUnit } from '../layoutRules';
import type { Floor, PlacedArea } from './floor';

/** Whether `area` may take its bounds. An entry of `areas` with the same id is ignored. */
export function isValidPlacement(
  floor: Floor,
  areas: readonly PlacedArea[],
  { id, bounds }: PlacedArea,
): boolean {
  'worklet';
  return (
    hasMinimumArea(bounds) &&
    isInsideUnit(bounds, floor) &&
    !areas.some((other) => other.id !== id && doBoundsOverlap(other.bounds, bounds))
  );
}
