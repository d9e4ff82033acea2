import { createMemoryFileStore, createMemoryImageCompressor } from '@/testing/memoryFileStore';

import { createPhotoStore } from '../photoStore';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff);

function createFixture() {
  const fileStore = createMemoryFileStore();
  const compressImage = jest.fn(createMemoryImageCompressor(fileStore).compressImage);
  const photoStore = createPhotoStore({
    directory: 'photos',
    fileStore,
    imageCompressor: { compressImage },
    createId: () => 'new-id',
  });
  return { photoStore, compressImage };
}

test('importImage stores a 2048 px photo and a thumbnail made from it', async () => {
  const { photoStore, compressImage } = createFixture();

  const photo = await photoStore.importImage('file:///camera.jpg');

  expect(compressImage.mock.calls).toEqual([
    ['file:///camera.jpg', 2048],
    [photoStore.getPhotoUri('new-id', 'full'), 320],
  ]);
  const storedBytes = await photoStore.readPhoto('new-id', 'full');
  expect(photo).toEqual({ id: 'new-id', bytes: storedBytes.length });
});

test('importBytes keeps the bytes unchanged', async () => {
  const { photoStore } = createFixture();

  await photoStore.importBytes('restored', JPEG_BYTES);

  expect(await photoStore.readPhoto('restored', 'full')).toEqual(JPEG_BYTES);
});

test('copyPhoto copies only the variants that exist', async () => {
  const { photoStore } = createFixture();
  await photoStore.writePhoto('source', 'thumbnail', JPEG_BYTES);

  await photoStore.copyPhoto('source', 'copy');

  expect(await photoStore.readPhoto('copy', 'thumbnail')).toEqual(JPEG_BYTES);
  expect(photoStore.getPhotoUri('copy', 'full')).toBeUndefined();
});

test('deletePhotos deletes both variants of the given photos only', async () => {
  const { photoStore } = createFixture();
  await photoStore.importBytes('kept', JPEG_BYTES);
  await photoStore.importBytes('deleted', JPEG_BYTES);

  await photoStore.deletePhotos(['deleted', 'unknown']);

  expect(photoStore.listPhotoIds()).toEqual(['kept']);
});

test('a subscriber can read a downloaded file when it is notified', async () => {
  const { photoStore } = createFixture();
  const observedUris: unknown[] = [];
  photoStore.subscribe((photoId) => observedUris.push(photoStore.getPhotoUri(photoId, 'full')));

  await photoStore.writePhoto('downloaded', 'full', JPEG_BYTES);

  expect(observedUris).toEqual([expect.stringContaining('downloaded.jpg')]);
});
