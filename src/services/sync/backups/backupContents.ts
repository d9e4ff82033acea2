import type { Inventory } from '@/core/inventory';
import { pickRecordFields } from '@/core/recordFields';
import type { InventoryRecord } from '@/core/records';
import type { RecordStore } from '@/db/recordStore';

import type { ConflictCard } from '../review/conflictCards';
import { isSharedUnit } from '../syncDocuments';
import type { BackedUpRecord } from './backupFormat';

/** Collects each card's record: with all its contents if it may be deleted, else with its photos. */
export function collectBackedUpRecords(
  store: RecordStore,
  cards: readonly ConflictCard[],
): BackedUpRecord[] {
  const inventory = store.getInventory();
  const recordIds = new Set(cards.map(({ record }) => record.id));
  const deletedIds = new Set(
    cards.filter(({ kind }) => kind !== 'field').map(({ record }) => record.id),
  );

  return Array.from(recordIds)
    .flatMap((id) => inventory.getStoredRecord(id) ?? [])
    .map((record) => {
      const contents = deletedIds.has(record.id)
        ? listContents(inventory, record.id)
        : listUndeletedChildren(inventory, record.id).filter(({ type }) => type === 'photo');
      const unitId = store.getEntry(record.id)?.server?.unitId ?? findRootId(inventory, record.id);
      return {
        record: { ...pickRecordFields(record), deleted: false },
        contents: contents.map(pickRecordFields),
        sharedUnitId: isSharedUnit(store, unitId) ? unitId : undefined,
      };
    });
}

function listUndeletedChildren(inventory: Inventory, id: string): InventoryRecord[] {
  return inventory.listStoredChildren(id).filter((child) => !child.deleted);
}

/** Unlike `listDescendants`, this also works under a deleted record. */
function listContents(inventory: Inventory, id: string): InventoryRecord[] {
  return listUndeletedChildren(inventory, id).flatMap((child) => [
    child,
    ...listContents(inventory, child.id),
  ]);
}

function findRootId(inventory: Inventory, id: string): string {
  const record = inventory.getStoredRecord(id);
  return record && record.type !== 'unit' ? findRootId(inventory, record.parentId) : id;
}
