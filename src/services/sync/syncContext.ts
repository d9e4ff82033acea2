import type { RecordStore } from '@/db/recordStore';
import type { SyncApi } from '@/services/api/apiClient';

export interface TransferLimits {
  maxBatchChangeCount: number;
  /** Of the request and its expected response together. */
  maxBatchBytes: number;
  maxPageEntryCount: number;
}

/** A batch stays well below the server's 1 MB, because a broken transfer repeats all of it. */
export const DEFAULT_TRANSFER_LIMITS: TransferLimits = {
  maxBatchChangeCount: 500,
  maxBatchBytes: 200_000,
  maxPageEntryCount: 2000,
};

export interface SyncContext {
  userId: string;
  store: RecordStore;
  api: SyncApi;
  limits: TransferLimits;
  createId: () => string;
  getCurrentDate: () => Date;
}
