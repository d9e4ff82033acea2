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

  /** Queues the changes for the next sync. A change that has left the list is skipped. */
  retryChanges(recordIds: readonly string[]): Promise<void> {
    return this.updateListedEntries(recordIds, (transaction, entry, change) => {
      if (change.canRetry) transaction.setEntry(unblockEntry(entry));
    });
  }

  /** Reverts the records to the server's state. A change that has left the list is skipped. */
  discardChanges(recordIds: readonly string[]): Promise<void> {
    return this.updateListedEntries(recordIds, (transaction, entry, change) => {
      if (isLocalCreate(entry)) {
        discardCreate(transaction, this.store.getInventory(), entry.id);
        return;
      }
      const isRejected = change.reason !== 'waiting_for_move';
      const fields = isRejected ? Object.keys(entry.pending?.values ?? {}) : [];
      discardFields(transaction, { ...entry, pendingDelete: undefined }, fields);
    });
  }

  /** Saves the change as new records under `parentId`, which a unit omits, and then discards it. */
  async saveCopy(recordId: string, parentId?: string): Promise<CopyResult> {
    const change = listUnsyncedChanges(this.store).find((each) => each.recordId === recordId);
    if (!change?.canSaveCopy) return throwNotFound(recordId);
    const result = change.record
      ? await this.copyRecords(this.listUnacceptedRecords(change.record), parentId)
      : await this.createFromValues(change, parentId ?? throwNotFound(recordId));
    await this.discardChanges([recordId]);
    return result;
  }

  private updateListedEntries(
    recordIds: readonly string[],
    updateEntry: (transaction: Transaction, entry: RecordEntry, change: UnsyncedChange) => void,
  ): Promise<void> {
    const selectedIds = new Set(recordIds);
    return this.store.commit((transaction) => {
      const changes = listUnsyncedChanges(this.store).filter(({ recordId }) =>
        selectedIds.has(recordId),
      );
      // Deletes go first: discarding a move turns a delete that still waits for it into a conflict.
      const deletes = changes.filter(({ action }) => action === 'delete');
      const otherChanges = changes.filter(({ action }) => action !== 'delete');
      for (const change of [...deletes, ...otherChanges]) {
        const entry = transaction.getEntry(change.recordId);
        if (entry) updateEntry(transaction, entry, change);
      }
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
