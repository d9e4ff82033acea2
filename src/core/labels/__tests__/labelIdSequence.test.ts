import { buildContainer } from '@/testing/recordBuilders';

import { buildLabelIdSequence, findUsedLabelIds } from '../labelIdSequence';

test.each([
  ['B-9', ['B-9', 'B-10', 'B-11']],
  ['K-008', ['K-008', 'K-009', 'K-010']],
  ['2027 move 1a', ['2027 move 1a', '2027 move 2a', '2027 move 3a']],
  ['Box', ['Box 1', 'Box 2', 'Box 3']],
])('counts up from %p', (firstLabelId, expectedLabelIds) => {
  expect(buildLabelIdSequence(firstLabelId, 3)).toEqual(expectedLabelIds);
});

test('finds a used Label ID in another spelling', () => {
  const containers = [buildContainer('unit', { labelId: 'b2' })];

  expect(findUsedLabelIds(['B-1', 'B-2'], containers)).toEqual(['B-2']);
});
