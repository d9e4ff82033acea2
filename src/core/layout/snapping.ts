import { GEOMETRY_TOLERANCE } from '../limits';

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(max, value));
}

export function floorToGrid(lengthFt: number, gridFt: number): number {
  'worklet';
  return Math.floor((lengthFt + GEOMETRY_TOLERANCE / 2) / gridFt) * gridFt;
}

export function ceilToGrid(lengthFt: number, gridFt: number): number {
  'worklet';
  return 0 - floorToGrid(-lengthFt, gridFt);
}

export function isOnGrid(lengthFt: number, gridFt: number): boolean {
  return lengthFt - floorToGrid(lengthFt, gridFt) < GEOMETRY_TOLERANCE;
}

/**
 * Returns the candidate nearest to `target`, or `target` when there is none. The earlier candidate
 * wins a tie, so targets that differ by floating-point error give the same result.
 */
export function findNearestValue(target: number, candidates: readonly number[]): number {
  'worklet';
  let nearest = candidates[0] ?? target;
  for (const candidate of candidates) {
    if (Math.abs(candidate - target) < Math.abs(nearest - target) - GEOMETRY_TOLERANCE) {
      nearest = candidate;
    }
  }
  return nearest;
}

/** Moves an edge to the nearest grid line or wall. The wall at `sideFt` can lie off the grid. */
export function snapEdge(edgeFt: number, gridFt: number, sideFt: number): number {
  'worklet';
  const lowerLine = floorToGrid(edgeFt, gridFt);
  return findNearestValue(edgeFt, [
    clamp(lowerLine + gridFt, 0, sideFt),
    clamp(lowerLine, 0, sideFt),
  ]);
}
