import { createSidewaysPhoto, expect, pickFiles, pressButton, test } from '../support';
import { deleteContainer, openAppWithHistory, openHistory, renameItem } from './historyScenarios';

const HOUR_MS = 3_600_000;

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
  await pressButton(page, /by you/);

  await expect(page.getByRole('group', { name: 'Name' })).toHaveText('BeforeLanternAfterLantern 3');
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
