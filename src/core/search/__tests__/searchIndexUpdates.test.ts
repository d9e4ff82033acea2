import fc from 'fast-check';

import { buildArea, buildContainer, buildItem, buildUnit } from '@/testing/recordBuilders';

import { buildInventory, InventoryIndex } from '../../inventoryIndex';
import { SearchIndex } from '../searchIndex';

const WORDS = ['red', 'green', 'blue'];

function buildLargeInventory(itemCount) {
  const unit = buildUnit();
  const items = Array.from({ length: itemCount }, (_, index) =>
    buildItem(unit.id, { name: `Box ${itemCount - index}` }),
  );
  return buildInventory([unit, ...items]);
}

afterEach(() => jest.restoreAllMocks());

test('lets a timer run while it indexes on a slow device', async () => {
  const inventory = buildLargeInventory(2500);
  let currentTime = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (currentTime += 100));
  const timerCallback = jest.fn();
  setTimeout(timerCallback, 0);

  await new SearchIndex(() => inventory).prepare();

  expect(timerCallback).toHaveBeenCalled();
});

test('keeps the natural order across chunks', async () => {
  const inventory = buildLargeInventory(2500);
  const index = new SearchIndex(() => inventory);

  await index.prepare();

  expect(index.search({ query: 'box', limit: 2500 }).rows.map((row) => row.record.name)).toEqual(
    Array.from({ length: 2500 }, (_, rowIndex) => `Box ${rowIndex + 1}`),
  );
});

function createRecordArbitrary(buildRecord, ids, parentIds) {
  return fc
    .record({
      id: fc.constantFrom(...ids),
      parentId: fc.constantFrom(...parentIds),
      word: fc.constantFrom(...WORDS),
      deleted: fc.constantFrom(false, false, false, true),
    })
    .map(({ id, parentId, word, deleted }) =>
      buildRecord(parentId, { id, name: `${word} ${id}`, deleted }),
    );
}

test('equals a fresh index after any creates, renames, moves, deletes and removals', () => {
  const changeArbitrary = fc.record({
    record: fc.oneof(
      createRecordArbitrary((_, fields) => buildUnit(fields), ['u1', 'u2'], ['']),
      createRecordArbitrary(buildArea, ['a1', 'a2'], ['u1', 'u2']),
      createRecordArbitrary(buildContainer, ['c1', 'c2'], ['u1', 'a1', 'a2']),
      createRecordArbitrary(buildItem, ['i1', 'i2', 'i3'], ['u2', 'a1', 'c1', 'c2']),
    ),
    isRemoval: fc.constantFrom(false, false, false, false, true),
    isSearchedAfter: fc.boolean(),
  });

  fc.assert(
    fc.property(fc.array(changeArbitrary, { minLength: 40, maxLength: 60 }), (changes) => {
      const records = new InventoryIndex();
      const getInventory = () => records.createView();
      const index = new SearchIndex(getInventory);
      for (const { record, isRemoval, isSearchedAfter } of changes) {
        records.removeRecords([record.id]);
        if (!isRemoval) records.addRecord(record);
        index.invalidateRecords([record.id]);
        if (!isSearchedAfter) continue;

        const freshIndex = new SearchIndex(getInventory);
        for (const request of WORDS.flatMap((query) => [{ query }, { query, unitId: 'u1' }])) {
          expect(index.search(request)).toEqual(freshIndex.search(request));
        }
      }
    }),
    { seed: 1, numRuns: 50 },
  );
});
