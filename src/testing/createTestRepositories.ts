import type { Plan } from '@/core/plans';
import type { InventoryRecord } from '@/core/records';
import { planDocument, unitGrantsDocument, type UnitGrant } from '@/db/documents';
import { createLocalEntry } from '@/db/recordEntry';
import { RecordStore } from '@/db/recordStore';
import { createRepositories } from '@/repositories/repositories';

import { MemoryStorage } from './memoryStorage';
import { testGenerators } from './recordBuilders';

export interface StoreSeed {
  records?: readonly InventoryRecord[];
  plan?: Plan;
  grants?: readonly UnitGrant[];
}

export function buildGrant(unitId: string, overrides: Partial<UnitGrant> = {}): UnitGrant {
  return {
    unitId,
    version: 1,
    access: 'view',
    ownerId: 'owner-id',
    ownerEmail: 'owner@example.com',
    ownerPlan: 'premium',
    ownerPhotoCount: 0,
    ownerPhotoBytes: 0,
    memberCount: 1,
    ...overrides,
  };
}

/** Stores the records as unsent creates, without validation. */
export function seedStore(store: RecordStore, { records = [], plan, grants }: StoreSeed) {
  return store.commit((transaction) => {
    for (const record of records) transaction.setEntry(createLocalEntry(record));
    if (plan) transaction.setDocument(planDocument, plan);
    if (grants) {
      const grantsByUnitId = Object.fromEntries(grants.map((grant) => [grant.unitId, grant]));
      transaction.setDocument(unitGrantsDocument, grantsByUnitId);
    }
  });
}

export async function createTestRepositories(seed: StoreSeed = {}) {
  const storage = new MemoryStorage();
  const store = await RecordStore.open(storage);
  await seedStore(store, seed);
  return { storage, store, repositories: createRepositories({ store, ...testGenerators }) };
}
