import isEqual from 'fast-deep-equal';

import { planDocument, unitGrantsDocument, type UnitGrant } from '@/db/documents';
import { resolveRecord, unblockEntry, type RecordEntry } from '@/db/recordEntry';
import type { StoreReader, Transaction } from '@/db/transaction';
import type { PullResponse } from '@/services/api/apiTypes';

import { getPendingParentId } from '../outbox';
import { listServerPath } from '../serverCopies';
import type { SyncContext } from '../syncContext';
import { checkpointDocument, isSharedUnit, updateCheckpoint } from '../syncDocuments';
import { createEntryRecreator } from './lostRecords';
import { removeServerCopy } from './removals';

/** Applies the rules that need the server's whole state. Every pull repeats them. */
export function completePull(context: SyncContext, lastPage: PullResponse): Promise<void> {
  const { store, getCurrentDate } = context;
  return store.commit((transaction) => {
    detachUnlistedUnits(transaction, context, lastPage);
    replaceGrants(transaction, lastPage);
    transaction.setDocument(planDocument, lastPage.plan);

    const usageFingerprint = createUsageFingerprint(transaction, lastPage);
    const hasUsageChanged =
      usageFingerprint !== store.getDocument(checkpointDocument).usageFingerprint;
    for (const { id } of store.listUnsyncedEntries()) {
      const entry = transaction.getEntry(id);
      if (entry?.deletedRecordIds) {
        refreshDeletedRecordIds(transaction, entry);
      } else if (entry?.rejectionReason === 'plan_limit' && hasUsageChanged) {
        transaction.setEntry(unblockEntry(entry));
      }
    }
    updateCheckpoint(transaction, { usageFingerprint, lastSyncAt: getCurrentDate().toISOString() });
  });
}

/**
 * A unit of this account is removed only if the server reports it as purged. Otherwise this device
 * may hold its only copy, which goes to "Not synced".
 */
function detachUnlistedUnits(
  transaction: Transaction,
  context: SyncContext,
  { unitVersions, purgedUnitIds }: PullResponse,
): void {
  const { store } = context;
  const listedUnitIds = new Set(unitVersions.map(({ unitId }) => unitId));
  const recreateEntry = createEntryRecreator(context);
  for (const entry of store.listEntries()) {
    const { id: recordId, server } = entry;
    if (!server || listedUnitIds.has(server.unitId)) continue;
    if (purgedUnitIds.includes(server.unitId)) {
      removeServerCopy(transaction, context, { recordId, cause: 'removal' });
    } else if (isSharedUnit(store, server.unitId) || !store.getEntry(server.unitId)?.server) {
      removeServerCopy(transaction, context, { recordId, cause: 'revocation' });
    } else {
      const rejectionReason = server.type === 'unit' ? 'not_found' : undefined;
      transaction.setEntry({ ...recreateEntry(entry, server, 0), rejectionReason });
    }
  }
}

/** A shared unit that a database restore lost stays on this device, read-only. */
function replaceGrants(transaction: Transaction, { unitVersions }: PullResponse): void {
  const grants: Record<string, UnitGrant> = {};
  for (const grant of Object.values(transaction.getDocument(unitGrantsDocument))) {
    const unitEntry = transaction.getEntry(grant.unitId);
    if (grant.access !== 'owner' && unitEntry && resolveRecord(unitEntry)) {
      grants[grant.unitId] = { ...grant, access: 'view' };
    }
  }
  for (const grant of unitVersions) grants[grant.unitId] = grant;
  transaction.setDocument(unitGrantsDocument, grants);
}

function createUsageFingerprint(reader: StoreReader, { plan, unitVersions }: PullResponse): string {
  const unitUsages = unitVersions.map(({ unitId, ownerPlan, ownerPhotoCount, ownerPhotoBytes }) => {
    const unitVersion = reader.getEntry(unitId)?.server?.version;
    return [unitId, unitVersion, ownerPlan, ownerPhotoCount, ownerPhotoBytes].join();
  });
  return [plan, ...unitUsages.sort()].join(';');
}

/** Follows undeletes, moves and purges by other devices since the change landed on a delete. */
function refreshDeletedRecordIds(transaction: Transaction, entry: RecordEntry): void {
  const pendingParentId = getPendingParentId(entry);
  const path = pendingParentId
    ? [...(entry.server ? [entry.server] : []), ...listServerPath(transaction, pendingParentId)]
    : listServerPath(transaction, entry.id);

  if (path.at(-1)?.type !== 'unit') {
    transaction.setEntry({ ...unblockEntry(entry), rejectionReason: 'not_found' });
    return;
  }
  const isUndelete = entry.pending?.values.deleted === false;
  const deletedRecordIds = path
    .filter(({ id, deleted }) => deleted && !(isUndelete && id === entry.id))
    .map(({ id }) => id)
    .reverse();
  if (deletedRecordIds.length === 0) {
    transaction.setEntry(unblockEntry(entry));
  } else if (!isEqual(deletedRecordIds, entry.deletedRecordIds)) {
    transaction.setEntry({ ...entry, deletedRecordIds });
  }
}
