import { deviceBackupsDocument } from '@/services/sync/backups/backupFormat';
import { countChanges } from '@/services/sync/engine/syncState';
import { listConflictCards } from '@/services/sync/review/conflictCards';
import { listUnsyncedChanges } from '@/services/sync/review/unsyncedChanges';
import { checkpointDocument, inFlightBatchDocument } from '@/services/sync/syncDocuments';
import { MemoryStorage } from '@/testing/memoryStorage';

import { planDocument, recentLocationsDocument, unitGrantsDocument } from '../documents';
import { RecordStore } from '../recordStore';
// Phones hold data like this. Never regenerate the file: migrate it and add one for the new format.
import storedValues from './fixtures/formatVersion1.json';

let storage;
let store;

beforeEach(async () => {
  storage = new MemoryStorage(storedValues);
  store = await RecordStore.open(storage);
});

function findRecord(type, name) {
  const records = store.getInventory().listRecords(type);
  return records.find((record) => record.name === name);
}

describe('a device store of format version 1', () => {
  test('holds records of every type', () => {
    const unit = findRecord('unit', 'Unit 214');

    expect(store.getInventory().getTotals(unit.id)).toMatchObject({
      areaCount: 1,
      containerCount: 1,
      itemCount: 4,
      photoCount: 1,
      valueCents: 24_000,
    });
  });

  test('shows the in-flight and the pending edit of one record', () => {
    expect(findRecord('item', 'Stove')).toMatchObject({ quantity: 4, notes: 'Needs gas' });
  });

  test('shows a pending create and hides a pending delete', () => {
    expect(findRecord('item', 'Étagère')).toBeDefined();
    expect(findRecord('item', 'Tarp')).toBeUndefined();
  });

  test('keeps every unacknowledged change', () => {
    expect(countChanges(store)).toEqual({ pendingCount: 5, conflictCount: 2, unsyncedCount: 1 });
  });

  test('keeps both values of a field conflict', () => {
    expect(listConflictCards(store)).toContainEqual(
      expect.objectContaining({ localValue: 'from phone', remoteValue: 'from tablet' }),
    );
  });

  test('keeps an item that was added to a remotely deleted container', () => {
    const card = listConflictCards(store).find(({ kind }) => kind === 'deleted_remotely');

    expect(card).toMatchObject({
      record: { labelId: 'B-2' },
      changedRecords: [{ name: 'Compass' }],
    });
  });

  test('keeps a rejected unit with its reason', () => {
    expect(listUnsyncedChanges(store)).toMatchObject([
      { record: { name: 'Shed' }, reason: 'plan_limit' },
    ]);
  });

  test('keeps the unanswered batch', () => {
    expect(store.getDocument(inFlightBatchDocument).changes).toMatchObject([
      { fields: { quantity: { baseValue: 1, newValue: 4 } } },
    ]);
  });

  test('keeps the other documents', () => {
    const unitId = findRecord('unit', 'Unit 214').id;

    expect(store.getDocument(planDocument)).toBe('plus');
    expect(store.getDocument(unitGrantsDocument)[unitId].access).toBe('owner');
    expect(store.getDocument(recentLocationsDocument)[0]).toBe(unitId);
    expect(store.getDocument(checkpointDocument).cursor).toEqual(expect.any(String));
    expect(store.getDocument(deviceBackupsDocument)).toMatchObject([{ reason: 'conflict' }]);
  });

  test('has each entry in the bucket that this version writes it to', async () => {
    const entries = store.listEntries();

    for (const { id } of entries) await store.commit((transaction) => transaction.removeEntry(id));

    expect((await RecordStore.open(storage)).listEntries()).toEqual([]);
  });
});
