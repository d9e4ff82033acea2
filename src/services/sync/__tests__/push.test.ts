import { ApiError } from '@/services/api/apiError';
import { buildContainer, buildItem } from '@/testing/recordBuilders';

import {
  createScenario,
  dropNextPushResponse,
  interceptNextPush,
  syncInOrder,
} from './syncScenario';

function spyOnBatches(device) {
  const spy = jest.spyOn(device.api, 'pushChanges');
  return () => spy.mock.calls.map(([batch]) => batch);
}

test('an offline edit stays pending and reaches the other device after reconnecting', async () => {
  const { server, phone, tablet, item } = await createScenario();
  server.isOffline = true;
  await phone.editItem(item.id, { quantity: 4 });
  expect(await phone.trySync()).toMatchObject({ status: 'offline', pendingCount: 1 });

  server.isOffline = false;
  await syncInOrder(phone, tablet);

  expect(phone.getState()).toMatchObject({ status: 'idle', pendingCount: 0, lastError: undefined });
  expect(tablet.getRecord(item.id)).toMatchObject({ quantity: 4 });
});

test('repeated edits are sent as the first base value and the last new value', async () => {
  const { phone, item } = await createScenario();
  const listBatches = spyOnBatches(phone);
  await phone.editItem(item.id, { notes: 'first' });
  await phone.editItem(item.id, { notes: 'second' });

  await phone.sync();

  expect(listBatches()[0].changes).toMatchObject([
    { fields: { notes: { baseValue: 'original', newValue: 'second' } } },
  ]);
});

test('an unanswered batch is resent unchanged after a restart and a further edit', async () => {
  const { phone, item } = await createScenario();
  const listBatches = spyOnBatches(phone);
  await phone.editItem(item.id, { notes: 'first' });
  dropNextPushResponse(phone);
  await phone.trySync();
  await phone.restart();
  await phone.editItem(item.id, { notes: 'second' });

  await phone.sync();

  const [original, repeated] = listBatches();
  expect(JSON.stringify(repeated)).toBe(JSON.stringify(original));
  expect(phone.getState()).toMatchObject({ status: 'idle', pendingCount: 0 });
  expect(phone.getRecord(item.id)).toMatchObject({ notes: 'second' });
});

test('no pull is sent while a batch is unanswered', async () => {
  const { phone, item } = await createScenario();
  const pullSpy = jest.spyOn(phone.api, 'pullChanges');
  await phone.editItem(item.id, { notes: 'edited' });
  dropNextPushResponse(phone);

  await phone.trySync();

  expect(pullSpy).not.toHaveBeenCalled();
});

test('a sync that is requested during a request waits for it', async () => {
  const { phone, item } = await createScenario();
  const pushSpy = jest.spyOn(phone.api, 'pushChanges');
  const pullSpy = jest.spyOn(phone.api, 'pullChanges');
  await phone.editItem(item.id, { notes: 'edited' });
  let requestCount;
  interceptNextPush(phone, async () => {
    void phone.services.engine.syncNow();
    await new Promise(setImmediate);
    requestCount = pushSpy.mock.calls.length + pullSpy.mock.calls.length;
  });

  await phone.sync();

  expect(requestCount).toBe(1);
});

test('batches respect the change limit and send parents first', async () => {
  const { phone, unit } = await createScenario('premium', { limits: { maxBatchChangeCount: 2 } });
  const listBatches = spyOnBatches(phone);
  const container = buildContainer(unit.id);
  await phone.addRecords(buildItem(container.id), buildItem(container.id), container);

  await phone.sync();

  const types = listBatches().map(({ changes }) => changes.map(({ recordType }) => recordType));
  expect(types).toEqual([['container', 'item'], ['item']]);
});

test('batches of long multi-byte notes stay under 1 MB', async () => {
  const { phone, unit } = await createScenario();
  const listBatches = spyOnBatches(phone);
  const notes = '📦'.repeat(10_000);
  await phone.addRecords(...Array.from({ length: 30 }, () => buildItem(unit.id, { notes })));

  await phone.sync();

  const byteCounts = listBatches().map((batch) => Buffer.byteLength(JSON.stringify(batch)));
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  expect(phone.getState().pendingCount).toBe(0);
});

test('a superseded batch is sent again under a new id', async () => {
  const { phone, tablet, item } = await createScenario();
  const pushSpy = jest.spyOn(phone.api, 'pushChanges');
  pushSpy.mockRejectedValueOnce(new ApiError('batch_superseded', 'superseded'));
  await phone.editItem(item.id, { notes: 'edited' });

  await syncInOrder(phone, tablet);

  expect(new Set(pushSpy.mock.calls.map(([batch]) => batch.batchId)).size).toBe(2);
  expect(tablet.getRecord(item.id)).toMatchObject({ notes: 'edited' });
});

describe('deletes', () => {
  test('a delete is sent in its own batch after the edits of the same record', async () => {
    const { phone, item } = await createScenario();
    const listBatches = spyOnBatches(phone);
    await phone.editItem(item.id, { notes: 'edited' });
    await phone.deleteRecord(item.id);

    await phone.sync();

    const fields = listBatches().map(({ changes }) =>
      changes.map((each) => Object.keys(each.fields)),
    );
    expect(fields).toEqual([[['notes']], [['deleted']]]);
  });

  test('contents that are moved out survive the delete of their container', async () => {
    const limits = { maxBatchChangeCount: 1 };
    const { phone, tablet, area, container, item } = await createScenario('premium', { limits });
    await phone.repositories.records.deleteRecords([container.id], { keepContents: true });

    await syncInOrder(phone, tablet);

    expect(tablet.getRecord(item.id)).toMatchObject({ parentId: area.id });
  });

  test('Undo cancels an unsent delete and keeps the earlier edit', async () => {
    const { phone, item } = await createScenario();
    const listBatches = spyOnBatches(phone);
    await phone.editItem(item.id, { notes: 'edited' });
    const undo = await phone.deleteRecord(item.id);

    await undo();
    await phone.sync();

    expect(listBatches().map(({ changes }) => Object.keys(changes[0].fields))).toEqual([['notes']]);
  });

  test('Undo of a delete that is in flight undeletes the record', async () => {
    const { phone, tablet, container, item } = await createScenario();
    interceptNextPush(phone, await phone.deleteRecord(container.id));

    await syncInOrder(phone, tablet);

    expect(phone.listCards()).toEqual([]);
    expect(tablet.getRecord(item.id)).toBeDefined();
  });

  test('records that are deleted before their first sync are never sent', async () => {
    const { phone, unit } = await createScenario();
    const listBatches = spyOnBatches(phone);
    const container = buildContainer(unit.id);
    await phone.addRecords(container, buildItem(container.id));
    await phone.deleteRecord(container.id);

    await phone.sync();

    expect(listBatches()).toEqual([]);
    expect(phone.getState().pendingCount).toBe(0);
  });

  test('a synced item is deleted with the unsent container that it was moved into', async () => {
    const { phone, tablet, unit, item } = await createScenario();
    const container = buildContainer(unit.id);
    await phone.addRecords(container);
    await phone.moveRecord(item.id, container.id);
    await phone.deleteRecord(container.id);

    await syncInOrder(phone, tablet);

    expect(tablet.getRecord(item.id)).toBeUndefined();
  });
});
