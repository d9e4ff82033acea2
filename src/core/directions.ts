import { measureWallDistances, type Floor, type WallDistances } from './layout/floor';
import type { Bounds } from './records';

/** Left and right are as seen from the door looking in. */
export type FloorRegion =
  | 'left_wall'
  | 'right_wall'
  | 'back_wall'
  | 'back_left_corner'
  | 'back_right_corner'
  | 'left_side'
  | 'right_side'
  | 'center';

interface Directions {
  region: FloorRegion;
  /** From the door's wall to the nearest edge of the area; 0 when the area adjoins that wall. */
  doorDistanceFt: number;
}

/** A gap to a wall that is narrower than this counts as no gap. */
const WALL_GAP_FT = 1;

/** An area is off-centre when its gap to one wall is this many times its gap to the other. */
const OFF_CENTER_RATIO = 2;

function findRegion({ back, left, right }: WallDistances): FloorRegion {
  const isAtBack = back < WALL_GAP_FT;
  const isAtLeft = left < WALL_GAP_FT;
  const isAtRight = right < WALL_GAP_FT;

  if (isAtLeft && isAtRight) return isAtBack ? 'back_wall' : 'center';
  if (isAtLeft) return isAtBack ? 'back_left_corner' : 'left_wall';
  if (isAtRight) return isAtBack ? 'back_right_corner' : 'right_wall';
  if (isAtBack) return 'back_wall';
  if (right > left * OFF_CENTER_RATIO) return 'left_side';
  if (left > right * OFF_CENTER_RATIO) return 'right_side';
  return 'center';
}

export function getDirections(floor: Floor, bounds: Bounds): Directions {
  const distances = measureWallDistances(floor, bounds);
  const isAtDoor = distances.door < WALL_GAP_FT;
  // An area that runs from the door to the back wall is reached at the door.
  const back = isAtDoor ? Infinity : distances.back;
  return {
    region: findRegion({ ...distances, back }),
    doorDistanceFt: isAtDoor ? 0 : distances.door,
  };
}
