import { act, screen } from 'expo-router/testing-library';

import { listConflictCards } from '@/services/sync';
import { createTestDevice } from '@/testing/createTestDevice';
import { createTestServices } from '@/testing/createTestServices';
import { buildItem, buildUnit } from '@/testing/recordBuilders';
import { renderApp } from '@/testing/renderApp';

import { createFakeServer } from '../../../../dev/api.fake';

const unit = buildUnit();
const item = buildItem(unit.id);

/** Opens conflict review after both devices changed the item's notes and quantity. */
async function renderConflictReview() {
  const server = createFakeServer();
  const { user: account } = server.signIn('sam@example.com');
  const otherDevice = await createTestDevice(server, account.id);
  await otherDevice.addRecords(unit, { ...item, notes: 'In the red tin', quantity: 3 });
  await otherDevice.sync();

  const services = createTestServices(server.createApiClient());
  const app = await renderApp({ route: '/sync/conflicts', account, services });
  const syncNow = () =>
    act(app.sessionManager.state.getState().accountServices.sync.engine.syncNow);
  await syncNow();
  await act(() => app.repositories.items.updateItem(item, { notes: 'In the pocket', quantity: 2 }));
  await syncNow();

  const chooseValue = async (name: RegExp) =>
    app.user.press(await screen.findByRole('radio', { name }));
  return { ...app, otherDevice, syncNow, chooseValue };
}

test('Apply stays disabled until every card has a choice', async () => {
  const { chooseValue } = await renderConflictReview();

  await chooseValue(/pocket/);

  expect(screen.getByText('1 of 2 chosen')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('applies a different side for each field', async () => {
  const { chooseValue, user, store } = await renderConflictReview();
  await chooseValue(/pocket/);
  await chooseValue(/3/);

  await user.press(screen.getByRole('button', { name: 'Apply' }));

  await screen.findByText(/Your choices are saved/);
  expect(store.getInventory().getRecord(item.id)).toMatchObject({
    notes: 'In the pocket',
    quantity: 3,
  });
  expect(listConflictCards(store)).toEqual([]);
});

test('a choice lapses when the other device changes the value again', async () => {
  const { chooseValue, otherDevice, syncNow } = await renderConflictReview();
  await chooseValue(/pocket/);

  await otherDevice.editItem(item.id, { notes: 'In the blue bag' });
  await act(() => otherDevice.sync());
  await syncNow();

  expect(await screen.findByText('0 of 2 chosen')).toBeVisible();
});

test('support details show the code of the last error', async () => {
  const { user } = await renderApp({ route: '/sync', records: [unit], signedIn: true });
  await screen.findByText('You’re offline');

  await user.press(screen.getByRole('button', { name: 'Support details' }));

  expect(screen.getByText('Error time')).toBeVisible();
  expect(screen.getAllByText('offline')).toHaveLength(2);
});
