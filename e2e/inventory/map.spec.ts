import { buildGrant } from '@/testing/createTestRepositories';
import { buildArea, buildContainer, buildItem, buildUnit } from '@/testing/recordBuilders';
import { buildSampleInventory } from '@/testing/sampleInventory';

import { expect, openApp, test } from '../support';
import { getButton } from '../support/controls';
import { dragAndDrop, getMapArea, measureElement, pinchOpen } from '../support/map';

const sample = buildSampleInventory();
const { unit, camping } = sample;

function openMap(page, { records = sample.records, highlighted = unit, ...options } = {}) {
  return openApp(page, {
    route: `/unit/${unit.id}?highlightId=${highlighted.id}`,
    records,
    ...options,
  });
}

const getAreaRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name} `) });

test('tapping an area highlights it and scrolls the list to its contents', async ({ page }) => {
  await openMap(page);

  await getMapArea(page, 'Tools').click();

  await expect(getMapArea(page, 'Tools')).toBeChecked();
  await expect(getAreaRow(page, 'Tools')).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByText('T-2')).toBeInViewport();
});

test('dragging the handle raises the list over the map', async ({ page }) => {
  await openMap(page);
  const { center } = await measureElement(getButton(page, 'Expand the list'));

  await dragAndDrop(page, center, { x: 0, y: -400 });

  await expect(getAreaRow(page, 'Tools')).toBeInViewport({ ratio: 0.9 });
  await expect(getButton(page, 'Show the map')).toBeVisible();
});

test('from 768 pt the list sits beside the map', async ({ page }) => {
  await page.setViewportSize({ width: 768, height: 1024 });
  await openMap(page);

  const area = await measureElement(getMapArea(page, 'Camping'));
  const row = await measureElement(getAreaRow(page, 'Camping'));

  expect(row.x).toBeGreaterThan(area.x + area.width);
});

test('Box 2 is listed before Box 10', async ({ page }) => {
  const containers = ['Box 10', 'Box 2'].map((labelId) => buildContainer(camping.id, { labelId }));

  await openMap(page, { records: [unit, camping, ...containers], highlighted: camping });

  await expect(page.getByTestId('container-row')).toContainText(['Box 2', 'Box 10']);
});

test('with 10,000 items the list scrolls to one and mounts only the rows near it', async ({
  page,
}) => {
  const items = Array.from({ length: 10_000 }, (_, index) =>
    buildItem(sample.campingBox.id, { name: `Item ${index}` }),
  );

  await openMap(page, { records: [...sample.records, ...items], highlighted: items[7777] });

  await expect(page.getByText('Item 7777')).toBeInViewport();
  expect(await page.getByTestId('record-row').count()).toBeLessThan(40);
});

test('a viewer sees the map and its items but no edit control', async ({ page }) => {
  await openMap(page, { highlighted: sample.lantern, grants: [buildGrant(unit.id)] });

  await expect(page.getByText('Camping lantern')).toBeInViewport();
  await expect(page.getByText('View only', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Add|Edit|Actions for)/ })).toHaveCount(0);
});

test('an area that fills a 1 × 1 ft unit fills the map and can be tapped', async ({ page }) => {
  const locker = buildArea(unit.id, { name: 'Locker', bounds: { x: 0, y: 0, w: 1, h: 1 } });
  await openMap(page, { records: [{ ...unit, widthFt: 1, lengthFt: 1 }, locker] });

  await getMapArea(page, 'Locker').click();

  await expect(getMapArea(page, 'Locker')).toBeChecked();
  expect((await measureElement(getMapArea(page, 'Locker'))).width).toBeGreaterThan(300);
});

test('an empty unit shows Add area on a small phone without scrolling', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await openMap(page, { records: [unit] });

  await expect(getButton(page, 'Add area')).toBeInViewport({ ratio: 0.9 });
});

test('a 5 × 200 ft unit opens at its door and pans along its length', async ({ page }) => {
  const shelf = buildArea(unit.id, { name: 'Shelf', bounds: { x: 0, y: 195, w: 2, h: 5 } });
  await openMap(page, { records: [{ ...unit, widthFt: 5, lengthFt: 200 }, shelf] });
  await expect(getMapArea(page, 'Shelf')).toBeInViewport({ ratio: 0.9 });

  await dragAndDrop(page, { x: 60, y: 90 }, { x: 0, y: 400 });

  await expect(getMapArea(page, 'Shelf')).not.toBeInViewport();
});

test('a 1 sq ft area in a 200 × 200 ft unit is enlarged without an oversized drawing', async ({
  page,
}) => {
  const largeUnit = buildUnit({ id: unit.id, widthFt: 200, lengthFt: 200, gridFt: 0.5 });
  const safe = buildArea(unit.id, { name: 'Safe', bounds: { x: 150, y: 30, w: 1, h: 1 } });

  await openMap(page, { records: [largeUnit, safe], highlighted: safe });

  await expect(getMapArea(page, 'Safe')).toBeInViewport({ ratio: 0.9 });
  expect((await measureElement(getMapArea(page, 'Safe'))).width).toBeGreaterThanOrEqual(48);
  const drawing = await page.getByTestId('map-canvas').locator('svg').first().boundingBox();
  expect(Math.max(drawing.width, drawing.height)).toBeLessThan(1000);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('pinching zooms in, and one button shows the whole unit again', async ({ page }) => {
    await openMap(page);
    const kitchen = getMapArea(page, 'Kitchen');
    const { width } = await measureElement(kitchen);
    const getZoom = async () => (await kitchen.boundingBox()).width / width;

    await pinchOpen(page, { x: 150, y: 270 });
    await expect.poll(getZoom).toBeGreaterThan(1.5);

    await getButton(page, 'Show the whole unit').click();
    await expect.poll(getZoom).toBeCloseTo(1);
  });
});
