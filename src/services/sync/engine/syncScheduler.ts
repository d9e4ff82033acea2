import type { RecordStore } from '@/db/recordStore';
import type { Unsubscribe } from '@/services/device/deviceServices';

import { getBackoffDelayMs } from '../backoff';
import type { SyncEngine } from './syncEngine';
import type { SyncState } from './syncState';

/** Lets saves in quick succession share one batch. */
export const SAVE_DELAY_MS = 300;
export const POLL_INTERVAL_MS = 60_000;

/** An event source, such as the app entering the foreground. Each event starts a sync at once. */
export type SyncTrigger = (onTrigger: () => void) => Unsubscribe;

/** Syncs now, after each save, on each trigger and on a timer, until the result is called. */
export function startSyncScheduler(
  engine: SyncEngine,
  store: RecordStore,
  triggers: readonly SyncTrigger[],
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function startSync(): void {
    void engine.syncNow();
  }

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(startSync, delayMs);
  }

  function handleCommit(changedIds: readonly string[]): void {
    if (changedIds.length === 0) return;
    engine.refreshState();
    // A running sync sends whatever is saved before it ends.
    if (engine.state.getState().status !== 'syncing') scheduleSync(SAVE_DELAY_MS);
  }

  function handleStateChange({ status, lastError }: SyncState, previous: SyncState): void {
    if (status === 'syncing') {
      clearTimeout(timer);
    } else if (previous.status === 'syncing') {
      failureCount = lastError ? failureCount + 1 : 0;
      scheduleSync(lastError ? getBackoffDelayMs(failureCount) : POLL_INTERVAL_MS);
    }
  }

  const subscriptions = [
    store.subscribe(handleCommit),
    engine.state.subscribe(handleStateChange),
    ...triggers.map((subscribe) => subscribe(startSync)),
  ];
  startSync();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(timer);
  };
}
