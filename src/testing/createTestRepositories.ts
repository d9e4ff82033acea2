import type { UnitGrant } from '@/db/documents';
import { RecordStore } from '@/db/recordStore';
import { createRepositories } from '@/repositories/repositories';

import { MemoryStorage } from './memoryStorage';
import { testGenerators } from './recordBuilders';
import { seedStore, type StoreSeed } from './seedStore';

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

export async function createTestRepositories(seed: StoreSeed = {}) {
  const storage = new MemoryStorage();
  const store = await RecordStore.open(storage);
  await seedStore(store, seed);
  return { storage, store, repositories: createRepositories({ store, ...testGenerators }) };
}
