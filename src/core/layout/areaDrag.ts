import { GEOMETRY_TOLERANCE } from '../limits';
import type { Bounds } from '../records';
import type { Floor, Point } from './floor';
import { ceilToGrid, clamp, findNearestValue, floorToGrid, snapEdge } from './snapping';

export const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;
export type Corner = (typeof CORNERS)[number];

/** Dragging the body moves an area; dragging a corner resizes it. */
export type DragHandle = Corner | 'body';

/** The extent of a rectangle along one axis. */
interface Span {
  start: number;
  size: number;
}

type SpanHandle = 'start' | 'end' | 'both';

const SPAN_HANDLES: Record<DragHandle, Record<keyof Point, SpanHandle>> = {
  body: { x: 'both', y: 'both' },
  topLeft: { x: 'start', y: 'start' },
  topRight: { x: 'end', y: 'start' },
  bottomLeft: { x: 'start', y: 'end' },
  bottomRight: { x: 'end', y: 'end' },
};

export function areBoundsEqual(a: Bounds, b: Bounds): boolean {
  'worklet';
  return a.x === b.x && a.y === b.y && a.w === b.w && a.h === b.h;
}

export function getCornerPoint({ x, y, w, h }: Bounds, corner: Corner): Point {
  'worklet';
  const handles = SPAN_HANDLES[corner];
  return { x: handles.x === 'start' ? x : x + w, y: handles.y === 'start' ? y : y + h };
}

/** An edge that lies off the grid stays in place until a grid line is nearer. */
function dragEdge(edgeFt: number, offsetFt: number, gridFt: number, sideFt: number): number {
  'worklet';
  const target = edgeFt + offsetFt;
  return findNearestValue(target, [edgeFt, snapEdge(target, gridFt, sideFt)]);
}

function dragSpan(
  span: Span,
  handle: SpanHandle,
  offsetFt: number,
  gridFt: number,
  sideFt: number,
): Span {
  'worklet';
  const end = span.start + span.size;
  const draggedStart = dragEdge(span.start, offsetFt, gridFt, sideFt);
  const draggedEnd = dragEdge(end, offsetFt, gridFt, sideFt);

  if (handle === 'both') {
    const start = findNearestValue(span.start + offsetFt, [draggedStart, draggedEnd - span.size]);
    return start === span.start ? span : { ...span, start: clamp(start, 0, sideFt - span.size) };
  }
  // A dragged edge stops at the last grid line before the opposite edge.
  if (handle === 'start') {
    const isCollapsed = draggedStart > end - GEOMETRY_TOLERANCE;
    const start = isCollapsed ? ceilToGrid(end, gridFt) - gridFt : draggedStart;
    return start === span.start ? span : { start, size: end - start };
  }
  const isCollapsed = draggedEnd < span.start + GEOMETRY_TOLERANCE;
  const firstLine = Math.min(floorToGrid(span.start, gridFt) + gridFt, sideFt);
  const resizedEnd = isCollapsed ? firstLine : draggedEnd;
  return resizedEnd === end ? span : { start: span.start, size: resizedEnd - span.start };
}

/** Snaps the dragged area to the grid and the walls. The result can still be invalid. */
export function dragBounds(
  floor: Floor,
  bounds: Bounds,
  handle: DragHandle,
  offsetFt: Point,
): Bounds {
  'worklet';
  const { widthFt, lengthFt, gridFt } = floor;
  const handles = SPAN_HANDLES[handle];
  const x = dragSpan({ start: bounds.x, size: bounds.w }, handles.x, offsetFt.x, gridFt, widthFt);
  const y = dragSpan({ start: bounds.y, size: bounds.h }, handles.y, offsetFt.y, gridFt, lengthFt);
  return { x: x.start, y: y.start, w: Math.max(0, x.size), h: Math.max(0, y.size) };
}
