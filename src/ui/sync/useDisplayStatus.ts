import Check from 'lucide-react-native/icons/check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useSession } from '@/hooks/useSession';
import { usePhotoQueueState, useSyncState } from '@/hooks/useSyncState';
import type { SyncStatus } from '@/services/sync';
import type { IconComponent } from '@/ui/components';

export type DisplayStatus = SyncStatus | 'signedOut' | 'expired' | 'unsynced' | 'uploadFailed';

export const STATUS_APPEARANCE: Record<
  DisplayStatus,
  { icon: IconComponent; needsAction: boolean }
> = {
  signedOut: { icon: Smartphone, needsAction: false },
  idle: { icon: Check, needsAction: false },
  syncing: { icon: RefreshCw, needsAction: false },
  offline: { icon: CloudOff, needsAction: false },
  expired: { icon: CloudAlert, needsAction: true },
  error: { icon: CloudAlert, needsAction: true },
  conflict: { icon: TriangleAlert, needsAction: true },
  unsynced: { icon: TriangleAlert, needsAction: true },
  uploadFailed: { icon: CloudAlert, needsAction: true },
};

/** Refines the engine's status so that "Synced" appears only when nothing is left to send. */
export function useDisplayStatus(): DisplayStatus {
  const { isExpired } = useSession();
  const state = useSyncState();
  const uploadStates = new Set(Object.values(usePhotoQueueState()?.uploads ?? {}));
  if (!state) return 'signedOut';
  if (isExpired) return 'expired';
  if (state.status !== 'idle') return state.status;
  if (state.unsyncedCount > 0) return 'unsynced';
  if (uploadStates.has('failed') || uploadStates.has('over_quota')) return 'uploadFailed';
  return state.pendingCount > 0 || uploadStates.has('pending') ? 'syncing' : 'idle';
}
