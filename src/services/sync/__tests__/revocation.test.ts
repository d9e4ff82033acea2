import { buildItem, buildUnit } from '@/testing/recordBuilders';

import { deviceBackupsDocument } from '..';
import { addPhoto, createScenario, syncInOrder, syncWithPhotos } from './syncScenario';

async function createEditorScenario() {
  const scenario = await createScenario();
  const membership = await scenario.addMember('edit');
  const ownUnit = buildUnit({ name: 'Own unit' });
  await membership.member.addRecords(ownUnit);
  return { ...scenario, ...membership, ownUnit };
}

async function createEditorConflict() {
  const scenario = await createEditorScenario();
  const { phone, member, item } = scenario;
  await phone.editItem(item.id, { notes: 'from owner' });
  await member.editItem(item.id, { notes: 'from member' });
  await syncInOrder(phone, member);
  return scenario;
}

test('the next sync removes the unit and its downloaded photos', async () => {
  const { phone, member, item, ownUnit, revokeShare } = await createEditorScenario();
  const photoId = await addPhoto(phone, item.id);
  await syncWithPhotos(phone);
  await syncWithPhotos(member);
  expect(member.photoStore.listPhotoIds()).toEqual([photoId]);

  await revokeShare();
  await member.sync();

  expect(member.store.listEntries()).toMatchObject([{ id: ownUnit.id }]);
  expect(member.photoStore.listPhotoIds()).toEqual([]);
});

test('only what the member typed remains, without base and remote values', async () => {
  const { member, item, revokeShare } = await createEditorConflict();
  await member.editItem(item.id, { name: 'Renamed' });

  await revokeShare();
  await member.sync();

  expect(member.listUnsynced()).toMatchObject([
    { record: undefined, reason: 'forbidden', values: { name: 'Renamed', notes: 'from member' } },
  ]);
  expect(JSON.stringify(member.storage.values)).not.toMatch(/from owner|original|Lantern/);
});

test('the remaining values can be saved as a copy in an own unit', async () => {
  const { member, item, ownUnit, revokeShare } = await createEditorConflict();
  await revokeShare();
  await member.sync();

  const { recordId } = await member.services.unsynced.saveCopy(item.id, ownUnit.id);

  expect(member.getRecord(recordId)).toMatchObject({ parentId: ownUnit.id, notes: 'from member' });
  expect(member.listUnsynced()).toEqual([]);
});

test('an unaccepted item is saved as a copy with its photo', async () => {
  const { member, container, ownUnit, revokeShare } = await createEditorScenario();
  const newItem = buildItem(container.id);
  await member.addRecords(newItem);
  await addPhoto(member, newItem.id);
  await revokeShare();
  await member.sync();

  const { recordId } = await member.services.unsynced.saveCopy(newItem.id, ownUnit.id);

  const [photoCopy] = member.store.getInventory().listChildren(recordId, 'photo');
  expect(member.photoStore.getPhotoUri(photoCopy.id, 'full')).toBeDefined();
});

test("a member's photo whose file was never uploaded is kept", async () => {
  const { member, item, revokeShare } = await createEditorScenario();
  jest.spyOn(member.api, 'uploadPhoto').mockRejectedValue(new Error('upload failed'));
  const photoId = await addPhoto(member, item.id);
  await member.sync();

  await revokeShare();
  await member.sync();

  expect(member.listUnsynced()).toMatchObject([{ recordId: photoId, canSaveCopy: true }]);
  expect(member.photoStore.listPhotoIds()).toEqual([photoId]);
});

test('the remaining values become conflicts when the unit is shared again', async () => {
  const { member, revokeShare, shareUnit } = await createEditorConflict();
  await revokeShare();
  await member.sync();

  await shareUnit();

  expect(member.listUnsynced()).toEqual([]);
  expect(member.listCards()).toMatchObject([
    { localValue: 'from member', remoteValue: 'from owner' },
  ]);
});

test('the unit is erased from device backups', async () => {
  const { member, revokeShare } = await createEditorConflict();
  await member.resolveAllConflicts('remote');
  expect(member.fileStore.files.size).toBe(1);

  await revokeShare();
  await member.sync();

  expect(member.store.getDocument(deviceBackupsDocument)).toEqual([]);
  expect(member.fileStore.files.size).toBe(0);
});
