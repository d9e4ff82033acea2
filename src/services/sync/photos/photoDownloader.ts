import { StorageError } from '@/db/keyValueStorage';
import type { PhotoVariant } from '@/services/photos/photoStore';

import { isUploaded } from './photoSelection';
import type { PhotoTransferOptions } from './photoUploader';

export class PhotoDownloader {
  /** By file path. */
  private readonly activeDownloads = new Map<string, Promise<void>>();
  /** Server copies whose thumbnail was found, which spares a file system call per photo and sync. */
  private readonly copiesWithThumbnail = new WeakSet<object>();

  constructor(
    private readonly options: PhotoTransferOptions,
    private readonly isStopped: () => boolean,
  ) {}

  ensurePhoto(photoId: string, variant: PhotoVariant): Promise<void> {
    const { photoStore } = this.options;
    if (photoStore.getPhotoUri(photoId, variant) !== undefined) return Promise.resolve();

    const path = photoStore.getPhotoPath(photoId, variant);
    const download =
      this.activeDownloads.get(path) ??
      this.downloadPhoto(photoId, variant).finally(() => this.activeDownloads.delete(path));
    this.activeDownloads.set(path, download);
    return download;
  }

  listMissingThumbnailIds(): string[] {
    const { store, photoStore } = this.options;
    const missingIds: string[] = [];
    for (const photo of store.getInventory().listRecords('photo')) {
      if (!isUploaded(store, photo.id) || this.copiesWithThumbnail.has(photo)) continue;
      if (photoStore.getPhotoUri(photo.id, 'thumbnail') === undefined) missingIds.push(photo.id);
      else this.copiesWithThumbnail.add(photo);
    }
    return missingIds;
  }

  private async downloadPhoto(photoId: string, variant: PhotoVariant): Promise<void> {
    const { photoStore, api } = this.options;
    const bytes = await api.downloadPhoto(photoId, variant);
    // A sign-out during the download may have removed the account's files from this device.
    if (this.isStopped()) {
      throw new StorageError('write_failed', `photo ${photoId} arrived after the queue stopped`);
    }
    await photoStore.writePhoto(photoId, variant, bytes);
  }
}
