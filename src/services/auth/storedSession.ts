import { openPersistedStore, type PersistedStore } from '@/services/device/persistedStore';
import type { Services } from '@/services/services';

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
  /** The server refused the account's tokens. Its local data stays in use. */
  isExpired: boolean;
  /** The signed-out inventory is being moved into `account`. */
  isMovePending: boolean;
  /** The user id whose database is being removed from this device. */
  pendingRemovalId: string | null;
}

export function openStoredSession(services: Services): Promise<PersistedStore<StoredSession>> {
  return openPersistedStore<StoredSession>(services, 'session', {
    account: null,
    isExpired: false,
    isMovePending: false,
    pendingRemovalId: null,
  });
}
