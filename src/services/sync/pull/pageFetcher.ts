import { isApiError } from '@/services/api/apiError';
import type { PullResponse } from '@/services/api/apiTypes';

import type { SyncContext } from '../syncContext';

const PAGE_SIZE_FACTOR = 4;

export type PullPosition = Partial<Pick<PullResponse, 'cursor' | 'databaseEpoch'>>;

export type PageFetcher = (position: PullPosition) => Promise<PullResponse>;

/**
 * Adapts the page size of one pull to the link. After a timeout, a page of one entry tells a slow
 * link from a broken one. Pages then grow again, up to a fraction of the size that timed out.
 */
export function createPageFetcher({ api, limits }: SyncContext): PageFetcher {
  let maxLimit = limits.maxPageEntryCount;
  let limit = maxLimit;

  return async function fetchPage({ cursor, databaseEpoch }): Promise<PullResponse> {
    try {
      const page = await api.pullChanges({ since: cursor, databaseEpoch, limit });
      limit = Math.min(limit * PAGE_SIZE_FACTOR, maxLimit);
      return page;
    } catch (error) {
      if (!isApiError(error, 'timeout') || limit === 1) throw error;
      maxLimit = Math.ceil(limit / PAGE_SIZE_FACTOR);
      limit = 1;
      return fetchPage({ cursor, databaseEpoch });
    }
  };
}
