import { randomUUID } from 'node:crypto';

import { buildUnit } from '@/testing/recordBuilders';

import { buildCreate, buildDelete, buildEdit, describeContract } from './protocolClient';

const listRecordIds = (page) => page.records.map(({ id }) => id).sort();
const listRemovedIds = (page) => page.removals.map(({ recordId }) => recordId).sort();

describeContract((createAccount) => {
  test('pages continue after their cursor', async () => {
    const { client, unit, container, item } = await createAccount();

    const firstPage = await client.pullChanges({ limit: 2 });
    const secondPage = await client.pullChanges({ limit: 2, since: firstPage.cursor });

    expect(firstPage).toMatchObject({ records: [unit, container], hasMore: true });
    expect(secondPage).toMatchObject({ records: [item], hasMore: false });
  });

  test('the cursor of another database epoch is ignored', async () => {
    const { client } = await createAccount();
    const { cursor } = await client.pullChanges({});

    const page = await client.pullChanges({ since: cursor, databaseEpoch: randomUUID() });

    expect(page.records).toHaveLength(3);
  });

  test('a newly shared unit is read from version 0 and describes its owner', async () => {
    const { user, unit, inviteMember } = await createAccount();
    const { member, share } = await inviteMember('edit');
    const { cursor } = await member.pullChanges({});
    await member.acceptInvitation(share.id);

    const page = await member.pullChanges({ since: cursor });

    expect(page).toMatchObject({
      plan: 'free',
      records: { length: 3 },
      unitVersions: [
        {
          unitId: unit.id,
          access: 'edit',
          ownerEmail: user.email,
          ownerPlan: 'premium',
          memberCount: 1,
        },
      ],
    });
  });

  test('a move between units is a removal only for those who cannot see the new unit', async () => {
    const { client, container, item, addMember } = await createAccount();
    const { member } = await addMember('view');
    const privateUnit = buildUnit();
    await client.sendChanges(buildCreate(privateUnit));
    const ownerCursor = (await client.pullChanges({})).cursor;
    const memberCursor = (await member.pullChanges({})).cursor;

    await client.sendChanges(buildEdit(container, { parentId: privateUnit.id }));

    const movedIds = [container.id, item.id].sort();
    const ownerPage = await client.pullChanges({ since: ownerCursor });
    const memberPage = await member.pullChanges({ since: memberCursor });
    expect([listRecordIds(ownerPage), listRemovedIds(ownerPage)]).toEqual([movedIds, []]);
    expect([listRecordIds(memberPage), listRemovedIds(memberPage)]).toEqual([[], movedIds]);
  });

  test('a purge sends one removal per record', async () => {
    const { backend, user, client, container, item } = await createAccount();
    await client.sendChanges(buildDelete(container));

    await backend.purgeDeletedRecords(user);

    expect(listRemovedIds(await client.pullChanges({}))).toEqual([container.id, item.id].sort());
  });

  test('a purged unit is reported and no longer listed', async () => {
    const { backend, user, client, unit } = await createAccount();
    await client.sendChanges(buildDelete(unit));

    await backend.purgeDeletedRecords(user);

    expect(await client.pullChanges({})).toMatchObject({
      unitVersions: [],
      purgedUnitIds: [unit.id],
    });
  });
});
