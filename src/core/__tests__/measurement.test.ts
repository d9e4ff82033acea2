import fc from 'fast-check';

import { formatSize } from '@/i18n/measurement';

import { DEFAULT_FLOOR } from '../layout/defaults';
import { resolveTypedBounds } from '../layout/typedBounds';
import { convertToDisplayLength, LENGTH_UNITS, resolveTypedLength } from '../measurement';
import { parseDecimal } from '../numberInput';

test.each([
  ['feet', '7.5 × 15 ft'],
  ['metres', '2.29 × 4.57 m'],
])('formats a size in %s', (lengthUnit, expected) => {
  expect(formatSize(7.5, 15, lengthUnit)).toBe(expected);
});

test('saving a displayed length keeps the stored value', () => {
  const lengthArbitrary = fc.double({ min: 0.5, max: 200, noNaN: true });
  fc.assert(
    fc.property(lengthArbitrary, fc.constantFrom(...LENGTH_UNITS), (storedFt, lengthUnit) => {
      const text = String(convertToDisplayLength(storedFt, lengthUnit));

      expect(resolveTypedLength(parseDecimal(text), lengthUnit, [storedFt])).toBe(storedFt);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a length typed in metres is displayed as typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 15, max: 6096 }), (centimetres) => {
      const storedFt = resolveTypedLength(centimetres / 100, 'metres', []);

      expect(convertToDisplayLength(storedFt, 'metres')).toBe(centimetres / 100);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

describe('resolveTypedBounds', () => {
  const original = { x: 2, y: 1, w: 4, h: 4 };
  const context = { floor: DEFAULT_FLOOR, original, occupied: [], lengthUnit: 'metres' };

  test('keeps the stored bounds when the displayed metres are saved', () => {
    expect(resolveTypedBounds({ x: 0.61, y: 0.3, w: 1.22, h: 1.22 }, context)).toEqual(original);
  });

  test('fits an area that is typed as wide as the unit is displayed', () => {
    expect(resolveTypedBounds({ x: 0, y: 0.3, w: 3.05, h: 1.22 }, context).w).toBe(10);
  });

  test('keeps a typed size that lies off the grid', () => {
    const typed = { x: 0.25, y: 1, w: 2.3, h: 4 };

    expect(resolveTypedBounds(typed, { ...context, lengthUnit: 'feet' })).toEqual(typed);
  });
});
