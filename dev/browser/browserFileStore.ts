import { createStore, delMany, entries, set } from 'idb-keyval';

import type { FileStore } from '@/services/files/fileStore';

export interface BrowserFileStore extends FileStore {
  getBlob: (path: string) => Blob;
  writeBlob: (path: string, blob: Blob) => Promise<void>;
}

interface StoredFile {
  blob: Blob;
  uri: string;
}

function toStoredFile(blob: Blob): StoredFile {
  return { blob, uri: URL.createObjectURL(blob) };
}

function toBlob(bytes: Uint8Array): Blob {
  return new Blob([bytes as Uint8Array<ArrayBuffer>]);
}

/** Keeps files as blobs in IndexedDB. */
export async function openBrowserFileStore(): Promise<BrowserFileStore> {
  const database = createStore('files', 'blobs');
  const storedBlobs = await entries<string, Blob>(database);
  const files = new Map(storedBlobs.map(([path, blob]) => [path, toStoredFile(blob)]));

  function getBlob(path: string): Blob {
    const file = files.get(path);
    if (!file) throw new Error(`File ${path} does not exist`);
    return file.blob;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, database);
    files.set(path, toStoredFile(blob));
  }

  async function deleteFiles(paths: string[]): Promise<void> {
    await delMany(paths, database);
    paths.forEach((path) => files.delete(path));
  }

  function listPaths(directory: string): string[] {
    return [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    getBlob,
    writeBlob,
    getUri: (path) => files.get(path)?.uri,
    getByteCount: (path) => files.get(path)?.blob.size ?? 0,
    listFileNames: (directory) =>
      listPaths(directory)
        .map((path) => path.slice(directory.length + 1))
        .filter((name) => !name.includes('/')),
    readFile: async (path) => new Uint8Array(await getBlob(path).arrayBuffer()),
    writeFile: (path, bytes) => writeBlob(path, toBlob(bytes)),
    openWriter(path) {
      const chunks: Blob[] = [];
      return {
        write: (chunk) => void chunks.push(toBlob(chunk)),
        commit: () => writeBlob(path, new Blob(chunks)),
        abort: () => void chunks.splice(0),
      };
    },
    copyFile: async (sourcePath, destinationPath) =>
      writeBlob(destinationPath, getBlob(sourcePath)),
    async moveFromUri(sourceUri, destinationPath) {
      const response = await fetch(sourceUri);
      await writeBlob(destinationPath, await response.blob());
      URL.revokeObjectURL(sourceUri);
    },
    deleteFile: (path) => deleteFiles([path]),
    deleteDirectory: (directory) => deleteFiles(listPaths(directory)),
  };
}
