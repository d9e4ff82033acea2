import { execFileSync } from 'node:child_process';

import { formatExportFileName } from '../fileNames';

const NOON = new Date(2027, 0, 8, 12);

test.each([
  [undefined, 'inventory-all-2027-01-08.csv'],
  ['Unit 214', 'inventory-Unit-214-2027-01-08.csv'],
  ['../Гараж: "№2"?', 'inventory-Гараж-2-2027-01-08.csv'],
  ['📦', 'inventory-unit-2027-01-08.csv'],
])('names the export of %s', (unitName, fileName) => {
  expect(formatExportFileName(unitName, NOON, 'csv')).toBe(fileName);
});

test('keeps the longest unit name within 255 bytes', () => {
  expect(Buffer.byteLength(formatExportFileName('𠀀'.repeat(200), NOON, 'zip'))).toBeLessThan(255);
});

test('uses the local date at 23:30 in UTC-8', () => {
  // Jest cannot change the time zone of its own process.
  const script = `require('./src/core/fileNames.ts').formatExportFileName(undefined, new Date('2027-01-08T23:30:00-08:00'), 'csv')`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    env: { ...process.env, TZ: 'America/Los_Angeles' },
  });

  expect(output.toString().trim()).toBe('inventory-all-2027-01-08.csv');
});
