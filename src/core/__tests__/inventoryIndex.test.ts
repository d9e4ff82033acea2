import fc from 'fast-check';

import {
  buildArea,
  buildContainer,
  buildItem,
  buildPhoto,
  buildUnit,
} from '@/testing/recordBuilders';

import { buildInventory, InventoryIndex } from '../inventoryIndex';
import { PARENT_TYPES } from '../records';
import { countRecords } from '../totals';

const unit = buildUnit();
const area = buildArea(unit.id);
const container = buildContainer(area.id);
const item = buildItem(container.id, { quantity: 2, valueCents: 150 });

test('lists Box 2 before Box 10', () => {
  const containers = ['Box 10', 'box 2', 'Áttic'].map((labelId) =>
    buildContainer(unit.id, { labelId }),
  );

  const listed = buildInventory([unit, ...containers]).listChildren(unit.id, 'container');

  expect(listed.map(({ labelId }) => labelId)).toEqual(['Áttic', 'box 2', 'Box 10']);
});

test('derives a location from the parent chain', () => {
  const inventory = buildInventory([item, container, area, unit]);

  expect(inventory.getLocation(item.id)).toEqual({ unit, area, container });
});

test('hides a record whose parent has not arrived', () => {
  expect(buildInventory([unit, area, item]).getRecord(item.id)).toBeUndefined();
});

test('hides the descendants of a deleted record', () => {
  const inventory = buildInventory([unit, { ...area, deleted: true }, container, item]);

  expect(inventory.listRecords('item')).toEqual([]);
});

test('multiplies the value by the quantity in totals', () => {
  expect(buildInventory([unit, area, container, item]).getTotals(unit.id).valueCents).toBe(300);
});

test('cached totals equal a recount after any sequence of writes and reads', () => {
  const records = [
    unit,
    buildUnit(),
    area,
    container,
    buildContainer(unit.id),
    item,
    buildPhoto(item.id),
  ];
  const stepArbitrary = fc.record({
    record: fc.constantFrom(...records),
    operation: fc.constantFrom('set', 'set', 'set', 'delete', 'remove', 'read', 'read'),
    parentIndex: fc.nat(),
  });

  fc.assert(
    fc.property(fc.array(stepArbitrary, { minLength: 60, maxLength: 120 }), (steps) => {
      const index = new InventoryIndex();
      const inventory = index.createView();
      for (const { record, operation, parentIndex } of steps) {
        const deleted = operation === 'delete';
        if (operation === 'read') {
          const totals = inventory.getTotals(record.id);
          if (inventory.getRecord(record.id)) {
            expect(totals).toEqual(countRecords(inventory.listDescendants(record.id)));
          }
          continue;
        }
        index.removeRecords([record.id]);
        if (operation === 'remove') continue;
        if (record.type === 'unit') {
          index.addRecord({ ...record, deleted });
        } else {
          const parents = records.filter(({ type }) => PARENT_TYPES[record.type].includes(type));
          index.addRecord({
            ...record,
            deleted,
            parentId: parents[parentIndex % parents.length].id,
          });
        }
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
