import { screen, waitFor } from 'expo-router/testing-library';

import { createTestDevice } from '@/testing/createTestDevice';
import { buildUnit } from '@/testing/recordBuilders';
import { renderSyncedApp } from '@/testing/renderSyncedApp';
import { enterText, pressButton, pressControl } from '@/testing/screenActions';

import { createFakeServer } from '../../../../dev/api.fake';

const unit = buildUnit();
const route = `/unit/${unit.id}/sharing`;

async function inviteEditor() {
  const server = createFakeServer();
  const owner = server.signIn('owner@example.com', 'premium').user;
  const member = server.signIn('member@example.com').user;
  const ownerDevice = await createTestDevice(server, owner.id);
  await ownerDevice.addRecords(unit);
  await ownerDevice.sync();
  const share = await ownerDevice.api.createShare(unit.id, { email: member.email, access: 'edit' });
  return { server, owner, member, share };
}

async function addEditor() {
  const scenario = await inviteEditor();
  await scenario.server.getAccountApi(scenario.member.id).acceptInvitation(scenario.share.id);
  return scenario;
}

describe('the owner', () => {
  test('invites a person with the chosen access', async () => {
    const { server, owner } = await addEditor();
    await renderSyncedApp(server, owner, { route });

    await enterText('Invite by e-mail', 'mover@example.com');
    await pressControl('radio', 'Can edit');
    await pressButton('Send invitation');

    expect(await screen.findByText('Invited · Can edit')).toBeVisible();
  });

  test('cannot invite a current member', async () => {
    const { server, owner, member } = await addEditor();
    await renderSyncedApp(server, owner, { route });

    await enterText('Invite by e-mail', member.email);
    await pressButton('Send invitation');

    expect(await screen.findByText('That person already has access.')).toBeVisible();
  });

  test('removes a member after confirming', async () => {
    const { server, owner, member } = await addEditor();
    const { pressDialogButton } = await renderSyncedApp(server, owner, { route });

    await pressButton(`Actions for ${member.email}`);
    await pressButton('Remove');
    await pressDialogButton('Remove');

    expect(await screen.findByText('Shared with 0 of 5 people')).toBeVisible();
  });
});

describe('an invitation on the Units screen', () => {
  test('adds the unit when it is accepted', async () => {
    const { server, member } = await inviteEditor();
    await renderSyncedApp(server, member);

    await pressButton('Accept');

    expect(await screen.findByText('Shared · can edit')).toBeVisible();
  });

  test('disappears when it is declined', async () => {
    const { server, member } = await inviteEditor();
    await renderSyncedApp(server, member);

    await pressButton('Decline');

    await waitFor(() => expect(screen.queryByText(/invited you/)).toBeNull());
  });
});

test('an editor can leave, but cannot invite or remove', async () => {
  const { server, member } = await addEditor();

  await renderSyncedApp(server, member, { route });

  expect(await screen.findByRole('button', { name: 'Leave unit' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /Send invitation|Actions for/ })).toBeNull();
});

test.each([
  ['owner', /Until you’re back on it/],
  ['member', /no longer on Premium/],
])('after a downgrade the %s sees that editors can only view', async (role, expectedMessage) => {
  const scenario = await addEditor();
  scenario.server.setPlan(scenario.owner.id, 'plus');

  await renderSyncedApp(scenario.server, scenario[role], { route });

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(screen.getByText('Can view for now')).toBeVisible();
});
