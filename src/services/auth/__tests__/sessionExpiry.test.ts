import { listConflictCards, listUnsyncedChanges } from '@/services/sync';
import { createTestDevice } from '@/testing/createTestDevice';
import { createTestServices } from '@/testing/createTestServices';
import { buildItem, buildUnit } from '@/testing/recordBuilders';
import { seedStore } from '@/testing/seedStore';

import { createFakeServer } from '../../../../dev/api.fake';
import { SessionManager } from '../sessionManager';

const ANN = 'ann@example.com';
const BOB = 'bob@example.com';

const unit = buildUnit();
const item = buildItem(unit.id);

const getDatabase = (manager) => manager.state.getState().database;
const getSyncServices = (manager) => manager.state.getState().accountServices.sync;
const runSync = (manager) => getSyncServices(manager).engine.syncNow();

/** Ann is signed in and has synced `unit` and `item`. */
async function createSignedInPhone(server = createFakeServer()) {
  const services = createTestServices();
  services.api = server.createApiClient(services);
  const manager = await SessionManager.open(services);
  services.api.subscribeToSessionExpiry((userId) => manager.markSessionExpired(userId));
  const session = server.signIn(ANN);
  await manager.signIn(session);
  await seedStore(getDatabase(manager).store, { records: [unit, item] });
  await runSync(manager);
  return { server, services, manager, userId: session.user.id };
}

async function signInAndSync({ server, manager }, email) {
  await manager.signIn(server.signIn(email));
  await runSync(manager);
}

async function createSyncedDevice({ server }, email) {
  const device = await createTestDevice(server, server.signIn(email).user.id);
  await device.sync();
  return device;
}

describe('an edit whose batch is refused with 401', () => {
  async function createExpiredPhone() {
    const phone = await createSignedInPhone();
    phone.server.expireSession(phone.userId);
    await getDatabase(phone.manager).repositories.items.updateItem(item, { notes: 'unsent' });
    await runSync(phone.manager);
    return phone;
  }

  test('is sent after the same account signs in', async () => {
    const phone = await createExpiredPhone();

    await signInAndSync(phone, ANN);

    expect((await createSyncedDevice(phone, ANN)).getRecord(item.id).notes).toBe('unsent');
  });

  test('is neither shown to nor sent by another account', async () => {
    const phone = await createExpiredPhone();

    await signInAndSync(phone, BOB);

    expect(getDatabase(phone.manager).store.listEntries()).toEqual([]);
    expect(JSON.stringify(phone.server.database.tables)).not.toContain('unsent');
  });

  test('is sent when its account returns after another', async () => {
    const phone = await createExpiredPhone();
    await signInAndSync(phone, BOB);

    await signInAndSync(phone, ANN);

    expect((await createSyncedDevice(phone, ANN)).getRecord(item.id).notes).toBe('unsent');
  });

  test('does not conflict with a delete that follows a restart', async () => {
    const { server, services } = await createExpiredPhone();
    const manager = await SessionManager.open(services);
    await getDatabase(manager).repositories.records.deleteRecords([item.id]);

    await signInAndSync({ server, manager }, ANN);

    expect(listConflictCards(getDatabase(manager).store)).toEqual([]);
  });
});

test.each([
  ['expired', false],
  ['signed out', true],
])(
  'an account that a database restore lost is refilled by its %s phone',
  async (_, isSignedOut) => {
    const server = createFakeServer();
    const restoreDatabase = server.dumpDatabase();
    const phone = await createSignedInPhone(server);
    restoreDatabase();
    if (isSignedOut) await phone.manager.signOut({ shouldRemoveData: false });

    await signInAndSync(phone, ANN);

    expect((await createSyncedDevice(phone, ANN)).getRecord(item.id)).toBeDefined();
  },
);

describe('an account that was deleted on another phone and created again', () => {
  async function recreateAccount() {
    const phone = await createSignedInPhone();
    await phone.server.getAccountApi(phone.userId).deleteAccount();
    await signInAndSync(phone, ANN);
    return phone;
  }

  test('finds its former unit under "Not synced"', async () => {
    const { server, manager } = await recreateAccount();

    expect(listUnsyncedChanges(getDatabase(manager).store)).toMatchObject([{ recordId: unit.id }]);
    expect(server.database.listRows()).toEqual([]);
  });

  test('removes the former data from the phone on request', async () => {
    const phone = await recreateAccount();

    await phone.manager.signOut({ shouldRemoveData: true });

    expect(phone.services.openStorage(`inventory-${phone.userId}`).values).toEqual({});
    expect(JSON.stringify(phone.services.openStorage('device').values)).not.toContain(ANN);
  });
});

test("a delete on a copy of a phone conflicts with the original phone's unseen edit", async () => {
  const { server, services, manager, userId } = await createSignedInPhone();
  const copyServices = createTestServices();
  copyServices.api = server.createApiClient(copyServices);
  for (const name of ['device', `inventory-${userId}`]) {
    await copyServices.openStorage(name).setMany(services.openStorage(name).values);
  }
  const copyManager = await SessionManager.open(copyServices);
  await signInAndSync({ server, manager: copyManager }, ANN);
  await getDatabase(manager).repositories.items.updateItem(item, { notes: 'unseen' });
  await runSync(manager);

  await getDatabase(copyManager).repositories.records.deleteRecords([item.id]);
  await runSync(copyManager);

  const cards = listConflictCards(getDatabase(copyManager).store);
  expect(cards).toMatchObject([{ kind: 'deleted_locally' }]);
});
