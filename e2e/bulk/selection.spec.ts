import type { Page } from '@playwright/test';

import { buildItem } from '@/testing/recordBuilders';
import { buildSampleInventory } from '@/testing/sampleInventory';

import { expect, openApp, test } from '../support';
import { getButton, getTextbox } from '../support/controls';

const { records, campingBox, holidayBox, wineGlass } = buildSampleInventory();

async function selectTwoItems(page: Page) {
  await openApp(page, { route: `/container/${campingBox.id}`, records });
  await getButton(page, 'Select').click();
  await page.getByRole('checkbox', { name: 'Compass' }).click();
  await page.getByRole('checkbox', { name: 'Flashlight' }).click();
}

test('moves the selection with one Undo', async ({ page }) => {
  await selectTwoItems(page);

  await getButton(page, 'Move').click();
  await page.getByRole('radio', { name: 'H-1' }).click();
  await expect(page.getByText('Moved 2 items to H-1')).toBeVisible();
  await expect(page.getByTestId('record-row')).toHaveCount(2);

  await getButton(page, 'Undo').click();
  await expect(page.getByTestId('record-row')).toHaveCount(4);
});

test('deletes the selection with one Undo', async ({ page }) => {
  await selectTwoItems(page);

  await getButton(page, 'Delete').click();
  await expect(page.getByTestId('record-row')).toHaveCount(2);

  await getButton(page, 'Undo').click();
  await expect(page.getByTestId('record-row')).toHaveCount(4);
});

test('keeps the selection bar usable while Undo is offered', async ({ page }) => {
  await selectTwoItems(page);
  await getButton(page, 'Delete').click();

  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();

  await expect(page.getByText('2 selected')).toBeVisible();
  await expect(getButton(page, 'Undo')).toBeVisible();
});

test('scrolls the end of the list above the Undo toast', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 640 });
  await selectTwoItems(page);
  await getButton(page, 'Delete').click();
  const toastBounds = await page.getByRole('status').filter({ hasText: 'Deleted' }).boundingBox();

  const lastButton = getButton(page, 'Delete container');
  await lastButton.evaluate((element) => element.scrollIntoView());

  const { y, height } = await lastButton.boundingBox();
  expect(y + height).toBeLessThanOrEqual(toastBounds.y);
});

test('tags the selection, filters by the tag and lifts the filter on Undo', async ({ page }) => {
  await selectTwoItems(page);

  await getButton(page, 'Tag').click();
  await getTextbox(page, 'Tags').pressSequentially('donate');
  await getButton(page, 'Apply tags').click();
  await page.getByRole('radio', { name: 'donate' }).click();
  await expect(page.getByTestId('record-row')).toHaveText([/donate/, /donate/]);

  await getButton(page, 'Undo').click();
  await expect(page.getByTestId('record-row')).toHaveCount(4);
  await expect(page.getByText('donate')).toHaveCount(0);
});

test('moves part of a quantity', async ({ page }) => {
  await openApp(page, { route: `/item/${wineGlass.id}`, records });

  await getButton(page, 'More actions').click();
  await page.getByRole('button', { name: 'Move some…' }).click();
  await getTextbox(page, 'How many?').fill('3');
  await getButton(page, 'Choose location').click();
  await page.getByRole('radio', { name: 'H-1' }).click();

  await expect(page.getByRole('group', { name: 'Quantity' })).toHaveText('5');
  await page.goto(`/container/${holidayBox.id}`);
  await expect(getButton(page, 'Wine glass fragile ×3')).toBeVisible();
});

test('adds a value to the total of its container', async ({ page }) => {
  await openApp(page, { route: `/container/${holidayBox.id}`, records });
  await page.getByRole('button', { name: 'String lights' }).click();

  await getButton(page, 'Edit').click();
  await getTextbox(page, 'Value per piece').fill('12,50');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { name: '2 items · $50.00' })).toBeVisible();
});

test('names captured items one after another with the return key', async ({ page }) => {
  const unnamedItems = [
    buildItem(holidayBox.id, { name: '' }),
    buildItem(holidayBox.id, { name: '' }),
  ];
  await openApp(page, { route: '/unsorted', records: [...records, ...unnamedItems] });
  await page.getByRole('button', { name: '2 items to name' }).click();
  await expect(getTextbox(page, 'Name')).toBeFocused();

  await getTextbox(page, 'Name').pressSequentially('Wreath\n');
  await expect(getTextbox(page, 'Name')).toBeEmpty();
  await getTextbox(page, 'Name').pressSequentially('Candles\n');

  await expect(page.getByText('Everything has a name')).toBeVisible();
  await page.goto(`/container/${holidayBox.id}`);
  await expect(page.getByRole('button', { name: /Wreath|Candles/ })).toHaveCount(2);
});
