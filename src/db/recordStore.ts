import { createEmitter } from '@/core/emitter';
import type { Inventory } from '@/core/inventory';
import { InventoryIndex } from '@/core/inventoryIndex';
import { createSerialQueue } from '@/core/serialQueue';

import { Bucket } from './bucket';
import type { StoreDocument } from './documents';
import { StorageError, type KeyValueStorage } from './keyValueStorage';
import { resolveRecord, type RecordEntry } from './recordEntry';
import {
  BUCKET_COUNT,
  getBucketIndex,
  readStoredData,
  writeStoredData,
  type StoredData,
} from './storageFormat';
import { Transaction, type StoreReader } from './transaction';

const EMPTY_BUCKET = new Bucket([]);

/** One account's records and documents, held in memory and written through to storage. */
export class RecordStore implements StoreReader {
  private readonly buckets = Array.from({ length: BUCKET_COUNT }, () => EMPTY_BUCKET);
  private readonly documents = new Map<string, unknown>();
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
    data: StoredData,
  ) {
    this.mergeStoredData(data);
    data.buckets.forEach((entries) => entries.forEach((entry) => this.indexEntry(entry)));
  }

  /** Returns a new object after each commit that wrote an entry. */
  readonly getInventory = (): Inventory => this.inventory;

  /** Reports the ids of the entries that a commit wrote, not the descendants they hide or move. */
  readonly subscribe = this.commitEmitter.subscribe;

  getEntry(id: string): RecordEntry | undefined {
    return this.buckets[getBucketIndex(id)]?.getEntry(id);
  }

  listEntries(): RecordEntry[] {
    return this.buckets.flatMap((bucket) => bucket.entries);
  }

  /** Entries with a change that the server has not acknowledged, or with an open conflict. */
  listUnsyncedEntries(): RecordEntry[] {
    return this.buckets.flatMap((bucket) => bucket.unsyncedEntries);
  }

  countUnsyncedEntries(): number {
    return this.buckets.reduce((count, bucket) => count + bucket.unsyncedEntries.length, 0);
  }

  /** The unsynced entries except queued creates, which are all records of a signed-out user. */
  listModifiedEntries(): RecordEntry[] {
    return this.buckets.flatMap((bucket) => bucket.modifiedEntries);
  }

  getDocument<Value>({ key, defaultValue }: StoreDocument<Value>): Value {
    return this.documents.has(key) ? (this.documents.get(key) as Value) : defaultValue;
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
    const data = { buckets: this.buildChangedBuckets(entryWrites), documents: documentWrites };
    await writeStoredData(this.storage, data);

    const changedIds = Array.from(entryWrites.keys());
    this.mergeStoredData(data);
    this.index.removeRecords(changedIds);
    entryWrites.forEach((entry) => entry && this.indexEntry(entry));
    if (entryWrites.size > 0) this.inventory = this.index.createView();
    this.commitEmitter.emit(changedIds);
  }

  private buildChangedBuckets(entryWrites: Transaction['entryWrites']): StoredData['buckets'] {
    const buckets: StoredData['buckets'] = new Map();
    entryWrites.forEach((entry, id) => {
      const bucketIndex = getBucketIndex(id);
      let bucket = buckets.get(bucketIndex);
      if (!bucket) {
        const storedEntries = this.buckets[bucketIndex]?.entries ?? [];
        bucket = storedEntries.filter((storedEntry) => !entryWrites.has(storedEntry.id));
        buckets.set(bucketIndex, bucket);
      }
      if (entry) bucket.push(entry);
    });
    return buckets;
  }

  private mergeStoredData({ buckets, documents }: StoredData): void {
    buckets.forEach((entries, index) => (this.buckets[index] = new Bucket(entries)));
    documents.forEach((value, key) => this.documents.set(key, value));
  }

  private indexEntry(entry: RecordEntry): void {
    const record = resolveRecord(entry);
    if (record) this.index.addRecord(record);
  }
}
