import type { Page } from '@playwright/test';

import {
  expect,
  getButton,
  getSyncChip,
  getVisibleText,
  openRecentItem,
  pressButton,
  pressDialogButton,
  test as base,
  waitUntilSynced,
} from '../support';
import { getMapAreas } from '../support/map';
import {
  addAreaOffline,
  addItemWithPhoto,
  applyChoice,
  createNotesConflict,
  deleteItemOffline,
  editNotesOffline,
  getItemRow,
  openDeviceBackup,
  openTwoDevices,
  reconnectInOrder,
} from './syncScenarios';

const test = base.extend<{ otherPage: Page }>({
  otherPage: async ({ page, server, createDevice }, provide) =>
    provide(await openTwoDevices({ page, server, createDevice })),
});

test('an offline edit reaches the other device after reconnecting', async ({ page, otherPage }) => {
  await page.context().setOffline(true);
  await openRecentItem(page, 'Lantern');
  await pressButton(page, 'Increase quantity');
  await pressButton(page, 'Back');
  await expect(getSyncChip(page)).toHaveText('Offline · 1 waiting');

  await page.context().setOffline(false);

  await waitUntilSynced(page);
  await expect(getItemRow(otherPage)).toContainText('×3');
});

test('the value chosen in conflict review wins on both devices', async ({ page, otherPage }) => {
  await createNotesConflict(page, otherPage);
  await expect(otherPage.getByRole('radio')).toHaveText([/side pocket/, /red tin/]);

  await applyChoice(otherPage, 'side pocket');

  for (const devicePage of [page, otherPage]) {
    await openRecentItem(devicePage, 'Lantern');
    await expect(getVisibleText(devicePage, 'Batteries are in the side pocket.')).toBeVisible();
  }
});

test('the device backup in Settings restores the value that lost', async ({ page, otherPage }) => {
  await createNotesConflict(page, otherPage);
  await applyChoice(otherPage, 'red tin');

  await openDeviceBackup(otherPage);
  await pressButton(otherPage, 'Restore copy');

  await expect(otherPage).toHaveURL(/\/item\//);
  await expect(getVisibleText(otherPage, 'Batteries are in the side pocket.')).toBeVisible();
  await expect(getItemRow(page)).toHaveCount(2);
});

test('a device backup can be deleted', async ({ page, otherPage }) => {
  await createNotesConflict(page, otherPage);
  await applyChoice(otherPage, 'red tin');
  await openDeviceBackup(otherPage);

  await pressButton(otherPage, 'Delete backup');
  await pressDialogButton(otherPage, 'Delete backup');

  await expect(getVisibleText(otherPage, /None so far/)).toBeVisible();
});

test('an edit that syncs after a delete can bring the item back', async ({ page, otherPage }) => {
  await deleteItemOffline(page);
  await editNotesOffline(otherPage, 'Needs a new wick.');
  await reconnectInOrder(page, otherPage);

  await applyChoice(otherPage, 'Keep it, with your change');

  await openRecentItem(page, 'Lantern');
  await expect(getVisibleText(page, 'Needs a new wick.')).toBeVisible();
});

test('a delete that syncs after an edit applies once confirmed', async ({ page, otherPage }) => {
  await deleteItemOffline(page);
  await editNotesOffline(otherPage, 'Needs a new wick.');
  await reconnectInOrder(otherPage, page);
  await expect(getItemRow(otherPage)).toBeVisible();

  await applyChoice(page, 'Delete it');

  await expect(getItemRow(otherPage)).toBeHidden();
});

test('areas that overlap after a merge are kept, and Fix layout separates them on both devices', async ({
  page,
  otherPage,
}) => {
  await addAreaOffline(page, 'Camping');
  await addAreaOffline(otherPage, 'Tools');
  await page.context().setOffline(false);
  await otherPage.context().setOffline(false);
  await expect(getButton(otherPage, 'Fix layout')).toBeVisible();

  await pressButton(page, 'Fix layout');
  await pressButton(page, 'Done');

  await expect(getButton(otherPage, 'Fix layout')).toBeHidden();
  await expect(getMapAreas(otherPage)).toHaveCount(2);
});

test('the other device shows a thumbnail without a connection', async ({ page, otherPage }) => {
  await addItemWithPhoto(page, 'Camp stove');
  const itemRow = otherPage.getByRole('button', { name: 'Camp stove' });
  await expect(itemRow.locator('img')).toBeVisible();

  await otherPage.context().setOffline(true);
  await otherPage.getByRole('tab', { name: 'Unsorted' }).click();

  await expect(itemRow.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});
