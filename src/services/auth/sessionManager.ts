import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSerialQueue } from '@/core/serialQueue';
import { planDocument } from '@/db/documents';
import { purgeLocalTombstones } from '@/db/localTombstones';
import { omitFields } from '@/db/recordEntry';
import type { Session, User } from '@/services/api/apiTypes';
import type { PersistedStore } from '@/services/device/persistedStore';
import { TEMPORARY_DIRECTORY } from '@/services/files/fileStore';
import type { Services } from '@/services/services';
import { resetDeviceId } from '@/services/sync';

import { createAccountServices, type AccountServices } from './accountServices';
import { runInventoryMove } from './inventoryMove';
import {
  openDatabase,
  removeDatabase,
  removeOrphanedPhotos,
  SIGNED_OUT_DATABASE_ID,
  type LocalDatabase,
} from './localDatabase';
import {
  getDatabaseId,
  openStoredSession,
  type Account,
  type StoredSession,
} from './storedSession';

export interface SessionState {
  account: Account | undefined;
  accountServices: AccountServices | undefined;
  database: LocalDatabase;
  /** The server refused the account's tokens. Its local data stays in use. */
  isExpired: boolean;
}

/** For a step whose failure loses nothing and must not fail the operation that contains it. */
async function tolerateFailure(description: string, step: Promise<unknown>): Promise<void> {
  await step.catch((error: unknown) => console.warn(`${description} failed`, error));
}

function buildSessionState(
  services: Services,
  { account, isExpired }: StoredSession,
  database: LocalDatabase,
): SessionState {
  return {
    account: account ?? undefined,
    accountServices: account ? createAccountServices(services, account, database) : undefined,
    database,
    isExpired,
  };
}

/** Decides which database is open. Its operations run one at a time and survive a kill. */
export class SessionManager {
  readonly state: StoreApi<SessionState>;
  private readonly services: Services;
  private readonly storedSession: PersistedStore<StoredSession>;
  private readonly runSerially = createSerialQueue();

  /** Rejects only if the stored data cannot be read, so that the app opens on a full disk. */
  static async open(services: Services): Promise<SessionManager> {
    const storedSession = await openStoredSession(services);
    const { account } = storedSession.getState();
    const database = await openDatabase(services, getDatabaseId(storedSession.getState()));
    const manager = new SessionManager(services, storedSession, database);

    const { fileStore } = services;
    await tolerateFailure(
      'Clearing temporary files',
      fileStore.deleteDirectory(TEMPORARY_DIRECTORY),
    );
    await tolerateFailure('Resuming a database removal', manager.completePendingRemoval());
    await tolerateFailure('Resuming an inventory move', manager.completePendingMove());
    await tolerateFailure('Purging tombstones', purgeLocalTombstones(database.store, new Date()));
    if (account) {
      await tolerateFailure('Reading the tokens', manager.expireSessionWithoutTokens(account.id));
    } else {
      // An account's orphaned photos are removed by sync, after a complete pull.
      await tolerateFailure('Removing orphaned photos', removeOrphanedPhotos(database));
    }
    return manager;
  }

  private constructor(
    services: Services,
    storedSession: PersistedStore<StoredSession>,
    database: LocalDatabase,
  ) {
    this.services = services;
    this.storedSession = storedSession;
    this.state = createStore(() => buildSessionState(services, storedSession.getState(), database));
  }

  /** If this rejects, the previous session stays in effect. */
  signIn({ user, ...tokens }: Session): Promise<void> {
    return this.runSerially(async () => {
      await this.completePendingRemoval();
      await this.services.tokenStore.setTokens(user.id, tokens);
      const { account, accountServices } = this.state.getState();
      if (user.id === account?.id) {
        await this.storedSession.saveState({ isExpired: false });
        this.state.setState({ isExpired: false });
        void accountServices?.sync.engine.syncNow();
        return;
      }

      await this.completePendingMove();
      await this.switchToAccount(user);
    });
  }

  /** Works offline. The account's data stays on the device unless `shouldRemoveData` is set. */
  signOut({ shouldRemoveData }: { shouldRemoveData: boolean }): Promise<void> {
    return this.runSerially(async () => {
      const { account, accountServices, database } = this.state.getState();
      if (!account || !accountServices) return;

      await this.completePendingMove();
      const { databaseIdsByEmail } = this.storedSession.getState();
      const removal = {
        pendingRemovalId: database.id,
        databaseIdsByEmail: omitFields(databaseIdsByEmail, [account.email]),
      };
      await this.switchDatabase(await openDatabase(this.services, SIGNED_OUT_DATABASE_ID), {
        account: null,
        ...(shouldRemoveData && removal),
      });

      void tolerateFailure('Revoking the refresh token', accountServices.api.signOut());
      await this.completePendingRemoval();
    });
  }

  /** Deletes the account on the server, then everything that this device stores for it. */
  async deleteAccount(): Promise<void> {
    await this.state.getState().accountServices?.api.deleteAccount();
    await this.signOut({ shouldRemoveData: true });
  }

  markSessionExpired(userId: string): Promise<void> {
    return this.runSerially(async () => {
      if (userId !== this.state.getState().account?.id) return;
      this.state.setState({ isExpired: true });
      await tolerateFailure(
        'Storing the expiry',
        this.storedSession.saveState({ isExpired: true }),
      );
    });
  }

  async listSignedOutUnitNames(): Promise<string[]> {
    const { store } = await openDatabase(this.services, SIGNED_OUT_DATABASE_ID);
    const units = store.getInventory().listUnits();
    return units.map((unit) => unit.name);
  }

  /** Ids and QR tokens are kept, so printed labels stay valid. */
  moveSignedOutInventory(): Promise<void> {
    return this.runSerially(async () => {
      if (!this.state.getState().account) {
        throw new Error('moveSignedOutInventory requires a signed-in account');
      }
      await this.storedSession.saveState({ isMovePending: true });
      await this.completePendingMove();
    });
  }

  /**
   * A phone that was restored from a backup has the account's data but not its tokens. The phone
   * that made the backup may still be in use, and their writes conflict only under different ids.
   */
  private async expireSessionWithoutTokens(userId: string): Promise<void> {
    const { isExpired, database } = this.state.getState();
    if (isExpired || (await this.services.tokenStore.getTokens(userId))) return;
    await this.markSessionExpired(userId);
    await database.store.commit(resetDeviceId);
  }

  /** Precedes every change of account, so that no two accounts receive the same records. */
  private async completePendingMove(): Promise<void> {
    if (!this.storedSession.getState().isMovePending) return;
    await runInventoryMove(this.services, this.storedSession, this.state.getState().database);
  }

  private async completePendingRemoval(): Promise<void> {
    const { pendingRemovalId } = this.storedSession.getState();
    if (pendingRemovalId === null) return;
    await removeDatabase(this.services, pendingRemovalId);
    await this.storedSession.saveState({ pendingRemovalId: null });
  }

  private async switchToAccount({ id, email, plan }: User): Promise<void> {
    const account = { id, email };
    const session = this.storedSession.getState();
    const databaseId = getDatabaseId({ ...session, account });
    const currentDatabase = this.state.getState().database;
    const database =
      databaseId === currentDatabase.id
        ? currentDatabase
        : await openDatabase(this.services, databaseId);

    await database.store.commit((transaction) => transaction.setDocument(planDocument, plan));
    const databaseIdsByEmail = { ...session.databaseIdsByEmail, [email]: databaseId };
    await this.switchDatabase(database, { account, databaseIdsByEmail });
  }

  private async switchDatabase(
    database: LocalDatabase,
    changes: Partial<StoredSession>,
  ): Promise<void> {
    await this.storedSession.saveState({ ...changes, isExpired: false });
    const previousStore = this.state.getState().database.store;
    this.state.setState(buildSessionState(this.services, this.storedSession.getState(), database));
    if (previousStore !== database.store) await previousStore.close();
  }
}
