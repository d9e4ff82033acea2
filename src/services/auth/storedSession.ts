import { openPersistedStore, type PersistedStore } from '@/services/device/persistedStore';
import type { Services } from '@/services/services';

import { SIGNED_OUT_DATABASE_ID } from './localDatabase';

export interface Account {
  id: string;
  email: string;
}

/**
 * Who is signed in. No transaction spans two databases, so this also journals the operations that
 * must be completed after a kill.
 */
export interface StoredSession {
  account: Account | null;
  /** An address keeps its database when the server loses its account and assigns a new user id. */
  databaseIdsByEmail: Record<string, string>;
  /** The server refused the account's tokens. Its local data stays in use. */
  isExpired: boolean;
  /** The signed-out inventory is being moved into `account`. */
  isMovePending: boolean;
  /** The id of the database that is being removed from this device. */
  pendingRemovalId: string | null;
}

export function openStoredSession(services: Services): Promise<PersistedStore<StoredSession>> {
  return openPersistedStore<StoredSession>(services, 'session', {
    account: null,
    databaseIdsByEmail: {},
    isExpired: false,
    isMovePending: false,
    pendingRemovalId: null,
  });
}

export function getDatabaseId({ account, databaseIdsByEmail }: StoredSession): string {
  return account ? (databaseIdsByEmail[account.email] ?? account.id) : SIGNED_OUT_DATABASE_ID;
}
