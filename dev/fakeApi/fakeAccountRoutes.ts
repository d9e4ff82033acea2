import type { Emitter } from '@/core/emitter';
import { isPaidPlan, PLANS } from '@/core/plans';
import type { AccountApi } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/apiError';
import type { HistoryDetail, UpdateMessage } from '@/services/api/apiTypes';
import type { FileStore } from '@/services/files/fileStore';

import type { FakeDatabase } from './fakeDatabase';
import { createFakePhotoApi } from './fakePhotos';
import { pullPage } from './fakePull';
import { pushBatch } from './fakePush';
import { createFakeShareApi } from './fakeShares';

interface FakeServerState {
  database: FakeDatabase;
  photoFiles: Map<string, Uint8Array>;
  historyDetails: HistoryDetail[];
  updates: Emitter<UpdateMessage>;
}

type AccountRoutes = Omit<AccountApi, 'signOut' | 'connectToUpdates' | 'subscribeToRevocations'>;

export function createFakeAccountRoutes(
  server: FakeServerState,
  userId: string,
  fileStore: FileStore | undefined,
): AccountRoutes {
  const { database, photoFiles, updates } = server;

  function assertPaidPlan(): void {
    const { plan } = database.requireUser(userId);
    if (!isPaidPlan(plan)) throw new ApiError('plan_required', `plan ${plan} has no history`);
  }

  return {
    ...createFakeShareApi(database, userId),
    ...createFakePhotoApi({ database, userId, photoFiles, fileStore }),

    getAccount: async () => database.requireUser(userId),
    async updateAccount(update) {
      if (update.historyEnabled) assertPaidPlan();
      return Object.assign(database.requireUser(userId), update);
    },
    async deleteAccount() {
      for (const { record, ownerId } of database.listRows()) {
        if (ownerId === userId) delete database.tables.records[record.id];
      }
      delete database.tables.users[userId];
    },
    async submitReceipt(receipt) {
      const plan = PLANS.find((name) => receipt === `fake-receipt:${name}`);
      if (!plan) throw new ApiError('invalid_receipt', `receipt ${receipt} names no plan`);
      return Object.assign(database.requireUser(userId), { plan });
    },

    async pushChanges(batch) {
      const response = pushBatch(database, userId, batch);
      const unitIds = new Set(response.results.flatMap(({ record }) => record?.unitId ?? []));
      unitIds.forEach((unitId) => updates.emit({ unitId }));
      return response;
    },
    pullChanges: async (query) => pullPage(database, userId, query),

    async listHistory({ recordId, deletedOnly, cursor = '0', limit = 50 }) {
      assertPaidPlan();
      const entries = server.historyDetails
        .map(({ entry }) => entry)
        .filter((entry) => recordId === undefined || entry.recordId === recordId)
        .filter((entry) => !deletedOnly || entry.kind === 'delete');
      const endIndex = Number(cursor) + limit;
      return {
        entries: entries.slice(Number(cursor), endIndex),
        cursor: endIndex < entries.length ? String(endIndex) : null,
      };
    },
    async getHistoryEntry(entryId) {
      assertPaidPlan();
      const detail = server.historyDetails.find(({ entry }) => entry.id === entryId);
      if (!detail) throw new ApiError('not_found', `history entry ${entryId} does not exist`);
      return detail;
    },
  };
}
