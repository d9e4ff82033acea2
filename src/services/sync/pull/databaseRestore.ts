import isEqual from 'fast-deep-equal';

import { pickRecordFields } from '@/core/recordFields';
import { forEachInChunks } from '@/core/scheduling';
import { unitGrantsDocument } from '@/db/documents';
import {
  coalesceChanges,
  omitChangedFields,
  toFieldValues,
  type PendingDelete,
  type RecordEntry,
  type ServerRecord,
} from '@/db/recordEntry';
import type { Transaction } from '@/db/transaction';
import type { PullResponse } from '@/services/api/apiTypes';

import { requeueInFlightChange } from '../push/changeResults';
import type { SyncContext } from '../syncContext';
import { isSharedUnit } from '../syncDocuments';
import { createEntryRecreator } from './lostRecords';
import { applyPage } from './pages';

/** The last write of a unit that the restored backup contains. */
interface RestorePoint {
  time: number;
  version: number;
}

const EMPTY_RESTORE_POINT: RestorePoint = { time: 0, version: 0 };

/**
 * Applies a complete pull of a restored database in one commit. Whatever the server acknowledged
 * and then lost becomes a pending change again. All times compared here are the server's.
 */
export function commitRestoredDatabase(
  context: SyncContext,
  pages: readonly PullResponse[],
  lastPage: PullResponse,
): Promise<void> {
  const { store, getCurrentDate } = context;
  const epochStartTime = Date.parse(lastPage.databaseEpochStartedAt);
  const records: ServerRecord[] = pages.flatMap((page) => page.records);
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const removedIds = new Set(
    pages.flatMap((page) => page.removals.map(({ recordId }) => recordId)),
  );
  const restorePoints = findRestorePoints(records, epochStartTime);
  const deletedAt = getCurrentDate().toISOString();
  const recreateEntry = createEntryRecreator(context);

  function recoverEntry(entry: RecordEntry, previous: ServerRecord): RecordEntry {
    const { time, version } = restorePoints.get(previous.unitId) ?? EMPTY_RESTORE_POINT;
    const deletion = { baseVersion: version, deletedAt };
    const restored = recordsById.get(entry.id);
    if (!restored) {
      if (removedIds.has(entry.id) || lastPage.purgedUnitIds.includes(previous.unitId))
        return entry;
      // Sending another account's unit as a create would make this account its owner.
      const rejectionReason = isSharedUnit(store, entry.id) ? 'not_found' : undefined;
      return { ...recreateEntry(entry, previous, version), rejectionReason };
    }
    const rebased = limitBaseVersion(entry, version);
    const restoredTime = Date.parse(restored.updatedAt);
    const isWrittenSinceRestore = restoredTime >= epochStartTime;
    // A later write hides the record's time in the backup, and its unit's last write stands in.
    const backupTime = isWrittenSinceRestore ? time : restoredTime;
    if (Date.parse(previous.updatedAt) <= backupTime) return rebased;
    return requeueLostWrite(rebased, { previous, restored, deletion, isWrittenSinceRestore });
  }

  return store.commit(async (transaction) => {
    await forEachInChunks(store.listEntries(), (entry) => {
      if (entry.server) transaction.setEntry(recoverEntry(entry, entry.server));
    });
    resetGrantVersions(transaction);
    await forEachInChunks(pages, (page) => applyPage(transaction, context, page), 1);
  });
}

function findRestorePoints(
  records: readonly ServerRecord[],
  epochStartTime: number,
): Map<string, RestorePoint> {
  const restorePoints = new Map<string, RestorePoint>();
  for (const { unitId, version, updatedAt } of records) {
    const time = Date.parse(updatedAt);
    const latest = restorePoints.get(unitId) ?? EMPTY_RESTORE_POINT;
    const isLater = time > latest.time || (time === latest.time && version > latest.version);
    if (isLater && time < epochStartTime) restorePoints.set(unitId, { time, version });
  }
  return restorePoints;
}

/** The server reuses the versions after the restore point, so a delete must not vouch for them. */
function limitBaseVersion(entry: RecordEntry, maxVersion: number): RecordEntry {
  if (!entry.pendingDelete || entry.pendingDelete.baseVersion <= maxVersion) return entry;
  return { ...entry, pendingDelete: { ...entry.pendingDelete, baseVersion: maxVersion } };
}

interface LostWrite {
  previous: ServerRecord;
  restored: ServerRecord;
  deletion: PendingDelete;
  isWrittenSinceRestore: boolean;
}

/**
 * Queues the differences between the previous server copy and the restored record. If that record
 * was written since the restore, they get no base values and thus become conflicts.
 */
function requeueLostWrite(entry: RecordEntry, lostWrite: LostWrite): RecordEntry {
  const { previous, restored, deletion, isWrittenSinceRestore } = lostWrite;
  const values = toFieldValues(pickRecordFields(previous));
  const restoredValues = toFieldValues(pickRecordFields(restored));
  const isDeleteLost = previous.deleted && !restored.deleted;
  const omittedFields = [
    ...Object.keys(values).filter((field) => isEqual(values[field], restoredValues[field])),
    ...Object.keys(entry.conflicts ?? {}),
    ...(isDeleteLost ? ['deleted'] : []),
  ];
  const baseValues = isWrittenSinceRestore ? undefined : restoredValues;
  const lostChange = omitChangedFields({ values, baseValues }, omittedFields);
  const requeued = { ...entry, pending: coalesceChanges(lostChange, entry.pending) };
  return isDeleteLost
    ? requeueInFlightChange({ ...requeued, inFlight: { values: { deleted: true }, deletion } })
    : requeued;
}

function resetGrantVersions(transaction: Transaction): void {
  const grants = Object.values(transaction.getDocument(unitGrantsDocument));
  transaction.setDocument(
    unitGrantsDocument,
    Object.fromEntries(grants.map((grant) => [grant.unitId, { ...grant, version: 0 }])),
  );
}
