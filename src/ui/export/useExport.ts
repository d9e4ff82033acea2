import { useState } from 'react';

import { buildCsvExport } from '@/core/csv/exporting';
import { formatExportFileName, type FileFormat } from '@/core/fileNames';
import { scaleProgress, type ReportProgress } from '@/core/progress';
import type { Photo, Unit } from '@/core/records';
import { useInventory } from '@/hooks/useInventory';
import { usePhotoStore } from '@/hooks/usePhotoStore';
import { useRepositories } from '@/hooks/useRepositories';
import { useServices } from '@/hooks/useServices';
import { useSyncServices } from '@/hooks/useSyncServices';
import { describeExportError, exportText } from '@/i18n/export';
import { getDisplayName, recordText } from '@/i18n/records';
import {
  downloadMissingPhotos,
  listUnitRecords,
  writeBackupFile,
} from '@/services/backup/backupExport';
import { TEMPORARY_DIRECTORY } from '@/services/files/fileStore';
import { useCancellableTask, type TaskStatus } from '@/ui/hooks/useCancellableTask';

const EXPORT_DIRECTORY = `${TEMPORARY_DIRECTORY}/export`;
const MIME_TYPES: Record<FileFormat, string> = { csv: 'text/csv', zip: 'application/zip' };
/** The share of the progress bar that downloading photos takes. */
const DOWNLOAD_FRACTION = 0.2;

interface ExportTask extends TaskStatus {
  /** Exports every unit that the user may edit when `unit` is undefined. */
  run: (format: FileFormat, unit: Unit | undefined) => void;
  errorMessage: string | undefined;
}

interface ExportRequest {
  path: string;
  unitIds: string[];
  reportProgress: ReportProgress;
}

export function useExport(): ExportTask {
  const inventory = useInventory();
  const { access } = useRepositories();
  const photoStore = usePhotoStore();
  const { fileStore, shareSheet, dialogs } = useServices();
  const photoSync = useSyncServices()?.photos;
  const [errorMessage, setErrorMessage] = useState<string>();

  async function exportCsv({ path, unitIds, reportProgress }: ExportRequest): Promise<void> {
    const options = { unitIds, unnamedItemName: recordText.unnamedItem };
    await fileStore.writeFile(path, await buildCsvExport(inventory, options, reportProgress));
    await shareSheet.shareFile({ path, mimeType: MIME_TYPES.csv });
  }

  function confirmOmission(photos: readonly Photo[]): Promise<boolean> {
    const parents = new Set(photos.flatMap((photo) => inventory.getRecord(photo.parentId) ?? []));
    return dialogs.confirm({
      title: exportText.missingPhotosTitle(photos.length),
      message: exportText.missingPhotosMessage([...parents].map(getDisplayName)),
      confirmLabel: exportText.omitPhotos,
    });
  }

  async function exportZip({ path, unitIds, reportProgress }: ExportRequest): Promise<void> {
    const downloadPhoto = photoSync && ((id: string) => photoSync.ensurePhoto(id, 'full'));
    const services = { fileStore, photoStore, downloadPhoto };
    const records = listUnitRecords(inventory, unitIds);

    const reportDownload = scaleProgress(reportProgress, 0, DOWNLOAD_FRACTION);
    const omittedPhotos = await downloadMissingPhotos(services, records, reportDownload);
    if (omittedPhotos.length > 0 && !(await confirmOmission(omittedPhotos))) return;

    const reportWrite = scaleProgress(reportProgress, DOWNLOAD_FRACTION, 1);
    await writeBackupFile(services, { path, records, omittedPhotos }, reportWrite);
    await shareSheet.shareFile({ path, mimeType: MIME_TYPES.zip });
  }

  async function exportUnits(
    reportProgress: ReportProgress,
    format: FileFormat,
    unit: Unit | undefined,
  ): Promise<void> {
    setErrorMessage(undefined);
    // The previous export can take a gigabyte.
    await fileStore.deleteDirectory(EXPORT_DIRECTORY);
    const path = `${EXPORT_DIRECTORY}/${formatExportFileName(unit?.name, new Date(), format)}`;
    const unitIds = (unit ? [unit] : access.listEditableUnits()).map(({ id }) => id);
    const request = { path, unitIds, reportProgress };
    await (format === 'csv' ? exportCsv(request) : exportZip(request));
  }

  const task = useCancellableTask(exportUnits, (error) =>
    setErrorMessage(describeExportError(error)),
  );
  return { ...task, errorMessage };
}
