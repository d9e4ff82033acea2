/** Holds files in transit, such as exports. It lies in the cache and is deleted at every start. */
export const TEMPORARY_DIRECTORY = 'temporary';

/** Writes a file in chunks. The file appears at its path only when `commit` succeeds. */
export interface FileWriter {
  write: (chunk: Uint8Array) => void;
  commit: () => Promise<void>;
  /** Discards what was written. Does nothing after a successful `commit`. */
  abort: () => void;
}

/**
 * The app's files. Paths are separated by `/` and relative to the document directory, whose
 * absolute path can change when the app is updated. A write creates missing parent directories
 * and replaces an existing file; an interrupted write never leaves a partial file at its path.
 */
export interface FileStore {
  /** Returns a URI that is valid until the app exits, or undefined if the file does not exist. */
  getUri: (path: string) => string | undefined;
  /** Returns 0 if the file does not exist. */
  getByteCount: (path: string) => number;
  /** Returns an empty array if `directory` does not exist. Subdirectories are omitted. */
  listFileNames: (directory: string) => string[];
  readFile: (path: string) => Promise<Uint8Array>;
  writeFile: (path: string, bytes: Uint8Array) => Promise<void>;
  openWriter: (path: string) => FileWriter;
  copyFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Takes over a cache file that a native module produced. */
  moveFromUri: (sourceUri: string, destinationPath: string) => Promise<void>;
  /** Succeeds if the file does not exist. */
  deleteFile: (path: string) => Promise<void>;
  /** Deletes recursively. Succeeds if `directory` does not exist. */
  deleteDirectory: (directory: string) => Promise<void>;
}
