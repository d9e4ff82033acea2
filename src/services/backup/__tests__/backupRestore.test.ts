import { ignoreProgress } from '@/core/progress';
import { RecordStore } from '@/db/recordStore';
import { buildUnit } from '@/testing/recordBuilders';

import { restoreUnits } from '../backupRestore';
import {
  buildPhotoBytes,
  container,
  createArchive,
  createDevice,
  expectNothingWritten,
  openArchive,
  photos,
  readPhotoFiles,
  records,
  removeIdentifiers,
  restoreArchive,
} from './backupHelpers';

test('restores every field and relationship', async () => {
  const device = await createDevice();

  await restoreArchive(device, await createArchive());

  const storedRecords = device.store.getInventory().listStoredRecords();
  expect(removeIdentifiers(storedRecords)).toEqual(removeIdentifiers(records));
});

test('adds copies with new ids and QR tokens beside the originals', async () => {
  const device = await createDevice({ records });

  const copies = await restoreArchive(device, await createArchive());

  expect(device.store.getInventory().listStoredRecords()).toEqual([...records, ...copies]);
  expect(copies.map(({ qrToken }) => qrToken)).not.toContain(container.qrToken);
});

test('restores photos byte for byte', async () => {
  const device = await createDevice();

  const copies = await restoreArchive(device, await createArchive());

  expect(await readPhotoFiles(device, copies)).toEqual(photos.map(buildPhotoBytes));
});

test('restores only the chosen units', async () => {
  const attic = buildUnit({ name: 'Attic' });
  const backup = await openArchive(await createArchive({ records: [...records, attic] }));

  const copies = await restoreUnits(
    await createDevice(),
    { backup, unitIds: [attic.id] },
    ignoreProgress,
  );

  expect(copies).toMatchObject([{ name: 'Attic' }]);
});

test('checks plan limits before it writes a photo', async () => {
  const device = await createDevice({ records: Array.from({ length: 5 }, () => buildUnit()) });
  device.fileStore.setCapacity(0);

  await expect(restoreArchive(device, await createArchive())).rejects.toMatchObject({
    code: 'plan_limit',
  });
});

test.each([0, 1500, 10_000, 50_000])('writes nothing to a disk of %d bytes', async (capacity) => {
  const device = await createDevice();
  device.fileStore.setCapacity(capacity);

  await expect(restoreArchive(device, await createArchive())).rejects.toMatchObject({
    code: 'photo_write_failed',
  });
  expectNothingWritten(device);
});

test('deletes the photo files when the commit fails', async () => {
  const device = await createDevice();
  device.storage.shouldFailWrite = () => true;

  await expect(restoreArchive(device, await createArchive())).rejects.toMatchObject({
    code: 'write_failed',
  });
  expectNothingWritten(device);
});

test('writes nothing when it is cancelled after a photo', async () => {
  const device = await createDevice();
  const reportProgress = jest
    .fn()
    .mockResolvedValueOnce()
    .mockRejectedValue(new Error('cancelled'));

  await expect(restoreArchive(device, await createArchive(), reportProgress)).rejects.toThrow(
    'cancelled',
  );
  expectNothingWritten(device);
});

test('a kill at any point before the commit leaves no record', async () => {
  const device = await createDevice();
  const entryCountsAfterRestart = [];

  await restoreArchive(device, await createArchive(), async () => {
    entryCountsAfterRestart.push((await RecordStore.open(device.storage)).listEntries().length);
  });

  expect(entryCountsAfterRestart).toEqual([0, 0, 0]);
});
