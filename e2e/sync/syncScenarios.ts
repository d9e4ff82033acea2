import type { Page } from '@playwright/test';

import { buildItem, buildUnit } from '@/testing/recordBuilders';

import {
  createSidewaysPhoto,
  createTestEmail,
  editItemField,
  expect,
  getSyncChip,
  getVisibleText,
  openRecentItem,
  openSignedInApp,
  pickFiles,
  pressButton,
  signIn,
  waitUntilSynced,
} from '../support';
import { submitForm } from '../support/map';

/** Ends with `page` and the returned page on the Units screen of one account, which has one item. */
export async function openTwoDevices({ page, server, createDevice }): Promise<Page> {
  const email = createTestEmail();
  const unit = buildUnit();
  const item = buildItem(unit.id, {
    name: 'Lantern',
    quantity: 2,
    notes: 'Batteries are inside.',
  });
  await openSignedInApp(page, server, { email, plan: 'plus', records: [unit, item] });
  await waitUntilSynced(page);

  const otherPage = await createDevice();
  await signIn(otherPage, server, email);
  await expect(getItemRow(otherPage)).toBeVisible();
  await waitUntilSynced(otherPage);
  return otherPage;
}

export function getItemRow(page: Page) {
  return page.getByRole('button', { name: 'Lantern' });
}

export async function editNotesOffline(page: Page, notes: string) {
  await page.context().setOffline(true);
  await openRecentItem(page, 'Lantern');
  await editItemField(page, 'Notes', notes);
  await pressButton(page, 'Back');
}

export async function deleteItemOffline(page: Page) {
  await page.context().setOffline(true);
  await openRecentItem(page, 'Lantern');
  await pressButton(page, 'Delete item');
  await expect(getSyncChip(page)).toContainText('1 waiting');
}

/** Ends on the unit's map. The area gets the same default position on every device. */
export async function addAreaOffline(page: Page, name: string) {
  await page.context().setOffline(true);
  await pressButton(page, /^Unit 214/);
  await pressButton(page, 'Add area');
  await submitForm(page, { Name: name }, 'Add');
  await pressButton(page, 'Done');
  await expect(getVisibleText(page, 'Layout saved')).toBeVisible();
}

export async function addItemWithPhoto(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Add' }).click();
  await pickFiles(page.getByRole('button', { name: 'Gallery' }), [await createSidewaysPhoto()]);
  await submitForm(page, { Name: name });
}

/** Ends on the conflict review of `secondPage`. */
export async function reconnectInOrder(firstPage: Page, secondPage: Page) {
  await firstPage.context().setOffline(false);
  await waitUntilSynced(firstPage);
  await secondPage.context().setOffline(false);
  await expect(getSyncChip(secondPage)).toHaveText('Review · 1');
  await getSyncChip(secondPage).click();
  await pressButton(secondPage, 'Review conflicts');
}

/** Ends on the Units screen. */
export async function applyChoice(page: Page, choiceText: string) {
  await page.getByRole('radio', { name: choiceText }).click();
  await pressButton(page, 'Apply');
  await expect(getVisibleText(page, 'Everything is synced')).toBeVisible();
  await pressButton(page, 'Back');
}

export async function createNotesConflict(page: Page, otherPage: Page) {
  await editNotesOffline(page, 'Batteries are in the red tin.');
  await editNotesOffline(otherPage, 'Batteries are in the side pocket.');
  await reconnectInOrder(page, otherPage);
}

export async function openDeviceBackup(page: Page) {
  await pressButton(page, 'Settings');
  await pressButton(page, /Before a conflict review/);
}
