import fc from 'fast-check';

import { findLayoutProblems, isInsideUnit } from '@/core/layoutRules';

import { CORNERS, dragBounds } from '../areaDrag';
import { isValidPlacement } from '../placement';
import {
  buildAreaAt,
  buildFloor,
  PROPERTY_OPTIONS,
  ratioArbitrary,
  validLayoutArbitrary,
} from './layoutArbitraries';

const floor = buildFloor();
const bounds = { x: 2, y: 2, w: 4, h: 3 };

const dragArbitrary = fc.record({
  areaIndex: fc.nat(),
  handle: fc.constantFrom('body', ...CORNERS),
  xRatio: ratioArbitrary,
  yRatio: ratioArbitrary,
});

function applyDrag(layout, { areaIndex, handle, xRatio, yRatio }) {
  const area = layout.areas[areaIndex % layout.areas.length];
  const offset = {
    x: (xRatio * 2 - 1) * layout.floor.widthFt,
    y: (yRatio * 2 - 1) * layout.floor.lengthFt,
  };
  return { ...area, bounds: dragBounds(layout.floor, area.bounds, handle, offset) };
}

test('snaps a moved area to the nearest grid line', () => {
  expect(dragBounds(floor, bounds, 'body', { x: 1.4, y: 2.6 })).toEqual({ x: 3, y: 5, w: 4, h: 3 });
});

test('stops a moved area at the walls', () => {
  expect(dragBounds(floor, bounds, 'body', { x: -50, y: 50 })).toEqual({ x: 0, y: 7, w: 4, h: 3 });
});

test('moves an area against a wall that lies off the grid', () => {
  expect(dragBounds(buildFloor({ widthFt: 7.5 }), bounds, 'body', { x: 1.4, y: 0 }).x).toBe(3.5);
});

test('keeps an off-grid position on the axis that was barely dragged', () => {
  const offGridBounds = { x: 2, y: 2.5, w: 4, h: 3 };

  expect(dragBounds(floor, offGridBounds, 'body', { x: 2, y: 0.1 })).toMatchObject({
    x: 4,
    y: 2.5,
  });
});

test.each([
  ['topLeft', { x: 3, y: 3, w: 3, h: 2 }],
  ['topRight', { x: 2, y: 3, w: 5, h: 2 }],
  ['bottomLeft', { x: 3, y: 2, w: 3, h: 4 }],
  ['bottomRight', { x: 2, y: 2, w: 5, h: 4 }],
])('dragging the %s corner keeps the opposite corner in place', (corner, expected) => {
  expect(dragBounds(floor, bounds, corner, { x: 1.2, y: 0.8 })).toEqual(expected);
});

test('stops a corner one grid cell before the opposite corner', () => {
  expect(dragBounds(floor, bounds, 'topLeft', { x: 9, y: 9 })).toEqual({ x: 5, y: 4, w: 1, h: 1 });
});

test('accepts a placement that touches another area', () => {
  expect(isValidPlacement(floor, [buildAreaAt(0, 0, 4, 4)], buildAreaAt(4, 0, 4, 4))).toBe(true);
});

test('refuses a placement that overlaps another area', () => {
  expect(isValidPlacement(floor, [buildAreaAt(0, 0, 4, 4)], buildAreaAt(3, 0, 4, 4))).toBe(false);
});

test('no drag takes an area outside the unit', () => {
  fc.assert(
    fc.property(validLayoutArbitrary, dragArbitrary, (layout, drag) => {
      expect(isInsideUnit(applyDrag(layout, drag).bounds, layout.floor)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a drag that returns to its start changes no value', () => {
  fc.assert(
    fc.property(validLayoutArbitrary, dragArbitrary, (layout, drag) => {
      const draggedArea = applyDrag(layout, { ...drag, xRatio: 0.5, yRatio: 0.5 });

      expect(layout.areas).toContainEqual(draggedArea);
    }),
    PROPERTY_OPTIONS,
  );
});

test('no sequence of accepted moves and resizes makes the layout invalid', () => {
  fc.assert(
    fc.property(
      validLayoutArbitrary,
      fc.array(dragArbitrary, { minLength: 20 }),
      (layout, drags) => {
        let { areas } = layout;
        for (const drag of drags) {
          const dragged = applyDrag({ floor: layout.floor, areas }, drag);
          if (isValidPlacement(layout.floor, areas, dragged)) {
            areas = areas.map((area) => (area.id === dragged.id ? dragged : area));
          }
        }

        expect(findLayoutProblems(layout.floor, areas)).toEqual([]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
