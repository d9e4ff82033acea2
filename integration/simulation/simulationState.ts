import type { InventoryRecord } from '@/core/records';
import type { Undo } from '@/repositories/recordWriter';
import type { AccountApi } from '@/services/api/apiClient';
import type { ShareAccess, User } from '@/services/api/apiTypes';
import type { TestDevice } from '@/testing/createTestDevice';

import type { Backend } from '../support/backend';
import type { Random } from './random';
import type { ValueLedger } from './valueLedger';

export interface Account {
  user: User;
  /** A connection without faults. */
  api: AccountApi;
}

export interface Member extends Account {
  access: ShareAccess;
}

/** One device with the user who operates it. */
export interface Client {
  name: string;
  account: Account;
  device: TestDevice;
  undoStack: Undo[];
  /** What the device stored after its user's last action. */
  savedRecords: readonly InventoryRecord[];
  isSyncing: boolean;
  hasReceivedRejection: boolean;
}

export interface SimulationState {
  backend: Backend;
  random: Random;
  ledger: ValueLedger;
  owner: Account;
  members: Member[];
  clients: Client[];
  hasFaults: boolean;
  /** Requests that have yet to reach the server, and whose response nobody awaits. */
  delayedRequests: (() => Promise<unknown>)[];
  /** What happened, for the message of a failed schedule. */
  eventLog: string[];
}
