import { parseItemList } from '../itemList';

test.each([
  ['3 x wine glass', 3, 'wine glass'],
  ['3x wine glass', 3, 'wine glass'],
  ['12 X forks', 12, 'forks'],
  ['2 × Étagère', 2, 'Étagère'],
  ['3 x 2x4 lumber', 3, '2x4 lumber'],
  ['4 x 60W bulb', 4, '60W bulb'],
  ['2x 10mm spanner', 2, '10mm spanner'],
  ['3 х гвозди', 3, 'гвозди'],
  ['- 2 x lamp', 2, 'lamp'],
  ['- [ ] 2 x lamp', 2, 'lamp'],
  ['☐ 2 x lamp', 2, 'lamp'],
])('reads the quantity of %p', (line, quantity, name) => {
  expect(parseItemList(line)).toEqual([{ lineNumber: 1, name, quantity }]);
});

test.each([
  '2x4 lumber',
  '2 x 4 lumber',
  '4 x 40mm screws',
  '3 xylophones',
  '3 ring binder',
  '3 x',
  '-20° bag',
])('keeps %p as a name', (line) => {
  expect(parseItemList(line)).toEqual([{ lineNumber: 1, name: line, quantity: 1 }]);
});

test('skips blank lines and empty bullets but counts them', () => {
  expect(parseItemList('  Lamp \r\n\r\n• \n• Rug\n')).toEqual([
    { lineNumber: 1, name: 'Lamp', quantity: 1 },
    { lineNumber: 4, name: 'Rug', quantity: 1 },
  ]);
});
