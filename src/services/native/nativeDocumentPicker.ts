import { getDocumentAsync } from 'expo-document-picker';
import { FileMode, type File } from 'expo-file-system';

import type { ReportProgress } from '@/core/progress';
import type { DocumentPicker } from '@/services/device/deviceServices';
import { TEMPORARY_DIRECTORY } from '@/services/files/fileStore';

import { nativeFileStore, resolveFile } from './nativeFileStore';

/** Each pick replaces the previous one, so at most one copy of a large archive stays on disk. */
const PICKED_DOCUMENT_PATH = `${TEMPORARY_DIRECTORY}/picked-document`;
const CHUNK_BYTE_COUNT = 8 * 1024 * 1024;

/** `File.bytes()` would hold a second, native copy of the file, which exceeds Android's heap. */
async function readInChunks(file: File, reportProgress: ReportProgress): Promise<Uint8Array> {
  const bytes = new Uint8Array(file.size);
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
      await reportProgress(offset / bytes.length);
      bytes.set(handle.readBytes(CHUNK_BYTE_COUNT), offset);
    }
  } finally {
    handle.close();
  }
  return bytes;
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return undefined;

    await nativeFileStore.moveFromUri(asset.uri, PICKED_DOCUMENT_PATH);
    const file = resolveFile(PICKED_DOCUMENT_PATH);
    // Some Android providers omit `asset.size`, so the size is taken from the copy.
    return {
      name: asset.name,
      byteCount: file.size,
      readBytes: (reportProgress) => readInChunks(file, reportProgress),
    };
  },
};
