import { isLocalCreate } from '@/db/recordEntry';
import type { RecordStore } from '@/db/recordStore';
import type { PhotoStore } from '@/services/photos/photoStore';

import { deviceBackupsDocument } from '../backups/backupFormat';
import { countChanges } from '../engine/syncState';
import { listPhotosAwaitingUpload } from '../photos/photoSelection';

/** What removing the account from this device would destroy. */
export interface LocalOnlySummary {
  unitNames: string[];
  /** Records with a change that the server has not accepted, those of `unitNames` included. */
  changeCount: number;
  conflictCount: number;
  photoCount: number;
  backupCount: number;
}

export function summarizeLocalOnlyData(
  store: RecordStore,
  photoStore: PhotoStore,
): LocalOnlySummary {
  const { pendingCount, conflictCount } = countChanges(store);
  const units = store.getInventory().listUnits();
  return {
    unitNames: units.filter(({ id }) => isLocalCreate(store.getEntry(id))).map(({ name }) => name),
    changeCount: pendingCount,
    conflictCount,
    photoCount: listPhotosAwaitingUpload(store, photoStore).length,
    backupCount: store.getDocument(deviceBackupsDocument).length,
  };
}
