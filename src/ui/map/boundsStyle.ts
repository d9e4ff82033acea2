import type { Bounds } from '@/core/records';

type BoundsStyle = Record<'left' | 'top' | 'width' | 'height', number>;

/** The layout of an absolutely positioned view that covers the screen rectangle. */
export function toBoundsStyle({ x, y, w, h }: Bounds): BoundsStyle {
  'worklet';
  return { left: x, top: y, width: w, height: h };
}
