import JSZip from 'jszip';

import { listZipEntries, readZipEntry } from '../zipReader';

async function buildCompressedEntry(byteCount) {
  const zip = new JSZip().file('zeros', new Uint8Array(byteCount));
  const archive = await zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
  return (await listZipEntries(archive)).get('zeros');
}

test('reads an entry of exactly maxByteCount', async () => {
  expect(await readZipEntry(await buildCompressedEntry(100_000), 100_000)).toHaveLength(100_000);
});

test('returns no bytes for an entry that expands beyond maxByteCount', async () => {
  expect(await readZipEntry(await buildCompressedEntry(100_001), 100_000)).toBeUndefined();
});
