import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/db/keyValueStorage';

/** A small JSON object that is kept in memory and under one storage key. */
export interface PersistedStore<State> extends Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Publishes `changes` once they are stored. If the write fails, the state stays as it was. */
  saveState: (changes: Partial<State>) => Promise<void>;
}

/** Only saved properties are stored, so the others keep following `defaultState`. */
export async function openPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  defaultState: State,
): Promise<PersistedStore<State>> {
  const storedValues = await storage.getMany([key]);
  let savedState: Partial<State> = JSON.parse(storedValues[key] ?? '{}');
  const { setState, ...store } = createStore<State>(() => ({ ...defaultState, ...savedState }));
  let lastWrite = Promise.resolve();

  function saveState(changes: Partial<State>): Promise<void> {
    const writeChanges = async (): Promise<void> => {
      const nextSavedState = { ...savedState, ...changes };
      await storage.setMany({ [key]: JSON.stringify(nextSavedState) });
      savedState = nextSavedState;
      setState(changes);
    };
    // Writes run in order. The caller of a failed write receives its error; later ones proceed.
    lastWrite = lastWrite.then(writeChanges, writeChanges);
    return lastWrite;
  }

  return { ...store, saveState };
}
