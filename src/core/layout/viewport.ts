import type { Bounds } from '../records';
import { getDoorBounds, getFloorBounds, type Floor, type Point } from './floor';
import { clamp } from './snapping';

/** Maps feet to points on screen: `screen = feet × scale + offset`. */
export interface Viewport {
  /** Points per foot. */
  scale: number;
  offsetX: number;
  offsetY: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A floor and the size in points of the view that shows it. */
export interface MapFrame extends Size {
  floor: Floor;
  /** Space in points between the walls and the view's edges. */
  padding: number;
}

const MAX_SCALE = 96;
const MIN_ZOOM_RANGE = 2;
/** A zoomed floor pans this many points further, so no corner stays under the zoom controls. */
const MAX_OVERSCROLL = 40;
/** A narrow floor opens zoomed in until its shorter side measures this many points. */
const MIN_INITIAL_SIDE = 140;
/** A revealed area is enlarged until its shorter side measures this many points. */
const MIN_REVEALED_SIDE = 72;
/** A revealed area whose longer side measures at least this many points keeps the scale. */
const MIN_LEGIBLE_SIDE = 24;

export function getViewBounds({ width, height }: Size): Bounds {
  return { x: 0, y: 0, w: width, h: height };
}

export function toScreenBounds({ scale, offsetX, offsetY }: Viewport, bounds: Bounds): Bounds {
  'worklet';
  const { x, y, w, h } = bounds;
  return { x: x * scale + offsetX, y: y * scale + offsetY, w: w * scale, h: h * scale };
}

function getScaleToFit(frame: MapFrame, { w, h }: Bounds): number {
  'worklet';
  const innerWidth = Math.max(1, frame.width - 2 * frame.padding);
  const innerHeight = Math.max(1, frame.height - 2 * frame.padding);
  return Math.min(innerWidth / w, innerHeight / h);
}

/** The scale at which the whole floor is visible. */
export function getMinScale(frame: MapFrame): number {
  'worklet';
  return getScaleToFit(frame, getFloorBounds(frame.floor));
}

export function getMaxScale(frame: MapFrame): number {
  'worklet';
  return Math.max(MAX_SCALE, getMinScale(frame) * MIN_ZOOM_RANGE);
}

function clampOffset(offset: number, floorSize: number, viewSize: number, padding: number): number {
  'worklet';
  const overflow = floorSize + 2 * padding - viewSize;
  if (overflow <= 0) return (viewSize - floorSize) / 2;
  const margin = padding + Math.min(overflow, MAX_OVERSCROLL);
  return clamp(offset, viewSize - floorSize - margin, margin);
}

/** Centres the floor on an axis where it fits, and otherwise keeps the view on the floor. */
export function panViewport(frame: MapFrame, viewport: Viewport, change: Point): Viewport {
  'worklet';
  const { x, y, w, h } = toScreenBounds(viewport, getFloorBounds(frame.floor));
  return {
    scale: viewport.scale,
    offsetX: clampOffset(x + change.x, w, frame.width, frame.padding),
    offsetY: clampOffset(y + change.y, h, frame.height, frame.padding),
  };
}

/** Multiplies the scale by `factor`, keeping the floor under `focalPoint` in place. */
export function zoomViewport(
  frame: MapFrame,
  viewport: Viewport,
  factor: number,
  focalPoint: Point,
): Viewport {
  'worklet';
  const scale = clamp(viewport.scale * factor, getMinScale(frame), getMaxScale(frame));
  const ratio = scale / viewport.scale;
  const offsetX = (viewport.offsetX - focalPoint.x) * ratio;
  const offsetY = (viewport.offsetY - focalPoint.y) * ratio;
  return panViewport(frame, { scale, offsetX, offsetY }, focalPoint);
}

function centerViewport(frame: MapFrame, { x, y, w, h }: Bounds, scale: number): Viewport {
  const viewport = { scale, offsetX: -(x + w / 2) * scale, offsetY: -(y + h / 2) * scale };
  return panViewport(frame, viewport, { x: frame.width / 2, y: frame.height / 2 });
}

export function fitViewport(frame: MapFrame): Viewport {
  return centerViewport(frame, getFloorBounds(frame.floor), getMinScale(frame));
}

/** Shows the whole floor, or the door's end of a floor that is too narrow to read whole. */
export function getInitialViewport(frame: MapFrame): Viewport {
  const { floor } = frame;
  const shorterSideFt = Math.min(floor.widthFt, floor.lengthFt);
  const legibleScale = Math.min(
    MIN_INITIAL_SIDE / shorterSideFt,
    getScaleToFit(frame, { x: 0, y: 0, w: shorterSideFt, h: shorterSideFt }),
  );
  const isNarrow = getMinScale(frame) < legibleScale / 3;
  return isNarrow ? centerViewport(frame, getDoorBounds(floor), legibleScale) : fitViewport(frame);
}

/** Returns `viewport` if it shows `bounds` legibly, and otherwise one that centres them. */
export function revealBounds(frame: MapFrame, viewport: Viewport, bounds: Bounds): Viewport {
  const { x, y, w, h } = toScreenBounds(viewport, bounds);
  const isInView = x >= 0 && y >= 0 && x + w <= frame.width && y + h <= frame.height;
  const isLegible = Math.max(w, h) >= MIN_LEGIBLE_SIDE;
  if (isInView && isLegible) return viewport;

  const preferredScale = isLegible
    ? viewport.scale
    : MIN_REVEALED_SIDE / Math.min(bounds.w, bounds.h);
  const maxScale = Math.min(getScaleToFit(frame, bounds), getMaxScale(frame));
  return centerViewport(frame, bounds, clamp(preferredScale, getMinScale(frame), maxScale));
}
