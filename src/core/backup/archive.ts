import { crc32 } from '@exodus/bytes/crc.js';

import type { Inventory } from '../inventory';
import { buildInventory } from '../inventoryIndex';
import { LIMITS } from '../limits';
import type { ReportProgress } from '../progress';
import { pickRecordFields } from '../recordFields';
import type { Photo } from '../records';
import { countRecords } from '../totals';
import { BackupError } from './backupError';
import {
  getPhotoPath,
  MANIFEST_PATH,
  MAX_MANIFEST_BYTES,
  parseManifest,
  serializeManifest,
  type BackupManifest,
} from './manifest';
import { listZipEntries, readZipEntry, type ZipEntry } from './zipReader';
import { writeZip } from './zipWriter';

/** Files that macOS and Windows add when a user unpacks an archive and packs it again. */
const SYSTEM_METADATA_PATH = /^__MACOSX\/|(?:^|\/)(?:\.DS_Store|Thumbs\.db)$/;

interface BackupSource extends Omit<BackupManifest, 'photoChecksums'> {
  readPhoto: (photo: Photo) => Promise<Uint8Array>;
}

export interface OpenedBackup extends Pick<BackupManifest, 'createdAt' | 'omittedPhotoCount'> {
  inventory: Inventory;
  /** Throws `BackupError` if the file differs from the size and checksum in the manifest. */
  readPhoto: (photoId: string) => Promise<Uint8Array>;
}

function assertSize(subject: string, byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new BackupError('too_large', `${subject} of ${byteCount} bytes exceeds ${maxByteCount}`);
  }
}

export function assertArchiveSize(byteCount: number): void {
  assertSize('Archive', byteCount, LIMITS.zipBytes);
}

/** Streams a backup to `writeChunk`. Throws rather than finish one that restore would refuse. */
export async function writeBackupArchive(
  { readPhoto, ...manifest }: BackupSource,
  writeChunk: (chunk: Uint8Array) => void,
  reportProgress: ReportProgress,
): Promise<void> {
  const records = manifest.records.map(pickRecordFields);
  assertArchiveSize(countRecords(records).photoBytes);
  const photos = records.filter((record) => record.type === 'photo');
  const photoChecksums: BackupManifest['photoChecksums'] = {};

  async function readPhotoEntry(photo: Photo, index: number): Promise<Uint8Array> {
    await reportProgress(index / photos.length);
    const bytes = await readPhoto(photo);
    photo.bytes = bytes.length;
    return bytes;
  }

  async function readManifestEntry(): Promise<Uint8Array> {
    await reportProgress(1);
    const bytes = serializeManifest({ ...manifest, records, photoChecksums });
    assertSize(MANIFEST_PATH, bytes.length, MAX_MANIFEST_BYTES);
    return bytes;
  }

  const photoEntries = photos.map((photo, index) => ({
    path: getPhotoPath(photo.id),
    readBytes: () => readPhotoEntry(photo, index),
    onWritten: (checksum: number) => (photoChecksums[photo.id] = checksum),
  }));
  let byteCount = 0;
  // The manifest comes last because it holds the photos' checksums.
  await writeZip(
    [...photoEntries, { path: MANIFEST_PATH, readBytes: readManifestEntry }],
    (chunk) => {
      byteCount += chunk.length;
      assertArchiveSize(byteCount);
      writeChunk(chunk);
    },
  );
}

/** Unlisted files are refused, so the manifest's sizes are the archive's uncompressed size. */
function assertEntriesMatch(entries: Map<string, ZipEntry>, photos: readonly Photo[]): void {
  const photoPaths = new Set(photos.map((photo) => getPhotoPath(photo.id)));
  for (const path of photoPaths) {
    if (!entries.has(path)) throw new BackupError('missing_photo', `Entry ${path} is missing`);
  }
  for (const path of entries.keys()) {
    if (path !== MANIFEST_PATH && !photoPaths.has(path) && !SYSTEM_METADATA_PATH.test(path)) {
      throw new BackupError('unexpected_entry', `Entry ${path} is not in the manifest`);
    }
  }
}

/** Validates everything except the photos' content, which `readPhoto` checks. */
export async function openBackupArchive(
  archiveBytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<OpenedBackup> {
  const entries = await listZipEntries(archiveBytes);
  const manifestEntry = entries.get(MANIFEST_PATH);
  if (!manifestEntry) throw new BackupError('not_a_backup', `Entry ${MANIFEST_PATH} is missing`);
  const manifestBytes = await readZipEntry(manifestEntry, MAX_MANIFEST_BYTES);
  if (!manifestBytes) {
    throw new BackupError('too_large', `${MANIFEST_PATH} exceeds ${MAX_MANIFEST_BYTES} bytes`);
  }

  const { records, photoChecksums, ...summary } = await parseManifest(
    manifestBytes,
    reportProgress,
  );
  assertArchiveSize(manifestBytes.length + countRecords(records).photoBytes);
  const inventory = buildInventory(records);
  assertEntriesMatch(entries, inventory.listRecords('photo'));

  async function readPhoto(photoId: string): Promise<Uint8Array> {
    const byteCount = inventory.getRecordOfType('photo', photoId)?.bytes ?? 0;
    const entry = entries.get(getPhotoPath(photoId));
    const bytes = entry && (await readZipEntry(entry, byteCount));
    if (bytes?.length !== byteCount || crc32(bytes) !== photoChecksums[photoId]) {
      throw new BackupError('corrupt_photo', `Photo ${photoId} fails its size or CRC-32 check`);
    }
    return bytes;
  }

  return { ...summary, inventory, readPhoto };
}
