import { GEOMETRY_TOLERANCE, LIMITS } from './limits';
import type { Area, Bounds, UnitFields } from './records';

export type UnitSize = Pick<UnitFields, 'widthFt' | 'lengthFt'>;

export type LayoutProblem =
  | { code: 'outside_unit' | 'too_small'; areaId: string }
  | { code: 'overlap'; areaId: string; otherAreaId: string };

/** Touching edges do not overlap. */
export function doBoundsOverlap(first: Bounds, second: Bounds): boolean {
  'worklet';
  return (
    first.x + first.w - second.x > GEOMETRY_TOLERANCE &&
    second.x + second.w - first.x > GEOMETRY_TOLERANCE &&
    first.y + first.h - second.y > GEOMETRY_TOLERANCE &&
    second.y + second.h - first.y > GEOMETRY_TOLERANCE
  );
}

export function isInsideUnit(bounds: Bounds, unitSize: UnitSize): boolean {
  'worklet';
  return (
    bounds.x >= 0 &&
    bounds.y >= 0 &&
    bounds.x + bounds.w <= unitSize.widthFt + GEOMETRY_TOLERANCE &&
    bounds.y + bounds.h <= unitSize.lengthFt + GEOMETRY_TOLERANCE
  );
}

export function hasMinimumArea({ w, h }: Bounds): boolean {
  'worklet';
  return w > 0 && h > 0 && w * h >= LIMITS.minAreaSquareFt - GEOMETRY_TOLERANCE;
}

/** Returns at most one problem per area. An overlap is reported for both areas. */
export function findLayoutProblems(
  unitSize: UnitSize,
  areas: readonly Pick<Area, 'id' | 'bounds'>[],
): LayoutProblem[] {
  return areas.flatMap(({ id: areaId, bounds }): LayoutProblem[] => {
    if (!hasMinimumArea(bounds)) return [{ code: 'too_small', areaId }];
    if (!isInsideUnit(bounds, unitSize)) return [{ code: 'outside_unit', areaId }];
    const otherArea = areas.find(
      (area) => area.id !== areaId && doBoundsOverlap(area.bounds, bounds),
    );
    return otherArea ? [{ code: 'overlap', areaId, otherAreaId: otherArea.id }] : [];
  });
}
