import { createTestRepositories } from '@/testing/createTestRepositories';
import { buildArea, buildContainer, buildItem, buildUnit } from '@/testing/recordBuilders';

const unit = buildUnit();
const area = buildArea(unit.id);
const container = buildContainer(area.id);
const item = buildItem(container.id);
const records = [unit, area, container, item];

test('deleting a filled area leaves no visible orphan', async () => {
  const { store, repositories } = await createTestRepositories({ records });

  await repositories.records.deleteRecords([area.id]);

  expect(records.filter(({ id }) => store.getInventory().getRecord(id))).toEqual([unit]);
});

test('keeping the contents moves them up a level', async () => {
  const { store, repositories } = await createTestRepositories({ records });

  await repositories.records.deleteRecords([container.id], { keepContents: true });

  expect(store.getInventory().getLocation(item.id)).toEqual({ unit, area });
});

test('kept contents skip an ancestor that is deleted in the same write', async () => {
  const { store, repositories } = await createTestRepositories({ records });

  await repositories.records.deleteRecords([container.id, area.id], { keepContents: true });

  expect(store.getInventory().getLocation(item.id)).toEqual({ unit });
});

test.each([true, false])('undo reverts a delete with keepContents %s', async (keepContents) => {
  const { store, repositories } = await createTestRepositories({ records });
  const undo = await repositories.records.deleteRecords([container.id, area.id], { keepContents });

  await undo();

  expect(store.getInventory().listDescendants(unit.id)).toEqual([area, container, item]);
});

test('undo refuses to restore an area onto occupied floor', async () => {
  const { repositories } = await createTestRepositories({ records });
  const undo = await repositories.records.deleteRecords([area.id]);
  await repositories.areas.saveAreas(unit.id, [{ values: area }]);

  await expect(undo()).rejects.toMatchObject({ code: 'invalid_layout' });
});

test('an item stays in its container when both are moved', async () => {
  const { store, repositories } = await createTestRepositories({ records });

  await repositories.records.moveRecords([item.id, container.id], unit.id);

  expect(store.getInventory().getLocation(item.id)).toEqual({
    unit,
    container: { ...container, parentId: unit.id },
  });
});

test('undo returns a moved record to its source', async () => {
  const { store, repositories } = await createTestRepositories({ records });
  const undo = await repositories.records.moveRecords([item.id], unit.id);

  await undo();

  expect(store.getInventory().getRecord(item.id)).toEqual(item);
});

test('undo of a move skips a record that was moved again', async () => {
  const { store, repositories } = await createTestRepositories({ records });
  const undo = await repositories.records.moveRecords([item.id], unit.id);
  await repositories.records.moveRecords([item.id], area.id);

  await undo();

  expect(store.getInventory().getRecord(item.id)).toMatchObject({ parentId: area.id });
});

test('refuses to move a container into a container', async () => {
  const { repositories } = await createTestRepositories({ records });

  await expect(
    repositories.records.moveRecords([container.id], container.id),
  ).rejects.toMatchObject({
    code: 'invalid_parent',
  });
});
