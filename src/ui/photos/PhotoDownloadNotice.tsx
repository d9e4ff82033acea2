import { useQuery } from '@tanstack/react-query';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { usePhotoStore } from '@/hooks/usePhotoStore';
import { useSyncServices } from '@/hooks/useSyncServices';
import { commonText } from '@/i18n/common';
import { describeError } from '@/i18n/errors';
import { photoText } from '@/i18n/photos';
import { isApiError } from '@/services/api/apiError';
import { Banner } from '@/ui/components';

/** Downloads the full-size file if this device lacks it, and reports on it until it arrives. */
export function PhotoDownloadNotice({ photoId }: { photoId: string }): ReactElement | null {
  const sync = useSyncServices();
  const isOnDevice = usePhotoStore().getPhotoUri(photoId, 'full') !== undefined;
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['photoDownload', photoId],
    queryFn: async () => {
      await sync?.photos.ensurePhoto(photoId, 'full');
      return photoId;
    },
    enabled: !isOnDevice,
  });

  if (isOnDevice) return null;
  if (isFetching) return <Banner icon={CloudDownload} message={photoText.downloading} />;
  if (!error || isApiError(error, 'not_found')) {
    return (
      <Banner
        icon={Smartphone}
        title={photoText.notUploadedTitle}
        message={photoText.notUploadedMessage}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      title={photoText.downloadFailed}
      message={describeError(error)}
      actions={[{ label: commonText.retry, onPress: refetch }]}
    />
  );
}
