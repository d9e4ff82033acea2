import { pickRecordFields } from '@/core/recordFields';
import { createLocalEntry } from '@/db/recordEntry';
import type { Transaction } from '@/db/transaction';

import { detachServerCopy, writeEntry, type RemovalCause } from '../serverCopies';
import type { SyncContext } from '../syncContext';
import { isSharedUnit } from '../syncDocuments';

/** Drops the server copy of one record. It never cascades: the server names each removed record. */
export function removeServerCopy(
  transaction: Transaction,
  { store, userId }: SyncContext,
  { recordId, cause }: { recordId: string; cause: RemovalCause },
): void {
  const entry = transaction.getEntry(recordId);
  if (!entry?.server) return;
  const { server } = entry;
  const detached = detachServerCopy(entry, cause);

  // A member's photo whose file never reached the server has no other copy.
  const isOnlyCopyOfPhoto =
    server.type === 'photo' &&
    !server.uploaded &&
    server.updatedBy === userId &&
    isSharedUnit(store, server.unitId) &&
    !store.getInventory().getStoredRecord(recordId)?.deleted;

  const { rejectionReason } = detached;
  writeEntry(
    transaction,
    isOnlyCopyOfPhoto
      ? { ...createLocalEntry(pickRecordFields(server)), rejectionReason }
      : detached,
  );
}
