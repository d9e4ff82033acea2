import { InventoryError } from '@/core/errors';
import type { Inventory } from '@/core/inventory';
import { findNearestFreeBounds } from '@/core/layout/freeFloor';
import type { InventoryRecord } from '@/core/records';
import type { RecordStore } from '@/db/recordStore';
import type { CopyRepository } from '@/repositories/copyRepository';
import { isApiError } from '@/services/api/apiError';
import type { PhotoStore } from '@/services/photos/photoStore';

import type { PhotoQueue } from '../photos/photoQueue';

export interface CopyResult {
  /** The id of the first record's copy. */
  recordId: string;
  /** Photos that were left out because neither this device nor the server has their file. */
  missingPhotoCount: number;
}

/**
 * Copies a record, followed in `records` by its contents, parents first, with the photo files.
 * `parentId` replaces the first record's parent. It rejects, and stores no record, if a photo
 * cannot be downloaded now.
 */
export type CopyRecords = (
  records: readonly InventoryRecord[],
  parentId?: string,
) => Promise<CopyResult>;

interface RecordCopierOptions {
  store: RecordStore;
  copies: CopyRepository;
  photoStore: PhotoStore;
  photos: Pick<PhotoQueue, 'ensurePhoto'>;
}

export function createRecordCopier(options: RecordCopierOptions): CopyRecords {
  const { store, copies, photoStore, photos } = options;

  /** Resolves to false if the file exists nowhere. */
  async function copyPhotoFiles(sourceId: string, copyId: string): Promise<boolean> {
    try {
      await photos.ensurePhoto(sourceId, 'full');
    } catch (error) {
      if (isApiError(error, 'not_found')) return false;
      throw error;
    }
    await photoStore.importBytes(copyId, await photoStore.readPhoto(sourceId, 'full'));
    return true;
  }

  return async ([root, ...contents], parentId) => {
    if (!root) throw new RangeError('records must hold at least one record');
    const sourceRecords = [placeRecord(store.getInventory(), root, parentId), ...contents];
    const problem = copies.checkCopy(sourceRecords);
    if (problem) throw new InventoryError(problem);

    const copy = await copies.prepareCopy(sourceRecords);
    const missingIds = new Set<string>();
    for (const { sourceId, copyId } of copy.photoCopies) {
      if (!(await copyPhotoFiles(sourceId, copyId))) missingIds.add(copyId);
    }
    const records = copy.records.filter(({ id }) => !missingIds.has(id));
    const [rootCopy] = records;
    if (!rootCopy) throw new InventoryError({ code: 'record_not_found', recordId: root.id });
    await copies.commitCopy({ ...copy, records });
    return { recordId: rootCopy.id, missingPhotoCount: missingIds.size };
  };
}

/** An area whose floor is taken, usually by its original, goes to the nearest free position. */
function placeRecord(
  inventory: Inventory,
  record: InventoryRecord,
  destinationId: string | undefined,
): InventoryRecord {
  if (record.type === 'unit') return record;
  const parentId = destinationId ?? record.parentId;
  const unit = inventory.getRecordOfType('unit', parentId);
  if (record.type !== 'area' || !unit) return { ...record, parentId };

  const occupied = inventory.listChildren(unit.id, 'area').map(({ bounds }) => bounds);
  const bounds = findNearestFreeBounds(unit, occupied, record.bounds);
  return { ...record, parentId, bounds: bounds ?? record.bounds };
}
