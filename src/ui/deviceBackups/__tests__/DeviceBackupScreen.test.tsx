import { act, screen, waitFor } from 'expo-router/testing-library';

import { listConflictCards } from '@/services/sync';
import { createTestDevice } from '@/testing/createTestDevice';
import { buildArea, buildUnit } from '@/testing/recordBuilders';
import { renderSyncedApp } from '@/testing/renderSyncedApp';
import { pressButton } from '@/testing/screenActions';

import { createFakeServer } from '../../../../dev/api.fake';

const unit = buildUnit({ name: 'Garage' });
const area = buildArea(unit.id, { name: 'Camping' });

/** Opens the backup of a conflict in which the other device's area name, "Outdoors", was chosen. */
async function openDeviceBackup() {
  const server = createFakeServer();
  const { user: account } = server.signIn('sam@example.com');
  const otherDevice = await createTestDevice(server, account.id);
  await otherDevice.addRecords(unit, { ...area, name: 'Outdoors' });
  await otherDevice.sync();

  const app = await renderSyncedApp(server, account, { route: '/settings', records: [unit, area] });
  const [card] = listConflictCards(app.store);
  await act(() => app.sync.conflicts.applyChoices([{ card, chosen: 'remote' }]));
  await pressButton(/Before a conflict review/);
  return app;
}

test('shows the unit as the location of an area', async () => {
  await openDeviceBackup();

  expect(await screen.findByText('Garage')).toBeVisible();
});

test('restores the replaced version beside the current one', async () => {
  const { store } = await openDeviceBackup();

  await pressButton('Restore copy');

  await waitFor(() => expect(screen).toHavePathname(`/unit/${unit.id}`));
  expect(store.getInventory().listChildren(unit.id, 'area')).toMatchObject([
    { name: 'Camping' },
    { id: area.id, name: 'Outdoors' },
  ]);
});

test('deleting the backup returns to an empty list in Settings', async () => {
  const { pressDialogButton } = await openDeviceBackup();

  await pressButton('Delete backup');
  await pressDialogButton('Delete backup');

  expect(await screen.findByText(/None so far/)).toBeVisible();
});
