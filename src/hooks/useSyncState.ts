import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

import type { PhotoQueueState, SyncState } from '@/services/sync';

import { useSyncServices } from './useSyncServices';

const ignoreSubscription = () => (): void => {};

function useOptionalStore<State>(store: StoreApi<State> | undefined): State | undefined {
  return useSyncExternalStore(store?.subscribe ?? ignoreSubscription, () => store?.getState());
}

/** Returns undefined while the user is signed out. */
export function useSyncState(): SyncState | undefined {
  return useOptionalStore(useSyncServices()?.engine.state);
}

/** Returns undefined while the user is signed out. */
export function usePhotoQueueState(): PhotoQueueState | undefined {
  return useOptionalStore(useSyncServices()?.photos.state);
}
