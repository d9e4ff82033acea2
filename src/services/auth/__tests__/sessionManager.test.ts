import { planDocument } from '@/db/documents';
import type { Session } from '@/services/api/apiTypes';
import { TEMPORARY_DIRECTORY } from '@/services/files/fileStore';
import type { Services } from '@/services/services';
import { createTestServices } from '@/testing/createTestServices';
import { injectWriteFailures } from '@/testing/injectWriteFailures';
import { createOfflineApi } from '@/testing/offlineApi';
import { buildContainer, buildPhoto, buildUnit } from '@/testing/recordBuilders';
import { seedDevice } from '@/testing/seedDevice';

import { SessionManager } from '../sessionManager';
import { openStoredSession } from '../storedSession';

const unit = buildUnit();
const container = buildContainer(unit.id);
const photo = buildPhoto(container.id);
const FULL_INVENTORY = { records: [container, photo, unit], photoFileCount: 2 };
const EMPTY_INVENTORY = { records: [], photoFileCount: 0 };

const ann = buildSession('ann');
const bob = buildSession('bob');

function buildSession(id: string): Session {
  const email = `${id}@example.com`;
  return {
    accessToken: `${id}-access`,
    refreshToken: `${id}-refresh`,
    user: { id, email, plan: 'plus', historyEnabled: false, createdAt: '' },
  };
}

async function openDevice({
  account,
  api,
}: { account?: Session['user']; api?: Services['api'] } = {}) {
  const services = createTestServices(api);
  const photoFiles = { [photo.id]: btoa('jpeg') };
  await seedDevice(services, { account, records: FULL_INVENTORY.records, photoFiles });
  return { services, manager: await SessionManager.open(services) };
}

function readInventory(manager: SessionManager) {
  const { store, photoStore } = manager.state.getState().database;
  const variants = ['full', 'thumbnail'] as const;
  return {
    records: store
      .getInventory()
      .listStoredRecords()
      .sort((a, b) => a.type.localeCompare(b.type)),
    photoFileCount: variants.filter((variant) => photoStore.getPhotoUri(photo.id, variant)).length,
  };
}

/**
 * Yields one device per write of `operation`, on which the operation failed at that write. After a
 * kill, the later writes fail too.
 */
async function* failEveryWrite(
  operation: (manager: SessionManager) => Promise<void>,
  { account, isKill = false }: { account?: Session['user']; isKill?: boolean } = {},
) {
  for (let failingIndex = 0; ; failingIndex++) {
    const { services } = await openDevice({ account });
    let writesUntilFailure = Infinity;
    const manager = await SessionManager.open(
      injectWriteFailures(services, () =>
        isKill ? writesUntilFailure-- <= 0 : writesUntilFailure-- === 0,
      ),
    );
    writesUntilFailure = failingIndex;

    const [outcome] = await Promise.allSettled([operation(manager)]);
    if (writesUntilFailure >= 0) return;
    expect(outcome.status).toBe('rejected');
    yield { services, manager };
  }
}

async function signInAndMove(manager: SessionManager) {
  await manager.signIn(ann);
  await manager.moveSignedOutInventory();
}

describe('signIn', () => {
  test('stores the account, its tokens and its plan across a restart', async () => {
    const { services, manager } = await openDevice();

    await manager.signIn(ann);

    const { account, database, isExpired } = (await SessionManager.open(services)).state.getState();
    expect(account).toEqual({ id: 'ann', email: 'ann@example.com' });
    expect(isExpired).toBe(false);
    expect(database.store.getDocument(planDocument)).toBe('plus');
  });

  test('leaves the signed-out inventory outside the account', async () => {
    const { manager } = await openDevice();

    await manager.signIn(ann);
    expect(readInventory(manager)).toEqual(EMPTY_INVENTORY);

    await manager.signOut({ shouldRemoveData: false });
    expect(readInventory(manager)).toEqual(FULL_INVENTORY);
  });

  test('gives each account its own database', async () => {
    const { manager } = await openDevice({ account: ann.user });

    await manager.signIn(bob);
    expect(readInventory(manager)).toEqual(EMPTY_INVENTORY);

    await manager.signIn(ann);
    expect(readInventory(manager)).toEqual(FULL_INVENTORY);
  });

  test('refuses later writes through the repositories of the previous account', async () => {
    const { manager } = await openDevice({ account: ann.user });
    const { repositories } = manager.state.getState().database;

    await manager.signIn(bob);

    await expect(
      repositories.records.deleteRecords([unit.id], { keepContents: false }),
    ).rejects.toMatchObject({ code: 'write_failed' });
  });
});

describe('moveSignedOutInventory', () => {
  test('moves records and photo files with their ids and QR tokens', async () => {
    const { manager } = await openDevice();

    await signInAndMove(manager);
    expect(readInventory(manager)).toEqual(FULL_INVENTORY);

    await manager.signOut({ shouldRemoveData: false });
    expect(readInventory(manager)).toEqual(EMPTY_INVENTORY);
  });

  test('moves the pictures that are not yet photos', async () => {
    const { services, manager } = await openDevice();
    const bytes = new Uint8Array([1]);
    await services.fileStore.writeFile('accounts/signed-out/captures/item.jpg', bytes);

    await signInAndMove(manager);

    expect(await services.fileStore.readFile('accounts/ann/captures/item.jpg')).toEqual(bytes);
  });

  test('succeeds on a second attempt after any write failed', async () => {
    expect.hasAssertions();
    for await (const { manager } of failEveryWrite(signInAndMove)) {
      await signInAndMove(manager);

      expect(readInventory(manager)).toEqual(FULL_INVENTORY);
      expect(await manager.listSignedOutUnitNames()).toEqual([]);
    }
  });

  test('leaves the inventory whole in exactly one database after any write failed', async () => {
    expect.hasAssertions();
    for await (const { manager } of failEveryWrite(signInAndMove)) {
      await manager.signOut({ shouldRemoveData: false });
      const signedOutInventory = readInventory(manager);
      await manager.signIn(ann);

      expect([signedOutInventory, readInventory(manager)]).toEqual(
        expect.arrayContaining([FULL_INVENTORY, EMPTY_INVENTORY]),
      );
    }
  });

  test('resumes at the next start after a kill at any write', async () => {
    let resumedCount = 0;
    for await (const { services } of failEveryWrite(signInAndMove, { isKill: true })) {
      const { isMovePending } = (await openStoredSession(services)).getState();

      const manager = await SessionManager.open(services);

      expect(await manager.listSignedOutUnitNames()).toEqual(isMovePending ? [] : [unit.name]);
      if (!isMovePending) continue;
      expect(readInventory(manager)).toEqual(FULL_INVENTORY);
      resumedCount++;
    }
    expect(resumedCount).toBeGreaterThan(0);
  });

  test('keeps edits that were made before an interrupted move resumed', async () => {
    const { services, manager } = await openDevice();
    jest
      .spyOn(services.openStorage('inventory-signed-out'), 'clear')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await expect(signInAndMove(manager)).rejects.toThrow('SQLITE_FULL');
    const { repositories } = manager.state.getState().database;
    await repositories.units.updateUnit(unit, { ...unit, name: 'Attic' });

    const restartedManager = await SessionManager.open(services);

    expect(readInventory(restartedManager).records).toContainEqual({ ...unit, name: 'Attic' });
    expect(await restartedManager.listSignedOutUnitNames()).toEqual([]);
  });
});

describe('signOut', () => {
  const signOutAndRemove = (manager: SessionManager) => manager.signOut({ shouldRemoveData: true });

  test('does not wait for the server', async () => {
    const signOut = jest.fn(() => new Promise<void>(() => {}));
    const { manager } = await openDevice({ account: ann.user, api: createOfflineApi({ signOut }) });

    await manager.signOut({ shouldRemoveData: false });

    expect(signOut).toHaveBeenCalled();
    expect(manager.state.getState().account).toBeUndefined();
  });

  test('removes the records and files of the account on request', async () => {
    const { services, manager } = await openDevice({ account: ann.user });

    await signOutAndRemove(manager);

    expect(await services.openStorage('inventory-ann').getAllKeys()).toEqual([]);
    expect(services.fileStore.files.size).toBe(0);
  });

  test('removes everything or stays signed in with everything if any write fails', async () => {
    expect.hasAssertions();
    for await (const { services } of failEveryWrite(signOutAndRemove, { account: ann.user })) {
      const manager = await SessionManager.open(services);
      const isSignedIn = manager.state.getState().account !== undefined;

      await manager.signIn(ann);

      expect(readInventory(manager)).toEqual(isSignedIn ? FULL_INVENTORY : EMPTY_INVENTORY);
    }
  });
});

test('deleteAccount removes nothing if the server is unreachable', async () => {
  const { manager } = await openDevice({ account: ann.user });

  await expect(manager.deleteAccount()).rejects.toMatchObject({ code: 'offline' });

  expect(readInventory(manager)).toEqual(FULL_INVENTORY);
});

test('markSessionExpired ignores an account that is not signed in', async () => {
  const { manager } = await openDevice({ account: ann.user });

  await manager.markSessionExpired('bob');

  expect(manager.state.getState().isExpired).toBe(false);
});

describe('open', () => {
  test('keeps the data of an account without tokens and marks its session expired', async () => {
    const { services } = await openDevice({ account: ann.user });
    await services.tokenStore.removeTokens('ann');

    const manager = await SessionManager.open(services);

    expect(manager.state.getState().isExpired).toBe(true);
    expect(readInventory(manager)).toEqual(FULL_INVENTORY);
  });

  test('removes temporary files and photo files without a record', async () => {
    const { services, manager } = await openDevice();
    const referencedPaths = [...services.fileStore.files.keys()];
    await manager.state.getState().database.photoStore.importImage('file:///unsaved.jpg');
    await services.fileStore.writeFile(`${TEMPORARY_DIRECTORY}/export.csv`, new Uint8Array(1));

    await SessionManager.open(services);

    expect([...services.fileStore.files.keys()]).toEqual(referencedPaths);
  });
});
