import { openDatabase } from '@/services/auth/localDatabase';
import { createTestServices } from '@/testing/createTestServices';
import { buildContainer, buildPhoto, buildUnit } from '@/testing/recordBuilders';
import { seedStore } from '@/testing/seedStore';

import { CaptureQueue } from '../captureQueue';

const unit = buildUnit();
const container = buildContainer(unit.id);

async function openQueue(services) {
  const database = await openDatabase(services, 'test');
  const { fileStore } = services;
  const queue = new CaptureQueue(database, fileStore);
  return {
    ...database,
    services,
    queue,
    listRecords: (type) => database.store.getInventory().listRecords(type),
    listPictureFiles: () => fileStore.listFileNames(database.captureDirectory),
    takeShot() {
      const path = `camera/${services.random.createId()}.jpg`;
      fileStore.files.set(path, Buffer.from('picture'));
      return queue.addShot(container.id, fileStore.getUri(path));
    },
  };
}

async function createDevice(records = []) {
  const device = await openQueue(createTestServices());
  await seedStore(device.store, { records: [unit, container, ...records] });
  return device;
}

/** Resolves when the shot's compression has started. That compression never finishes. */
function takeStalledShot(device) {
  return new Promise((resolve) => {
    jest
      .spyOn(device.photoStore, 'importImage')
      .mockImplementation(() => new Promise(() => resolve()));
    void device.takeShot();
  });
}

async function takeFailingShot(device) {
  jest.spyOn(device.photoStore, 'importImage').mockRejectedValueOnce(new Error('Disk full'));
  await device.takeShot();
}

test('saves each shot as an unnamed item with a photo', async () => {
  const device = await createDevice();

  await Promise.all([device.takeShot(), device.takeShot()]);

  const items = device.listRecords('item');
  expect(items).toMatchObject(Array(2).fill({ name: '', parentId: container.id }));
  expect(device.listRecords('photo')).toMatchObject(items.map(({ id }) => ({ parentId: id })));
  expect(device.listPictureFiles()).toEqual([]);
});

test('saves the item before its picture is compressed', async () => {
  const device = await createDevice();

  await takeStalledShot(device);

  expect(device.listRecords('item')).toHaveLength(1);
  expect(device.listRecords('photo')).toEqual([]);
});

test('finishes a shot after the app was killed during compression', async () => {
  const device = await createDevice();
  await takeStalledShot(device);

  const restartedDevice = await openQueue(device.services);
  await restartedDevice.queue.recoverShots();

  expect(restartedDevice.listRecords('item')).toHaveLength(1);
  expect(restartedDevice.listRecords('photo')).toHaveLength(1);
});

test('deletes the picture of a deleted item at the next start', async () => {
  const device = await createDevice();
  await takeStalledShot(device);
  await device.repositories.records.deleteRecords([device.listRecords('item')[0].id]);

  const restartedDevice = await openQueue(device.services);
  await restartedDevice.queue.recoverShots();

  expect(restartedDevice.listPictureFiles()).toEqual([]);
});

test('counts an unfinished shot toward the photo limit', async () => {
  const device = await createDevice(Array.from({ length: 49 }, () => buildPhoto(container.id)));
  expect(device.queue.findLimitProblem(unit.id)).toBeUndefined();

  await takeStalledShot(device);

  expect(device.queue.findLimitProblem(unit.id)).toMatchObject({ limit: 'photoCount' });
});

test.each([
  ['createItems', (device) => device.repositories.items],
  ['moveFromUri', (device) => device.services.fileStore],
  ['importImage', (device) => device.photoStore],
  ['addPhotos', (device) => device.repositories.photos],
  ['deleteFile', (device) => device.services.fileStore],
])(
  'reports a failure of %s, and a retry leaves one item with one photo',
  async (method, getOwner) => {
    const device = await createDevice();
    jest.spyOn(getOwner(device), method).mockRejectedValueOnce(new Error('Disk full'));
    await device.takeShot();
    expect(device.queue.state.getState().failures).toHaveLength(1);

    await device.queue.retryFailedShots();

    expect(device.queue.state.getState().failures).toEqual([]);
    expect(device.listRecords('item')).toHaveLength(1);
    expect(device.listRecords('photo')).toHaveLength(1);
  },
);

test('saves the shots that follow a failed one', async () => {
  const device = await createDevice();
  await takeFailingShot(device);

  await device.takeShot();

  expect(device.listRecords('photo')).toHaveLength(1);
});

test('discards the picture of a failed shot and keeps its item', async () => {
  const device = await createDevice();
  await takeFailingShot(device);

  await device.queue.discardFailedShots();

  expect(device.listPictureFiles()).toEqual([]);
  expect(device.listRecords('item')).toHaveLength(1);
});
