import { buildContainer, buildItem, buildUnit } from '@/testing/recordBuilders';

import { isUnitLocalOnly, summarizeLocalOnlyData } from '..';
import { addPhoto, createScenario, interceptNextPush, syncInOrder } from './syncScenario';

describe('a rejected edit', () => {
  async function rejectEdit() {
    const scenario = await createScenario();
    const membership = await scenario.addMember('edit');
    const { member } = membership;
    await member.editItem(scenario.item.id, { notes: 'from member' });
    await membership.setAccess('view');
    interceptNextPush(member, () => member.editItem(scenario.item.id, { quantity: 3 }));
    await member.sync();
    return { ...scenario, ...membership };
  }

  test('merges back into the pending change with its reason and stays displayed', async () => {
    const { member, item } = await rejectEdit();

    const values = { notes: 'from member', quantity: 3 };
    expect(member.listUnsynced()).toMatchObject([{ action: 'edit', reason: 'forbidden', values }]);
    expect(member.getRecord(item.id)).toMatchObject(values);
  });

  test('is sent again only after Retry', async () => {
    const { phone, member, item, setAccess } = await rejectEdit();
    await setAccess('edit');
    await syncInOrder(member, phone);
    expect(phone.getRecord(item.id)).toMatchObject({ notes: 'original' });

    await member.services.unsynced.retryChanges([item.id]);
    await syncInOrder(member, phone);

    expect(phone.getRecord(item.id)).toMatchObject({ notes: 'from member' });
  });

  test('is sent again with the next edit', async () => {
    const { phone, member, item, setAccess } = await rejectEdit();
    await setAccess('edit');
    await member.sync();

    await member.editItem(item.id, { name: 'Lamp' });
    await syncInOrder(member, phone);

    expect(phone.getRecord(item.id)).toMatchObject({ name: 'Lamp', notes: 'from member' });
  });

  test('does not hold back an unrelated change', async () => {
    const { member } = await rejectEdit();
    const ownUnit = buildUnit();
    await member.addRecords(ownUnit);

    await member.sync();

    expect(member.store.getEntry(ownUnit.id).server).toBeDefined();
  });

  test("shows the server's values again after Discard", async () => {
    const { member, item } = await rejectEdit();

    await member.services.unsynced.discardChanges([item.id]);

    expect(member.getRecord(item.id)).toMatchObject({ notes: 'original', quantity: 1 });
    expect(member.getState()).toMatchObject({ pendingCount: 0, unsyncedCount: 0 });
  });
});

describe('a unit past the plan limit', () => {
  async function rejectSecondUnit() {
    const scenario = await createScenario('free');
    const extraUnit = buildUnit({ name: 'Garage' });
    const extraContainer = buildContainer(extraUnit.id);
    const extraItem = buildItem(extraContainer.id);
    await scenario.phone.addRecords(extraUnit, extraContainer, extraItem);
    await scenario.phone.sync();
    return { ...scenario, extraUnit, extraItem };
  }

  test('stays usable on this phone and is listed once', async () => {
    const { phone, extraUnit, extraItem } = await rejectSecondUnit();

    await phone.editItem(extraItem.id, { notes: 'still editable' });
    await phone.sync();

    expect(isUnitLocalOnly(phone.store, extraUnit.id)).toBe(true);
    expect(phone.listUnsynced()).toMatchObject([
      {
        recordId: extraUnit.id,
        reason: 'plan_limit',
        dependents: [{ type: 'container' }, { type: 'item' }],
      },
    ]);
  });

  test('is sent with its contents after an upgrade', async () => {
    const { server, userId, phone, tablet, extraItem } = await rejectSecondUnit();

    server.setPlan(userId, 'plus');
    await syncInOrder(phone, tablet);

    expect(tablet.getRecord(extraItem.id)).toBeDefined();
  });

  test('is sent after another device deletes a unit', async () => {
    const { phone, tablet, unit, extraItem } = await rejectSecondUnit();

    await tablet.deleteRecord(unit.id);
    await syncInOrder(tablet, phone, tablet);

    expect(tablet.getRecord(extraItem.id)).toBeDefined();
  });

  test('returns an item that was moved into it when it is discarded', async () => {
    const { phone, container, item, extraUnit } = await rejectSecondUnit();
    await phone.moveRecord(item.id, extraUnit.id);

    await phone.services.unsynced.discardChanges([extraUnit.id]);

    expect(phone.getRecord(item.id)).toMatchObject({ parentId: container.id });
    expect(phone.store.listUnsyncedEntries()).toEqual([]);
  });

  test('can be discarded together with a delete that waits for a move into it', async () => {
    const { phone, tablet, container, item, extraUnit } = await rejectSecondUnit();
    await phone.moveRecord(item.id, extraUnit.id);
    await phone.deleteRecord(container.id);

    await phone.services.unsynced.discardChanges([extraUnit.id, container.id]);
    await syncInOrder(phone, tablet);

    expect(tablet.getRecord(item.id)).toMatchObject({ parentId: container.id });
    expect(phone.store.listUnsyncedEntries()).toEqual([]);
  });

  test('is part of the summary of what exists only on this phone', async () => {
    const { phone, item } = await rejectSecondUnit();
    await addPhoto(phone, item.id);
    await phone.sync();

    expect(summarizeLocalOnlyData(phone.store, phone.photoStore)).toEqual({
      unitNames: ['Garage'],
      changeCount: 3,
      conflictCount: 0,
      photoCount: 1,
      backupCount: 0,
    });
  });
});
