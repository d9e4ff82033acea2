import type { Photo } from '@/core/records';
import type { RecordStore } from '@/db/recordStore';
import type { PhotoStore } from '@/services/photos/photoStore';

export function isUploaded(store: RecordStore, photoId: string): boolean {
  return store.getEntry(photoId)?.server?.uploaded === true;
}

/** Returns the visible photos whose file this device has and the server lacks. */
export function listPhotosAwaitingUpload(store: RecordStore, photoStore: PhotoStore): Photo[] {
  return store
    .getInventory()
    .listRecords('photo')
    .filter(({ id }) => !isUploaded(store, id) && photoStore.getPhotoUri(id, 'full') !== undefined);
}
