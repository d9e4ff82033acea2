import fc from 'fast-check';

import { findLayoutProblems } from '@/core/layoutRules';
import { createTestRepositories } from '@/testing/createTestRepositories';
import { buildUnit } from '@/testing/recordBuilders';

import { planUnitResize } from '../unitResize';
import {
  buildAreaAt,
  buildFloor,
  floorArbitrary,
  PROPERTY_OPTIONS,
  validLayoutArbitrary,
} from './layoutArbitraries';

const oldFloor = buildFloor();
const halfFloor = buildFloor({ widthFt: 5, lengthFt: 5 });

const resizeArbitrary = fc
  .tuple(validLayoutArbitrary, floorArbitrary, fc.boolean())
  .map(([layout, floor, keepsGrid]) => ({
    ...layout,
    newFloor: keepsGrid ? { ...floor, gridFt: layout.floor.gridFt } : floor,
  }));

test('scales a 5 × 5 area to 2.5 × 2.5 on a refined grid when the unit is halved', () => {
  expect(planUnitResize(oldFloor, halfFloor, [buildAreaAt(5, 5, 5, 5)])).toMatchObject({
    floor: { gridFt: 0.5 },
    isGridRefined: true,
    areas: [{ bounds: { x: 2.5, y: 2.5, w: 2.5, h: 2.5 } }],
    problems: [],
  });
});

test('leaves the areas alone when all of them still fit', () => {
  expect(planUnitResize(oldFloor, halfFloor, [buildAreaAt(0, 0, 5, 5)])).toBeUndefined();
});

test('moves nothing when only the grid changes', () => {
  const newFloor = buildFloor({ gridFt: 3 });

  expect(planUnitResize(oldFloor, newFloor, [buildAreaAt(5, 5, 5, 5)])).toBeUndefined();
});

test('keeps the grid when every scaled edge lies on it', () => {
  expect(planUnitResize(oldFloor, halfFloor, [buildAreaAt(4, 4, 6, 6)]).floor.gridFt).toBe(1);
});

test('keeps a grid that the user changed in the same edit', () => {
  const resize = planUnitResize(oldFloor, { ...halfFloor, gridFt: 2 }, [buildAreaAt(5, 5, 5, 5)]);

  expect(resize).toMatchObject({
    floor: { gridFt: 2 },
    areas: [{ bounds: { x: 2, y: 2, w: 3, h: 3 } }],
  });
});

test('scales both axes by the smaller ratio', () => {
  const resize = planUnitResize(oldFloor, buildFloor({ widthFt: 5 }), [buildAreaAt(6, 6, 4, 4)]);

  expect(resize.areas[0].bounds).toEqual({ x: 3, y: 3, w: 2, h: 2 });
});

test('reports an area that would fall below 1 sq ft', () => {
  const area = buildAreaAt(9, 9, 1, 1);

  expect(planUnitResize(oldFloor, halfFloor, [area]).problems).toEqual([
    { code: 'too_small', areaId: area.id },
  ]);
});

test('scaling never makes areas overlap or cross a wall', () => {
  fc.assert(
    fc.property(resizeArbitrary, ({ floor, newFloor, areas }) => {
      const problems = planUnitResize(floor, newFloor, areas)?.problems ?? [];

      expect(problems.filter(({ code }) => code !== 'too_small')).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a unit resize is saved exactly when its preview is valid, and stores a valid layout', async () => {
  await fc.assert(
    fc.asyncProperty(resizeArbitrary, async ({ floor, newFloor, areas }) => {
      const unit = buildUnit({ id: 'unit-id', ...floor });
      const { store, repositories } = await createTestRepositories({ records: [unit, ...areas] });
      const resize = planUnitResize(floor, newFloor, areas);

      const [result] = await Promise.allSettled([
        repositories.units.updateUnit(unit, resize?.floor ?? newFloor, resize?.areas),
      ]);

      const { getRecord, listChildren } = store.getInventory();
      expect(result.status).toBe(resize?.problems.length ? 'rejected' : 'fulfilled');
      expect(findLayoutProblems(getRecord(unit.id), listChildren(unit.id, 'area'))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
