import { act, screen, waitFor } from 'expo-router/testing-library';

import { ApiError } from '@/services/api/apiError';
import { buildGrant } from '@/testing/createTestRepositories';
import { createTestServices } from '@/testing/createTestServices';
import { createOfflineApi } from '@/testing/offlineApi';
import { buildItem, buildPhoto, buildUnit } from '@/testing/recordBuilders';
import { renderApp } from '@/testing/renderApp';
import { pressButton } from '@/testing/screenActions';

const unit = buildUnit();
const item = buildItem(unit.id, { name: 'Lantern' });
const photo = buildPhoto(item.id);
const records = [unit, item, photo];
const jpegBytes = Buffer.from([0xff, 0xd8, 0xff, 0xd9]);
const photoFiles = { [photo.id]: jpegBytes.toString('base64') };

describe('photo viewer', () => {
  function openViewerWithoutFile(downloadPhoto) {
    const services = createTestServices(createOfflineApi({ downloadPhoto }));
    return renderApp({ route: `/photo/${photo.id}`, records, signedIn: true, services });
  }

  test('deletes the photo with Undo', async () => {
    await renderApp({ route: `/item/${item.id}`, records, photoFiles });
    await pressButton('Photo 1 of 1');

    await pressButton('Delete photo');
    await screen.findByText('Deleted photo');
    expect(screen.queryByRole('button', { name: 'Photo 1 of 1' })).toBeNull();

    await pressButton('Undo');
    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  test('shows a viewer no delete button', async () => {
    await renderApp({
      route: `/photo/${photo.id}`,
      records,
      photoFiles,
      grants: [buildGrant(unit.id)],
    });

    expect(await screen.findByRole('heading', { name: 'Lantern' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
  });

  test('retries a failed download and keeps the file', async () => {
    const downloadPhoto = jest
      .fn()
      .mockRejectedValueOnce(new ApiError('offline', 'no network'))
      .mockResolvedValue(jpegBytes);
    const app = await openViewerWithoutFile(downloadPhoto);

    await pressButton('Retry');

    await waitFor(() => expect(app.photoStore.getPhotoUri(photo.id, 'full')).toBeDefined());
    await waitFor(() => expect(screen.queryByText(/full photo/)).toBeNull());
  });

  test('says that a photo the server lacks is only on another phone', async () => {
    await openViewerWithoutFile(jest.fn().mockRejectedValue(new ApiError('not_found', 'no file')));

    expect(await screen.findByText('This photo is only on another phone')).toBeOnTheScreen();
  });
});

describe('photo section', () => {
  function openItem(options) {
    return renderApp({ route: `/item/${item.id}`, records, signedIn: true, ...options });
  }

  test.each([
    ['On the Free plan, photos stay on this phone.', { plan: 'free', photoFiles }],
    ['1 photo waiting to upload.', { plan: 'plus', photoFiles }],
    ['1 photo is only on another phone.', { plan: 'plus' }],
  ])('shows %j', async (expectedText, options) => {
    await openItem(options);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('queues a failed upload again on Retry', async () => {
    const app = await openItem({ plan: 'plus', photoFiles });
    const { photos } = app.sessionManager.state.getState().accountServices.sync;
    act(() => photos.state.setState({ uploads: { [photo.id]: 'failed' } }));
    await screen.findByText(/1 photo couldn’t be uploaded/);

    await pressButton('Retry');

    expect(await screen.findByText('1 photo waiting to upload.')).toBeOnTheScreen();
  });
});
