import type { SyncServices } from '@/services/sync';

import { useSession } from './useSession';

/** Returns undefined while the user is signed out. */
export function useSyncServices(): SyncServices | undefined {
  return useSession().accountServices?.sync;
}
