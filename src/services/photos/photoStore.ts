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
 * record afterwards: files without a record are removed when the database is next opened.
 */
export interface PhotoStore {
  /** Compresses a camera or gallery image and stores it, with a thumbnail, under a new id. */
  importImage: (sourceUri: string) => Promise<ImportedPhoto>;
  /** Stores `jpegBytes` unchanged and derives the thumbnail. Rejects if they cannot be decoded. */
  importBytes: (photoId: string, jpegBytes: Uint8Array) => Promise<void>;
  /** Stores one variant as given, such as a download. */
  writePhoto: (photoId: string, variant: PhotoVariant, jpegBytes: Uint8Array) => Promise<void>;
  readPhoto: (photoId: string, variant: PhotoVariant) => Promise<Uint8Array>;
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
  const listeners = new Set<(photoId: string) => void>();

  function getPath(photoId: string, variant: PhotoVariant): string {
    return `${directory}/${variant}/${photoId}${FILE_EXTENSION}`;
  }

  function getPhotoUri(photoId: string, variant: PhotoVariant): string | undefined {
    return fileStore.getUri(getPath(photoId, variant));
  }

  function notifyListeners(photoId: string): void {
    listeners.forEach((listener) => listener(photoId));
  }

  async function createThumbnail(photoId: string): Promise<void> {
    const fullUri = getPhotoUri(photoId, 'full');
    if (fullUri === undefined) {
      throw new Error(`Cannot create a thumbnail: photo ${photoId} has no full-size file`);
    }
    const thumbnailUri = await imageCompressor.compressImage(fullUri, THUMBNAIL_LONG_EDGE_PX);
    await fileStore.moveFromUri(thumbnailUri, getPath(photoId, 'thumbnail'));
    notifyListeners(photoId);
  }

  return {
    getPhotoUri,

    async importImage(sourceUri) {
      const id = createId();
      const compressedUri = await imageCompressor.compressImage(sourceUri, LIMITS.photoLongEdgePx);
      await fileStore.moveFromUri(compressedUri, getPath(id, 'full'));
      await createThumbnail(id);
      return { id, bytes: fileStore.getByteCount(getPath(id, 'full')) };
    },

    async importBytes(photoId, jpegBytes) {
      await fileStore.writeFile(getPath(photoId, 'full'), jpegBytes);
      await createThumbnail(photoId);
    },

    async writePhoto(photoId, variant, jpegBytes) {
      await fileStore.writeFile(getPath(photoId, variant), jpegBytes);
      notifyListeners(photoId);
    },

    readPhoto: (photoId, variant) => fileStore.readFile(getPath(photoId, variant)),

    async copyPhoto(sourcePhotoId, destinationPhotoId) {
      for (const variant of PHOTO_VARIANTS) {
        if (getPhotoUri(sourcePhotoId, variant) !== undefined) {
          await fileStore.copyFile(
            getPath(sourcePhotoId, variant),
            getPath(destinationPhotoId, variant),
          );
        }
      }
      notifyListeners(destinationPhotoId);
    },

    async deletePhotos(photoIds) {
      for (const photoId of photoIds) {
        for (const variant of PHOTO_VARIANTS) {
          await fileStore.deleteFile(getPath(photoId, variant));
        }
        notifyListeners(photoId);
      }
    },

    listPhotoIds() {
      const photoIds = PHOTO_VARIANTS.flatMap((variant) =>
        fileStore.listFileNames(`${directory}/${variant}`),
      ).map((fileName) => fileName.slice(0, -FILE_EXTENSION.length));
      return [...new Set(photoIds)];
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
