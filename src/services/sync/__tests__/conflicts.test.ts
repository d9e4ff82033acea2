import { buildItem } from '@/testing/recordBuilders';

import { createScenario, interceptNextPush, syncInOrder } from './syncScenario';

async function createNotesConflict() {
  const scenario = await createScenario();
  const { phone, tablet, item } = scenario;
  await tablet.editItem(item.id, { notes: 'from tablet' });
  await phone.editItem(item.id, { notes: 'from phone', quantity: 7 });
  await syncInOrder(tablet, phone);
  return scenario;
}

describe('field conflicts', () => {
  test('a field changed on both sides gets a card and shows the local value', async () => {
    const { phone, item } = await createNotesConflict();

    expect(phone.listCards()).toMatchObject([
      { kind: 'field', field: 'notes', localValue: 'from phone', remoteValue: 'from tablet' },
    ]);
    expect(phone.getRecord(item.id)).toMatchObject({ notes: 'from phone' });
    expect(phone.getState()).toMatchObject({ status: 'conflict', conflictCount: 1 });
  });

  test('the other fields of a conflicting change are merged', async () => {
    const { tablet, item } = await createNotesConflict();

    await tablet.sync();

    expect(tablet.getRecord(item.id)).toMatchObject({ notes: 'from tablet', quantity: 7 });
  });

  test.each([
    ['local', 'from phone', 'from tablet'],
    ['remote', 'from tablet', 'from phone'],
  ])('choosing %s keeps "%s" everywhere and reports "%s"', async (chosen, kept, discarded) => {
    const { phone, tablet, item } = await createNotesConflict();
    const pushSpy = jest.spyOn(phone.api, 'pushChanges');

    await phone.resolveAllConflicts(chosen);
    await syncInOrder(phone, tablet);

    expect([phone, tablet].map((device) => device.getRecord(item.id).notes)).toEqual([kept, kept]);
    expect(pushSpy.mock.calls[0][0].changes[0].discardedValues).toEqual({ notes: discarded });
  });

  test('a value typed while the batch is in flight becomes the local value', async () => {
    const { phone, tablet, item } = await createScenario();
    await tablet.editItem(item.id, { notes: 'from tablet' });
    await phone.editItem(item.id, { notes: 'sent' });
    interceptNextPush(phone, () => phone.editItem(item.id, { notes: 'typed later' }));

    await syncInOrder(tablet, phone);

    expect(phone.listCards()).toMatchObject([{ localValue: 'typed later' }]);
  });

  test('a pull refreshes the remote value and an edit the local value', async () => {
    const { phone, tablet, item } = await createNotesConflict();
    await tablet.editItem(item.id, { notes: 'tablet again' });
    await phone.editItem(item.id, { notes: 'phone again' });

    await syncInOrder(tablet, phone);

    expect(phone.listCards()).toMatchObject([
      { localValue: 'phone again', remoteValue: 'tablet again' },
    ]);
  });

  test('equal values close the conflict', async () => {
    const { phone, tablet, item } = await createNotesConflict();
    await tablet.editItem(item.id, { notes: 'from phone' });

    await syncInOrder(tablet, phone);

    expect(phone.getState()).toMatchObject({ status: 'idle', conflictCount: 0 });
  });

  test('a choice on a card that has changed since is not applied', async () => {
    const { phone, tablet, item } = await createNotesConflict();
    const [card] = phone.listCards();
    await tablet.editItem(item.id, { notes: 'unseen' });
    await syncInOrder(tablet, phone);

    const result = await phone.services.conflicts.applyChoices([{ card, chosen: 'local' }]);

    expect(result).toEqual({ staleCount: 1 });
    expect(phone.listCards()).toMatchObject([{ remoteValue: 'unseen' }]);
  });
});

describe('a delete that follows an unseen edit', () => {
  async function deleteAfterEdit() {
    const scenario = await createScenario();
    const { phone, tablet, unit, item } = scenario;
    await tablet.editItem(item.id, { notes: 'from tablet' });
    await phone.deleteRecord(unit.id);
    await syncInOrder(tablet, phone);
    return scenario;
  }

  test('raises one card with the counts of the contents', async () => {
    const { phone, unit } = await deleteAfterEdit();

    expect(phone.listCards()).toMatchObject([
      {
        kind: 'deleted_locally',
        record: { id: unit.id },
        contentCounts: { containerCount: 2, itemCount: 1 },
      },
    ]);
  });

  test('is applied when the user confirms it', async () => {
    const { phone, tablet, unit } = await deleteAfterEdit();

    await phone.resolveAllConflicts('local');
    await syncInOrder(phone, tablet);

    expect(tablet.getRecord(unit.id)).toBeUndefined();
  });

  test('is dropped when the user keeps the record', async () => {
    const { phone, item } = await deleteAfterEdit();

    await phone.resolveAllConflicts('remote');

    expect(phone.getRecord(item.id)).toMatchObject({ notes: 'from tablet' });
  });
});

describe('changes under an unseen delete', () => {
  async function editAfterDelete() {
    const scenario = await createScenario();
    const { phone, tablet, area, container, item } = scenario;
    const newItem = buildItem(container.id);
    await tablet.deleteRecord(container.id);
    await tablet.deleteRecord(area.id);
    await phone.editItem(item.id, { notes: 'from phone' });
    await phone.addRecords(newItem);
    await syncInOrder(tablet, phone);
    return { ...scenario, newItem };
  }

  test('share one card for the outermost deleted record', async () => {
    const { phone, area } = await editAfterDelete();

    expect(phone.listCards()).toMatchObject([
      { kind: 'deleted_remotely', record: { id: area.id }, changedRecords: { length: 2 } },
    ]);
  });

  test('are stored once Keep has undeleted every record above them', async () => {
    const { phone, tablet, item, newItem } = await editAfterDelete();

    await phone.resolveAllConflicts('local');
    await syncInOrder(phone, tablet);

    expect(tablet.getRecord(item.id)).toMatchObject({ notes: 'from phone' });
    expect(tablet.getRecord(newItem.id)).toBeDefined();
  });

  test('are dropped when the user accepts the delete', async () => {
    const { phone, newItem } = await editAfterDelete();

    await phone.resolveAllConflicts('remote');
    await phone.sync();

    expect(phone.getState()).toMatchObject({ status: 'idle', pendingCount: 0 });
    expect(phone.store.getEntry(newItem.id)).toBeUndefined();
  });

  test('are sent without a choice when the other device undoes the delete', async () => {
    const { phone, tablet, container, item } = await createScenario();
    const undo = await tablet.deleteRecord(container.id);
    await phone.editItem(item.id, { notes: 'from phone' });
    await syncInOrder(tablet, phone);

    await undo();
    await syncInOrder(tablet, phone, tablet);

    expect(tablet.getRecord(item.id)).toMatchObject({ notes: 'from phone' });
  });

  test('accepting the delete of a destination reverts only the move', async () => {
    const { phone, tablet, container, emptyContainer, item } = await createScenario();
    await tablet.deleteRecord(emptyContainer.id);
    await phone.editItem(item.id, { notes: 'from phone' });
    await phone.moveRecord(item.id, emptyContainer.id);
    await syncInOrder(tablet, phone);

    await phone.resolveAllConflicts('remote');
    await syncInOrder(phone, tablet);

    expect(tablet.getRecord(item.id)).toMatchObject({
      parentId: container.id,
      notes: 'from phone',
    });
  });
});

describe('a delete above a record whose move was refused', () => {
  async function deleteAfterRefusedMove() {
    const scenario = await createScenario();
    const { phone, tablet, container, emptyContainer, item } = scenario;
    await tablet.deleteRecord(emptyContainer.id);
    await phone.moveRecord(item.id, emptyContainer.id);
    await phone.deleteRecord(container.id);
    await syncInOrder(tablet, phone, tablet);
    return scenario;
  }

  test('waits in "Not synced"', async () => {
    const { phone, tablet, container, item } = await deleteAfterRefusedMove();

    expect(phone.listUnsynced()).toMatchObject([
      { recordId: container.id, action: 'delete', reason: 'waiting_for_move' },
    ]);
    expect(tablet.getRecord(item.id)).toBeDefined();
  });

  test('is sent once the move is stored', async () => {
    const { phone, tablet, container, emptyContainer, item } = await deleteAfterRefusedMove();

    await phone.resolveAllConflicts('local');
    await syncInOrder(phone, tablet);

    expect(tablet.getRecord(container.id)).toBeUndefined();
    expect(tablet.getRecord(item.id)).toMatchObject({ parentId: emptyContainer.id });
  });

  test('needs a new confirmation once the move is discarded', async () => {
    const { phone } = await deleteAfterRefusedMove();

    await phone.resolveAllConflicts('remote');
    await phone.sync();

    expect(phone.listCards()).toMatchObject([
      { kind: 'deleted_locally', contentCounts: { itemCount: 1 } },
    ]);
  });
});
