import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/services/device/deviceServices';

import { createCoalescedTask } from '../coalescedTask';
import { pullChanges } from '../pull/pullChanges';
import { hasSendableChanges, pushChanges } from '../push/pushChanges';
import type { SyncContext } from '../syncContext';
import { checkpointDocument } from '../syncDocuments';
import {
  countChanges,
  createSyncError,
  getSettledStatus,
  type SyncError,
  type SyncState,
} from './syncState';

export interface SyncEngine {
  state: StoreApi<SyncState>;
  /** Pushes, then pulls. It never rejects: a failure becomes the state's `lastError`. */
  syncNow: () => Promise<void>;
  /** Recounts the store's changes. */
  refreshState: () => void;
  /** Calls `listener` when a sync succeeds after a failed one. */
  subscribeToRecovery: (listener: () => void) => Unsubscribe;
}

/** Runs one sync request at a time. It holds no timer: `startSyncScheduler` decides when to sync. */
export function createSyncEngine(
  context: SyncContext,
  onPullComplete: () => Promise<void>,
): SyncEngine {
  const { store, getCurrentDate } = context;
  let isSyncing = false;
  let lastError: SyncError | undefined;

  function readState(): SyncState {
    const counts = countChanges(store);
    const status = isSyncing ? 'syncing' : getSettledStatus(counts, lastError);
    const { lastSyncAt } = store.getDocument(checkpointDocument);
    return { ...counts, status, lastSyncAt, lastError };
  }

  const state = createStore(readState);
  const refreshState = (): void => state.setState(readState());

  const syncNow = createCoalescedTask(async () => {
    isSyncing = true;
    refreshState();
    try {
      // A pull can unblock changes, and the user can save more while it runs.
      do {
        await pushChanges(context);
        await pullChanges(context);
        await onPullComplete();
      } while (hasSendableChanges(context));
      lastError = undefined;
    } catch (error) {
      lastError = createSyncError(error, getCurrentDate());
    }
    isSyncing = false;
    refreshState();
  });

  function subscribeToRecovery(listener: () => void): Unsubscribe {
    return state.subscribe((current, previous) => {
      if (previous.lastError && !current.lastError) listener();
    });
  }

  return { state, syncNow, refreshState, subscribeToRecovery };
}
