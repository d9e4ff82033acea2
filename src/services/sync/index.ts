export {
  deviceBackupsDocument,
  type BackedUpRecord,
  type DeviceBackup,
} from './backups/backupFormat';
export type { CopyRecords, CopyResult } from './backups/recordCopier';
export type { SyncTrigger } from './engine/syncScheduler';
export type { SyncError, SyncState, SyncStatus } from './engine/syncState';
export type { PhotoQueueState } from './photos/photoQueue';
export type { PhotoUploadState } from './photos/photoUploader';
export {
  listConflictCards,
  type ConflictCard,
  type DeletedLocallyCard,
  type DeletedRemotelyCard,
  type FieldCard,
} from './review/conflictCards';
export type { ConflictChoice, ConflictSide } from './review/conflictResolver';
export { summarizeLocalOnlyData, type LocalOnlySummary } from './review/localOnlyData';
export {
  isUnitLocalOnly,
  listUnsyncedChanges,
  type UnsyncedChange,
  type UnsyncedReason,
} from './review/unsyncedChanges';
export { resetDeviceId } from './syncDocuments';
export { createSyncServices, type SyncServices, type SyncServicesOptions } from './syncServices';
