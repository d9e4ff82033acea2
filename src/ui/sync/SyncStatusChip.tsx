import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useSyncState } from '@/hooks/useSyncState';
import { formatNumber } from '@/i18n/counts';
import { syncText } from '@/i18n/sync';
import type { SyncState } from '@/services/sync';
import { Chip } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';

import { STATUS_APPEARANCE, useDisplayStatus, type DisplayStatus } from './useDisplayStatus';

function summarizeStatus(status: DisplayStatus, state: SyncState | undefined): string {
  const name = syncText.statusNames[status];
  if (!state) return name;
  if (status === 'conflict') return `${name} · ${formatNumber(state.conflictCount)}`;
  if (status === 'unsynced') return `${name} · ${formatNumber(state.unsyncedCount)}`;
  return state.pendingCount > 0 ? `${name} · ${syncText.waiting(state.pendingCount)}` : name;
}

export function SyncStatusChip(): ReactElement {
  const status = useDisplayStatus();
  const summary = summarizeStatus(status, useSyncState());
  const { icon, needsAction } = STATUS_APPEARANCE[status];
  return (
    <Chip
      label={summary}
      aria-label={syncText.chipLabel(summary)}
      icon={icon}
      tone={needsAction ? 'danger' : 'neutral'}
      onPress={() => router.navigate(routes.sync())}
    />
  );
}
