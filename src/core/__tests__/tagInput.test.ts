import { resolveTags, suggestTags } from '../tagInput';

test('splits the typed text at commas and semicolons', () => {
  expect(resolveTags({ tags: [], text: 'red, green;blue,' })).toEqual(['red', 'green', 'blue']);
});

test('does not repeat a tag that differs only in letter case', () => {
  expect(resolveTags({ tags: ['Fragile'], text: 'fragile' })).toEqual(['Fragile']);
});

test('suggests known tags that contain the typed text, ignoring accents', () => {
  expect(suggestTags(['Noël', 'outdoor'], { tags: [], text: 'noe' })).toEqual(['Noël']);
});

test('does not suggest a tag that is already added', () => {
  expect(suggestTags(['fragile', 'outdoor'], { tags: ['Fragile'], text: '' })).toEqual(['outdoor']);
});

test('splits typed text at the commas of other scripts', () => {
  expect(resolveTags({ tags: [], text: '冬，衣服、箱' })).toEqual(['冬', '衣服', '箱']);
});
