import type { ReactElement } from 'react';

import type { Photo } from '@/core/records';
import { usePhotoStore } from '@/hooks/usePhotoStore';
import { useRecordStore } from '@/hooks/useRecordStore';
import { useSyncServices } from '@/hooks/useSyncServices';
import { usePhotoQueueState } from '@/hooks/useSyncState';
import { commonText } from '@/i18n/common';
import { photoText } from '@/i18n/photos';
import type { PhotoUploadState } from '@/services/sync';
import { isUploaded } from '@/services/sync/photos/photoSelection';
import { AppText, Banner } from '@/ui/components';
import { SEE_PLANS_ACTION } from '@/ui/plans/seePlansAction';

interface PhotoUploadNoticeProps {
  photos: readonly Photo[];
  /** Only the owner's plan affects the unit's quota. */
  isOwner: boolean;
}

/** Says which of `photos` the server does not have. Renders nothing once it has them all. */
export function PhotoUploadNotice({
  photos,
  isOwner,
}: PhotoUploadNoticeProps): ReactElement | null {
  const store = useRecordStore();
  const photoStore = usePhotoStore();
  const sync = useSyncServices();
  const uploads = usePhotoQueueState()?.uploads;
  if (!sync || !uploads) return null;

  const countUploads = (state: PhotoUploadState): number =>
    photos.filter(({ id }) => uploads[id] === state).length;
  const pendingCount = countUploads('pending');
  const failedCount = countUploads('failed');
  const overQuotaCount = countUploads('over_quota');
  const otherDeviceCount = photos.filter(
    ({ id }) => !isUploaded(store, id) && photoStore.getPhotoUri(id, 'full') === undefined,
  ).length;
  const retryAction = { label: commonText.retry, onPress: sync.photos.retryUploads };

  return (
    <>
      {pendingCount > 0 && <AppText variant="secondary">{photoText.pending(pendingCount)}</AppText>}
      {countUploads('local_only') > 0 && (
        <AppText variant="secondary">{photoText.localOnly}</AppText>
      )}
      {otherDeviceCount > 0 && (
        <AppText variant="secondary">{photoText.onOtherDevice(otherDeviceCount)}</AppText>
      )}
      {failedCount > 0 && (
        <Banner
          tone="danger"
          message={photoText.uploadFailed(failedCount)}
          actions={[retryAction]}
        />
      )}
      {overQuotaCount > 0 && (
        <Banner
          tone="warning"
          message={photoText.overQuota(overQuotaCount)}
          actions={isOwner ? [SEE_PLANS_ACTION, retryAction] : [retryAction]}
        />
      )}
    </>
  );
}
