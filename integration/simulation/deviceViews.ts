import type { InventoryRecord, RecordType } from '@/core/records';
import { isLocalCreate, type FieldValues } from '@/db/recordEntry';
import type { TestDevice } from '@/testing/createTestDevice';

/** Sorted by id, so that a seed picks the same record in every run. */
export function listVisibleRecords(device: TestDevice, types: readonly RecordType[]) {
  const { listRecords } = device.store.getInventory();
  return types
    .flatMap((type) => listRecords(type))
    .sort((left, right) => left.id.localeCompare(right.id));
}

/** Returns the local and the server version of the record and of everything stored under it. */
export function listSubtreeVersions(device: TestDevice, recordId: string): InventoryRecord[] {
  const { getStoredRecord, listStoredChildren } = device.store.getInventory();
  return [
    getStoredRecord(recordId) ?? [],
    device.store.getEntry(recordId)?.server ?? [],
    ...listStoredChildren(recordId).map((child) => listSubtreeVersions(device, child.id)),
  ].flat();
}

/** Returns the values that a card or a "Not synced" row stands for, its dependents included. */
export function listUnsentValues(device: TestDevice, recordId: string): [string, FieldValues][] {
  const entry = device.store.getEntry(recordId);
  const { listStoredChildren } = device.store.getInventory();
  const dependents = isLocalCreate(entry) ? listStoredChildren(recordId) : [];
  const conflictingMove = entry?.conflicts?.parentId;
  return [
    [recordId, { parentId: conflictingMove?.localValue, ...entry?.pending?.values }],
    ...dependents.flatMap((child) => listUnsentValues(device, child.id)),
  ];
}
