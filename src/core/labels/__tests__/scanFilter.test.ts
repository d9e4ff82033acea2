import { createScanFilter, RESCAN_DELAY_MS } from '../scanFilter';

test('accepts a code once while it stays in view', () => {
  const filter = createScanFilter();

  const results = [0, 1000, 2000, 3000].map((timeMs) => filter.acceptCode('a', timeMs));

  expect(results).toEqual([true, false, false, false]);
});

test('accepts a code again after it left the view', () => {
  const filter = createScanFilter();
  filter.acceptCode('a', 0);

  expect(filter.acceptCode('a', RESCAN_DELAY_MS)).toBe(true);
});

test('accepts each of two codes in view once', () => {
  const filter = createScanFilter();

  const results = ['a', 'b', 'a', 'b'].map((code, index) => filter.acceptCode(code, index * 100));

  expect(results).toEqual([true, true, false, false]);
});

test('ignores the last code when the camera restarts in front of it', () => {
  const filter = createScanFilter();
  filter.acceptCode('a', 0);

  filter.extendLastScan(60_000);

  expect(filter.acceptCode('a', 60_500)).toBe(false);
});
