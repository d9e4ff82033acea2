import fc from 'fast-check';

import { LIMITS } from '../limits';
import { createMoneyFormatter, formatMoneyInput, parseMoney } from '../money';

test.each([
  ['0', 0],
  ['12', 1200],
  [' 19.99 ', 1999],
  ['7,5', 750],
  ['.5', 50],
  ['12.', 1200],
  ['10.0000', 1000],
  ['1,234', 123_400],
  ['$1,234.50', 123_450],
  ['1.234,50 €', 123_450],
  ['1\u00a0234,50\u00a0kr', 123_450],
  ["CHF 1'234.50", 123_450],
  ['R$ 25', 2500],
  ['1.000.000', 100_000_000],
])('parses %j as %d cents', (text, expectedCents) => {
  expect(parseMoney(text)).toBe(expectedCents);
});

test.each(['', '$', '.', '-5', '(5)', 'free', '1e3', '5k', '0.125', '1.250', '1,23,4', '10-20'])(
  'rejects %j',
  (text) => {
    expect(parseMoney(text)).toBeUndefined();
  },
);

test('parses every formatted input back to the same value', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: LIMITS.valueCents }), (cents) => {
      expect(parseMoney(formatMoneyInput(cents))).toBe(cents);
    }),
    { seed: 1 },
  );
});

test('formats an amount for the given language and currency', () => {
  expect(createMoneyFormatter('en-US', 'USD')(123_450)).toBe('$1,234.50');
  expect(createMoneyFormatter('de-DE', 'EUR')(123_450)).toBe('1.234,50\u00a0€');
});
