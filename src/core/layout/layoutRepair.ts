import { hasMinimumArea } from '../layoutRules';
import type { Bounds } from '../records';
import type { Floor, PlacedArea } from './floor';
import { findNearestFreeBounds, shrinkSide } from './freeFloor';
import { isValidPlacement } from './placement';

function shrinkLongerSide(bounds: Bounds, gridFt: number): Bounds {
  return bounds.w >= bounds.h
    ? { ...bounds, w: shrinkSide(bounds.w, gridFt) }
    : { ...bounds, h: shrinkSide(bounds.h, gridFt) };
}

/** Keeps the size where the floor has room for it, and otherwise shrinks it step by step. */
function findNearestValidBounds(
  floor: Floor,
  occupied: readonly Bounds[],
  bounds: Bounds,
): Bounds | undefined {
  const w = Math.min(bounds.w, floor.widthFt);
  const h = Math.min(bounds.h, floor.lengthFt);
  const target = { ...bounds, w, h };
  if (!hasMinimumArea(target)) {
    return findNearestFreeBounds(floor, occupied, { ...bounds, w: 1, h: 1 });
  }

  const nearest = findNearestFreeBounds(floor, occupied, target);
  const smaller = shrinkLongerSide(target, floor.gridFt);
  if (nearest || (smaller.w === w && smaller.h === h)) return nearest;
  return findNearestValidBounds(floor, occupied, smaller);
}

/**
 * Returns the areas that overlap or lie outside the unit with their nearest valid bounds, except
 * those for which no floor is left. Of two overlapping areas, the smaller one moves.
 */
export function proposeLayoutRepair<Area extends PlacedArea>(
  floor: Floor,
  areas: readonly Area[],
): Area[] {
  const largestFirst = [...areas].sort(({ bounds: a }, { bounds: b }) => b.w * b.h - a.w * a.h);
  const validAreas: Area[] = [];
  const invalidAreas: Area[] = [];
  for (const area of largestFirst) {
    (isValidPlacement(floor, validAreas, area) ? validAreas : invalidAreas).push(area);
  }

  const occupied = validAreas.map(({ bounds }) => bounds);
  const movedAreas: Area[] = [];
  // Small areas are placed first, because a large one can still shrink into what they leave.
  for (const area of invalidAreas.reverse()) {
    const bounds = findNearestValidBounds(floor, occupied, area.bounds);
    if (!bounds) continue;
    occupied.push(bounds);
    movedAreas.push({ ...area, bounds });
  }
  return movedAreas;
}
