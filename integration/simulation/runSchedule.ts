import { InventoryError } from '@/core/errors';
import type { Plan } from '@/core/plans';
import { StorageError } from '@/db/keyValueStorage';
import { createTestDevice } from '@/testing/createTestDevice';

import type { Backend } from '../support/backend';
import { deliverDelayedRequest, injectNetworkFaults } from './faultyNetwork';
import {
  assertConvergent,
  assertLoneDeviceInvariants,
  assertNoBlocking,
  assertNothingDropped,
  InvariantError,
  restartClient,
} from './invariants';
import { Random } from './random';
import { changePlan, purgeRecords, toggleShare } from './serverActions';
import type { Account, Client, SimulationState } from './simulationState';
import { USER_ACTION_WEIGHTS, UserActions } from './userActions';
import { ValueLedger } from './valueLedger';

const STEP_COUNT = 80;
const STEP_WEIGHTS = {
  act: 56,
  sync: 28,
  restart: 2,
  deliver: 4,
  share: 4,
  changePlan: 3,
  purge: 3,
};
const WRITE_FAILURE_PERCENTAGE = 2;
/** Device clocks show any time from 1970 to 2106. */
const MAX_CLOCK_SECONDS = 2 ** 32;
const MAX_ROUND_COUNT = 30;
const INJECTED_ERROR_CODES = ['offline', 'write_failed'];

/** Every fourth schedule has one device. The others have three, an editor and a viewer. */
export function hasLoneDevice(seed: number) {
  return seed % 4 === 0;
}

/** Runs the schedule that `seed` determines, and rejects if it violates an invariant. */
export async function runSchedule(backend: Backend, seed: number) {
  const state: SimulationState = {
    backend,
    random: new Random(seed),
    ledger: new ValueLedger(),
    owner: await createAccount(backend, 'premium'),
    members: [],
    clients: [],
    hasFaults: false,
    delayedRequests: [],
    eventLog: [],
  };
  try {
    await addFirstClient(state);
    if (!hasLoneDevice(seed)) await addOtherClients(state);
    state.hasFaults = true;
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) await runStep(state);
    state.hasFaults = false;
    await verifyFinalState(state);
  } catch (error) {
    error.message += `\nSYNC_SEED=${seed} SYNC_RUN_COUNT=1 repeats:\n${state.eventLog.join('\n')}`;
    throw error;
  }
}

async function createAccount(backend: Backend, plan: Plan): Promise<Account> {
  const user = await backend.createUser(plan);
  return { user, api: backend.getAccountApi(user.id) };
}

async function addClient(state: SimulationState, name: string, account: Account) {
  const { backend, random } = state;
  const getCurrentDate = () => new Date(random.drawInteger(MAX_CLOCK_SECONDS) * 1000);
  const device = await createTestDevice(backend, account.user.id, {
    generators: { createId: random.createId, createQrToken: random.createQrToken, getCurrentDate },
    limits: {
      maxBatchChangeCount: random.pickValue([1, 2, 500]),
      maxPageEntryCount: random.pickValue([1, 3, 2000]),
    },
  });
  const client = {
    name,
    account,
    device,
    undoStack: [],
    savedRecords: [],
    isSyncing: false,
    hasReceivedRejection: false,
  };
  device.storage.shouldFailWrite = () =>
    state.hasFaults && random.drawBoolean(WRITE_FAILURE_PERCENTAGE);
  injectNetworkFaults(state, client, () =>
    runStep(state, random.drawBoolean() ? client : undefined),
  );
  state.clients.push(client);
  await device.sync();
  return client;
}

async function addFirstClient(state: SimulationState) {
  const firstClient = await addClient(state, 'owner-1', state.owner);
  const actions = new UserActions(state, firstClient);
  await actions.createUnit();
  for (const type of ['area', 'container', 'container', 'item', 'item'] as const) {
    await actions.createChild(type);
  }
  await firstClient.device.sync();
}

async function addOtherClients(state: SimulationState) {
  await addClient(state, 'owner-2', state.owner);
  await addClient(state, 'owner-3', state.owner);
  for (const [name, access] of [
    ['editor', 'edit'],
    ['viewer', 'view'],
  ] as const) {
    const member = { ...(await createAccount(state.backend, 'free')), access };
    state.members.push(member);
    await toggleShare(state, member);
    await new UserActions(state, await addClient(state, name, member)).createUnit();
  }
}

async function runStep(state: SimulationState, client = state.random.pickValue(state.clients)) {
  const steps = {
    act: () => runUserAction(state, client),
    sync: () => syncClient(state, client),
    restart: () => restartClient(client),
    deliver: () => deliverDelayedRequest(state),
    share: () => toggleShare(state),
    changePlan: () => changePlan(state),
    purge: () => purgeRecords(state),
  };
  assertLoneDeviceInvariants(state);
  await steps[state.random.pickWeightedKey(STEP_WEIGHTS)]();
}

async function runUserAction(state: SimulationState, client: Client) {
  try {
    await new UserActions(state, client)[state.random.pickWeightedKey(USER_ACTION_WEIGHTS)]();
  } catch (error) {
    if (!(error instanceof InventoryError || error instanceof StorageError)) throw error;
    state.eventLog.push(`${client.name} save refused: ${error.code}`);
  }
  client.savedRecords = client.device.store.getInventory().listStoredRecords();
}

async function syncClient({ eventLog }: SimulationState, client: Client) {
  if (client.isSyncing) return;
  const { engine } = client.device.services;
  client.isSyncing = true;
  await engine.syncNow();
  client.isSyncing = false;

  const { lastError } = engine.state.getState();
  eventLog.push(`${client.name} sync ended: ${lastError?.code ?? 'complete'}`);
  if (lastError && !INJECTED_ERROR_CODES.includes(lastError.code))
    throw new Error(lastError.message);
}

/** Syncs every device until a whole round sends no change. */
async function syncUntilStable({ clients, eventLog }: SimulationState) {
  let eventCount;
  do {
    eventCount = eventLog.length;
    for (const { device } of clients) await device.sync();
  } while (eventLog.length > eventCount);
}

async function verifyFinalState(state: SimulationState) {
  await syncUntilStable(state);
  while (state.delayedRequests.length > 0) await deliverDelayedRequest(state);
  await state.clients[0].device.sync();
  assertLoneDeviceInvariants(state);
  await assertNothingDropped(state);
  for (const client of state.clients) await assertNoBlocking(client);

  await reviewUntilEmpty(state);
  await syncUntilStable(state);
  await assertNothingDropped(state);
  for (const client of state.clients) await assertConvergent(client);
}

/** Each user decides every card at random and discards every change that is not synced. */
async function reviewUntilEmpty(state: SimulationState) {
  for (const client of state.clients) {
    const { device, name } = client;
    const actions = new UserActions(state, client);
    let roundCount = 0;
    while (device.getState().pendingCount + device.getState().conflictCount > 0) {
      if (++roundCount > MAX_ROUND_COUNT) {
        const entries = JSON.stringify(device.store.listUnsyncedEntries());
        throw new InvariantError('convergent', `${name} cannot settle ${entries}`);
      }
      while (device.listCards().length > 0) await actions.resolveConflict();
      await device.sync();
      while (device.listUnsynced().length > 0)
        await actions.discardChange(device.listUnsynced()[0]);
    }
  }
}
