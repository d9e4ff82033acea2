import type { Bounds, UnitFields } from '../records';

/** The fields of a unit that determine where an area can lie. */
export type Floor = Pick<UnitFields, 'widthFt' | 'lengthFt' | 'gridFt' | 'doorSide'>;

export interface PlacedArea {
  id: string;
  bounds: Bounds;
}

export interface Point {
  x: number;
  y: number;
}

/** Distances in feet from a rectangle to each wall, as seen from the door looking in. */
export interface WallDistances {
  door: number;
  back: number;
  left: number;
  right: number;
}

const DOOR_WALL_RATIO = 0.4;
const MAX_DOOR_WIDTH_FT = 16;

export function getFloorBounds({ widthFt, lengthFt }: Floor): Bounds {
  'worklet';
  return { x: 0, y: 0, w: widthFt, h: lengthFt };
}

export function measureWallDistances(floor: Floor, { x, y, w, h }: Bounds): WallDistances {
  const toMapRight = floor.widthFt - x - w;
  const toMapBottom = floor.lengthFt - y - h;
  switch (floor.doorSide) {
    case 'bottom':
      return { door: toMapBottom, back: y, left: x, right: toMapRight };
    case 'top':
      return { door: y, back: toMapBottom, left: toMapRight, right: x };
    case 'left':
      return { door: x, back: toMapRight, left: y, right: toMapBottom };
    case 'right':
      return { door: toMapRight, back: x, left: toMapBottom, right: y };
  }
}

/** The share of the floor that `areas` cover, from 0 to 1. */
export function getFloorCoverage(floor: Floor, areas: readonly PlacedArea[]): number {
  const coveredSquareFt = areas.reduce((sum, { bounds }) => sum + bounds.w * bounds.h, 0);
  return Math.min(1, coveredSquareFt / (floor.widthFt * floor.lengthFt));
}

/** The door as a line of zero thickness in the middle of its wall. Its width is symbolic. */
export function getDoorBounds({ widthFt, lengthFt, doorSide }: Floor): Bounds {
  if (doorSide === 'top' || doorSide === 'bottom') {
    const w = Math.min(widthFt * DOOR_WALL_RATIO, MAX_DOOR_WIDTH_FT);
    return { x: (widthFt - w) / 2, y: doorSide === 'top' ? 0 : lengthFt, w, h: 0 };
  }
  const h = Math.min(lengthFt * DOOR_WALL_RATIO, MAX_DOOR_WIDTH_FT);
  return { x: doorSide === 'left' ? 0 : widthFt, y: (lengthFt - h) / 2, w: 0, h };
}
