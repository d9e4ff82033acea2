import { buildArea, buildContainer, buildItem, buildUnit } from '@/testing/recordBuilders';

import { buildInventory } from '../../inventoryIndex';
import { buildUnitReport } from '../unitReport';

const unit = buildUnit();
const area = buildArea(unit.id);
const container = buildContainer(area.id, { labelId: 'B-2' });
const emptyContainer = buildContainer(area.id, { labelId: 'B-10' });
const glasses = buildItem(container.id, {
  name: 'Glass',
  quantity: 6,
  valueCents: 250,
  tags: ['fragile', 'kitchen'],
});
const towel = buildItem(container.id, { name: 'Towel', tags: ['kitchen'] });
const table = buildItem(area.id, { name: 'Table', valueCents: 20_000 });
const mirror = buildItem(unit.id, { name: 'Mirror', valueCents: 4000, tags: ['Fragile'] });
const deletedItem = buildItem(container.id, { valueCents: 999, deleted: true });
const inventory = buildInventory([
  ...[unit, area, emptyContainer, container],
  ...[glasses, towel, table, mirror, deletedItem],
]);

test('groups items by area and container, with unsorted items last', () => {
  expect(buildUnitReport(inventory, unit).sections).toMatchObject([
    {
      area,
      totals: { valueCents: 21_500 },
      groups: [
        { container, items: [glasses, towel], totals: { valueCents: 1500 } },
        { container: emptyContainer, items: [] },
        { container: undefined, items: [table] },
      ],
    },
    { area: undefined, groups: [{ items: [mirror] }] },
  ]);
});

test('sums quantity times value and counts the items without a value', () => {
  expect(buildUnitReport(inventory, unit).totals).toEqual({
    itemCount: 4,
    valueCents: 25_500,
    unvaluedItemCount: 1,
  });
});

test('counts an item toward each of its tags, ignoring case', () => {
  expect(buildUnitReport(inventory, unit).tagTotals).toMatchObject([
    { tag: 'fragile', totals: { itemCount: 2, valueCents: 5500 } },
    { tag: 'kitchen', totals: { itemCount: 2, valueCents: 1500 } },
  ]);
});

test('keeps only the items of one tag and their containers', () => {
  expect(buildUnitReport(inventory, unit, 'kitchen')).toMatchObject({
    sections: [{ area, groups: [{ container, items: [glasses, towel] }] }],
    totals: { itemCount: 2, valueCents: 1500 },
  });
});
