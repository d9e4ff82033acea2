import type { Bounds } from '../records';
import { getDoorBounds, getFloorBounds, type Floor } from './floor';
import { ceilToGrid, clamp } from './snapping';
import { getViewBounds, toScreenBounds, type MapFrame, type Size, type Viewport } from './viewport';

/** Grid lines are thinned until they are at least this many points apart. */
const MIN_GRID_SPACING = 8;
const GRID_MULTIPLES = [1, 2, 5, 10, 20, 50, 100];
/** Points drawn beyond each edge of the view, so that a pan shows no blank strip. */
const OVERSCAN = 160;
/** A drawing is enlarged up to this factor before it is redrawn. */
const MAX_MAGNIFICATION = 1.6;

/** Moves every edge inward by `distance`, or outward if it is negative. */
export function insetBounds({ x, y, w, h }: Bounds, distance: number): Bounds {
  return { x: x + distance, y: y + distance, w: w - 2 * distance, h: h - 2 * distance };
}

/** The part of `bounds` inside `clip`. Its width or height is 0 when they do not intersect. */
export function clipBounds(bounds: Bounds, clip: Bounds): Bounds {
  'worklet';
  const x = clamp(bounds.x, clip.x, clip.x + clip.w);
  const y = clamp(bounds.y, clip.y, clip.y + clip.h);
  const right = clamp(bounds.x + bounds.w, x, clip.x + clip.w);
  const bottom = clamp(bounds.y + bounds.h, y, clip.y + clip.h);
  return { x, y, w: right - x, h: bottom - y };
}

/** The view, plus the overscan on those sides where the floor extends beyond it. */
export function getPlanClip(frame: MapFrame, viewport: Viewport): Bounds {
  const floorBounds = toScreenBounds(viewport, getFloorBounds(frame.floor));
  const { x, y, w, h } = insetBounds(floorBounds, -frame.padding);
  const getOverscan = (overflow: number): number => clamp(Math.round(overflow), 0, OVERSCAN);
  const [left, top] = [getOverscan(-x), getOverscan(-y)];
  return {
    x: 0 - left,
    y: 0 - top,
    w: left + frame.width + getOverscan(x + w - frame.width),
    h: top + frame.height + getOverscan(y + h - frame.height),
  };
}

/** Where to centre an area's label: in the area, or in its visible part if it exceeds the view. */
export function getLabelBounds(viewSize: Size, screenBounds: Bounds): Bounds {
  const exceedsView = screenBounds.w > viewSize.width || screenBounds.h > viewSize.height;
  return exceedsView ? clipBounds(screenBounds, getViewBounds(viewSize)) : screenBounds;
}

/** Whether a drawing made for `drawn` is blurred, or about to leave a gap, when shown at `live`. */
export function needsRedraw(frame: MapFrame, drawn: Viewport, live: Viewport): boolean {
  'worklet';
  const ratio = drawn.scale / live.scale;
  const left = drawn.offsetX - live.offsetX * ratio;
  const top = drawn.offsetY - live.offsetY * ratio;
  const right = left + frame.width * ratio;
  const bottom = top + frame.height * ratio;
  const usedOverscan = Math.max(-left, -top, right - frame.width, bottom - frame.height);
  return usedOverscan > OVERSCAN / 2 || ratio < 1 / MAX_MAGNIFICATION;
}

function listLinePositions(origin: number, spacing: number, start: number, size: number): number[] {
  const first = origin + ceilToGrid(start - origin, spacing);
  const lineCount = Math.max(0, Math.ceil((start + size - first) / spacing));
  return Array.from({ length: lineCount }, (_, index) => first + index * spacing);
}

/** SVG path data for the grid lines inside the screen rectangle `clip`. */
export function buildGridPath(floor: Floor, viewport: Viewport, clip: Bounds): string {
  const spacing = GRID_MULTIPLES.map((multiple) => multiple * floor.gridFt * viewport.scale).find(
    (candidate) => candidate >= MIN_GRID_SPACING,
  );
  if (spacing === undefined) return '';

  const { x, y, w, h } = clipBounds(toScreenBounds(viewport, getFloorBounds(floor)), clip);
  return [
    ...listLinePositions(viewport.offsetX, spacing, x, w).map((lineX) => `M${lineX} ${y}v${h}`),
    ...listLinePositions(viewport.offsetY, spacing, y, h).map((lineY) => `M${x} ${lineY}h${w}`),
  ].join('');
}

/** SVG path data for the door, and for the walls from one side of the door round to the other. */
export function buildOutlinePaths(
  floor: Floor,
  viewport: Viewport,
): { doorPath: string; wallPath: string } {
  const { x, y, w, h } = toScreenBounds(viewport, getFloorBounds(floor));
  const door = toScreenBounds(viewport, getDoorBounds(floor));
  const [left, top, right, bottom] = [`H${x}`, `V${y}`, `H${x + w}`, `V${y + h}`];
  const wallSegments = {
    top: [left, bottom, right, top],
    bottom: [left, top, right, bottom],
    left: [top, right, bottom, left],
    right: [top, left, bottom, right],
  }[floor.doorSide];
  const doorStart = `M${door.x} ${door.y}`;
  const doorEnd = `L${door.x + door.w} ${door.y + door.h}`;
  return { doorPath: doorStart + doorEnd, wallPath: doorStart + wallSegments.join('') + doorEnd };
}
