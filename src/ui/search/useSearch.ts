import { startTransition, useEffect, useMemo, useState } from 'react';

import { SEARCH_PAGE_SIZE, type SearchResults } from '@/core/search/searchIndex';
import { useInventoryWhileFocused } from '@/hooks/useInventoryWhileFocused';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import { useTagFilter } from '@/ui/records';

export interface Search {
  /** Undefined until the index is first built. After that it lags a change until it is indexed. */
  results: SearchResults | undefined;
  /** Changes with the query, the unit and the tag, but not with paging or edits. */
  requestKey: string;
  tagFilter: ReturnType<typeof useTagFilter>;
  loadNextPage: () => void;
  /** Returns the ids of all matching items and containers, including those not yet loaded. */
  listSelectableIds: () => string[];
}

export function useSearch(query: string, unitId: string | undefined): Search {
  const index = useSearchIndex();
  const inventory = useInventoryWhileFocused();
  const items = useMemo(
    () =>
      unitId === undefined
        ? inventory.listRecords('item')
        : inventory.listDescendants(unitId).filter((record) => record.type === 'item'),
    [inventory, unitId],
  );
  const tagFilter = useTagFilter(items);
  const tag = tagFilter.selectedTag;

  const requestKey = JSON.stringify([query, unitId, tag]);
  const [paging, setPaging] = useState({ requestKey, limit: SEARCH_PAGE_SIZE });
  const limit = paging.requestKey === requestKey ? paging.limit : SEARCH_PAGE_SIZE;
  const [results, setResults] = useState<SearchResults>();

  useEffect(() => {
    const controller = new AbortController();
    void index.prepare(controller.signal).then(() => {
      if (controller.signal.aborted) return;
      // Rendering the rows must not delay the next keystroke.
      startTransition(() => setResults(index.search({ query, unitId, tag, limit })));
    });
    return () => controller.abort();
  }, [index, inventory, query, unitId, tag, limit]);

  function loadNextPage(): void {
    if (results && results.totalCount > limit) {
      setPaging({ requestKey, limit: limit + SEARCH_PAGE_SIZE });
    }
  }

  function listSelectableIds(): string[] {
    const { rows } = index.search({ query, unitId, tag, limit: Infinity });
    return rows.flatMap(({ record }) => (record.type === 'area' ? [] : record.id));
  }

  return { results, requestKey, tagFilter, loadNextPage, listSelectableIds };
}
