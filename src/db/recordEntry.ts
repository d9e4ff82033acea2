import isEqual from 'fast-deep-equal';

import type { InventoryRecord, RecordType } from '@/core/records';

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
  /** Values that lost a conflict resolution. The server keeps them in its history. */
  discardedValues?: FieldValues;
}

export interface PendingDelete {
  /** The unit's version after the last complete pull before the user deleted, or 0. */
  baseVersion: number;
  deletedAt: string;
}

export interface InFlightChange extends LocalChange {
  /** Set if the change is a delete. */
  deletion?: PendingDelete;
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
  /** The record's part of the unanswered batch. */
  inFlight?: InFlightChange;
  pending?: LocalChange;
  pendingDelete?: PendingDelete;
  conflicts?: Record<string, FieldConflict>;
  /** Why the server refused the pending change. */
  rejectionReason?: RejectionReason;
  /** The deleted records on or under which the pending change landed, outermost first. */
  deletedRecordIds?: string[];
  /** Set once the server copy was removed or revoked, which leaves only `pending` behind. */
  removedType?: RecordType;
}

export function hasUnacknowledgedChange(entry: RecordEntry): boolean {
  return Boolean(entry.pending ?? entry.inFlight ?? entry.pendingDelete);
}

export function isUnsynced(entry: RecordEntry): boolean {
  return hasUnacknowledgedChange(entry) || entry.conflicts !== undefined;
}

/** Whether this device created the record and the server has not confirmed it. */
export function isLocalCreate(entry: RecordEntry | undefined): boolean {
  return entry !== undefined && !entry.server && !entry.removedType;
}

/** A create that only waits for the server: it was neither deleted since nor refused. */
export function isQueuedCreate(entry: RecordEntry): boolean {
  return isLocalCreate(entry) && !entry.pendingDelete && !isBlocked(entry);
}

/** Returns what screens show: the server copy overlaid with local values. */
export function resolveRecord(entry: RecordEntry): InventoryRecord | undefined {
  const { server, inFlight, pending, pendingDelete, conflicts } = entry;
  if (entry.removedType) return undefined;
  if (!inFlight && !pendingDelete && !conflicts && !(server && pending)) {
    return server ?? (pending?.values as InventoryRecord | undefined);
  }
  const values: FieldValues = {
    ...server,
    ...inFlight?.values,
    ...pending?.values,
    ...(conflicts && getConflictingValues(entry)),
  };
  if (pendingDelete) values.deleted = true;
  return values as unknown as InventoryRecord;
}

/** Returns the local side of each open conflict. */
export function getConflictingValues({ conflicts = {} }: RecordEntry): FieldValues {
  return Object.fromEntries(
    Object.entries(conflicts).map(([field, { localValue }]) => [field, localValue]),
  );
}

export function toFieldValues(record: InventoryRecord): FieldValues {
  return record as unknown as FieldValues;
}

export function createLocalEntry(record: InventoryRecord): RecordEntry {
  return { id: record.id, pending: { values: toFieldValues(record) } };
}

/** Combines two changes of one record: per field the first base value and the last new value. */
export function coalesceChanges(
  earlier: LocalChange | undefined,
  later: LocalChange | undefined,
): LocalChange | undefined {
  const earlierFields = Object.keys(earlier?.values ?? {});
  return compactChange({
    values: { ...earlier?.values, ...later?.values },
    baseValues: { ...omitFields(later?.baseValues, earlierFields), ...earlier?.baseValues },
    discardedValues: { ...earlier?.discardedValues, ...later?.discardedValues },
  });
}

export function omitChangedFields(
  change: LocalChange | undefined,
  fields: readonly string[],
): LocalChange | undefined {
  return compactChange({
    ...change,
    values: omitFields(change?.values, fields),
    baseValues: omitFields(change?.baseValues, fields),
  });
}

/** Coalesces an edit into the pending change. An edit of a conflicting field updates the conflict. */
export function applyLocalEdit(entry: RecordEntry, edit: LocalChange): RecordEntry {
  const conflicts = { ...entry.conflicts };
  const conflictingFields = Object.keys(conflicts);
  for (const [field, { remoteValue }] of Object.entries(conflicts)) {
    if (!(field in edit.values)) continue;
    const localValue = edit.values[field];
    if (isEqual(localValue, remoteValue)) delete conflicts[field];
    else conflicts[field] = { localValue, remoteValue };
  }
  return {
    ...unblockEntry(entry),
    pending: coalesceChanges(entry.pending, omitChangedFields(edit, conflictingFields)),
    conflicts: omitIfEmpty(conflicts),
  };
}

export function applyLocalDelete(entry: RecordEntry, pendingDelete: PendingDelete): RecordEntry {
  return { ...unblockEntry(entry), pendingDelete };
}

/** Cancels an unsent delete. Undoing a delete that was already sent is an ordinary edit. */
export function applyLocalUndelete(entry: RecordEntry): RecordEntry {
  if (entry.pendingDelete) return { ...unblockEntry(entry), pendingDelete: undefined };
  return applyLocalEdit(entry, { values: { deleted: false }, baseValues: { deleted: true } });
}

/** A blocked entry's changes were refused, and are not sent again until it is unblocked. */
export function isBlocked(entry: RecordEntry): boolean {
  return Boolean(entry.rejectionReason ?? entry.deletedRecordIds);
}

export function unblockEntry(entry: RecordEntry): RecordEntry {
  return { ...entry, rejectionReason: undefined, deletedRecordIds: undefined };
}

export function omitFields<Value>(
  values: Record<string, Value> | undefined,
  fields: readonly string[],
): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(values ?? {}).filter(([field]) => !fields.includes(field)),
  );
}

export function omitIfEmpty<Value extends object>(value: Value | undefined): Value | undefined {
  return value && Object.keys(value).length > 0 ? value : undefined;
}

function compactChange({ values, ...change }: LocalChange): LocalChange | undefined {
  const discardedValues = omitIfEmpty(change.discardedValues);
  if (!omitIfEmpty(values) && !discardedValues) return undefined;
  return { values, baseValues: omitIfEmpty(change.baseValues), discardedValues };
}
