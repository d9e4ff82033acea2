import { buildSampleInventory } from '@/testing/sampleInventory';

import { expect, openApp, test } from '../support';
import { getButton, getTextbox } from '../support/controls';
import { submitForm } from '../support/map';

const { records, unit, camping, campingBox, lantern } = buildSampleInventory();

async function switchToFeet(page) {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Feet' }).click();
  await expect(page.getByRole('radio', { name: 'Feet' })).toBeChecked();
}

for (const record of [lantern, campingBox]) {
  test(`the ${record.type} screen says where to walk from the door`, async ({ page }) => {
    await openApp(page, { route: `/${record.type}/${record.id}`, records });

    await expect(page.getByText('Right wall, 6 ft from the door, top of stack')).toBeVisible();
  });
}

test('directions follow the door when it moves', async ({ page }) => {
  await openApp(page, { route: `/unit/${unit.id}/edit`, records });

  await page.getByRole('radio', { name: 'Top' }).click();
  await getButton(page, 'Save').click();
  await expect(page).toHaveURL('/');
  await page.goto(`/item/${lantern.id}`);

  await expect(page.getByText('Left wall, 5 ft from the door, top of stack')).toBeVisible();
});

test.describe('in a metric region', () => {
  test.use({ locale: 'de-DE' });

  test('sizes are typed and read in metres', async ({ page }) => {
    await openApp(page);

    await getButton(page, 'Add unit').click();
    await submitForm(page, { Name: 'Keller', Width: '2,5', Length: '4' });
    await getButton(page, 'Back').click();

    await expect(page.getByText('2.5 × 4 m · 0 items')).toBeVisible();
  });

  test('directions are in metres', async ({ page }) => {
    await openApp(page, { route: `/item/${lantern.id}`, records });

    await expect(page.getByText('Right wall, 1.8 m from the door, top of stack')).toBeVisible();
  });

  test('opening and saving the unit form changes no size', async ({ page }) => {
    await openApp(page, { route: `/unit/${unit.id}/edit`, records });
    await expect(getTextbox(page, 'Width')).toHaveValue('3.05');

    await getButton(page, 'Save').click();
    await expect(page).toHaveURL('/');
    await switchToFeet(page);
    await page.goto('/');

    await expect(page.getByText('10 × 15 ft · 16 items')).toBeVisible();
  });

  test('opening and saving an area form changes no position', async ({ page }) => {
    const route = `/unit/${unit.id}/layout?areaId=${camping.id}`;
    await openApp(page, { route, records });
    await expect(getTextbox(page, 'From the top')).toHaveValue('1.52');

    await getButton(page, 'Apply').click();
    await getButton(page, 'Done').click();
    await expect(page).toHaveURL('/');
    await switchToFeet(page);
    await page.goto(route);

    await expect(getTextbox(page, 'From the top')).toHaveValue('5');
  });
});
