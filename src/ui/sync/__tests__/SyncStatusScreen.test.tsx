import { act, screen } from 'expo-router/testing-library';

import { ApiError } from '@/services/api/apiError';
import { buildContainer, buildItem, buildUnit } from '@/testing/recordBuilders';
import { renderApp } from '@/testing/renderApp';
import { renderSyncedApp } from '@/testing/renderSyncedApp';
import { pressButton } from '@/testing/screenActions';
import { seedStore } from '@/testing/seedStore';

import { createFakeServer } from '../../../../dev/api.fake';

const unit = buildUnit();
const item = buildItem(unit.id);

function renderSyncStatus(plan) {
  const server = createFakeServer();
  const { user: account } = server.signIn('sam@example.com', plan);
  return renderSyncedApp(server, account, { route: '/sync', records: [unit, item] });
}

test('support details show the code of the last error', async () => {
  await renderApp({ route: '/sync', records: [unit], signedIn: true });
  await screen.findByText('You’re offline');

  await pressButton('Support details');

  expect(screen.getByText('Error time')).toBeVisible();
  expect(screen.getAllByText('offline')).toHaveLength(2);
});

test.each([
  ['is running', () => new Promise(() => {}), 'Syncing…'],
  [
    'was refused',
    () => Promise.reject(new ApiError('photo_quota_exceeded', 'quota is full')),
    'Some photos didn’t upload',
  ],
])('does not report "synced" while a photo upload %s', async (_, uploadPhoto, expectedHeading) => {
  const { api, photoStore, repositories, syncNow } = await renderSyncStatus('plus');
  jest.spyOn(api, 'uploadPhoto').mockImplementation(uploadPhoto);
  const draft = await photoStore.importImage('camera://photo');

  await act(() => repositories.photos.addPhotos(item.id, [draft]));
  await syncNow();

  expect(await screen.findByText(expectedHeading)).toBeVisible();
});

describe('"Not synced"', () => {
  /** The server rejects two units past the Free plan's limit, one of them with contents. */
  async function openRejectedUnits() {
    const app = await renderSyncStatus('free');
    const garage = buildUnit({ name: 'Garage' });
    const container = buildContainer(garage.id);
    const records = [garage, container, buildItem(container.id), buildUnit({ name: 'Attic' })];
    await act(() => seedStore(app.store, { records }));
    await app.syncNow();
    await pressButton('See the changes');
    return app;
  }

  test('Discard all counts the contents that it would delete', async () => {
    const { findDialog } = await openRejectedUnits();

    await pressButton('Discard all');

    expect(await findDialog()).toMatchObject({
      title: 'Discard 2 changes?',
      message: expect.stringContaining('1 container, 1 item'),
    });
  });

  test('Discard all leaves only what the server accepted', async () => {
    const { pressDialogButton, store } = await openRejectedUnits();

    await pressButton('Discard all');
    await pressDialogButton('Discard');

    await screen.findByText('Nothing is stuck');
    expect(store.getInventory().listUnits()).toMatchObject([{ id: unit.id }]);
  });

  test('Retry all sends every change again', async () => {
    const { api, syncNow } = await openRejectedUnits();
    const pushSpy = jest.spyOn(api, 'pushChanges');

    await pressButton('Retry all');
    await syncNow();

    const [{ changes }] = pushSpy.mock.calls[0];
    expect(changes.filter(({ recordType }) => recordType === 'unit')).toHaveLength(2);
  });
});
