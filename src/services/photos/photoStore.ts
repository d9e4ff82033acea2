import { createEmitter } from '@/core/emitter';
import { LIMITS } from '@/core/limits';
import type { ImageCompressor, Unsubscribe } from '@/services/device/deviceServices';
import type { FileStore } from '@/services/files/fileStore';

const THUMBNAIL_LONG_EDGE_PX = 320;
const FILE_EXTENSION = '.jpg';

const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

/** The values of a photo record that its file determines. */
export interface ImportedPhoto {
  id: string;
  bytes: number;
}

/**
 * The photo files of one account, addressed by record id. Write the files first and commit the
 * record afterwards: files without a record are removed after the next start of the app.
 */
export interface PhotoStore {
  /** Compresses a camera or gallery image and stores it, with a thumbnail, under a new id. */
  importImage: (sourceUri: string) => Promise<ImportedPhoto>;
  /** Stores `jpegBytes` unchanged and derives the thumbnail. Rejects if they cannot be decoded. */
  importBytes: (photoId: string, jpegBytes: Uint8Array) => Promise<void>;
  /** Stores one variant as given, such as a download. */
  writePhoto: (photoId: string, variant: PhotoVariant, jpegBytes: Uint8Array) => Promise<void>;
  readPhoto: (photoId: string, variant: PhotoVariant) => Promise<Uint8Array>;
  /** Returns the FileStore path, whether or not the file exists. */
  getPhotoPath: (photoId: string, variant: PhotoVariant) => string;
  /** Returns undefined if this device does not have the variant. */
  getPhotoUri: (photoId: string, variant: PhotoVariant) => string | undefined;
  /** Copies the variants that this device has. */
  copyPhoto: (sourcePhotoId: string, destinationPhotoId: string) => Promise<void>;
  deletePhotos: (photoIds: readonly string[]) => Promise<void>;
  /** Returns the ids that have at least one variant on this device. */
  listPhotoIds: () => string[];
  /** Calls `listener` after a file of the photo was written or deleted. */
  subscribe: (listener: (photoId: string) => void) => Unsubscribe;
}

interface PhotoStoreOptions {
  directory: string;
  fileStore: FileStore;
  imageCompressor: ImageCompressor;
  createId: () => string;
}

export function createPhotoStore(options: PhotoStoreOptions): PhotoStore {
  const { directory, fileStore, imageCompressor, createId } = options;
  const fileChanges = createEmitter<string>();

  function getPhotoPath(photoId: string, variant: PhotoVariant): string {
    return `${directory}/${variant}/${photoId}${FILE_EXTENSION}`;
  }

  function getPhotoUri(photoId: string, variant: PhotoVariant): string | undefined {
    return fileStore.getUri(getPhotoPath(photoId, variant));
  }

  async function createThumbnail(photoId: string): Promise<void> {
    const fullUri = getPhotoUri(photoId, 'full');
    if (fullUri === undefined) {
      throw new Error(`Cannot create a thumbnail: photo ${photoId} has no full-size file`);
    }
    const thumbnailUri = await imageCompressor.compressImage(fullUri, THUMBNAIL_LONG_EDGE_PX);
    await fileStore.moveFromUri(thumbnailUri, getPhotoPath(photoId, 'thumbnail'));
    fileChanges.emit(photoId);
  }

  return {
    getPhotoPath,
    getPhotoUri,
    subscribe: fileChanges.subscribe,

    async importImage(sourceUri) {
      const id = createId();
      const compressedUri = await imageCompressor.compressImage(sourceUri, LIMITS.photoLongEdgePx);
      await fileStore.moveFromUri(compressedUri, getPhotoPath(id, 'full'));
      await createThumbnail(id);
      return { id, bytes: fileStore.getByteCount(getPhotoPath(id, 'full')) };
    },

    async importBytes(photoId, jpegBytes) {
      await fileStore.writeFile(getPhotoPath(photoId, 'full'), jpegBytes);
      await createThumbnail(photoId);
    },

    async writePhoto(photoId, variant, jpegBytes) {
      await fileStore.writeFile(getPhotoPath(photoId, variant), jpegBytes);
      fileChanges.emit(photoId);
    },

    readPhoto: (photoId, variant) => fileStore.readFile(getPhotoPath(photoId, variant)),

    async copyPhoto(sourcePhotoId, destinationPhotoId) {
      for (const variant of PHOTO_VARIANTS) {
        if (getPhotoUri(sourcePhotoId, variant) !== undefined) {
          await fileStore.copyFile(
            getPhotoPath(sourcePhotoId, variant),
            getPhotoPath(destinationPhotoId, variant),
          );
        }
      }
      fileChanges.emit(destinationPhotoId);
    },

    async deletePhotos(photoIds) {
      for (const photoId of photoIds) {
        for (const variant of PHOTO_VARIANTS) {
          await fileStore.deleteFile(getPhotoPath(photoId, variant));
        }
        fileChanges.emit(photoId);
      }
    },

    listPhotoIds() {
      const photoIds = PHOTO_VARIANTS.flatMap((variant) =>
        fileStore.listFileNames(`${directory}/${variant}`),
      ).map((fileName) => fileName.slice(0, -FILE_EXTENSION.length));
      return [...new Set(photoIds)];
    },
  };
}

/** Copies the files of `source` that `destination` lacks, under the same photo ids. */
export async function copyMissingPhotos(
  source: PhotoStore,
  destination: PhotoStore,
): Promise<void> {
  for (const photoId of source.listPhotoIds()) {
    for (const variant of PHOTO_VARIANTS) {
      if (source.getPhotoUri(photoId, variant) && !destination.getPhotoUri(photoId, variant)) {
        await destination.writePhoto(photoId, variant, await source.readPhoto(photoId, variant));
      }
    }
  }
}
