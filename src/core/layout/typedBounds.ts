import { GEOMETRY_TOLERANCE } from '../limits';
import { getDisplayPrecisionFt, resolveTypedLength, type LengthUnit } from '../measurement';
import type { Bounds } from '../records';
import { getFloorBounds, type Floor } from './floor';
import { findNearestValue } from './snapping';

interface TypedBoundsContext {
  floor: Floor;
  /** The bounds that the form was opened with. */
  original: Bounds;
  /** The bounds of the unit's other areas. */
  occupied: readonly Bounds[];
  lengthUnit: LengthUnit;
}

const AXES = [
  ['x', 'w'],
  ['y', 'h'],
] as const;

/**
 * Converts bounds typed in `lengthUnit` to feet. An unchanged axis keeps its stored values. On a
 * changed axis, an edge that display rounding leaves beside a wall or another area moves onto it.
 */
export function resolveTypedBounds(
  typed: Bounds,
  { floor, original, occupied, lengthUnit }: TypedBoundsContext,
): Bounds {
  const maxErrorFt = getDisplayPrecisionFt(lengthUnit) - GEOMETRY_TOLERANCE;
  const obstacles = [getFloorBounds(floor), ...occupied];
  const bounds = { ...original };

  for (const [position, size] of AXES) {
    const positionFt = resolveTypedLength(typed[position], lengthUnit, [original[position]]);
    const sizeFt = resolveTypedLength(typed[size], lengthUnit, [original[size]]);
    if (positionFt === original[position] && sizeFt === original[size]) continue;

    const edges = obstacles.flatMap((other) => [other[position], other[position] + other[size]]);
    const alignEdge = (edge: number): number => {
      const nearest = findNearestValue(edge, edges);
      return Math.abs(nearest - edge) < maxErrorFt ? nearest : edge;
    };
    const start = alignEdge(positionFt);
    const end = alignEdge(start + sizeFt);
    bounds[position] = start;
    bounds[size] = end === start + sizeFt ? sizeFt : end - start;
  }
  return bounds;
}
