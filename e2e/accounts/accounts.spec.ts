import type { Page } from '@playwright/test';

import { buildSampleInventory } from '@/testing/sampleInventory';

import type { DevServer } from '../../dev/server/DevServer';
import {
  createTestEmail,
  expect,
  openApp,
  openSignedInApp,
  pressButton,
  pressDialogButton,
  signIn,
  submitSignInForm,
  test,
} from '../support';

const getUnitCard = (page: Page) => page.getByRole('button', { name: /^Unit 214/ });
const getEmptyState = (page: Page) => page.getByRole('heading', { name: 'Create your first unit' });

/** Starts and ends in Settings. */
async function signInFromSettings(page: Page, server: DevServer, email: string) {
  await pressButton(page, /^Sign in/);
  await submitSignInForm(page, server, email);
  await expect(page).toHaveURL('/settings');
}

test('a fresh install shows Welcome until the user continues', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Continue without an account');
  await expect(getEmptyState(page)).toBeVisible();

  await page.reload();

  await expect(getEmptyState(page)).toBeVisible();
});

test('signing in from Welcome leads to Units and survives a restart', async ({ page, server }) => {
  const email = createTestEmail();
  await openApp(page, { apiUrl: server.baseUrl, preferences: { hasCompletedWelcome: false } });

  await pressButton(page, 'Sign in');
  await submitSignInForm(page, server, email);

  await expect(getEmptyState(page)).toBeVisible();
  await page.goto('/settings');
  await expect(page.getByText(email, { exact: true })).toBeVisible();
});

test('a moved inventory reaches a second device, where its labels still resolve', async ({
  page,
  server,
  createDevice,
}) => {
  const email = createTestEmail();
  const { records, campingBox } = buildSampleInventory();
  await openApp(page, { route: '/sign-in', apiUrl: server.baseUrl, records });

  await submitSignInForm(page, server, email);
  await expect(page.getByRole('alertdialog')).toContainText(email);
  await pressDialogButton(page, 'Move it');

  const secondDevice = await createDevice();
  await signIn(secondDevice, server, email);
  await expect(getUnitCard(secondDevice)).toContainText('16 items');
  await secondDevice.goto(`/label/${campingBox.qrToken}`);
  await expect(secondDevice).toHaveURL(`/container/${campingBox.id}`);
});

test('an account’s inventory is hidden from other accounts and returns with it', async ({
  page,
  server,
}) => {
  const email = createTestEmail();
  const { records } = buildSampleInventory();
  await openSignedInApp(page, server, { email, records, route: '/settings' });

  await pressButton(page, 'Sign out');
  await pressDialogButton(page, 'Sign out');
  await signInFromSettings(page, server, createTestEmail('other'));
  await pressButton(page, 'Back');
  await expect(getEmptyState(page)).toBeVisible();

  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressDialogButton(page, 'Sign out');
  await signInFromSettings(page, server, email);
  await pressButton(page, 'Back');
  await expect(getUnitCard(page)).toBeVisible();
});

test('a 401 opens sign-in, and unsynced records sync after it', async ({
  page,
  server,
  createDevice,
}) => {
  const { user } = await server.signIn(createTestEmail());
  await openApp(page, {
    apiUrl: server.baseUrl,
    account: user,
    tokens: { accessToken: 'revoked', refreshToken: 'revoked' },
    records: buildSampleInventory().records,
  });
  await expect(page).toHaveURL('/sign-in');

  await submitSignInForm(page, server, user.email);

  const secondDevice = await createDevice();
  await openSignedInApp(secondDevice, server, { email: user.email });
  await expect(getUnitCard(secondDevice)).toBeVisible();
});

test('a deleted account leaves nothing for the same address', async ({
  page,
  server,
  createDevice,
}) => {
  const email = createTestEmail();
  const { records } = buildSampleInventory();
  await openSignedInApp(await createDevice(), server, { email, records });
  await openSignedInApp(page, server, { email });
  await expect(getUnitCard(page)).toBeVisible();

  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');
  await pressDialogButton(page, 'Delete forever');

  const firstPull = page.waitForResponse(
    (response) => response.url().includes('/sync/pull') && response.ok(),
  );
  await signInFromSettings(page, server, email);
  expect(await (await firstPull).json()).toMatchObject({ records: [], unitVersions: [] });
  await pressButton(page, 'Back');
  await expect(getEmptyState(page)).toBeVisible();
});
