import { findMatchExcerpt, findMatchRanges } from '../matchRanges';
import { splitSearchWords } from '../searchText';

test.each([
  ['Camping lantern', 'lan', ['lan']],
  ['Étagère', 'etag', ['Étag']],
  ['Cafe\u0301 table', 'cafe', ['Cafe\u0301']],
  ['Short USB-C cable', 'usbc', ['USB-C']],
  ['Große Vase', 'gross', ['Groß']],
  ['겨울 이불', '이불', ['이불']],
  ['🎄 lights', 'lights', ['lights']],
  ['Red wine, red cups', 'red cup', ['Red', 'red', 'cup']],
  ['Lantern', 'lant tern', ['Lantern']],
  ['Lantern', 'stove', []],
])('marks %p for the query %p', (text, query, expectedParts) => {
  const ranges = findMatchRanges(text, splitSearchWords(query));

  expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expectedParts);
});

test('starts an excerpt at a word shortly before the match', () => {
  const notes = 'Bought in 2019.\nThe spare batteries are in the side pocket.';

  expect(findMatchExcerpt(notes, ['pocket'])).toBe('…in the side pocket.');
});

test('returns no excerpt without a match', () => {
  expect(findMatchExcerpt('Spare batteries', ['pocket'])).toBeUndefined();
});
