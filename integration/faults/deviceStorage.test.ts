import { createTestDevice } from '@/testing/createTestDevice';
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
