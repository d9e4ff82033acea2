import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { buildGrant } from '@/testing/createTestRepositories';
import { buildPhoto } from '@/testing/recordBuilders';
import { renderApp } from '@/testing/renderApp';
import { buildSampleGarage, buildSampleInventory } from '@/testing/sampleInventory';
import { enterText, failNextWrite, pressButton, pressControl } from '@/testing/screenActions';

const sample = buildSampleInventory();

function openQuickAdd(options = {}) {
  return renderApp({
    route: `/item/new?parentId=${sample.campingBox.id}`,
    records: sample.records,
    ...options,
  });
}

function listNewItems(app) {
  const sampleIds = new Set(sample.records.map(({ id }) => id));
  return app.store
    .getInventory()
    .listRecords('item')
    .filter(({ id }) => !sampleIds.has(id));
}

async function saveAndWaitForClose() {
  await pressButton('Save');
  await waitFor(() => expect(screen).toHavePathname('/'));
}

test('saves the name and the photo in the requested container', async () => {
  const app = await openQuickAdd();

  await pressButton('Camera');
  await screen.findByRole('button', { name: 'Remove photo' });
  await enterText('Name', ' Camp stove ');
  await saveAndWaitForClose();

  const [item] = listNewItems(app);
  expect(item).toMatchObject({ name: 'Camp stove', parentId: sample.campingBox.id });
  expect(app.store.getInventory().listChildren(item.id, 'photo')).toHaveLength(1);
});

test('makes one item for a double tap on Save', async () => {
  const app = await openQuickAdd();
  await enterText('Name', 'Camp stove');

  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await waitFor(() => expect(screen).toHavePathname('/'));

  expect(listNewItems(app)).toHaveLength(1);
});

test('keeps the location and clears the form after "Save, add next"', async () => {
  const app = await openQuickAdd();
  await pressButton('Somewhere else…');
  await pressControl('radio', 'T-2');

  await enterText('Name', 'Pliers');
  await pressButton('Save, add next');
  await waitFor(() => expect(screen.getByLabelText('Name')).toHaveDisplayValue(''));
  await enterText('Name', 'Saw');
  await saveAndWaitForClose();

  expect(listNewItems(app)).toMatchObject([
    { name: 'Pliers', parentId: sample.toolBox.id },
    { name: 'Saw', parentId: sample.toolBox.id },
  ]);
});

test('requires a name when there is no photo', async () => {
  const app = await openQuickAdd();

  await pressButton('Save');

  expect(await screen.findByText(/Enter a name, or add a photo/)).toBeOnTheScreen();
  expect(listNewItems(app)).toEqual([]);
});

test('shows a failed write and keeps the input for another attempt', async () => {
  const app = await openQuickAdd();
  failNextWrite();
  await enterText('Name', 'Camp stove');

  await pressButton('Save');

  expect(await screen.findByText(/That wasn’t saved/)).toBeOnTheScreen();
  expect(listNewItems(app)).toEqual([]);

  await saveAndWaitForClose();

  expect(listNewItems(app)).toMatchObject([{ name: 'Camp stove' }]);
});

test('asks before Cancel discards the input', async () => {
  const app = await openQuickAdd();
  await enterText('Name', 'Camp stove');

  await pressButton('Cancel');
  await app.pressDialogButton('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Camp stove');

  await pressButton('Cancel');
  await app.pressDialogButton('Discard');
  await waitFor(() => expect(screen).toHavePathname('/'));
});

test('asks before the dismiss gesture discards the input', async () => {
  const app = await openQuickAdd();
  await enterText('Name', 'Camp stove');

  const nativeScreen = screen.UNSAFE_getByProps({ preventNativeDismiss: true });
  fireEvent(nativeScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });

  expect(await app.findDialog()).toMatchObject({ title: 'Discard your changes?' });
});

test('blocks the 51st photo on Free with a link to Plans', async () => {
  const photos = Array.from({ length: 50 }, () => buildPhoto(sample.lantern.id));
  const app = await openQuickAdd({ records: [...sample.records, ...photos] });

  await pressButton('Camera');

  expect(await screen.findByText('The Free plan is limited to 50 photos.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
  expect(app.services.imagePicker.pickImages).not.toHaveBeenCalled();
});

test('offers the gallery when the camera is denied', async () => {
  const app = await openQuickAdd();
  app.services.imagePicker.pickImages.mockResolvedValueOnce({ status: 'denied' });

  await pressButton('Camera');
  await pressButton('Choose from gallery');

  expect(await screen.findByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
});

test('links to Settings and saves without a photo when both sources are denied', async () => {
  const app = await openQuickAdd();
  app.services.imagePicker.pickImages.mockResolvedValue({ status: 'denied' });
  await enterText('Name', 'Camp stove');

  await pressButton('Camera');
  await pressButton('Choose from gallery');
  await screen.findByText('Camera and photo access are off');
  await pressButton('Open Settings');
  await saveAndWaitForClose();

  expect(app.services.openSystemSettings).toHaveBeenCalledTimes(1);
  expect(listNewItems(app)).toMatchObject([{ name: 'Camp stove' }]);
});

test('reports a photo that cannot be decoded', async () => {
  const app = await openQuickAdd();
  jest
    .spyOn(app.services.imageCompressor, 'compressImage')
    .mockRejectedValue(new Error('decode failed'));

  await pressButton('Gallery');

  expect(await screen.findByText(/That photo couldn’t be added/)).toBeOnTheScreen();
});

test('asks for a unit when the only unit is view-only', async () => {
  const { garage, records } = buildSampleGarage();
  await renderApp({
    route: `/item/new?parentId=${garage.id}`,
    records,
    grants: [buildGrant(garage.id)],
  });

  await pressButton('Create a unit');

  expect(screen).toHavePathname('/unit/new');
});
