import { createTestDevice } from '@/testing/createTestDevice';
import { buildItem, buildUnit } from '@/testing/recordBuilders';

import {
  addPhoto,
  createScenario,
  dropNextPushResponse,
  syncInOrder,
  syncWithPhotos,
} from './syncScenario';

async function readServerRecord({ server, userId }, recordId) {
  const newDevice = await createTestDevice(server, userId);
  await newDevice.sync();
  return newDevice.getRecord(recordId);
}

test('a unit that the server lost is sent again with its contents', async () => {
  const scenario = await createScenario('plus', { limits: { maxPageEntryCount: 2 } });
  const restoreDatabase = scenario.server.dumpDatabase();
  const lostUnit = buildUnit();
  const lostItem = buildItem(lostUnit.id);
  await scenario.phone.addRecords(lostUnit, lostItem);
  await scenario.phone.sync();

  restoreDatabase();
  await scenario.phone.sync();

  expect(await readServerRecord(scenario, lostItem.id)).toBeDefined();
});

test('a lost edit is sent again together with an unanswered one', async () => {
  const scenario = await createScenario();
  const { server, phone, item } = scenario;
  const restoreDatabase = server.dumpDatabase();
  await phone.editItem(item.id, { notes: 'acknowledged' });
  await phone.sync();
  await phone.editItem(item.id, { quantity: 5 });
  dropNextPushResponse(phone);
  await phone.trySync();

  restoreDatabase();
  await phone.sync();

  const expectedValues = { notes: 'acknowledged', quantity: 5 };
  expect(await readServerRecord(scenario, item.id)).toMatchObject(expectedValues);
});

test('a lost delete is sent again', async () => {
  const scenario = await createScenario();
  const { server, tablet, container } = scenario;
  const restoreDatabase = server.dumpDatabase();
  await tablet.deleteRecord(container.id);
  await tablet.sync();

  restoreDatabase();
  await tablet.sync();

  expect(await readServerRecord(scenario, container.id)).toBeUndefined();
});

test('a device that is behind the dump takes the restored value', async () => {
  const { server, phone, tablet, item } = await createScenario();
  await phone.editItem(item.id, { notes: 'in the dump' });
  await phone.sync();

  server.dumpDatabase()();
  await tablet.sync();

  expect(tablet.getRecord(item.id)).toMatchObject({ notes: 'in the dump' });
  expect(tablet.getState().status).toBe('idle');
});

test('a device that is behind the dump does not revert a move to another unit', async () => {
  const scenario = await createScenario();
  const { server, phone, tablet, item } = scenario;
  const otherUnit = buildUnit();
  await phone.addRecords(otherUnit);
  await phone.moveRecord(item.id, otherUnit.id);
  await phone.sync();

  server.dumpDatabase()();
  await tablet.sync();

  expect(await readServerRecord(scenario, item.id)).toMatchObject({ parentId: otherUnit.id });
});

test('an edit on a deleted card survives the loss of the deleted record', async () => {
  const scenario = await createScenario();
  const { server, phone, tablet, unit } = scenario;
  const restoreDatabase = server.dumpDatabase();
  const lostItem = buildItem(unit.id);
  await phone.addRecords(lostItem);
  await syncInOrder(phone, tablet);
  await tablet.deleteRecord(lostItem.id);
  await phone.editItem(lostItem.id, { notes: 'undecided' });
  await syncInOrder(tablet, phone);

  restoreDatabase();
  await phone.sync();

  expect(await readServerRecord(scenario, lostItem.id)).toMatchObject({ notes: 'undecided' });
});

test('a lost value conflicts with one that was written since the restore', async () => {
  const { server, phone, tablet, item } = await createScenario();
  const restoreDatabase = server.dumpDatabase();
  await phone.editItem(item.id, { notes: 'lost' });
  await phone.sync();
  restoreDatabase();
  await tablet.editItem(item.id, { notes: 'written since' });

  await syncInOrder(tablet, phone);

  expect(phone.listCards()).toMatchObject([{ localValue: 'lost', remoteValue: 'written since' }]);
});

test('a lost photo is uploaded again', async () => {
  const scenario = await createScenario();
  const { server, phone, item } = scenario;
  const restoreDatabase = server.dumpDatabase();
  const photoId = await addPhoto(phone, item.id);
  await syncWithPhotos(phone);

  restoreDatabase();
  await syncWithPhotos(phone);

  expect(await readServerRecord(scenario, photoId)).toMatchObject({ uploaded: true });
});

describe('a share that the server lost', () => {
  async function loseShare() {
    const scenario = await createScenario();
    scenario.server.signIn('edit@example.com');
    const restoreDatabase = scenario.server.dumpDatabase();
    const membership = await scenario.addMember('edit');
    const memberItem = buildItem(scenario.unit.id);
    await membership.member.addRecords(memberItem);
    await membership.member.sync();
    restoreDatabase();
    await syncInOrder(membership.member, membership.member);
    return { ...scenario, ...membership, memberItem };
  }

  test('leaves the member a read-only copy', async () => {
    const { member, unit, memberItem } = await loseShare();

    expect(member.getRecord(memberItem.id)).toBeDefined();
    expect(member.repositories.access.getUnitAccess(unit.id)).toBe('view');
    expect(member.listUnsynced()).toMatchObject([{ recordId: unit.id, canRetry: false }]);
  });

  test("returns the member's records to the server once the unit is shared again", async () => {
    const { phone, member, memberItem, shareUnit } = await loseShare();

    await shareUnit();
    await phone.sync();

    expect(phone.getRecord(memberItem.id)).toBeDefined();
    expect(member.store.listUnsyncedEntries()).toEqual([]);
  });
});
