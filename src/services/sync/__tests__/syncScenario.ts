import type { Plan } from '@/core/plans';
import { ApiError } from '@/services/api/apiError';
import type { ShareAccess } from '@/services/api/apiTypes';
import {
  createTestDevice,
  type TestDevice,
  type TestDeviceOptions,
} from '@/testing/createTestDevice';
import { buildArea, buildContainer, buildItem, buildUnit } from '@/testing/recordBuilders';

import { createFakeServer } from '../../../../dev/api.fake';

/** Two synced devices of one account, with unit > area > container > item and an empty container. */
export async function createScenario(plan: Plan = 'premium', options?: TestDeviceOptions) {
  const server = createFakeServer();
  const userId = server.signIn('owner@example.com', plan).user.id;
  const phone = await createTestDevice(server, userId, options);
  const tablet = await createTestDevice(server, userId);

  const unit = buildUnit();
  const area = buildArea(unit.id);
  const container = buildContainer(area.id);
  const emptyContainer = buildContainer(unit.id, { labelId: 'B-2' });
  const item = buildItem(container.id, { notes: 'original' });
  await phone.addRecords(unit, area, container, emptyContainer, item);
  await syncInOrder(phone, tablet);

  async function addMember(access: ShareAccess) {
    const { email, id } = server.signIn(`${access}@example.com`).user;
    const member = await createTestDevice(server, id);
    let shareId = '';
    async function shareUnit() {
      shareId = (await phone.api.createShare(unit.id, { email, access })).id;
      await member.api.acceptInvitation(shareId);
      await member.sync();
    }
    await shareUnit();
    return {
      member,
      shareUnit,
      revokeShare: () => phone.api.revokeShare(unit.id, shareId),
      setAccess: (newAccess: ShareAccess) => phone.api.updateShare(unit.id, shareId, newAccess),
    };
  }

  return { server, userId, phone, tablet, unit, area, container, emptyContainer, item, addMember };
}

export async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) await device.sync();
}

/** Runs `callback` after the server has committed the device's next batch, before the response. */
export function interceptNextPush(device: TestDevice, callback: () => Promise<unknown>) {
  const { pushChanges } = device.api;
  device.api.pushChanges = async (batch) => {
    device.api.pushChanges = pushChanges;
    const response = await pushChanges(batch);
    await callback();
    return response;
  };
}

export function dropNextPushResponse(device: TestDevice) {
  interceptNextPush(device, () => Promise.reject(new ApiError('timeout', 'response dropped')));
}

export async function addPhoto(device: TestDevice, parentId: string) {
  const draft = await device.photoStore.importImage('camera://photo');
  await device.repositories.photos.addPhotos(parentId, [draft]);
  return draft.id;
}

export async function syncWithPhotos(device: TestDevice) {
  await device.sync();
  await device.services.photos.transferPhotos();
}
