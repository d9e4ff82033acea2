import { createTestDevice, type TestDevice } from '@/testing/createTestDevice';
import { buildItem, buildUnit } from '@/testing/recordBuilders';

import { listItemNames, readServerInventory } from '../support/backend';
import { startGoBackend, type GoBackend } from '../support/goBackend';

let backend: GoBackend;
beforeAll(async () => {
  backend = await startGoBackend();
});
afterAll(() => backend.dispose());

/** A device whose next sync sends three batches and receives several pages. */
async function createDeviceWithWork() {
  const user = await backend.createUser('plus');
  const limits = { maxBatchChangeCount: 1, maxPageEntryCount: 1 };
  const phone = await createTestDevice(backend, user.id, { limits });
  const tablet = await createTestDevice(backend, user.id);
  const unit = buildUnit();
  const [editedItem, deletedItem] = [buildItem(unit.id), buildItem(unit.id)];
  await tablet.addRecords(unit, editedItem, deletedItem);
  await tablet.sync();
  await phone.sync();

  await tablet.addRecords(buildItem(unit.id, { name: 'Pulled' }));
  await tablet.sync();
  await phone.addRecords(buildItem(unit.id, { name: 'Created' }));
  await phone.editItem(editedItem.id, { name: 'Edited' });
  await phone.deleteRecord(deletedItem.id);
  phone.storage.writeCount = 0;
  return phone;
}

async function countWritesOfSync() {
  const phone = await createDeviceWithWork();
  await phone.sync();
  return phone.storage.writeCount;
}

test.each([
  ['a retry', false],
  ['a restart', true],
])(
  'a sync whose nth write fails is completed after %s, for every n',
  async (_name, isRestarted) => {
    const writeCount = await countWritesOfSync();
    expect(writeCount).toBeGreaterThan(6);

    for (let failedIndex = 0; failedIndex < writeCount; failedIndex++) {
      const phone = await createDeviceWithWork();
      phone.storage.shouldFailWrite = (writeIndex) => writeIndex === failedIndex;
      expect(await phone.trySync()).toMatchObject({
        status: 'error',
        lastError: { code: 'write_failed' },
      });

      if (isRestarted) await phone.restart();
      expect(await phone.trySync()).toMatchObject({ status: 'idle', pendingCount: 0 });

      for (const inventory of [phone.store.getInventory(), await readServerInventory(phone.api)]) {
        expect(listItemNames(inventory)).toEqual(['Created', 'Edited', 'Pulled']);
      }
    }
  },
);

/** Fails the device's nth write to its database or to a file. */
function failWrite({ storage, fileStore }: TestDevice, failedIndex: number) {
  let writeIndex = 0;
  const shouldFailWrite = () => writeIndex++ === failedIndex;
  storage.shouldFailWrite = shouldFailWrite;
  for (const methodName of ['writeFile', 'copyFile', 'moveFromUri']) {
    const writeToFile = fileStore[methodName];
    fileStore[methodName] = (...args) =>
      shouldFailWrite() ? Promise.reject(new Error('ENOSPC')) : writeToFile(...args);
  }
}

async function saveItemWithPhoto({ store, photoStore, repositories }: TestDevice) {
  const [unit] = store.getInventory().listUnits();
  const photos = [await photoStore.importImage('camera://photo')];
  await repositories.items.createItems(unit.id, [{ name: 'Lamp', photos }]);
}

async function copyItemWithPhoto({ store, services }: TestDevice) {
  const { listRecords } = store.getInventory();
  await services.copyRecords([...listRecords('item'), ...listRecords('photo')]);
}

test.each([
  ['a save', saveItemWithPhoto],
  ['a copy', copyItemWithPhoto],
])(
  '%s whose nth write fails is reported and stores no record, for every n',
  async (_name, addItem) => {
    for (let failedIndex = 0; ; failedIndex++) {
      const phone = await createTestDevice(backend, (await backend.createUser('free')).id);
      await phone.addRecords(buildUnit());
      await saveItemWithPhoto(phone);
      failWrite(phone, failedIndex);

      const [{ status }] = await Promise.allSettled([addItem(phone)]);
      phone.storage.shouldFailWrite = () => false;
      await phone.restart();
      await phone.sync();

      const { listRecords } = await readServerInventory(phone.api);
      const expectedCount = status === 'fulfilled' ? 2 : 1;
      expect(listRecords('item')).toHaveLength(expectedCount);
      expect(listRecords('photo')).toHaveLength(expectedCount);
      expect(phone.photoStore.listPhotoIds()).toHaveLength(expectedCount);
      if (status === 'fulfilled') return;
    }
  },
);
