import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { omitFields } from '@/db/recordEntry';
import { isApiError } from '@/services/api/apiError';
import type { Unsubscribe } from '@/services/device/deviceServices';
import type { PhotoVariant } from '@/services/photos/photoStore';

import { createCoalescedTask } from '../coalescedTask';
import { PhotoDownloader } from './photoDownloader';
import { PhotoUploader, type PhotoTransferOptions, type PhotoUploadState } from './photoUploader';

export interface PhotoQueueState {
  /** By photo id. A photo with nothing to upload is absent. */
  uploads: Record<string, PhotoUploadState>;
}

/** Transfers photo files, one at a time and independently of record sync. */
export interface PhotoQueue {
  state: StoreApi<PhotoQueueState>;
  /**
   * Resolves once the file is on this device, where it then stays. It rejects with the `ApiError`
   * `not_found` while the file exists only on another device.
   */
  ensurePhoto: (photoId: string, variant: PhotoVariant) => Promise<void>;
  /** Downloads missing thumbnails and uploads pending photos. It never rejects. */
  transferPhotos: () => Promise<void>;
  /** Also sends the photos that failed or were over quota. */
  retryUploads: () => Promise<void>;
  /** Keeps `state` current. Calling the result also ends a running transfer after its current file. */
  start: () => Unsubscribe;
}

export function createPhotoQueue(options: PhotoTransferOptions): PhotoQueue {
  const { store } = options;
  let isStopped = false;
  const uploader = new PhotoUploader(options);
  const downloader = new PhotoDownloader(options, () => isStopped);
  const state = createStore<PhotoQueueState>(() => ({ uploads: {} }));

  function refreshState(): void {
    const uploads = uploader.getUploadStates();
    if (!isEqual(uploads, state.getState().uploads)) state.setState({ uploads });
  }

  async function downloadThumbnails(): Promise<void> {
    for (const photoId of downloader.listMissingThumbnailIds()) {
      if (isStopped) return;
      await downloader.ensurePhoto(photoId, 'thumbnail').catch((error: unknown) => {
        // These codes concern one photo, and must not keep the others from downloading.
        if (!isApiError(error, 'not_found', 'internal')) throw error;
      });
    }
  }

  async function uploadPendingPhotos(): Promise<void> {
    for (const photoId of uploader.sortForUpload(Object.keys(state.getState().uploads))) {
      if (isStopped) return;
      if (state.getState().uploads[photoId] !== 'pending') continue;
      const result = await uploader.uploadPhoto(photoId);
      state.setState(({ uploads }) => ({
        uploads:
          result === 'uploaded'
            ? omitFields(uploads, [photoId])
            : { ...uploads, [photoId]: result },
      }));
    }
  }

  // An interrupted transfer leaves its files missing or pending, and the next sync resumes it.
  const transferPhotos = createCoalescedTask(async () => {
    refreshState();
    await Promise.allSettled([downloadThumbnails(), uploadPendingPhotos()]);
  });

  return {
    state,
    transferPhotos,
    ensurePhoto: (photoId, variant) => downloader.ensurePhoto(photoId, variant),
    retryUploads() {
      uploader.resetFailures();
      return transferPhotos();
    },
    start() {
      isStopped = false;
      refreshState();
      const unsubscribe = store.subscribe((changedIds) => {
        const { getStoredRecord } = store.getInventory();
        if (changedIds.some((id) => getStoredRecord(id)?.type === 'photo')) refreshState();
      });
      return () => {
        isStopped = true;
        unsubscribe();
      };
    },
  };
}
