import { RecordStore } from '@/db/recordStore';
import { createRepositories, type Repositories } from '@/repositories/repositories';
import { createPhotoStore, type PhotoStore } from '@/services/photos/photoStore';
import type { Services } from '@/services/services';

/** The id of every other database is the user id that its account had at the first sign-in. */
export const SIGNED_OUT_DATABASE_ID = 'signed-out';

/** Everything that this device stores for one account, or for the signed-out state. */
export interface LocalDatabase {
  id: string;
  /** The FileStore directory that holds all of the database's files. */
  directory: string;
  /** Holds camera pictures until they are compressed into photos. */
  captureDirectory: string;
  store: RecordStore;
  repositories: Repositories;
  photoStore: PhotoStore;
}

function getStorageName(databaseId: string): string {
  return `inventory-${databaseId}`;
}

function getDirectory(databaseId: string): string {
  return `accounts/${databaseId}`;
}

export async function openDatabase(services: Services, databaseId: string): Promise<LocalDatabase> {
  const { fileStore, imageCompressor, random } = services;
  const directory = getDirectory(databaseId);
  const store = await RecordStore.open(services.openStorage(getStorageName(databaseId)));
  return {
    id: databaseId,
    directory,
    captureDirectory: `${directory}/captures`,
    store,
    repositories: createRepositories({
      store,
      createId: random.createId,
      createQrToken: random.createToken,
      getCurrentDate: () => new Date(),
    }),
    photoStore: createPhotoStore({
      directory: `${directory}/photos`,
      fileStore,
      imageCompressor,
      createId: random.createId,
    }),
  };
}

/** The database must be closed. A removal that was interrupted can be repeated. */
export async function removeDatabase(services: Services, databaseId: string): Promise<void> {
  await services.openStorage(getStorageName(databaseId)).clear();
  await services.fileStore.deleteDirectory(getDirectory(databaseId));
}

/** Must finish before any screen uses the database, because screens write files before records. */
export async function removeOrphanedPhotos({ store, photoStore }: LocalDatabase): Promise<void> {
  await photoStore.deletePhotos(photoStore.listPhotoIds().filter((id) => !store.getEntry(id)));
}
