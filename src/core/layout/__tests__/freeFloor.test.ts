import fc from 'fast-check';

import { findLayoutProblems } from '@/core/layoutRules';
import { AREA_COLORS } from '@/core/records';

import { pickAreaColor } from '../defaults';
import { findNearestFreeBounds, placeAreas } from '../freeFloor';
import { buildFloor, PROPERTY_OPTIONS, validLayoutArbitrary } from './layoutArbitraries';

const floor = buildFloor();

function findProblems(unitSize, boundsList) {
  return findLayoutProblems(
    unitSize,
    boundsList.map((bounds, index) => ({ id: String(index), bounds })),
  );
}

describe('placeAreas', () => {
  test('places the first area against the back wall', () => {
    expect(placeAreas(floor, [], 1)).toEqual([{ x: 0, y: 0, w: 4, h: 4 }]);
  });

  test('keeps a door on the top wall clear', () => {
    const [bounds] = placeAreas(buildFloor({ doorSide: 'top' }), [], 1);

    expect(bounds.y).toBeGreaterThan(0);
  });

  test('shrinks an area to fit the remaining floor', () => {
    expect(placeAreas(floor, [{ x: 0, y: 0, w: 10, h: 8 }], 1)).toEqual([
      { x: 0, y: 8, w: 2, h: 2 },
    ]);
  });

  test('returns as many areas as fit at 1 × 1 ft', () => {
    expect(placeAreas(floor, [], 150)).toHaveLength(100);
  });

  test('fills a 1 × 1 ft unit with one area', () => {
    expect(placeAreas(buildFloor({ widthFt: 1, lengthFt: 1, gridFt: 10 }), [], 2)).toEqual([
      { x: 0, y: 0, w: 1, h: 1 },
    ]);
  });

  test('places 500 areas in the largest unit on the finest grid', () => {
    const largestFloor = buildFloor({ widthFt: 200, lengthFt: 200, gridFt: 0.5 });

    const placed = placeAreas(largestFloor, [], 500);

    expect(placed).toHaveLength(500);
    expect(findProblems(largestFloor, placed)).toEqual([]);
  });

  test('never makes a valid layout invalid', () => {
    fc.assert(
      fc.property(validLayoutArbitrary, fc.nat(40), (layout, count) => {
        const occupied = layout.areas.map(({ bounds }) => bounds);

        const placed = placeAreas(layout.floor, occupied, count);

        expect(findProblems(layout.floor, [...occupied, ...placed])).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('findNearestFreeBounds', () => {
  test('takes the shortest way out of an overlap', () => {
    const occupied = [{ x: 0, y: 0, w: 5, h: 5 }];

    expect(findNearestFreeBounds(floor, occupied, { x: 1, y: 4, w: 3, h: 3 })).toEqual({
      x: 1,
      y: 5,
      w: 3,
      h: 3,
    });
  });

  test('returns undefined when no gap is large enough', () => {
    const occupied = [{ x: 3, y: 3, w: 4, h: 4 }];

    expect(findNearestFreeBounds(floor, occupied, { x: 0, y: 0, w: 4, h: 4 })).toBeUndefined();
  });
});

test('pickAreaColor picks the least used colour', () => {
  expect(pickAreaColor([...AREA_COLORS, AREA_COLORS[0]])).toBe(AREA_COLORS[1]);
});
