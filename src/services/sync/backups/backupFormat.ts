import type { InventoryRecord } from '@/core/records';
import type { StoreDocument } from '@/db/documents';
import { StorageError } from '@/db/keyValueStorage';

const FORMAT_VERSION = 1;

/** One record as this device showed it before a conflict choice. */
export interface BackedUpRecord {
  record: InventoryRecord;
  /** Parents precede their children. */
  contents: InventoryRecord[];
  /** Set if another account owns the record's unit. */
  sharedUnitId?: string;
}

export interface DeviceBackup {
  id: string;
  createdAt: string;
  reason: 'conflict';
  /** FileStore path of the backed-up records. */
  filePath: string;
  recordCount: number;
  /** The files of these photos stay on the device for as long as the backup does. */
  photoIds: string[];
  sharedUnitIds: string[];
}

/** Newest first. */
export const deviceBackupsDocument: StoreDocument<DeviceBackup[]> = {
  key: 'deviceBackups',
  defaultValue: [],
};

export function summarizeBackup(
  records: readonly BackedUpRecord[],
): Pick<DeviceBackup, 'recordCount' | 'photoIds' | 'sharedUnitIds'> {
  const photos = records
    .flatMap(({ record, contents }) => [record, ...contents])
    .filter((record) => record.type === 'photo');
  return {
    recordCount: records.length,
    photoIds: photos.map(({ id }) => id),
    sharedUnitIds: Array.from(new Set(records.flatMap(({ sharedUnitId }) => sharedUnitId ?? []))),
  };
}

export function encodeBackup(records: readonly BackedUpRecord[]): Uint8Array {
  return new TextEncoder().encode(JSON.stringify({ formatVersion: FORMAT_VERSION, records }));
}

export function decodeBackup(bytes: Uint8Array): BackedUpRecord[] {
  const { formatVersion, records } = JSON.parse(new TextDecoder().decode(bytes)) as {
    formatVersion: number;
    records: BackedUpRecord[];
  };
  if (formatVersion !== FORMAT_VERSION) {
    const message = `device backup has formatVersion ${formatVersion}, expected ${FORMAT_VERSION}`;
    throw new StorageError('newer_format', message);
  }
  return records;
}
