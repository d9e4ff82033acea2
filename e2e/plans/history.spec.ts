import type { Page } from '@playwright/test';

import { buildContainer, buildItem, buildUnit } from '@/testing/recordBuilders';

import {
  createSidewaysPhoto,
  createTestEmail,
  editItemField,
  expect,
  expectNoSeriousViolations,
  getVisibleText,
  openRecentItem,
  openSignedInApp,
  pickFiles,
  pressButton,
  pressDialogButton,
  test,
  waitUntilSynced,
} from '../support';

const HOUR_MS = 3_600_000;

async function openAppWithHistory(page: Page, server) {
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

async function openHistory(page: Page) {
  await page.goto('/');
  await waitUntilSynced(page);
  await pressButton(page, 'Settings');
  await pressButton(page, 'View history');
}

async function deleteContainer(page: Page, containerId: string) {
  await page.goto(`/container/${containerId}`);
  await pressButton(page, 'Delete container');
  await pressDialogButton(page, 'Delete everything');
  await expect(getVisibleText(page, 'Deleted B-14')).toBeVisible();
}

async function renameItem(page: Page, name: string) {
  await openRecentItem(page, 'Lantern');
  await editItemField(page, 'Name', name);
  await pressButton(page, 'Back');
  await waitUntilSynced(page);
}

// Starts the server's clock hour now, so that no test's edits fall into two hours.
test.beforeAll(({ server }) => server.advanceClock(HOUR_MS - (Date.now() % HOUR_MS)));

test('three edits within an hour make one entry with the original name', async ({
  page,
  server,
}) => {
  await openAppWithHistory(page, server);
  for (const name of ['Lantern 1', 'Lantern 2', 'Lantern 3']) await renameItem(page, name);

  await openHistory(page);
  await expect(page.getByRole('button', { name: 'by you' })).toHaveCount(1);
  await expectNoSeriousViolations(page);
  await pressButton(page, /by you/);

  await expect(page.getByRole('group', { name: 'Name' })).toHaveText('BeforeLanternAfterLantern 3');
  await expectNoSeriousViolations(page);
});

test('a deleted container returns with its contents and photos', async ({ page, server }) => {
  const { container } = await openAppWithHistory(page, server);
  await page.goto(`/item/new?parentId=${container.id}`);
  await pickFiles(page.getByRole('button', { name: 'Gallery' }), [await createSidewaysPhoto()]);
  await page.getByRole('textbox', { name: 'Name' }).fill('Camp stove');
  const upload = page.waitForResponse((response) => response.request().method() === 'PUT');
  await pressButton(page, 'Save');
  await upload;
  await deleteContainer(page, container.id);

  await openHistory(page);
  await page.getByRole('radio', { name: 'Deleted' }).click();
  await pressButton(page, /Container B-14/);
  await pressButton(page, 'Restore copy');

  await expect(page.getByRole('button', { name: 'Camp stove' }).locator('img')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/container/(?!${container.id})`));
});

test('a restore asks for a location when the old one is deleted', async ({ page, server }) => {
  const { container } = await openAppWithHistory(page, server);
  await renameItem(page, 'Storm lantern');
  await deleteContainer(page, container.id);

  await openHistory(page);
  await pressButton(page, /Storm lantern/);
  await pressButton(page, 'Restore copy');
  await page.getByRole('dialog').getByRole('radio', { name: 'Unsorted' }).click();

  await expect(page.getByRole('heading', { name: 'Lantern', exact: true })).toBeVisible();
});
