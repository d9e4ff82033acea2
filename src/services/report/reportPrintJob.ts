import { toBase64 } from '@exodus/bytes/base64.js';

import type { Inventory } from '@/core/inventory';
import { scaleProgress, type ReportProgress } from '@/core/progress';
import type { Photo } from '@/core/records';
import type { UnitReport } from '@/core/report/unitReport';
import type { PrintJob } from '@/services/device/deviceServices';
import type { PhotoStore } from '@/services/photos/photoStore';

import { renderReportHtml, type ReportFormat } from './reportHtml';
import { REPORT_MARGIN_PT } from './reportStyleSheet';

const THUMBNAIL_PROGRESS_SHARE = 0.7;

export interface ReportPhotos {
  /** For each item and container, its first photo whose thumbnail is on this device. */
  photos: Photo[];
  /** The records that have photos, but none on this device. */
  missingCount: number;
}

export function selectReportPhotos(
  report: UnitReport,
  inventory: Inventory,
  photoStore: PhotoStore,
): ReportPhotos {
  const photoLists = report.sections
    .flatMap((section) => section.groups)
    .flatMap(({ container, items }) => [...(container ? [container] : []), ...items])
    .map((record) => inventory.listChildren(record.id, 'photo'))
    .filter((photoList) => photoList.length > 0);
  const photos = photoLists.flatMap(
    (photoList) => photoList.find((photo) => photoStore.getPhotoUri(photo.id, 'thumbnail')) ?? [],
  );
  return { photos, missingCount: photoLists.length - photos.length };
}

interface ReportRequest extends ReportFormat {
  report: UnitReport;
  photos: readonly Photo[];
  photoStore: PhotoStore;
}

export async function createReportPrintJob(
  { report, photos, photoStore, ...format }: ReportRequest,
  reportProgress: ReportProgress,
): Promise<PrintJob> {
  const thumbnailUris = new Map<string, string>();
  for (const photo of photos) {
    const bytes = await photoStore.readPhoto(photo.id, 'thumbnail');
    thumbnailUris.set(photo.parentId, `data:image/jpeg;base64,${toBase64(bytes)}`);
    await reportProgress((THUMBNAIL_PROGRESS_SHARE * thumbnailUris.size) / photos.length);
  }
  const html = await renderReportHtml(
    report,
    { ...format, thumbnailUris },
    scaleProgress(reportProgress, THUMBNAIL_PROGRESS_SHARE, 1),
  );
  return { html, pageSize: format.paperSize, marginPt: REPORT_MARGIN_PT };
}
