import { setTimeout } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { writeZip } from '../zipWriter';

const ENTRY_BYTES = 100_000;

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

function buildEntries(readBytes) {
  return ['a', 'b', 'c', 'd', 'e'].map((name) => ({ path: `photos/${name}.jpg`, readBytes }));
}

test('reads each entry only after the previous one was written', async () => {
  let writtenByteCount = 0;
  const writtenEntryCounts = [];
  const entries = buildEntries(async () => {
    writtenEntryCounts.push(Math.floor(writtenByteCount / ENTRY_BYTES));
    return new Uint8Array(ENTRY_BYTES);
  });

  await writeZip(entries, (chunk) => (writtenByteCount += chunk.length));

  expect(writtenEntryCounts).toEqual([0, 1, 2, 3, 4]);
});

test('releases the content of written entries', async () => {
  const references = [];
  let retainedCount;
  const entries = buildEntries(async () => {
    await setTimeout();
    collectGarbage();
    retainedCount = references.filter((reference) => reference.deref()).length;
    const bytes = new Uint8Array(ENTRY_BYTES);
    references.push(new WeakRef(bytes.buffer));
    return bytes;
  });

  await writeZip(entries, () => {});

  expect(retainedCount).toBeLessThanOrEqual(1);
});

test('reports the CRC-32 of an entry', async () => {
  const onWritten = jest.fn();
  const entry = { path: 'a.jpg', readBytes: async () => Buffer.from('123456789'), onWritten };

  await writeZip([entry], () => {});

  expect(onWritten).toHaveBeenCalledWith(0xcbf43926);
});
