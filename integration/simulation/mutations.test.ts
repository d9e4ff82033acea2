import { randomUUID } from 'node:crypto';

import type { AccountApi } from '@/services/api/apiClient';
import type { PushRequest } from '@/services/api/apiTypes';

import { readServerInventory, type Backend } from '../support/backend';
import { startGoBackend } from '../support/goBackend';
import { hasLoneDevice, runSchedule } from './runSchedule';

/** A test ends at its first failing schedule. */
const SEEDS = Array.from({ length: 1000 }, (_, index) => index + 1);

type BatchRewriter = (batch: PushRequest, api: AccountApi) => Promise<PushRequest>;

let backend: Backend;
beforeAll(async () => {
  backend = await startGoBackend();
});
afterAll(() => backend.dispose());

/** Runs schedules in which each batch is rewritten on its way to the server. */
async function runMutatedSchedules(rewriteBatch: BatchRewriter, seeds: readonly number[]) {
  const mutatedBackend: Backend = {
    ...backend,
    getAccountApi(userId, device) {
      const api = backend.getAccountApi(userId, device);
      return {
        ...api,
        pushChanges: async (batch) => api.pushChanges(await rewriteBatch(batch, api)),
      };
    },
  };
  for (const seed of seeds) await runSchedule(mutatedBackend, seed);
}

/** The server never finds an idempotency record for a fresh id. */
const replaceBatchId: BatchRewriter = async (batch) => ({ ...batch, batchId: randomUUID() });

/** The server finds no conflict in a change that claims to have seen its current state. */
const rebaseOnServerState: BatchRewriter = async (batch, api) => {
  const { getStoredRecord } = await readServerInventory(api);
  const changes = batch.changes.map((change) => {
    const fields = Object.entries(change.fields).map(([field, { newValue }]) => [
      field,
      { baseValue: getStoredRecord(change.recordId)?.[field], newValue },
    ]);
    return { ...change, baseVersion: Number.MAX_SAFE_INTEGER, fields: Object.fromEntries(fields) };
  });
  return { ...batch, changes };
};

test('the simulation fails without idempotency records', async () => {
  const schedules = runMutatedSchedules(replaceBatchId, SEEDS.filter(hasLoneDevice));

  await expect(schedules).rejects.toThrow(/Invariant "(no self-conflict|nothing dropped)"/);
});

test('the simulation fails without conflict detection', async () => {
  const schedules = runMutatedSchedules(rebaseOnServerState, SEEDS);

  await expect(schedules).rejects.toThrow('Invariant "nothing dropped"');
});
