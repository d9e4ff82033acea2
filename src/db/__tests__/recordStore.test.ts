import { createTestRepositories } from '@/testing/createTestRepositories';
import { MemoryStorage } from '@/testing/memoryStorage';
import { buildItem, buildUnit } from '@/testing/recordBuilders';
import { seedStore } from '@/testing/seedStore';

import { planDocument } from '../documents';
import { RecordStore } from '../recordStore';

const unit = buildUnit();
const counterDocument = { key: 'counter', defaultValue: 0 };

test('a reopened store holds the committed records and documents', async () => {
  const { storage } = await createTestRepositories({ records: [unit], plan: 'plus' });

  const store = await RecordStore.open(storage);

  expect(store.getInventory().listUnits()).toEqual([unit]);
  expect(store.getDocument(planDocument)).toBe('plus');
});

test('counts a queued create as unsynced, and lists it as modified only once deleted', async () => {
  const item = buildItem(unit.id);
  const { store, repositories } = await createTestRepositories({ records: [unit, item] });

  await repositories.records.deleteRecords([item.id]);

  expect(store.countUnsyncedEntries()).toBe(2);
  expect(store.listModifiedEntries()).toMatchObject([{ id: item.id }]);
});

test('a commit of 5,000 records is one write', async () => {
  const items = Array.from({ length: 5000 }, () => buildItem(unit.id));

  const { storage } = await createTestRepositories({ records: [unit, ...items] });

  expect(storage.writeCount).toBe(1);
});

test('a failed write rejects and leaves the inventory unchanged', async () => {
  const { storage, store } = await createTestRepositories();
  storage.shouldFailWrite = () => true;

  await expect(seedStore(store, { records: [unit] })).rejects.toMatchObject({
    code: 'write_failed',
  });

  expect(store.getInventory().listUnits()).toEqual([]);
});

test('a later commit does not store the records of a failed one', async () => {
  const { storage, store } = await createTestRepositories();
  storage.shouldFailWrite = (writeIndex) => writeIndex === 0;
  const unitInSameBucket = buildUnit({ id: `other-${unit.id}` });

  await Promise.allSettled([
    seedStore(store, { records: [unitInSameBucket] }),
    seedStore(store, { records: [unit] }),
  ]);

  expect((await RecordStore.open(storage)).getInventory().listUnits()).toEqual([unit]);
});

test('concurrent commits run one after another', async () => {
  const { store } = await createTestRepositories();
  const incrementCounter = () =>
    store.commit(async (transaction) => {
      const count = await Promise.resolve(transaction.getDocument(counterDocument));
      transaction.setDocument(counterDocument, count + 1);
    });

  await Promise.all([incrementCounter(), incrementCounter(), incrementCounter()]);

  expect(store.getDocument(counterDocument)).toBe(3);
});

test('refuses a value whose UTF-8 size Android could not read back', async () => {
  const { store } = await createTestRepositories();
  const item = buildItem(unit.id, { notes: '箱'.repeat(700_000) });

  await expect(seedStore(store, { records: [item] })).rejects.toMatchObject({
    code: 'value_too_large',
  });
});

test('reports a failed read as unreadable', async () => {
  const { storage } = await createTestRepositories({ records: [unit] });
  storage.getMany = () => Promise.reject(new Error('SQLITE_CORRUPT'));

  await expect(RecordStore.open(storage)).rejects.toMatchObject({ code: 'unreadable' });
});

test('refuses a commit after close', async () => {
  const { store } = await createTestRepositories();

  await store.close();

  await expect(seedStore(store, { records: [unit] })).rejects.toMatchObject({
    code: 'write_failed',
  });
});

test.each([
  { code: 'newer_format', values: { formatVersion: '2', 'bucket:1': 'binary' } },
  { code: 'unreadable', values: { formatVersion: '1', 'bucket:1': '[{"id":' } },
  { code: 'unreadable', values: { formatVersion: '1', 'bucket:1': '[null]' } },
  { code: 'unreadable', values: { formatVersion: '1', 'bucket:1': '[{"id":"a"}]' } },
  { code: 'unreadable', values: { 'bucket:1': '[]' } },
])('reports $code for $values and writes nothing', async ({ code, values }) => {
  const storage = new MemoryStorage(values);

  await expect(RecordStore.open(storage)).rejects.toMatchObject({ code });

  expect(storage.writeCount).toBe(0);
});
