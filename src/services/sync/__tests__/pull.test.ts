import { ApiError } from '@/services/api/apiError';
import { createTestDevice } from '@/testing/createTestDevice';
import { buildItem, buildUnit } from '@/testing/recordBuilders';

import { createScenario, syncInOrder } from './syncScenario';

const ONE_ENTRY_PAGES = { limits: { maxPageEntryCount: 1 } };

function failSecondPage(device) {
  const { pullChanges } = device.api;
  return jest
    .spyOn(device.api, 'pullChanges')
    .mockImplementationOnce(pullChanges)
    .mockRejectedValueOnce(new ApiError('offline', 'connection lost'));
}

test('a child that arrives before its parent appears with the parent', async () => {
  const { server, userId, phone, unit, item } = await createScenario();
  await phone.repositories.units.updateUnit(unit, { name: 'Written last' });
  await phone.sync();
  const newDevice = await createTestDevice(server, userId, ONE_ENTRY_PAGES);

  await newDevice.sync();

  expect(newDevice.store.getInventory().getLocation(item.id).unit.name).toBe('Written last');
});

test('an interrupted pull resumes after the last page that it received', async () => {
  const { server, userId } = await createScenario();
  const newDevice = await createTestDevice(server, userId, ONE_ENTRY_PAGES);
  const pullSpy = failSecondPage(newDevice);
  await newDevice.trySync();
  await newDevice.restart();

  await newDevice.sync();

  const [, failedQuery, resumedQuery] = pullSpy.mock.calls;
  expect(resumedQuery).toEqual(failedQuery);
  expect(newDevice.store.listEntries()).toHaveLength(5);
});

test('a pull of 50 pages rewrites the store at most three times', async () => {
  const { server, userId, phone, unit } = await createScenario();
  await phone.addRecords(...Array.from({ length: 45 }, () => buildItem(unit.id)));
  await phone.sync();
  const newDevice = await createTestDevice(server, userId, ONE_ENTRY_PAGES);
  const commitSizes = [];
  newDevice.store.subscribe(
    (changedIds) => changedIds.length && commitSizes.push(changedIds.length),
  );

  await newDevice.sync();

  expect(commitSizes).toEqual([1, 7, 42]);
});

test('after a timeout, pages grow again from one entry', async () => {
  const { server, userId } = await createScenario();
  const newDevice = await createTestDevice(server, userId);
  const pullSpy = jest.spyOn(newDevice.api, 'pullChanges');
  pullSpy.mockRejectedValueOnce(new ApiError('timeout', 'slow link'));

  await newDevice.sync();

  expect(pullSpy.mock.calls.map(([query]) => query.limit)).toEqual([2000, 1, 4]);
});

test('a pull ends as offline when a page of one entry times out', async () => {
  const { phone } = await createScenario();
  const pullSpy = jest.spyOn(phone.api, 'pullChanges');
  pullSpy.mockRejectedValue(new ApiError('timeout', 'no response'));

  expect(await phone.trySync()).toMatchObject({ status: 'offline' });
  expect(pullSpy).toHaveBeenCalledTimes(2);
});

test('a delete after an incomplete pull conflicts with the edit that was not pulled', async () => {
  const { phone, tablet, unit, container, item } = await createScenario('plus', ONE_ENTRY_PAGES);
  await tablet.repositories.units.updateUnit(unit, { name: 'On the first page' });
  await tablet.editItem(item.id, { notes: 'on the second page' });
  await tablet.sync();
  failSecondPage(phone);
  await phone.trySync();

  await phone.deleteRecord(container.id);
  await phone.sync();

  expect(phone.listCards()).toMatchObject([{ kind: 'deleted_locally' }]);
});

test('records that the owner moves to another unit leave a member and stay with the owner', async () => {
  const { phone, tablet, container, item, addMember } = await createScenario();
  const { member } = await addMember('view');
  const privateUnit = buildUnit();
  await phone.addRecords(privateUnit);
  await phone.moveRecord(container.id, privateUnit.id);

  await syncInOrder(phone, tablet, member);

  expect(member.store.getEntry(item.id)).toBeUndefined();
  expect(tablet.store.getInventory().getLocation(item.id).unit.id).toBe(privateUnit.id);
});

test('a removal does not cascade to a record that was moved out', async () => {
  const { server, phone, tablet, container, emptyContainer, item } = await createScenario(
    'plus',
    ONE_ENTRY_PAGES,
  );
  await tablet.moveRecord(item.id, emptyContainer.id);
  await tablet.deleteRecord(container.id);
  await tablet.sync();
  server.database.purgeDeletedRecords();
  await tablet.editItem(item.id, { notes: 'sent after the removal' });
  await tablet.sync();
  failSecondPage(phone);

  await phone.trySync();

  expect(phone.store.getEntry(container.id)).toBeUndefined();
  expect(phone.store.getEntry(item.id)).toBeDefined();
});

test('a purged unit leaves only the unsent edit behind', async () => {
  const { server, phone, tablet, unit, item } = await createScenario();
  await phone.editItem(item.id, { notes: 'unsent' });
  await tablet.deleteRecord(unit.id);
  await tablet.sync();
  server.database.purgeDeletedRecords();

  await phone.sync();

  expect(phone.store.getInventory().listStoredRecords()).toEqual([]);
  expect(phone.listUnsynced()).toMatchObject([
    { reason: 'not_found', values: { notes: 'unsent' }, canRetry: false },
  ]);
});

describe('an own unit that the server neither lists nor reports as purged', () => {
  async function loseUnit() {
    const scenario = await createScenario();
    scenario.server.database.tables.records = {};
    await scenario.phone.sync();
    return scenario;
  }

  test('is kept and listed under "Not synced"', async () => {
    const { phone, unit, item } = await loseUnit();

    expect(phone.getRecord(item.id)).toBeDefined();
    expect(phone.listUnsynced()).toMatchObject([{ recordId: unit.id }]);
    expect(phone.listUnsynced()[0].dependents).toHaveLength(4);
  });

  test('is sent with its contents after Retry', async () => {
    const { server, phone, unit } = await loseUnit();

    await phone.services.unsynced.retryChanges([unit.id]);
    await phone.sync();

    expect(server.database.listRows()).toHaveLength(5);
  });
});
