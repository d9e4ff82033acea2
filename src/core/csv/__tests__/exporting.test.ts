import fc from 'fast-check';

import { buildArea, buildContainer, buildItem, buildUnit } from '@/testing/recordBuilders';

import { buildInventory } from '../../inventoryIndex';
import { LIMITS } from '../../limits';
import { ignoreProgress } from '../../progress';
import { normalizeTags } from '../../tags';
import { buildCsvExport } from '../exporting';
import { previewCsv } from './previewHelpers';

const HEADER = '\ufeffunit,area,container_label,item,quantity,tags,notes\r\n';
const unit = buildUnit({ name: 'Garage' });

async function exportCsv(records, unitIds = [unit.id]) {
  const options = { unitIds, unnamedItemName: 'Unnamed item' };
  return Buffer.from(
    await buildCsvExport(buildInventory(records), options, ignoreProgress),
  ).toString();
}

test('writes the items of the chosen unit in natural order, after a BOM', async () => {
  const area = buildArea(unit.id, { name: 'Tools' });
  const [box10, box2] = ['Box 10', 'Box 2'].map((labelId) => buildContainer(area.id, { labelId }));
  const otherUnit = buildUnit();
  const items = [
    buildItem(box10.id, { name: 'Saw', tags: ['sharp', 'steel'], notes: 'Old, rusty' }),
    buildItem(box2.id, { name: 'Nails', quantity: 40 }),
    buildItem(otherUnit.id),
  ];

  expect(await exportCsv([unit, otherUnit, area, box10, box2, ...items])).toBe(
    `${HEADER}Garage,Tools,Box 2,Nails,40,,\r\nGarage,Tools,Box 10,Saw,1,sharp;steel,"Old, rusty"\r\n`,
  );
});

test('names an unnamed item', async () => {
  expect(await exportCsv([unit, buildItem(unit.id, { name: '' })])).toContain(',Unnamed item,');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])('writes %j as text', async (notes) => {
  expect(await exportCsv([unit, buildItem(unit.id, { notes })])).toContain(`,"'${notes}"`);
});

test('export then import keeps the exported fields of every item', async () => {
  const token = fc.oneof(
    fc.constantFrom(...',;|\t\n"\'\\=+-@/> ', ' / ', 'pcs', 'Total', 'sep=;', '```', '007', 'é'),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  );
  const text = fc.array(token, { maxLength: 6 }).map((tokens) => tokens.join('').trim());
  const name = text.filter((value) => value !== '');
  const row = fc.record({
    unitName: name,
    areaName: text,
    containerLabel: text,
    name,
    quantity: fc.nat(LIMITS.quantity),
    tags: fc.array(name, { maxLength: 4 }).map(normalizeTags),
    notes: text,
  });

  function buildRecords({ unitName, areaName, containerLabel: labelId, ...itemFields }) {
    const records = [buildUnit({ name: unitName })];
    if (areaName) records.push(buildArea(records.at(-1).id, { name: areaName }));
    if (labelId) records.push(buildContainer(records.at(-1).id, { labelId }));
    return [...records, buildItem(records.at(-1).id, itemFields)];
  }

  const roundTrip = fc.asyncProperty(fc.array(row, { minLength: 1 }), async (rows) => {
    const records = rows.flatMap(buildRecords);
    const unitIds = records.filter(({ type }) => type === 'unit').map(({ id }) => id);

    expect((await previewCsv(await exportCsv(records, unitIds))).rows).toMatchObject(rows);
  });
  await fc.assert(roundTrip, { seed: 20_270_108, numRuns: 500 });
});
