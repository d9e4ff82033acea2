/** expo-file-system in memory. It throws where the library's Swift and Kotlin code throws. */
import { posix } from 'node:path';

export const storedFiles = new Map<string, Buffer>();
const storedDirectories = new Set<string>();

type PathSegment = string | { uri: string };

function joinUri(segments: PathSegment[]): string {
  return segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');
}

function assertExists(entry: File | Directory) {
  if (!entry.exists) throw new Error(`${entry.uri} does not exist`);
}

export class Directory {
  readonly uri: string;

  constructor(...segments: PathSegment[]) {
    this.uri = joinUri(segments);
  }

  get exists() {
    return storedDirectories.has(this.uri);
  }

  create({ idempotent = false }) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    for (let uri = this.uri; uri.includes('/'); uri = uri.slice(0, uri.lastIndexOf('/'))) {
      storedDirectories.add(uri);
    }
  }

  list() {
    assertExists(this);
    const isChild = (uri: string) => posix.dirname(uri) === this.uri;
    return [
      ...[...storedDirectories].filter(isChild).map((uri) => new Directory(uri)),
      ...[...storedFiles.keys()].filter(isChild).map((uri) => new File(uri)),
    ];
  }

  delete() {
    this.list().forEach((entry) => entry.delete());
    storedDirectories.delete(this.uri);
  }
}

export class File {
  uri: string;

  constructor(...segments: PathSegment[]) {
    this.uri = joinUri(segments);
  }

  get exists() {
    return storedFiles.has(this.uri);
  }

  get name() {
    return posix.basename(this.uri);
  }

  get size() {
    return this.readContent().length;
  }

  get parentDirectory() {
    return new Directory(posix.dirname(this.uri));
  }

  create({ intermediates = false }) {
    if (intermediates) this.parentDirectory.create({ idempotent: true });
    assertExists(this.parentDirectory);
    storedFiles.set(this.uri, Buffer.alloc(0));
  }

  async bytes() {
    return this.readContent();
  }

  async copy(destination: File, { overwrite = false }) {
    assertExists(destination.parentDirectory);
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    storedFiles.set(destination.uri, this.readContent());
  }

  async move(destination: File, options: { overwrite?: boolean }) {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }

  delete() {
    assertExists(this);
    storedFiles.delete(this.uri);
  }

  open() {
    assertExists(this);
    let offset = 0;
    return {
      readBytes: (length: number) => this.readContent().subarray(offset, (offset += length)),
      writeBytes: (bytes: Uint8Array) => {
        storedFiles.set(this.uri, Buffer.concat([this.readContent(), bytes]));
      },
      close: () => {},
    };
  }

  async upload(_url: string, _options: object) {
    assertExists(this);
    return { status: 204, body: '' };
  }

  private readContent() {
    assertExists(this);
    return storedFiles.get(this.uri)!;
  }
}

export const Paths = {
  cache: new Directory('file:///cache'),
  document: new Directory('file:///documents'),
};
export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };
export const UploadType = { MULTIPART: 1 };

export function resetFileSystem() {
  storedFiles.clear();
  storedDirectories.clear();
}
