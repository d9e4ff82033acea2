import axios from 'axios';

import { createTestDevice } from '@/testing/createTestDevice';
import { buildContainer, buildItem, buildUnit } from '@/testing/recordBuilders';

import { startGoBackend, type GoBackend } from '../support/goBackend';

/** 40 kbit/s. */
const LINK_BYTES_PER_MS = 5;
const LONG_NOTES = 'x'.repeat(10_000);

const sendRequest = axios.getAdapter('http');

// Computes how long each transfer would take, so that no test waits for it.
axios.defaults.adapter = async (config) => {
  const response = await sendRequest(config);
  const byteCount = Buffer.byteLength(config.data ?? '') + Buffer.byteLength(response.data);
  if (byteCount / LINK_BYTES_PER_MS > config.timeout) {
    throw new axios.AxiosError(`${byteCount} bytes timed out`, axios.AxiosError.ETIMEDOUT);
  }
  return response;
};

let backend: GoBackend;
beforeAll(async () => {
  backend = await startGoBackend();
});
afterAll(() => backend.dispose());

async function createDeviceWithImport(itemCount: number, notes: string) {
  const phone = await createTestDevice(backend, (await backend.createUser('free')).id);
  const unit = buildUnit();
  const container = buildContainer(unit.id);
  const items = Array.from({ length: itemCount }, () => buildItem(unit.id, { notes }));
  await phone.addRecords(unit, container, ...items);
  return { phone, container, itemIds: items.map(({ id }) => id) };
}

describe.each([
  ['1,000 items', 1000, ''],
  ['50 items with long notes', 50, LONG_NOTES],
])('over a 40 kbit/s link, %s', (_name, itemCount, notes) => {
  test('are pushed', async () => {
    const { phone } = await createDeviceWithImport(itemCount, notes);

    expect(await phone.trySync()).toMatchObject({ status: 'idle', pendingCount: 0 });
  });

  test('are pulled', async () => {
    const { phone } = await createDeviceWithImport(itemCount, notes);
    await phone.sync();
    const tablet = await createTestDevice(backend, phone.userId);

    await tablet.sync();

    expect(tablet.store.getInventory().listRecords('item')).toHaveLength(itemCount);
  });

  test('are moved', async () => {
    const { phone, container, itemIds } = await createDeviceWithImport(itemCount, notes);
    await phone.sync();

    await phone.repositories.records.moveRecords(itemIds, container.id);

    expect(await phone.trySync()).toMatchObject({ status: 'idle', pendingCount: 0 });
  });
});
