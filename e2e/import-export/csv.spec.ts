import { buildArea, buildItem, buildUnit } from '@/testing/recordBuilders';

import {
  captureSharedFile,
  expect,
  expectNoSeriousViolations,
  openApp,
  pickFiles,
  test,
} from '../support';

const unit = buildUnit();
const area = buildArea(unit.id);
const records = [unit, area, buildItem(area.id, { notes: '=1+1', tags: ['outdoor', 'fragile'] })];
const LANTERN_LINE = `Unit 214,Camping,,Lantern,1,outdoor;fragile,"'=1+1"`;

async function previewFile(page, content) {
  const file = { name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await pickFiles(page.getByRole('button', { name: 'Choose file' }), file);
  await page.getByRole('button', { name: 'Preview' }).click();
}

async function exportCsv(page) {
  await page.goto('/export');
  return captureSharedFile(page.getByRole('button', { name: 'Export CSV' }));
}

test('a row without a name is flagged, two items are added and the rest is unchanged', async ({
  page,
}) => {
  await openApp(page, { route: '/import', records });

  await previewFile(page, 'Item Name,Qty,Room\nTent,2,Camping\n,5,Camping\nSaw,,Tools\n');
  await expect(page.getByText('1 row can’t be imported')).toBeVisible();
  await expect(page.getByText('Line 3: No item name')).toBeVisible();
  await expectNoSeriousViolations(page);
  await page.getByRole('button', { name: 'Import 2 items' }).click();
  await expect(page.getByText('Added 1 area, 2 items.')).toBeVisible();

  const { buffer } = await exportCsv(page);
  expect(buffer.toString().split('\r\n')).toEqual([
    '\ufeffunit,area,container_label,item,quantity,tags,notes',
    LANTERN_LINE,
    'Unit 214,Camping,,Tent,2,,',
    'Unit 214,Tools,,Saw,1,,',
    '',
  ]);
});

test('a double tap imports an exported file once, with its formula still text', async ({
  page,
}) => {
  await openApp(page, { records });
  const { buffer } = await exportCsv(page);

  await page.goto('/import');
  await previewFile(page, buffer);
  await page.getByRole('button', { name: 'Import 1 item' }).dblclick();
  await expect(page.getByRole('heading', { name: 'Preview' })).toBeHidden();

  const lines = (await exportCsv(page)).buffer.toString().trim().split('\r\n');
  expect(lines.slice(1)).toEqual([LANTERN_LINE, LANTERN_LINE]);
});

test('the preview of 10,000 rows mounts only the rows in view', async ({ page }) => {
  const lines = Array.from({ length: 10_000 }, (_, index) => `Book ${index},B-${index % 120}`);
  await openApp(page, { route: '/import' });

  await previewFile(page, ['Name,Box', ...lines].join('\n'));
  await expect(page.getByRole('checkbox', { name: /^Book 0/ })).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(50);
  await page.getByRole('button', { name: 'Import 10,000 items' }).click();

  await expect(page.getByText('Added 1 unit, 120 containers, 10,000 items.')).toBeVisible();
});
