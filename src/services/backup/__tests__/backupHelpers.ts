import JSZip from 'jszip';

import { ignoreProgress } from '@/core/progress';
import { createPhotoStore } from '@/services/photos/photoStore';
import { createTestRepositories } from '@/testing/createTestRepositories';
import { createMemoryFileStore, createMemoryImageCompressor } from '@/testing/memoryFileStore';
import {
  buildArea,
  buildContainer,
  buildItem,
  buildPhoto,
  buildUnit,
  testGenerators,
} from '@/testing/recordBuilders';

import { writeBackupFile } from '../backupExport';
import { readBackupDocument, restoreUnits } from '../backupRestore';

export const BACKUP_PATH = 'temporary/backup.zip';

export const unit = buildUnit({ doorSide: 'left', gridFt: 0.5 });
const area = buildArea(unit.id);
export const container = buildContainer(area.id, { name: 'Lights', stackPosition: 'top' });
const item = buildItem(container.id, { notes: 'Гвозди 📦', tags: ['a;b'], valueCents: 1250 });
export const photos = [buildPhoto(item.id), buildPhoto(container.id, { bytes: 40_000 })];
export const records = [unit, area, container, item, ...photos];

export function buildPhotoBytes(photo) {
  return Uint8Array.from({ length: photo.bytes }, (_, index) => (index + photo.bytes) % 251);
}

export async function createDevice(seed = {}) {
  const { storage, store, repositories } = await createTestRepositories({ plan: 'plus', ...seed });
  const fileStore = createMemoryFileStore();
  const photoStore = createPhotoStore({
    directory: 'photos',
    fileStore,
    imageCompressor: createMemoryImageCompressor(fileStore),
    createId: testGenerators.createId,
  });
  return { storage, store, copies: repositories.copies, fileStore, photoStore };
}

export async function createDeviceWithPhotos(storedPhotos = photos) {
  const device = await createDevice({ records });
  for (const photo of storedPhotos) {
    await device.photoStore.writePhoto(photo.id, 'full', buildPhotoBytes(photo));
  }
  return device;
}

export async function createArchive(request = {}) {
  const device = await createDeviceWithPhotos();
  const defaults = { path: BACKUP_PATH, records, omittedPhotos: [] };
  await writeBackupFile(device, { ...defaults, ...request }, ignoreProgress);
  return device.fileStore.readFile(BACKUP_PATH);
}

/** Returns a valid ZIP file after `edit` changed its entries or its parsed manifest. */
export async function createEditedArchive(edit) {
  const zip = await JSZip.loadAsync(await createArchive());
  const manifestEntry = zip.file('manifest.json');
  const manifest = JSON.parse(await manifestEntry.async('string'));
  edit({ zip, manifest });
  if (zip.file('manifest.json') === manifestEntry) {
    zip.file('manifest.json', JSON.stringify(manifest));
  }
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

export function openArchive(bytes) {
  const document = { name: 'backup.zip', byteCount: bytes.length, readBytes: async () => bytes };
  return readBackupDocument(document, ignoreProgress);
}

export async function restoreArchive(device, bytes, reportProgress = ignoreProgress) {
  const backup = await openArchive(bytes);
  const unitIds = backup.inventory.listUnits().map(({ id }) => id);
  return restoreUnits(device, { backup, unitIds }, reportProgress);
}

export function readPhotoFiles({ photoStore }, recordList) {
  const photoRecords = recordList.filter(({ type }) => type === 'photo');
  return Promise.all(photoRecords.map(({ id }) => photoStore.readPhoto(id, 'full')));
}

/** Replaces identifiers with the index of each record's parent. */
export function removeIdentifiers(recordList) {
  return recordList.map(({ id, parentId, qrToken, ...fields }) => ({
    ...fields,
    parentIndex: recordList.findIndex((record) => record.id === parentId),
  }));
}

export function expectNothingWritten({ store, fileStore }) {
  expect(store.listEntries()).toEqual([]);
  expect([...fileStore.files.keys()]).toEqual([]);
}
