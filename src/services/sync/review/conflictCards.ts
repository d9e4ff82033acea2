import type { Totals } from '@/core/inventory';
import { compareKeys } from '@/core/naturalOrder';
import type { InventoryRecord } from '@/core/records';
import { unitGrantsDocument } from '@/db/documents';
import type { FieldConflict, RecordEntry } from '@/db/recordEntry';
import type { RecordStore } from '@/db/recordStore';

import { listOutboxEntries } from '../outbox';
import { isSharedUnit } from '../syncDocuments';

interface BaseCard {
  /** Stable for as long as the conflict is open. */
  key: string;
  /** As this device shows it. */
  record: InventoryRecord;
}

/** Both sides changed one field. */
export interface FieldCard extends BaseCard, FieldConflict {
  kind: 'field';
  field: string;
}

/** This device deleted `record`, and another changed it or its contents. */
export interface DeletedLocallyCard extends BaseCard {
  kind: 'deleted_locally';
  contentCounts: Totals;
  /** The unit's version that `contentCounts` reflects. */
  unitVersion: number;
}

/** Another device deleted `record`, and this one changed it or its contents. */
export interface DeletedRemotelyCard extends BaseCard {
  kind: 'deleted_remotely';
  contentCounts: Totals;
  changedRecords: InventoryRecord[];
  /** When the server accepted the delete. Absent until a pull has brought the deleted record. */
  deletedAt?: string;
  /** False if only the owner may undelete `record`. */
  canKeep: boolean;
}

export type ConflictCard = FieldCard | DeletedLocallyCard | DeletedRemotelyCard;

/** The order is stable, and the cards of one record are adjacent. */
export function listConflictCards(
  store: RecordStore,
  outboxEntries: readonly RecordEntry[] = listOutboxEntries(store),
): ConflictCard[] {
  return [
    ...outboxEntries
      .filter((entry) => entry.conflicts)
      .flatMap((entry) => listEntryCards(store, entry)),
    ...listDeletedRemotelyCards(store, outboxEntries),
  ].sort((left, right) => compareKeys(left.key, right.key));
}

function listEntryCards(store: RecordStore, entry: RecordEntry): ConflictCard[] {
  const { getStoredRecord, getTotals } = store.getInventory();
  const { id, server, conflicts = {} } = entry;
  const record = getStoredRecord(id);
  if (!record || !server) return [];

  return Object.entries(conflicts).map(([field, conflict]) => {
    const key = `${id}:${field}`;
    if (field !== 'deleted') return { kind: 'field', key, record, field, ...conflict };
    const unitVersion = store.getDocument(unitGrantsDocument)[server.unitId]?.version ?? 0;
    return { kind: 'deleted_locally', key, record, contentCounts: getTotals(id), unitVersion };
  });
}

/** All changes under the same outermost deleted record share one card. */
function listDeletedRemotelyCards(
  store: RecordStore,
  outboxEntries: readonly RecordEntry[],
): DeletedRemotelyCard[] {
  const { getStoredRecord, getTotals } = store.getInventory();
  const cardsByDeletedId = new Map<string, DeletedRemotelyCard>();

  for (const { id, deletedRecordIds } of outboxEntries) {
    const deletedId = deletedRecordIds?.[0];
    const changedRecord = deletedId && getStoredRecord(id);
    if (!changedRecord) continue;
    const deletedCopy = store.getEntry(deletedId)?.server;
    const card: DeletedRemotelyCard = cardsByDeletedId.get(deletedId) ?? {
      kind: 'deleted_remotely',
      key: `${deletedId}:deleted_remotely`,
      // The deleted record is unknown here if it is newer than the last pull.
      record: getStoredRecord(deletedId) ?? changedRecord,
      contentCounts: getTotals(deletedId),
      changedRecords: [],
      deletedAt: deletedCopy?.deleted ? deletedCopy.updatedAt : undefined,
      canKeep: !isSharedUnit(store, deletedId),
    };
    card.changedRecords.push(changedRecord);
    cardsByDeletedId.set(deletedId, card);
  }
  return Array.from(cardsByDeletedId.values());
}
