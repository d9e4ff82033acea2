import { buildArea, buildUnit } from '@/testing/recordBuilders';

import { expect, expectNoSeriousViolations, openApp, test } from '../support';
import { getButton } from '../support/controls';
import { getMapArea, getMapAreas, submitForm } from '../support/map';

test('a new 10 × 10 unit shows an empty map, and Add unit then opens Plans', async ({ page }) => {
  await openApp(page, { preferences: { hasCompletedWelcome: false } });
  await getButton(page, 'Continue without an account').click();
  await expect(page.getByText('Create your first unit.')).toBeVisible();

  await getButton(page, 'Add unit').click();
  await submitForm(page, { Name: 'Garage', Width: '10', Length: '10', 'Grid spacing': '1' });

  await expect(page.getByRole('radiogroup', { name: 'Map' }).getByText('10 ft')).toHaveCount(2);
  await expect(getMapAreas(page)).toHaveCount(0);

  await getButton(page, 'Back').click();
  await getButton(page, 'Add unit').click();

  await expect(page.getByRole('heading', { name: 'Plans' })).toBeVisible();
});

test('halving a unit previews and saves its 5 × 5 area at 2.5 × 2.5', async ({ page }) => {
  const unit = buildUnit();
  const area = buildArea(unit.id, { bounds: { x: 5, y: 5, w: 5, h: 5 } });
  await openApp(page, { route: `/unit/${unit.id}`, records: [unit, area] });

  await getButton(page, 'More actions').click();
  await getButton(page, 'Edit unit').click();
  await submitForm(page, { Width: '5', Length: '5' });

  const preview = page.getByRole('dialog', { name: 'Resize preview' });
  await expect(preview).toContainText('2.5 × 2.5 ft');
  await expect(preview).toContainText('Nothing overlaps');
  await expectNoSeriousViolations(page);

  await getButton(page, 'Save').click();
  await getButton(page, 'Edit layout').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await page.reload();

  await expect(getMapArea(page, 'Camping')).toHaveAccessibleName('Camping, 2.5 × 2.5 ft');
});

for (const width of ['0', '201']) {
  test(`a width of ${width} gets a message at the field`, async ({ page }) => {
    await openApp(page, { route: '/unit/new' });

    await submitForm(page, { Name: 'Garage', Width: width });

    await expect(page.getByRole('alert')).toHaveText('Enter a number from 1 to 200 ft.');
    await expect(page).toHaveURL('/unit/new');
  });
}

test('"7,5" is a valid width', async ({ page }) => {
  await openApp(page, { route: '/unit/new' });

  await submitForm(page, { Name: 'Garage', Width: '7,5' });

  await expect(page.getByRole('radiogroup', { name: 'Map' })).toContainText('7.5 ft');
});
