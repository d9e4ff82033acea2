import { createEmitter } from '@/core/emitter';
import type { Inventory } from '@/core/inventory';
import { InventoryIndex } from '@/core/inventoryIndex';
import { createSerialQueue } from '@/core/serialQueue';

import type { StoreDocument } from './documents';
import { StorageError, type KeyValueStorage } from './keyValueStorage';
import { isQueuedCreate, isUnsynced, resolveRecord, type RecordEntry } from './recordEntry';
import { getBucketIndex, readStoredData, writeStoredData, type StoredData } from './storageFormat';
import { Transaction, type StoreReader } from './transaction';

/** One account's records and documents, held in memory and written through to storage. */
export class RecordStore implements StoreReader {
  // Each entry is in exactly one of these three maps.
  private readonly syncedEntries = new Map<string, RecordEntry>();
  private readonly queuedCreates = new Map<string, RecordEntry>();
  private readonly modifiedEntries = new Map<string, RecordEntry>();
  private readonly index = new InventoryIndex();
  private readonly commitEmitter = createEmitter<readonly string[]>();
  private readonly runSerially = createSerialQueue();
  private inventory = this.index.createView();
  private isClosed = false;

  /** Rejects with a `StorageError` and leaves the storage untouched if it cannot be read. */
  static async open(storage: KeyValueStorage): Promise<RecordStore> {
    return new RecordStore(storage, await readStoredData(storage));
  }

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly data: StoredData,
  ) {
    data.buckets.forEach((bucket) => bucket.forEach((entry) => this.addEntry(entry)));
  }

  /** Returns a new object after each commit that wrote an entry. */
  readonly getInventory = (): Inventory => this.inventory;

  /** Reports the ids of the entries that a commit wrote, not the descendants they hide or move. */
  readonly subscribe = this.commitEmitter.subscribe;

  getEntry(id: string): RecordEntry | undefined {
    return this.syncedEntries.get(id) ?? this.queuedCreates.get(id) ?? this.modifiedEntries.get(id);
  }

  listEntries(): RecordEntry[] {
    return Array.from(this.data.buckets.values()).flat();
  }

  /** Entries with a change that the server has not acknowledged, or with an open conflict. */
  listUnsyncedEntries(): RecordEntry[] {
    return [...this.queuedCreates.values(), ...this.modifiedEntries.values()];
  }

  countUnsyncedEntries(): number {
    return this.queuedCreates.size + this.modifiedEntries.size;
  }

  /** The unsynced entries except queued creates, which are all records of a signed-out user. */
  listModifiedEntries(): RecordEntry[] {
    return Array.from(this.modifiedEntries.values());
  }

  getDocument<Value>({ key, defaultValue }: StoreDocument<Value>): Value {
    return this.data.documents.has(key) ? (this.data.documents.get(key) as Value) : defaultValue;
  }

  /**
   * Runs `update` after all earlier commits and stores its writes atomically. Readers see them
   * only once they are durable. `update` must not await another commit of this store.
   */
  commit<Result>(update: (transaction: Transaction) => Result | Promise<Result>): Promise<Result> {
    if (this.isClosed) {
      return Promise.reject(new StorageError('write_failed', 'commit on a closed RecordStore'));
    }
    return this.runSerially(async () => {
      const transaction = new Transaction(this);
      const value = await update(transaction);
      await this.persistTransaction(transaction);
      return value;
    });
  }

  /** Waits for queued commits and refuses later ones, so that the storage can be opened again. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.runSerially(() => Promise.resolve());
  }

  private async persistTransaction({ entryWrites, documentWrites }: Transaction): Promise<void> {
    if (entryWrites.size === 0 && documentWrites.size === 0) return;
    const buckets = this.buildChangedBuckets(entryWrites);
    await writeStoredData(this.storage, { buckets, documents: documentWrites });

    buckets.forEach((bucket, bucketIndex) => this.data.buckets.set(bucketIndex, bucket));
    documentWrites.forEach((value, key) => this.data.documents.set(key, value));
    entryWrites.forEach((entry, id) => {
      this.removeEntry(id);
      if (entry) this.addEntry(entry);
    });
    if (entryWrites.size > 0) this.inventory = this.index.createView();

    this.commitEmitter.emit(Array.from(entryWrites.keys()));
  }

  private buildChangedBuckets(entryWrites: Transaction['entryWrites']): StoredData['buckets'] {
    const buckets: StoredData['buckets'] = new Map();
    entryWrites.forEach((entry, id) => {
      const bucketIndex = getBucketIndex(id);
      let bucket = buckets.get(bucketIndex);
      if (!bucket) {
        const storedEntries = this.data.buckets.get(bucketIndex) ?? [];
        bucket = storedEntries.filter((storedEntry) => !entryWrites.has(storedEntry.id));
        buckets.set(bucketIndex, bucket);
      }
      if (entry) bucket.push(entry);
    });
    return buckets;
  }

  private addEntry(entry: RecordEntry): void {
    this.selectEntryMap(entry).set(entry.id, entry);
    const record = resolveRecord(entry);
    if (record) this.index.setRecord(record);
  }

  private removeEntry(id: string): void {
    const entry = this.getEntry(id);
    if (!entry) return;
    this.selectEntryMap(entry).delete(id);
    this.index.removeRecord(id);
  }

  private selectEntryMap(entry: RecordEntry): Map<string, RecordEntry> {
    if (!isUnsynced(entry)) return this.syncedEntries;
    return isQueuedCreate(entry) ? this.queuedCreates : this.modifiedEntries;
  }
}
