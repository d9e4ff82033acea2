import { assertArchiveSize, openBackupArchive, type OpenedBackup } from '@/core/backup/archive';
import { BackupError } from '@/core/backup/backupError';
import { InventoryError } from '@/core/errors';
import { scaleProgress, type ReportProgress } from '@/core/progress';
import type { InventoryRecord } from '@/core/records';
import type { CopyRepository } from '@/repositories/copyRepository';
import type { PickedDocument } from '@/services/device/deviceServices';
import type { PhotoStore } from '@/services/photos/photoStore';

import { listUnitRecords } from './backupExport';

interface BackupRestoreServices {
  copies: CopyRepository;
  photoStore: Pick<PhotoStore, 'importBytes' | 'deletePhotos'>;
}

/** Refuses an oversized file before reading it. Throws `BackupError`. */
export async function readBackupDocument(
  document: PickedDocument,
  reportProgress: ReportProgress,
): Promise<OpenedBackup> {
  assertArchiveSize(document.byteCount);
  const bytes = await document.readBytes(scaleProgress(reportProgress, 0, 0.7));
  return openBackupArchive(bytes, scaleProgress(reportProgress, 0.7, 1));
}

/**
 * Copies units out of `backup` and returns the new records. The photo files are written first and
 * the records in one commit after them, so a kill leaves only unreferenced files, which the next
 * start of the app deletes.
 */
export async function restoreUnits(
  { copies, photoStore }: BackupRestoreServices,
  { backup, unitIds }: { backup: OpenedBackup; unitIds: readonly string[] },
  reportProgress: ReportProgress,
): Promise<InventoryRecord[]> {
  const sourceRecords = listUnitRecords(backup.inventory, unitIds);
  const limitProblem = copies.checkCopy(sourceRecords);
  if (limitProblem) throw new InventoryError(limitProblem);

  const copy = await copies.prepareCopy(sourceRecords);
  try {
    for (const [index, { sourceId, copyId }] of copy.photoCopies.entries()) {
      await reportProgress(index / copy.photoCopies.length);
      const bytes = await backup.readPhoto(sourceId);
      await photoStore.importBytes(copyId, bytes).catch((cause: unknown) => {
        throw new BackupError('photo_write_failed', `Cannot store photo ${sourceId}`, { cause });
      });
    }
    await reportProgress(1);
    await copies.commitCopy(copy);
  } catch (error) {
    await photoStore.deletePhotos(copy.photoCopies.map(({ copyId }) => copyId));
    throw error;
  }
  return copy.records;
}
