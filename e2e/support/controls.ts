import type { Page } from '@playwright/test';

/** A string matches the whole name: "Save" does not match "Save, add next". */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Screens lower in the stack stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
