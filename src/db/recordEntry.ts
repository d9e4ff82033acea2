import isEqual from 'fast-deep-equal';

import type { InventoryRecord } from '@/core/records';

export type FieldValues = Record<string, unknown>;

export type ServerRecord = InventoryRecord & {
  unitId: string;
  version: number;
  updatedAt: string;
  updatedBy: string;
  /** Photos only: whether the server holds the image file. */
  uploaded?: boolean;
};

export interface LocalChange {
  /** The changed fields, or the whole record for a create. */
  values: FieldValues;
  /** What the user saw before the first edit of each field. Absent for a create. */
  baseValues?: FieldValues;
}

export interface PendingDelete {
  /** The unit's version after the last complete pull before the user deleted, or 0. */
  baseVersion: number;
  deletedAt: string;
}

export interface FieldConflict {
  localValue: unknown;
  remoteValue: unknown;
}

export type RejectionReason = 'plan_limit' | 'forbidden' | 'not_found' | 'invalid';

/** Everything the device knows about one record, stored as a whole so that it commits together. */
export interface RecordEntry {
  id: string;
  server?: ServerRecord;
  inFlight?: LocalChange;
  pending?: LocalChange;
  pendingDelete?: PendingDelete;
  conflicts?: Record<string, FieldConflict>;
  rejectionReason?: RejectionReason;
}

export function isUnsynced(entry: RecordEntry): boolean {
  return Boolean(entry.pending ?? entry.inFlight ?? entry.pendingDelete ?? entry.conflicts);
}

/** Returns what screens show: the server copy overlaid with local values. */
export function resolveRecord(entry: RecordEntry): InventoryRecord | undefined {
  const { server, inFlight, pending, pendingDelete, conflicts } = entry;
  if (!inFlight && !pendingDelete && !conflicts && !(server && pending)) {
    return server ?? (pending?.values as InventoryRecord | undefined);
  }
  const values: FieldValues = { ...server, ...inFlight?.values, ...pending?.values };
  for (const [field, { localValue }] of Object.entries(conflicts ?? {})) values[field] = localValue;
  if (pendingDelete) values.deleted = true;
  return values as unknown as InventoryRecord;
}

export function createLocalEntry(record: InventoryRecord): RecordEntry {
  return { id: record.id, pending: { values: record as unknown as FieldValues } };
}

/** Coalesces an edit into the pending change: first base value, last new value. */
export function applyLocalEdit(entry: RecordEntry, edit: Required<LocalChange>): RecordEntry {
  const values = { ...entry.pending?.values };
  const baseValues = { ...entry.pending?.baseValues };
  const conflicts = { ...entry.conflicts };

  for (const [field, value] of Object.entries(edit.values)) {
    const conflict = conflicts[field];
    if (!conflict) {
      if (!(field in values)) baseValues[field] = edit.baseValues[field];
      values[field] = value;
    } else if (isEqual(value, conflict.remoteValue)) {
      delete conflicts[field];
    } else {
      conflicts[field] = { ...conflict, localValue: value };
    }
  }

  return {
    ...entry,
    pending: omitIfEmpty(values) && { values, baseValues: omitIfEmpty(baseValues) },
    conflicts: omitIfEmpty(conflicts),
    rejectionReason: undefined,
  };
}

export function applyLocalDelete(entry: RecordEntry, pendingDelete: PendingDelete): RecordEntry {
  return { ...entry, pendingDelete };
}

/** Cancels an unsent delete. Undoing a delete that was already sent is an ordinary edit. */
export function applyLocalUndelete(entry: RecordEntry): RecordEntry {
  if (entry.pendingDelete) return { ...entry, pendingDelete: undefined };
  return applyLocalEdit(entry, { values: { deleted: false }, baseValues: { deleted: true } });
}

function omitIfEmpty<Value extends object>(value: Value): Value | undefined {
  return Object.keys(value).length > 0 ? value : undefined;
}
