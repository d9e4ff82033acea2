import { SearchIndex } from '@/core/search/searchIndex';
import type { RecordStore } from '@/db/recordStore';

import { useRecordStore } from './useRecordStore';

const indexesByStore = new WeakMap<RecordStore, SearchIndex>();

function getSearchIndex(store: RecordStore): SearchIndex {
  const existingIndex = indexesByStore.get(store);
  if (existingIndex) return existingIndex;
  const index = new SearchIndex(store.getInventory);
  store.subscribe((changedIds) => index.invalidateRecords(changedIds));
  indexesByStore.set(store, index);
  return index;
}

/** The index of the current account. It is created on first use and lives as long as the store. */
export function useSearchIndex(): SearchIndex {
  return getSearchIndex(useRecordStore());
}
