import { buildDelete, buildEdit, describeContract } from './protocolClient';

const buildDraft = (email: string) => ({ email, access: 'view' }) as const;

describeContract((createAccount) => {
  test('an invitation is listed until it is declined', async () => {
    const { user, unit, inviteMember } = await createAccount();
    const { member, share } = await inviteMember('view');
    expect(await member.listInvitations()).toEqual([
      { id: share.id, unitName: unit.name, ownerEmail: user.email, access: 'view' },
    ]);

    await member.declineInvitation(share.id);

    expect(await member.listInvitations()).toEqual([]);
  });

  test('the owner sees invited and active shares, and a member only the active ones', async () => {
    const { client, unit, addMember, inviteMember } = await createAccount();
    const { member } = await addMember('edit');
    await inviteMember('view');

    const listStatuses = async (api) =>
      (await api.listShares(unit.id)).shares.map(({ status }) => status);

    expect(await listStatuses(client)).toEqual(['active', 'invited']);
    expect(await listStatuses(member)).toEqual(['active']);
  });

  test('a sixth invitation is refused', async () => {
    const { client, unit } = await createAccount();
    for (const name of ['a', 'b', 'c', 'd', 'e']) {
      await client.createShare(unit.id, buildDraft(`${name}@stowmap.test`));
    }

    const invitation = client.createShare(unit.id, buildDraft('f@stowmap.test'));

    await expect(invitation).rejects.toMatchObject({ code: 'member_limit' });
  });

  test('inviting needs Premium', async () => {
    const { inviteMember } = await createAccount('plus');

    await expect(inviteMember('view')).rejects.toMatchObject({ code: 'plan_required' });
  });

  test('each address that cannot be invited gets its own code', async () => {
    const { user, client, unit, addMember, inviteMember } = await createAccount();
    const emailsByCode = {
      invalid_email: 'no address',
      self_invitation: ` ${user.email.toUpperCase()} `,
      already_member: (await addMember('view')).share.inviteeEmail,
      already_invited: (await inviteMember('view')).share.inviteeEmail,
    };

    for (const [code, email] of Object.entries(emailsByCode)) {
      await expect(client.createShare(unit.id, buildDraft(email))).rejects.toMatchObject({ code });
    }
  });

  test('an editor edits but does not delete the unit', async () => {
    const { unit, item, addMember } = await createAccount();
    const { member } = await addMember('edit');
    const [{ version }] = (await member.pullChanges({})).unitVersions;

    const results = await member.sendChanges(
      buildDelete(unit, version),
      buildEdit(item, { quantity: 2 }),
    );

    expect(results).toMatchObject([{ reason: 'forbidden' }, { status: 'applied' }]);
  });

  test('a unit keeps its owner when an editor renames it', async () => {
    const { user, client, unit, addMember } = await createAccount();
    const { member } = await addMember('edit');

    await member.sendChanges(buildEdit(unit, { name: 'Renamed' }));

    expect((await client.pullChanges({})).unitVersions).toMatchObject([{ ownerId: user.id }]);
  });

  test('an editor who is changed to a viewer cannot edit', async () => {
    const { client, unit, item, addMember } = await createAccount();
    const { member, share } = await addMember('edit');
    await client.updateShare(unit.id, share.id, 'view');

    const [result] = await member.sendChanges(buildEdit(item, { quantity: 2 }));

    expect(result).toMatchObject({ reason: 'forbidden', record: { quantity: 1 } });
  });

  test('an editor keeps only read access when the owner leaves Premium', async () => {
    const { backend, user, addMember } = await createAccount();
    const { member } = await addMember('edit');

    await backend.setPlan(user, 'plus');

    expect((await member.pullChanges({})).unitVersions).toMatchObject([{ access: 'view' }]);
  });

  test('a revoked member gets share_revoked, which notifies subscribers', async () => {
    const { client, unit, addMember } = await createAccount();
    const { member, share } = await addMember('edit');
    const onRevocation = jest.fn();
    member.subscribeToRevocations(onRevocation);

    await client.revokeShare(unit.id, share.id);

    await expect(member.listShares(unit.id)).rejects.toMatchObject({ code: 'share_revoked' });
    expect(onRevocation).toHaveBeenCalledTimes(1);
  });

  test('a member who leaves no longer receives the unit', async () => {
    const { unit, addMember } = await createAccount();
    const { member } = await addMember('view');

    await member.leaveUnit(unit.id);

    expect(await member.pullChanges({})).toMatchObject({ records: [], unitVersions: [] });
  });
});
