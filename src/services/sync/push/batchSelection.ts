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
import type { Change } from '@/services/api/apiTypes';

import { findWaitingDeleteIds, getPendingParentId, listOutboxEntries } from '../outbox';
import type { TransferLimits } from '../syncContext';

export interface BatchItem {
  /** The entry as it is stored while the change is in flight. */
  entry: RecordEntry;
  change: Change;
}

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
  const itemsById = new Map<string, BatchItem>();
  const encoder = new TextEncoder();
  let byteCount = 0;
  let takenCount = 0;

  for (const entry of queue) {
    if (itemsById.size === limits.maxBatchChangeCount || store.getEntry(entry.id) !== entry) break;
    const parentId = getPendingParentId(entry);
    const isParentMissing =
      parentId !== undefined && isLocalCreate(store.getEntry(parentId)) && !itemsById.has(parentId);
    if (entry.pending && !isParentMissing) {
      const item = createItem({ ...entry, pending: undefined }, entry.pending);
      byteCount += encoder.encode(JSON.stringify(item.change)).length;
      // The field limits keep a single change far below the server's 1 MB.
      if (byteCount > limits.maxBatchBytes && itemsById.size > 0) break;
      itemsById.set(entry.id, item);
    }
    takenCount += 1;
  }
  queue.splice(0, takenCount);
  return Array.from(itemsById.values());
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
  return sortForSending(sendableEntries)
    .slice(0, limits.maxBatchChangeCount)
    .map(({ pendingDelete: deletion, ...entry }) =>
      createItem(entry, { values: { deleted: true }, baseValues: { deleted: false }, deletion }),
    );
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
