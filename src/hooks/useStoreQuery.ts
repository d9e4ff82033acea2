import { useEffect, useState } from 'react';

import type { RecordStore } from '@/db/recordStore';

import { useRecordStore } from './useRecordStore';

/** Runs `query`, which must have a stable identity, again after each commit. */
export function useStoreQuery<Result>(query: (store: RecordStore) => Result): Result {
  const store = useRecordStore();
  const [result, setResult] = useState(() => query(store));

  useEffect(() => {
    const updateResult = (): void => setResult(query(store));
    // A commit may have ended between the render and this effect.
    updateResult();
    return store.subscribe(updateResult);
  }, [store, query]);

  return result;
}
