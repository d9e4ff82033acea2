import type { Locator } from '@playwright/test';
import sharp from 'sharp';

import { buildPhoto } from '@/testing/recordBuilders';
import { buildSampleInventory } from '@/testing/sampleInventory';

import {
  createSidewaysPhoto,
  expect,
  openApp,
  pickFiles,
  pressDialogButton,
  test,
} from '../support';
import { getButton, getTextbox } from '../support/controls';

const { records, campingBox, lantern } = buildSampleInventory();
const containerRoute = `/container/${campingBox.id}`;

async function readImageBytes(image: Locator) {
  const bytes = await image.evaluate(async ({ src }: HTMLImageElement) => {
    const response = await fetch(src);
    return Array.from(new Uint8Array(await response.arrayBuffer()));
  });
  return Buffer.from(bytes);
}

async function dragDown(element: Locator) {
  const { mouse } = element.page();
  await element.hover();
  const { x, y, width, height } = await element.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2, y + height / 2 + 200, { steps: 10 });
  await mouse.up();
}

test('blocks quick add of a 51st photo on Free and leads to Plans', async ({ page }) => {
  const photos = Array.from({ length: 50 }, () => buildPhoto(lantern.id));
  await openApp(page, { records: [...records, ...photos] });

  await page.getByRole('tab', { name: 'Add' }).click();
  await getTextbox(page, 'Name').fill('Camp stove');
  await getButton(page, 'Gallery').click();

  await expect(page.getByRole('alert')).toContainText('The Free plan is limited to 50 photos.');
  await getButton(page, 'See plans').click();
  await expect(page).toHaveURL('/plans?limit=photoCount');
});

test('stores a sideways 12-megapixel photo upright at 2048 px, across a restart', async ({
  page,
}) => {
  await openApp(page, { route: containerRoute, records });
  await getButton(page, 'Add item').click();
  await pickFiles(getButton(page, 'Gallery'), await createSidewaysPhoto());
  await getTextbox(page, 'Name').fill('Camp stove');
  await getButton(page, 'Save').click();
  await expect(page).toHaveURL(containerRoute);

  await page.reload();
  await getButton(page, 'Camp stove').click();
  await getButton(page, 'Photo 1 of 1').click();

  const photo = sharp(await readImageBytes(page.getByRole('img', { name: 'Photo of Camp stove' })));
  const { format, width, height, exif } = await photo.metadata();
  const [topLeftRed, , topLeftBlue] = await photo.raw().toBuffer();
  expect({ format, width, height, exif }).toEqual({
    format: 'jpeg',
    width: 1536,
    height: 2048,
    exif: undefined,
  });
  expect(topLeftRed).toBeGreaterThan(topLeftBlue);
});

test('pages through several photos and zooms on a double tap', async ({ page }) => {
  const photo = await createSidewaysPhoto();
  await openApp(page, { route: `/item/${lantern.id}`, records });
  await getButton(page, 'Add photo').click();
  await pickFiles(getButton(page, 'Choose from gallery'), [photo, photo]);

  await getButton(page, 'Photo 1 of 2').click();
  await getButton(page, 'Next photo').click();
  await expect(page.getByText('Photo 2 of 2')).toBeVisible();
  await page.mouse.dblclick(195, 422);

  const image = page.getByRole('img', { name: 'Photo of Camping lantern' });
  await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(2 * 390);
});

test('closes a sheet on a downward drag', async ({ page }) => {
  await openApp(page, { route: `/item/${lantern.id}`, records });
  await getButton(page, 'Move…').click();

  await dragDown(page.getByRole('heading', { name: 'Move Camping lantern' }));

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('makes one item for a double tap on Save', async ({ page }) => {
  await openApp(page, { route: `/item/new?parentId=${campingBox.id}`, records });
  await getTextbox(page, 'Name').fill('Camp stove');

  await getButton(page, 'Save').dblclick();
  await expect(page.getByText('Added Camp stove to B-14')).toBeVisible();

  await page.goto(containerRoute);
  await expect(getButton(page, 'Camp stove')).toHaveCount(1);
});

test('shows a failed write and keeps the input', async ({ page }) => {
  await openApp(page, { route: '/item/new', records });
  await getTextbox(page, 'Name').fill('Camp stove');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('That wasn’t saved.');
  await expect(getTextbox(page, 'Name')).toHaveValue('Camp stove');
});

test('rejects the quantities -1, 1.5 and blank at the field', async ({ page }) => {
  await openApp(page, { route: `/item/${lantern.id}/edit`, records });
  const message = page.getByText('Enter a whole number from 0 to 1,000,000.');

  for (const quantity of ['-1', '1.5', '']) {
    await getTextbox(page, 'Quantity').fill(quantity);
    await getButton(page, 'Save').click();
    await expect(message).toBeVisible();

    await getTextbox(page, 'Quantity').fill('3');
    await expect(message).toBeHidden();
  }
});

test('asks before a link discards the input of quick add', async ({ page }) => {
  await openApp(page, { route: `/item/new?parentId=${campingBox.id}`, records });
  await getTextbox(page, 'Name').fill('Camp stove');

  await page.getByRole('button', { name: 'Type a list' }).click();
  await pressDialogButton(page, 'Discard');

  await expect(page).toHaveURL(`/item/list?parentId=${campingBox.id}`);
});
