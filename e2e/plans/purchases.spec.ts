import type { Page } from '@playwright/test';

import {
  createTestEmail,
  expect,
  getVisibleText,
  openApp,
  openSignedInApp,
  pressButton,
  setBillingSwitches,
  submitSignInForm,
  test,
} from '../support';

function expectCurrentPlan(page: Page, planName: string) {
  return expect(page.getByRole('group', { name: planName })).toContainText('Your plan');
}

test('buying while signed out leads through sign-in and back', async ({ page, server }) => {
  await openApp(page, { route: '/plans', apiUrl: server.baseUrl });

  await pressButton(page, 'Get Plus');
  await submitSignInForm(page, server, createTestEmail());
  await expect(page).toHaveURL('/plans');
  await pressButton(page, 'Get Plus');

  await expectCurrentPlan(page, 'Plus');
});

test('a cancelled purchase keeps the plan', async ({ page, server }) => {
  await openSignedInApp(page, server, { email: createTestEmail(), route: '/plans' });
  await setBillingSwitches(page, { cancelled: true });

  await pressButton(page, 'Get Premium');

  await expect(getVisibleText(page, /Purchase cancelled/)).toBeVisible();
  await expectCurrentPlan(page, 'Free');
});

test('the last known plan survives a restart without billing or server', async ({
  page,
  server,
}) => {
  await openSignedInApp(page, server, { email: createTestEmail(), route: '/plans' });
  await pressButton(page, 'Get Premium');
  await expectCurrentPlan(page, 'Premium');
  await setBillingSwitches(page, { unreachable: true });
  await page.route(`${server.baseUrl}/**`, (route) => route.abort());

  await page.reload();

  await expect(getVisibleText(page, /Billing can’t be reached/)).toBeVisible();
  await expectCurrentPlan(page, 'Premium');
});
