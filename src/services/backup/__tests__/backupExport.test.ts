import { buildPhoto } from '@/testing/recordBuilders';
import { LIMITS } from '@/core/limits';
import { ignoreProgress } from '@/core/progress';
import { ApiError } from '@/services/api/apiError';

import { downloadMissingPhotos, writeBackupFile } from '../backupExport';
import {
  BACKUP_PATH,
  buildPhotoBytes,
  container,
  createArchive,
  createDeviceWithPhotos,
  openArchive,
  photos,
  records,
  unit,
} from './backupHelpers';

const REQUEST = { path: BACKUP_PATH, records, omittedPhotos: [] };

test('keeps every field, relationship and identifier', async () => {
  const backup = await openArchive(await createArchive());

  expect(backup.inventory.listStoredRecords()).toEqual(records);
});

test('leaves out the metadata of server copies', async () => {
  const archive = await createArchive({ records: [{ ...unit, updatedBy: 'user-17' }] });

  expect(Buffer.from(archive).toString()).not.toContain('user-17');
});

test('downloads the photos that are only on the server', async () => {
  const device = await createDeviceWithPhotos([photos[0]]);
  const downloadPhoto = jest.fn((id) =>
    device.photoStore.writePhoto(id, 'full', buildPhotoBytes(photos[1])),
  );

  const missing = await downloadMissingPhotos(
    { ...device, downloadPhoto },
    records,
    ignoreProgress,
  );

  expect(downloadPhoto.mock.calls).toEqual([[photos[1].id]]);
  expect(missing).toEqual([]);
});

test.each([
  ['not_found', 2],
  ['offline', 1],
])('reports the photos whose download fails with %s', async (code, requestCount) => {
  const device = await createDeviceWithPhotos([]);
  const downloadPhoto = jest.fn().mockRejectedValue(new ApiError(code, code));

  const missing = await downloadMissingPhotos(
    { ...device, downloadPhoto },
    records,
    ignoreProgress,
  );

  expect(missing).toEqual(photos);
  expect(downloadPhoto).toHaveBeenCalledTimes(requestCount);
});

test('records how many photos the user left out', async () => {
  const backup = await openArchive(await createArchive({ omittedPhotos: [photos[0]] }));

  expect(backup.omittedPhotoCount).toBe(1);
  expect(backup.inventory.listRecords('photo')).toEqual([photos[1]]);
});

test('leaves no file when a photo is missing', async () => {
  const device = await createDeviceWithPhotos([photos[0]]);

  await expect(writeBackupFile(device, REQUEST, ignoreProgress)).rejects.toThrow('does not exist');
  expect(device.fileStore.getUri(BACKUP_PATH)).toBeUndefined();
});

test('leaves no file when it is cancelled', async () => {
  const device = await createDeviceWithPhotos();
  const reportProgress = jest
    .fn()
    .mockResolvedValueOnce()
    .mockRejectedValue(new Error('cancelled'));

  await expect(writeBackupFile(device, REQUEST, reportProgress)).rejects.toThrow('cancelled');
  expect(device.fileStore.getUri(BACKUP_PATH)).toBeUndefined();
});

test('refuses to make a backup that is too large to restore', async () => {
  const largePhotos = Array.from({ length: 126 }, () =>
    buildPhoto(container.id, { bytes: LIMITS.photoBytes }),
  );

  await expect(createArchive({ records: [...records, ...largePhotos] })).rejects.toMatchObject({
    code: 'too_large',
  });
});
