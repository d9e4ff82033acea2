import { createTestRepositories } from '@/testing/createTestRepositories';
import { buildArea, buildContainer, buildItem, buildUnit } from '@/testing/recordBuilders';

const unit = buildUnit();
const area = buildArea(unit.id);
const container = buildContainer(area.id);
const item = buildItem(container.id);
const records = [unit, area, container, item];

async function commitCopyOf(sourceRecords) {
  const { store, repositories } = await createTestRepositories({ records, plan: 'plus' });
  const copy = await repositories.copies.prepareCopy(sourceRecords);
  await repositories.copies.commitCopy(copy);
  return { inventory: store.getInventory(), copies: copy.records };
}

test('a copied tree keeps its relationships', async () => {
  const { inventory, copies } = await commitCopyOf(records);

  expect(inventory.getLocation(copies[3].id)).toEqual({
    unit: copies[0],
    area: copies[1],
    container: copies[2],
  });
});

test('a copy leaves the source records unchanged', async () => {
  const { inventory } = await commitCopyOf(records);

  expect(inventory.listDescendants(unit.id)).toEqual([area, container, item]);
});

test('a copied container has a new QR token', async () => {
  const { inventory } = await commitCopyOf([container]);

  const qrTokens = inventory.listChildren(area.id, 'container').map(({ qrToken }) => qrToken);
  expect(new Set(qrTokens).size).toBe(2);
});

test('a copy of a deleted record is visible', async () => {
  const { inventory } = await commitCopyOf([{ ...item, deleted: true }]);

  expect(inventory.listChildren(container.id, 'item')).toHaveLength(2);
});

test('refuses a destination that does not exist', async () => {
  await expect(commitCopyOf([buildItem('missing-id')])).rejects.toMatchObject({
    code: 'record_not_found',
  });
});

test('refuses an area that overlaps one in the destination unit', async () => {
  await expect(commitCopyOf([area])).rejects.toMatchObject({ code: 'invalid_layout' });
});
