import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { TEMPORARY_DIRECTORY, type FileStore, type FileWriter } from '@/services/files/fileStore';

function getRootDirectory(path: string): Directory {
  return path.split('/')[0] === TEMPORARY_DIRECTORY ? Paths.cache : Paths.document;
}

/** Returns the file that the FileStore path `path` denotes, whether or not it exists. */
export function resolveFile(path: string): File {
  return new File(getRootDirectory(path), path);
}

function resolveDirectory(path: string): Directory {
  return new Directory(getRootDirectory(path), path);
}

function createStagingFile(): File {
  const file = resolveFile(`${TEMPORARY_DIRECTORY}/${randomUUID()}.partial`);
  file.create({ intermediates: true });
  return file;
}

async function moveFile(source: File, destinationPath: string): Promise<void> {
  const destination = resolveFile(destinationPath);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

function openWriter(path: string): FileWriter {
  const stagingFile = createStagingFile();
  const handle = stagingFile.open(FileMode.WriteOnly);
  let isOpen = true;

  function closeHandle(): void {
    if (isOpen) handle.close();
    isOpen = false;
  }

  return {
    write: (chunk) => handle.writeBytes(chunk),
    async commit() {
      closeHandle();
      // `move` points its File object at the destination, so `abort` must hold another object.
      await moveFile(new File(stagingFile.uri), path);
    },
    abort() {
      closeHandle();
      if (stagingFile.exists) stagingFile.delete();
    },
  };
}

export const nativeFileStore: FileStore = {
  openWriter,

  getUri(path) {
    const file = resolveFile(path);
    return file.exists ? file.uri : undefined;
  },

  getByteCount(path) {
    const file = resolveFile(path);
    return file.exists ? file.size : 0;
  },

  listFileNames(path) {
    const directory = resolveDirectory(path);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map((file) => file.name);
  },

  readFile: (path) => resolveFile(path).bytes(),

  async writeFile(path, bytes) {
    const writer = openWriter(path);
    try {
      writer.write(bytes);
      await writer.commit();
    } finally {
      writer.abort();
    }
  },

  async copyFile(sourcePath, destinationPath) {
    const stagingFile = createStagingFile();
    await resolveFile(sourcePath).copy(stagingFile, { overwrite: true });
    await moveFile(stagingFile, destinationPath);
  },

  moveFromUri: (sourceUri, destinationPath) => moveFile(new File(sourceUri), destinationPath),

  async deleteFile(path) {
    const file = resolveFile(path);
    if (file.exists) file.delete();
  },

  async deleteDirectory(path) {
    const directory = resolveDirectory(path);
    if (directory.exists) directory.delete();
  },
};
