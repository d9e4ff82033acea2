import { buildArea, buildContainer, buildItem, buildUnit } from '@/testing/recordBuilders';

import { buildAreaList } from '../areaList';
import { buildInventory } from '../inventoryIndex';

const unit = buildUnit();
const shelf10 = buildArea(unit.id, { name: 'Shelf 10' });
const shelf2 = buildArea(unit.id, { name: 'Shelf 2' });
const box10 = buildContainer(shelf2.id, { labelId: 'Box 10' });
const box2 = buildContainer(shelf2.id, { labelId: 'Box 2' });
const vase = buildItem(box2.id, { name: 'Vase', tags: ['Fragile'] });
const rope = buildItem(box2.id, { name: 'Rope' });
const ladder = buildItem(shelf2.id, { name: 'Ladder' });
const records = [unit, shelf10, shelf2, box10, box2, vase, rope, ladder];

test('lists areas, containers and items depth first in natural order', () => {
  const rows = buildAreaList(buildInventory(records), unit, { isExpanded: () => true });

  expect(rows.map(({ record }) => record)).toEqual([
    shelf2,
    box2,
    rope,
    vase,
    box10,
    ladder,
    shelf10,
  ]);
});

test('counts the contents of a collapsed area', () => {
  expect(buildAreaList(buildInventory(records), unit, { isExpanded: () => false })).toMatchObject([
    { record: shelf2, containerCount: 2, itemCount: 3 },
    { record: shelf10, containerCount: 0, itemCount: 0 },
  ]);
});

test('ends with a row for the contents that have no area', () => {
  const unplacedBox = buildContainer(unit.id);
  const inventory = buildInventory([
    ...records,
    unplacedBox,
    buildItem(unplacedBox.id),
    buildItem(unit.id),
  ]);

  const rows = buildAreaList(inventory, unit, { isExpanded: () => false });

  expect(rows.at(-1)).toMatchObject({ record: unit, containerCount: 1, itemCount: 2 });
});

test('a tag keeps only its items and the rows that hold them', () => {
  const rows = buildAreaList(buildInventory(records), unit, {
    isExpanded: () => true,
    tag: 'fragile',
  });

  expect(rows).toMatchObject([
    { record: shelf2, containerCount: 1, itemCount: 1 },
    { record: box2, itemCount: 1 },
    { record: vase },
  ]);
});
