import type { KeyValueStorage } from '../db/keyValueStorage';

export class MemoryStorage implements KeyValueStorage {
  values: Record<string, string>;
  /** The number of `setMany` calls so far, failed ones included. */
  writeCount = 0;
  /** Receives the zero-based index of each write. A failed write stores nothing. */
  shouldFailWrite: (writeIndex: number) => boolean = () => false;

  constructor(values: Record<string, string> = {}) {
    this.values = { ...values };
  }

  async getAllKeys() {
    return Object.keys(this.values);
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(keys.map((key) => [key, this.values[key] ?? null]));
  }

  async setMany(entries: Record<string, string>) {
    if (this.shouldFailWrite(this.writeCount++)) throw new Error('SQLITE_FULL');
    Object.assign(this.values, entries);
  }

  async clear() {
    this.values = {};
  }
}
