import { createTestRepositories } from '@/testing/createTestRepositories';
import { buildContainer, buildItem, buildUnit } from '@/testing/recordBuilders';

const unit = buildUnit();
const container = buildContainer(unit.id);
const item = buildItem(unit.id, { quantity: 5, tags: ['Fragile'] });
const records = [unit, container, item];

test('one invalid draft stores none of the items', async () => {
  const { store, repositories } = await createTestRepositories({ records });
  const drafts = [{ name: 'Lamp' }, { name: 'Rug', quantity: -1 }];

  await expect(repositories.items.createItems(container.id, drafts)).rejects.toMatchObject({
    code: 'invalid_field',
  });

  expect(store.getInventory().listChildren(container.id, 'item')).toEqual([]);
});

test('saving a form keeps a field that changed while the form was open', async () => {
  const { store, repositories } = await createTestRepositories({ records });
  await repositories.items.updateItem(item, { notes: 'Changed meanwhile' });

  await repositories.items.updateItem(item, { name: 'Lamp', notes: item.notes });

  expect(store.getInventory().getRecord(item.id)).toMatchObject({
    name: 'Lamp',
    notes: 'Changed meanwhile',
  });
});

test('concurrent quantity adjustments all count', async () => {
  const { store, repositories } = await createTestRepositories({ records });

  await Promise.all(
    [1, 1, 1].map((difference) => repositories.items.adjustQuantity(item.id, difference)),
  );

  expect(store.getInventory().getRecord(item.id)).toMatchObject({ quantity: 8 });
});

test('adding tags skips one that differs only in letter case', async () => {
  const { store, repositories } = await createTestRepositories({ records });

  await repositories.items.addTags([item.id], ['fragile', ' outdoor ']);

  expect(store.getInventory().getRecord(item.id)).toMatchObject({ tags: ['Fragile', 'outdoor'] });
});

test('undo of tagging keeps the tags that the item already had', async () => {
  const { store, repositories } = await createTestRepositories({ records });
  const undo = await repositories.items.addTags([item.id], ['Fragile', 'outdoor']);

  await undo();

  expect(store.getInventory().getRecord(item.id)).toEqual(item);
});

test('moving part of a quantity splits the item', async () => {
  const { store, repositories } = await createTestRepositories({ records });

  await repositories.items.moveQuantity(item.id, 2, container.id);

  expect(store.getInventory().getRecord(item.id)).toMatchObject({ quantity: 3 });
  expect(store.getInventory().listChildren(container.id, 'item')).toMatchObject([
    { name: item.name, tags: item.tags, quantity: 2 },
  ]);
});

test('undo of a partial move merges the pieces again', async () => {
  const { store, repositories } = await createTestRepositories({ records });
  const undo = await repositories.items.moveQuantity(item.id, 2, container.id);

  await undo();

  expect(store.getInventory().listRecords('item')).toEqual([item]);
});
