import { router } from 'expo-router';
import { useStore } from 'zustand';

import { useAccountServices } from '@/hooks/useAccountServices';
import { useSession } from '@/hooks/useSession';
import { syncText } from '@/i18n/sync';
import type { SyncState } from '@/services/sync';
import { SIGN_IN_ACTION } from '@/ui/account/signInAction';
import type { Action } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';

interface SyncActions {
  syncAction: Action;
  /** Undefined while no change waits for a decision. */
  reviewAction: Action | undefined;
}

function findReviewAction({ conflictCount, unsyncedCount }: SyncState): Action | undefined {
  if (conflictCount > 0) {
    return { label: syncText.reviewConflicts, onPress: () => router.navigate(routes.conflicts()) };
  }
  if (unsyncedCount > 0) {
    return { label: syncText.reviewUnsynced, onPress: () => router.navigate(routes.unsynced()) };
  }
  return undefined;
}

export function useSyncActions(): SyncActions {
  const { isExpired } = useSession();
  const { engine } = useAccountServices().sync;
  const state = useStore(engine.state);
  const label = state.lastError ? syncText.retrySync : syncText.syncNow;
  return {
    syncAction: isExpired ? SIGN_IN_ACTION : { label, onPress: engine.syncNow },
    reviewAction: findReviewAction(state),
  };
}
