import fc from 'fast-check';

import { DOOR_SIDES } from '@/core/records';
import { buildArea } from '@/testing/recordBuilders';

import { DEFAULT_FLOOR } from '../defaults';
import { isValidPlacement } from '../placement';

export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };

export function buildFloor(overrides = {}) {
  return { ...DEFAULT_FLOOR, ...overrides };
}

export function buildAreaAt(x, y, w, h, overrides = {}) {
  return buildArea('unit-id', { bounds: { x, y, w, h }, ...overrides });
}

function createLengthArbitrary(min, max) {
  return fc.oneof(
    fc.integer({ min: min * 2, max: max * 2 }).map((halfFeet) => halfFeet / 2),
    fc
      .integer({ min: Math.ceil(min * 30.48), max: Math.floor(max * 30.48) })
      .map((centimetres) => centimetres / 30.48),
  );
}

const sideArbitrary = fc.oneof(createLengthArbitrary(1, 20), createLengthArbitrary(1, 200));

export const ratioArbitrary = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000);

export const floorArbitrary = fc.record({
  widthFt: sideArbitrary,
  lengthFt: sideArbitrary,
  gridFt: fc.oneof(createLengthArbitrary(0.5, 2), createLengthArbitrary(0.5, 10)),
  doorSide: fc.constantFrom(...DOOR_SIDES),
});

/** Areas on an 8 × 8 lattice over the floor, so that many of them touch or overlap. */
export const mergedLayoutArbitrary = fc
  .tuple(floorArbitrary, fc.array(fc.tuple(fc.nat(7), fc.nat(7), fc.nat(3), fc.nat(3))))
  .map(([floor, cells]) => {
    const [cellWidth, cellLength] = [floor.widthFt / 8, floor.lengthFt / 8];
    const areas = cells.map(([column, row, extraColumns, extraRows], index) =>
      buildAreaAt(
        column * cellWidth,
        row * cellLength,
        Math.max(1, (extraColumns + 1) * cellWidth),
        Math.max(1, (extraRows + 1) * cellLength),
        { id: `area-${index}` },
      ),
    );
    return { floor, areas };
  });

export const validLayoutArbitrary = mergedLayoutArbitrary.map(({ floor, areas }) => ({
  floor,
  areas: areas.reduce(
    (kept, area) => (isValidPlacement(floor, kept, area) ? [...kept, area] : kept),
    [buildAreaAt(0, 0, 1, 1, { id: 'first-area' })],
  ),
}));
