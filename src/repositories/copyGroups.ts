import type { Inventory } from '@/core/inventory';
import type { Area, InventoryRecord, Unit } from '@/core/records';
import { addRecordToTotals, createEmptyTotals } from '@/core/totals';

import type { UnitAddition } from './accessRepository';
import { assertValidParent, throwNotFound } from './validation';

/** What a copy adds to one new or existing unit. */
export interface CopyGroup extends UnitAddition {
  unit: Unit;
  areas: Area[];
}

interface Parent {
  record: InventoryRecord;
  group: CopyGroup;
}

/**
 * Returns a test for whether a record can be the parent of one of `records`. It keeps the items
 * without photos, which are nearly all records of a large copy, out of the lookup tables.
 */
export function createParentPredicate(
  records: readonly InventoryRecord[],
): (record: InventoryRecord) => boolean {
  const photos = records.filter((record) => record.type === 'photo');
  const photoParentIds = new Set(photos.map(({ parentId }) => parentId));
  return ({ id, type }) => type !== 'item' || photoParentIds.has(id);
}

/** Throws if a record's parent is neither earlier in `records` nor visible in `inventory`. */
export function groupCopiesByUnit(
  inventory: Inventory,
  records: readonly InventoryRecord[],
): CopyGroup[] {
  const groups = new Map<string, CopyGroup>();
  const parents = new Map<string, Parent>();
  const canBeParent = createParentPredicate(records);

  function addGroup(unit: Unit, isNewUnit: boolean): CopyGroup {
    const group = { unit, unitId: unit.id, isNewUnit, totals: createEmptyTotals(), areas: [] };
    groups.set(unit.id, group);
    return group;
  }

  function addExistingParent(id: string): Parent {
    const record = inventory.getRecord(id) ?? throwNotFound(id);
    const { unit } = inventory.getLocation(id) ?? throwNotFound(id);
    const parent = { record, group: groups.get(unit.id) ?? addGroup(unit, false) };
    parents.set(id, parent);
    return parent;
  }

  for (const record of records) {
    if (record.type === 'unit') {
      parents.set(record.id, { record, group: addGroup(record, true) });
      continue;
    }
    const parent = parents.get(record.parentId) ?? addExistingParent(record.parentId);
    assertValidParent(record, parent.record);
    addRecordToTotals(parent.group.totals, record);
    if (record.type === 'area') parent.group.areas.push(record);
    if (canBeParent(record)) parents.set(record.id, { record, group: parent.group });
  }
  return Array.from(groups.values());
}
