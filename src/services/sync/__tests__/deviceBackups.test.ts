import { deviceBackupsDocument } from '..';
import { addPhoto, createScenario, syncInOrder } from './syncScenario';

/** The phone photographs the item while the tablet deletes the area around it. */
async function createDeleteConflict() {
  const scenario = await createScenario('free');
  const { phone, tablet, area, item } = scenario;
  const photoId = await addPhoto(phone, item.id);
  await tablet.deleteRecord(area.id);
  await syncInOrder(tablet, phone);
  return { ...scenario, photoId };
}

async function createBackup() {
  const scenario = await createDeleteConflict();
  await scenario.phone.resolveAllConflicts('remote');
  await scenario.phone.restart();
  await scenario.phone.sync();
  const [backup] = scenario.phone.store.getDocument(deviceBackupsDocument);
  return { ...scenario, backup, backups: scenario.phone.services.backups };
}

test('a backup holds the value that this device showed before the choice', async () => {
  const { phone, tablet, item } = await createScenario();
  await tablet.editItem(item.id, { notes: 'from tablet' });
  await phone.editItem(item.id, { notes: 'from phone' });
  await syncInOrder(tablet, phone);

  await phone.resolveAllConflicts('remote');

  const [backup] = phone.store.getDocument(deviceBackupsDocument);
  expect(await phone.services.backups.readBackup(backup.id)).toMatchObject([
    { record: { id: item.id, notes: 'from phone' } },
  ]);
});

test('no choice is applied when the backup cannot be written', async () => {
  const { phone } = await createDeleteConflict();
  phone.fileStore.setCapacity(0);

  await expect(phone.resolveAllConflicts('remote')).rejects.toMatchObject({ code: 'write_failed' });

  expect(phone.listCards()).toHaveLength(1);
  expect(phone.store.getDocument(deviceBackupsDocument)).toEqual([]);
});

test('restoring creates copies of the record and its contents, with the photo file', async () => {
  const { phone, area, container, backup, backups } = await createBackup();

  const { recordId, missingPhotoCount } = await backups.restoreRecord(backup.id, area.id);

  const [containerCopy, , photoCopy] = phone.store.getInventory().listDescendants(recordId);
  expect(recordId).not.toBe(area.id);
  expect(containerCopy.qrToken).not.toBe(container.qrToken);
  expect(phone.photoStore.getPhotoUri(photoCopy.id, 'full')).toBeDefined();
  expect(missingPhotoCount).toBe(0);
});

test('a restored area whose floor is taken is placed on free floor', async () => {
  const { phone, area, backup, backups } = await createBackup();
  const first = await backups.restoreRecord(backup.id, area.id);

  const second = await backups.restoreRecord(backup.id, area.id);

  expect(phone.getRecord(first.recordId).bounds).toEqual(area.bounds);
  expect(phone.getRecord(second.recordId).bounds).not.toEqual(area.bounds);
});

test('restoring counts a photo whose file exists nowhere', async () => {
  const { phone, area, photoId, backup, backups } = await createBackup();
  await phone.photoStore.deletePhotos([photoId]);

  const { recordId, missingPhotoCount } = await backups.restoreRecord(backup.id, area.id);

  expect(missingPhotoCount).toBe(1);
  expect(phone.store.getInventory().getTotals(recordId)).toMatchObject({
    itemCount: 1,
    photoCount: 0,
  });
});

test('deleting a backup frees its file and the photos that only it referenced', async () => {
  const { phone, backup, backups } = await createBackup();

  await backups.deleteBackup(backup.id);
  await phone.sync();

  expect([...phone.fileStore.files.keys()]).toEqual([]);
});
