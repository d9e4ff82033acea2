import { writeBackupArchive } from '@/core/backup/archive';
import type { Inventory } from '@/core/inventory';
import type { ReportProgress } from '@/core/progress';
import type { InventoryRecord, Photo } from '@/core/records';
import { ApiError } from '@/services/api/apiError';
import type { FileStore } from '@/services/files/fileStore';
import type { PhotoStore } from '@/services/photos/photoStore';

interface DownloadServices {
  photoStore: Pick<PhotoStore, 'getPhotoUri'>;
  /** Stores the full-size file in `photoStore`. Undefined while signed out. */
  downloadPhoto?: (photoId: string) => Promise<void>;
}

interface WriteServices {
  fileStore: Pick<FileStore, 'openWriter'>;
  photoStore: Pick<PhotoStore, 'readPhoto'>;
}

interface BackupRequest {
  /** A FileStore path. */
  path: string;
  records: readonly InventoryRecord[];
  omittedPhotos: readonly Photo[];
}

/** Each unit followed by its contents, parents first. */
export function listUnitRecords(
  inventory: Inventory,
  unitIds: readonly string[],
): InventoryRecord[] {
  return unitIds.flatMap((unitId) => {
    const unit = inventory.getRecord(unitId);
    return unit ? [unit, ...inventory.listDescendants(unitId)] : [];
  });
}

/** Downloads the photos among `records` that this device lacks, and returns those still missing. */
export async function downloadMissingPhotos(
  { photoStore, downloadPhoto }: DownloadServices,
  records: readonly InventoryRecord[],
  reportProgress: ReportProgress,
): Promise<Photo[]> {
  const isMissing = ({ id }: Photo): boolean => photoStore.getPhotoUri(id, 'full') === undefined;
  const photos = records.filter((record) => record.type === 'photo').filter(isMissing);

  for (const [index, photo] of photos.entries()) {
    await reportProgress(index / photos.length);
    try {
      await downloadPhoto?.(photo.id);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // Any failure other than a file that was never uploaded would repeat for each photo.
      if (error.code !== 'not_found') break;
    }
  }
  return photos.filter(isMissing);
}

/** Leaves no file at `path` if it fails or is cancelled. */
export async function writeBackupFile(
  { fileStore, photoStore }: WriteServices,
  { path, records, omittedPhotos }: BackupRequest,
  reportProgress: ReportProgress,
): Promise<void> {
  const omittedIds = new Set(omittedPhotos.map((photo) => photo.id));
  const source = {
    createdAt: new Date().toISOString(),
    records: records.filter((record) => !omittedIds.has(record.id)),
    omittedPhotoCount: omittedIds.size,
    readPhoto: (photo: Photo) => photoStore.readPhoto(photo.id, 'full'),
  };

  const writer = fileStore.openWriter(path);
  try {
    await writeBackupArchive(source, writer.write, reportProgress);
    await writer.commit();
  } finally {
    writer.abort();
  }
}
