import fc from 'fast-check';
import JSZip from 'jszip';

import { BackupError } from '@/core/backup/backupError';
import { MAX_MANIFEST_BYTES } from '@/core/backup/manifest';
import { checkRecord } from '@/core/fieldRules';
import { LIMITS } from '@/core/limits';
import { ignoreProgress } from '@/core/progress';
import { buildPhoto } from '@/testing/recordBuilders';

import { readBackupDocument } from '../backupRestore';
import {
  container,
  createArchive,
  createDevice,
  createEditedArchive,
  expectNothingWritten,
  photos,
  restoreArchive,
} from './backupHelpers';

const PHOTO_PATH = `photos/${photos[1].id}.jpg`;
const FUZZ_OPTIONS = { seed: 20_270_108, numRuns: 200 };

const OVERSIZED_PHOTOS = Array.from({ length: 126 }, () =>
  buildPhoto(container.id, { bytes: LIMITS.photoBytes }),
);

async function expectRefusal(archive, code) {
  const device = await createDevice();
  await expect(restoreArchive(device, archive)).rejects.toMatchObject({ code });
  expectNothingWritten(device);
}

async function expectRefusalOrValidRecords(archive) {
  const device = await createDevice();
  const result = await restoreArchive(device, archive).catch((error) => error);
  if (Array.isArray(result)) {
    const inventory = device.store.getInventory();
    expect(
      result.filter((record) => checkRecord(record) || !inventory.getRecord(record.id)),
    ).toEqual([]);
  } else {
    expect(result).toBeInstanceOf(BackupError);
    expectNothingWritten(device);
  }
}

test.each([
  ['no manifest', 'not_a_backup', ({ zip }) => zip.remove('manifest.json')],
  ['malformed JSON', 'invalid_manifest', ({ zip }) => zip.file('manifest.json', '{"format":')],
  [
    'a newer version',
    'newer_version',
    ({ manifest }) => Object.assign(manifest, { version: 2, records: 0 }),
  ],
  ['an invalid field', 'invalid_manifest', ({ manifest }) => (manifest.records[3].quantity = -1)],
  ['a repeated id', 'invalid_manifest', ({ manifest }) => manifest.records.push(container)],
  ['a dangling reference', 'dangling_reference', ({ manifest }) => manifest.records.splice(1, 1)],
  [
    'a cycle',
    'dangling_reference',
    ({ manifest }) => (manifest.records[2].parentId = container.id),
  ],
  ['a missing photo', 'missing_photo', ({ zip }) => zip.remove(PHOTO_PATH)],
  ['a replaced photo', 'corrupt_photo', ({ zip }) => zip.file(PHOTO_PATH, new Uint8Array(40_000))],
  [
    'a photo above its declared size',
    'corrupt_photo',
    ({ zip }) => zip.file(PHOTO_PATH, new Uint8Array(5_000_000)),
  ],
  ['a parent path', 'unsafe_path', ({ zip }) => zip.file('photos/../../a.jpg', '')],
  ['a backslash path', 'unsafe_path', ({ zip }) => zip.file('..\\a.jpg', '')],
  ['an absolute path', 'unsafe_path', ({ zip }) => zip.file('/a.jpg', '')],
  ['an unlisted file', 'unexpected_entry', ({ zip }) => zip.file('padding.bin', '')],
  [
    'too many photo bytes',
    'too_large',
    ({ manifest }) => manifest.records.push(...OVERSIZED_PHOTOS),
  ],
])('refuses a backup with %s', async (_, code, edit) => {
  await expectRefusal(await createEditedArchive(edit), code);
});

test('refuses a truncated file', async () => {
  await expectRefusal((await createArchive()).slice(0, -30), 'unreadable_archive');
});

test('refuses a backup with one changed bit in a photo', async () => {
  const archive = await createArchive();
  archive[20_000] ^= 1;

  await expectRefusal(archive, 'corrupt_photo');
});

test('refuses an oversized file without reading it', async () => {
  const document = { name: 'a.zip', byteCount: LIMITS.zipBytes + 1, readBytes: jest.fn() };

  await expect(readBackupDocument(document, ignoreProgress)).rejects.toMatchObject({
    code: 'too_large',
  });
  expect(document.readBytes).not.toHaveBeenCalled();
});

test('refuses an oversized manifest without parsing it', async () => {
  const zip = new JSZip().file('manifest.json', Buffer.alloc(MAX_MANIFEST_BYTES + 1));

  await expectRefusal(await zip.generateAsync({ type: 'uint8array' }), 'too_large');
});

test('accepts a backup that macOS unpacked and compressed again', async () => {
  const archive = await createEditedArchive(({ zip }) => zip.file('__MACOSX/._manifest.json', ''));

  expect(await restoreArchive(await createDevice(), archive)).toHaveLength(6);
});

test('a manifest with any one value replaced is refused whole or restores valid records', async () => {
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(undefined, container.id, '\0', 1e99),
  );

  function listProperties(parent) {
    return Object.entries(parent).flatMap(([key, child]) => [
      { parent, key },
      ...(child && typeof child === 'object' ? listProperties(child) : []),
    ]);
  }

  const property = fc.asyncProperty(fc.noBias(fc.nat()), value, async (index, newValue) => {
    const archive = await createEditedArchive(({ manifest }) => {
      const properties = listProperties(manifest);
      const { parent, key } = properties[index % properties.length];
      parent[key] = newValue;
    });
    await expectRefusalOrValidRecords(archive);
  });
  await fc.assert(property, FUZZ_OPTIONS);
});

test('an archive with any one byte replaced is refused whole or restores valid records', async () => {
  const archive = await createEditedArchive(() => {});

  const property = fc.asyncProperty(
    fc.noBias(fc.nat(archive.length - 1)),
    fc.nat(255),
    (index, byte) => expectRefusalOrValidRecords(archive.with(index, byte)),
  );
  await fc.assert(property, FUZZ_OPTIONS);
});
