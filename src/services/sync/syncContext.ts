import type { RecordStore } from '@/db/recordStore';
import type { SyncApi } from '@/services/api/apiClient';

export interface TransferLimits {
  maxBatchChangeCount: number;
  maxBatchBytes: number;
  maxPageEntryCount: number;
}

/** A batch stays well below the server's 1 MB, so that a mobile uplink sends it before the timeout. */
export const DEFAULT_TRANSFER_LIMITS: TransferLimits = {
  maxBatchChangeCount: 500,
  maxBatchBytes: 250_000,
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
