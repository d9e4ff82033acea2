import { buildGrant } from '@/testing/createTestRepositories';
import { buildArea, buildContainer, buildItem, buildUnit } from '@/testing/recordBuilders';

import { expect, openApp, pressDialogButton, test } from '../support';
import { getButton } from '../support/controls';

const unit = buildUnit();
const area = buildArea(unit.id, { name: 'Camping' });
const box = buildContainer(area.id, { labelId: 'Box 1' });
const lantern = buildItem(box.id, { name: 'Lantern' });
const records = [unit, area, box, lantern];
const route = `/container/${box.id}`;

test('lists Box 2 before Box 10 in the location picker', async ({ page }) => {
  const boxes = ['Box 10', 'Box 2'].map((labelId) => buildContainer(area.id, { labelId }));
  await openApp(page, { route: `/item/${lantern.id}`, records: [...records, ...boxes] });

  await getButton(page, 'Move…').click();

  await expect(page.getByRole('radio', { name: 'Box' })).toHaveText([
    /Box 1$/,
    /Box 2$/,
    /Box 10$/,
  ]);
});

test('finds a destination among 5,000 containers', async ({ page }) => {
  const boxes = Array.from({ length: 5000 }, (_, index) =>
    buildContainer(area.id, { labelId: `C-${index}` }),
  );
  await openApp(page, { route: `/item/${lantern.id}`, records: [...records, ...boxes] });
  await getButton(page, 'Move…').click();
  await expect(page.getByRole('radio', { name: 'C-0' })).toBeVisible();
  expect(await page.getByRole('radio').count()).toBeLessThan(50);

  await page.getByRole('searchbox').pressSequentially('c4321');
  await page.getByRole('radio', { name: 'C-4321' }).click();

  await expect(getButton(page, 'Open container C-4321')).toBeVisible();
});

test('mounts only the rows in view of 10,000 items, also after scrolling', async ({ page }) => {
  const items = Array.from({ length: 10_000 }, (_, index) =>
    buildItem(box.id, { name: `Bolt ${index}` }),
  );
  await openApp(page, { route, records: [unit, area, box, ...items] });
  await getButton(page, 'Bolt 0').hover();

  await page.mouse.wheel(0, 50_000);

  await expect(page.getByRole('button', { name: /^Bolt \d{3}$/ }).first()).toBeVisible();
  expect(await page.getByTestId('record-row').count()).toBeLessThan(50);
});

test('keeps the contents of a deleted container in its area', async ({ page }) => {
  await openApp(page, { route: `/item/${lantern.id}`, records });
  await getButton(page, 'Open container Box 1').click();

  await getButton(page, 'Delete container').click();
  await pressDialogButton(page, 'Keep the contents');

  await expect(page.getByText('Deleted Box 1')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Lantern' })).toBeVisible();
  await expect(getButton(page, 'Open container Box 1')).toBeHidden();
});

test('shows a viewer no edit control on a container or its item', async ({ page }) => {
  const editControls = page.getByRole('button', {
    name: /^(Add|Decrease|Delete|Edit|Increase|More|Move|Select)/,
  });
  await openApp(page, { route, records, grants: [buildGrant(unit.id)] });
  await expect(getButton(page, 'Lantern')).toBeVisible();
  await expect(editControls).toHaveCount(0);

  await getButton(page, 'Lantern').click();

  await expect(page.getByRole('heading', { name: 'Lantern' })).toBeVisible();
  await expect(editControls).toHaveCount(0);
});
