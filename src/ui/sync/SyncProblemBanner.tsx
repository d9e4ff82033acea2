import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAccountServices } from '@/hooks/useAccountServices';
import { syncText } from '@/i18n/sync';
import { Banner } from '@/ui/components';

import { useSyncActions } from './useSyncActions';

/** Offers retry and conflict review on a screen that does not itself depend on record sync. */
export function SyncProblemBanner(): ReactElement | null {
  const { engine } = useAccountServices().sync;
  const { lastError, conflictCount } = useStore(engine.state);
  const { syncAction, reviewAction } = useSyncActions();
  if (!lastError && conflictCount === 0) return null;

  const status = conflictCount > 0 ? 'conflict' : 'error';
  return (
    <Banner
      tone="warning"
      title={syncText.headings[status]}
      message={syncText.messages[status]}
      actions={[lastError && syncAction, reviewAction].filter((action) => action !== undefined)}
    />
  );
}
