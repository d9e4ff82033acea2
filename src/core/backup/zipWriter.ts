import JSZip from 'jszip';

interface ZipEntrySource {
  path: string;
  /** Called when every earlier entry has been written. */
  readBytes: () => Promise<Uint8Array>;
  /** Receives the CRC-32 that the archive records for the entry. */
  onWritten?: (checksum: number) => void;
}

/** The offset of the CRC-32 field in a ZIP local file header. */
const CHECKSUM_OFFSET = 14;

function readChecksum({ buffer, byteOffset }: Uint8Array): number {
  return new DataView(buffer, byteOffset).getUint32(CHECKSUM_OFFSET, true);
}

/**
 * Streams an uncompressed ZIP archive to `writeChunk` with one entry in memory at a time.
 *
 * jszip needs every entry before it starts and keeps each one's content. So each entry is added as
 * a pending promise, and removed from the archive once the stream exists, which leaves the stream
 * with the only reference. A promise is resolved after the previous entry has been emitted. That
 * the stream outlives `remove` and emits an entry in one synchronous run, with its header as the
 * first chunk, is undocumented, which is why package.json pins jszip's version.
 */
export async function writeZip(
  entries: readonly ZipEntrySource[],
  writeChunk: (chunk: Uint8Array) => void,
): Promise<void> {
  const zip = new JSZip();
  const contentResolvers: ((bytes: Uint8Array) => void)[] = [];
  for (const { path } of entries) {
    const content = new Promise<Uint8Array>((resolve) => contentResolvers.push(resolve));
    zip.file(path, content, { createFolders: false });
  }
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
  for (const { path } of entries) zip.remove(path);

  const chunks: Uint8Array[] = [];
  let notifyEmitted = (): void => {};
  const completion = new Promise<void>((resolve, reject) => {
    stream.on('data', (chunk) => {
      chunks.push(chunk);
      notifyEmitted();
    });
    stream.on('error', reject).on('end', resolve).resume();
  });

  for (const entry of entries) {
    const emission = new Promise<void>((resolve) => (notifyEmitted = resolve));
    contentResolvers.shift()?.(await entry.readBytes());
    await Promise.race([emission, completion]);
    const [fileHeader] = chunks;
    chunks.splice(0).forEach((chunk) => writeChunk(chunk));
    if (fileHeader) entry.onWritten?.(readChecksum(fileHeader));
  }
  await completion;
}
