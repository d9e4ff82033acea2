import { CodedError } from '@/core/errors';

/** The part of AsyncStorage 3 that the app uses. `setMany` is one transaction. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  clear(): Promise<void>;
}

export type StorageErrorCode = 'unreadable' | 'newer_format' | 'write_failed' | 'value_too_large';

export class StorageError extends CodedError<StorageErrorCode> {}
