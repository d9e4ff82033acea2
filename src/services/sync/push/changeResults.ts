import {
  coalesceChanges,
  isLocalCreate,
  omitChangedFields,
  omitIfEmpty,
  type RecordEntry,
} from '@/db/recordEntry';
import type { StoreReader, Transaction } from '@/db/transaction';
import type { ChangeResult } from '@/services/api/apiTypes';

import { attachServerCopy, writeEntry } from '../serverCopies';

/** Merges an in-flight change that the server did not store back into the pending change. */
export function requeueInFlightChange({ inFlight, ...entry }: RecordEntry): RecordEntry {
  if (!inFlight?.deletion) return { ...entry, pending: coalesceChanges(inFlight, entry.pending) };
  const isUndone = entry.pending?.values.deleted === false;
  return isUndone
    ? { ...entry, pending: omitChangedFields(entry.pending, ['deleted']) }
    : { ...entry, pendingDelete: inFlight.deletion };
}

/** Results must be applied in batch order, so that a child sees the outcome of its parent. */
export function applyChangeResult(transaction: Transaction, result: ChangeResult): void {
  const sentEntry = transaction.getEntry(result.recordId);
  if (!sentEntry) return;

  const isStored = result.status !== 'rejected' && !result.deletedRecordIds?.length;
  let entry = isStored ? acknowledgeChange(sentEntry, result) : requeueInFlightChange(sentEntry);
  if (result.record) entry = attachServerCopy(entry, result.record);
  if (!isStored && !isWaitingForParent(transaction, sentEntry)) entry = blockEntry(entry, result);
  writeEntry(transaction, entry);
}

/**
 * Requeues the conflicting fields without their base values, from which `attachServerCopy` opens
 * the conflicts. A value typed while the batch was in flight thereby becomes the local value.
 */
function acknowledgeChange(entry: RecordEntry, { conflicts = [] }: ChangeResult): RecordEntry {
  const values = Object.fromEntries(conflicts.map(({ field, localValue }) => [field, localValue]));
  return { ...entry, inFlight: undefined, pending: coalesceChanges({ values }, entry.pending) };
}

/** A change that failed only because its parent was not created is sent again with that parent. */
function isWaitingForParent(reader: StoreReader, { inFlight }: RecordEntry): boolean {
  const parentId = inFlight?.values.parentId;
  return typeof parentId === 'string' && isLocalCreate(reader.getEntry(parentId));
}

function blockEntry(
  entry: RecordEntry,
  { status, reason, deletedRecordIds }: ChangeResult,
): RecordEntry {
  // A change that only reports discarded values holds nothing that the user needs to review.
  const pending = omitIfEmpty(entry.pending?.values) && entry.pending;
  return status === 'rejected'
    ? { ...entry, pending, rejectionReason: reason ?? 'invalid' }
    : { ...entry, pending, deletedRecordIds };
}
