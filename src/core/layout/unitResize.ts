import { findLayoutProblems, isInsideUnit, type LayoutProblem } from '../layoutRules';
import { GEOMETRY_TOLERANCE, LIMITS } from '../limits';
import type { Bounds } from '../records';
import type { Floor, PlacedArea } from './floor';
import { isOnGrid, snapEdge } from './snapping';

export interface UnitResize<Area extends PlacedArea> {
  /** The requested floor, with the grid that the areas were snapped to. */
  floor: Floor;
  isGridRefined: boolean;
  areas: (Area & { oldBounds: Bounds })[];
  /** The resize may be saved only when this is empty. */
  problems: LayoutProblem[];
}

function scaleBounds({ x, y, w, h }: Bounds, scale: number): Bounds {
  return { x: x * scale, y: y * scale, w: w * scale, h: h * scale };
}

/** Snaps each edge, because snapping position and size separately creates overlaps. */
function snapBounds({ widthFt, lengthFt, gridFt }: Floor, bounds: Bounds): Bounds {
  const x = snapEdge(bounds.x, gridFt, widthFt);
  const y = snapEdge(bounds.y, gridFt, lengthFt);
  const right = snapEdge(bounds.x + bounds.w, gridFt, widthFt);
  const bottom = snapEdge(bounds.y + bounds.h, gridFt, lengthFt);
  return { x, y, w: right - x, h: bottom - y };
}

function hasEdgeOffGrid({ x, y, w, h }: Bounds, gridFt: number): boolean {
  return [x, y, x + w, y + h].some((edge) => !isOnGrid(edge, gridFt));
}

/** Scales `areas` into `newFloor`. Returns undefined when the areas keep their bounds. */
export function planUnitResize<Area extends PlacedArea>(
  oldFloor: Floor,
  newFloor: Floor,
  areas: readonly Area[],
): UnitResize<Area> | undefined {
  const scale = Math.min(
    newFloor.widthFt / oldFloor.widthFt,
    newFloor.lengthFt / oldFloor.lengthFt,
  );
  if (scale >= 1 || areas.every(({ bounds }) => isInsideUnit(bounds, newFloor))) return undefined;

  const isGridRefined =
    newFloor.gridFt === oldFloor.gridFt &&
    newFloor.gridFt > LIMITS.minGridFt + GEOMETRY_TOLERANCE &&
    areas.some(({ bounds }) => hasEdgeOffGrid(scaleBounds(bounds, scale), newFloor.gridFt));
  const floor = isGridRefined ? { ...newFloor, gridFt: LIMITS.minGridFt } : newFloor;
  const scaledAreas = areas.map((area) => ({
    ...area,
    oldBounds: area.bounds,
    bounds: snapBounds(floor, scaleBounds(area.bounds, scale)),
  }));
  return {
    floor,
    isGridRefined,
    areas: scaledAreas,
    problems: findLayoutProblems(floor, scaledAreas),
  };
}
