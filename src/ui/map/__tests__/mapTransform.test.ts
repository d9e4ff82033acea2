import { DEFAULT_FLOOR } from '@/core/layout/defaults';
import { getMaxScale, getMinScale } from '@/core/layout/viewport';

import { getInverseTransform, getViewportTransform } from '../mapTransform';

/** `MatrixMathHelper.EPSILON` in React Native for Android. */
const MIN_DETERMINANT = 1e-5;

function buildFrame(sideFt, viewSize) {
  const floor = { ...DEFAULT_FLOOR, widthFt: sideFt, lengthFt: sideFt };
  return { floor, width: viewSize, height: viewSize, padding: 0 };
}

function getDeterminant(transform) {
  return transform.reduce(
    (product, { scale = 1, scaleX = 1, scaleY = 1 }) => product * scale ** 3 * scaleX * scaleY,
    1,
  );
}

test.each([
  ['the largest unit in a small view', getMinScale(buildFrame(200, 50))],
  ['the smallest unit zoomed in on a tablet', getMaxScale(buildFrame(1, 1400))],
])('Android applies both transforms for %s', (_name, scale) => {
  const viewport = { scale, offsetX: 0, offsetY: 0 };

  expect(getDeterminant(getViewportTransform(viewport))).toBeGreaterThan(MIN_DETERMINANT);
  expect(getDeterminant(getInverseTransform(viewport))).toBeGreaterThan(MIN_DETERMINANT);
});
