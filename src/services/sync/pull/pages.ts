import { forEachInChunks } from '@/core/scheduling';
import { unitGrantsDocument } from '@/db/documents';
import type { Transaction } from '@/db/transaction';
import type { PullResponse } from '@/services/api/apiTypes';

import { receiveServerCopy } from '../serverCopies';
import type { SyncContext } from '../syncContext';
import { updateCheckpoint } from '../syncDocuments';
import { removeServerCopy } from './removals';

/** Stores the pages and their cursor in one commit. */
export function commitPages(context: SyncContext, pages: readonly PullResponse[]): Promise<void> {
  return context.store.commit((transaction) =>
    forEachInChunks(pages, (page) => applyPage(transaction, context, page), 1),
  );
}

export function applyPage(
  transaction: Transaction,
  context: SyncContext,
  page: PullResponse,
): void {
  for (const record of page.records) receiveServerCopy(transaction, record);
  for (const { recordId } of page.removals) {
    removeServerCopy(transaction, context, { recordId, cause: 'removal' });
  }

  // Access applies as soon as a unit's first record does. Its version waits for a complete pull.
  const grants = { ...transaction.getDocument(unitGrantsDocument) };
  for (const grant of page.unitVersions) {
    grants[grant.unitId] = { ...grant, version: grants[grant.unitId]?.version ?? 0 };
  }
  transaction.setDocument(unitGrantsDocument, grants);
  updateCheckpoint(transaction, { cursor: page.cursor, databaseEpoch: page.databaseEpoch });
}
