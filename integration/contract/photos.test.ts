import { buildPhoto } from '@/testing/recordBuilders';

import { createJpeg } from '../support/createJpeg';
import { buildCreate, describeContract } from './protocolClient';

const FILE_PATH = 'photo.jpg';

describeContract((createAccount) => {
  async function createPhotoRecord(plan) {
    const { client, item } = await createAccount(plan);
    const jpegBytes = await createJpeg();
    const photo = buildPhoto(item.id, { bytes: jpegBytes.length });
    await client.fileStore.writeFile(FILE_PATH, jpegBytes);
    await client.sendChanges(buildCreate(photo));
    return { client, photo, jpegBytes };
  }

  test('an uploaded photo downloads unchanged', async () => {
    const { client, photo, jpegBytes } = await createPhotoRecord('plus');

    await client.uploadPhoto(photo.id, FILE_PATH);

    expect(await client.downloadPhoto(photo.id, 'full')).toEqual(jpegBytes);
  });

  test('the next pull reports an upload', async () => {
    const { client, photo } = await createPhotoRecord('plus');
    const { cursor } = await client.pullChanges({});

    await client.uploadPhoto(photo.id, FILE_PATH);

    const { records } = await client.pullChanges({ since: cursor });
    expect(records).toMatchObject([{ id: photo.id, uploaded: true }]);
  });

  test('a photo is not found before its upload', async () => {
    const { client, photo } = await createPhotoRecord('plus');

    const download = client.downloadPhoto(photo.id, 'thumbnail');

    await expect(download).rejects.toMatchObject({ code: 'not_found' });
  });

  test('the Free plan has no quota for photo files', async () => {
    const { client, photo } = await createPhotoRecord('free');

    const upload = client.uploadPhoto(photo.id, FILE_PATH);

    await expect(upload).rejects.toMatchObject({ code: 'photo_quota_exceeded' });
  });
});
