import type { InventoryRecord, ItemFields } from '@/core/records';
import { RecordStore } from '@/db/recordStore';
import type { RecordGenerators } from '@/repositories/recordFactory';
import { createRepositories, type Repositories } from '@/repositories/repositories';
import type { AccountApi } from '@/services/api/apiClient';
import { createPhotoStore, type PhotoStore } from '@/services/photos/photoStore';
import {
  createSyncServices,
  listConflictCards,
  listUnsyncedChanges,
  type ConflictSide,
  type SyncServices,
  type SyncTrigger,
} from '@/services/sync';
import { DEFAULT_TRANSFER_LIMITS, type TransferLimits } from '@/services/sync/syncContext';

import {
  createMemoryFileStore,
  createMemoryImageCompressor,
  type MemoryFileStore,
} from './memoryFileStore';
import { MemoryStorage } from './memoryStorage';
import { testGenerators } from './recordBuilders';
import { seedStore } from './seedStore';

/** The fake server, or a connection to the Go server. */
export interface TestBackend {
  getAccountApi: (userId: string, device: { fileStore: MemoryFileStore }) => AccountApi;
}

export interface TestDeviceOptions {
  limits?: Partial<TransferLimits>;
  generators?: RecordGenerators;
  triggers?: SyncTrigger[];
}

/** One signed-in phone: the real store, repositories and sync services on in-memory storage. */
export class TestDevice {
  readonly storage = new MemoryStorage();
  readonly fileStore = createMemoryFileStore();
  readonly api: AccountApi;
  readonly photoStore: PhotoStore;
  store!: RecordStore;
  repositories!: Repositories;
  services!: SyncServices;

  constructor(
    backend: TestBackend,
    readonly userId: string,
    private readonly options: TestDeviceOptions,
  ) {
    const { fileStore } = this;
    const { createId } = options.generators ?? testGenerators;
    const imageCompressor = createMemoryImageCompressor(fileStore);
    this.api = backend.getAccountApi(userId, { fileStore });
    this.photoStore = createPhotoStore({
      directory: 'photos',
      fileStore,
      imageCompressor,
      createId,
    });
  }

  /** Discards everything in memory and opens the storage, as a launch of the app does. */
  async restart() {
    const { userId, api, fileStore, photoStore } = this;
    const { generators = testGenerators, limits, triggers = [] } = this.options;
    await this.store?.close();
    this.store = await RecordStore.open(this.storage);
    this.repositories = createRepositories({ store: this.store, ...generators });
    this.services = createSyncServices({
      ...generators,
      userId,
      api,
      fileStore,
      photoStore,
      triggers,
      store: this.store,
      repositories: this.repositories,
      directory: 'account',
      limits: { ...DEFAULT_TRANSFER_LIMITS, ...limits },
    });
  }

  /** Resolves to the state after one attempt, failed or not. */
  async trySync() {
    await this.services.engine.syncNow();
    return this.getState();
  }

  /** Rejects if the sync fails. */
  async sync() {
    const { lastError } = await this.trySync();
    if (lastError) throw new Error(`sync failed with ${lastError.code}: ${lastError.message}`);
  }

  getState() {
    this.services.engine.refreshState();
    return this.services.engine.state.getState();
  }

  getRecord(id: string) {
    return this.store.getInventory().getRecord(id);
  }

  listCards() {
    return listConflictCards(this.store);
  }

  listUnsynced() {
    return listUnsyncedChanges(this.store);
  }

  /** Stores the records as unsent creates, without validation. */
  addRecords(...records: InventoryRecord[]) {
    return seedStore(this.store, { records });
  }

  editItem(id: string, values: Partial<ItemFields>) {
    const item = this.store.getInventory().getRecordOfType('item', id);
    if (!item) throw new Error(`item ${id} is not visible on this device`);
    return this.repositories.items.updateItem(item, values);
  }

  moveRecord(id: string, parentId: string) {
    return this.repositories.records.moveRecords([id], parentId);
  }

  deleteRecord(id: string) {
    return this.repositories.records.deleteRecords([id]);
  }

  resolveAllConflicts(chosen: ConflictSide) {
    return this.services.conflicts.applyChoices(this.listCards().map((card) => ({ card, chosen })));
  }
}

export async function createTestDevice(
  backend: TestBackend,
  userId: string,
  options: TestDeviceOptions = {},
) {
  const device = new TestDevice(backend, userId, options);
  await device.restart();
  return device;
}
