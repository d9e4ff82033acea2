import { act, screen } from 'expo-router/testing-library';

import { formatDateTime } from '@/i18n/dates';
import { listConflictCards } from '@/services/sync';
import { createTestDevice } from '@/testing/createTestDevice';
import { buildContainer, buildItem, buildUnit } from '@/testing/recordBuilders';
import { renderSyncedApp } from '@/testing/renderSyncedApp';
import { pressButton, pressControl } from '@/testing/screenActions';

import { createFakeServer } from '../../../../dev/api.fake';

const unit = buildUnit();
const container = buildContainer(unit.id);
const item = buildItem(container.id, { name: 'Lantern' });

/** This device edits the item's notes and quantity offline, while another runs `changeRemotely`. */
async function renderConflictReview(changeRemotely) {
  const server = createFakeServer();
  const { user: account } = server.signIn('sam@example.com');
  const records = [unit, container, item];
  const app = await renderSyncedApp(server, account, { route: '/sync/conflicts', records });
  const otherDevice = await createTestDevice(server, account.id);
  await otherDevice.sync();

  const pushSpy = jest.spyOn(app.api, 'pushChanges').mockRejectedValue(new Error('offline'));
  await act(async () => {
    await app.repositories.items.updateItem(item, { notes: 'In the pocket', quantity: 2 });
    await changeRemotely(otherDevice);
    await otherDevice.sync();
  });
  pushSpy.mockRestore();
  await app.syncNow();
  return { ...app, otherDevice };
}

describe('fields that both devices changed', () => {
  const editItem = (device) => device.editItem(item.id, { notes: 'In the red tin', quantity: 3 });

  test('Apply stays disabled until every card has a choice', async () => {
    await renderConflictReview(editItem);

    await pressControl('radio', /pocket/);

    expect(screen.getByText('1 of 2 chosen')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });

  test('applies a different side for each field', async () => {
    const { store } = await renderConflictReview(editItem);
    await pressControl('radio', /pocket/);
    await pressControl('radio', /3/);

    await pressButton('Apply');

    await screen.findByText(/Your choices are saved/);
    expect(store.getInventory().getRecord(item.id)).toMatchObject({
      notes: 'In the pocket',
      quantity: 3,
    });
    expect(listConflictCards(store)).toEqual([]);
  });

  test('a choice is cleared when the other device changes the value again', async () => {
    const { otherDevice, syncNow } = await renderConflictReview(editItem);
    await pressControl('radio', /pocket/);

    await otherDevice.editItem(item.id, { notes: 'In the blue bag' });
    await act(() => otherDevice.sync());
    await syncNow();

    expect(await screen.findByText('0 of 2 chosen')).toBeVisible();
  });
});

describe('a container that another device deleted', () => {
  const deleteContainer = (device) => device.deleteRecord(container.id);

  test('names what this device changed inside it', async () => {
    await renderConflictReview(deleteContainer);

    expect(await screen.findByText('Keep it, with your changes inside: Lantern')).toBeVisible();
  });

  test('shows when the server accepted the delete', async () => {
    const { otherDevice } = await renderConflictReview(deleteContainer);

    const { updatedAt } = otherDevice.store.getEntry(container.id).server;
    expect(await screen.findByText(`Another device · ${formatDateTime(updatedAt)}`)).toBeVisible();
  });
});
