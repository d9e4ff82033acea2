import type { Viewport } from '@/core/layout/viewport';

type Transform = (
  { translateX: number } | { translateY: number } | { scaleX: number } | { scaleY: number }
)[];

/**
 * Points per foot between the two transforms. Android ignores a transform whose determinant is
 * below 1e-5, so this lies in the middle of the zoom range. For the same reason the transforms
 * avoid `scale`, which also scales the z axis.
 */
const INTERMEDIATE_SCALE = 20;

/** Places a drawing at `viewport`, once `getInverseTransform` has undone its own viewport. */
export function getViewportTransform({ scale, offsetX, offsetY }: Viewport): Transform {
  'worklet';
  const factor = scale / INTERMEDIATE_SCALE;
  return [{ translateX: offsetX }, { translateY: offsetY }, { scaleX: factor }, { scaleY: factor }];
}

export function getInverseTransform({ scale, offsetX, offsetY }: Viewport): Transform {
  const factor = INTERMEDIATE_SCALE / scale;
  return [
    { scaleX: factor },
    { scaleY: factor },
    { translateX: -offsetX },
    { translateY: -offsetY },
  ];
}
