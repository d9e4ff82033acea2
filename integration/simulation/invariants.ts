import isEqual from 'fast-deep-equal';

import { pickRecordFields } from '@/core/recordFields';
import { purgeLocalTombstones } from '@/db/localTombstones';
import type { RecordStore } from '@/db/recordStore';
import type { TestDevice } from '@/testing/createTestDevice';

import { readServerInventory } from '../support/backend';
import { listUnsentValues } from './deviceViews';
import type { Client, SimulationState } from './simulationState';
import { listRecordValueKeys, listValueKeys } from './valueLedger';

type InvariantName =
  'durable' | 'nothing dropped' | 'convergent' | 'no self-conflict' | 'no blocking';

export class InvariantError extends Error {
  constructor(
    readonly invariant: InvariantName,
    detail: string,
  ) {
    super(`Invariant "${invariant}" is violated: ${detail}`);
  }
}

function serializeEntries(store: RecordStore) {
  return store
    .listEntries()
    .map((entry) => JSON.stringify(entry))
    .sort();
}

/** Restarts the app, and asserts that storage holds everything that memory held. */
export async function restartClient(client: Client) {
  const expectedEntries = serializeEntries(client.device.store);
  await client.device.restart();
  client.undoStack = [];
  if (!isEqual(serializeEntries(client.device.store), expectedEntries)) {
    throw new InvariantError('durable', `${client.name} has other entries after a restart`);
  }
}

function assertNoSelfConflict({ device, hasReceivedRejection }: Client) {
  const card = device.listCards().find(({ kind }) => kind === 'field' || !hasReceivedRejection);
  if (card) throw new InvariantError('no self-conflict', `a lone device shows card ${card.key}`);
}

/** Unlike the ledger, this notices the loss of a value that the user replaced and later restored. */
function assertRecordsUnchanged({ device, savedRecords }: Client) {
  for (const expectedRecord of savedRecords.map(pickRecordFields)) {
    const record = device.store.getInventory().getStoredRecord(expectedRecord.id);
    if (record && !isEqual(pickRecordFields(record), expectedRecord)) {
      const values = JSON.stringify({ record, expectedRecord });
      throw new InvariantError('nothing dropped', `sync changed a lone device's record: ${values}`);
    }
  }
}

/** Does nothing in a schedule with several devices. */
export function assertLoneDeviceInvariants({ clients }: SimulationState) {
  if (clients.length > 1) return;
  assertNoSelfConflict(clients[0]);
  assertRecordsUnchanged(clients[0]);
}

function listReviewableKeys(device: TestDevice) {
  const cards = device.listCards();
  const listedIds = [
    ...device.listUnsynced().map(({ recordId }) => recordId),
    ...cards
      .flatMap((card) => (card.kind === 'deleted_remotely' ? card.changedRecords : []))
      .map(({ id }) => id),
  ];
  return [
    ...cards.flatMap((card) =>
      card.kind === 'field' ? listValueKeys(card.record.id, { [card.field]: card.localValue }) : [],
    ),
    ...listedIds
      .flatMap((id) => listUnsentValues(device, id))
      .flatMap(([id, values]) => listValueKeys(id, values)),
  ];
}

/** Call after every device has synced: a value that is merely pending then counts as dropped. */
export async function assertNothingDropped({ owner, members, clients, ledger }: SimulationState) {
  const visibleKeys = new Set(clients.flatMap(({ device }) => listReviewableKeys(device)));
  for (const { api } of [owner, ...members]) {
    const { listStoredRecords, getRecord } = await readServerInventory(api);
    const liveRecords = listStoredRecords().filter(({ id }) => getRecord(id));
    for (const key of liveRecords.flatMap(listRecordValueKeys)) visibleKeys.add(key);
  }
  const droppedKeys = ledger.listRequiredKeys().filter((key) => !visibleKeys.has(key));
  if (droppedKeys.length > 0) throw new InvariantError('nothing dropped', droppedKeys.join(', '));
}

/** Asserts that a new item is accepted, whatever else is in conflict or rejected on the device. */
export async function assertNoBlocking({ name, device }: Client) {
  const { store, repositories } = device;
  const unit = repositories.access
    .listEditableUnits()
    .find(({ id }) => store.getEntry(id)?.server?.deleted === false);
  if (!unit || store.listUnsyncedEntries().length === 0) return;

  const [item] = await repositories.items.createItems(unit.id, [{ name: 'Unrelated' }]);
  await device.sync();
  if (!store.getEntry(item.id)?.server) {
    throw new InvariantError('no blocking', `${name} did not send item ${item.id}`);
  }
}

export async function assertConvergent({ name, device, account }: Client) {
  // Records that were deleted before their first sync are kept for Undo, and are never shown.
  await purgeLocalTombstones(device.store, new Date('2200-01-01'));
  const { listStoredRecords, getStoredRecord } = await readServerInventory(account.api);
  const ids = [...listStoredRecords(), ...device.store.listEntries()].map(({ id }) => id);
  for (const id of new Set(ids)) {
    const expectedRecord = getStoredRecord(id);
    if (
      !expectedRecord ||
      !isEqual(device.store.getInventory().getStoredRecord(id), expectedRecord)
    ) {
      const values = JSON.stringify({ entry: device.store.getEntry(id), expectedRecord });
      throw new InvariantError('convergent', `${name} differs from the server: ${values}`);
    }
  }
}
