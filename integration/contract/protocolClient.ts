import { randomUUID } from 'node:crypto';

import type { Plan } from '@/core/plans';
import type { InventoryRecord } from '@/core/records';
import { toFieldValues, type FieldValues } from '@/db/recordEntry';
import type { Change, ShareAccess } from '@/services/api/apiTypes';
import { createMemoryFileStore } from '@/testing/memoryFileStore';
import { buildContainer, buildItem, buildUnit } from '@/testing/recordBuilders';

import type { Backend } from '../support/backend';
import { startFakeBackend } from '../support/fakeBackend';
import { startGoBackend } from '../support/goBackend';

export function buildCreate({ type, id, ...values }: InventoryRecord): Change {
  const fields = Object.entries(values).map(([field, newValue]) => [field, { newValue }]);
  return {
    recordType: type,
    recordId: id,
    baseUpdatedAt: null,
    fields: Object.fromEntries(fields),
  };
}

/** The base values are those of `base`. */
export function buildEdit(base: InventoryRecord, values: FieldValues): Change {
  const fields = Object.entries(values).map(([field, newValue]) => [
    field,
    { baseValue: toFieldValues(base)[field], newValue },
  ]);
  return {
    ...buildCreate(base),
    baseUpdatedAt: base.createdAt,
    fields: Object.fromEntries(fields),
  };
}

export function buildDelete(record: InventoryRecord, baseVersion = 0): Change {
  return { ...buildEdit(record, { deleted: true }), baseVersion };
}

/** One device that sends requests directly, without the app's store and engine. */
function createClient(backend: Backend, userId: string) {
  const fileStore = createMemoryFileStore();
  const api = backend.getAccountApi(userId, { fileStore });
  const deviceId = randomUUID();
  const buildBatch = (...changes: Change[]) => ({
    batchId: randomUUID(),
    deviceId,
    databaseEpoch: null,
    changes,
  });
  const sendChanges = async (...changes: Change[]) =>
    (await api.pushChanges(buildBatch(...changes))).results;
  return { ...api, fileStore, buildBatch, sendChanges };
}

/** An account with unit > container > item on the server. */
async function createAccount(backend: Backend, plan: Plan = 'premium') {
  const user = await backend.createUser(plan);
  const client = createClient(backend, user.id);
  const unit = buildUnit();
  const container = buildContainer(unit.id);
  const item = buildItem(container.id);
  await client.sendChanges(...[unit, container, item].map(buildCreate));

  async function inviteMember(access: ShareAccess) {
    const { id, email } = await backend.createUser('free');
    const share = await client.createShare(unit.id, { email, access });
    return { member: createClient(backend, id), share };
  }

  async function addMember(access: ShareAccess) {
    const invitation = await inviteMember(access);
    await invitation.member.acceptInvitation(invitation.share.id);
    return invitation;
  }

  const otherClient = createClient(backend, user.id);
  return { backend, user, client, otherClient, unit, container, item, inviteMember, addMember };
}

type AccountFactory = (plan?: Plan) => ReturnType<typeof createAccount>;

/** Declares the tests once for the Go server and once for the in-memory stand-in. */
export function describeContract(declareTests: (createTestAccount: AccountFactory) => void) {
  describe.each([
    ['Go server', startGoBackend],
    ['in-memory stand-in', startFakeBackend],
  ])('%s', (_name, startBackend) => {
    let backend: Backend;
    beforeAll(async () => {
      backend = await startBackend();
    });
    afterAll(() => backend.dispose());

    declareTests((plan) => createAccount(backend, plan));
  });
}
