import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAccountServices } from '@/hooks/useAccountServices';
import { syncText } from '@/i18n/sync';
import { Banner, type Action } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';

/** Offers retry and conflict review on a screen that does not itself depend on record sync. */
export function SyncProblemBanner(): ReactElement | null {
  const { engine } = useAccountServices().sync;
  const { lastError, conflictCount } = useStore(engine.state);
  if (!lastError && conflictCount === 0) return null;

  const actions: Action[] = [];
  if (lastError) actions.push({ label: syncText.retrySync, onPress: engine.syncNow });
  if (conflictCount > 0) {
    actions.push({
      label: syncText.reviewConflicts,
      onPress: () => router.push(routes.conflicts()),
    });
  }
  const status = conflictCount > 0 ? 'conflict' : 'error';
  return (
    <Banner
      tone="warning"
      title={syncText.headings[status]}
      message={syncText.messages[status]}
      actions={actions}
    />
  );
}
