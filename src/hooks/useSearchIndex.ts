import type { SearchIndex } from '@/core/search/searchIndex';
import { getSearchIndex } from '@/db/storeSearchIndex';

import { useRecordStore } from './useRecordStore';

/** The search index of the current account. */
export function useSearchIndex(): SearchIndex {
  return getSearchIndex(useRecordStore());
}
