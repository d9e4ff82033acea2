import type { Page } from '@playwright/test';

import { buildSampleInventory } from '@/testing/sampleInventory';

import {
  createTestEmail,
  expect,
  openSignedInApp,
  pressButton,
  signIn,
  waitUntilSynced,
} from '../support';

export async function openSharing(page: Page, server) {
  const sample = buildSampleInventory();
  const ownerEmail = createTestEmail('owner');
  await openSignedInApp(page, server, {
    email: ownerEmail,
    plan: 'premium',
    records: sample.records,
  });
  await waitUntilSynced(page);
  await page.goto(`/unit/${sample.unit.id}/sharing`);
  return { ...sample, ownerEmail };
}

export async function submitInvitation(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Invite by e-mail' }).fill(email);
  await pressButton(page, 'Send invitation');
}

export async function inviteMember(page: Page, email: string) {
  await submitInvitation(page, email);
  await expect(page.getByRole('button', { name: `Actions for ${email}` })).toBeVisible();
}

export function getUnitCard(page: Page) {
  return page.getByRole('button', { name: /^Unit 214/ });
}

/** The member has no account when the owner invites them. */
export async function openInvitation({ page, server, createDevice }, accessName: string) {
  const sample = await openSharing(page, server);
  const memberEmail = createTestEmail('member');
  await page.getByRole('radio', { name: accessName }).click();
  await inviteMember(page, memberEmail);
  await server.mailbox.waitForMail(memberEmail);

  const memberPage: Page = await createDevice();
  await signIn(memberPage, server, memberEmail);
  return { ...sample, memberEmail, memberPage };
}

export async function shareUnit(fixtures, accessName: string) {
  const invitation = await openInvitation(fixtures, accessName);
  await pressButton(invitation.memberPage, 'Accept');
  await expect(getUnitCard(invitation.memberPage)).toBeVisible();
  return invitation;
}
