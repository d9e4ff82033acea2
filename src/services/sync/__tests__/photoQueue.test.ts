import { ApiError } from '@/services/api/apiError';

import { MAX_UPLOAD_ATTEMPTS } from '../photos/photoUploader';
import { addPhoto, createScenario, syncInOrder, syncWithPhotos } from './syncScenario';

const getUploads = (device) => device.services.photos.state.getState().uploads;

async function createPhotoScenario(plan = 'plus') {
  const scenario = await createScenario(plan);
  const photoId = await addPhoto(scenario.phone, scenario.item.id);
  return { ...scenario, photoId, uploadSpy: jest.spyOn(scenario.phone.api, 'uploadPhoto') };
}

async function syncRepeatedly(device) {
  for (let count = 0; count <= MAX_UPLOAD_ATTEMPTS; count++) await syncWithPhotos(device);
}

describe('uploads', () => {
  test('a photo is uploaded once', async () => {
    const { server, phone, photoId, uploadSpy } = await createPhotoScenario();

    await syncRepeatedly(phone);

    expect(server.photoFiles.has(photoId)).toBe(true);
    expect(uploadSpy).toHaveBeenCalledTimes(1);
    expect(getUploads(phone)).toEqual({});
  });

  test('a photo stays on the device on Free and is uploaded after an upgrade', async () => {
    const { server, userId, phone, photoId, uploadSpy } = await createPhotoScenario('free');
    await syncWithPhotos(phone);
    expect(getUploads(phone)).toEqual({ [photoId]: 'local_only' });
    expect(uploadSpy).not.toHaveBeenCalled();

    server.setPlan(userId, 'plus');
    await syncWithPhotos(phone);

    expect(server.photoFiles.has(photoId)).toBe(true);
  });

  test('an upload that never ends does not block record sync', async () => {
    const { phone, tablet, item, uploadSpy } = await createPhotoScenario();
    uploadSpy.mockReturnValue(new Promise(() => {}));
    await phone.sync();

    await phone.editItem(item.id, { notes: 'edited' });
    await syncInOrder(phone, tablet);

    expect(uploadSpy).toHaveBeenCalled();
    expect(tablet.getRecord(item.id)).toMatchObject({ notes: 'edited' });
  });

  test('repeated errors mark the upload as failed until it is retried', async () => {
    const { server, phone, photoId, uploadSpy } = await createPhotoScenario();
    uploadSpy.mockRejectedValue(new ApiError('storage_unavailable', 'volume is read-only'));
    await syncRepeatedly(phone);
    expect(getUploads(phone)).toEqual({ [photoId]: 'failed' });
    expect(uploadSpy).toHaveBeenCalledTimes(MAX_UPLOAD_ATTEMPTS);

    uploadSpy.mockRestore();
    await phone.services.photos.retryUploads();

    expect(server.photoFiles.has(photoId)).toBe(true);
  });

  test('being offline leaves the upload pending', async () => {
    const { phone, photoId, uploadSpy } = await createPhotoScenario();
    uploadSpy.mockRejectedValue(new ApiError('offline', 'no network'));

    await syncRepeatedly(phone);

    expect(getUploads(phone)).toEqual({ [photoId]: 'pending' });
  });

  test('a photo whose connection always breaks does not hold back the others', async () => {
    const { server, phone, item } = await createScenario();
    await addPhoto(phone, item.id);
    await addPhoto(phone, item.id);
    const { uploadPhoto } = phone.api;
    let failingId;
    phone.api.uploadPhoto = async (photoId, path) => {
      failingId ??= photoId;
      if (photoId === failingId) throw new ApiError('offline', 'connection reset');
      await uploadPhoto(photoId, path);
    };

    await syncRepeatedly(phone);

    expect(server.photoFiles.size).toBe(1);
  });

  test('an upload over quota is not repeated until the plan changes', async () => {
    const { server, userId, phone, photoId, uploadSpy } = await createPhotoScenario();
    uploadSpy.mockRejectedValueOnce(new ApiError('photo_quota_exceeded', 'over quota'));
    await syncRepeatedly(phone);
    expect(getUploads(phone)).toEqual({ [photoId]: 'over_quota' });

    server.setPlan(userId, 'premium');
    await syncWithPhotos(phone);

    expect(server.photoFiles.has(photoId)).toBe(true);
  });
});

describe('downloads', () => {
  test('another device downloads the thumbnail ahead, but not the full photo', async () => {
    const { phone, tablet, photoId } = await createPhotoScenario();

    await syncWithPhotos(phone);
    await syncWithPhotos(tablet);

    expect(tablet.photoStore.getPhotoUri(photoId, 'thumbnail')).toBeDefined();
    expect(tablet.photoStore.getPhotoUri(photoId, 'full')).toBeUndefined();
  });

  test('a download that ends after the services stop leaves no file', async () => {
    const { phone, tablet, photoId } = await createPhotoScenario();
    await syncWithPhotos(phone);
    const stopQueue = tablet.services.photos.start();

    const download = tablet.services.photos.ensurePhoto(photoId, 'full');
    stopQueue();

    await expect(download).rejects.toMatchObject({ code: 'write_failed' });
    expect(tablet.photoStore.listPhotoIds()).toEqual([]);
  });

  test('a full photo is downloaded once and then kept', async () => {
    const { phone, tablet, photoId } = await createPhotoScenario();
    await syncWithPhotos(phone);
    await syncWithPhotos(tablet);
    const downloadSpy = jest.spyOn(tablet.api, 'downloadPhoto');
    const ensureFullPhoto = () => tablet.services.photos.ensurePhoto(photoId, 'full');

    await Promise.all([ensureFullPhoto(), ensureFullPhoto()]);
    await tablet.restart();
    await tablet.sync();
    await ensureFullPhoto();

    expect(downloadSpy).toHaveBeenCalledTimes(1);
    expect(await tablet.photoStore.readPhoto(photoId, 'full')).toEqual(
      await phone.photoStore.readPhoto(photoId, 'full'),
    );
  });
});

describe('unreferenced files', () => {
  test('a file whose record is not committed yet is kept', async () => {
    const { phone } = await createScenario();
    const draft = await phone.photoStore.importImage('camera://photo');

    await syncInOrder(phone, phone);

    expect(phone.photoStore.listPhotoIds()).toEqual([draft.id]);
  });

  test('a file left by an earlier launch is deleted only after a complete pull', async () => {
    const { server, phone } = await createScenario();
    await phone.photoStore.importImage('camera://photo');
    await phone.restart();
    server.isOffline = true;
    await phone.trySync();
    expect(phone.photoStore.listPhotoIds()).toHaveLength(1);

    server.isOffline = false;
    await phone.sync();

    expect(phone.photoStore.listPhotoIds()).toEqual([]);
  });

  test('the file of a deleted photo is kept until the server purges the record', async () => {
    const { server, phone, photoId } = await createPhotoScenario('free');
    await phone.sync();
    await phone.deleteRecord(photoId);
    await phone.sync();
    expect(phone.photoStore.listPhotoIds()).toEqual([photoId]);

    server.database.purgeDeletedRecords();
    await phone.sync();

    expect(phone.photoStore.listPhotoIds()).toEqual([]);
  });
});
