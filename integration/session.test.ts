import { createHttpApiClient } from '@/services/api/httpApiClient';
import { createTestDevice, type TestDevice } from '@/testing/createTestDevice';
import { createMemoryFileStore } from '@/testing/memoryFileStore';
import { buildItem, buildUnit } from '@/testing/recordBuilders';

import { createFetchUploader, startGoBackend, type GoBackend } from './support/goBackend';

let backend: GoBackend;
beforeAll(async () => {
  backend = await startGoBackend();
});
afterAll(() => backend.dispose());

function waitForRecord(device: TestDevice, recordId: string) {
  return new Promise((resolve) => {
    device.store.subscribe(() => device.getRecord(recordId) && resolve(device.getRecord(recordId)));
  });
}

test('a code from the mailbox starts a session', async () => {
  const { server, tokenStore } = backend;
  const fileUploader = createFetchUploader(createMemoryFileStore());
  const client = createHttpApiClient({ baseUrl: server.baseUrl, tokenStore, fileUploader });
  const email = 'new@stowmap.test';

  await client.requestSignInCode(email);
  const session = await client.verifySignInCode(
    email,
    await server.mailbox.waitForSignInCode(email),
  );

  expect(session.user).toMatchObject({ email, plan: 'free' });
});

test('an access token that the server refuses is refreshed', async () => {
  const user = await backend.createUser('free');
  const tokens = await backend.tokenStore.getTokens(user.id);
  await backend.tokenStore.setTokens(user.id, { ...tokens, accessToken: 'expired' });

  expect(await backend.getAccountApi(user.id).getAccount()).toEqual(user);
});

test('the tokens of a signed-out session are refused', async () => {
  const user = await backend.createUser('free');
  const api = backend.getAccountApi(user.id);
  const tokens = await backend.tokenStore.getTokens(user.id);

  await api.signOut();

  await backend.tokenStore.setTokens(user.id, tokens);
  await expect(api.getAccount()).rejects.toMatchObject({ code: 'session_expired' });
});

test("a WebSocket message makes a device pull another device's change", async () => {
  const user = await backend.createUser('free');
  const phone = await createTestDevice(backend, user.id);
  const tablet = await createTestDevice(backend, user.id);
  const { connectToUpdates } = tablet.api;
  const connection = new Promise<void>((onOpen) => {
    tablet.api.connectToUpdates = (handlers) => connectToUpdates({ ...handlers, onOpen });
  });
  const message = new Promise((resolve) => tablet.services.subscribeToUpdates(resolve));
  const unit = buildUnit();
  const pulledUnit = waitForRecord(tablet, unit.id);
  const stop = tablet.services.start();
  await connection;
  await tablet.sync();

  await phone.addRecords(unit);
  await phone.sync();

  const received = await Promise.all([message, pulledUnit]).finally(stop);
  expect(received).toMatchObject([{ unitId: unit.id }, unit]);
});

test('the value that loses a conflict reaches the history', async () => {
  const user = await backend.createUser('plus');
  const phone = await createTestDevice(backend, user.id);
  const tablet = await createTestDevice(backend, user.id);
  await phone.api.updateAccount({ historyEnabled: true });
  const unit = buildUnit();
  const item = buildItem(unit.id);
  await phone.addRecords(unit, item);
  for (const device of [phone, tablet]) await device.sync();
  await phone.editItem(item.id, { notes: 'discarded' });
  await tablet.editItem(item.id, { notes: 'kept' });
  for (const device of [tablet, phone]) await device.sync();

  await phone.resolveAllConflicts('remote');
  await phone.sync();

  const { entries } = await phone.api.listHistory({ recordId: item.id });
  const { id } = entries.find(({ kind }) => kind === 'conflict');
  expect((await phone.api.getHistoryEntry(id)).records).toMatchObject([{ notes: 'discarded' }]);
});
