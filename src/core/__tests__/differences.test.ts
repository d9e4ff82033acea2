import { buildItem } from '@/testing/recordBuilders';

import { findDifferingRanges, listChangedFields } from '../differences';

function listMarkedTexts(text: string, otherText: string) {
  return findDifferingRanges(text, otherText).map(({ start, end }) => text.slice(start, end));
}

test('marks adjacent differing words as one range', () => {
  expect(listMarkedTexts('It is in the side pocket.', 'It is in the red tin.')).toEqual([
    'side pocket',
  ]);
});

test('marks nothing in a text that only lacks words', () => {
  expect(listMarkedTexts('Lantern', 'Lantern with wick')).toEqual([]);
});

test('lists only the fields whose values differ', () => {
  const item = buildItem('unit-id', { tags: ['outdoor'] });

  expect(listChangedFields(item, { ...item, tags: ['outdoor'], quantity: 4 })).toEqual([
    { field: 'quantity', beforeValue: 1, afterValue: 4 },
  ]);
});
