import type { Transaction } from '@/db/transaction';
import { isApiError } from '@/services/api/apiError';
import type { PushRequest, PushResponse } from '@/services/api/apiTypes';

import { writeEntry } from '../serverCopies';
import type { SyncContext } from '../syncContext';
import { checkpointDocument, inFlightBatchDocument, updateCheckpoint } from '../syncDocuments';
import { estimateTransferBytes, type BatchItem } from './batchBuilder';
import { createBatchSelector } from './batchSelection';
import { applyChangeResult, requeueInFlightChange } from './changeResults';

/**
 * Sends batches until nothing sendable is left, or until the server reports a new database epoch,
 * which only a pull can resolve. When it resolves, no batch is unanswered.
 */
export async function pushChanges(context: SyncContext): Promise<void> {
  const { store, api, limits, createId } = context;
  const selectBatch = createBatchSelector(store, limits);
  for (;;) {
    const batch =
      store.getDocument(inFlightBatchDocument) ??
      (await store.commit((transaction) => beginBatch(transaction, selectBatch(), createId)));
    if (!batch) return;

    const transferByteCount = batch.changes.reduce(
      (sum, change) => sum + estimateTransferBytes(change, store.getEntry(change.recordId)),
      0,
    );
    try {
      const response = await api.pushChanges(batch, transferByteCount);
      await store.commit((transaction) => completeBatch(transaction, response));
    } catch (error) {
      // Resending cannot change these two answers. A batch is superseded if this store was
      // restored from an operating system backup that was made while the batch was in flight.
      if (!isApiError(error, 'database_epoch_changed', 'batch_superseded')) throw error;
      await store.commit((transaction) => cancelBatch(transaction, batch));
      if (error.code === 'database_epoch_changed') return;
    }
  }
}

export function hasSendableChanges({ store, limits }: SyncContext): boolean {
  const selectBatch = createBatchSelector(store, { ...limits, maxBatchChangeCount: 1 });
  return selectBatch().length > 0;
}

function beginBatch(
  transaction: Transaction,
  items: readonly BatchItem[],
  createId: () => string,
): PushRequest | undefined {
  if (items.length === 0) return undefined;

  const { deviceId = createId(), databaseEpoch = null } =
    transaction.getDocument(checkpointDocument);
  const changes = items.map(({ change }) => change);
  const batch = { batchId: createId(), deviceId, databaseEpoch, changes };
  for (const { entry } of items) transaction.setEntry(entry);
  transaction.setDocument(inFlightBatchDocument, batch);
  updateCheckpoint(transaction, { deviceId });
  return batch;
}

function completeBatch(transaction: Transaction, { results, databaseEpoch }: PushResponse): void {
  for (const result of results) applyChangeResult(transaction, result);
  transaction.setDocument(inFlightBatchDocument, null);
  updateCheckpoint(transaction, { databaseEpoch });
}

function cancelBatch(transaction: Transaction, batch: PushRequest): void {
  for (const { recordId } of batch.changes) {
    const entry = transaction.getEntry(recordId);
    if (entry) writeEntry(transaction, requeueInFlightChange(entry));
  }
  transaction.setDocument(inFlightBatchDocument, null);
}
