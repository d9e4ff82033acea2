import { forEachInChunks } from '@/core/scheduling';

import { StorageError, type KeyValueStorage } from './keyValueStorage';
import type { RecordEntry } from './recordEntry';

const FORMAT_VERSION = 1;

/** Keeps any commit within one `setMany` of fewer than 999 SQL variables, older Android's limit. */
export const BUCKET_COUNT = 256;

/** Android cannot read back a value larger than its 2 MB cursor window. */
const MAX_VALUE_BYTES = 1_900_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
const HASHED_SUFFIX_LENGTH = 6;
const ENTRIES_PER_CHUNK = 2000;

const FORMAT_VERSION_KEY = 'formatVersion';
const BUCKET_KEY_PREFIX = 'bucket:';
const DOCUMENT_KEY_PREFIX = 'document:';

export interface StoredData {
  /** By bucket index. */
  buckets: Map<number, RecordEntry[]>;
  /** By document key. */
  documents: Map<string, unknown>;
}

/** Hashes the end of the id, which is random in a UUID. Changing this changes the format. */
export function getBucketIndex(id: string): number {
  let hash = 0;
  for (let index = Math.max(0, id.length - HASHED_SUFFIX_LENGTH); index < id.length; index++) {
    hash = hash * 31 + id.charCodeAt(index);
  }
  return hash % BUCKET_COUNT;
}

/** Reads the whole database and never writes to it. */
export async function readStoredData(storage: KeyValueStorage): Promise<StoredData> {
  try {
    const keys = await storage.getAllKeys();
    if (keys.length === 0) return { buckets: new Map(), documents: new Map() };
    const values = await storage.getMany(keys);
    assertFormatVersion(Number(values[FORMAT_VERSION_KEY]));
    return parseValues(values);
  } catch (cause) {
    if (cause instanceof StorageError) throw cause;
    throw new StorageError('unreadable', `read device store: ${String(cause)}`, { cause });
  }
}

function assertFormatVersion(version: number): void {
  if (version === FORMAT_VERSION) return;
  throw new StorageError(
    version > FORMAT_VERSION ? 'newer_format' : 'unreadable',
    `stored formatVersion is ${version}, expected ${FORMAT_VERSION}`,
  );
}

function parseValues(values: Record<string, string | null>): StoredData {
  const data: StoredData = { buckets: new Map(), documents: new Map() };
  for (const [key, json] of Object.entries(values)) {
    const value: unknown = JSON.parse(json ?? '');
    if (key.startsWith(DOCUMENT_KEY_PREFIX)) {
      data.documents.set(key.slice(DOCUMENT_KEY_PREFIX.length), value);
    } else if (key.startsWith(BUCKET_KEY_PREFIX)) {
      if (!isBucket(value)) throw new Error(`${key} is not an array of record entries`);
      const bucketIndex = Number(key.slice(BUCKET_KEY_PREFIX.length));
      if (value[0] && getBucketIndex(value[0].id) !== bucketIndex) {
        throw new Error(`${key} holds record ${value[0].id} of another bucket`);
      }
      data.buckets.set(bucketIndex, value);
    }
  }
  return data;
}

function isBucket(value: unknown): value is RecordEntry[] {
  return Array.isArray(value) && value.every((entry) => typeof entry?.id === 'string');
}

/** Replaces the given buckets and documents in one transaction. */
export async function writeStoredData(storage: KeyValueStorage, data: StoredData): Promise<void> {
  const values: Record<string, string> = { [FORMAT_VERSION_KEY]: String(FORMAT_VERSION) };
  const addValue = (key: string, value: unknown): void => {
    values[key] = serializeValue(key, value);
  };
  data.documents.forEach((value, key) => addValue(DOCUMENT_KEY_PREFIX + key, value));

  const buckets = Array.from(data.buckets);
  const entriesPerBucket = buckets[0]?.[1].length || 1;
  await forEachInChunks(
    buckets,
    ([index, entries]) => addValue(BUCKET_KEY_PREFIX + index, entries),
    Math.ceil(ENTRIES_PER_CHUNK / entriesPerBucket),
  );

  try {
    await storage.setMany(values);
  } catch (cause) {
    throw new StorageError('write_failed', `write device store: ${String(cause)}`, { cause });
  }
}

function serializeValue(key: string, value: unknown): string {
  const json = JSON.stringify(value);
  const mayExceedLimit = json.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES;
  if (mayExceedLimit && new TextEncoder().encode(json).length > MAX_VALUE_BYTES) {
    throw new StorageError('value_too_large', `value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
  }
  return json;
}
