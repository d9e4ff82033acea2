import { useSyncExternalStore } from 'react';

import type { Inventory } from '@/core/inventory';

import { useRecordStore } from './useRecordStore';

/** Has a new identity after each commit that wrote a record, so it works as a memo dependency. */
export function useInventory(): Inventory {
  const store = useRecordStore();
  return useSyncExternalStore(store.subscribe, store.getInventory);
}
