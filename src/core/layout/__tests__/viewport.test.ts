import { getFloorBounds } from '../floor';
import { findAreaAtPoint, findDragTarget } from '../hitTesting';
import {
  fitViewport,
  getInitialViewport,
  panViewport,
  revealBounds,
  toScreenBounds,
  zoomViewport,
} from '../viewport';
import { buildAreaAt, buildFloor } from './layoutArbitraries';

function buildFrame(widthFt, lengthFt) {
  return { floor: buildFloor({ widthFt, lengthFt }), width: 440, height: 440, padding: 20 };
}

describe('viewport', () => {
  test.each([1, 10, 200])('a square unit of %d ft opens filling the view', (sideFt) => {
    const frame = buildFrame(sideFt, sideFt);

    const screenBounds = toScreenBounds(getInitialViewport(frame), getFloorBounds(frame.floor));

    expect(screenBounds).toEqual({ x: 20, y: 20, w: 400, h: 400 });
  });

  test('a 5 × 200 ft unit opens zoomed in at its door', () => {
    const frame = buildFrame(5, 200);

    const { y, w, h } = toScreenBounds(getInitialViewport(frame), getFloorBounds(frame.floor));

    expect({ width: w, doorY: y + h }).toEqual({ width: 140, doorY: 380 });
  });

  test('zooming keeps the floor under the focal point in place', () => {
    const frame = buildFrame(10, 10);

    const viewport = zoomViewport(frame, fitViewport(frame), 2, { x: 100, y: 140 });

    expect(toScreenBounds(viewport, { x: 2, y: 3, w: 1, h: 1 })).toEqual({
      x: 100,
      y: 140,
      w: 80,
      h: 80,
    });
  });

  test('zooming out stops at the whole floor', () => {
    const frame = buildFrame(10, 10);

    expect(zoomViewport(frame, fitViewport(frame), 0.1, { x: 0, y: 0 })).toEqual(
      fitViewport(frame),
    );
  });

  test('panning stops just beyond the walls', () => {
    const viewport = { scale: 80, offsetX: 0, offsetY: 0 };

    expect(panViewport(buildFrame(10, 10), viewport, { x: 999, y: -999 })).toEqual({
      scale: 80,
      offsetX: 60,
      offsetY: -420,
    });
  });

  test('revealing an area that is in view changes nothing', () => {
    const frame = buildFrame(10, 10);
    const viewport = fitViewport(frame);

    expect(revealBounds(frame, viewport, { x: 0, y: 0, w: 4, h: 4 })).toBe(viewport);
  });

  test('revealing a small area of a large unit enlarges and centres it', () => {
    const frame = buildFrame(200, 200);
    const bounds = { x: 150, y: 30, w: 2, h: 2 };

    const viewport = revealBounds(frame, fitViewport(frame), bounds);

    expect(toScreenBounds(viewport, bounds)).toEqual({ x: 184, y: 184, w: 72, h: 72 });
  });
});

describe('hit testing', () => {
  const viewport = { scale: 10, offsetX: 0, offsetY: 0 };
  const largeArea = buildAreaAt(0, 0, 10, 10);
  const smallArea = buildAreaAt(20, 20, 1, 1);
  const areas = [largeArea, smallArea];

  test('a point beside a large area hits nothing', () => {
    expect(findAreaAtPoint(viewport, areas, { x: 105, y: 50 })).toBeUndefined();
  });

  test('a small area has a 48 pt touch target', () => {
    expect(findAreaAtPoint(viewport, areas, { x: 228, y: 182 })).toBe(smallArea);
  });

  test('a drag near a corner resizes the selected area', () => {
    expect(findDragTarget(viewport, areas, largeArea.id, { x: 110, y: 110 })).toEqual({
      area: largeArea,
      handle: 'bottomRight',
    });
  });

  test('a drag near a corner moves an area that is not selected', () => {
    expect(findDragTarget(viewport, areas, undefined, { x: 95, y: 95 }).handle).toBe('body');
  });

  test('a drag from the centre moves an area that is smaller than its handles', () => {
    expect(findDragTarget(viewport, areas, smallArea.id, { x: 205, y: 205 }).handle).toBe('body');
  });
});
