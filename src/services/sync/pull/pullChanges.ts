import type { PullResponse } from '@/services/api/apiTypes';

import type { SyncContext } from '../syncContext';
import { checkpointDocument } from '../syncDocuments';
import { commitRestoredDatabase } from './databaseRestore';
import { createPageFetcher, type PageFetcher, type PullPosition } from './pageFetcher';
import { commitPages } from './pages';
import { completePull } from './pullCompletion';

/**
 * A page touches every storage bucket, so a commit per page would rewrite the whole store each
 * time. Each commit therefore takes this multiple of the pages committed before it, which keeps
 * the total cost linear and still shows the first page at once.
 */
const COMMIT_GROWTH_FACTOR = 7;

/** Reads all changes after the stored cursor. No batch may be unanswered. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { store } = context;
  const fetchPage = createPageFetcher(context);
  const bufferedPages: PullResponse[] = [];
  let committedPageCount = 0;
  let position: PullPosition = store.getDocument(checkpointDocument);

  async function commitBufferedPages(): Promise<void> {
    committedPageCount += bufferedPages.length;
    await commitPages(context, bufferedPages.splice(0));
  }

  for (;;) {
    const page = await fetchPage(position).catch(async (error: unknown) => {
      await commitBufferedPages();
      throw error;
    });
    if (position.databaseEpoch !== undefined && page.databaseEpoch !== position.databaseEpoch) {
      await commitBufferedPages();
      return pullRestoredDatabase(context, page, fetchPage);
    }
    bufferedPages.push(page);
    if (!page.hasMore || bufferedPages.length >= committedPageCount * COMMIT_GROWTH_FACTOR) {
      await commitBufferedPages();
    }
    if (!page.hasMore) return completePull(context, page);
    position = page;
  }
}

/** Stores nothing before the last page, because only the whole database shows what it lost. */
async function pullRestoredDatabase(
  context: SyncContext,
  firstPage: PullResponse,
  fetchPage: PageFetcher,
): Promise<void> {
  const pages = [firstPage];
  let page = firstPage;
  while (page.hasMore) {
    page = await fetchPage(page);
    if (page.databaseEpoch !== firstPage.databaseEpoch) {
      return pullRestoredDatabase(context, page, fetchPage);
    }
    pages.push(page);
  }
  await commitRestoredDatabase(context, pages, page);
  await completePull(context, page);
}
