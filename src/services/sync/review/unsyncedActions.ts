import { suggestNextLabelId } from '@/core/labelIds';
import type { InventoryRecord } from '@/core/records';
import { isLocalCreate, unblockEntry, type RecordEntry } from '@/db/recordEntry';
import type { RecordStore } from '@/db/recordStore';
import type { Transaction } from '@/db/transaction';
import type { Repositories } from '@/repositories/repositories';
import { throwNotFound } from '@/repositories/validation';

import type { CopyRecords, CopyResult } from '../backups/recordCopier';
import { discardCreate, discardFields } from './discards';
import { listUnsyncedChanges, type UnsyncedChange } from './unsyncedChanges';

/** The actions of the "Not synced" list. */
export class UnsyncedActions {
  constructor(
    private readonly store: RecordStore,
    private readonly repositories: Repositories,
    private readonly copyRecords: CopyRecords,
  ) {}

  /** Queues the change for the next sync. Does nothing if it has left the list. */
  retryChange(recordId: string): Promise<void> {
    return this.updateListedEntry(recordId, (transaction, entry, change) => {
      if (change.canRetry) transaction.setEntry(unblockEntry(entry));
    });
  }

  /** Reverts the record to the server's state. Does nothing if the change has left the list. */
  discardChange(recordId: string): Promise<void> {
    return this.updateListedEntry(recordId, (transaction, entry, change) => {
      if (isLocalCreate(entry)) {
        discardCreate(transaction, this.store.getInventory(), recordId);
        return;
      }
      const isRejected = change.reason !== 'waiting_for_move';
      const fields = isRejected ? Object.keys(entry.pending?.values ?? {}) : [];
      discardFields(transaction, { ...entry, pendingDelete: undefined }, fields);
    });
  }

  /** Saves the change as new records under `parentId`, which a unit omits, and then discards it. */
  async saveCopy(recordId: string, parentId?: string): Promise<CopyResult> {
    const change = this.findChange(recordId);
    if (!change?.canSaveCopy) return throwNotFound(recordId);
    const result = change.record
      ? await this.copyRecords(this.listUnacceptedRecords(change.record), parentId)
      : await this.createFromValues(change, parentId ?? throwNotFound(recordId));
    await this.discardChange(recordId);
    return result;
  }

  private findChange(recordId: string): UnsyncedChange | undefined {
    return listUnsyncedChanges(this.store).find((change) => change.recordId === recordId);
  }

  private updateListedEntry(
    recordId: string,
    update: (transaction: Transaction, entry: RecordEntry, change: UnsyncedChange) => void,
  ): Promise<void> {
    return this.store.commit((transaction) => {
      const change = this.findChange(recordId);
      const entry = transaction.getEntry(recordId);
      if (change && entry) update(transaction, entry, change);
    });
  }

  /** Returns `record`, followed by the new contents that discarding it would remove. */
  private listUnacceptedRecords(record: InventoryRecord): InventoryRecord[] {
    if (!isLocalCreate(this.store.getEntry(record.id))) return [record];
    const newChildren = this.store
      .getInventory()
      .listStoredChildren(record.id)
      .filter((child) => !child.deleted && isLocalCreate(this.store.getEntry(child.id)));
    return [record, ...newChildren.flatMap((child) => this.listUnacceptedRecords(child))];
  }

  /** The server copy is gone, so the fields that the user did not enter get their defaults. */
  private async createFromValues(change: UnsyncedChange, parentId: string): Promise<CopyResult> {
    const { items, containers } = this.repositories;
    const inventory = this.store.getInventory();
    const [copy] =
      change.recordType === 'item'
        ? await items.createItems(parentId, [{ name: '', ...change.values }])
        : await containers.createContainers(parentId, [
            { labelId: suggestNextLabelId(inventory), ...change.values },
          ]);
    return { recordId: (copy ?? throwNotFound(change.recordId)).id, missingPhotoCount: 0 };
  }
}
