import { unitGrantsDocument } from '@/db/documents';
import { StorageError } from '@/db/keyValueStorage';
import type { RecordStore } from '@/db/recordStore';
import type { Transaction } from '@/db/transaction';
import { throwNotFound } from '@/repositories/validation';
import type { FileStore } from '@/services/files/fileStore';

import type { ConflictCard } from '../review/conflictCards';
import { collectBackedUpRecords } from './backupContents';
import {
  decodeBackup,
  deviceBackupsDocument,
  encodeBackup,
  summarizeBackup,
  type BackedUpRecord,
  type DeviceBackup,
} from './backupFormat';
import type { CopyRecords, CopyResult } from './recordCopier';

export interface DeviceBackupsOptions {
  /** Holds nothing but this account's backup files. */
  directory: string;
  store: RecordStore;
  fileStore: FileStore;
  copyRecords: CopyRecords;
  createId: () => string;
  getCurrentDate: () => Date;
}

/**
 * The backups that precede conflict choices. `deviceBackupsDocument` lists them. Files are changed
 * only inside a store commit, which orders those changes among each other.
 */
export class DeviceBackups {
  constructor(private readonly options: DeviceBackupsOptions) {}

  /** Writes the file, and lists the backup when `transaction` commits. */
  async writeBackup(transaction: Transaction, cards: readonly ConflictCard[]): Promise<void> {
    const { directory, store, createId, getCurrentDate } = this.options;
    const id = createId();
    const filePath = `${directory}/${id}.json`;
    const createdAt = getCurrentDate().toISOString();
    const records = collectBackedUpRecords(store, cards);
    await this.writeRecords(filePath, records);
    transaction.setDocument(deviceBackupsDocument, [
      { id, createdAt, reason: 'conflict', filePath, ...summarizeBackup(records) },
      ...this.listBackups(),
    ]);
  }

  async readBackup(backupId: string): Promise<BackedUpRecord[]> {
    const backup = this.listBackups().find(({ id }) => id === backupId) ?? throwNotFound(backupId);
    return decodeBackup(await this.options.fileStore.readFile(backup.filePath));
  }

  /** Creates a copy of the record and its contents under `parentId`, or under its old parent. */
  async restoreRecord(backupId: string, recordId: string, parentId?: string): Promise<CopyResult> {
    const records = await this.readBackup(backupId);
    const { record, contents } =
      records.find((backedUp) => backedUp.record.id === recordId) ?? throwNotFound(recordId);
    return this.options.copyRecords([record, ...contents], parentId);
  }

  async deleteBackup(backupId: string): Promise<void> {
    await this.options.store.commit((transaction) => {
      const remainingBackups = this.listBackups().filter(({ id }) => id !== backupId);
      transaction.setDocument(deviceBackupsDocument, remainingBackups);
    });
    await this.deleteUnlistedFiles();
  }

  /** Erases the records of every shared unit that this account may no longer see. */
  async scrubRevokedUnits(): Promise<void> {
    await this.options.store.commit(async (transaction) => {
      const grants = transaction.getDocument(unitGrantsDocument);
      const isAccessible = (unitId?: string): boolean => unitId === undefined || unitId in grants;
      const backups: DeviceBackup[] = [];
      for (const backup of this.listBackups()) {
        if (backup.sharedUnitIds.every(isAccessible)) {
          backups.push(backup);
          continue;
        }
        const allRecords = await this.readBackup(backup.id);
        const records = allRecords.filter(({ sharedUnitId }) => isAccessible(sharedUnitId));
        await this.writeRecords(backup.filePath, records);
        if (records.length > 0) backups.push({ ...backup, ...summarizeBackup(records) });
      }
      transaction.setDocument(deviceBackupsDocument, backups);
    });
    await this.deleteUnlistedFiles();
  }

  private listBackups(): DeviceBackup[] {
    return this.options.store.getDocument(deviceBackupsDocument);
  }

  private async writeRecords(filePath: string, records: readonly BackedUpRecord[]): Promise<void> {
    try {
      await this.options.fileStore.writeFile(filePath, encodeBackup(records));
    } catch (cause) {
      throw new StorageError('write_failed', `write ${filePath}: ${String(cause)}`, { cause });
    }
  }

  private deleteUnlistedFiles(): Promise<void> {
    const { directory, store, fileStore } = this.options;
    return store.commit(async () => {
      const listedPaths = new Set(this.listBackups().map(({ filePath }) => filePath));
      for (const fileName of fileStore.listFileNames(directory)) {
        const path = `${directory}/${fileName}`;
        if (!listedPaths.has(path)) await fileStore.deleteFile(path);
      }
    });
  }
}
