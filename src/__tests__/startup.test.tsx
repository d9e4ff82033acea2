import { userEvent } from '@testing-library/react-native';
import { screen, waitFor } from 'expo-router/testing-library';

import { createTestServices } from '@/testing/createTestServices';
import { mountApp, renderApp, restartApp } from '@/testing/renderApp';
import { buildSampleInventory } from '@/testing/sampleInventory';
import { seedDevice } from '@/testing/seedDevice';

const { records, campingBox } = buildSampleInventory();

async function createSeededDevice() {
  const services = createTestServices();
  await seedDevice(services, { records });
  return { services, storage: services.openStorage('inventory-signed-out') };
}

test('shows Welcome only until the user continues', async () => {
  const app = await renderApp({ preferences: { hasCompletedWelcome: false } });

  await app.user.press(await screen.findByRole('button', { name: 'Continue without an account' }));
  await screen.findByText('Create your first unit.');
  await restartApp(app);

  expect(await screen.findByText('Create your first unit.')).toBeVisible();
});

test('opens the container of a label link from a cold start', async () => {
  await renderApp({ records, route: `/label/${campingBox.qrToken}` });

  await waitFor(() => expect(screen).toHavePathname(`/container/${campingBox.id}`));
});

test.each([
  [{ formatVersion: '2' }, 'Update Stowmap to open your inventory'],
  [{ 'bucket:0': '[{"id":' }, 'Your inventory could not be opened'],
])('leaves stored data with %j untouched and says why', async (storedValues, expectedTitle) => {
  const { services, storage } = await createSeededDevice();
  const expectedValues = { ...Object.assign(storage.values, storedValues) };

  mountApp(services);

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeVisible();
  expect(storage.values).toEqual(expectedValues);
});

test('opens the inventory on Retry after a read error', async () => {
  const { services, storage } = await createSeededDevice();
  jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  mountApp(services);

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('button', { name: /^Unit 214/ })).toBeVisible();
});
