import { isPaidPlan } from '@/core/plans';
import { planDocument, unitGrantsDocument } from '@/db/documents';
import type { RecordStore } from '@/db/recordStore';
import type { PhotoApi } from '@/services/api/apiClient';
import { isApiError } from '@/services/api/apiError';
import type { PhotoStore } from '@/services/photos/photoStore';

import { checkpointDocument } from '../syncDocuments';
import { listPhotosAwaitingUpload } from './photoSelection';

export const MAX_UPLOAD_ATTEMPTS = 3;

/** `local_only`: the plan of the unit's owner keeps photos on the device. */
export type PhotoUploadState = 'local_only' | 'pending' | 'failed' | 'over_quota';

export interface PhotoTransferOptions {
  store: RecordStore;
  photoStore: PhotoStore;
  api: PhotoApi;
}

/**
 * The queue is derived from the records, so it survives a kill and refills itself after an upgrade
 * or a database restore. Failures are held in memory only, so a restart tries again.
 */
export class PhotoUploader {
  private readonly attemptCounts = new Map<string, number>();
  private readonly failureCounts = new Map<string, number>();
  /** The usage fingerprint under which the server refused each photo as over quota. */
  private readonly quotaRefusals = new Map<string, string>();
  /** Server copies whose file was uploaded. The next pull replaces each with one that says so. */
  private readonly uploadedCopies = new WeakSet<object>();

  constructor(private readonly options: PhotoTransferOptions) {}

  /** By photo id. A photo with nothing to upload is absent. */
  getUploadStates(): Record<string, PhotoUploadState> {
    const { store, photoStore } = this.options;
    return Object.fromEntries(
      listPhotosAwaitingUpload(store, photoStore)
        .filter((photo) => !this.uploadedCopies.has(store.getEntry(photo.id)?.server ?? photo))
        .map(({ id }) => [id, this.getUploadState(id)]),
    );
  }

  /** Fewest attempts first, so that a photo which always breaks the connection blocks no other. */
  sortForUpload(photoIds: readonly string[]): string[] {
    return [...photoIds].sort(
      (left, right) => this.getAttemptCount(left) - this.getAttemptCount(right),
    );
  }

  resetFailures(): void {
    this.failureCounts.clear();
    this.quotaRefusals.clear();
  }

  /**
   * Resolves to the photo's new state. It rejects if the server is unreachable, which would fail
   * every other photo too and counts against none.
   */
  async uploadPhoto(photoId: string): Promise<PhotoUploadState | 'uploaded'> {
    const { store, photoStore, api } = this.options;
    const server = store.getEntry(photoId)?.server;
    if (!server) return 'pending';

    this.attemptCounts.set(photoId, this.getAttemptCount(photoId) + 1);
    try {
      await api.uploadPhoto(photoId, photoStore.getPhotoPath(photoId, 'full'));
      this.uploadedCopies.add(server);
      return 'uploaded';
    } catch (error) {
      if (isApiError(error, 'offline', 'session_expired')) throw error;
      if (isApiError(error, 'photo_quota_exceeded', 'plan_required')) {
        this.quotaRefusals.set(photoId, this.getUsageFingerprint());
      } else {
        this.failureCounts.set(photoId, this.getFailureCount(photoId) + 1);
      }
      return this.getUploadState(photoId);
    }
  }

  private getUploadState(photoId: string): PhotoUploadState {
    const { store } = this.options;
    const unitId = store.getInventory().getLocation(photoId)?.unit.id;
    const grant = unitId === undefined ? undefined : store.getDocument(unitGrantsDocument)[unitId];
    if (!isPaidPlan(grant?.ownerPlan ?? store.getDocument(planDocument))) return 'local_only';

    const isOverQuota =
      this.quotaRefusals.get(photoId) === this.getUsageFingerprint() ||
      store.getEntry(photoId)?.rejectionReason === 'plan_limit';
    if (isOverQuota) return 'over_quota';
    return this.getFailureCount(photoId) >= MAX_UPLOAD_ATTEMPTS ? 'failed' : 'pending';
  }

  private getAttemptCount(photoId: string): number {
    return this.attemptCounts.get(photoId) ?? 0;
  }

  private getFailureCount(photoId: string): number {
    return this.failureCounts.get(photoId) ?? 0;
  }

  private getUsageFingerprint(): string {
    return this.options.store.getDocument(checkpointDocument).usageFingerprint ?? '';
  }
}
