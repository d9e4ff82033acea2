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
export function selectBatch(store: RecordStore, limits: TransferLimits): BatchItem[] {
  const outboxEntries = listOutboxEntries(store);
  const candidates = sortForSending(outboxEntries.filter((entry) => !isBlocked(entry)));
  const edits = selectEdits(store, candidates, limits.maxBatchChangeCount);
  if (edits.length > 0) return truncateToByteCount(edits, limits.maxBatchBytes);

  const waitingIds = findWaitingDeleteIds(store, outboxEntries);
  const deletes = candidates
    .filter(({ id, pending, pendingDelete }) => pendingDelete && !pending && !waitingIds.has(id))
    .slice(0, limits.maxBatchChangeCount)
    .map(({ pendingDelete: deletion, ...entry }) =>
      createItem(entry, { values: { deleted: true }, baseValues: { deleted: false }, deletion }),
    );
  return truncateToByteCount(deletes, limits.maxBatchBytes);
}

/** Skips a change whose parent is neither on the server nor earlier in the batch. */
function selectEdits(
  store: RecordStore,
  candidates: readonly RecordEntry[],
  maxChangeCount: number,
): BatchItem[] {
  const itemsById = new Map<string, BatchItem>();
  for (const entry of candidates) {
    if (itemsById.size === maxChangeCount) break;
    const parentId = getPendingParentId(entry);
    const isParentMissing =
      parentId !== undefined && isLocalCreate(store.getEntry(parentId)) && !itemsById.has(parentId);
    if (entry.pending && !isParentMissing) {
      itemsById.set(entry.id, createItem({ ...entry, pending: undefined }, entry.pending));
    }
  }
  return Array.from(itemsById.values());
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

/** Always keeps the first item, which the field limits keep far below the server's 1 MB. */
function truncateToByteCount(items: BatchItem[], maxByteCount: number): BatchItem[] {
  const encoder = new TextEncoder();
  let byteCount = 0;
  return items.filter(({ change }, index) => {
    byteCount += encoder.encode(JSON.stringify(change)).length;
    return index === 0 || byteCount <= maxByteCount;
  });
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
