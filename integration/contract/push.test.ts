import { randomUUID } from 'node:crypto';

import { buildItem, buildUnit } from '@/testing/recordBuilders';

import { buildCreate, buildDelete, buildEdit, describeContract } from './protocolClient';

describeContract((createAccount) => {
  test('a create returns the record with its derived unit', async () => {
    const { user, client, unit, container } = await createAccount();
    const newItem = buildItem(container.id, { name: 'Étagère 📦', tags: ['a', 'b'] });

    const [result] = await client.sendChanges(buildCreate(newItem));

    expect(result).toMatchObject({
      status: 'applied',
      record: { ...newItem, unitId: unit.id, updatedBy: user.id },
    });
  });

  test('a field changed on both sides conflicts while the other fields apply', async () => {
    const { client, otherClient, item } = await createAccount();
    await otherClient.sendChanges(buildEdit(item, { notes: 'remote' }));

    const [result] = await client.sendChanges(buildEdit(item, { notes: 'local', quantity: 3 }));

    expect(result).toMatchObject({
      status: 'conflict',
      conflicts: [
        { recordId: item.id, field: 'notes', localValue: 'local', remoteValue: 'remote' },
      ],
      record: { notes: 'remote', quantity: 3 },
    });
  });

  test('the same new value on both sides is no conflict', async () => {
    const { client, otherClient, item } = await createAccount();
    await otherClient.sendChanges(buildEdit(item, { tags: ['same'] }));

    const [result] = await client.sendChanges(buildEdit(item, { tags: ['same'] }));

    expect(result.status).toBe('applied');
  });

  test('a repeated batch replays its first response', async () => {
    const { client, otherClient, item } = await createAccount();
    const batch = client.buildBatch(buildEdit(item, { notes: 'first' }));
    const firstResponse = await client.pushChanges(batch);
    await otherClient.sendChanges(buildEdit({ ...item, notes: 'first' }, { notes: 'second' }));

    expect(await client.pushChanges(batch)).toEqual(firstResponse);
  });

  test("a batch that is repeated after the device's next one is refused", async () => {
    const { client, item } = await createAccount();
    const batch = client.buildBatch(buildEdit(item, { notes: 'first' }));
    await client.pushChanges(batch);
    await client.sendChanges(buildEdit(item, { quantity: 2 }));

    await expect(client.pushChanges(batch)).rejects.toMatchObject({ code: 'batch_superseded' });
  });

  test('a batch of another database epoch is refused', async () => {
    const { client, item } = await createAccount();
    const batch = { ...client.buildBatch(buildDelete(item)), databaseEpoch: randomUUID() };

    await expect(client.pushChanges(batch)).rejects.toMatchObject({
      code: 'database_epoch_changed',
    });
  });

  test('each refused change gets its reason and the rest of the batch applies', async () => {
    const { client, item } = await createAccount('free');
    const { item: foreignItem } = await createAccount();

    const results = await client.sendChanges(
      buildCreate(buildUnit()),
      buildCreate(buildItem(item.parentId, { quantity: -1 })),
      buildEdit(foreignItem, { notes: 'not mine' }),
      buildEdit(item, { notes: 'valid' }),
    );

    expect(results.map(({ status, reason }) => reason ?? status)).toEqual([
      'plan_limit',
      'invalid',
      'not_found',
      'applied',
    ]);
    expect(results[2].record).toBeUndefined();
  });

  test("a delete conflicts with another device's unseen write, even if it was overwritten", async () => {
    const { client, otherClient, container, item } = await createAccount();
    const [{ version }] = (await client.pullChanges({})).unitVersions;
    await otherClient.sendChanges(buildEdit(item, { notes: 'unseen' }));
    await client.sendChanges(buildEdit(item, { quantity: 2 }));

    const [result] = await client.sendChanges(buildDelete(container, version));

    expect(result.conflicts).toMatchObject([
      { field: 'deleted', localValue: true, remoteValue: false },
    ]);
  });

  test("a delete ignores the device's own writes", async () => {
    const { client, container } = await createAccount();

    const [result] = await client.sendChanges(buildDelete(container, 0));

    expect(result).toMatchObject({ status: 'applied', record: { deleted: true } });
  });

  test('an edit under deleted records is not stored and names them, outermost first', async () => {
    const { client, otherClient, unit, container, item } = await createAccount();
    await client.sendChanges(buildDelete(unit), buildDelete(container));

    const [result] = await otherClient.sendChanges(buildEdit(item, { notes: 'too late' }));

    expect(result).toMatchObject({
      status: 'conflict',
      deletedRecordIds: [unit.id, container.id],
      record: { notes: item.notes },
    });
  });

  test('an undelete checks the plan limit', async () => {
    const { client, unit } = await createAccount('free');
    await client.sendChanges(buildDelete(unit));
    await client.sendChanges(buildCreate(buildUnit()));

    const [result] = await client.sendChanges(
      buildEdit({ ...unit, deleted: true }, { deleted: false }),
    );

    expect(result).toMatchObject({ status: 'rejected', reason: 'plan_limit' });
  });
});
