import fc from 'fast-check';

import { findLayoutProblems } from '@/core/layoutRules';

import { placeAreas } from '../freeFloor';
import { proposeLayoutRepair } from '../layoutRepair';
import {
  buildAreaAt,
  buildFloor,
  mergedLayoutArbitrary,
  PROPERTY_OPTIONS,
} from './layoutArbitraries';

const floor = buildFloor();

test('proposes nothing for a valid layout', () => {
  expect(proposeLayoutRepair(floor, [buildAreaAt(0, 0, 5, 5), buildAreaAt(5, 0, 5, 5)])).toEqual(
    [],
  );
});

test('moves the smaller of two overlapping areas to the nearest free position', () => {
  const smallerArea = buildAreaAt(3, 0, 3, 3);

  expect(proposeLayoutRepair(floor, [smallerArea, buildAreaAt(0, 0, 4, 4)])).toEqual([
    { ...smallerArea, bounds: { x: 4, y: 0, w: 3, h: 3 } },
  ]);
});

test('moves an area from outside the unit to the nearest wall', () => {
  const [area] = proposeLayoutRepair(floor, [buildAreaAt(12, 3, 4, 4)]);

  expect(area.bounds).toEqual({ x: 6, y: 3, w: 4, h: 4 });
});

test('shrinks an area that fits nowhere at its size', () => {
  const areas = [buildAreaAt(0, 0, 10, 7), buildAreaAt(0, 5, 4, 4)];

  expect(proposeLayoutRepair(floor, areas)[0].bounds).toEqual({ x: 0, y: 7, w: 3, h: 3 });
});

test('leaves an area in place when the floor is full', () => {
  const areas = [buildAreaAt(0, 0, 10, 10), buildAreaAt(0, 0, 4, 4)];

  expect(proposeLayoutRepair(floor, areas)).toEqual([]);
});

test('makes any merged layout valid unless no square foot of floor is left', () => {
  fc.assert(
    fc.property(mergedLayoutArbitrary, (layout) => {
      const movedAreas = proposeLayoutRepair(layout.floor, layout.areas);

      const areas = layout.areas.map((area) => movedAreas.find(({ id }) => id === area.id) ?? area);
      const occupied = areas.map(({ bounds }) => bounds);
      fc.pre(placeAreas(layout.floor, occupied, 1).length > 0);
      expect(findLayoutProblems(layout.floor, areas)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
