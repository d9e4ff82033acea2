import type { Page } from '@playwright/test';

import { buildArea, buildContainer, buildUnit } from '@/testing/recordBuilders';

import { capturePrintJob, expect, openApp, test } from '../support';
import { getButton, getTextbox } from '../support/controls';
import { renderPdf } from '../support/pdf';
import { showLabelToCamera } from '../support/qrCodes';
import { startTapCounter } from '../support/taps';

const unit = buildUnit();
const area = buildArea(unit.id, { name: 'Camping' });
const boxes = ['B-1', 'B-2', 'B-3', 'B-4'].map((labelId) => buildContainer(unit.id, { labelId }));
const records = [unit, area, ...boxes];

async function chooseMenuAction(page: Page, name: string) {
  await getButton(page, 'More actions').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

test('creates and labels 120 boxes in at most 8 taps from the unit map', async ({ page }) => {
  await openApp(page, { route: `/unit/${unit.id}`, records: [unit, area] });
  const getTapCount = await startTapCounter(page);

  await chooseMenuAction(page, 'Add many containers');
  await expect(getTextbox(page, 'How many')).toBeFocused();
  await page.keyboard.type('120');
  await getButton(page, 'Add 120 containers').click();
  const job = await capturePrintJob(getButton(page, 'Print'));

  expect((await getTapCount()) + '120'.length).toBeLessThanOrEqual(8);
  expect((await renderPdf(page, job)).readText().trim().split(' ')).toEqual(
    Array.from({ length: 120 }, (_, index) => `B-${index + 1}`),
  );
});

test('captures each item with one tap, and switches boxes with none', async ({ page }) => {
  await openApp(page, { route: `/item/capture?parentId=${boxes[0].id}`, records });
  const getTapCount = await startTapCounter(page);

  await getButton(page, 'Take photo').click();
  await expect(page.getByText('1 item added')).toBeVisible();
  await showLabelToCamera(page, boxes[1]);
  await expect(page.getByText('Now adding to B-2')).toBeVisible();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Take photo').click();
  await expect(page.getByText('3 items added')).toBeVisible();
  expect(await getTapCount()).toBe(3);

  await getButton(page, 'Done').click();
  await page.getByRole('tab', { name: 'Scan' }).click();
  await expect(page).toHaveURL(`/container/${boxes[1].id}`);
  await expect(page.getByRole('button', { name: 'Unnamed item' }).locator('img')).toHaveCount(2);
});

test('names a captured item afterwards, and it stays in its box', async ({ page }) => {
  await openApp(page, { route: `/container/${boxes[0].id}`, records });
  await chooseMenuAction(page, 'Rapid capture');
  await getButton(page, 'Take photo').click();
  await expect(page.getByText('1 item added')).toBeVisible();
  await getButton(page, 'Done').click();

  await getButton(page, 'Name them').click();
  await getTextbox(page, 'Name').fill('Kettle');
  await page.keyboard.press('Enter');
  await expect(getTextbox(page, 'Name')).toBeHidden();

  await page.goto(`/container/${boxes[0].id}`);
  await expect(page.getByRole('button', { name: 'Kettle' }).locator('img')).toBeVisible();
});

test('places each scanned box without a tap', async ({ page }) => {
  await openApp(page, { route: `/unit/${unit.id}`, records });
  await page.getByRole('radio', { name: /^Camping/ }).click();
  await chooseMenuAction(page, 'Scan to place');
  await expect(page.getByText('4 still unplaced')).toBeVisible();
  const getTapCount = await startTapCounter(page);

  for (const [index, box] of boxes.slice(0, 3).entries()) {
    await showLabelToCamera(page, box);
    await expect(page.getByText(`${index + 1} placed`)).toBeVisible();
  }

  expect(await getTapCount()).toBe(0);
  await expect(page.getByRole('button', { name: /^Place / })).toHaveText(['B-4']);
  await getButton(page, 'Done').click();
  await expect(page.getByRole('button', { name: /Camping.*3 containers/ })).toBeVisible();
});

test('adds one item for each line of a list', async ({ page }) => {
  await openApp(page, { route: `/container/${boxes[0].id}`, records });

  await chooseMenuAction(page, 'Type a list');
  await getTextbox(page, 'Items, one per line').fill('3 x wine glass\n2x4 lumber');
  await getButton(page, 'Add 2 items').click();

  await expect(getButton(page, 'wine glass ×3')).toBeVisible();
  await expect(getButton(page, '2x4 lumber')).toBeVisible();
});
