import { unitGrantsDocument, type StoreDocument } from '@/db/documents';
import type { StoreReader, Transaction } from '@/db/transaction';
import type { PushRequest } from '@/services/api/apiTypes';

export interface SyncCheckpoint {
  /** Identifies this store as a writer. Created with the first batch. */
  deviceId?: string;
  databaseEpoch?: string;
  cursor?: string;
  lastSyncAt?: string;
  /** Changes whenever a plan or its usage does. */
  usageFingerprint?: string;
}

export const checkpointDocument: StoreDocument<SyncCheckpoint> = {
  key: 'syncCheckpoint',
  defaultValue: {},
};

/** The unanswered batch. It is stored before it is sent, and resent unchanged. */
export const inFlightBatchDocument: StoreDocument<PushRequest | null> = {
  key: 'inFlightBatch',
  defaultValue: null,
};

export function updateCheckpoint(transaction: Transaction, values: SyncCheckpoint): void {
  const checkpoint = transaction.getDocument(checkpointDocument);
  transaction.setDocument(checkpointDocument, { ...checkpoint, ...values });
}

/** The next batch creates a new id. */
export function resetDeviceId(transaction: Transaction): void {
  updateCheckpoint(transaction, { deviceId: undefined });
}

/** Whether another account owns the unit. */
export function isSharedUnit(reader: StoreReader, unitId: string): boolean {
  const grant = reader.getDocument(unitGrantsDocument)[unitId];
  return grant !== undefined && grant.access !== 'owner';
}
