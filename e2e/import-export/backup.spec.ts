import { execFileSync } from 'node:child_process';

import sharp from 'sharp';

import {
  buildArea,
  buildContainer,
  buildItem,
  buildPhoto,
  buildUnit,
} from '@/testing/recordBuilders';

import {
  captureSharedFile,
  createTestEmail,
  expect,
  openSignedInApp,
  pickFiles,
  pressDialogButton,
  test,
} from '../support';
import { getButton } from '../support/controls';

/** A unit whose container holds an item with one photo. */
async function buildSeed() {
  const image = { width: 640, height: 480, channels: 3, background: 'teal' };
  const jpeg = await sharp({ create: image }).jpeg().toBuffer();
  const unit = buildUnit();
  const area = buildArea(unit.id);
  const container = buildContainer(area.id);
  const item = buildItem(container.id);
  const photo = buildPhoto(item.id, { bytes: jpeg.length });
  const options = {
    email: createTestEmail(),
    plan: 'plus',
    records: [unit, area, container, item, photo],
    photoFiles: { [photo.id]: jpeg.toString('base64') },
  };
  return { unit, container, jpeg, options };
}

/** Reads the exported file with the system's `unzip`. */
async function exportBackup(page) {
  await page.goto('/export');
  await page.getByRole('radio', { name: /ZIP/ }).click();
  const file = await captureSharedFile(getButton(page, 'Export ZIP'));
  const readEntry = (entryPath) => execFileSync('unzip', ['-p', file.path, entryPath]);
  const { records } = JSON.parse(readEntry('manifest.json').toString());
  return { ...file, records, jpeg: readEntry('photos/*.jpg') };
}

async function pickBackup(page, buffer) {
  await page.goto('/import');
  await page.getByRole('radio', { name: /ZIP/ }).click();
  const file = { name: 'backup.zip', mimeType: 'application/zip', buffer };
  await pickFiles(getButton(page, 'Choose file'), file);
}

test('a deleted unit returns from a backup with its photo and a new QR token', async ({
  page,
  server,
}) => {
  const { unit, container, jpeg, options } = await buildSeed();
  await openSignedInApp(page, server, options);
  const backup = await exportBackup(page);
  expect(execFileSync('unzip', ['-t', backup.path]).toString()).toContain('No errors detected');

  await page.goto(`/unit/${unit.id}/edit`);
  await getButton(page, 'Delete unit').click();
  await pressDialogButton(page, 'Delete everything');
  await expect(page.getByText('Create your first unit')).toBeVisible();

  await pickBackup(page, backup.buffer);
  await getButton(page, 'Restore 1 unit').click();
  await expect(page.getByText('Added 1 unit, 1 area, 1 container, 1 item, 1 photo.')).toBeVisible();
  await expect(page.getByText(/labels need printing again/)).toBeVisible();

  const restored = await exportBackup(page);
  const restoredContainer = restored.records.find(({ type }) => type === 'container');
  expect(restored.jpeg).toEqual(jpeg);
  expect(restoredContainer.labelId).toBe(container.labelId);
  expect(restoredContainer.qrToken).not.toBe(container.qrToken);
});

test('a backup holds a photo that was only on the server', async ({
  page,
  server,
  createDevice,
}) => {
  const { unit, jpeg, options } = await buildSeed();
  const upload = page.waitForResponse(
    (response) => response.request().method() === 'PUT' && /photos\/[\w-]+$/.test(response.url()),
  );
  await openSignedInApp(page, server, options);
  await upload;
  const otherPage = await createDevice();
  await openSignedInApp(otherPage, server, { email: options.email, plan: options.plan });
  await expect(otherPage.getByText(unit.name).first()).toBeVisible();

  expect((await exportBackup(otherPage)).jpeg).toEqual(jpeg);
});

test('a truncated backup is refused with its cause', async ({ page, server }) => {
  await openSignedInApp(page, server, (await buildSeed()).options);
  const { buffer } = await exportBackup(page);

  await pickBackup(page, buffer.subarray(0, -30));

  await expect(page.getByText(/it was cut short/)).toBeVisible();
});
