import { buildArea, buildContainer, buildUnit } from '@/testing/recordBuilders';

import { createDestinationSearch, listDestinations, resolveDestinations } from '../destinations';
import { buildInventory } from '../inventoryIndex';

const unit = buildUnit({ name: 'Unit 210' });
const otherUnit = buildUnit({ name: 'Garage' });
const area = buildArea(unit.id, { name: 'Étagère' });
const box10 = buildContainer(area.id, { labelId: 'B-10' });
const box2 = buildContainer(area.id, { labelId: 'B-2', name: 'Winter clothes' });
const deletedBox = buildContainer(area.id, { labelId: 'B-3', deleted: true });
const unplacedBox = buildContainer(unit.id, { labelId: 'U-1' });
const inventory = buildInventory([unit, otherUnit, area, box10, box2, deletedBox, unplacedBox]);

const listIds = (values) => values.map(({ id }) => id);

test('lists each area with its containers in natural order, then Unsorted', () => {
  const destinations = listDestinations(inventory, [unit], 'item');

  expect(listIds(destinations)).toEqual(listIds([area, box2, box10, unit, unplacedBox]));
});

test('lists no container as the destination of a container', () => {
  expect(listIds(listDestinations(inventory, [unit], 'container'))).toEqual([area.id, unit.id]);
});

test('lists only units as the destination of an area', () => {
  expect(listIds(listDestinations(inventory, [unit], 'area'))).toEqual([unit.id]);
});

test('resolves no id that is repeated, deleted, unknown or in another unit', () => {
  const ids = [box2.id, box2.id, deletedBox.id, 'unknown-id', otherUnit.id];

  expect(listIds(resolveDestinations(inventory, [unit], 'item', ids))).toEqual([box2.id]);
});

test.each([
  ['b10', [box10]],
  ['etagere winter', [box2]],
  ['210', [unit]],
  ['attic', []],
])('finds the destinations that match %j', (query, expectedRecords) => {
  const searchDestinations = createDestinationSearch(listDestinations(inventory, [unit], 'item'));

  expect(listIds(searchDestinations(query))).toEqual(listIds(expectedRecords));
});
