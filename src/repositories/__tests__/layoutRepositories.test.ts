import { createTestRepositories } from '@/testing/createTestRepositories';
import { buildArea, buildItem, buildUnit } from '@/testing/recordBuilders';

const unit = buildUnit();
const camping = buildArea(unit.id, { name: 'Camping', bounds: { x: 0, y: 0, w: 4, h: 4 } });
const tools = buildArea(unit.id, { name: 'Tools', bounds: { x: 6, y: 6, w: 4, h: 4 } });
const item = buildItem(camping.id);
const campingDeletion = { areaId: camping.id, keepContents: true };

async function createFixture(records = [unit, camping, tools, item]) {
  const { storage, store, repositories } = await createTestRepositories({ records });
  const listAreas = () => store.getInventory().listChildren(unit.id, 'area');
  return { ...repositories, ...store.getInventory(), storage, listAreas };
}

function buildChange(original, overrides) {
  return { original, values: { ...original, ...overrides } };
}

describe('saveAreas', () => {
  test('swaps two areas', async () => {
    const { areas, listAreas } = await createFixture();

    await areas.saveAreas(unit.id, [
      buildChange(camping, { bounds: tools.bounds }),
      buildChange(tools, { bounds: camping.bounds }),
    ]);

    expect(listAreas().map(({ bounds }) => bounds)).toEqual([tools.bounds, camping.bounds]);
  });

  test('gives the floor of a deleted area to a new one in a single write', async () => {
    const { areas, listAreas, storage } = await createFixture();
    const writeCountBefore = storage.writeCount;

    await areas.saveAreas(unit.id, [{ values: { ...camping, name: 'Books' } }], [campingDeletion]);

    expect(listAreas().map(({ name }) => name)).toEqual(['Books', 'Tools']);
    expect(storage.writeCount).toBe(writeCountBefore + 1);
  });

  test('deletes nothing when another change is invalid', async () => {
    const { areas, listAreas } = await createFixture();

    await expect(
      areas.saveAreas(unit.id, [{ values: tools }], [campingDeletion]),
    ).rejects.toMatchObject({
      code: 'invalid_layout',
    });

    expect(listAreas()).toEqual([camping, tools]);
  });

  test('Undo reverts a creation, a move and a deletion', async () => {
    const { areas, listAreas, getRecord } = await createFixture();
    const changes = [buildChange(tools, { bounds: camping.bounds }), { values: tools }];
    const undo = await areas.saveAreas(unit.id, changes, [campingDeletion]);

    await undo();

    expect(listAreas()).toEqual([camping, tools]);
    expect(getRecord(item.id)).toEqual(item);
  });

  test('saves the other changes when an edited area was deleted meanwhile', async () => {
    const { areas, records, listAreas } = await createFixture();
    await records.deleteRecords([camping.id]);

    await areas.saveAreas(unit.id, [
      buildChange(camping, { name: 'Tents' }),
      buildChange(tools, { name: 'Workshop' }),
    ]);

    expect(listAreas()).toEqual([{ ...tools, name: 'Workshop' }]);
  });

  test('renames an area that a merge left overlapping', async () => {
    const { areas, getRecord } = await createFixture([unit, camping, buildArea(unit.id)]);

    await areas.saveAreas(unit.id, [buildChange(camping, { name: 'Tents' })]);

    expect(getRecord(camping.id).name).toBe('Tents');
  });
});

describe('updateUnit', () => {
  test('refuses a size that leaves an area outside the unit', async () => {
    const { units, getRecord } = await createFixture();

    await expect(units.updateUnit(unit, { widthFt: 8 })).rejects.toMatchObject({
      problem: { code: 'invalid_layout', areaName: 'Tools' },
    });

    expect(getRecord(unit.id)).toEqual(unit);
  });

  test('moves no area when the grid changes', async () => {
    const { units, listAreas } = await createFixture();

    await units.updateUnit(unit, { gridFt: 2.5 });

    expect(listAreas()).toEqual([camping, tools]);
  });
});
