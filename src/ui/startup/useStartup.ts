import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import { SessionManager } from '@/services/auth/sessionManager';
import { openPreferenceStore, type PreferenceStore } from '@/services/preferences/preferences';
import type { Services } from '@/services/services';

type Startup =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown; retry: () => void }
  | { status: 'ready'; sessionManager: SessionManager; preferenceStore: PreferenceStore };

/** Loads the stored data that the first screen needs. */
export function useStartup(services: Services): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const isLoading = startup.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    Promise.all([
      SessionManager.open(services),
      openPreferenceStore(services, getLocales()[0].regionCode),
    ]).then(
      ([sessionManager, preferenceStore]) =>
        setStartup({ status: 'ready', sessionManager, preferenceStore }),
      (error: unknown) =>
        setStartup({ status: 'failed', error, retry: () => setStartup({ status: 'loading' }) }),
    );
  }, [isLoading, services]);

  return startup;
}
