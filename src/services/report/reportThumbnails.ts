import { toBase64 } from '@exodus/bytes/base64.js';

import type { Inventory } from '@/core/inventory';
import type { ReportProgress } from '@/core/progress';
import type { Photo } from '@/core/records';
import type { UnitReport } from '@/core/report/unitReport';
import { TEMPORARY_DIRECTORY } from '@/services/files/fileStore';
import type { PhotoStore } from '@/services/photos/photoStore';
import type { Services } from '@/services/services';

/** Thumbnails are reduced when they would make the document too large for the PDF renderer. */
const THUMBNAIL_BUDGET_BYTES = 8_000_000;
const REDUCED_LONG_EDGE_PX = 160;
const REDUCED_THUMBNAIL_PATH = `${TEMPORARY_DIRECTORY}/report-thumbnail.jpg`;

interface ReportThumbnail {
  photo: Photo;
  fileUri: string;
}

interface ThumbnailSelection {
  /** For each item and container, its first photo whose thumbnail is on this device. */
  thumbnails: ReportThumbnail[];
  /** The records that have photos, but none on this device. */
  missingCount: number;
}

interface ThumbnailSource extends Pick<Services, 'fileStore' | 'imageCompressor'> {
  photoStore: PhotoStore;
}

export function selectThumbnails(
  report: UnitReport,
  inventory: Inventory,
  photoStore: PhotoStore,
): ThumbnailSelection {
  const photoLists = report.sections
    .flatMap((section) => section.groups)
    .flatMap(({ container, items }) => [...(container ? [container] : []), ...items])
    .map((record) => inventory.listChildren(record.id, 'photo'))
    .filter((photos) => photos.length > 0);
  const thumbnails = photoLists.flatMap((photos) => {
    for (const photo of photos) {
      const fileUri = photoStore.getPhotoUri(photo.id, 'thumbnail');
      if (fileUri !== undefined) return { photo, fileUri };
    }
    return [];
  });
  return { thumbnails, missingCount: photoLists.length - thumbnails.length };
}

/** Returns data URIs by the id of the item or container. */
export async function encodeThumbnails(
  thumbnails: readonly ReportThumbnail[],
  { photoStore, fileStore, imageCompressor }: ThumbnailSource,
  reportProgress: ReportProgress,
): Promise<Map<string, string>> {
  const dataUris = new Map<string, string>();
  for (const { photo, fileUri } of thumbnails) {
    let bytes = await photoStore.readPhoto(photo.id, 'thumbnail');
    if (bytes.length > THUMBNAIL_BUDGET_BYTES / thumbnails.length) {
      const reducedUri = await imageCompressor.compressImage(fileUri, REDUCED_LONG_EDGE_PX);
      await fileStore.moveFromUri(reducedUri, REDUCED_THUMBNAIL_PATH);
      bytes = await fileStore.readFile(REDUCED_THUMBNAIL_PATH);
    }
    dataUris.set(photo.parentId, `data:image/jpeg;base64,${toBase64(bytes)}`);
    await reportProgress(dataUris.size / thumbnails.length);
  }
  return dataUris;
}
