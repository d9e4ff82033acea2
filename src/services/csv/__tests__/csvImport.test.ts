import { previewCsv } from '@/core/csv/__tests__/previewHelpers';
import { planImport } from '@/core/csv/importPlan';
import { groupRowsByLocation } from '@/core/csv/rowGroups';
import { findLayoutProblems } from '@/core/layoutRules';
import { LIMITS } from '@/core/limits';
import { ignoreProgress } from '@/core/progress';
import { RecordStore } from '@/db/recordStore';
import { buildGrant, createTestRepositories } from '@/testing/createTestRepositories';
import { buildArea, buildContainer, buildUnit } from '@/testing/recordBuilders';

import { findImportLimitProblem, readCsvDocument, saveImport } from '../csvImport';

const unit = buildUnit();
const area = buildArea(unit.id, { name: 'Camping' });
const container = buildContainer(area.id, { labelId: 'B-1' });
const NEW_UNIT = { kind: 'new', name: 'Attic' };

async function prepareImport(
  rowsText,
  { destination = { kind: 'existing', unitId: unit.id }, reusesContainers = false, ...seed } = {},
) {
  const context = await createTestRepositories({ records: [unit, area, container], ...seed });
  const { rows } = await previewCsv(`item,area,box\n${rowsText}`);
  const plans = planImport(context.store.getInventory(), groupRowsByLocation(rows), {
    destinations: new Map([['', destination]]),
    reusesContainers,
  });
  return { ...context, plans };
}

async function importRows(rowsText, options) {
  const { store, repositories, plans } = await prepareImport(rowsText, options);
  const records = await saveImport(repositories, plans, ignoreProgress);
  const inventory = store.getInventory();
  const items = records.filter(({ type }) => type === 'item');
  return { inventory, plan: plans[0], locations: items.map(({ id }) => inventory.getLocation(id)) };
}

test('puts items in the existing area of the same name', async () => {
  const { locations } = await importRows('Tent,camping,');

  expect(locations).toEqual([{ unit, area }]);
});

test('creates one container for the rows that share a Label ID', async () => {
  const { locations } = await importRows('Cups,,K-7\nPlates,,k-7');

  expect(locations[0]).toEqual({ unit, container: expect.objectContaining({ labelId: 'K-7' }) });
  expect(locations[1]).toEqual(locations[0]);
});

test('copies a container whose Label ID exists, and reports the Label ID', async () => {
  const { plan, locations } = await importRows('Tent,Camping,b1');

  expect(plan.duplicateLabelIds).toEqual(['B-1']);
  expect(locations[0].container.id).not.toBe(container.id);
  expect(locations[0].container.qrToken).toMatch(/^[0-9a-f]{32}$/);
});

test('uses the existing container on request, and adds no empty area for it', async () => {
  const { inventory, locations } = await importRows('Tent,Loft,B-1', { reusesContainers: true });

  expect(locations).toEqual([{ unit, area, container }]);
  expect(inventory.listRecords('area')).toEqual([area]);
});

test('places new areas on free floor', async () => {
  const { inventory } = await importRows('A,Tools,\nB,Books,\nC,Toys,');

  expect(inventory.listRecords('area')).toHaveLength(4);
  expect(findLayoutProblems(unit, inventory.listRecords('area'))).toEqual([]);
});

test('sends contents to Unsorted when no floor is left', async () => {
  const records = [unit, { ...area, bounds: { x: 0, y: 0, w: 10, h: 10 } }];
  const { plan, locations } = await importRows('Saw,Tools,', { records });

  expect(plan.unplacedAreaNames).toEqual(['Tools']);
  expect(locations).toEqual([{ unit }]);
});

test('sizes a new unit for its areas, up to the area limit', async () => {
  const rowsText = Array.from({ length: 501 }, (_, index) => `Lamp,Room ${index},`).join('\n');
  const { inventory, plan } = await importRows(rowsText, { records: [], destination: NEW_UNIT });

  expect(inventory.listRecords('area')).toHaveLength(LIMITS.areasPerUnit);
  expect(plan.unplacedAreaNames).toEqual(['Room 500']);
});

test('reports the unit limit before saving', async () => {
  const { repositories, plans } = await prepareImport('Lamp,,', { destination: NEW_UNIT });

  expect(findImportLimitProblem(repositories, plans)).toMatchObject({ limit: 'unitCount' });
});

test('refuses a view-only destination', async () => {
  await expect(importRows('Lamp,,', { grants: [buildGrant(unit.id)] })).rejects.toMatchObject({
    code: 'view_only',
  });
});

test('stores a large import in one write', async () => {
  const { storage, repositories, plans } = await prepareImport('Lamp,Loft,L-1\n'.repeat(5000));
  storage.writeCount = 0;

  await saveImport(repositories, plans, ignoreProgress);

  expect(storage.writeCount).toBe(1);
  expect((await RecordStore.open(storage)).getInventory().listRecords('item')).toHaveLength(5000);
});

test('stores and shows nothing when that write fails', async () => {
  const { storage, store, repositories, plans } = await prepareImport('Lamp,Loft,L-1');
  const storedValues = { ...storage.values };
  storage.shouldFailWrite = () => true;

  await expect(saveImport(repositories, plans, ignoreProgress)).rejects.toMatchObject({
    code: 'write_failed',
  });
  expect(storage.values).toEqual(storedValues);
  expect(store.getInventory().listStoredRecords()).toEqual([unit, area, container]);
});

test('refuses an oversized file without reading it', async () => {
  const document = { name: 'a.csv', byteCount: LIMITS.csvBytes + 1, readBytes: jest.fn() };

  await expect(readCsvDocument(document, ignoreProgress)).rejects.toMatchObject({
    code: 'too_large',
  });
  expect(document.readBytes).not.toHaveBeenCalled();
});
