import { RECORD_TYPES, type RecordType } from '@/core/records';
import {
  isBlocked,
  isLocalCreate,
  omitFields,
  type InFlightChange,
  type RecordEntry,
} from '@/db/recordEntry';
import type { RecordStore } from '@/db/recordStore';
import { BUCKET_COUNT, getBucketIndex } from '@/db/storageFormat';

import { findWaitingDeleteIds, getPendingParentId, listOutboxEntries } from '../outbox';
import type { TransferLimits } from '../syncContext';
import { BatchBuilder, type BatchItem } from './batchBuilder';

/** Returns the next batch: creates and edits, parents first, or deletes once none of those is left. */
export type BatchSelector = () => BatchItem[];

/** The selector sorts the outbox once for all the batches of a large import. */
export function createBatchSelector(store: RecordStore, limits: TransferLimits): BatchSelector {
  let queue: RecordEntry[] = [];
  return () => {
    const queuedEdits = takeEdits(store, queue, limits);
    if (queuedEdits.length > 0) return queuedEdits;

    const outboxEntries = listOutboxEntries(store);
    queue = sortForSending(outboxEntries.filter((entry) => entry.pending && !isBlocked(entry)));
    const edits = takeEdits(store, queue, limits);
    return edits.length > 0 ? edits : selectDeletes(store, outboxEntries, limits);
  };
}

/**
 * Removes one batch from the head of `queue`. It skips a change whose parent is neither on the
 * server nor in the batch, and stops at an entry that was written since the queue was sorted.
 */
function takeEdits(store: RecordStore, queue: RecordEntry[], limits: TransferLimits): BatchItem[] {
  const batch = new BatchBuilder(limits);
  let takenCount = 0;

  for (const entry of queue) {
    if (store.getEntry(entry.id) !== entry) break;
    const parentId = getPendingParentId(entry);
    const isParentMissing =
      parentId !== undefined &&
      isLocalCreate(store.getEntry(parentId)) &&
      !batch.hasRecord(parentId);
    const { pending, ...sentEntry } = entry;
    if (pending && !isParentMissing && !batch.addItem(createItem(sentEntry, pending))) break;
    takenCount += 1;
  }
  queue.splice(0, takenCount);
  return batch.listItems();
}

function selectDeletes(
  store: RecordStore,
  outboxEntries: readonly RecordEntry[],
  limits: TransferLimits,
): BatchItem[] {
  const waitingIds = findWaitingDeleteIds(store, outboxEntries);
  const sendableEntries = outboxEntries.filter(
    (entry) =>
      entry.pendingDelete && !entry.pending && !isBlocked(entry) && !waitingIds.has(entry.id),
  );
  const batch = new BatchBuilder(limits);
  for (const { pendingDelete: deletion, ...entry } of sortForSending(sendableEntries)) {
    const change = { values: { deleted: true }, baseValues: { deleted: false }, deletion };
    if (!batch.addItem(createItem(entry, change))) break;
  }
  return batch.listItems();
}

/**
 * Orders by record type, which puts parents first, and then by storage bucket, so that each batch
 * of a large import rewrites a few buckets instead of the whole store.
 */
function sortForSending(entries: readonly RecordEntry[]): RecordEntry[] {
  const groups: RecordEntry[][] = [];
  for (const entry of entries) {
    const typeIndex = RECORD_TYPES.indexOf(getRecordType(entry, entry.pending));
    (groups[typeIndex * BUCKET_COUNT + getBucketIndex(entry.id)] ??= []).push(entry);
  }
  return groups.flat();
}

function getRecordType(entry: RecordEntry, change: InFlightChange | undefined): RecordType {
  return entry.server?.type ?? (change?.values.type as RecordType);
}

function createItem(entry: RecordEntry, inFlight: InFlightChange): BatchItem {
  const fields = Object.entries(omitFields(inFlight.values, ['type', 'id'])).map(
    ([field, newValue]) => [field, { baseValue: inFlight.baseValues?.[field], newValue }],
  );
  return {
    entry: { ...entry, inFlight },
    change: {
      recordType: getRecordType(entry, inFlight),
      recordId: entry.id,
      baseUpdatedAt: entry.server?.updatedAt ?? null,
      baseVersion: inFlight.deletion?.baseVersion,
      fields: Object.fromEntries(fields),
      discardedValues: inFlight.discardedValues,
    },
  };
}
