import { buildArea, buildItem, buildUnit } from '@/testing/recordBuilders';
import { buildSampleInventory } from '@/testing/sampleInventory';

import { captureSharedFile, expect, openApp, showToCamera, test } from '../support';
import { getButton } from '../support/controls';
import { decodeQrCodes } from '../support/qrCodes';

const { records, unit, campingBox } = buildSampleInventory();

test('opens the map with the area of a search result highlighted', async ({ page }) => {
  const smallUnit = buildUnit();
  const areaA = buildArea(smallUnit.id, { name: 'A' });
  const areaB = buildArea(smallUnit.id, { name: 'B', bounds: { x: 5, y: 5, w: 4, h: 4 } });
  await openApp(page, {
    records: [smallUnit, areaA, areaB, buildItem(areaB.id, { name: 'Étagère' })],
  });

  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('etagere');
  await page.getByRole('button', { name: 'Étagère' }).filter({ hasText: smallUnit.name }).click();

  await expect(page.getByRole('radio', { name: /^B,/ })).toBeChecked();
  await expect(page.getByRole('radio', { name: /^A,/ })).not.toBeChecked();
});

test('opens a container by scanning, from Search, the QR code that the app drew', async ({
  page,
}) => {
  await openApp(page, { route: `/container/${campingBox.id}`, records });
  const qrCodeImage = await page.getByRole('img', { name: 'QR code for B-14' }).screenshot();
  await page.goto('/search');

  await getButton(page, 'Scan a label').click();
  await showToCamera(page, qrCodeImage);

  await expect(page).toHaveURL(`/container/${campingBox.id}`);
  await expect(page.getByRole('button', { name: 'Compass' })).toBeVisible();
});

test('opens a label link from a cold start, with Units behind it', async ({ page }) => {
  await openApp(page, { route: `/label/${campingBox.qrToken}`, records });
  await expect(page.getByRole('button', { name: 'Compass' })).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { name: 'Units' })).toBeVisible();
});

test('shares a QR image that holds the label link', async ({ page }) => {
  await openApp(page, { route: `/container/${campingBox.id}`, records });

  const file = await captureSharedFile(getButton(page, 'Share'));

  expect(file.name).toBe('label-B-14.png');
  expect(await decodeQrCodes(file.buffer)).toMatchObject([
    { text: `stowmap://label/${campingBox.qrToken}` },
  ]);
});

test('mounts only the results in view of 10,000, and loads more on scrolling', async ({ page }) => {
  const bolts = Array.from({ length: 10_000 }, (_, index) =>
    buildItem(campingBox.id, { name: `Bolt ${index + 1}` }),
  );
  await openApp(page, { route: `/unit/${unit.id}/search`, records: [...records, ...bolts] });
  await page.getByRole('searchbox').fill('bolt');
  await expect(page.getByText('10,000 items')).toBeVisible();

  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText(/^Bolt [3-9]\d\d$/).first()).toBeAttached({ timeout: 500 });
  }).toPass();

  expect(await page.getByTestId('record-row').count()).toBeLessThan(60);
});
