import { CodedError } from '@/core/errors';
import { hasUnacknowledgedChange } from '@/db/recordEntry';
import type { RecordStore } from '@/db/recordStore';

import { findCancelledIds } from '../outbox';
import { listConflictCards } from '../review/conflictCards';
import { selectUnsyncedEntries } from '../review/unsyncedChanges';

export type SyncStatus = 'offline' | 'idle' | 'syncing' | 'conflict' | 'error';

export interface SyncError {
  code: string;
  message: string;
  at: string;
}

export interface ChangeCounts {
  /** Records with a change that the server has not acknowledged. */
  pendingCount: number;
  /** Conflict cards. */
  conflictCount: number;
  /** Rows of the "Not synced" list. */
  unsyncedCount: number;
}

export interface SyncState extends ChangeCounts {
  status: SyncStatus;
  lastSyncAt?: string;
  /** Why the last attempt failed. A successful sync clears it. */
  lastError?: SyncError;
}

export function countChanges(store: RecordStore): ChangeCounts {
  const modifiedEntries = store.listModifiedEntries();
  const cancelledIds = findCancelledIds(store, modifiedEntries);
  const reviewableEntries = modifiedEntries.filter(({ id }) => !cancelledIds.has(id));
  const acknowledgedEntries = reviewableEntries.filter((entry) => !hasUnacknowledgedChange(entry));
  return {
    pendingCount: store.countUnsyncedEntries() - cancelledIds.size - acknowledgedEntries.length,
    conflictCount: listConflictCards(store, reviewableEntries).length,
    unsyncedCount: selectUnsyncedEntries(store, reviewableEntries).length,
  };
}

/** Returns the status while no sync is running. */
export function getSettledStatus(
  { conflictCount }: ChangeCounts,
  lastError?: SyncError,
): SyncStatus {
  if (lastError) return ['offline', 'timeout'].includes(lastError.code) ? 'offline' : 'error';
  return conflictCount > 0 ? 'conflict' : 'idle';
}

export function createSyncError(error: unknown, date: Date): SyncError {
  return {
    code: error instanceof CodedError ? error.code : 'unexpected_error',
    message: error instanceof Error ? error.message : String(error),
    at: date.toISOString(),
  };
}
