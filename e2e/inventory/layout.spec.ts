import { buildArea, buildContainer, buildItem, buildUnit } from '@/testing/recordBuilders';

import { expect, openApp, pressDialogButton, test } from '../support';
import { getButton, getTextbox } from '../support/controls';
import { dragAndDrop, getMapArea, measureElement, pinchOpen, startDrag } from '../support/map';

const DANGER_COLOR = 'rgb(179, 54, 26)';
/** The size in points to which the map enlarges a small area. */
const REVEALED_SIDE = 72;

const unit = buildUnit();
const camping = buildArea(unit.id, { name: 'Camping', bounds: { x: 0, y: 0, w: 4, h: 4 } });
const tools = buildArea(unit.id, { name: 'Tools', bounds: { x: 6, y: 0, w: 4, h: 4 } });
const container = buildContainer(camping.id);
const records = [unit, camping, tools, container, buildItem(container.id)];
const route = `/unit/${unit.id}/layout`;

async function openEditor(page, extraRecords = []) {
  await openApp(page, { route, records: [...records, ...extraRecords] });
  const box = await measureElement(getMapArea(page, 'Camping'));
  return { ...box, pointsPerFoot: box.width / camping.bounds.w };
}

async function saveLayout(page) {
  await getButton(page, 'Done').click();
  await expect(page.getByText('Layout saved')).toBeVisible();
}

async function deleteCamping(page, choice) {
  await getMapArea(page, 'Camping').click();
  await getButton(page, 'Edit Camping').click();
  await getButton(page, 'Delete area').click();
  await expect(page.getByRole('alertdialog')).toContainText('1 container, 1 item');
  await pressDialogButton(page, choice);
  await saveLayout(page);
}

/** Counts React commits through the hook that React offers its developer tools. */
function installCommitCounter() {
  globalThis.commitCount = 0;
  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => (globalThis.commitCount += 1),
  };
}

test('a dragged area snaps to the grid and is there after a restart', async ({ page }) => {
  const { center, pointsPerFoot } = await openEditor(page);

  await dragAndDrop(page, center, { x: 2.3 * pointsPerFoot, y: 4.8 * pointsPerFoot });
  await saveLayout(page);
  await page.goto(`${route}?areaId=${camping.id}`);

  await expect(getTextbox(page, 'From the left')).toHaveValue('2');
  await expect(getTextbox(page, 'From the top')).toHaveValue('5');
});

test('dragging a corner shows the size on the way and resizes the area', async ({ page }) => {
  const { x, y, width, height, pointsPerFoot } = await openEditor(page);
  await getMapArea(page, 'Camping').click();
  await expect(getMapArea(page, 'Camping')).toBeChecked();

  await startDrag(
    page,
    { x: x + width, y: y + height },
    { x: pointsPerFoot, y: 3 * pointsPerFoot },
  );
  await expect(page.getByTestId('selected-area').locator('input')).toHaveValue('5 × 7 ft');
  await page.mouse.up();

  await expect(getMapArea(page, 'Camping')).toHaveAccessibleName('Camping, 5 × 7 ft');
});

test('an area turns red over another one and springs back', async ({ page }) => {
  const { x, center, pointsPerFoot } = await openEditor(page);
  const overlay = page.getByTestId('selected-area');

  await startDrag(page, center, { x: 4 * pointsPerFoot, y: 0 });
  await expect(overlay).toHaveCSS('border-color', DANGER_COLOR);
  await page.mouse.up();

  await expect.poll(async () => (await overlay.boundingBox()).x).toBeCloseTo(x, 0);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('Undo returns a dropped area to where it was drawn', async ({ page }) => {
  const { y, center, pointsPerFoot } = await openEditor(page);
  await dragAndDrop(page, center, { x: 0, y: 5 * pointsPerFoot });

  await getButton(page, 'Undo').click();

  const overlay = page.getByTestId('selected-area');
  await expect.poll(async () => (await overlay.boundingBox()).y).toBeCloseTo(y, 0);
});

test('with 10,000 items, dragging an area causes no React render', async ({ page }) => {
  await page.addInitScript(installCommitCounter);
  const items = Array.from({ length: 10_000 }, () => buildItem(container.id));
  const { y, center, pointsPerFoot } = await openEditor(page, items);
  const overlay = page.getByTestId('selected-area');
  await startDrag(page, center, { x: 0, y: pointsPerFoot });
  await expect(overlay).toBeVisible();
  const commitCountBefore = await page.evaluate(() => globalThis.commitCount);

  await page.mouse.move(center.x + 6 * pointsPerFoot, center.y + 6 * pointsPerFoot, { steps: 120 });
  await expect
    .poll(async () => (await overlay.boundingBox()).y)
    .toBeCloseTo(y + 6 * pointsPerFoot, 0);

  expect(commitCountBefore).toBeGreaterThan(0);
  expect(await page.evaluate(() => globalThis.commitCount)).toBe(commitCountBefore);
});

test('an area in a 200 × 200 ft unit is dragged by half a foot', async ({ page }) => {
  const largeUnit = { ...unit, widthFt: 200, lengthFt: 200, gridFt: 0.5 };
  const safe = buildArea(unit.id, { name: 'Safe', bounds: { x: 150, y: 30, w: 1, h: 1 } });
  await openApp(page, { route, records: [largeUnit, safe] });
  await page.getByRole('button', { name: /^Choose an area/ }).click();
  await page.getByRole('button', { name: /^Safe/ }).click();
  const area = getMapArea(page, 'Safe');
  await expect.poll(async () => (await area.boundingBox())?.width).toBeCloseTo(REVEALED_SIDE);
  const { center } = await measureElement(area);

  await dragAndDrop(page, center, { x: REVEALED_SIDE / 2, y: 0 });

  await getButton(page, 'Edit Safe').click();
  await expect(getTextbox(page, 'From the left')).toHaveValue('150.5');
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a pinch that starts on an area zooms and moves nothing', async ({ page }) => {
    await openEditor(page);
    const { center } = await measureElement(getMapArea(page, 'Tools'));

    await pinchOpen(page, center);

    await expect(getButton(page, 'Zoom out')).toBeVisible();
    await expect(getButton(page, 'Undo')).toBeDisabled();
  });
});

test('the kept contents of a deleted area are in Unsorted', async ({ page }) => {
  await openEditor(page);

  await deleteCamping(page, 'Keep the contents');
  await page.goto(`/unit/${unit.id}`);

  await expect(page.getByRole('button', { name: /^Unsorted/ })).toContainText(
    '1 container, 1 item',
  );
});

test('deleting a filled area with everything in it leaves no orphan', async ({ page }) => {
  await openEditor(page);

  await deleteCamping(page, 'Delete everything');
  await expect(page.getByText('10 × 10 ft · 0 items')).toBeVisible();
  await page.goto('/search');
  await page.getByPlaceholder('Item, tag or Label ID').fill('Lantern');

  await expect(page.getByText('Nothing found')).toBeVisible();
});
