import { createTestDevice } from '@/testing/createTestDevice';
import { buildItem, buildPhoto, buildUnit } from '@/testing/recordBuilders';

import { listItemNames, readServerInventory } from '../support/backend';
import { createJpeg } from '../support/createJpeg';
import { startGoBackend, type GoBackend } from '../support/goBackend';

let backend: GoBackend;
beforeAll(async () => {
  backend = await startGoBackend();
});
afterAll(() => backend.dispose());

/** Two synced devices, and a dump that holds their unit and its two items. */
async function createDumpedAccount() {
  const user = await backend.createUser('plus');
  const phone = await createTestDevice(backend, user.id, { limits: { maxPageEntryCount: 2 } });
  const tablet = await createTestDevice(backend, user.id);
  const unit = buildUnit();
  const [lamp, chair] = ['Lamp', 'Chair'].map((name) => buildItem(unit.id, { name }));
  await phone.addRecords(unit, lamp, chair);
  await phone.sync();
  await tablet.sync();
  return { phone, tablet, lamp, chair, restoreDatabase: await backend.dumpDatabase() };
}

test.each([
  ['has pulled them', true],
  ['has not pulled them', false],
])('lost changes return to the server when the second device %s', async (_name, hasPulled) => {
  const { phone, tablet, lamp, chair, restoreDatabase } = await createDumpedAccount();
  const lostUnit = buildUnit();
  await phone.addRecords(lostUnit, buildItem(lostUnit.id, { name: 'Tent' }));
  await phone.editItem(lamp.id, { name: 'Floor lamp' });
  await phone.moveRecord(lamp.id, lostUnit.id);
  await phone.deleteRecord(chair.id);
  await phone.sync();
  if (hasPulled) await tablet.sync();

  await restoreDatabase();
  expect(listItemNames(await readServerInventory(phone.api))).toEqual(['Chair', 'Lamp']);
  for (const device of [tablet, phone, tablet]) await device.sync();

  const serverInventory = await readServerInventory(phone.api);
  expect(serverInventory.getRecord(lamp.id)).toMatchObject({ parentId: lostUnit.id });
  for (const inventory of [
    serverInventory,
    phone.store.getInventory(),
    tablet.store.getInventory(),
  ]) {
    expect(listItemNames(inventory)).toEqual(['Floor lamp', 'Tent']);
  }
  expect([phone, tablet].flatMap(({ store }) => store.listUnsyncedEntries())).toEqual([]);
});

test('an edit that was pending during the restore is sent', async () => {
  const { phone, lamp, restoreDatabase } = await createDumpedAccount();
  await phone.editItem(lamp.id, { name: 'Acknowledged' });
  await phone.sync();
  await phone.editItem(lamp.id, { name: 'Pending' });

  await restoreDatabase();
  await phone.sync();

  expect(listItemNames(await readServerInventory(phone.api))).toEqual(['Chair', 'Pending']);
});

test('a lost photo is uploaded again', async () => {
  const { phone, tablet, lamp, restoreDatabase } = await createDumpedAccount();
  const jpegBytes = await createJpeg();
  const photo = buildPhoto(lamp.id, { bytes: jpegBytes.length });
  await phone.photoStore.importBytes(photo.id, jpegBytes);
  await phone.addRecords(photo);
  await phone.sync();
  await phone.services.photos.transferPhotos();

  await restoreDatabase();
  await phone.sync();
  await phone.services.photos.transferPhotos();

  expect(await tablet.api.downloadPhoto(photo.id, 'full')).toEqual(jpegBytes);
});
