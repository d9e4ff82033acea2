import { listLocalTombstones } from '@/db/localTombstones';
import { resolveRecord, type RecordEntry } from '@/db/recordEntry';
import type { RecordStore } from '@/db/recordStore';
import type { StoreReader } from '@/db/transaction';

import { listServerPath } from './serverCopies';

/** Returns the ids of the records that a delete among `entries` removed before they were sent. */
export function findCancelledIds(store: RecordStore, entries: readonly RecordEntry[]): Set<string> {
  return new Set(listLocalTombstones(store, entries).flatMap(({ subtreeIds }) => subtreeIds));
}

/** Returns the unsynced entries that are not cancelled. */
export function listOutboxEntries(store: RecordStore): RecordEntry[] {
  const entries = store.listUnsyncedEntries();
  const cancelledIds = findCancelledIds(store, entries);
  return cancelledIds.size === 0 ? entries : entries.filter(({ id }) => !cancelledIds.has(id));
}

/**
 * If `entry` has an unaccepted move, returns the ids of the records that still contain it on the
 * server. Deleting one of them would also delete the record that the user moved out.
 */
export function listMoveSourceIds(reader: StoreReader, entry: RecordEntry): string[] {
  const { server } = entry;
  if (!server || server.type === 'unit') return [];
  const record = resolveRecord(entry);
  if (record?.type === 'unit' || record?.parentId === server.parentId) return [];
  return listServerPath(reader, server.parentId).map(({ id }) => id);
}

/** Returns the ids of the pending deletes that must wait for a move. */
export function findWaitingDeleteIds(
  reader: StoreReader,
  outboxEntries: readonly RecordEntry[],
): Set<string> {
  if (!outboxEntries.some((entry) => entry.pendingDelete)) return new Set();
  const sourceIds = outboxEntries
    .filter((entry) => entry.server)
    .flatMap((entry) => listMoveSourceIds(reader, entry));
  return new Set(sourceIds.filter((id) => reader.getEntry(id)?.pendingDelete));
}

/** Returns the parent that the pending change creates the record in or moves it to. */
export function getPendingParentId(entry: RecordEntry): string | undefined {
  return entry.pending?.values.parentId as string | undefined;
}
