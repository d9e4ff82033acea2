import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSerialQueue } from '@/core/serialQueue';
import { StorageError } from '@/db/keyValueStorage';
import type { Services } from '@/services/services';

const DEVICE_STORAGE_NAME = 'device';

/** A small JSON object that belongs to the device rather than to an account. */
export interface PersistedStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Publishes `changes` once they are stored. If the write fails, the state stays as it was. */
  saveState: (changes: Partial<State>) => Promise<void>;
}

/** Only saved properties are stored, so the others keep following `defaultState`. */
export async function openPersistedStore<State extends object>(
  { openStorage }: Pick<Services, 'openStorage'>,
  key: string,
  defaultState: State,
): Promise<PersistedStore<State>> {
  const storage = openStorage(DEVICE_STORAGE_NAME);
  const storedValues = await storage.getMany([key]);
  let savedState: Partial<State> = JSON.parse(storedValues[key] ?? '{}');
  const { setState, ...store } = createStore<State>(() => ({ ...defaultState, ...savedState }));
  const runSerially = createSerialQueue();

  return {
    ...store,
    saveState: (changes) =>
      runSerially(async () => {
        const nextSavedState = { ...savedState, ...changes };
        await storage.setMany({ [key]: JSON.stringify(nextSavedState) }).catch((cause: unknown) => {
          throw new StorageError('write_failed', `write device key ${key}: ${String(cause)}`, {
            cause,
          });
        });
        savedState = nextSavedState;
        setState(changes);
      }),
  };
}
