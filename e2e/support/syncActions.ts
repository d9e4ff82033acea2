import { expect, type Page } from '@playwright/test';

import { getButton, getTextbox, pressButton } from './controls';

export function getSyncChip(page: Page) {
  return getButton(page, /^Sync status/);
}

export function waitUntilSynced(page: Page) {
  return expect(getSyncChip(page)).toHaveText('Synced');
}

/** Opens an item from "Recently added" on the Units screen. */
export function openRecentItem(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

/** Starts and ends on the item's detail screen. */
export async function editItemField(page: Page, fieldLabel: string, text: string) {
  await pressButton(page, 'Edit');
  await getTextbox(page, fieldLabel).fill(text);
  await pressButton(page, 'Save');
  await expect(page).not.toHaveURL(/edit$/);
}
