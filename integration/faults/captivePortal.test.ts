import { createHttpApiClient } from '@/services/api/httpApiClient';
import { createTestDevice } from '@/testing/createTestDevice';
import { buildItem, buildPhoto, buildUnit } from '@/testing/recordBuilders';
import { startHttpServer } from '@/testing/startHttpServer';

import { listItemNames, readServerInventory } from '../support/backend';
import { createFetchUploader, startGoBackend, type GoBackend } from '../support/goBackend';

const PORTAL_ERROR = { code: 'unexpected_response' };

let backend: GoBackend;
beforeAll(async () => {
  backend = await startGoBackend();
});
afterAll(() => backend.dispose());

async function createEditorDevice() {
  const owner = await createTestDevice(backend, (await backend.createUser('premium')).id);
  const unit = buildUnit();
  const item = buildItem(unit.id);
  const photo = buildPhoto(item.id);
  await owner.addRecords(unit, item, photo);
  await owner.sync();

  const { id, email } = await backend.createUser('free');
  const device = await createTestDevice(backend, id);
  const share = await owner.api.createShare(unit.id, { email, access: 'edit' });
  await device.api.acceptInvitation(share.id);
  await device.sync();
  return { device, item, photo };
}

describe.each([200, 401, 403])('a captive portal that answers HTML with status %i', (status) => {
  let portal;
  beforeAll(async () => {
    portal = await startHttpServer(() => ({ status, body: '<html>Accept the terms</html>' }));
  });
  afterAll(() => portal.close());

  async function createDeviceBehindPortal() {
    const { device, item, photo } = await createEditorDevice();
    const directApi = { ...device.api };
    const portalClient = createHttpApiClient({
      baseUrl: portal.baseUrl,
      tokenStore: backend.tokenStore,
      fileUploader: createFetchUploader(device.fileStore),
    });
    Object.assign(device.api, portalClient.getAccountApi(device.userId));
    return { device, item, photo, leavePortal: () => Object.assign(device.api, directApi) };
  }

  test('fails a pull, removes nothing and keeps the session', async () => {
    const { device } = await createDeviceBehindPortal();
    const storedValues = { ...device.storage.values };

    expect(await device.trySync()).toMatchObject({ status: 'error', lastError: PORTAL_ERROR });

    expect(device.storage.values).toEqual(storedValues);
    expect(await backend.tokenStore.getTokens(device.userId)).toBeDefined();
  });

  test('acknowledges no change', async () => {
    const { device, item, leavePortal } = await createDeviceBehindPortal();
    await device.editItem(item.id, { name: 'Edited' });
    expect(await device.trySync()).toMatchObject({ pendingCount: 1, lastError: PORTAL_ERROR });

    leavePortal();
    await device.sync();

    expect(listItemNames(await readServerInventory(device.api))).toEqual(['Edited']);
  });

  test('is not stored as a photo', async () => {
    const { device, photo } = await createDeviceBehindPortal();

    const download = device.services.photos.ensurePhoto(photo.id, 'full');

    await expect(download).rejects.toMatchObject(PORTAL_ERROR);
    expect(device.photoStore.listPhotoIds()).toEqual([]);
  });

  test('acknowledges no upload', async () => {
    const { device, photo } = await createDeviceBehindPortal();
    await device.fileStore.writeFile('photo.jpg', new Uint8Array(photo.bytes));

    await expect(device.api.uploadPhoto(photo.id, 'photo.jpg')).rejects.toMatchObject(PORTAL_ERROR);
  });
});
