import { buildArea, buildContainer, buildUnit } from '@/testing/recordBuilders';

import { buildInventory } from '../../inventoryIndex';
import { PAPER_SIZES, POINTS_PER_MM } from '../../paperSizes';
import { ignoreProgress } from '../../progress';
import { layOutLabel } from '../labelLayout';
import { listContainersWithin } from '../labelSelection';
import { renderLabelSheetHtml } from '../labelSheetHtml';
import { SHEET_FORMAT_IDS, SHEET_FORMATS } from '../sheetFormats';
import { listSlotPositions, paginateLabels } from '../sheetLayout';

const format = SHEET_FORMATS.avery5160;
const options = { format, skippedCount: 0, offsetMm: { x: 0, y: 0 } };

function buildContainers(count) {
  return Array.from({ length: count }, () => buildContainer('unit'));
}

test('selects each container once, in natural order', () => {
  const unit = buildUnit();
  const area = buildArea(unit.id);
  const tenth = buildContainer(area.id, { labelId: 'Box 10' });
  const second = buildContainer(unit.id, { labelId: 'Box 2' });
  const inventory = buildInventory([unit, area, tenth, second, buildContainer(unit.id)]);

  expect(listContainersWithin(inventory, [area.id, tenth.id, second.id])).toEqual([second, tenth]);
});

test.each(SHEET_FORMAT_IDS)('centres the labels of %s on the paper', (formatId) => {
  const { paperName, origin, labelSize } = SHEET_FORMATS[formatId];
  const lastSlot = listSlotPositions(SHEET_FORMATS[formatId]).at(-1);

  expect(lastSlot.x + labelSize.width + origin.x).toBeCloseTo(PAPER_SIZES[paperName].widthPt, 0);
  expect(lastSlot.y + labelSize.height + origin.y).toBeCloseTo(PAPER_SIZES[paperName].heightPt, 0);
});

test('skips used labels on the first page only', () => {
  const pages = paginateLabels(buildContainers(3), { ...options, skippedCount: 28 });

  expect(pages).toMatchObject([
    [
      { x: 211.5, y: 684 },
      { x: 409.5, y: 684 },
    ],
    [{ x: 13.5, y: 36 }],
  ]);
});

test('moves labels by the printer offset', () => {
  const [[label]] = paginateLabels(buildContainers(1), { ...options, offsetMm: { x: 1, y: -2 } });

  expect(label).toMatchObject({ x: 13.5 + POINTS_PER_MM, y: 36 - 2 * POINTS_PER_MM });
});

test.each([
  ['words', 'B-14', 'Winter coats and boots '.repeat(8)],
  ['one long word', 'W'.repeat(100), 'm'.repeat(200)],
  ['Japanese', '箱-1', '冬物'.repeat(100)],
  ['emoji', 'B-1', '👩‍🔧'.repeat(60)],
])('keeps all of a long text on the label: %s', (_, labelId, name) => {
  const { lines } = layOutLabel(buildContainer('unit', { labelId, name }), format.labelSize);

  const printedText = lines.map((line) => line.text).join('');
  expect(printedText.replaceAll(' ', '')).toBe((labelId + name).replaceAll(' ', ''));
  expect(lines.at(-1).baselineY).toBeLessThan(format.labelSize.height - 2 * POINTS_PER_MM);
});

test('omits the code of a container whose QR label is off', () => {
  const container = buildContainer('unit', { qrEnabled: false });

  expect(layOutLabel(container, format.labelSize).qrCode).toBeUndefined();
});

test('escapes markup in a name', async () => {
  const pages = paginateLabels([buildContainer('unit', { name: '<b>&</b>' })], options);

  const source = await renderLabelSheetHtml({ title: 'Labels', format, pages }, ignoreProgress);

  expect(source).toContain('>&lt;b&gt;&amp;&lt;/b&gt;</text>');
});
