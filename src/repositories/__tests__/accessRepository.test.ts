import { buildGrant, createTestRepositories } from '@/testing/createTestRepositories';
import {
  buildArea,
  buildContainer,
  buildItem,
  buildPhoto,
  buildUnit,
} from '@/testing/recordBuilders';

const unit = buildUnit();
const container = buildContainer(unit.id);
const item = buildItem(unit.id, { quantity: 2 });
const records = [unit, container, item];

function buildPhotos(count: number, bytes = 1000) {
  return Array.from({ length: count }, () => buildPhoto(item.id, { bytes }));
}

async function copyRecords({ copies }, sourceRecords) {
  await copies.commitCopy(await copies.prepareCopy(sourceRecords));
}

const PHOTO_WRITES = {
  addPhotos: ({ photos }) => photos.addPhotos(item.id, buildPhotos(1)),
  createItems: ({ items }) => items.createItems(unit.id, [{ name: 'Rug', photos: buildPhotos(1) }]),
  commitCopy: (repositories) => copyRecords(repositories, buildPhotos(1)),
};

const EDITOR_WRITES = {
  ...PHOTO_WRITES,
  updateUnit: ({ units }) => units.updateUnit(unit, { name: 'Garage' }),
  saveAreas: ({ areas }) => areas.saveAreas(unit.id, [{ values: buildArea(unit.id) }]),
  createContainers: ({ containers }) => containers.createContainers(unit.id, [{ labelId: 'B-2' }]),
  updateContainer: ({ containers }) => containers.updateContainer(container, { name: 'Books' }),
  updateItem: ({ items }) => items.updateItem(item, { name: 'Lamp' }),
  adjustQuantity: ({ items }) => items.adjustQuantity(item.id, 1),
  addTags: ({ items }) => items.addTags([item.id], ['outdoor']),
  moveQuantity: ({ items }) => items.moveQuantity(item.id, 1, container.id),
  moveRecords: (repositories) => repositories.records.moveRecords([item.id], container.id),
  deleteRecords: (repositories) => repositories.records.deleteRecords([item.id]),
};

describe('access', () => {
  test.each(Object.entries(EDITOR_WRITES))('refuses %s for a viewer', async (_name, write) => {
    const { repositories } = await createTestRepositories({
      records,
      grants: [buildGrant(unit.id)],
    });

    await expect(write(repositories)).rejects.toMatchObject({ code: 'view_only' });
  });

  const grants = [buildGrant(unit.id, { access: 'edit' })];

  test.each(Object.entries(EDITOR_WRITES))('commits %s for an editor', async (_name, write) => {
    const { store, repositories } = await createTestRepositories({ records, grants });
    const initialInventory = store.getInventory();

    await write(repositories);

    expect(store.getInventory()).not.toBe(initialInventory);
  });

  test('an editor cannot delete the unit', async () => {
    const { repositories } = await createTestRepositories({ records, grants });

    await expect(repositories.records.deleteRecords([unit.id])).rejects.toMatchObject({
      code: 'owner_only',
    });
  });

  test('an editor cannot move a record into their own unit', async () => {
    const ownUnit = buildUnit();
    const { repositories } = await createTestRepositories({
      records: [...records, ownUnit],
      grants,
    });

    await expect(repositories.records.moveRecords([item.id], ownUnit.id)).rejects.toMatchObject({
      code: 'owner_only',
    });
  });
});

describe('limits', () => {
  test('Free refuses a second unit', async () => {
    const { repositories } = await createTestRepositories({ records });

    await expect(repositories.units.createUnit(unit)).rejects.toMatchObject({
      problem: { limit: 'unitCount' },
    });
  });

  test.each(Object.entries(PHOTO_WRITES))(
    'Free refuses a 51st photo by %s',
    async (_name, write) => {
      const { repositories } = await createTestRepositories({
        records: [...records, ...buildPhotos(50)],
      });

      await expect(write(repositories)).rejects.toMatchObject({ problem: { limit: 'photoCount' } });
    },
  );

  test('Plus refuses a photo past 250 MB', async () => {
    const { repositories } = await createTestRepositories({
      records: [...records, ...buildPhotos(25, 10_000_000)],
      plan: 'plus',
    });

    await expect(PHOTO_WRITES.addPhotos(repositories)).rejects.toMatchObject({
      problem: { limit: 'photoBytes' },
    });
  });

  test('undo cannot restore a unit past the limit', async () => {
    const { repositories } = await createTestRepositories({ records });
    const undo = await repositories.records.deleteRecords([unit.id]);
    await repositories.units.createUnit(unit);

    await expect(undo()).rejects.toMatchObject({ problem: { limit: 'unitCount' } });
  });

  test('undo cannot restore an item whose photos exceed the limit', async () => {
    const { repositories } = await createTestRepositories({
      records: [...records, ...buildPhotos(1)],
    });
    const undo = await repositories.records.deleteRecords([item.id]);
    await repositories.photos.addPhotos(container.id, buildPhotos(50));

    await expect(undo()).rejects.toMatchObject({ problem: { limit: 'photoCount' } });
  });

  test('an account over its limits can still add an item without a photo', async () => {
    const { repositories } = await createTestRepositories({
      records: [...records, buildUnit(), ...buildPhotos(60)],
    });

    await expect(repositories.items.createItems(unit.id, [{ name: 'Rug' }])).resolves.toHaveLength(
      1,
    );
  });

  test('a shared unit does not count toward the usage of a member', async () => {
    const { repositories } = await createTestRepositories({
      records: [...records, ...buildPhotos(3)],
      grants: [buildGrant(unit.id)],
    });

    expect(repositories.access.getUsage()).toMatchObject({ unitCount: 0, photoCount: 0 });
  });

  test('a photo in a shared unit counts toward the quota of its owner', async () => {
    const grants = [buildGrant(unit.id, { access: 'edit', ownerPhotoCount: 1000 })];
    const { repositories } = await createTestRepositories({ records, grants });

    await expect(PHOTO_WRITES.addPhotos(repositories)).rejects.toMatchObject({
      problem: { limit: 'photoCount', isOwnPlan: false },
    });
  });

  test('unsent photos in all units of one owner count toward that quota', async () => {
    const otherUnit = buildUnit();
    const otherItem = buildItem(otherUnit.id);
    const { repositories } = await createTestRepositories({
      records: [...records, otherUnit, otherItem, buildPhoto(otherItem.id)],
      grants: [unit, otherUnit].map(({ id }) =>
        buildGrant(id, { access: 'edit', ownerPhotoCount: 999 }),
      ),
    });

    await expect(PHOTO_WRITES.addPhotos(repositories)).rejects.toMatchObject({
      problem: { limit: 'photoCount' },
    });
  });

  test('an editor can undo an unsent delete while the owner is at the photo limit', async () => {
    const photo = buildPhoto(item.id);
    const grants = [buildGrant(unit.id, { access: 'edit', ownerPhotoCount: 1000 })];
    const { store, repositories } = await createTestRepositories({ grants });
    await store.commit((transaction) => {
      for (const record of [...records, photo]) {
        transaction.setEntry({ id: record.id, server: { ...record, unitId: unit.id } });
      }
    });
    const undo = await repositories.records.deleteRecords([item.id]);

    await undo();

    expect(store.getInventory().getRecord(photo.id)).toBeDefined();
  });

  test('a copy cannot give a unit more than 500 areas', async () => {
    const { repositories } = await createTestRepositories({ records });
    const areas = Array.from({ length: 501 }, () => buildArea(unit.id));

    expect(repositories.copies.checkCopy(areas)).toEqual({ code: 'area_limit' });
  });
});
