import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { getLabelsPerPage, SHEET_FORMAT_IDS, SHEET_FORMATS } from '@/core/labels/sheetFormats';
import { SHEET_FORMAT_TEXT } from '@/i18n/labels';
import { buildArea, buildContainer, buildItem, buildUnit } from '@/testing/recordBuilders';

import { capturePrintJob, expect, openApp, test } from '../support';
import { getButton } from '../support/controls';
import { RASTER_DPI, renderPdf } from '../support/pdf';
import { decodeQrCodes } from '../support/qrCodes';

const PIXELS_PER_MM = RASTER_DPI / 25.4;
/** The distance from the corner of a 5160 label to the corner of its QR code. */
const QR_INSET_PX = 0.09 * RASTER_DPI;
const MARKUP_NAME = '<b>Tom & Jerry</b>';

const unit = buildUnit();

/** Avery's dimensions in inches, stated independently of the app's table. */
function get5160Region(slotIndex: number) {
  return {
    left: Math.round((0.1875 + (slotIndex % 3) * 2.75) * RASTER_DPI),
    top: (0.5 + Math.floor(slotIndex / 3)) * RASTER_DPI,
    width: Math.round(2.625 * RASTER_DPI),
    height: RASTER_DPI,
  };
}

function buildBoxes(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildContainer(unit.id, { labelId: `B-${index + 1}`, name: `Books ${index + 1}` }),
  );
}

function openLabels(page: Page, containers) {
  return openApp(page, { route: `/labels?recordIds=${unit.id}`, records: [unit, ...containers] });
}

async function printToPdf(page: Page) {
  return renderPdf(page, await capturePrintJob(getButton(page, 'Print')));
}

test('prints each 5160 label within 0.5 mm, with the code of the container it names', async ({
  page,
}) => {
  const boxes = buildBoxes(120);
  await openLabels(page, boxes);

  const pdf = await printToPdf(page);

  expect(pdf.pageCount).toBe(4);
  for (const pageNumber of [1, 2, 3, 4]) {
    const codes = await decodeQrCodes(pdf.rasterizePage(pageNumber));
    expect(codes).toHaveLength(30);
    for (const [slotIndex, box] of boxes.slice((pageNumber - 1) * 30, pageNumber * 30).entries()) {
      const region = get5160Region(slotIndex);
      const { x, y } = codes.find(({ text }) => text === `stowmap://label/${box.qrToken}`);
      const errorPx = Math.hypot(x - region.left - QR_INSET_PX, y - region.top - QR_INSET_PX);
      expect(errorPx / PIXELS_PER_MM, `position error of ${box.labelId}`).toBeLessThan(0.5);
      expect(pdf.readRegionText(pageNumber, region)).toBe(`${box.labelId} ${box.name}`);
    }
  }
});

test('prints no blank page on any sheet', async ({ page }) => {
  await openLabels(page, buildBoxes(42));

  for (const formatId of SHEET_FORMAT_IDS) {
    await page.getByRole('button', { name: /^(Avery|Plain)/ }).click();
    await page.getByRole('radio', { name: SHEET_FORMAT_TEXT[formatId].name }).click();
    await expect(
      page.getByRole('button', { name: SHEET_FORMAT_TEXT[formatId].name }),
    ).toBeVisible();

    const expectedPageCount = Math.ceil(42 / getLabelsPerPage(SHEET_FORMATS[formatId]));
    expect((await printToPdf(page)).pageCount, formatId).toBe(expectedPageCount);
  }
});

test('fits long and non-Latin names inside their labels', async ({ page }) => {
  const names = [
    'Winter coats and boots '.repeat(8),
    'W'.repeat(200),
    'Шерстяные вещи '.repeat(13),
    '冬物衣類'.repeat(50),
    '겨울 이불과 베개',
  ];
  await openLabels(
    page,
    names.map((name, index) => buildContainer(unit.id, { labelId: `B-${index}`, name })),
  );

  const pdf = await printToPdf(page);

  const image = pdf.rasterizePage(1);
  for (const [index, name] of names.entries()) {
    const region = get5160Region(index);
    const label = await sharp(image).extract(region).toBuffer();
    const { info: ink } = await sharp(label).trim().toBuffer({ resolveWithObject: true });
    const [left, top] = [-ink.trimOffsetLeft, -ink.trimOffsetTop];
    const margins = [left, top, region.width - left - ink.width, region.height - top - ink.height];
    expect(Math.min(...margins) / PIXELS_PER_MM, name).toBeGreaterThan(2);
    expect(pdf.readRegionText(1, region).replaceAll(' ', '')).toBe(
      `B-${index}${name.replaceAll(' ', '')}`,
    );
  }
});

test('prints markup on a label as typed', async ({ page }) => {
  await openLabels(page, [buildContainer(unit.id, { labelId: MARKUP_NAME, name: MARKUP_NAME })]);

  const pdf = await printToPdf(page);

  expect(pdf.readRegionText(1, get5160Region(0))).toBe(`${MARKUP_NAME} ${MARKUP_NAME}`);
});

test('prints markup in every field of the report as typed, with its totals', async ({ page }) => {
  const fields = ['Unit', 'Area', 'Label', 'Box', 'Item', 'Tag', 'Notes'];
  const [unitName, areaName, labelId, boxName, name, tag, notes] = fields.map(
    (field) => `${field} ${MARKUP_NAME}`,
  );
  const area = buildArea(unit.id, { name: areaName });
  const box = buildContainer(area.id, { labelId, name: boxName });
  const item = buildItem(box.id, { name, tags: [tag], notes, quantity: 3, valueCents: 1250 });
  await openApp(page, {
    route: `/unit/${unit.id}/report`,
    records: [{ ...unit, name: unitName }, area, box, item],
  });

  const text = (await printToPdf(page)).readText();

  for (const field of fields) expect(text).toContain(`${field} ${MARKUP_NAME}`);
  expect(text).toContain('Total value $37.50');
});
