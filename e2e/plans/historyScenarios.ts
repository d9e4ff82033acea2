import type { Page } from '@playwright/test';

import { buildContainer, buildItem, buildUnit } from '@/testing/recordBuilders';

import {
  createTestEmail,
  editItemField,
  expect,
  getVisibleText,
  openRecentItem,
  openSignedInApp,
  pressButton,
  pressDialogButton,
  waitUntilSynced,
} from '../support';

export async function openAppWithHistory(page: Page, server) {
  const unit = buildUnit();
  const container = buildContainer(unit.id, { labelId: 'B-14' });
  const item = buildItem(container.id, { name: 'Lantern' });
  await openSignedInApp(page, server, {
    email: createTestEmail(),
    plan: 'plus',
    records: [unit, container, item],
  });
  await waitUntilSynced(page);
  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: 'Keep 30 days of history' }).click();
  await expect(getVisibleText(page, 'History starts now.')).toBeVisible();
  await pressButton(page, 'Back');
  return { container };
}

export async function openHistory(page: Page) {
  await page.goto('/');
  await waitUntilSynced(page);
  await pressButton(page, 'Settings');
  await pressButton(page, 'View history');
}

export async function deleteContainer(page: Page, containerId: string) {
  await page.goto(`/container/${containerId}`);
  await pressButton(page, 'Delete container');
  await pressDialogButton(page, 'Delete everything');
  await expect(getVisibleText(page, 'Deleted B-14')).toBeVisible();
}

export async function renameItem(page: Page, name: string) {
  await openRecentItem(page, 'Lantern');
  await editItemField(page, 'Name', name);
  await pressButton(page, 'Back');
  await waitUntilSynced(page);
}
