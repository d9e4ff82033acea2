import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Preferences, PreferenceStore } from '@/services/preferences/preferences';

import { useRequiredContext } from './useRequiredContext';

export const PreferenceStoreContext = createContext<PreferenceStore | undefined>(undefined);
PreferenceStoreContext.displayName = 'PreferenceStoreContext';

interface UsePreferencesResult extends Preferences {
  /** Rejects, and changes nothing, if the write fails. */
  savePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

export function usePreferences(): UsePreferencesResult {
  const preferenceStore = useRequiredContext(PreferenceStoreContext);
  return { ...useStore(preferenceStore), savePreferences: preferenceStore.saveState };
}
