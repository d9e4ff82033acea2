export {
  deviceBackupsDocument,
  type BackedUpRecord,
  type DeviceBackup,
} from './backups/backupFormat';
export type { CopyResult } from './backups/recordCopier';
export type { SyncTrigger } from './engine/syncScheduler';
export type { SyncState, SyncStatus } from './engine/syncState';
export type { PhotoQueueState } from './photos/photoQueue';
export type { PhotoUploadState } from './photos/photoUploader';
export {
  listConflictCards,
  type ConflictCard,
  type DeletedRemotelyCard,
} from './review/conflictCards';
export type { ConflictChoice, ConflictSide } from './review/conflictResolver';
export { summarizeLocalOnlyData } from './review/localOnlyData';
export {
  isUnitLocalOnly,
  listUnsyncedChanges,
  type UnsyncedChange,
} from './review/unsyncedChanges';
export { resetDeviceId } from './syncDocuments';
export { createSyncServices, type SyncServices } from './syncServices';
