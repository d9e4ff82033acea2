import type { PersistedStore } from '@/services/device/persistedStore';
import type { FileStore } from '@/services/files/fileStore';
import { copyMissingPhotos } from '@/services/photos/photoStore';
import type { Services } from '@/services/services';

import {
  openDatabase,
  removeDatabase,
  SIGNED_OUT_DATABASE_ID,
  type LocalDatabase,
} from './localDatabase';
import type { StoredSession } from './storedSession';

async function copyContents(source: LocalDatabase, destination: LocalDatabase): Promise<void> {
  await copyMissingPhotos(source.photoStore, destination.photoStore);
  await destination.store.commit((transaction) => {
    for (const entry of source.store.listEntries()) {
      // A repeated move must not overwrite edits that were made after the first attempt.
      if (!transaction.getEntry(entry.id)) transaction.setEntry(entry);
    }
  });
  // Until the commit, sync could delete a copy that an earlier attempt had left without a record.
  await copyMissingPhotos(source.photoStore, destination.photoStore);
}

async function copyFiles(
  fileStore: FileStore,
  sourceDirectory: string,
  destinationDirectory: string,
): Promise<void> {
  for (const fileName of fileStore.listFileNames(sourceDirectory)) {
    await fileStore.copyFile(
      `${sourceDirectory}/${fileName}`,
      `${destinationDirectory}/${fileName}`,
    );
  }
}

/**
 * Performs the move that `isMovePending` announces, from the signed-out database to `destination`.
 * Every step can be repeated, and the source is removed only when `destination` holds all of it.
 */
export async function runInventoryMove(
  services: Services,
  storedSession: PersistedStore<StoredSession>,
  destination: LocalDatabase,
): Promise<void> {
  const source = await openDatabase(services, SIGNED_OUT_DATABASE_ID);
  const isCommitted = (id: string): boolean => destination.store.getEntry(id) !== undefined;

  try {
    await copyContents(source, destination);
  } catch (error) {
    // A move that fails before its commit is rolled back, so a full disk cannot block sign-out.
    if (!source.store.listEntries().some(({ id }) => isCommitted(id))) {
      const copiedPhotoIds = source.photoStore.listPhotoIds().filter((id) => !isCommitted(id));
      await destination.photoStore.deletePhotos(copiedPhotoIds);
      await storedSession.saveState({ isMovePending: false });
    }
    throw error;
  }

  await copyFiles(services.fileStore, source.captureDirectory, destination.captureDirectory);
  await removeDatabase(services, SIGNED_OUT_DATABASE_ID);
  await storedSession.saveState({ isMovePending: false });
}
