import { GEOMETRY_TOLERANCE, LIMITS } from '../limits';
import type { Bounds } from '../records';
import { measureWallDistances, type Floor } from './floor';
import { ceilToGrid, clamp, floorToGrid } from './snapping';

interface Interval {
  start: number;
  end: number;
}

const MIN_SQUARE_SIDE_FT = Math.sqrt(LIMITS.minAreaSquareFt);
/** The side of a new area as a share of the unit's shorter side. */
const NEW_AREA_SIDE_RATIO = 0.4;
const SHRINK_RATIO = 0.85;

function sortByX(occupied: readonly Bounds[]): Bounds[] {
  return [...occupied].sort((a, b) => a.x - b.x);
}

/** The free x intervals, at least `w` wide, of the strip from `y` to `y + h`. */
function listFreeIntervals(
  floor: Floor,
  occupiedByX: readonly Bounds[],
  { y, w, h }: Omit<Bounds, 'x'>,
): Interval[] {
  const intervals: Interval[] = [];
  let start = 0;
  for (const other of occupiedByX) {
    const sharedHeight = Math.min(y + h, other.y + other.h) - Math.max(y, other.y);
    if (sharedHeight <= GEOMETRY_TOLERANCE / 2) continue;
    intervals.push({ start, end: Math.min(other.x, floor.widthFt) });
    start = Math.max(start, other.x + other.w);
  }
  intervals.push({ start, end: floor.widthFt });
  return intervals.filter((free) => free.end - free.start >= w - GEOMETRY_TOLERANCE / 2);
}

/** A side that is shorter than one grid cell is aligned to the finest grid instead. */
function getAlignmentStep(sideFt: number, gridFt: number): number {
  return sideFt >= gridFt ? gridFt : LIMITS.minGridFt;
}

function alignSide(sideFt: number, gridFt: number): number {
  return Math.max(MIN_SQUARE_SIDE_FT, floorToGrid(sideFt, getAlignmentStep(sideFt, gridFt)));
}

/** The next shorter aligned side. Returns `sideFt` once it is 1 ft or less. */
export function shrinkSide(sideFt: number, gridFt: number): number {
  return Math.min(sideFt, alignSide(sideFt * SHRINK_RATIO, gridFt));
}

/** Fills the free floor with aligned squares, row by row. */
function packSquares(floor: Floor, occupied: readonly Bounds[], sideFt: number): Bounds[] {
  const step = getAlignmentStep(sideFt, floor.gridFt);
  const squares: Bounds[] = [];
  let obstacles = occupied;
  for (let row = 0; row * step + sideFt <= floor.lengthFt + GEOMETRY_TOLERANCE / 2; row += 1) {
    const strip = { y: row * step, w: sideFt, h: sideFt };
    const remainingObstacles = sortByX(obstacles.filter(({ y, h }) => y + h > strip.y));
    for (const { start, end } of listFreeIntervals(floor, remainingObstacles, strip)) {
      let x = ceilToGrid(start, step);
      while (x + sideFt <= end + GEOMETRY_TOLERANCE / 2) {
        squares.push({ x, ...strip });
        remainingObstacles.push({ x, ...strip });
        x = ceilToGrid(x + sideFt, step);
      }
    }
    obstacles = remainingObstacles;
  }
  return squares;
}

/**
 * Returns bounds for up to `count` new areas on free floor, farthest from the door first. The
 * areas shrink until all of them fit; fewer are returned when they do not fit at 1 × 1 ft.
 */
export function placeAreas(floor: Floor, occupied: readonly Bounds[], count: number): Bounds[] {
  const shorterSideFt = Math.min(floor.widthFt, floor.lengthFt);
  let sideFt = alignSide(shorterSideFt * NEW_AREA_SIDE_RATIO, floor.gridFt);
  let squares = packSquares(floor, occupied, sideFt);
  while (squares.length < count && sideFt > MIN_SQUARE_SIDE_FT) {
    sideFt = shrinkSide(sideFt, floor.gridFt);
    squares = packSquares(floor, occupied, sideFt);
  }
  const getDoorDistance = (bounds: Bounds): number => measureWallDistances(floor, bounds).door;
  return squares.sort((a, b) => getDoorDistance(b) - getDoorDistance(a)).slice(0, count);
}

/** The free position nearest to `target` for a rectangle of its size, if there is one. */
export function findNearestFreeBounds(
  floor: Floor,
  occupied: readonly Bounds[],
  target: Bounds,
): Bounds | undefined {
  const { w, h } = target;
  const maxY = floor.lengthFt - h;
  if (maxY < -GEOMETRY_TOLERANCE / 2) return undefined;

  // The nearest position keeps its y, or touches a wall or another area from above or below.
  const touchingYs = occupied.flatMap((other) => [other.y - h, other.y + other.h]);
  const candidateYs = [...new Set([target.y, ...touchingYs].map((y) => clamp(y, 0, maxY)))].sort(
    (a, b) => Math.abs(a - target.y) - Math.abs(b - target.y),
  );

  const occupiedByX = sortByX(occupied);
  let nearest: Bounds | undefined;
  let nearestDistance = Infinity;
  for (const y of candidateYs) {
    if (Math.abs(y - target.y) >= nearestDistance) break;
    for (const { start, end } of listFreeIntervals(floor, occupiedByX, { y, w, h })) {
      const x = clamp(target.x, start, end - w);
      const distance = Math.hypot(x - target.x, y - target.y);
      if (distance < nearestDistance) {
        nearest = { x, y, w, h };
        nearestDistance = distance;
      }
    }
  }
  return nearest;
}
