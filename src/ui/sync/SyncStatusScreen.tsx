import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAccountServices } from '@/hooks/useAccountServices';
import { formatNumber } from '@/i18n/counts';
import { formatDateTime } from '@/i18n/dates';
import { describeErrorCode } from '@/i18n/errors';
import { syncText, unsyncedText } from '@/i18n/sync';
import { BottomBar, Button, ListRow, LiveText, RowGroup, Screen } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';

import { AccountGuard } from './AccountGuard';
import { PhotoUploadNotices } from './PhotoUploadNotices';
import { SupportDetails } from './SupportDetails';
import { STATUS_APPEARANCE, useDisplayStatus } from './useDisplayStatus';
import { useSyncActions } from './useSyncActions';

export function SyncStatusScreen(): ReactElement {
  return (
    <AccountGuard title={syncText.title}>
      <SyncStatusContent />
    </AccountGuard>
  );
}

function SyncStatusContent(): ReactElement {
  const { engine } = useAccountServices().sync;
  const state = useStore(engine.state);
  const status = useDisplayStatus();
  const { syncAction, reviewAction } = useSyncActions();
  const cause = status === 'error' && state.lastError && describeErrorCode(state.lastError.code);

  return (
    <Screen
      title={syncText.title}
      footer={
        <BottomBar>
          <Button
            {...syncAction}
            variant={reviewAction ? 'secondary' : 'primary'}
            isLoading={state.status === 'syncing'}
          />
          {reviewAction && <Button {...reviewAction} />}
        </BottomBar>
      }
    >
      <RowGroup>
        <ListRow
          icon={STATUS_APPEARANCE[status].icon}
          title={<LiveText variant="heading">{syncText.headings[status]}</LiveText>}
          subtitle={[cause, syncText.messages[status]].filter(Boolean).join(' ')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          title={syncText.lastSync}
          trailing={state.lastSyncAt ? formatDateTime(state.lastSyncAt) : syncText.never}
        />
        <ListRow title={syncText.pendingChanges} trailing={formatNumber(state.pendingCount)} />
        {state.unsyncedCount > 0 && (
          <ListRow
            title={unsyncedText.title}
            trailing={formatNumber(state.unsyncedCount)}
            hasChevron
            onPress={() => router.navigate(routes.unsynced())}
          />
        )}
      </RowGroup>
      <PhotoUploadNotices />
      <SupportDetails state={state} />
    </Screen>
  );
}
