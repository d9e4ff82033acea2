import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, expectNoSeriousViolations, test } from '../support';
import { ACCOUNT_STATES } from './accountStates';
import { OFFLINE_STATES } from './offlineStates';
import { openScreenState } from './screenState';

// Without animations, axe measures the final colours.
test.use({ reducedMotion: 'reduce' });

async function expectAccessibleOnPhoneAndTablet(page: Page) {
  await expectNoSeriousViolations(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 1180, height: 820 });
  await expectNoSeriousViolations(page);
}

for (const state of OFFLINE_STATES) {
  test(`${state.name} has no serious axe finding`, async ({ page }) => {
    await expectAccessibleOnPhoneAndTablet(await openScreenState(state, { page }));
  });
}

for (const state of ACCOUNT_STATES) {
  test(`${state.name} has no serious axe finding`, async ({ page, server, createDevice }) => {
    const fixtures = { page, server, createDevice };
    await expectAccessibleOnPhoneAndTablet(await openScreenState(state, fixtures));
  });
}

test('the checked states cover every route', () => {
  const routeFiles = readdirSync(path.join(__dirname, '../../app'), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace('.tsx', ''));

  const coveredFiles = [...OFFLINE_STATES, ...ACCOUNT_STATES].map((state) => state.routeFile);

  expect(new Set(coveredFiles)).toEqual(new Set(routeFiles));
});
