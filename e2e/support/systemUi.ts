import { readFile } from 'node:fs/promises';

import type { FileChooser, Locator, Page } from '@playwright/test';

import type { PrintJob } from '@/services/device/deviceServices';

export async function pressDialogButton(page: Page, label: string) {
  await page.getByRole('alertdialog').getByRole('button', { name: label, exact: true }).click();
}

/** Presses `button` and answers the document picker, gallery or system camera that it opens. */
export async function pickFiles(button: Locator, files: Parameters<FileChooser['setFiles']>[0]) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(files);
}

/** Presses `button` and returns the file that the app then hands to the share sheet. */
export async function captureSharedFile(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  const path = await download.path();
  return { name: download.suggestedFilename(), path, buffer: await readFile(path) };
}

/** Presses `button` and returns the document that the app then prints or renders to a PDF. */
export async function capturePrintJob(button: Locator): Promise<PrintJob> {
  const page = button.page();
  await page.evaluate(() => stowmapDev?.printJobs?.splice(0).length);
  await button.click();
  const job = await page.waitForFunction(() => stowmapDev?.printJobs?.[0]);
  return (await job.jsonValue())!;
}
