import type { RecordStore } from '@/db/recordStore';
import type { PhotoStore } from '@/services/photos/photoStore';

import { deviceBackupsDocument } from '../backups/backupFormat';

/**
 * Returns a function, to be called after a complete pull, that deletes the photo files which no
 * record and no device backup references.
 *
 * A file is written before its record is committed. A file therefore becomes eligible only if it
 * existed when the cleaner was created, or after the cleaner has seen it referenced.
 */
export function createPhotoCleaner(
  store: RecordStore,
  photoStore: PhotoStore,
): () => Promise<void> {
  const eligibleIds = new Set(photoStore.listPhotoIds());

  return async () => {
    const backups = store.getDocument(deviceBackupsDocument);
    const backedUpIds = new Set(backups.flatMap(({ photoIds }) => photoIds));
    const unreferencedIds = Array.from(eligibleIds).filter(
      (id) => !store.getEntry(id) && !backedUpIds.has(id),
    );
    await photoStore.deletePhotos(unreferencedIds);

    for (const id of unreferencedIds) eligibleIds.delete(id);
    for (const { id, type } of store.getInventory().listStoredRecords()) {
      if (type === 'photo') eligibleIds.add(id);
    }
  };
}
