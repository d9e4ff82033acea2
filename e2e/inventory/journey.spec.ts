import { createSidewaysPhoto, expect, openApp, pickFiles, test } from '../support';
import { getButton } from '../support/controls';
import { dragAndDrop, getMapArea, measureElement, submitForm, tapMapArea } from '../support/map';

async function dragCampingToRightWall(page) {
  const { center, width } = await measureElement(getMapArea(page, 'Camping'));
  const pointsPerFoot = width / 4;
  await dragAndDrop(page, center, { x: 2 * pointsPerFoot, y: 5 * pointsPerFoot });
}

async function typeCampingPosition(page) {
  await getButton(page, 'Edit Camping').click();
  await submitForm(page, { 'From the left': '6', 'From the top': '5' }, 'Apply');
}

for (const [method, positionCamping] of [
  ['by dragging', dragCampingToRightWall],
  ['without dragging', typeCampingPosition],
]) {
  test(`a new user maps a unit ${method}, stores an item and finds it`, async ({ page }) => {
    await openApp(page, { preferences: { hasCompletedWelcome: false } });

    await test.step('create a unit', async () => {
      await getButton(page, 'Continue without an account').click();
      await getButton(page, 'Add unit').click();
      await page.getByRole('radio', { name: '10 × 15' }).click();
      await submitForm(page, { Name: 'Unit 214' });
    });

    await test.step('draw areas', async () => {
      for (const name of ['Furniture', 'Camping']) {
        await getButton(page, 'Add area').click();
        await submitForm(page, { Name: name }, 'Add');
      }
      await positionCamping(page);
      await getButton(page, 'Done').click();
      await expect(getButton(page, 'Edit layout')).toBeVisible();
    });

    await test.step('label a box', async () => {
      await tapMapArea(page, 'Camping');
      await expect(getMapArea(page, 'Camping')).toBeChecked();
      await getButton(page, 'Add container').click();
      await submitForm(page, { 'Label ID': 'B-14' });
      await expect(page.getByText('Nothing listed yet')).toBeVisible();
    });

    await test.step('add an item with a photo', async () => {
      await getButton(page, 'Add item').click();
      await pickFiles(getButton(page, 'Gallery'), await createSidewaysPhoto());
      await expect(getButton(page, 'Remove photo')).toBeVisible();
      await submitForm(page, { Name: 'Camping lantern' });
      await expect(page.getByRole('heading', { name: '1 item' })).toBeVisible();
    });

    await test.step('restart and search', async () => {
      await page.goto('/');
      await page.getByRole('tab', { name: 'Search' }).click();
      await page.getByPlaceholder('Item, tag or Label ID').fill('lantern');
      const result = page.getByRole('button', { name: /Camping lantern/ });
      await expect(result.locator('img')).toBeVisible();
      await result.click();
    });

    await expect(getMapArea(page, 'Camping')).toBeChecked();
    await expect(getMapArea(page, 'Furniture')).not.toBeChecked();
    await expect(page.getByText('Right wall, 6 ft from the door')).toBeInViewport();
  });
}
