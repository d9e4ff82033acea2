import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAccountServices } from '@/hooks/useAccountServices';
import { formatNumber } from '@/i18n/counts';
import { syncText } from '@/i18n/sync';
import type { PhotoUploadState } from '@/services/sync';
import { Banner, ListRow, RowGroup } from '@/ui/components';
import { SEE_PLANS_ACTION } from '@/ui/plans/seePlansAction';

export function PhotoUploadNotices(): ReactElement {
  const { photos } = useAccountServices().sync;
  const { uploads } = useStore(photos.state);
  const counts: Record<PhotoUploadState, number> = {
    pending: 0,
    failed: 0,
    over_quota: 0,
    local_only: 0,
  };
  for (const uploadState of Object.values(uploads)) counts[uploadState] += 1;

  return (
    <>
      {counts.pending > 0 && (
        <RowGroup>
          <ListRow title={syncText.pendingPhotos} trailing={formatNumber(counts.pending)} />
        </RowGroup>
      )}
      {counts.failed > 0 && (
        <Banner
          tone="danger"
          message={syncText.failedPhotos(counts.failed)}
          actions={[{ label: syncText.retryPhotos, onPress: photos.retryUploads }]}
        />
      )}
      {counts.over_quota > 0 && (
        <Banner
          tone="warning"
          message={syncText.overQuotaPhotos(counts.over_quota)}
          actions={[SEE_PLANS_ACTION]}
        />
      )}
      {counts.local_only > 0 && (
        <Banner message={syncText.localPhotos} actions={[SEE_PLANS_ACTION]} />
      )}
    </>
  );
}
