import { computeAreaLabelLayout } from '../areaLabelLayout';

function computeLayout(name, width, height, fontScale = 1) {
  return computeAreaLabelLayout({ name, detail: '12 items', width, height }, fontScale);
}

test('wraps a name of several words above its detail', () => {
  expect(computeLayout('Back shelves', 80, 60)).toMatchObject({
    nameLineCount: 2,
    hasDetail: true,
  });
});

test('rotates a name that is wider than a tall area', () => {
  expect(computeLayout('Workbench', 68, 150)).toMatchObject({ isRotated: true, textWidth: 142 });
});

test('sets a name smaller when it is wider than a square area', () => {
  expect(computeLayout('Camping', 60, 60)).toMatchObject({ isRotated: false, nameFontSize: 12 });
});

test('keeps a name on one line when wrapping would break a word', () => {
  expect(computeLayout('Grandmother’s china', 80, 80).nameLineCount).toBe(1);
});

test('omits the detail when large text leaves one line', () => {
  expect(computeLayout('Tools', 100, 40, 1.3).hasDetail).toBe(false);
});

test('returns undefined for an area too small for any text', () => {
  expect(computeLayout('Safe', 20, 20)).toBeUndefined();
});
