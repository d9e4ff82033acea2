import type { Bounds } from '../records';
import { CORNERS, getCornerPoint, type DragHandle } from './areaDrag';
import type { PlacedArea, Point } from './floor';
import { clamp } from './snapping';
import { toScreenBounds, type Viewport } from './viewport';

export interface DragTarget {
  area: PlacedArea;
  handle: DragHandle;
}

/** Half of the minimum touch target, in points. */
const TOUCH_RADIUS = 24;

function getDistanceToBounds(point: Point, { x, y, w, h }: Bounds): number {
  'worklet';
  return Math.hypot(point.x - clamp(point.x, x, x + w), point.y - clamp(point.y, y, y + h));
}

function isInTouchTarget(point: Point, { x, y, w, h }: Bounds): boolean {
  'worklet';
  return (
    Math.abs(point.x - (x + w / 2)) <= Math.max(w / 2, TOUCH_RADIUS) &&
    Math.abs(point.y - (y + h / 2)) <= Math.max(h / 2, TOUCH_RADIUS)
  );
}

/** The area at the screen position `point`. A small area has a touch target of full size. */
export function findAreaAtPoint(
  viewport: Viewport,
  areas: readonly PlacedArea[],
  point: Point,
): PlacedArea | undefined {
  'worklet';
  let nearest: PlacedArea | undefined;
  let nearestDistance = Infinity;
  for (const area of areas) {
    const screenBounds = toScreenBounds(viewport, area.bounds);
    const distance = getDistanceToBounds(point, screenBounds);
    if (distance <= nearestDistance && isInTouchTarget(point, screenBounds)) {
      nearest = area;
      nearestDistance = distance;
    }
  }
  return nearest;
}

/** The centre competes with the corners, so an area smaller than its handles can still move. */
function findHandleAtPoint(screenBounds: Bounds, point: Point): DragHandle | undefined {
  'worklet';
  const { x, y, w, h } = screenBounds;
  let handle: DragHandle | undefined =
    getDistanceToBounds(point, screenBounds) === 0 ? 'body' : undefined;
  const centerDistance = Math.hypot(point.x - (x + w / 2), point.y - (y + h / 2));
  let nearestDistance = Math.min(centerDistance, TOUCH_RADIUS);
  for (const corner of CORNERS) {
    const cornerPoint = getCornerPoint(screenBounds, corner);
    const distance = Math.hypot(point.x - cornerPoint.x, point.y - cornerPoint.y);
    if (distance < nearestDistance) {
      handle = corner;
      nearestDistance = distance;
    }
  }
  return handle;
}

/** What a drag that starts at `point` moves. The selected area takes precedence. */
export function findDragTarget(
  viewport: Viewport,
  areas: readonly PlacedArea[],
  selectedAreaId: string | undefined,
  point: Point,
): DragTarget | undefined {
  'worklet';
  const selected = areas.find(({ id }) => id === selectedAreaId);
  const handle = selected && findHandleAtPoint(toScreenBounds(viewport, selected.bounds), point);
  if (selected && handle) return { area: selected, handle };

  const area = findAreaAtPoint(viewport, areas, point);
  return area && { area, handle: 'body' };
}
