import { act, screen, waitFor } from 'expo-router/testing-library';

import { buildLabelUrl } from '@/core/labels/labelLink';
import { buildGrant } from '@/testing/createTestRepositories';
import { scanQrCode, setCameraPermission, takePictureAsync } from '@/testing/fakeCamera';
import { buildPhoto } from '@/testing/recordBuilders';
import { renderApp, restartApp } from '@/testing/renderApp';
import { buildSampleGarage, buildSampleInventory } from '@/testing/sampleInventory';
import { pressButton } from '@/testing/screenActions';

const { records, campingBox, kitchenBox } = buildSampleInventory();

async function openCamera(options = {}) {
  const app = await renderApp({
    route: `/item/capture?parentId=${campingBox.id}`,
    records,
    ...options,
  });
  // The fake camera writes no file, so the text of its URI stands for the picture.
  const { moveFromUri, writeFile } = app.services.fileStore;
  app.services.fileStore.moveFromUri = (uri, path) =>
    uri.startsWith('file:') ? writeFile(path, Buffer.from(uri)) : moveFromUri(uri, path);
  return app;
}

async function takeFailingShot(app) {
  jest.spyOn(app.photoStore, 'importImage').mockRejectedValueOnce(new Error('Disk full'));
  await pressButton('Take photo');
  await screen.findByText('1 photo isn’t saved yet');
}

/** Returns the Label ID of the container of each photo. */
function listPhotoLabelIds(app) {
  const inventory = app.store.getInventory();
  return inventory
    .listRecords('photo')
    .map(({ id }) => inventory.getLocation(id).container.labelId)
    .sort();
}

test('saves each shot in the container that was scanned last', async () => {
  const app = await openCamera();

  await pressButton('Take photo');
  await scanQrCode(buildLabelUrl(kitchenBox.qrToken));
  await pressButton('Take photo');

  await screen.findByText('2 items added');
  await waitFor(() => expect(listPhotoLabelIds(app)).toEqual(['B-14', 'K-7']));
});

test('does not switch to a view-only container', async () => {
  const shared = buildSampleGarage();
  const app = await openCamera({
    records: [...records, ...shared.records],
    grants: [buildGrant(shared.garage.id)],
  });

  await scanQrCode(buildLabelUrl(shared.cableBox.qrToken));
  await pressButton('Take photo');

  await waitFor(() => expect(listPhotoLabelIds(app)).toEqual(['B-14']));
});

test('stops at the photo limit and links to Plans', async () => {
  const photos = Array.from({ length: 49 }, () => buildPhoto(campingBox.id));
  await openCamera({ records: [...records, ...photos] });

  await pressButton('Take photo');

  await screen.findByText('The Free plan is limited to 50 photos.');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
});

test('offers the gallery, up to the photo limit, when the camera is denied', async () => {
  setCameraPermission('denied');
  const app = await openCamera({ records: [...records, buildPhoto(kitchenBox.id)] });

  await pressButton('Choose from gallery');

  await waitFor(() => expect(listPhotoLabelIds(app)).toEqual(['B-14', 'K-7']));
  expect(app.services.imagePicker.pickImages).toHaveBeenCalledWith('gallery', 49);
});

test('stays open while the camera is taking a picture', async () => {
  await openCamera();
  takePictureAsync.mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Take photo');

  await pressButton('Close');

  expect(screen).toHavePathname('/item/capture');
});

test('reports a picture that the app lost by going to the background', async () => {
  const { services } = await openCamera();
  takePictureAsync.mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Take photo');

  await act(async () => services.deviceEvents.setInForeground(false));
  await act(async () => services.deviceEvents.setInForeground(true));

  expect(screen.getByText('That photo wasn’t taken')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('saves a failed shot on Retry', async () => {
  const app = await openCamera();
  await takeFailingShot(app);

  await pressButton('Retry');

  await waitFor(() => expect(listPhotoLabelIds(app)).toEqual(['B-14']));
});

test('still reports a failed shot after the camera has closed', async () => {
  const app = await openCamera();
  await takeFailingShot(app);

  await pressButton('Done');

  expect(screen).toHavePathname('/');
  expect(await screen.findByText(/1 photo isn’t saved yet/)).toBeOnTheScreen();
});

test('saves an unfinished shot after a restart', async () => {
  const app = await openCamera();
  await takeFailingShot(app);

  const restartedApp = await restartApp(app);

  await waitFor(() => expect(listPhotoLabelIds(restartedApp)).toEqual(['B-14']));
});
