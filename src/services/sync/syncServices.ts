import { createEmitter } from '@/core/emitter';
import type { Repositories } from '@/repositories/repositories';
import type { PhotoApi, SyncApi } from '@/services/api/apiClient';
import type { UpdateMessage } from '@/services/api/apiTypes';
import type { Unsubscribe } from '@/services/device/deviceServices';
import type { FileStore } from '@/services/files/fileStore';
import type { PhotoStore } from '@/services/photos/photoStore';

import { DeviceBackups } from './backups/deviceBackups';
import { createRecordCopier, type CopyRecords } from './backups/recordCopier';
import { createLiveUpdateTrigger } from './engine/liveUpdates';
import { createSyncEngine, type SyncEngine } from './engine/syncEngine';
import { startSyncScheduler, type SyncTrigger } from './engine/syncScheduler';
import { createPhotoCleaner } from './photos/photoCleaner';
import { createPhotoQueue, type PhotoQueue } from './photos/photoQueue';
import { ConflictResolver } from './review/conflictResolver';
import { UnsyncedActions } from './review/unsyncedActions';
import { DEFAULT_TRANSFER_LIMITS, type SyncContext, type TransferLimits } from './syncContext';

export interface SyncServicesOptions extends Omit<SyncContext, 'limits'> {
  api: SyncApi & PhotoApi;
  repositories: Repositories;
  fileStore: FileStore;
  photoStore: PhotoStore;
  /** The account's directory in `fileStore`. */
  directory: string;
  /** Device events that start a sync. Saves, the timer and live updates are built in. */
  triggers: readonly SyncTrigger[];
  limits?: TransferLimits;
}

/** Everything that connects one signed-in account's store to the server. */
export interface SyncServices {
  engine: SyncEngine;
  photos: PhotoQueue;
  conflicts: ConflictResolver;
  unsynced: UnsyncedActions;
  backups: DeviceBackups;
  copyRecords: CopyRecords;
  /** Relays live updates. A message without `unitId` concerns the account or its invitations. */
  subscribeToUpdates: (listener: (message: UpdateMessage) => void) => Unsubscribe;
  /** Syncs automatically until the result is called. */
  start: () => Unsubscribe;
}

export function createSyncServices(options: SyncServicesOptions): SyncServices {
  const { store, api, repositories, photoStore, limits = DEFAULT_TRANSFER_LIMITS } = options;
  const updates = createEmitter<UpdateMessage>();
  const photos = createPhotoQueue(options);
  const deleteUnreferencedPhotos = createPhotoCleaner(store, photoStore);
  const copyRecords = createRecordCopier({ ...options, copies: repositories.copies, photos });
  const backups = new DeviceBackups({
    ...options,
    directory: `${options.directory}/device-backups`,
    copyRecords,
  });

  const engine = createSyncEngine({ ...options, limits }, async () => {
    void photos.transferPhotos();
    await backups.scrubRevokedUnits();
    await deleteUnreferencedPhotos();
  });

  return {
    engine,
    photos,
    backups,
    copyRecords,
    conflicts: new ConflictResolver(store, backups, options.getCurrentDate),
    unsynced: new UnsyncedActions(store, repositories, copyRecords),
    subscribeToUpdates: updates.subscribe,
    start() {
      const reconnectTriggers = [...options.triggers, engine.subscribeToRecovery];
      const stopPhotoQueue = photos.start();
      const stopScheduler = startSyncScheduler(engine, store, [
        ...options.triggers,
        createLiveUpdateTrigger(api, reconnectTriggers, updates.emit),
        api.subscribeToRevocations,
      ]);
      return () => {
        stopScheduler();
        stopPhotoQueue();
      };
    },
  };
}
