import { buildContainer, buildUnit } from '@/testing/recordBuilders';

import { buildInventory } from '../inventoryIndex';
import { findContainersByLabelId, suggestNextLabelId } from '../labelIds';

function buildInventoryInCreationOrder(labelIds: string[]) {
  const unit = buildUnit();
  const containers = labelIds.map((labelId, index) =>
    buildContainer(unit.id, { labelId, createdAt: new Date(index).toISOString() }),
  );
  return buildInventory([unit, ...containers]);
}

test.each([
  { labelIds: [], expected: 'B-1' },
  { labelIds: ['Red tub'], expected: 'B-1' },
  { labelIds: ['B-1', 'K-9'], expected: 'K-10' },
  { labelIds: ['Box 009'], expected: 'Box 010' },
  { labelIds: ['b3', 'B-2'], expected: 'B-4' },
])('suggests $expected after $labelIds', ({ labelIds, expected }) => {
  expect(suggestNextLabelId(buildInventoryInCreationOrder(labelIds))).toBe(expected);
});

test.each(['b14', ' B 14 ', 'b-14'])('finds B-14 by "%s"', (text) => {
  const inventory = buildInventoryInCreationOrder(['B-14', 'B-1-4']);

  expect(findContainersByLabelId(inventory, text).map(({ labelId }) => labelId)).toEqual(['B-14']);
});
