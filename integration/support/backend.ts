import type { Inventory } from '@/core/inventory';
import { buildInventory } from '@/core/inventoryIndex';
import type { Plan } from '@/core/plans';
import type { ServerRecord } from '@/db/recordEntry';
import type { AccountApi, SyncApi } from '@/services/api/apiClient';
import type { User } from '@/services/api/apiTypes';
import type { FileStore } from '@/services/files/fileStore';

/** What the tests need from a server, whether it is the Go server or the in-memory stand-in. */
export interface Backend {
  createUser: (plan: Plan) => Promise<User>;
  getAccountApi: (userId: string, device?: { fileStore: FileStore }) => AccountApi;
  setPlan: (user: User, plan: Plan) => Promise<void>;
  /** Purges the user's deleted records as if 30 days had passed. */
  purgeDeletedRecords: (user: User) => Promise<void>;
  dispose: () => Promise<void>;
}

/** Reads everything that the account may see, without the device's sync code. */
export async function readServerInventory(api: Pick<SyncApi, 'pullChanges'>) {
  const records: ServerRecord[] = [];
  let page;
  do {
    page = await api.pullChanges({ since: page?.cursor });
    records.push(...page.records);
  } while (page.hasMore);
  return buildInventory(records);
}

export function listItemNames(inventory: Inventory) {
  return inventory
    .listRecords('item')
    .map(({ name }) => name)
    .sort();
}
