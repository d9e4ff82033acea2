import type { Page } from '@playwright/test';

/** Matches the whole name: "Save" does not match "Save, add next". */
export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}
