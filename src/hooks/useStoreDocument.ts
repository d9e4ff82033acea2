import { useSyncExternalStore } from 'react';

import type { StoreDocument } from '@/db/documents';

import { useRecordStore } from './useRecordStore';

export function useStoreDocument<Value>(document: StoreDocument<Value>): Value {
  const store = useRecordStore();
  return useSyncExternalStore(store.subscribe, () => store.getDocument(document));
}
