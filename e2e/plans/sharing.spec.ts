import {
  createTestEmail,
  editItemField,
  expect,
  getSyncChip,
  getVisibleText,
  pressButton,
  pressDialogButton,
  test,
} from '../support';
import {
  getUnitCard,
  inviteMember,
  openSharing,
  shareUnit,
  submitInvitation,
} from './sharingScenarios';

const EDIT_CONTROL_NAME = /^(Add|Edit|Move|Delete|Increase|Decrease|Select|Rapid|Export)/;

test('a viewer sees the items and no edit control', async ({ page, server, createDevice }) => {
  const { memberPage, unit, campingBox, lantern } = await shareUnit(
    { page, server, createDevice },
    'Can view',
  );

  for (const route of [
    `/unit/${unit.id}?highlightId=${lantern.id}`,
    `/container/${campingBox.id}`,
    `/item/${lantern.id}`,
  ]) {
    await memberPage.goto(route);
    await expect(getVisibleText(memberPage, 'Camping lantern')).toBeVisible();
    await expect(memberPage.getByRole('button', { name: EDIT_CONTROL_NAME })).toHaveCount(0);
  }
});

test('a sixth invitation is refused', async ({ page, server }) => {
  await openSharing(page, server);
  for (let count = 0; count < 5; count++) await inviteMember(page, createTestEmail());

  await submitInvitation(page, createTestEmail());

  await expect(page.getByRole('alert')).toContainText('at most 5 people');
});

test('inviting yourself is refused', async ({ page, server }) => {
  const { ownerEmail } = await openSharing(page, server);

  await submitInvitation(page, ` ${ownerEmail.toUpperCase()}`);

  await expect(page.getByRole('alert')).toContainText('your own address');
});

test('members load while sync fails', async ({ page, server }) => {
  const { ownerEmail } = await openSharing(page, server);
  await page.route('**/sync/pull*', (route) => route.abort());

  await page.reload();

  await expect(getVisibleText(page, ownerEmail)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry sync' })).toBeVisible();
});

test('a removed editor loses the unit and keeps only what they typed', async ({
  page,
  server,
  createDevice,
}) => {
  const { memberPage, memberEmail, lantern } = await shareUnit(
    { page, server, createDevice },
    'Can edit',
  );
  await memberPage.goto(`/item/${lantern.id}`);
  await expect(getVisibleText(memberPage, 'Camping lantern')).toBeVisible();
  await memberPage.context().setOffline(true);
  await editItemField(memberPage, 'Notes', 'The glass is cracked.');
  await pressButton(memberPage, 'Back');

  await pressButton(page, `Actions for ${memberEmail}`);
  await pressButton(page, 'Remove');
  await pressDialogButton(page, 'Remove');
  await expect(getVisibleText(page, memberEmail)).toBeHidden();
  await memberPage.context().setOffline(false);

  await expect(getSyncChip(memberPage)).toHaveText('Not synced · 1');
  await expect(getUnitCard(memberPage)).toBeHidden();
  await memberPage.goto('/sync/unsynced');
  await expect(getVisibleText(memberPage, 'The glass is cracked.')).toBeVisible();
});

test('allowing a viewer to edit shows them the edit controls', async ({
  page,
  server,
  createDevice,
}) => {
  const { memberPage, memberEmail, lantern } = await shareUnit(
    { page, server, createDevice },
    'Can view',
  );
  await memberPage.goto(`/item/${lantern.id}`);

  await pressButton(page, `Actions for ${memberEmail}`);
  await pressButton(page, 'Allow editing');

  await expect(memberPage.getByRole('button', { name: 'Edit', exact: true })).toBeVisible();
});

test('a member who leaves loses the unit', async ({ page, server, createDevice }) => {
  const { memberPage, unit } = await shareUnit({ page, server, createDevice }, 'Can view');
  await memberPage.goto(`/unit/${unit.id}/sharing`);

  await pressButton(memberPage, 'Leave unit');
  await pressDialogButton(memberPage, 'Leave unit');

  await expect(getVisibleText(memberPage, /Create your first unit/)).toBeVisible();
});
