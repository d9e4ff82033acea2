import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createDevice, readPhotoFiles, removeIdentifiers, restoreArchive } from './backupHelpers';

/** Users keep such files for years. Never regenerate it: a new format version gets a new file. */
const VERSION_1_ARCHIVE = readFileSync(path.join(__dirname, 'fixtures/version-1.zip'));

const BASE_FIELDS = { createdAt: '2027-01-01T12:00:00.000Z', deleted: false };
const VERSION_1_RECORDS = [
  {
    type: 'unit',
    parentIndex: -1,
    name: 'Garage',
    widthFt: 10,
    lengthFt: 10,
    gridFt: 1,
    doorSide: 'bottom',
  },
  {
    type: 'container',
    parentIndex: 0,
    labelId: 'G-1',
    name: '',
    notes: '',
    stackPosition: null,
    qrEnabled: false,
  },
  { type: 'item', parentIndex: 0, name: 'Fan', quantity: 0, notes: '', tags: [], valueCents: null },
  {
    type: 'unit',
    parentIndex: -1,
    name: 'Unit 214',
    widthFt: 10,
    lengthFt: 15.5,
    gridFt: 0.5,
    doorSide: 'left',
  },
  {
    type: 'area',
    parentIndex: 3,
    name: 'Camping',
    bounds: { x: 6, y: 5.5, w: 4, h: 3 },
    color: '#2E9E4F',
  },
  {
    type: 'container',
    parentIndex: 4,
    labelId: 'B-14',
    name: 'Lights',
    notes: 'Keep dry',
    stackPosition: 'top',
    qrEnabled: true,
  },
  {
    type: 'item',
    parentIndex: 5,
    name: 'Lantern',
    quantity: 2,
    notes: 'Crème\n📦',
    tags: ['outdoor', 'a;b'],
    valueCents: 3500,
  },
  { type: 'photo', parentIndex: 6, bytes: 269 },
  { type: 'photo', parentIndex: 5, bytes: 274 },
].map((fields) => ({ ...BASE_FIELDS, ...fields }));
const VERSION_1_PHOTO_HASHES = [
  '2d877714f3250cf0ef09ee2b666716397d183b2e',
  '84893af8f585d0af0f91a0db177088284040eba3',
];

test('restores every record and field of a version 1 backup', async () => {
  const device = await createDevice();

  await restoreArchive(device, VERSION_1_ARCHIVE);

  const storedRecords = device.store.getInventory().listStoredRecords();
  expect(removeIdentifiers(storedRecords)).toEqual(VERSION_1_RECORDS);
});

test('restores the photo files of a version 1 backup', async () => {
  const device = await createDevice();

  const copies = await restoreArchive(device, VERSION_1_ARCHIVE);

  const files = await readPhotoFiles(device, copies);
  expect(files.map((bytes) => createHash('sha1').update(bytes).digest('hex'))).toEqual(
    VERSION_1_PHOTO_HASHES,
  );
});
