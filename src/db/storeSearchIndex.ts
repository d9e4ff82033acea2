import { SearchIndex } from '@/core/search/searchIndex';

import type { RecordStore } from './recordStore';

const indexesByStore = new WeakMap<RecordStore, SearchIndex>();

/** The index is created on first use and follows the store's commits from then on. */
export function getSearchIndex(store: RecordStore): SearchIndex {
  const existingIndex = indexesByStore.get(store);
  if (existingIndex) return existingIndex;
  const index = new SearchIndex(store.getInventory);
  store.subscribe((changedIds) => index.invalidateRecords(changedIds));
  indexesByStore.set(store, index);
  return index;
}
