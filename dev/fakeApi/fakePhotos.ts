import { isPaidPlan } from '@/core/plans';
import type { PhotoApi } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/apiError';
import type { FileStore } from '@/services/files/fileStore';

import type { FakeDatabase } from './fakeDatabase';

interface FakePhotoApiOptions {
  database: FakeDatabase;
  userId: string;
  /** By photo id. The same bytes serve as the thumbnail. */
  photoFiles: Map<string, Uint8Array>;
  /** The device's files, from which uploads are read. */
  fileStore: FileStore | undefined;
}

export function createFakePhotoApi(options: FakePhotoApiOptions): PhotoApi {
  const { database, userId, photoFiles, fileStore } = options;
  return {
    async uploadPhoto(photoId, path) {
      if (!fileStore) throw new Error(`uploading ${path} needs an API created with a fileStore`);
      const bytes = await fileStore.readFile(path);
      const row = database.requireRow(userId, photoId, ['owner', 'edit']);
      if (row.record.uploaded) return;
      if (!isPaidPlan(database.requireUser(row.ownerId).plan)) {
        throw new ApiError('photo_quota_exceeded', 'the Free plan stores no photo files');
      }
      photoFiles.set(photoId, bytes);
      row.record = { ...row.record, uploaded: true, version: database.createVersion(row.ownerId) };
    },

    async downloadPhoto(photoId) {
      const row = database.tables.records[photoId];
      if (row) database.requireRow(userId, photoId, ['owner', 'edit', 'view']);
      const bytes = photoFiles.get(photoId);
      if (!bytes) throw new ApiError('not_found', `photo ${photoId} has no file`);
      return bytes;
    },
  };
}
