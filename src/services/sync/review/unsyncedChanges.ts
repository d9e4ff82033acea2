import { compareKeys } from '@/core/naturalOrder';
import type { InventoryRecord, RecordType } from '@/core/records';
import {
  isLocalCreate,
  omitFields,
  type FieldValues,
  type RecordEntry,
  type RejectionReason,
} from '@/db/recordEntry';
import type { RecordStore } from '@/db/recordStore';
import type { StoreReader } from '@/db/transaction';

import { findWaitingDeleteIds, listOutboxEntries } from '../outbox';
import { isSharedUnit } from '../syncDocuments';

const GENERATED_FIELDS = ['type', 'id', 'createdAt', 'qrToken', 'bytes', 'deleted'];

/** `waiting_for_move`: a delete waits because a record that was moved out is still inside. */
export type UnsyncedReason = RejectionReason | 'waiting_for_move';

/** One row of the "Not synced" list. */
export interface UnsyncedChange {
  recordId: string;
  recordType: RecordType;
  /** As this device shows it. Absent once the server copy was removed or revoked. */
  record?: InventoryRecord;
  /** The fields that the user entered. */
  values: FieldValues;
  action: 'create' | 'edit' | 'delete';
  reason: UnsyncedReason;
  /** Records inside an unaccepted create. They wait for it and have no row of their own. */
  dependents: InventoryRecord[];
  canRetry: boolean;
  canSaveCopy: boolean;
}

export function selectUnsyncedEntries(
  reader: StoreReader,
  outboxEntries: readonly RecordEntry[],
): RecordEntry[] {
  const waitingIds = findWaitingDeleteIds(reader, outboxEntries);
  return outboxEntries.filter(({ id, rejectionReason }) => rejectionReason ?? waitingIds.has(id));
}

export function listUnsyncedChanges(store: RecordStore): UnsyncedChange[] {
  return selectUnsyncedEntries(store, listOutboxEntries(store))
    .flatMap((entry) => describeEntry(store, entry) ?? [])
    .sort((left, right) => compareKeys(left.recordId, right.recordId));
}

/** Whether to mark the unit "On this phone only". */
export function isUnitLocalOnly(reader: StoreReader, unitId: string): boolean {
  const entry = reader.getEntry(unitId);
  return entry?.rejectionReason !== undefined && (entry.server?.deleted ?? true);
}

function describeEntry(store: RecordStore, entry: RecordEntry): UnsyncedChange | undefined {
  const record = store.getInventory().getStoredRecord(entry.id);
  const recordType = record?.type ?? entry.removedType;
  if (!recordType) return undefined;

  const isCreate = isLocalCreate(entry);
  const reason = entry.rejectionReason ?? 'waiting_for_move';
  const values = omitFields(entry.pending?.values, GENERATED_FIELDS);
  const isLostSharedUnit = isCreate && isSharedUnit(store, entry.id);
  const isCopyableEdit =
    (recordType === 'item' || recordType === 'container') &&
    Object.keys(values).some((field) => field !== 'parentId');

  return {
    recordId: entry.id,
    recordType,
    record,
    values,
    action: getAction(entry),
    reason,
    dependents: listDependents(store, entry.id),
    canRetry: record !== undefined && reason !== 'waiting_for_move' && !isLostSharedUnit,
    canSaveCopy: (isCreate || isCopyableEdit) && reason !== 'plan_limit' && !isLostSharedUnit,
  };
}

function getAction(entry: RecordEntry): UnsyncedChange['action'] {
  if (entry.pendingDelete) return 'delete';
  return isLocalCreate(entry) ? 'create' : 'edit';
}

function listDependents(store: RecordStore, id: string): InventoryRecord[] {
  if (!isLocalCreate(store.getEntry(id))) return [];
  return store
    .getInventory()
    .listStoredChildren(id)
    .filter((child) => !child.deleted)
    .flatMap((child) => [child, ...listDependents(store, child.id)]);
}
