import type { ImageCompressor } from '@/services/device/deviceServices';
import type { FileStore } from '@/services/files/fileStore';

const URI_PREFIX = 'memory:///';

export interface MemoryFileStore extends FileStore {
  /** File contents by path. */
  files: Map<string, Uint8Array>;
  /** Makes writes fail once all files together would exceed `byteCount`, as a full disk does. */
  setCapacity: (byteCount: number) => void;
  readUri: (uri: string) => Uint8Array;
}

export function createMemoryFileStore(): MemoryFileStore {
  const files = new Map<string, Uint8Array>();
  let capacity = Infinity;

  function getBytes(path: string): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`File ${path} does not exist`);
    return bytes;
  }

  function setBytes(path: string, bytes: Uint8Array): void {
    const usedByteCount = [...files.values()].reduce((sum, file) => sum + file.length, 0);
    if (usedByteCount + bytes.length > capacity) {
      throw new Error(`No space left on device for ${path}`);
    }
    files.set(path, new Uint8Array(bytes));
  }

  function listPaths(directory: string): string[] {
    return [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    files,
    setCapacity(byteCount) {
      capacity = byteCount;
    },
    readUri: (uri) => getBytes(uri.slice(URI_PREFIX.length)),
    getUri: (path) => (files.has(path) ? URI_PREFIX + path : undefined),
    getByteCount: (path) => files.get(path)?.length ?? 0,
    listFileNames: (directory) =>
      listPaths(directory)
        .map((path) => path.slice(directory.length + 1))
        .filter((name) => !name.includes('/')),
    readFile: async (path) => getBytes(path),
    writeFile: async (path, bytes) => setBytes(path, bytes),
    openWriter(path) {
      const chunks: Uint8Array[] = [];
      return {
        write: (chunk) => void chunks.push(new Uint8Array(chunk)),
        commit: async () => setBytes(path, Buffer.concat(chunks)),
        abort: () => void chunks.splice(0),
      };
    },
    copyFile: async (sourcePath, destinationPath) =>
      setBytes(destinationPath, getBytes(sourcePath)),
    async moveFromUri(sourceUri, destinationPath) {
      const sourcePath = sourceUri.slice(URI_PREFIX.length);
      const bytes = getBytes(sourcePath);
      files.delete(sourcePath);
      setBytes(destinationPath, bytes);
    },
    deleteFile: async (path) => void files.delete(path),
    deleteDirectory: async (directory) =>
      listPaths(directory).forEach((path) => files.delete(path)),
  };
}

/** Copies a file of `fileStore` unchanged. For any other URI, the URI's text is the content. */
export function createMemoryImageCompressor(fileStore: MemoryFileStore): ImageCompressor {
  let outputCount = 0;
  return {
    async compressImage(sourceUri) {
      const outputPath = `cache/compressed-${++outputCount}.jpg`;
      const isStored = sourceUri.startsWith(URI_PREFIX);
      await fileStore.writeFile(
        outputPath,
        isStored ? fileStore.readUri(sourceUri) : Buffer.from(sourceUri),
      );
      return URI_PREFIX + outputPath;
    },
  };
}
