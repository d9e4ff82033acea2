import JSZip from 'jszip';

import { BackupError } from './backupError';

declare module 'jszip' {
  interface JSZipObject {
    /** Documented by jszip and absent from its type declarations. */
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

export type ZipEntry = JSZip.JSZipObject;

/** An absolute path, a drive letter or a `..` segment, with either kind of separator. */
const UNSAFE_PATH = /^[/\\]|^[a-z]:|(?:^|[/\\])\.\.(?:[/\\]|$)/i;

/** Returns the archive's files by path. Nothing is decompressed. */
export async function listZipEntries(archiveBytes: Uint8Array): Promise<Map<string, ZipEntry>> {
  const zip = await JSZip.loadAsync(archiveBytes).catch((cause: unknown) => {
    throw new BackupError('unreadable_archive', 'File is not a complete ZIP archive', { cause });
  });

  const entries = Object.values(zip.files).filter((entry) => !entry.dir);
  for (const { name, unsafeOriginalName: path = name } of entries) {
    if (UNSAFE_PATH.test(path)) {
      throw new BackupError('unsafe_path', `Entry path ${path} leaves its directory`);
    }
  }
  return new Map(entries.map((entry) => [entry.name, entry]));
}

function concatenateChunks(chunks: readonly Uint8Array[], byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Decompresses `entry`, or resolves to undefined as soon as it exceeds `maxByteCount`. The output
 * is counted because the size that an archive declares can be false.
 */
export function readZipEntry(
  entry: ZipEntry,
  maxByteCount: number,
): Promise<Uint8Array | undefined> {
  return new Promise((resolve, reject) => {
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    const stream = entry.internalStream('uint8array');
    stream.on('data', (chunk) => {
      byteCount += chunk.length;
      if (byteCount <= maxByteCount) {
        chunks.push(chunk);
      } else {
        stream.pause();
        resolve(undefined);
      }
    });
    stream.on('error', (cause) => {
      reject(new BackupError('unreadable_archive', `Cannot read entry ${entry.name}`, { cause }));
    });
    stream.on('end', () => resolve(concatenateChunks(chunks, byteCount)));
    stream.resume();
  });
}
